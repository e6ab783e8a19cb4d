import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { durationsMs } from '@/config/theme';

const HEART_SIZE = 96;
const HOLD_MS = 400;

export interface LikeBurstHandle {
  playAnimation(): void;
}

/** The heart that a double tap shows over the media. */
export function LikeBurst({
  ref,
}: {
  ref: Ref<LikeBurstHandle>;
}): ReactElement {
  const progress = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.5 + progress.get() / 2 }],
  }));

  useImperativeHandle(ref, () => ({
    playAnimation() {
      const timing = { duration: durationsMs.normal };
      progress.set(
        withSequence(
          withTiming(1, timing),
          withDelay(HOLD_MS, withTiming(0, timing)),
        ),
      );
    },
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Animated.View style={heartStyle}>
        <Icon name="heart" size={HEART_SIZE} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
