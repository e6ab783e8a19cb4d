import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing, toneColors, type Tone } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  icon?: IconName;
  tone?: Tone;
  /** A button under the text. */
  action?: ReactNode;
  children: ReactNode;
}

/** A centered line between bubbles: a date, a group change or a security notice. */
export function TimelineNotice({
  icon,
  tone = 'neutral',
  action,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  const color = tone === 'neutral' ? 'textSecondary' : foreground;

  return (
    <View role="listitem" style={styles.row}>
      <View style={[styles.notice, { backgroundColor: colors[background] }]}>
        <Text variant="caption" color={color} align="center">
          {icon && <Icon name={icon} size={12} color={color} />}
          {icon && ' '}
          {children}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  notice: {
    maxWidth: 360,
    paddingVertical: 5,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
});
