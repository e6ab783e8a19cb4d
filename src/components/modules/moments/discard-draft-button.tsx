import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';

export function DiscardDraftButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { drafts } = useAccount().moments;
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft(): void {
    setIsConfirming(false);
    void drafts.discardDraft();
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('moments.draft.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('moments.draft.discardTitle')}
        description={t('moments.draft.discardDescription')}
        confirmLabel={t('common.discard')}
        onConfirm={discardDraft}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
