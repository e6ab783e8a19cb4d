import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/config/theme';

export const HOVER_ACTION_SIZE = 30;

interface Props {
  isHovered: boolean;
  /** Positions the actions inside their row. */
  style: StyleProp<ViewStyle>;
  /** Icon buttons. */
  children: ReactNode;
}

/** A row's buttons on the desktop. They also appear when the keyboard focuses one. */
export function HoverActions({
  isHovered,
  style,
  children,
}: Props): ReactElement {
  const [hasFocus, setHasFocus] = useState(false);

  return (
    <View
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      style={[styles.actions, style, !isHovered && !hasFocus && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  hidden: { opacity: 0 },
});
