import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { showErrorToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';
import {
  createPendingAttachmentStore,
  type PendingAttachments,
} from '@/state/pending-attachment-store';

/** The attachments of one composer. Their staged files are deleted unless they are taken for sending. */
export function usePendingAttachments(): PendingAttachments {
  const { media } = useAccount();
  const [store] = useState(() =>
    createPendingAttachmentStore(media, showErrorToast),
  );

  useEffect(() => store.getState().discardAll, [store]);

  return useStore(store);
}
