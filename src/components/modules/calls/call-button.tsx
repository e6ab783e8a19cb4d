import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import {
  type ColorPair,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
} from '@/config/theme';
import { usePlatform } from '@/hooks/app/use-platform';
import { useTheme } from '@/hooks/use-theme';

type Variant = 'normal' | 'highlighted' | 'accept' | 'hangUp';

const VARIANT_COLORS: Record<Variant, ColorPair> = {
  normal: { background: 'onPrimarySurface', foreground: 'onPrimary' },
  highlighted: { background: 'text', foreground: 'background' },
  accept: { background: 'callAccept', foreground: 'onPrimary' },
  hangUp: { background: 'callHangUp', foreground: 'onPrimary' },
};

interface Props {
  icon: IconName;
  label: string;
  size: number;
  onPress: () => void;
  variant?: Variant;
  /** Makes the button a switch. */
  isChecked?: boolean;
  disabled?: boolean;
}

/** A round button above its label. Buttons in a row share its width equally. */
export function CallButton({
  icon,
  label,
  size,
  onPress,
  variant = 'normal',
  isChecked,
  disabled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => {
        haptics.play('light');
        onPress();
      }}
      style={[styles.button, disabled && styles.disabled]}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: colors[background] },
        ]}
      >
        <View style={variant === 'hangUp' && styles.handsetDown}>
          <Icon name={icon} size={size * 0.43} color={foreground} />
        </View>
      </View>
      <Text
        variant={size > 60 ? 'small' : 'caption'}
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.input,
  },
  disabled: { opacity: 0.4 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  handsetDown: { transform: [{ rotate: '135deg' }] },
});
