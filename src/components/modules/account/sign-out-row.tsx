import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { showErrorToast } from '@/components/ui/toast';
import { useAppServices } from '@/hooks/app/use-app-services';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { platform, session } = useAppServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({
    mutationFn: () => session.signOut(),
    onError: showErrorToast,
  });

  return (
    <>
      <ListRow
        destructive
        icon="log-out-outline"
        title={t('account.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('account.signOutTitle')}
        description={t(
          platform.device.type === 'desktop'
            ? 'desktop.signOutDescription'
            : 'account.signOutDescription',
        )}
        confirmLabel={t('account.signOut')}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
