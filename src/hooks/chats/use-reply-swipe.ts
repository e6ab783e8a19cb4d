import { useCallback, useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/config/theme';
import { useDesktopWindow } from '@/hooks/desktop/use-desktop-window';

const ACTIVATION_DISTANCE = 14;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 76;
/** Swipes that start this close to the left edge belong to the back gesture. */
const BACK_GESTURE_WIDTH = 24;

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

export interface ReplySwipe {
  /** The message that is being swiped, to which both styles apply. */
  messageId: string | null;
  contentStyle: AnimatedViewStyle;
  iconStyle: AnimatedViewStyle;
  /** Sets the message that a swipe would move. Returns false, so that a responder handler claims no touch. */
  recordTouch: (messageId: string | null) => false;
}

/** One pan gesture for a list of messages. The desktop has hover actions and text selection instead. */
export function useReplySwipe(onReply: (messageId: string) => void): {
  gesture: PanGesture;
  swipe: ReplySwipe;
} {
  const isPhone = useDesktopWindow() === null;
  const offset = useSharedValue(0);
  const touchedMessageId = useSharedValue<string | null>(null);
  const [messageId, setMessageId] = useState<string | null>(null);
  // A row keeps its last offset when it loses the style, so it must return before the next swipe.
  const [isReturning, setIsReturning] = useState(false);

  const recordTouch = useCallback(
    (touchedId: string | null): false => {
      touchedMessageId.set(touchedId);

      return false;
    },
    [touchedMessageId],
  );

  const gesture = useMemo(() => {
    function finishSwipe(): void {
      setMessageId(null);
      setIsReturning(false);
    }

    return Gesture.Pan()
      .enabled(isPhone && !isReturning)
      .hitSlop({ left: -BACK_GESTURE_WIDTH })
      .activeOffsetX(ACTIVATION_DISTANCE)
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => {
        scheduleOnRN(setMessageId, touchedMessageId.get());
      })
      .onUpdate(({ translationX }) => {
        offset.set(clamp(translationX, 0, MAX_DISTANCE));
      })
      .onEnd(({ translationX }, isSuccessful) => {
        const touchedId = touchedMessageId.get();

        if (isSuccessful && translationX >= REPLY_DISTANCE && touchedId) {
          scheduleOnRN(onReply, touchedId);
        }

        scheduleOnRN(setIsReturning, true);
        offset.set(
          withTiming(0, { duration: durationsMs.fast }, () => {
            scheduleOnRN(finishSwipe);
          }),
        );
      });
  }, [isPhone, isReturning, offset, touchedMessageId, onReply]);

  const contentStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const iconStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: clamp(offset.get() / REPLY_DISTANCE, 0, 1),
  }));

  const swipe = useMemo(
    () => ({ messageId, contentStyle, iconStyle, recordTouch }),
    [messageId, contentStyle, iconStyle, recordTouch],
  );

  return { gesture, swipe };
}
