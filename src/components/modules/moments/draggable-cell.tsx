import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {
  type TileDragOptions,
  useTileDrag,
} from '@/hooks/moments/use-tile-drag';

interface Props extends TileDragOptions {
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

export function DraggableCell({
  children,
  style,
  ...options
}: Props): ReactElement {
  const { gesture, dragStyle } = useTileDrag(options);

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[style, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
