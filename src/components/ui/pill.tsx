import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, toneColors, type Tone } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status label. Use `Chip` for a control. */
export function Pill({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <Text variant="caption" weight="bold" color={foreground}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at its content width inside a column.
  container: { flexDirection: 'row' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
