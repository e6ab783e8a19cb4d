import { useState, type ReactElement } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createStyles } from '@/hooks/use-theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `highlight` tints the background, for rows that have no fill of their own. */
  feedback?: 'opacity' | 'highlight';
}

export function Pressable({
  feedback = 'opacity',
  style,
  onHoverIn,
  onHoverOut,
  ...pressableProps
}: Props): ReactElement {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const isHighlight = feedback === 'highlight';

  return (
    <NativePressable
      role={pressableProps.accessibilityRole ? undefined : 'button'}
      {...pressableProps}
      onHoverIn={(event) => {
        setIsHovered(true);
        onHoverIn?.(event);
      }}
      onHoverOut={(event) => {
        setIsHovered(false);
        onHoverOut?.(event);
      }}
      style={({ pressed }) => [
        styles.focusRing,
        isHighlight && (pressed || isHovered) && styles.highlighted,
        !isHighlight && isHovered && styles.hovered,
        style,
        pressed && (isHighlight ? styles.hovered : styles.pressed),
      ]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Colors the outline that browsers draw on keyboard focus.
  focusRing: { outlineColor: colors.primaryText },
  highlighted: { backgroundColor: colors.highlight },
  hovered: { opacity: 0.9 },
  pressed: { opacity: 0.65 },
}));
