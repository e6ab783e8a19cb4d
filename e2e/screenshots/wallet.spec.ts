import type { Page } from '@playwright/test';

import { sendFriendshipAction } from '@/services/friends/friendship-actions';

import { fundWallet } from '../../dev/wallet/wallet-client';
import { fillField, pressButton, pressSheetButton } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { openChat } from '../support/chats';
import { expect, test } from '../support/fixtures';
import { scanQrCode } from '../support/qr-code';
import {
  confirmPayment,
  dropNextResponse,
  enterAmount,
  expectText,
} from '../support/wallet';

const LONG_NAME = 'Pedro Henrique de Albuquerque Alves Neto';

async function capture(page: Page, name: string, text: string): Promise<void> {
  await expectText(page, text);
  await captureScreen(page, `wallet/${name}`);
}

test('home', async ({ seededUsers, openPhone, t }) => {
  const phone = await openPhone(seededUsers.ana, { path: 'wallet' });
  const { page } = phone;
  await capture(page, 'home', 'Pelos ingressos');

  await pressButton(page, t('wallet.actions.receive'));
  await capture(page, 'receive', t('wallet.receive.description'));
  await pressButton(page, t('common.back'));

  await pressButton(page, t('paymentMethods.title'));
  await capture(page, 'methods', '4242');
  await page.getByRole('button', { name: /^Elo/ }).click();
  await capture(page, 'method-actions', t('paymentMethods.makeDefault'));
  await pressSheetButton(page, t('common.remove'));
  await capture(page, 'method-remove', t('paymentMethods.removeDescription'));

  await phone.openPath('wallet/limits');
  await capture(page, 'limits', t('wallet.limits.monthly'));

  await phone.openPath('wallet');
  await pressButton(page, t('wallet.hideBalance'));
  await phone.goOffline();
  await capture(page, 'home-hidden-offline', t('wallet.offline'));
});

test('cards and splits', async ({ seededUsers, openPhone, t }) => {
  const phone = await openPhone(seededUsers.ana, { path: 'chats' });
  const { page } = phone;
  await capture(page, 'chat-previews', 'Casa em Ubatuba');
  await openChat(page, 'Bruno Lima');
  await capture(page, 'chat-cards', 'Pelos ingressos');
  await pressButton(page, t('common.back'));

  await openChat(page, 'Carla Dias');
  await capture(page, 'chat-request', t('splitBills.decline'));
  await pressButton(page, t('splitBills.pay'));
  await capture(page, 'split-pay', t('splitBills.payTitle'));

  await phone.openPath('split-bills');
  await capture(page, 'splits', 'Almoço');
  await page.getByRole('button', { name: /Casa em Ubatuba/ }).click();
  await capture(page, 'split-participant', t('splitBills.creator'));
  await pressButton(page, t('common.back'));
  await page.getByRole('button', { name: /Almoço/ }).click();
  await capture(page, 'split-creator', t('splitBills.cancel'));

  await phone.openPath('chats');
  await openChat(page, 'Família Souza');
  await pressButton(page, t('wallet.sendMoney'));
  await capture(page, 'group-send-money', 'Diego');
  await pressSheetButton(page, t('splitBills.withGroup'));
  await fillField(page, t('splitBills.total'), '100');
  await fillField(page, t('splitBills.form.title'), 'Feijoada');
  await capture(page, 'split-equal', t('splitBills.form.exact'));
  await page.getByRole('tab', { name: t('splitBills.form.custom') }).click();
  await fillField(
    page,
    t('splitBills.form.shareOf', { name: 'Ana Souza' }),
    '20',
  );
  await captureScreen(page, 'wallet/split-custom');
  await page.getByRole('tab', { name: t('splitBills.form.equal') }).click();
  await page.getByRole('button', { name: /66.66$/ }).click();
  await capture(page, 'split-confirm', t('splitBills.form.toGroup'));

  await phone.openPath('wallet/split');
  await pressButton(page, t('splitBills.form.addPeople'));
  await page.getByRole('checkbox', { name: /Bruno Lima/ }).click();
  await capture(page, 'split-people', t('splitBills.form.peopleTitle'));
});

