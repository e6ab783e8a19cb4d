import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { RelationshipRow } from '@/components/modules/friends/relationship-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useBlockedUsers } from '@/hooks/friends/use-blocked-users';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedUsers();

  return (
    <Screen header={<Header title={t('friends.blocked.title')} />}>
      <OfflineBanner />
      <PagedList
        query={query}
        getKey={(block) => block.user.id}
        renderRow={({ user }) => (
          <RelationshipRow user={user} relationship="blocked" />
        )}
        header={
          query.data?.length ? (
            <Text variant="small" color="textSecondary" style={styles.note}>
              {t('friends.blocked.description')}
            </Text>
          ) : null
        }
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            accentIcon="heart"
            title={t('friends.blocked.emptyTitle')}
            description={t('friends.blocked.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
});
