import {
  paySplitShare,
  sendGatewayOperation,
} from '@/services/wallet/money-requests';

import { markChatRead, openDirectChat } from '../messaging/messaging-client';
import {
  addBankAccount,
  addCard,
  ELO_NUMBER,
  fundWallet,
  splitEqually,
  transferMoney,
} from '../wallet/wallet-client';
import type { SeedAccounts } from './seed-accounts';

const STARTING_BALANCE_CENTS = 50_000;
/** The dev gateway declines an amount that ends in 651. */
const DECLINED_AMOUNT_CENTS = 7651;

/** Puts an open request, a partly paid split and a payment at the end of Ana's chats. */
export async function seedPaymentCards(accounts: SeedAccounts): Promise<void> {
  const { ana, bruno, carla, diego } = accounts;

  await splitEqually(carla, [ana, bruno], 54_000, 'Casa em Ubatuba');
  await markChatRead(ana, await openDirectChat(ana, carla));

  const lunchId = await splitEqually(ana, [bruno, diego], 10_000, 'Almoço');
  await paySplitShare(diego, lunchId);

  await transferMoney(bruno, ana, 4800, 'Pelos ingressos');
}

/** Funds everyone but Pedro. Ana also has three payment methods and some activity. */
export async function seedWallet(accounts: SeedAccounts): Promise<void> {
  const { ana, bruno, carla, diego, joana, lucia, marina, rafael } = accounts;

  await Promise.all([
    fundWallet(ana, 150_000),
    ...[bruno, carla, diego, joana, lucia, marina, rafael].map((account) =>
      fundWallet(account, STARTING_BALANCE_CENTS),
    ),
  ]);
  await sendGatewayOperation(ana, 'topup', {
    paymentMethodId: await addCard(ana, ELO_NUMBER),
    amountCents: DECLINED_AMOUNT_CENTS,
  });
  await sendGatewayOperation(ana, 'withdrawal', {
    paymentMethodId: await addBankAccount(ana),
    amountCents: 12_000,
  });

  await transferMoney(ana, rafael, 8650, 'Ingresso do festival');

  const pizzaId = await splitEqually(marina, [ana, diego], 10_000, 'Pizza');
  await paySplitShare(ana, pizzaId);
  await paySplitShare(diego, pizzaId);
}
