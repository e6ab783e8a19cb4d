import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { ActivityRow } from '@/components/modules/moments/activity-row';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useMomentActivity } from '@/hooks/moments/use-moment-activity';

export function MomentActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, newIds } = useMomentActivity();

  return (
    <Screen header={<Header title={t('moments.activity.title')} />}>
      {query.data && <OfflineBanner />}
      <PagedList
        query={query}
        getKey={(activity) => activity.id}
        renderRow={(activity) => (
          <ActivityRow
            activity={activity}
            isNew={newIds.includes(activity.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            accentIcon="heart"
            title={t('moments.activity.emptyTitle')}
            description={t('moments.activity.emptyDescription')}
            action={{
              label: t('moments.composer.title'),
              icon: 'camera-outline',
              onPress: () => navigation.navigate('NewMoment'),
            }}
          />
        }
      />
    </Screen>
  );
}
