import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/common/paged-list';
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
      fullHeight
      title={t('moments.mine.viewAs')}
      description={t('moments.mine.viewAsDescription')}
      onClose={onClose}
    >
      <SearchField
        value={searchText}
        placeholder={t('friends.list.search')}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <PagedList
        query={query}
        getKey={(friend) => friend.user.id}
        renderRow={({ user }) => (
          <UserRow user={user} onPress={() => onSelect(user)} />
        )}
        emptyState={<FriendsEmptyState searchText={searchText} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
