import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QrScanner } from '@/components/common/qr-scanner';
import { ApproveLinkSheet } from '@/components/modules/devices/approve-link-sheet';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useLinkApproval } from '@/hooks/devices/use-link-approval';
import { getErrorMessage } from '@/i18n/error-message';

export function LinkDeviceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { platform } = useAccount();

  const approval = useLinkApproval(() => {
    platform.haptics.play('success');
    showToast(t('devices.link.linked'));
    navigation.goBack();
  });
  const { link, scanError } = approval;

  return (
    <>
      <QrScanner
        title={t('devices.link.title')}
        hint={t(
          approval.hasCode ? 'devices.link.checking' : 'devices.link.hint',
        )}
        permissionDescription={t('devices.link.permissionDescription')}
        paused={approval.hasCode}
        onScan={approval.scan}
      />
      {link && (
        <ApproveLinkSheet
          deviceName={link.deviceName}
          isApproving={approval.isApproving}
          error={approval.approvalError}
          onApprove={(transferHistory) =>
            approval.approve(link, transferHistory)
          }
          onClose={approval.reset}
        />
      )}
      <Sheet
        visible={scanError !== null}
        title={t('devices.link.errorTitle')}
        description={getErrorMessage(scanError)}
        footer={
          <Button
            label={t('devices.link.scanAgain')}
            onPress={approval.reset}
          />
        }
        onClose={approval.reset}
      />
    </>
  );
}
