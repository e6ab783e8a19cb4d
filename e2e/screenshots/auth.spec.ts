import { TEST_LOGINS } from '../../dev/test-logins/test-logins';
import {
  addDevices,
  fillField,
  pressButton,
  submitSignIn,
  submitSignUp,
  submitWrongCodes,
  waitForResetLink,
} from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

const OTHER_DEVICE_NAMES = [
  'Galaxy S24',
  'Moto G54',
  'Redmi Note 13',
  'Pixel 8',
  'Galaxy Tab A9',
];

test('sign-up', async ({ server, openPhone, t }) => {
  const { ana } = TEST_LOGINS;
  const { page } = await openPhone(null);
  await expect(page.getByText(t('auth.welcome.artPayment'))).toBeVisible();
  await captureScreen(page, 'auth/welcome');

  await pressButton(page, t('auth.welcome.createAccount'));
  await captureScreen(page, 'auth/sign-up');

  await submitSignUp(page, t, { ...ana, phone: '99000', password: 'ciranda' });
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'auth/sign-up-invalid');

  await submitSignUp(page, t, ana);
  const phoneCode = await server.waitForCode(ana.phone);
  await fillField(page, t('auth.fields.code'), phoneCode.slice(0, 3));
  await captureScreen(page, 'auth/phone-code');

  await fillField(page, t('auth.fields.code'), phoneCode);
  await expect(page.getByText(t('auth.code.emailTitle'))).toBeVisible();
  const emailCode = await server.waitForCode(ana.email);
  await submitWrongCodes(page, t, emailCode, 1);
  await captureScreen(page, 'auth/email-code-wrong');

  await submitWrongCodes(page, t, emailCode, 5);
  await expect(page.getByRole('button', { disabled: true })).toBeVisible();
  await captureScreen(page, 'auth/email-code-wait');
});

test('sign-in', async ({ server, createUser, openPhone, t }) => {
  const { login } = await createUser('ana');
  await addDevices(server, login, OTHER_DEVICE_NAMES);
  const { page } = await openPhone(null);
  await pressButton(page, t('auth.welcome.signIn'));
  await captureScreen(page, 'auth/sign-in');

  await submitSignIn(page, t, login.email, 'incorrect1');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-refused');

  await submitSignIn(page, t, login.email, login.password);
  await page.getByRole('radio', { name: 'Galaxy S24' }).click();
  await captureScreen(page, 'auth/device-limit');
});

test('password reset', async ({ server, createUser, openPhone, t }) => {
  const { login } = await createUser('ana');
  const { page, openPath } = await openPhone(null);
  await pressButton(page, t('auth.welcome.signIn'));
  await pressButton(page, t('auth.signIn.forgotPassword'));
  await fillField(page, t('auth.fields.email'), login.email);
  await captureScreen(page, 'auth/forgot-password');

  await pressButton(page, t('auth.forgotPassword.submit'));
  const link = await waitForResetLink(server);
  await captureScreen(page, 'auth/forgot-password-sent');

  await openPath(`reset-password${link.search}`);
  await fillField(page, t('auth.fields.newPassword'), 'outra-senha-2026');
  await captureScreen(page, 'auth/reset-password');

  await pressButton(page, t('auth.resetPassword.submit'));
  await expect(page.getByText(t('auth.resetPassword.doneTitle'))).toBeVisible();
  await captureScreen(page, 'auth/reset-password-done');

  await openPath('reset-password');
  await expect(page.getByRole('heading')).toBeVisible();
  await captureScreen(page, 'auth/reset-password-expired');
});
