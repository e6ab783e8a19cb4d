import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Screen } from '@/components/common/screen';
import { UserRow } from '@/components/common/user-row';
import { IconRow } from '@/components/modules/chats/icon-row';
import { PeopleList } from '@/components/modules/chats/people/people-list';
import { SearchField } from '@/components/ui/search-field';
import { showErrorToast } from '@/components/ui/toast';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useOpenChat } from '@/hooks/chats/use-open-chat';
import { useOpenDirectChat } from '@/hooks/messaging/use-chat-mutations';
import { useTheme } from '@/hooks/use-theme';

export function NewChatScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const openChat = useOpenChat();
  const directChat = useOpenDirectChat();
  const [searchText, setSearchText] = useState('');
  const pendingUserId = directChat.isPending ? directChat.variables : null;

  function startChat(userId: string): void {
    directChat.mutate(userId, {
      onSuccess: (conversationId) => openChat(conversationId),
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <Screen header={<Header title={t('chats.newChat')} />}>
      <OfflineBanner />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('chats.people.searchPlaceholder')}
        style={styles.search}
      />
      <PeopleList
        searchText={searchText}
        header={
          <IconRow
            icon="people"
            title={t('chats.newGroup')}
            onPress={() => navigation.navigate('NewGroup')}
          />
        }
        renderUser={(user, description) => (
          <UserRow
            user={user}
            description={description}
            trailing={
              user.id === pendingUserId && (
                <ActivityIndicator color={colors.primaryText} />
              )
            }
            onPress={() => startChat(user.id)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
