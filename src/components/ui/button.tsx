import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  radii,
  sizes,
  spacing,
  toneColors,
  type ColorName,
} from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

type Variant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerSecondary';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows progress and ignores presses, so an action cannot be submitted twice. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const variantColors: Record<
  Variant,
  { background?: ColorName; foreground: ColorName }
> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: toneColors.primary,
  text: { foreground: 'primaryText' },
  danger: { background: 'danger', foreground: 'background' },
  dangerSecondary: toneColors.danger,
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = variantColors[variant];

  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!loading && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={size === 'large' ? 'label' : 'small'}
        weight="bold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
