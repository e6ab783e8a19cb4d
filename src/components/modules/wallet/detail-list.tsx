import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { UserName } from '@/components/common/user-name';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import type { User } from '@/services/wallet/types';

export interface DetailRow {
  label: string;
  /** A row without a value is left out. */
  value: string | null | undefined;
}

interface Props {
  /** The other party, shown above the rows. */
  user?: User | null;
  rows: DetailRow[];
}

export function DetailList({ user, rows }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      {user && (
        <View style={styles.user}>
          <Avatar
            id={user.id}
            name={user.displayName}
            photoUrl={user.avatarUrl}
          />
          <View style={styles.value}>
            <UserName
              name={user.displayName}
              verified={user.isVerified}
              numberOfLines={3}
            />
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              @{user.username}
            </Text>
          </View>
        </View>
      )}
      {rows
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <Text variant="small" color="textSecondary" style={styles.label}>
              {label}
            </Text>
            <Text
              selectable
              variant="small"
              weight="bold"
              align="right"
              style={styles.value}
            >
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: 14,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  user: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row', gap: spacing.lg },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
}));
