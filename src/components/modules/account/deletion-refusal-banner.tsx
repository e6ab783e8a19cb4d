import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import type { DeletionRefusal } from '@/hooks/account/use-delete-account-form';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { usePlatform } from '@/hooks/app/use-platform';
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
  const { device } = usePlatform();
  // The desktop has no order screens.
  const hasNextStep = code !== 'order_unsettled' || device.type !== 'desktop';

  function openNextStep(): void {
    onLeave();

    switch (code) {
      case 'balance_remaining':
        return navigation.navigate('Withdraw');
      case 'transaction_pending':
        return navigation.popTo('Tabs', { screen: 'Wallet' });
      case 'order_unsettled':
        return navigation.navigate('Orders');
    }
  }

  return (
    <Banner
      icon="wallet-outline"
      message={t(`account.deletion.refusals.${code}.message`, {
        amount: formatMoney(balanceCents),
      })}
      action={
        hasNextStep
          ? {
              label: t(`account.deletion.refusals.${code}.action`),
              onPress: openNextStep,
            }
          : undefined
      }
    />
  );
}
