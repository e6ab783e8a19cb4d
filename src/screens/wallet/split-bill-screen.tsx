import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { AmountSkeleton } from '@/components/modules/wallet/amount-skeleton';
import { LargeAmount } from '@/components/modules/wallet/large-amount';
import { CancelSplitButton } from '@/components/modules/wallet/split/cancel-split-button';
import { ShareActions } from '@/components/modules/wallet/split/share-actions';
import { ShareList } from '@/components/modules/wallet/split/share-list';
import { SplitProgress } from '@/components/modules/wallet/split/split-progress';
import {
  getProgressText,
  SPLIT_STATE_TONES,
} from '@/components/modules/wallet/split/split-text';
import { WalletHeader } from '@/components/modules/wallet/wallet-header';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { createStyles } from '@/hooks/use-theme';
import { useSplitBill } from '@/hooks/wallet/use-split-bills';
import { formatDateTime } from '@/i18n/format-date';
import { formatMoney } from '@/i18n/format-money';
import type { ScreenProps } from '@/navigation/routes';
import { findShare } from '@/services/wallet/split-shares';
import type { SplitBill } from '@/services/wallet/types';

function SplitSummary({ splitBill }: { splitBill: SplitBill }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, totalCents, paidCents } = splitBill;

  return (
    <>
      <View style={styles.summary}>
        <Text role="heading" variant="label" align="center">
          {splitBill.title ?? t('splitBills.total')}
        </Text>
        <LargeAmount amountCents={totalCents} />
        <Text variant="small" color="textSecondary" align="center">
          {formatDateTime(splitBill.createdAt)}
        </Text>
      </View>
      <View style={styles.progress}>
        <View style={styles.progressHeader}>
          <Text variant="label">{getProgressText(splitBill)}</Text>
          <Pill
            label={t(`splitBills.state.${state}`)}
            tone={SPLIT_STATE_TONES[state]}
          />
        </View>
        <SplitProgress splitBill={splitBill} />
        <Text variant="small" color="textSecondary">
          {t(`splitBills.outstanding.${state}`, {
            amount: formatMoney(totalCents - paidCents),
          })}
        </Text>
      </View>
    </>
  );
}

export function SplitBillScreen({
  route: { params },
}: ScreenProps<'SplitBill'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const query = useSplitBill(params.splitBillId);

  function renderFooter(splitBill: SplitBill): ReactElement | undefined {
    const ownShare = findShare(splitBill, userId);

    if (splitBill.creator.id === userId && splitBill.state === 'open') {
      return <CancelSplitButton splitBillId={splitBill.id} />;
    }

    return (
      ownShare && (
        <ShareActions splitBill={splitBill} share={ownShare} size="large" />
      )
    );
  }

  return (
    <Screen
      scrollable
      header={<WalletHeader title={t('splitBills.title')} />}
      footer={query.data && renderFooter(query.data)}
    >
      <QueryState query={query} skeleton={<AmountSkeleton />}>
        {(splitBill) => (
          <>
            <SplitSummary splitBill={splitBill} />
            <ShareList splitBill={splitBill} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { gap: spacing.xs, paddingVertical: spacing.sm },
  progress: {
    gap: 10,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  progressHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
