import { useMemo } from 'react';
import { View } from 'react-native';

type Listener = (payload: unknown) => void;

/** The part of expo-video's native player that the app uses. */
class FakeVideoPlayer {
  playing = false;
  muted = false;
  currentTime = 0;
  status = 'readyToPlay';
  private readonly listeners = new Set<{ event: string; listener: Listener }>();

  addListener(event: string, listener: Listener) {
    const entry = { event, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  private setPlaying(isPlaying: boolean) {
    this.playing = isPlaying;
    [...this.listeners]
      .filter(({ event }) => event === 'playingChange')
      .forEach(({ listener }) => listener({ isPlaying }));
  }
}

export function useVideoPlayer(uri: string | null) {
  return useMemo(() => Object.assign(new FakeVideoPlayer(), { uri }), [uri]);
}

export function VideoView(props: { player: FakeVideoPlayer }) {
  return <View testID="video-view" {...props} />;
}
