import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/common/list-skeleton';
import { NextPageButton } from '@/components/common/next-page-button';
import { PagedList } from '@/components/common/paged-list';
import { QueryState } from '@/components/common/query-state';
import { UserRow } from '@/components/common/user-row';
import { SearchField } from '@/components/ui/search-field';
import { showToast } from '@/components/ui/toast';
import { spacing } from '@/config/theme';
import { useFriends } from '@/hooks/friends/use-friends';
import type { Schemas } from '@/services/api/types';

import { FriendsEmptyState } from './friends-empty-state';
import { SelectedUserStrip } from './selected-user-strip';

type User = Schemas['UserSummary'];

interface Props {
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  /** Users among `selectedIds` who may not be on the first page of friends. */
  preselectedUsers?: User[];
  excludedIds?: string[];
  maxCount?: number;
  /** For a parent that scrolls and has a gutter, such as a sheet. Otherwise the picker fills its parent. */
  inline?: boolean;
  onAddFriends?(): void;
}

export function FriendPicker({
  selectedIds,
  onChange,
  preselectedUsers = [],
  excludedIds = [],
  maxCount = Infinity,
  inline = false,
  onAddFriends,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [pickedUsers, setPickedUsers] = useState<User[]>([]);
  const query = useFriends(searchText);

  const listedUsers = query.data?.map((friend) => friend.user) ?? [];
  const usersById = new Map(
    [...preselectedUsers, ...pickedUsers, ...listedUsers].map((user) => [
      user.id,
      user,
    ]),
  );
  const selectedUsers = selectedIds.flatMap((id) => usersById.get(id) ?? []);

  function toggleUser(user: User): void {
    if (selectedIds.includes(user.id)) {
      onChange(selectedIds.filter((id) => id !== user.id));
    } else if (selectedIds.length >= maxCount) {
      showToast(t('friends.picker.limit', { count: maxCount }), 'neutral');
    } else {
      setPickedUsers([...pickedUsers, user]);
      onChange([...selectedIds, user.id]);
    }
  }

  function renderRow({ user }: Schemas['Friend']): ReactElement {
    return excludedIds.includes(user.id) ? (
      <UserRow user={user} description={t('friends.picker.excluded')} />
    ) : (
      <UserRow
        user={user}
        selected={selectedIds.includes(user.id)}
        onPress={() => toggleUser(user)}
      />
    );
  }

  const emptyState = (
    <FriendsEmptyState searchText={searchText} onAddFriends={onAddFriends} />
  );

  return (
    <View style={inline ? styles.inline : styles.filled}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('friends.list.search')}
        style={styles.search}
      />
      {selectedUsers.length > 0 && (
        <SelectedUserStrip users={selectedUsers} onRemove={toggleUser} />
      )}
      {inline ? (
        <QueryState query={query} skeleton={<ListSkeleton rowCount={4} />}>
          {(friends) => (
            <>
              {friends.length === 0 && emptyState}
              {friends.map((friend) => (
                <View key={friend.user.id}>{renderRow(friend)}</View>
              ))}
              <NextPageButton query={query} />
            </>
          )}
        </QueryState>
      ) : (
        <PagedList
          query={query}
          getKey={(friend) => friend.user.id}
          renderRow={renderRow}
          emptyState={emptyState}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filled: { flex: 1 },
  inline: { marginHorizontal: -spacing.gutter },
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
