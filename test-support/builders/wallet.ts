import type { Schemas } from '@/services/api/types';

import { buildUserSummary } from './accounts';

export function buildWallet(
  overrides: Partial<Schemas['Wallet']> = {},
): Schemas['Wallet'] {
  return {
    balanceCents: 5000,
    heldCents: 0,
    currency: 'BRL',
    isVerified: false,
    dailyLimitCents: 100_000,
    dailyRemainingCents: 76_000,
    monthlyReceivingLimitCents: 200_000,
    monthlyReceivingRemainingCents: 200_000,
    hasRefusedIncomingPayment: false,
    ...overrides,
  };
}

/** By default, a transfer of R$40.00 to Bruno. */
export function buildTransaction(
  overrides: Partial<Schemas['Transaction']> = {},
): Schemas['Transaction'] {
  return {
    id: 'transaction-1',
    type: 'transfer',
    status: 'completed',
    direction: 'outgoing',
    amountCents: 4000,
    note: null,
    counterparty: buildUserSummary(),
    paymentMethod: null,
    conversationId: null,
    splitBillId: null,
    order: null,
    createdAt: '2026-01-05T12:00:00Z',
    finishedAt: '2026-01-05T12:00:00Z',
    ...overrides,
  };
}

export function buildPaymentMethod(
  overrides: Partial<Schemas['PaymentMethod']> = {},
): Schemas['PaymentMethod'] {
  return {
    id: 'method-visa',
    type: 'card',
    label: 'Visa',
    last4: '4242',
    isDefault: true,
    ...overrides,
  };
}

/** By default, Bruno's bill of R$100.00, in which Ana's half has `anaStatus`. */
export function buildSplitBill(
  overrides: Partial<Schemas['SplitBill']> = {},
  anaStatus: Schemas['SplitShare']['status'] = 'open',
): Schemas['SplitBill'] {
  const bruno = buildUserSummary();
  const ana = buildUserSummary({
    id: 'user-ana',
    username: 'ana',
    displayName: 'Ana Souza',
  });

  return {
    id: 'split-1',
    creator: bruno,
    title: 'Lunch',
    totalCents: 10_000,
    paidCents: anaStatus === 'paid' ? 10_000 : 5000,
    state: anaStatus === 'paid' ? 'settled' : 'open',
    conversationId: null,
    createdAt: '2026-01-05T12:00:00Z',
    shares: [
      { user: bruno, amountCents: 5000, status: 'paid' },
      { user: ana, amountCents: 5000, status: anaStatus },
    ],
    ...overrides,
  };
}
