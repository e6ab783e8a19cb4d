import type { ReactElement } from 'react';

import type { Schemas } from '@/services/api/types';
import type {
  ChatMessage,
  MessageBody,
} from '@/services/messaging/view-models';

import { PaymentCard } from './payment-card';
import { SplitCard } from './split-card';

export type MoneyReference = Extract<
  Schemas['MessageReference'],
  { type: 'payment' | 'split' }
>;

export function getMoneyReference(body: MessageBody): MoneyReference | null {
  const reference = body.type === 'reference' ? body.reference : null;

  return reference?.type === 'payment' || reference?.type === 'split'
    ? reference
    : null;
}

interface Props {
  message: ChatMessage;
  reference: MoneyReference;
}

export function MoneyCard({ message, reference }: Props): ReactElement {
  return reference.type === 'payment' ? (
    <PaymentCard message={message} transactionId={reference.id} />
  ) : (
    <SplitCard message={message} splitBillId={reference.id} />
  );
}
