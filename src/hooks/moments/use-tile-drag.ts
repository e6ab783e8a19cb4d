import { clamp } from 'es-toolkit';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePlatform } from '@/hooks/app/use-platform';

export const DRAG_DELAY_MS = 250;
const DRAGGED_SCALE = 1.06;

export interface TileDragOptions {
  index: number;
  itemCount: number;
  columnCount: number;
  /** The distance between the origins of adjacent tiles. */
  cellSize: number;
  isEnabled: boolean;
  onMove(toIndex: number): void;
}

interface TileDrag {
  gesture: PanGesture;
  dragStyle: AnimatedStyle<ViewStyle>;
}

/** Lifts a grid tile on a long press, and reports the cell that it is dropped on. */
export function useTileDrag({
  index,
  itemCount,
  columnCount,
  cellSize,
  isEnabled,
  onMove,
}: TileDragOptions): TileDrag {
  const { haptics } = usePlatform();
  const offset = useSharedValue<{ x: number; y: number } | null>(null);

  function playLiftHaptic(): void {
    haptics.play('selection');
  }

  function dropTile(x: number, y: number): void {
    const column = (index % columnCount) + Math.round(x / cellSize);
    const row = Math.floor(index / columnCount) + Math.round(y / cellSize);
    const cellIndex =
      Math.max(row, 0) * columnCount + clamp(column, 0, columnCount - 1);

    onMove(Math.min(cellIndex, itemCount - 1));
  }

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => {
      offset.set({ x: 0, y: 0 });
      scheduleOnRN(playLiftHaptic);
    })
    .onUpdate((event) => {
      offset.set({ x: event.translationX, y: event.translationY });
    })
    .onEnd((event, isCompleted) => {
      if (isCompleted) {
        scheduleOnRN(dropTile, event.translationX, event.translationY);
      }
    })
    .onFinalize(() => {
      offset.set(null);
    });

  const dragStyle = useAnimatedStyle(() => {
    const position = offset.get();

    return {
      zIndex: position ? 1 : 0,
      transform: [
        { translateX: position?.x ?? 0 },
        { translateY: position?.y ?? 0 },
        { scale: position ? DRAGGED_SCALE : 1 },
      ],
    };
  });

  return { gesture, dragStyle };
}
