import { useTranslation } from 'react-i18next';

import { formatMoney } from '@/i18n/format-money';

import { useIsBalanceHidden } from './use-is-balance-hidden';
import { useWallet } from './use-wallet';

/** Returns "R$50.00 available", unless the balance is hidden or still loading. */
export function useBalanceHint(): string | undefined {
  const { t } = useTranslation();
  const { data: wallet } = useWallet();
  const isHidden = useIsBalanceHidden();

  return wallet && !isHidden
    ? t('wallet.available', { amount: formatMoney(wallet.balanceCents) })
    : undefined;
}
