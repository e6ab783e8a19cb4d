import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { AmountSkeleton } from '@/components/modules/wallet/amount-skeleton';
import { WalletHeader } from '@/components/modules/wallet/wallet-header';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { usePlatform } from '@/hooks/app/use-platform';
import { createStyles } from '@/hooks/use-theme';
import { useRaiseLimit } from '@/hooks/wallet/use-raise-limit';
import { useWallet } from '@/hooks/wallet/use-wallet';
import { formatMoney } from '@/i18n/format-money';

interface LimitCardProps {
  period: 'daily' | 'monthly';
  limitCents: number;
  remainingCents: number;
}

function LimitCard({
  period,
  limitCents,
  remainingCents,
}: LimitCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`wallet.limits.${period}`);

  return (
    <View style={styles.card}>
      <Text role="heading" variant="small" weight="bold" color="textSecondary">
        {label}
      </Text>
      <View>
        <Text variant="title">{formatMoney(remainingCents)}</Text>
        <Text variant="small" color="textSecondary">
          {t('wallet.limits.remaining', { amount: formatMoney(limitCents) })}
        </Text>
      </View>
      <ProgressBar label={label} progress={1 - remainingCents / limitCents} />
      <Text variant="small" color="textSecondary">
        {t(`wallet.limits.${period}Description`)}
      </Text>
    </View>
  );
}

export function WalletLimitsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useWallet();
  const raiseLimit = useRaiseLimit();
  const isPhone = usePlatform().device.type !== 'desktop';
  const canVerify = isPhone && query.data?.isVerified === false;

  return (
    <Screen
      scrollable
      header={<WalletHeader title={t('wallet.limits.title')} />}
      footer={
        canVerify && (
          <Button label={t('verification.title')} onPress={raiseLimit} />
        )
      }
    >
      <QueryState query={query} skeleton={<AmountSkeleton />}>
        {(wallet) => (
          <>
            {wallet.hasRefusedIncomingPayment && (
              <Banner message={t('wallet.refusedIncomingPayment')} />
            )}
            <LimitCard
              period="daily"
              limitCents={wallet.dailyLimitCents}
              remainingCents={wallet.dailyRemainingCents}
            />
            {typeof wallet.monthlyReceivingLimitCents === 'number' && (
              <LimitCard
                period="monthly"
                limitCents={wallet.monthlyReceivingLimitCents}
                remainingCents={wallet.monthlyReceivingRemainingCents ?? 0}
              />
            )}
            <Banner
              tone={wallet.isVerified ? 'success' : 'primary'}
              icon="shield-checkmark-outline"
              message={t(
                `wallet.limits.${wallet.isVerified ? 'verified' : 'unverified'}`,
              )}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
