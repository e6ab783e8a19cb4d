import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { PaymentMethodRow } from '@/components/modules/wallet/methods/payment-method-row';
import { WalletHeader } from '@/components/modules/wallet/wallet-header';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePaymentMethods } from '@/hooks/wallet/use-payment-methods';

export function PaymentMethodsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const query = usePaymentMethods();
  const hasMethods = Boolean(query.data?.length);

  const footer = (
    <>
      <Button
        label={t('paymentMethods.card.add')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('AddCard')}
      />
      <Button
        variant="secondary"
        label={t('paymentMethods.bank_account.add')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('AddBankAccount')}
      />
    </>
  );

  return (
    <Screen
      scrollable={hasMethods}
      header={<WalletHeader title={t('paymentMethods.title')} />}
      footer={footer}
    >
      <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(methods) =>
          hasMethods ? (
            <ListGroup footer={t('paymentMethods.privacy')}>
              {methods.map((method) => (
                <PaymentMethodRow key={method.id} method={method} />
              ))}
            </ListGroup>
          ) : (
            <EmptyState
              icon="card-outline"
              accentIcon="add"
              title={t('paymentMethods.emptyTitle')}
              description={t('paymentMethods.emptyDescription')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
