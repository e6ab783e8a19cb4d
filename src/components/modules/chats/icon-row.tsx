import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';

interface Props {
  icon: IconName;
  title: string;
  onPress: () => void;
  disabled?: boolean;
}

/** An action that lines up with the user rows below it. */
export function IconRow({
  icon,
  title,
  onPress,
  disabled = false,
}: Props): ReactElement {
  return (
    <Pressable
      feedback="highlight"
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      <IconCircle icon={icon} tone="primary" />
      <Text variant="label" color="primaryText" style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
  disabled: { opacity: 0.4 },
});
