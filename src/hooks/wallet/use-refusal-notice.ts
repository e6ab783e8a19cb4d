import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { getErrorMessage } from '@/i18n/error-message';
import { formatMoney } from '@/i18n/format-money';
import { ApiError } from '@/services/api/api-error';

import { useRaiseLimit } from './use-raise-limit';
import { useWallet } from './use-wallet';

export interface RefusalNotice {
  message: string;
  tone?: 'warning';
  nextStep?: { label: string; onPress: () => void };
}

/** Returns the user text and the next step for the `error` of a payment of `amountCents`. */
export function useRefusalNotice(
  error: unknown,
  amountCents: number,
): RefusalNotice {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const raiseLimit = useRaiseLimit();
  const { data: wallet } = useWallet();
  const message = getErrorMessage(error);

  if (!(error instanceof ApiError)) {
    return { message };
  }

  const availableCents = error.details.availableCents ?? 0;
  const amount = formatMoney(availableCents);

  switch (error.code) {
    case 'insufficient_funds':
      return {
        message: t('wallet.refusal.insufficientFunds', { amount }),
        nextStep: {
          label: t('wallet.actions.addMoney'),
          onPress: () =>
            navigation.navigate('AddMoney', {
              amountCents: amountCents - availableCents,
            }),
        },
      };
    case 'daily_limit_exceeded':
      return wallet?.isVerified
        ? { message: t('wallet.refusal.verifiedDailyLimit', { amount }) }
        : {
            message: t('wallet.refusal.dailyLimit', { amount }),
            nextStep: { label: t('wallet.raiseLimit'), onPress: raiseLimit },
          };
    case 'user_blocked':
      return {
        message,
        nextStep: {
          label: t('friends.actions.unblock'),
          onPress: () => navigation.navigate('BlockedUsers'),
        },
      };
    case 'idempotency_conflict':
      return {
        message,
        tone: 'warning',
        nextStep: {
          label: t('wallet.refusal.viewActivity'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Wallet' }),
        },
      };
    default:
      return error.isTransient && error.code !== 'rate_limited'
        ? { message: t('wallet.refusal.unconfirmed'), tone: 'warning' }
        : { message };
  }
}
