import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/common/list-skeleton';
import { NextPageButton } from '@/components/common/next-page-button';
import { QueryState } from '@/components/common/query-state';
import { UserRow } from '@/components/common/user-row';
import { FriendsEmptyState } from '@/components/modules/friends/friends-empty-state';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { spacing } from '@/config/theme';
import { useFriends } from '@/hooks/friends/use-friends';
import type { Schemas } from '@/services/api/types';

interface Props {
  onSelect(user: Schemas['UserSummary']): void;
  onClose(): void;
}

export function ViewAsSheet({ onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useFriends(searchText);

  return (
    <Sheet
      visible
      title={t('moments.mine.viewAs')}
      description={t('moments.mine.viewAsDescription')}
      onClose={onClose}
    >
      <SearchField
        value={searchText}
        placeholder={t('friends.list.search')}
        onChangeText={setSearchText}
      />
      <View style={styles.list}>
        <QueryState query={query} skeleton={<ListSkeleton rowCount={4} />}>
          {(friends) =>
            friends.length === 0 ? (
              <FriendsEmptyState searchText={searchText} />
            ) : (
              friends.map(({ user }) => (
                <UserRow
                  key={user.id}
                  user={user}
                  onPress={() => onSelect(user)}
                />
              ))
            )
          }
        </QueryState>
        <NextPageButton query={query} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
});
