import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconCircle } from '@/components/ui/icon-circle';
import { spacing } from '@/config/theme';
import { useReplySwipe, type ReplySwipe } from '@/hooks/chats/use-reply-swipe';

const ReplySwipeContext = createContext<ReplySwipe | null>(null);

interface AreaProps {
  onReply: (messageId: string) => void;
  children: ReactNode;
}

/** Detects the swipe for every `SwipeToReply` inside it, so that a row mounts no gesture. Fills its parent. */
export function SwipeToReplyArea({
  onReply,
  children,
}: AreaProps): ReactElement {
  const { gesture, swipe } = useReplySwipe(onReply);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        onStartShouldSetResponderCapture={() => swipe.recordTouch(null)}
        style={styles.area}
      >
        <ReplySwipeContext value={swipe}>{children}</ReplySwipeContext>
      </View>
    </GestureDetector>
  );
}

interface Props {
  messageId: string;
  isEnabled: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SwipeToReply({
  messageId,
  isEnabled,
  style,
  children,
}: Props): ReactElement {
  const swipe = useContext(ReplySwipeContext);

  if (!swipe) {
    throw new Error('SwipeToReply must be inside a SwipeToReplyArea');
  }

  const isSwiped = swipe.messageId === messageId;

  return (
    <>
      {isSwiped && (
        <Animated.View style={[styles.icon, swipe.iconStyle]}>
          <IconCircle icon="arrow-undo" tone="primary" size={32} />
        </Animated.View>
      )}
      <Animated.View
        onStartShouldSetResponderCapture={() =>
          swipe.recordTouch(isEnabled ? messageId : null)
        }
        style={[style, isSwiped && swipe.contentStyle]}
      >
        {children}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
