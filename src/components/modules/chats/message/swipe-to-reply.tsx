import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconCircle } from '@/components/ui/icon-circle';
import { durationsMs, spacing } from '@/config/theme';

const ACTIVATION_DISTANCE = 14;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 76;
/** Swipes that start this close to the left edge belong to the back gesture. */
const BACK_GESTURE_WIDTH = 24;

interface Props {
  isEnabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

export function SwipeToReply({
  isEnabled,
  onReply,
  children,
}: Props): ReactElement {
  const offset = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .hitSlop({ left: -BACK_GESTURE_WIDTH })
        .activeOffsetX(ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => {
          offset.set(clamp(translationX, 0, MAX_DISTANCE));
        })
        .onEnd(({ translationX }, isSuccessful) => {
          offset.set(withTiming(0, { duration: durationsMs.fast }));

          if (isSuccessful && translationX >= REPLY_DISTANCE) {
            scheduleOnRN(onReply);
          }
        }),
    [isEnabled, offset, onReply],
  );

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const iconStyle = useAnimatedStyle(() => ({
    opacity: clamp(offset.get() / REPLY_DISTANCE, 0, 1),
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[styles.icon, iconStyle]}>
          <IconCircle icon="arrow-undo" tone="primary" size={32} />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
