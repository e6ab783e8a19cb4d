import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/common/paged-list';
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
  maxCount?: number;
  onAddFriends?(): void;
}

/** A searchable list of checkboxes that fills its parent. */
export function FriendPicker({
  selectedIds,
  onChange,
  preselectedUsers = [],
  maxCount = Infinity,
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

  return (
    <View style={styles.picker}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('friends.list.search')}
        style={styles.search}
      />
      {selectedUsers.length > 0 && (
        <SelectedUserStrip users={selectedUsers} onRemove={toggleUser} />
      )}
      <PagedList
        query={query}
        getKey={(friend) => friend.user.id}
        renderRow={({ user }) => (
          <UserRow
            user={user}
            selected={selectedIds.includes(user.id)}
            onPress={() => toggleUser(user)}
          />
        )}
        emptyState={
          <FriendsEmptyState
            searchText={searchText}
            onAddFriends={onAddFriends}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