test('transfer', async ({ server, createUser, openPhone, t }) => {
  const [ana, pedro] = [await createUser('ana'), await createUser('pedro')];
  await fundWallet(ana.account, 5000);
  await pedro.account.api.PATCH('/me', { body: { displayName: LONG_NAME } });
  const phone = await openPhone(ana, { path: 'wallet/transfer' });
  const { page } = phone;
  await capture(page, 'recipients', t('wallet.scan.title'));
  await pressButton(page, t('wallet.scan.title'));
  await scanQrCode(page, 'https://example.com');
  await capture(page, 'scan-unknown', t('wallet.scan.unknownTitle'));

  await phone.openPath(`pay/${pedro.login.username}`);
  await capture(page, 'transfer-empty', LONG_NAME);
  await fillField(page, t('amount.label'), '60');
  await capture(page, 'transfer-insufficient', t('wallet.actions.addMoney'));
  await fillField(page, t('wallet.transfer.addNote'), 'Pelos ingressos');
  await enterAmount(page, t, '48');
  await capture(page, 'transfer-confirm', t('wallet.transfer.confirmTitle'));
  await dropNextResponse(page, `${server.apiUrl}/wallet/transfers`);
  await confirmPayment(page);
  await capture(page, 'transfer-unconfirmed', t('wallet.refusal.unconfirmed'));
  await pressSheetButton(page, t('wallet.tryAgain'));
  await capture(page, 'receipt-transfer', t('wallet.receipt.retried'));

  await sendFriendshipAction(ana.account.api, pedro.account.userId, 'block');
  await phone.openPath(`pay/${pedro.login.username}`);
  await capture(page, 'transfer-blocked', t('friends.actions.unblock'));
});

test('first top-up', async ({ createUser, openPhone, t }) => {
  const phone = await openPhone(await createUser('ana'), { path: 'wallet' });
  const { page } = phone;
  await capture(page, 'home-empty', t('wallet.emptyTitle'));

  await pressButton(page, t('paymentMethods.title'));
  await capture(page, 'methods-empty', t('paymentMethods.emptyTitle'));
  await pressButton(page, t('paymentMethods.bank_account.add'));
  await pressButton(page, t('paymentMethods.bank_account.save'));
  await capture(page, 'bank-errors', t('paymentMethods.bankRequired'));
  await page.getByText(t('paymentMethods.chooseBank')).first().click();
  await capture(page, 'banks', 'Banco do Brasil');

  await phone.openPath('wallet/add-money');
  await pressButton(page, t('paymentMethods.card.add'));
  await fillField(page, t('paymentMethods.number'), '4011780000000006');
  await fillField(page, t('paymentMethods.card.holderName'), 'Ana Souza');
  await fillField(page, t('paymentMethods.expiry'), '1239');
  await fillField(page, t('paymentMethods.securityCode'), '123');
  await capture(page, 'card', 'Elo');
  await pressButton(page, t('paymentMethods.card.save'));
  await expect(page.getByRole('radio', { name: /Elo/ })).toBeChecked();
  await fillField(page, t('amount.label'), '76,51');
  await captureScreen(page, 'wallet/add-money');
  await enterAmount(page, t, '76,51');
  await capture(page, 'add-money-confirm', t('wallet.topup.confirmTitle'));
  await confirmPayment(page);
  await capture(page, 'receipt-failed', t('wallet.receipt.failed.topup'));
  await pressButton(page, t('wallet.tryAgain'));
  await enterAmount(page, t, '76,52');
  await confirmPayment(page);
  await capture(page, 'receipt-pending', t('wallet.receipt.pending.topup'));

  await phone.openPath('wallet/withdraw');
  await fillField(page, t('amount.label'), '0,125');
  await pressButton(page, t('common.continue'));
  await capture(page, 'withdraw-invalid', t('paymentMethods.bank_account.add'));

  await phone.openPath('split-bills');
  await capture(page, 'splits-empty', t('splitBills.emptyTitle'));
});

test('loading and error', async ({ server, createUser, openPhone, t }) => {
  const phone = await openPhone(await createUser('ana'), { path: 'me' });
  const { page } = phone;
  const walletUrl = `${server.apiUrl}/wallet`;

  await page.route(walletUrl, () => undefined);
  await phone.openPath('wallet');
  await capture(page, 'home-loading', t('wallet.activity'));

  await page.route(walletUrl, (route) => route.abort());
  await phone.restart();
  await capture(page, 'home-error', t('common.retry'));
});

test('desktop', async ({ seededUsers, openDesktop, t }) => {
  const { page } = await openDesktop(seededUsers.ana, { path: 'wallet' });
  await page.getByRole('button', { name: /Pelos ingressos/ }).click();
  await capture(page, 'desktop-receipt', t('wallet.details.id'));

  await pressButton(page, t('wallet.actions.addMoney'));
  await enterAmount(page, t, '50');
  await capture(page, 'desktop-add-money', t('wallet.topup.confirmTitle'));
});
