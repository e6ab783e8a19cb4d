import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/common/list-skeleton';
import { NextPageButton } from '@/components/common/next-page-button';
import { QueryState } from '@/components/common/query-state';
import { UserRow } from '@/components/common/user-row';
import { SelectedUserStrip } from '@/components/modules/friends/selected-user-strip';
import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { spacing } from '@/config/theme';
import { usePeople } from '@/hooks/users/use-people';
import { MAX_SPLIT_PARTICIPANT_COUNT } from '@/schema/wallet';
import type { User } from '@/services/wallet/types';

interface Props {
  visible: boolean;
  /** Limits the choice to these users. Without it, anyone can be found. */
  groupMembers?: User[];
  participants: User[];
  onChange: (participants: User[]) => void;
  onClose: () => void;
}

function PeopleSearch({
  renderUser,
}: {
  renderUser: (user: User) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const { people, friendsQuery, searchQuery } = usePeople(query);

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('chats.people.searchPlaceholder')}
        style={styles.search}
      />
      {people.map(({ user }) => renderUser(user))}
      <NextPageButton query={friendsQuery} />
      {people.length === 0 && (
        <QueryState<unknown>
          query={query ? searchQuery : friendsQuery}
          skeleton={<ListSkeleton rowCount={3} />}
        >
          {() => (
            <Text color="textSecondary" align="center" style={styles.empty}>
              {query
                ? t('chats.people.emptyDescription', { query })
                : t('splitBills.form.noFriends')}
            </Text>
          )}
        </QueryState>
      )}
    </>
  );
}

export function ParticipantsSheet({
  visible,
  groupMembers,
  participants,
  onChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();

  function isSelected(user: User): boolean {
    return participants.some(({ id }) => id === user.id);
  }

  function toggleUser(user: User): void {
    const count = MAX_SPLIT_PARTICIPANT_COUNT;

    if (isSelected(user)) {
      onChange(participants.filter(({ id }) => id !== user.id));
    } else if (participants.length >= count) {
      showToast(t('friends.picker.limit', { count }), 'neutral');
    } else {
      onChange([...participants, user]);
    }
  }

  function renderUser(user: User): ReactElement {
    return (
      <UserRow
        key={user.id}
        user={user}
        selected={isSelected(user)}
        onPress={() => toggleUser(user)}
      />
    );
  }

  return (
    <Sheet
      visible={visible}
      title={t('splitBills.form.peopleTitle')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <View style={styles.list}>
        {!groupMembers && participants.length > 0 && (
          <SelectedUserStrip users={participants} onRemove={toggleUser} />
        )}
        {groupMembers?.map(renderUser) ?? (
          <PeopleSearch renderUser={renderUser} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  empty: { padding: spacing.xl },
});
