import { useEvent } from 'expo';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/config/theme';
import type { VideoPlayback } from '@/hooks/media/use-video-playback';
import { formatDuration } from '@/i18n/format-date';

interface VideoControlsProps {
  playback: VideoPlayback;
  durationSeconds: number;
}

export function VideoControls({
  playback,
  durationSeconds,
}: VideoControlsProps): ReactElement {
  const { t } = useTranslation();
  const { player, isPlaying, isMuted } = playback;
  const [trackWidth, setTrackWidth] = useState(0);
  const positionSeconds = useEvent(player, 'timeUpdate')?.currentTime ?? 0;

  function seekToTouch(event: GestureResponderEvent): void {
    const fraction = event.nativeEvent.locationX / trackWidth;
    playback.seekTo(Math.min(Math.max(fraction, 0), 1) * durationSeconds);
  }

  return (
    <View style={styles.controls}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'media.viewer.pause' : 'media.viewer.play')}
        variant="overlay"
        onPress={playback.togglePlaying}
      />
      <View
        style={styles.track}
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={seekToTouch}
        onResponderMove={seekToTouch}
      >
        <ProgressBar
          progress={durationSeconds > 0 ? positionSeconds / durationSeconds : 0}
          label={t('media.viewer.playbackPosition')}
          color="onPrimary"
          trackColor="onPrimarySurface"
        />
      </View>
      <Text variant="caption" style={styles.time}>
        {formatDuration(Math.floor(positionSeconds))} /{' '}
        {formatDuration(Math.round(durationSeconds))}
      </Text>
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        label={t(isMuted ? 'media.viewer.unmute' : 'media.viewer.mute')}
        variant="overlay"
        onPress={playback.toggleMuted}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: {
    flex: 1,
    height: sizes.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  time: { minWidth: 64, textAlign: 'center' },
});
