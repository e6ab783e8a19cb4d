import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Header } from '@/components/common/header';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { OfflineBanner } from '@/components/common/offline-banner';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { FriendSuggestions } from '@/components/modules/friends/friend-suggestions';
import { SuggestedUserList } from '@/components/modules/friends/suggested-user-list';
import { SearchField } from '@/components/ui/search-field';
import { spacing } from '@/config/theme';
import { useUserSearch } from '@/hooks/users/use-user-search';

export function AddFriendsScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  return (
    <Screen header={<Header title={t('friends.add.title')} />}>
      <OfflineBanner />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('friends.add.search')}
        style={styles.search}
      />
      {query === '' ? <FriendSuggestions /> : <SearchResults query={query} />}
    </Screen>
  );
}

function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const search = useUserSearch(query);

  return (
    <QueryState query={search} skeleton={<ListSkeleton rowCount={3} />}>
      {(users) =>
        users.length > 0 ? (
          <SuggestedUserList users={users} />
        ) : (
          <EmptyState
            icon="search-outline"
            title={t('friends.add.noMatchesTitle')}
            description={t('friends.add.noMatchesDescription', { query })}
          />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
