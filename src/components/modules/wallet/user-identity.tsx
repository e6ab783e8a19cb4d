import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { UserName } from '@/components/common/user-name';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import type { User } from '@/services/wallet/types';

const AVATAR_SIZE = 60;

/** The person who receives a payment. */
export function UserIdentity({ user }: { user: User }): ReactElement {
  return (
    <View style={styles.identity}>
      <Avatar
        id={user.id}
        name={user.displayName}
        photoUrl={user.avatarUrl}
        size={AVATAR_SIZE}
      />
      <View style={styles.names}>
        <UserName name={user.displayName} verified={user.isVerified} />
        <Text variant="small" color="textSecondary">
          @{user.username}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm },
  names: { alignSelf: 'stretch', alignItems: 'center' },
});
