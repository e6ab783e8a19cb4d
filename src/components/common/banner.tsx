import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing, toneColors, type Tone } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Banner({
  message,
  tone = 'warning',
  icon = toneIcons[tone],
  action,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  const isAlert = tone === 'danger';

  useEffect(() => {
    if (isAlert) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAlert, message]);

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Text
        role={isAlert ? 'alert' : undefined}
        variant="small"
        weight="bold"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Pressable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="small"
            weight="bold"
            color={foreground}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.input,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
