import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, toneColors, type ColorName } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Badge, useBadgeLabel } from './badge';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';

type Variant = 'surface' | 'primary' | 'tinted' | 'plain' | 'overlay';

interface Props {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: number;
  badgeCount?: number;
  disabled?: boolean;
}

const variantColors: Record<
  Variant,
  { background?: ColorName; foreground: ColorName }
> = {
  surface: toneColors.neutral,
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: toneColors.primary,
  plain: { foreground: 'text' },
  overlay: { background: 'scrim', foreground: 'onPrimary' },
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = sizes.touchTarget,
  badgeCount = 0,
  disabled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = variantColors[variant];
  const accessibilityLabel = useBadgeLabel(label, badgeCount);

  return (
    <Pressable
      aria-label={accessibilityLabel}
      disabled={disabled}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={Math.max(16, size / 2)} color={foreground} />
      <View style={styles.badge}>
        <Badge count={badgeCount} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -4, right: -4 },
});
