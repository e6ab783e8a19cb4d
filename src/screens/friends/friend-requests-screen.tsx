import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { RelationshipRow } from '@/components/modules/friends/relationship-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import {
  type RequestDirection,
  useFriendRequests,
} from '@/hooks/friends/use-friend-requests';
import { formatTimeAgo } from '@/i18n/format-date';

export function FriendRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [direction, setDirection] = useState<RequestDirection>('incoming');
  const query = useFriendRequests(direction);
  const isIncoming = direction === 'incoming';

  return (
    <Screen header={<Header title={t('friends.requests.title')} />}>
      <OfflineBanner />
      <View style={styles.tabs}>
        <SegmentedControl
          options={[
            { value: 'incoming', label: t('friends.requests.incoming.tab') },
            { value: 'outgoing', label: t('friends.requests.outgoing.tab') },
          ]}
          value={direction}
          onChange={setDirection}
        />
      </View>
      <PagedList
        key={direction}
        query={query}
        getKey={(request) => request.user.id}
        renderRow={({ user, createdAt }) => (
          <RelationshipRow
            user={user}
            relationship={isIncoming ? 'request_received' : 'request_sent'}
            description={`@${user.username} · ${formatTimeAgo(createdAt)}`}
          />
        )}
        emptyState={
          <EmptyState
            icon={isIncoming ? 'mail-open-outline' : 'paper-plane-outline'}
            accentIcon="person-add"
            title={t(`friends.requests.${direction}.emptyTitle`)}
            description={t(`friends.requests.${direction}.emptyDescription`)}
            action={{
              label: t('friends.add.title'),
              onPress: () => navigation.navigate('AddFriends'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
});
