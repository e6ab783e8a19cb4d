import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { usePermission } from '@/hooks/app/use-permission';
import { usePlatform } from '@/hooks/app/use-platform';
import { logError } from '@/utils/log-error';

import { EmptyState } from './empty-state';
import { Header } from './header';
import { PermissionDeniedState } from './permission-denied-state';
import { QrViewfinder } from './qr-viewfinder';
import { Screen } from './screen';

interface Props {
  title: string;
  /** Says which code to point the camera at. */
  hint: string;
  /** Explains why the camera is needed, after the user has refused it. */
  permissionDescription: string;
  /** Fires once, and again only after `paused` has been true. */
  onScan: (text: string) => void;
  paused?: boolean;
}

/** A whole screen that asks for the camera and scans one QR code. */
export function QrScanner({
  title,
  hint,
  permissionDescription,
  onScan,
  paused = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { qrCamera: Camera, haptics, links } = usePlatform();
  const { status, request } = usePermission('camera');
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const canScan = useRef(true);

  useEffect(() => {
    canScan.current = !paused;
  }, [paused]);

  useEffect(() => {
    if (status === 'undetermined') {
      request().catch((error: unknown) => {
        logError('Could not request the camera permission', error);
        setHasFailed(true);
      });
    }
  }, [request, status]);

  function handleScan(text: string): void {
    if (canScan.current) {
      canScan.current = false;
      haptics.play('light');
      onScan(text);
    }
  }

  if (status === 'denied') {
    return (
      <Screen header={<Header title={title} />}>
        <PermissionDeniedState
          icon="camera-outline"
          title={t('scanner.deniedTitle')}
          description={permissionDescription}
          onOpenSettings={() => void links.openSettings()}
          onDismiss={navigation.goBack}
        />
      </Screen>
    );
  }

  if (hasFailed || !Camera) {
    return (
      <Screen header={<Header title={title} />}>
        <EmptyState
          icon="camera-outline"
          accentIcon="alert"
          title={t('scanner.unavailableTitle')}
          description={t('scanner.unavailableDescription')}
          action={{
            label: t('common.retry'),
            onPress: () => setHasFailed(false),
          }}
        />
      </Screen>
    );
  }

  return (
    <QrViewfinder
      title={title}
      hint={hint}
      isTorchOn={isTorchOn}
      onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      onClose={navigation.goBack}
    >
      {status === 'granted' && isFocused && (
        <Camera
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={() => setHasFailed(true)}
        />
      )}
    </QrViewfinder>
  );
}
