import { TEST_LOGINS } from '../../dev/test-logins/test-logins';
import {
  fillField,
  pressButton,
  submitSignUp,
  submitWrongCodes,
} from '../support/auth';
import { expect, test } from '../support/fixtures';

const { ana } = TEST_LOGINS;

test('acceptance check 1: a sign-up lands on the empty Chats list', async ({
  server,
  openPhone,
  t,
}) => {
  const { page } = await openPhone(null);

  await pressButton(page, 'Create account');
  await submitSignUp(page, t, { ...ana, phone: '(11) 99000-0001' });
  await fillField(page, '6-digit code', await server.waitForCode(ana.phone));
  await expect(page.getByText('Check your email')).toBeVisible();
  await fillField(page, '6-digit code', await server.waitForCode(ana.email));

  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
  await expect(page.getByText('Start a conversation')).toBeVisible();
});

test('a username that differs only in case is taken', async ({
  createUser,
  openPhone,
  t,
}) => {
  await createUser('bruno');
  const { page } = await openPhone(null);

  await pressButton(page, 'Create account');
  await submitSignUp(page, t, { ...ana, username: ' Bruno.Lima ' });

  await expect(page.getByRole('alert')).toHaveText(
    'That username is taken. Try another one.',
  );
});

test('a sixth wrong code leads to a wait message', async ({
  server,
  openPhone,
  t,
}) => {
  const { page } = await openPhone(null);
  await pressButton(page, 'Create account');
  await submitSignUp(page, t, ana);

  await submitWrongCodes(page, t, await server.waitForCode(ana.phone), 6);

  await expect(page.getByRole('alert')).toHaveText(
    'Too many attempts. Try again in 5 minutes.',
  );
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
