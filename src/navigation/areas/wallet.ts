import type { ScreenDefinitions } from '@/navigation/screen-definitions';
import { AddBankAccountScreen } from '@/screens/wallet/add-bank-account-screen';
import { AddCardScreen } from '@/screens/wallet/add-card-screen';
import { AddMoneyScreen } from '@/screens/wallet/add-money-screen';
import { ChooseRecipientScreen } from '@/screens/wallet/choose-recipient-screen';
import { NewSplitBillScreen } from '@/screens/wallet/new-split-bill-screen';
import { PaymentMethodsScreen } from '@/screens/wallet/payment-methods-screen';
import { ReceiptScreen } from '@/screens/wallet/receipt-screen';
import { ReceiveScreen } from '@/screens/wallet/receive-screen';
import { ScanPaymentCodeScreen } from '@/screens/wallet/scan-payment-code-screen';
import { SplitBillScreen } from '@/screens/wallet/split-bill-screen';
import { SplitBillsScreen } from '@/screens/wallet/split-bills-screen';
import { TransferScreen } from '@/screens/wallet/transfer-screen';
import { WalletLimitsScreen } from '@/screens/wallet/wallet-limits-screen';
import { WithdrawScreen } from '@/screens/wallet/withdraw-screen';

export type WalletRoutes = {
  /** `attempt` is set when the receipt ends a payment. */
  Receipt: { transactionId: string; attempt?: 'first' | 'retry' };
  AddMoney: { amountCents?: number } | undefined;
  Withdraw: { amountCents?: number } | undefined;
  ChooseRecipient: undefined;
  ScanPaymentCode: undefined;
  Transfer: { username: string };
  Receive: undefined;
  WalletLimits: undefined;
  PaymentMethods: undefined;
  AddCard: undefined;
  AddBankAccount: undefined;
  NewSplitBill: { conversationId?: string } | undefined;
  SplitBill: { splitBillId: string };
  SplitBills: undefined;
};

/** A malformed `amountCents` in a link leaves the field empty. */
const amountParser = {
  amountCents: (text: string) => (/^\d{1,9}$/.test(text) ? Number(text) : 0),
};

function getItemId(route: {
  params?: { transactionId?: string; splitBillId?: string; username?: string };
}): string {
  const { transactionId, splitBillId, username } = route.params ?? {};

  return transactionId ?? splitBillId ?? username ?? '';
}

export const walletScreens = {
  Receipt: {
    screen: ReceiptScreen,
    linking: 'transactions/:transactionId',
    getId: getItemId,
  },
  AddMoney: {
    screen: AddMoneyScreen,
    linking: { path: 'wallet/add-money', parse: amountParser },
  },
  Withdraw: {
    screen: WithdrawScreen,
    linking: { path: 'wallet/withdraw', parse: amountParser },
  },
  ChooseRecipient: {
    screen: ChooseRecipientScreen,
    linking: 'wallet/transfer',
  },
  ScanPaymentCode: { screen: ScanPaymentCodeScreen },
  Transfer: {
    screen: TransferScreen,
    linking: 'pay/:username',
    getId: getItemId,
  },
  Receive: { screen: ReceiveScreen, linking: 'wallet/receive' },
  WalletLimits: { screen: WalletLimitsScreen, linking: 'wallet/limits' },
  PaymentMethods: { screen: PaymentMethodsScreen, linking: 'wallet/methods' },
  AddCard: { screen: AddCardScreen, linking: 'wallet/methods/card' },
  AddBankAccount: {
    screen: AddBankAccountScreen,
    linking: 'wallet/methods/bank-account',
  },
  NewSplitBill: { screen: NewSplitBillScreen, linking: 'wallet/split' },
  SplitBill: {
    screen: SplitBillScreen,
    linking: 'split-bills/:splitBillId',
    getId: getItemId,
  },
  SplitBills: { screen: SplitBillsScreen, linking: 'split-bills' },
} satisfies ScreenDefinitions<WalletRoutes>;
