import type { RefObject } from 'react';
import {
  type DerivedValue,
  interpolate,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type {
  GalleryRefType,
  PanGestureEvent,
  VerticalPullOptions,
} from 'react-native-zoom-toolkit';

const CLOSE_DISTANCE = 120;
const FADE_DISTANCE = 320;
const MIN_OPACITY = 0.2;

interface DragToClose {
  /** Falls from 1 as the item is dragged away from the centre. */
  backdropOpacity: DerivedValue<number>;
  onVerticalPull(pull: VerticalPullOptions): void;
  onPanEnd(event: PanGestureEvent): void;
}

export function useDragToClose(
  galleryRef: RefObject<GalleryRefType | null>,
  onClose: () => void,
): DragToClose {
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

    // Compares the previous distance: after a dropped frame, `translateY` is already near 0.
    if (released && distance.get() > CLOSE_DISTANCE) {
      isClosing.set(true);
      scheduleOnRN(onClose);
    } else {
      distance.set(Math.abs(translateY));
    }
  }

  // The gallery reports a drag that starts with no measurable velocity as a pan.
  function onPanEnd({ translationX, translationY }: PanGestureEvent): void {
    const minDistance = Math.max(CLOSE_DISTANCE, Math.abs(translationX));
    const isZoomed = galleryRef.current?.getState().scale !== 1;
    if (!isZoomed && Math.abs(translationY) > minDistance) {
      onClose();
    }
  }

  return { backdropOpacity, onVerticalPull, onPanEnd };
}
