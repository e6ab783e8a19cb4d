import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { AmountSkeleton } from '@/components/modules/wallet/amount-skeleton';
import { TransferForm } from '@/components/modules/wallet/transfer-form';
import { WalletHeader } from '@/components/modules/wallet/wallet-header';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useRecipient } from '@/hooks/wallet/use-recipient';
import type { ScreenProps } from '@/navigation/routes';
import { hasErrorCode } from '@/services/api/api-error';

const RECIPIENT_ERROR_CODES = [
  'not_found',
  'self_transfer',
  'user_blocked',
  'user_unavailable',
] as const;

export function TransferScreen({
  route: { params },
}: ScreenProps<'Transfer'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { username } = params;
  const query = useRecipient(username);
  const header = <WalletHeader title={t('wallet.actions.transfer')} />;

  if (query.data) {
    return <TransferForm header={header} recipient={query.data} />;
  }

  const errorCode = RECIPIENT_ERROR_CODES.find((code) =>
    hasErrorCode(query.error, code),
  );
  const unblockAction = {
    label: t('friends.actions.unblock'),
    onPress: () => navigation.navigate('BlockedUsers'),
  };
  const chooseAction = {
    label: t('wallet.transfer.chooseAnother'),
    onPress: () => navigation.popTo('ChooseRecipient'),
  };

  return (
    <Screen header={header}>
      {errorCode ? (
        <EmptyState
          icon="person-outline"
          accentIcon="close"
          title={t(`wallet.recipient.${errorCode}.title`)}
          description={t(`wallet.recipient.${errorCode}.description`, {
            username,
          })}
          action={errorCode === 'user_blocked' ? unblockAction : chooseAction}
        />
      ) : (
        <QueryState query={query} skeleton={<AmountSkeleton />}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
