import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/config/theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { RowText } from './row-text';
import { Text } from './text';

interface Props {
  title: string;
  description?: string;
  icon?: IconName;
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  value,
  trailing,
  onPress,
  destructive = false,
  disabled = false,
}: Props): ReactElement {
  const hasChevron = onPress && trailing === undefined && !destructive;
  const content = (
    <>
      {icon && (
        <Icon name={icon} color={destructive ? 'danger' : 'primaryText'} />
      )}
      <RowText
        title={title}
        description={description}
        color={destructive ? 'danger' : 'text'}
      />
      {value !== undefined && (
        <Text
          variant="small"
          color="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }

  return (
    <Pressable
      feedback="highlight"
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  value: { maxWidth: '50%' },
  disabled: { opacity: 0.4 },
});
