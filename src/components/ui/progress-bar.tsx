import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type ColorName } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  /** From 0 to 1; values outside the range are clamped. */
  progress: number;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  progress,
  label,
  color = 'primaryText',
  trackColor = 'border',
}: Props): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
});
