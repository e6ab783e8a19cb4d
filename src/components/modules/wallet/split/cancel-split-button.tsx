import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSplitBillAction } from '@/hooks/wallet/use-split-bills';
import { getErrorMessage } from '@/i18n/error-message';

export function CancelSplitButton({
  splitBillId,
}: {
  splitBillId: string;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const action = useSplitBillAction(splitBillId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerSecondary"
        label={t('splitBills.cancel')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('splitBills.cancelTitle')}
        description={t('splitBills.cancelDescription')}
        confirmLabel={t('splitBills.cancel')}
        cancelLabel={t('splitBills.keep')}
        loading={action.isPending}
        error={action.error ? getErrorMessage(action.error) : undefined}
        onConfirm={() => action.mutate({ type: 'cancel' })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
