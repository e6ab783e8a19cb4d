import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/common/offline-banner';
import { UserRow } from '@/components/common/user-row';
import { SelectedUserStrip } from '@/components/modules/friends/selected-user-strip';
import { SearchField } from '@/components/ui/search-field';
import { showToast } from '@/components/ui/toast';
import { spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import { MAX_GROUP_MEMBER_COUNT } from '@/schema/group';
import type { ChatUser } from '@/services/messaging/view-models';

import { KeyboardLiftedView } from '../keyboard-layout';
import { PeopleList } from './people-list';

interface Props {
  /** The group's current members, the signed-in user included. */
  memberIds: string[];
  selectedUsers: ChatUser[];
  onChange: (selectedUsers: ChatUser[]) => void;
  /** The primary action. It stays above the keyboard. */
  footer: ReactNode;
}

export function MemberPicker({
  memberIds,
  selectedUsers,
  onChange,
  footer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');

  function isSelected(user: ChatUser): boolean {
    return selectedUsers.some(({ id }) => id === user.id);
  }

  function toggleUser(user: ChatUser): void {
    const count = MAX_GROUP_MEMBER_COUNT;

    if (isSelected(user)) {
      onChange(selectedUsers.filter(({ id }) => id !== user.id));
    } else if (memberIds.length + selectedUsers.length >= count) {
      showToast(t('chats.group.limitReached', { count }), 'neutral');
    } else {
      onChange([...selectedUsers, user]);
      setSearchText('');
    }
  }

  function renderUser(user: ChatUser, description: string): ReactElement {
    return memberIds.includes(user.id) ? (
      <UserRow user={user} description={t('chats.group.alreadyMember')} />
    ) : (
      <UserRow
        user={user}
        description={description}
        selected={isSelected(user)}
        onPress={() => toggleUser(user)}
      />
    );
  }

  return (
    <>
      <OfflineBanner />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('chats.people.searchPlaceholder')}
        style={styles.search}
      />
      {selectedUsers.length > 0 && (
        <SelectedUserStrip users={selectedUsers} onRemove={toggleUser} />
      )}
      <View style={styles.list}>
        <PeopleList searchText={searchText} renderUser={renderUser} />
      </View>
      <KeyboardLiftedView style={styles.footer}>{footer}</KeyboardLiftedView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  list: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
}));
