import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { useIsForeground } from '@/hooks/app/use-is-foreground';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

export interface VideoPlayback {
  player: VideoPlayer;
  isPlaying: boolean;
  isMuted: boolean;
  hasFailed: boolean;
  togglePlaying(): void;
  toggleMuted(): void;
  seekTo(positionSeconds: number): void;
}

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
}

function setPlayerMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

/** Plays `uri` in a loop. The sound setting carries over to the next `uri`. */
export function useVideoPlayback(uri: string | null): VideoPlayback {
  const player = useVideoPlayer(uri, configurePlayer);
  const isForeground = useIsForeground();
  const [isMuted, setIsMuted] = useState(false);

  // The events only trigger a render: their last values would outlive a replaced player.
  useEvent(player, 'playingChange');
  useEvent(player, 'statusChange');

  useEffect(() => setPlayerMuted(player, isMuted), [player, isMuted]);

  useEffect(() => player.play(), [player]);

  useEffect(() => {
    if (!isForeground) {
      player.pause();
    }
  }, [player, isForeground]);

  return {
    player,
    isPlaying: player.playing,
    isMuted,
    hasFailed: uri !== null && player.status === 'error',
    togglePlaying: () => (player.playing ? player.pause() : player.play()),
    toggleMuted: () => setIsMuted(!isMuted),
    seekTo: (positionSeconds) =>
      player.seekBy(positionSeconds - player.currentTime),
  };
}
