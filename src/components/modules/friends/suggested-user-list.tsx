import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useRelationships } from '@/hooks/friends/use-relationships';
import type { Schemas } from '@/services/api/types';

import { RelationshipRow } from './relationship-row';

interface Props {
  users: Schemas['UserSummary'][];
  title?: string;
}

/** Users from a search or the address book. */
export function SuggestedUserList({ users, title }: Props): ReactElement {
  const { data: relationships } = useRelationships(users.map(({ id }) => id));

  return (
    <FlashList
      data={users}
      keyExtractor={(user) => user.id}
      renderItem={({ item }) => (
        <RelationshipRow user={item} relationship={relationships?.[item.id]} />
      )}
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

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
});
