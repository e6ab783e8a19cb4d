import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PreviewText } from '@/components/modules/chats/list/preview-text';
import { Icon } from '@/components/ui/icon';
import type { ColorName } from '@/config/theme';
import { useSplitBill } from '@/hooks/wallet/use-split-bills';
import { useTransaction } from '@/hooks/wallet/use-transactions';
import { formatMoney } from '@/i18n/format-money';

import { getSplitHeading } from '../split/split-text';
import type { MoneyReference } from './money-card';

interface Props {
  reference: MoneyReference;
  isOwn: boolean;
  color: ColorName;
}

function PaymentText({ id, isOwn }: { id: string; isOwn: boolean }): string {
  const { t } = useTranslation();
  const { data: transaction } = useTransaction(id);
  const amount = transaction
    ? formatMoney(transaction.amountCents)
    : t('wallet.card.money');

  return t(`wallet.card.${isOwn ? 'sent' : 'received'}Preview`, { amount });
}

function SplitText({ id }: { id: string }): string {
  const { t } = useTranslation();
  const { data: splitBill } = useSplitBill(id);

  return splitBill
    ? `${getSplitHeading(splitBill)} · ${formatMoney(splitBill.totalCents)}`
    : t('splitBills.title');
}

/** A payment or split card as the last message of a row in the Chats list. */
export function MoneyPreview({ reference, isOwn, color }: Props): ReactElement {
  const isPayment = reference.type === 'payment';

  return (
    <>
      <Icon
        name={isPayment ? 'cash-outline' : 'pie-chart-outline'}
        size={16}
        color={color}
      />
      <PreviewText color={color}>
        {isPayment ? (
          <PaymentText id={reference.id} isOwn={isOwn} />
        ) : (
          <SplitText id={reference.id} />
        )}
      </PreviewText>
    </>
  );
}
