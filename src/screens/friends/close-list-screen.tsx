import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/banner';
import { DiscardGuard } from '@/components/common/discard-guard';
import { Header } from '@/components/common/header';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { OfflineBanner } from '@/components/common/offline-banner';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { FriendPicker } from '@/components/modules/friends/friend-picker';
import { Button } from '@/components/ui/button';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useCloseListEditor } from '@/hooks/friends/use-close-list';

export function CloseListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, selectedIds, setSelectedIds, hasChanges, saveMutation } =
    useCloseListEditor();

  function saveChanges(): void {
    saveMutation.mutate(undefined, {
      onSuccess: () => showToast(t('friends.closeList.saved')),
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <Screen
      header={<Header title={t('friends.closeList.title')} />}
      footer={
        query.data && (
          <Button
            label={t('friends.closeList.save', { count: selectedIds.length })}
            disabled={!hasChanges}
            loading={saveMutation.isPending}
            onPress={saveChanges}
          />
        )
      }
    >
      <OfflineBanner />
      <Banner
        tone="primary"
        icon="star"
        message={t('friends.closeList.description')}
        style={styles.description}
      />
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {(closeFriends) => (
          <FriendPicker
            selectedIds={selectedIds}
            onChange={setSelectedIds}
            preselectedUsers={closeFriends}
            onAddFriends={() => navigation.navigate('AddFriends')}
          />
        )}
      </QueryState>
      <DiscardGuard enabled={hasChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: {
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    marginHorizontal: spacing.gutter,
  },
});
