import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserName } from '@/components/common/user-name';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';

interface Props {
  leading: ReactNode;
  title: string;
  isVerified?: boolean;
  description: string;
  /** An amount, and a status under it. */
  children: ReactNode;
  onPress?: () => void;
}

/** A full-width row that ends with an amount. */
export function AmountRow({
  leading,
  title,
  isVerified,
  description,
  children,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <UserName name={title} verified={isVerified} />
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {description}
        </Text>
      </View>
      <View style={styles.amount}>{children}</View>
    </>
  );

  return onPress ? (
    <Pressable
      feedback="highlight"
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Pressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  text: { flex: 1 },
  amount: { alignItems: 'flex-end' },
});
