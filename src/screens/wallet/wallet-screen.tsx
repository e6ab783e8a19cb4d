import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { LargeHeader } from '@/components/common/large-header';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { PagedList } from '@/components/common/paged-list';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { ActivityRow } from '@/components/modules/wallet/home/activity-row';
import { WalletOverview } from '@/components/modules/wallet/home/wallet-overview';
import { WalletOfflineBanner } from '@/components/modules/wallet/wallet-offline-banner';
import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { useActivity } from '@/hooks/wallet/use-transactions';
import { useWallet } from '@/hooks/wallet/use-wallet';

export function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const walletQuery = useWallet();
  const activityQuery = useActivity();

  function refetchAll(): Promise<unknown> {
    return Promise.all([walletQuery.refetch(), activityQuery.refetch()]);
  }

  const header = (
    <LargeHeader title={t('tabs.wallet')}>
      <IconButton
        icon="card-outline"
        label={t('paymentMethods.title')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('PaymentMethods')}
      />
    </LargeHeader>
  );

  return (
    <Screen inTabs header={header}>
      <WalletOfflineBanner />
      <QueryState
        query={{ ...walletQuery, refetch: refetchAll }}
        skeleton={
          <>
            <WalletOverview />
            <ListSkeleton rowCount={4} />
          </>
        }
      >
        {(wallet) => (
          <PagedList
            query={activityQuery}
            header={<WalletOverview wallet={wallet} />}
            getKey={({ id }) => id}
            renderRow={(transaction, index) => {
              const previous = activityQuery.data?.[index - 1];

              return (
                <ActivityRow
                  transaction={transaction}
                  isFirstOfDay={
                    !previous ||
                    !isSameDay(previous.createdAt, transaction.createdAt)
                  }
                />
              );
            }}
            emptyState={
              <EmptyState
                icon="receipt-outline"
                accentIcon="add"
                title={t('wallet.emptyTitle')}
                description={t('wallet.emptyDescription')}
              />
            }
            onRefresh={refetchAll}
          />
        )}
      </QueryState>
    </Screen>
  );
}
