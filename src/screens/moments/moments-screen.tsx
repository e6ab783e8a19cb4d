import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { LargeHeader } from '@/components/common/large-header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { DraftBanner } from '@/components/modules/moments/draft-banner';
import { FeedList } from '@/components/modules/moments/feed-list';
import { MomentSkeleton } from '@/components/modules/moments/moment-skeleton';
import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useUnreadActivityCount } from '@/hooks/moments/use-moment-activity';
import { useMomentFeed } from '@/hooks/moments/use-moment-feed';

export function MomentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const feed = useMomentFeed();
  const unreadCount = useUnreadActivityCount();

  const header = (
    <>
      <LargeHeader title={t('tabs.moments')}>
        <IconButton
          icon="notifications-outline"
          label={t('moments.activity.title')}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('MomentActivity')}
        />
        <IconButton
          variant="primary"
          icon="camera-outline"
          label={t('moments.composer.title')}
          onPress={() => navigation.navigate('NewMoment')}
        />
      </LargeHeader>
      {feed.data && <OfflineBanner message={t('moments.feed.offline')} />}
      <DraftBanner />
    </>
  );

  return (
    <Screen inTabs header={header}>
      <QueryState query={feed} skeleton={<MomentSkeleton cardCount={2} />}>
        {(moments) =>
          moments.length > 0 || feed.hasNextPage ? (
            <FeedList feed={feed} moments={moments} />
          ) : (
            <EmptyState
              icon="images-outline"
              accentIcon="heart"
              title={t('moments.feed.emptyTitle')}
              description={t('moments.feed.emptyDescription')}
              action={{
                label: t('moments.feed.addFriends'),
                icon: 'person-add-outline',
                onPress: () => navigation.navigate('AddFriends'),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
