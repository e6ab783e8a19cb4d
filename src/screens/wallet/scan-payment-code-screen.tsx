import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QrScanner } from '@/components/common/qr-scanner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { parsePaymentCode } from '@/services/wallet/payment-code';

export function ScanPaymentCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);

  function handleScan(text: string): void {
    const username = parsePaymentCode(text);

    if (username) {
      navigation.replace('Transfer', { username });
    } else {
      setIsCodeUnknown(true);
    }
  }

  return (
    <>
      <QrScanner
        title={t('wallet.scan.title')}
        hint={t('wallet.scan.hint')}
        permissionDescription={t('wallet.scan.permission')}
        paused={isCodeUnknown}
        onScan={handleScan}
      />
      <Sheet
        visible={isCodeUnknown}
        title={t('wallet.scan.unknownTitle')}
        description={t('wallet.scan.unknownDescription')}
        footer={
          <Button
            label={t('wallet.scan.again')}
            onPress={() => setIsCodeUnknown(false)}
          />
        }
        onClose={() => setIsCodeUnknown(false)}
      />
    </>
  );
}
