import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';

import { Avatar } from './avatar';
import { UserName } from './user-name';

interface Props {
  user: {
    id: string;
    displayName: string;
    username: string;
    avatarUrl?: string | null;
    isVerified?: boolean;
  };
  /** Defaults to the username. */
  description?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** When defined, the row is a checkbox. */
  selected?: boolean;
}

export function UserRow({
  user,
  description = `@${user.username}`,
  trailing,
  onPress,
  selected,
}: Props): ReactElement {
  const content = (
    <>
      <Avatar id={user.id} name={user.displayName} photoUrl={user.avatarUrl} />
      <View style={styles.text}>
        <UserName name={user.displayName} verified={user.isVerified} />
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {description}
        </Text>
      </View>
      {selected !== undefined && <SelectionMark selected={selected} />}
    </>
  );

  // `trailing` is a sibling of the pressable area: screen readers skip nested controls.
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role={selected === undefined ? 'button' : 'checkbox'}
          aria-checked={selected}
          feedback="highlight"
          onPress={() => onPress()}
          style={[styles.content, Boolean(trailing) && styles.beforeTrailing]}
        >
          {content}
        </Pressable>
      ) : (
        <View
          style={[styles.content, Boolean(trailing) && styles.beforeTrailing]}
        >
          {content}
        </View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.gutter,
  },
  beforeTrailing: { paddingRight: spacing.sm },
  text: { flex: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.gutter,
  },
});
