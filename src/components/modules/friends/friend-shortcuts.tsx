import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useFriendSummary } from '@/hooks/friends/use-friend-summary';

/** The links above the friends list. */
export function FriendShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: summary } = useFriendSummary();

  return (
    <View style={styles.shortcuts}>
      <ListGroup>
        <ListRow
          icon="mail-open-outline"
          title={t('friends.requests.title')}
          trailing={
            summary?.incomingRequestCount ? (
              <Badge count={summary.incomingRequestCount} />
            ) : undefined
          }
          onPress={() => navigation.navigate('FriendRequests')}
        />
        <ListRow
          icon="star-outline"
          title={t('friends.closeList.title')}
          value={summary?.closeFriendCount.toString()}
          onPress={() => navigation.navigate('CloseList')}
        />
        <ListRow
          icon="ban-outline"
          title={t('friends.blocked.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </ListGroup>
      {summary && summary.friendCount > 0 && (
        <Text role="heading" variant="label">
          {t('friends.list.count', { count: summary.friendCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    gap: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
