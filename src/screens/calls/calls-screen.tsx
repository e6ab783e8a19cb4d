import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { LargeHeader } from '@/components/common/large-header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { CallHistoryRow } from '@/components/modules/calls/call-history-row';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useCallHistory } from '@/hooks/calls/use-call-history';

/** The desktop's list of calls. */
export function CallsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const history = useCallHistory();

  return (
    <Screen inTabs header={<LargeHeader title={t('tabs.calls')} />}>
      <OfflineBanner />
      <PagedList
        query={history}
        getKey={({ id }) => id}
        renderRow={(call) => <CallHistoryRow call={call} />}
        emptyState={
          <EmptyState
            icon="videocam"
            title={t('calls.list.emptyTitle')}
            description={t('calls.list.emptyDescription')}
            action={{
              label: t('calls.list.openChats'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Chats' }),
            }}
          />
        }
      />
    </Screen>
  );
}

export function EmptyCallDetail(): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="people"
      accentIcon="lock-closed"
      title={t('calls.list.placeholderTitle')}
      description={t('calls.list.placeholderDescription')}
    />
  );
}
