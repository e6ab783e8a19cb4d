import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { sizes, spacing } from '@/config/theme';
import { usePlatform } from '@/hooks/app/use-platform';
import type { LocalMediaState } from '@/state/call-store';

/** Explains why the microphone or the camera could not be turned on. */
export function CaptureNotice({
  localMedia: { microphone, camera },
}: {
  localMedia: LocalMediaState;
}): ReactElement | null {
  const { t } = useTranslation();
  const { device, links } = usePlatform();

  function renderNotice(): ReactElement | null {
    if (microphone === 'unavailable') {
      return (
        <Banner
          icon="mic-off-outline"
          message={t('calls.capture.microphoneUnavailable')}
        />
      );
    }
    if (camera === 'unavailable') {
      return (
        <Banner
          icon="videocam-off-outline"
          message={t('calls.capture.cameraUnavailable')}
        />
      );
    }
    if (camera !== 'denied') {
      return null;
    }

    return device.type === 'desktop' ? (
      <Banner
        icon="videocam-off-outline"
        message={t('calls.capture.cameraDeniedInBrowser')}
      />
    ) : (
      <Banner
        icon="videocam-off-outline"
        message={t('calls.capture.cameraDenied')}
        action={{
          label: t('common.openSettings'),
          onPress: () => void links.openSettings(),
        }}
      />
    );
  }

  const notice = renderNotice();
  return notice && <View style={styles.notice}>{notice}</View>;
}

const styles = StyleSheet.create({
  notice: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
