import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { AmountSkeleton } from '@/components/modules/wallet/amount-skeleton';
import { Receipt } from '@/components/modules/wallet/receipt/receipt';
import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTransaction } from '@/hooks/wallet/use-transactions';
import type { ScreenProps } from '@/navigation/routes';

const RETRY_ROUTES: Record<string, 'AddMoney' | 'Withdraw'> = {
  topup: 'AddMoney',
  withdrawal: 'Withdraw',
};

export function ReceiptScreen({
  route: { params },
}: ScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const query = useTransaction(params.transactionId);
  const transaction = query.data;
  const retryRoute =
    transaction?.status === 'failed' && RETRY_ROUTES[transaction.type];

  function renderFooter(): ReactElement | undefined {
    if (retryRoute) {
      return (
        <Button
          label={t('wallet.tryAgain')}
          disabled={!isOnline}
          onPress={() =>
            navigation.replace(retryRoute, {
              amountCents: transaction.amountCents,
            })
          }
        />
      );
    }

    return (
      params.attempt && (
        <Button label={t('common.done')} onPress={navigation.goBack} />
      )
    );
  }

  return (
    <Screen
      scrollable
      header={
        <Header
          title={t('wallet.receipt.title')}
          backIcon={params.attempt ? 'close' : 'chevron-back'}
        />
      }
      footer={renderFooter()}
    >
      <QueryState query={query} skeleton={<AmountSkeleton />}>
        {(data) => (
          <Receipt transaction={data} isRetry={params.attempt === 'retry'} />
        )}
      </QueryState>
    </Screen>
  );
}
