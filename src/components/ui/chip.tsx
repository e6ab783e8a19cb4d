import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  radii,
  sizes,
  spacing,
  toneColors,
  type ColorPair,
} from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface Props {
  label: string;
  onPress: () => void;
  /** Defined only for a chip that is one of several filters. */
  selected?: boolean;
  tinted?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

function getChipColors(selected: boolean, tinted: boolean): ColorPair {
  if (selected) {
    return { background: 'primary', foreground: 'onPrimary' };
  }

  return tinted
    ? toneColors.primary
    : { background: 'surface', foreground: 'textSecondary' };
}

export function Chip({
  label,
  onPress,
  selected,
  tinted = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = getChipColors(selected === true, tinted);

  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text
          variant="small"
          weight="bold"
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={14} color={foreground} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  chip: {
    minHeight: 34,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
