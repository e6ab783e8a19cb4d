import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import type { DeletionRefusal } from '@/hooks/account/use-delete-account-form';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { formatMoney } from '@/i18n/format-money';

interface Props {
  refusal: DeletionRefusal;
  /** Called when the user takes the next step, after which the refusal may be stale. */
  onLeave(): void;
}

export function DeletionRefusalBanner({
  refusal: { code, balanceCents },
  onLeave,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openNextStep(): void {
    onLeave();

    switch (code) {
      case 'balance_remaining':
        return navigation.navigate('Withdraw');
      case 'transaction_pending':
      case 'order_unsettled':
        return navigation.popTo('Tabs', { screen: 'Wallet' });
    }
  }

  return (
    <Banner
      icon="wallet-outline"
      message={t(`account.deletion.refusals.${code}.message`, {
        amount: formatMoney(balanceCents),
      })}
      action={{
        label: t(`account.deletion.refusals.${code}.action`),
        onPress: openNextStep,
      }}
    />
  );
}
