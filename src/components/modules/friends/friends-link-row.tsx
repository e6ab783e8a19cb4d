import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useFriendSummary } from '@/hooks/friends/use-friend-summary';

/** The row on Me: the number of friends, or a badge while requests wait. */
export function FriendsLinkRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: summary } = useFriendSummary();
  const requestCount = summary?.incomingRequestCount ?? 0;

  return (
    <ListRow
      icon="people-outline"
      title={t('friends.list.title')}
      value={
        requestCount > 0
          ? t('friends.requests.count', { count: requestCount })
          : summary?.friendCount.toString()
      }
      trailing={requestCount > 0 ? <Badge count={requestCount} /> : undefined}
      onPress={() => navigation.navigate('Friends')}
    />
  );
}
