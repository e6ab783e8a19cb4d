import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstName } from '@/components/modules/chats/message-summary';
import { IconCircle } from '@/components/ui/icon-circle';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useTransaction } from '@/hooks/wallet/use-transactions';
import type { ChatMessage } from '@/services/messaging/view-models';

import { CardFrame } from './card-frame';
import { getUnloadedStatus } from './card-status';

interface Props {
  message: ChatMessage;
  transactionId: string;
}

export function PaymentCard({ message, transactionId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: transaction, error, isPending } = useTransaction(transactionId);
  const { isOwn } = message;

  const status = transaction
    ? [transaction.note, t(`wallet.status.${transaction.status}`)]
        .filter(Boolean)
        .join(' · ')
    : getUnloadedStatus(error);

  return (
    <CardFrame
      message={message}
      icon={
        <IconCircle
          icon={isOwn ? 'arrow-up' : 'arrow-down'}
          tone={isOwn ? 'primary' : 'success'}
          filled
          size={38}
        />
      }
      heading={
        isOwn
          ? t('wallet.card.sent')
          : t('wallet.card.received', { name: getFirstName(message.sender) })
      }
      amountCents={transaction?.amountCents}
      isLoading={isPending}
      isTinted={!isOwn}
      status={status}
      onPress={() => navigation.navigate('Receipt', { transactionId })}
    />
  );
}
