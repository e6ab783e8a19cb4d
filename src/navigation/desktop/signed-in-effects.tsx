import type { ReactElement } from 'react';

import { FileDropOverlay } from '@/components/modules/desktop/file-drop-overlay';
import { useCallNotification } from '@/hooks/calls/use-call-notification';
import { useChangeFailureToasts } from '@/hooks/chats/use-change-failure-toasts';
import { useMessageNotifications } from '@/hooks/desktop/use-message-notifications';
import { useUnreadTitle } from '@/hooks/desktop/use-unread-title';

/** What a linked desktop does and shows whichever screen is open. */
export function SignedInEffects(): ReactElement {
  useUnreadTitle();
  useChangeFailureToasts();
  useMessageNotifications();
  useCallNotification();

  return <FileDropOverlay />;
}
