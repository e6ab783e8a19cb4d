import {
  type DerivedValue,
  interpolate,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { VerticalPullOptions } from 'react-native-zoom-toolkit';

const CLOSE_DISTANCE = 120;
const FADE_DISTANCE = 320;
const MIN_OPACITY = 0.2;

interface DragToClose {
  /** Falls from 1 as the item is dragged away from the centre. */
  backdropOpacity: DerivedValue<number>;
  onVerticalPull(pull: VerticalPullOptions): void;
}

export function useDragToClose(onClose: () => void): DragToClose {
  const distance = useSharedValue(0);
  const isClosing = useSharedValue(false);

  const backdropOpacity = useDerivedValue(() =>
    interpolate(distance.get(), [0, FADE_DISTANCE], [1, MIN_OPACITY], 'clamp'),
  );

  function onVerticalPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    // The gallery keeps reporting while the released item returns to the centre.
    if (isClosing.get()) {
      return;
    }

    distance.set(Math.abs(translateY));
    if (released && Math.abs(translateY) > CLOSE_DISTANCE) {
      isClosing.set(true);
      scheduleOnRN(onClose);
    }
  }

  return { backdropOpacity, onVerticalPull };
}
