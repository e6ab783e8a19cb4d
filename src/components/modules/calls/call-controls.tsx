import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';
import { usePlatform } from '@/hooks/app/use-platform';
import { useCalls } from '@/hooks/calls/use-calls';
import type { CurrentCall } from '@/state/call-store';

import { CallButton } from './call-button';

const BUTTON_SIZE = 54;

export function CallControls({
  current: { localMedia, isSpeakerOn, call },
}: {
  current: CurrentCall;
}): ReactElement {
  const { t } = useTranslation();
  const calls = useCalls();
  const isPhone = usePlatform().device.type !== 'desktop';
  // Both devices are still opening until the call has been joined.
  const isMuted = call !== null && localMedia.microphone !== 'on';
  const isCameraOn = call === null || localMedia.camera === 'on';

  return (
    <View style={[styles.controls, !isPhone && styles.desktopControls]}>
      <CallButton
        size={BUTTON_SIZE}
        icon={isMuted ? 'mic-off' : 'mic'}
        label={t('calls.controls.mute')}
        variant={isMuted ? 'highlighted' : 'normal'}
        isChecked={isMuted}
        onPress={calls.toggleMicrophone}
      />
      <CallButton
        size={BUTTON_SIZE}
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        label={t('calls.controls.camera')}
        variant={isCameraOn ? 'normal' : 'highlighted'}
        isChecked={isCameraOn}
        onPress={calls.toggleCamera}
      />
      {isPhone && (
        <>
          <CallButton
            size={BUTTON_SIZE}
            icon="camera-reverse"
            label={t('calls.controls.flip')}
            disabled={!isCameraOn}
            onPress={calls.flipCamera}
          />
          <CallButton
            size={BUTTON_SIZE}
            icon={isSpeakerOn ? 'volume-high' : 'ear'}
            label={t('calls.controls.speaker')}
            variant={isSpeakerOn ? 'normal' : 'highlighted'}
            isChecked={isSpeakerOn}
            onPress={calls.toggleSpeaker}
          />
        </>
      )}
      <CallButton
        size={BUTTON_SIZE}
        icon="call"
        label={t('calls.controls.leave')}
        variant="hangUp"
        onPress={() => void calls.leaveCall()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  desktopControls: { maxWidth: 264 },
});
