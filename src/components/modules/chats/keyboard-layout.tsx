import type { ComponentProps, ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardChatScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The screen already pads the bottom inset, which the open keyboard covers.

/** Scrolls its content up with the keyboard, without a layout pass. */
export function KeyboardLiftedScrollView(props: ScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();

  return <KeyboardChatScrollView {...props} offset={insets.bottom} />;
}

/** Stays directly above the keyboard. */
export function KeyboardLiftedView(
  props: ComponentProps<typeof KeyboardStickyView>,
): ReactElement {
  const insets = useSafeAreaInsets();

  return <KeyboardStickyView {...props} offset={{ opened: insets.bottom }} />;
}
