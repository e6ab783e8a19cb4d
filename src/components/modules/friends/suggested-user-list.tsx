import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useUserProfile } from '@/hooks/friends/use-user-profile';
import type { Schemas } from '@/services/api/types';

import { RelationshipRow } from './relationship-row';

interface Props {
  users: Schemas['UserSummary'][];
  title?: string;
}

/** Users from a search or the address book. Each visible row loads its own relationship. */
export function SuggestedUserList({ users, title }: Props): ReactElement {
  return (
    <FlashList
      data={users}
      keyExtractor={(user) => user.id}
      renderItem={({ item }) => <SuggestedUserRow user={item} />}
      ListHeaderComponent={
        title === undefined ? null : (
          <Text role="heading" variant="label" style={styles.title}>
            {title}
          </Text>
        )
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function SuggestedUserRow({
  user,
}: {
  user: Schemas['UserSummary'];
}): ReactElement {
  const { data: profile } = useUserProfile(user.id);

  return <RelationshipRow user={user} relationship={profile?.relationship} />;
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
});
