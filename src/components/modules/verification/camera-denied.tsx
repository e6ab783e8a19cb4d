import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionDeniedState } from '@/components/common/permission-denied-state';
import { Screen } from '@/components/common/screen';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useOpenCameraSettings } from '@/hooks/verification/use-settings-return';

export function CameraDenied({
  header,
}: {
  header: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSettings = useOpenCameraSettings();

  return (
    <Screen header={header}>
      <PermissionDeniedState
        icon="videocam-off-outline"
        title={t('verification.cameraDenied.title')}
        description={t('verification.cameraDenied.description')}
        onOpenSettings={openSettings}
        onDismiss={navigation.goBack}
      />
    </Screen>
  );
}
