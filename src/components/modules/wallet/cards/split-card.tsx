import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconCircle } from '@/components/ui/icon-circle';
import { Skeleton } from '@/components/ui/skeleton';
import { spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useSplitBill } from '@/hooks/wallet/use-split-bills';
import { formatMoney } from '@/i18n/format-money';
import { i18n } from '@/i18n/i18n';
import type { ChatMessage } from '@/services/messaging/view-models';
import { findShare } from '@/services/wallet/split-shares';
import type { SplitBill, SplitShare } from '@/services/wallet/types';

import { ShareActions } from '../split/share-actions';
import { SplitProgress } from '../split/split-progress';
import { getProgressText, getSplitHeading } from '../split/split-text';
import { CardFrame } from './card-frame';
import { getUnloadedStatus } from './card-status';

interface Props {
  message: ChatMessage;
  splitBillId: string;
}

function getStatus(splitBill: SplitBill, ownShare?: SplitShare): string {
  const progress = getProgressText(splitBill);

  if (splitBill.state !== 'open') {
    return `${progress} · ${i18n.t(`splitBills.state.${splitBill.state}`)}`;
  }
  if (!ownShare) {
    return progress;
  }

  const amount = formatMoney(ownShare.amountCents);

  return `${progress}\n${i18n.t(`splitBills.ownStatus.${ownShare.status}`, { amount })}`;
}

export function SplitCard({ message, splitBillId }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const navigation = useAppNavigation();
  const { data: splitBill, error, isPending } = useSplitBill(splitBillId);
  const ownShare =
    splitBill && !message.isOwn ? findShare(splitBill, userId) : undefined;

  return (
    <CardFrame
      message={message}
      icon={<IconCircle icon="pie-chart-outline" tone="primary" size={38} />}
      heading={splitBill ? getSplitHeading(splitBill) : t('splitBills.title')}
      amountCents={splitBill?.totalCents}
      isLoading={isPending}
      progress={
        splitBill ? (
          <SplitProgress splitBill={splitBill} />
        ) : (
          isPending && <Skeleton height={6} />
        )
      }
      status={
        splitBill ? getStatus(splitBill, ownShare) : getUnloadedStatus(error)
      }
      onPress={() => navigation.navigate('SplitBill', { splitBillId })}
    >
      {splitBill && ownShare && (
        // The key resets an open sheet when the list recycles this card.
        <ShareActions
          key={splitBillId}
          splitBill={splitBill}
          share={ownShare}
          size="small"
          style={styles.actions}
        />
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
