import { openDirectChat, sendText } from '../../dev/messaging/messaging-client';
import {
  decideVerification,
  requestVerification,
} from '../../dev/seed/verification';
import { fundWallet } from '../../dev/wallet/wallet-client';
import { fillField, pressButton } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { openMessageActions } from '../support/chats';
import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/hold-requests';
import { addDocument } from '../support/verification';

const UPLOAD_PATTERN = '**/media?purpose=verification_document';

test('steps', async ({ createUser, openPhone, t }) => {
  const phone = await openPhone(await createUser('ana'), { path: 'me' });
  const { page } = phone;
  await page.getByRole('button', { name: t('verification.title') }).click();
  await expect(page.getByText(t('verification.intro.title'))).toBeVisible();
  await captureScreen(page, 'verification/intro');

  await pressButton(page, t('verification.intro.start'));
  for (const kind of ['selfie', 'residence', 'id'] as const) {
    await captureScreen(page, `verification/${kind}`);
    await addDocument(page, t, kind);
    await captureScreen(page, `verification/${kind}-preview`);
    await pressButton(page, t('common.continue'));
  }
  await captureScreen(page, 'verification/submit');

  const failRequests = await holdRequests(page, UPLOAD_PATTERN);
  await pressButton(page, t('verification.submit.action'));
  await captureScreen(page, 'verification/uploading');

  failRequests();
  await expect(page.getByText(t('errors.network_unavailable'))).toBeVisible();
  await captureScreen(page, 'verification/upload-failed');

  await page.unroute(UPLOAD_PATTERN);
  await phone.goOffline();
  await captureScreen(page, 'verification/offline');

  await phone.goOnline();
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('verification.pending.title'))).toBeVisible();
  await captureScreen(page, 'verification/pending');

  await pressButton(page, t('common.done'));
  await captureScreen(page, 'verification/me-pending');
});

test('loading and denied camera', async ({ createUser, openPhone, t }) => {
  const { page } = await openPhone(await createUser('ana'), {
    path: 'me',
    permissions: { camera: 'denied' },
  });
  const failRequests = await holdRequests(page, '**/me/verification');
  await page.getByRole('button', { name: t('verification.title') }).click();
  await captureScreen(page, 'verification/loading');

  failRequests();
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen(page, 'verification/error');

  await page.unroute('**/me/verification');
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('common.openSettings'))).toBeVisible();
  await captureScreen(page, 'verification/camera-denied');
});

for (const [decision, status] of [
  ['approve', 'verified'],
  ['reject', 'rejected'],
] as const) {
  test(status, async ({ createUser, openPhone, t }) => {
    const ana = await createUser('ana');
    const reason = t('review.identity.reasons.unreadable.text');
    await requestVerification(ana.account);
    await decideVerification(ana.account, { decision, reason });
    const { page } = await openPhone(ana, { path: 'me' });
    const card = page.getByText(t(`verification.card.${status}.title`));
    await expect(card).toBeVisible();
    await captureScreen(page, `verification/me-${status}`);

    await card.click();
    await expect(
      page.getByText(t(`verification.${status}.description`)),
    ).toBeVisible();
    await captureScreen(page, `verification/${status}`);
  });
}

test('report', async ({ createUser, openPhone, t }) => {
  const ana = await createUser('ana');
  const { account: pedro } = await createUser('pedro');
  const text = 'Oi, troquei de número! Consegue me mandar R$ 800 agora?';
  const chatId = await openDirectChat(pedro, ana.account);
  await sendText(pedro, chatId, text);
  const { page } = await openPhone(ana, { path: `chats/${chatId}` });

  await openMessageActions(page, text);
  await page.getByRole('button', { name: t('reports.action') }).click();
  await page.getByRole('radio', { name: t('reports.reasons.scam') }).click();
  await captureScreen(page, 'verification/report-message');
});

test('account', async ({ createUser, openPhone, t }) => {
  const ana = await createUser('ana');
  await fundWallet(ana.account, 128_450);
  const { page } = await openPhone(ana, { path: 'me/account' });
  await expect(page.getByText(ana.login.email)).toBeVisible();
  await captureScreen(page, 'account/account');

  await page.getByText(t('account.changePassword.title')).click();
  await fillField(page, t('account.changePassword.currentPassword'), 'errada1');
  await fillField(page, t('auth.fields.newPassword'), 'maracatu9');
  await pressButton(page, t('account.changePassword.submit'));
  await expect(page.getByText(t('errors.wrong_password'))).toBeVisible();
  await captureScreen(page, 'account/change-password');

  await pressButton(page, t('common.back'));
  await page.getByText(t('account.deletion.title')).click();
  await captureScreen(page, 'account/delete');

  await pressButton(page, t('account.deletion.start'));
  await fillField(page, t('auth.fields.password'), ana.login.password);
  await captureScreen(page, 'account/delete-confirmation');

  await pressButton(page, t('account.deletion.confirm'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'account/delete-refused');
});
