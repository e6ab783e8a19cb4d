import type { AccountServices } from '@/services/account/account-services';
import { unwrapResponse } from '@/services/api/client';
import {
  createSplitBill,
  sendGatewayOperation,
  sendTransfer,
} from '@/services/wallet/money-requests';

export const VISA_NUMBER = '4242 4242 4242 4242';
export const ELO_NUMBER = '4011 7800 0000 0006';

const HOLDER_NAME = 'Test Holder';

/** Returns the id of the payment method. */
export async function addCard(
  { api }: AccountServices,
  number = VISA_NUMBER,
): Promise<string> {
  const method = await unwrapResponse(
    api.POST('/wallet/payment-methods', {
      body: {
        type: 'card',
        number,
        holderName: HOLDER_NAME,
        expiryMonth: 12,
        expiryYear: new Date().getFullYear() + 3,
        securityCode: '123',
      },
    }),
  );

  return method.id;
}

/** Returns the id of the payment method. */
export async function addBankAccount({
  api,
}: AccountServices): Promise<string> {
  const method = await unwrapResponse(
    api.POST('/wallet/payment-methods', {
      body: {
        type: 'bank_account',
        bankCode: '001',
        branch: '1234',
        accountNumber: '56789',
        accountCheckDigit: '0',
        holderName: HOLDER_NAME,
      },
    }),
  );

  return method.id;
}

/** Adds a Visa card and tops up from it. Returns the id of the card. */
export async function fundWallet(
  account: AccountServices,
  amountCents: number,
): Promise<string> {
  const paymentMethodId = await addCard(account);
  await sendGatewayOperation(account, 'topup', {
    paymentMethodId,
    amountCents,
  });

  return paymentMethodId;
}

export async function transferMoney(
  sender: AccountServices,
  recipient: AccountServices,
  amountCents: number,
  note?: string,
): Promise<void> {
  await sendTransfer(sender, {
    recipientId: recipient.userId,
    amountCents,
    note,
  });
}

/** Returns the id of the split bill. */
export async function splitEqually(
  creator: AccountServices,
  participants: AccountServices[],
  totalCents: number,
  title: string,
): Promise<string> {
  const participantIds = participants.map(({ userId }) => userId);
  const { result } = await createSplitBill(creator, {
    title,
    totalCents,
    participantIds,
  });

  return result.id;
}
