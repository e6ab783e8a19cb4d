import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { UserRow } from '@/components/common/user-row';
import { FriendShortcuts } from '@/components/modules/friends/friend-shortcuts';
import { FriendsEmptyState } from '@/components/modules/friends/friends-empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { IconCircle } from '@/components/ui/icon-circle';
import { SearchField } from '@/components/ui/search-field';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useFriends } from '@/hooks/friends/use-friends';
import type { Schemas } from '@/services/api/types';

export function FriendsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useFriends(searchText);

  function openAddFriends(): void {
    navigation.navigate('AddFriends');
  }

  function renderRow({ user, isClose }: Schemas['Friend']): ReactElement {
    return (
      <UserRow
        user={user}
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
        trailing={
          isClose && (
            <View accessible role="img" aria-label={t('friends.status.close')}>
              <IconCircle icon="star" tone="primary" size={28} />
            </View>
          )
        }
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('friends.list.title')}
          trailing={
            <IconButton
              icon="person-add-outline"
              variant="primary"
              label={t('friends.add.title')}
              onPress={openAddFriends}
            />
          }
        />
      }
    >
      <OfflineBanner />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('friends.list.search')}
        style={styles.search}
      />
      <PagedList
        query={query}
        getKey={(friend) => friend.user.id}
        renderRow={renderRow}
        header={searchText.trim() === '' ? <FriendShortcuts /> : null}
        emptyState={
          <FriendsEmptyState
            searchText={searchText}
            onAddFriends={openAddFriends}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
