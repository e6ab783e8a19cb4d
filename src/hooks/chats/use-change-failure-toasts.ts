import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useMessaging } from '@/hooks/messaging/use-messaging';

/**
 * Reports an edit, a reaction or a deletion that was rolled back. Each shell
 * calls it once, because a queued change can fail after its chat is closed.
 */
export function useChangeFailureToasts(): void {
  const { t } = useTranslation();
  const { onChangeFailure } = useMessaging();

  useEffect(
    () =>
      onChangeFailure((kind) => {
        showToast(t(`conversation.actionFailure.${kind}`), 'danger');
      }),
    [onChangeFailure, t],
  );
}
