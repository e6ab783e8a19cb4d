import {
  fillField,
  pressButton,
  submitSignIn,
  waitForResetLink,
} from '../support/auth';
import { expect, test } from '../support/fixtures';

const NEW_PASSWORD = 'outra-senha-2026';

test('the emailed link sets a new password in the app', async ({
  server,
  createUser,
  openPhone,
  t,
}) => {
  const { login } = await createUser('ana');
  const { page, openPath } = await openPhone(null);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Forgot password?');
  await fillField(page, 'Email', login.email);
  await pressButton(page, 'Send link');
  const link = await waitForResetLink(server);

  await openPath(`reset-password${link.search}`);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await pressButton(page, 'Sign in');
  await submitSignIn(page, t, login.email, NEW_PASSWORD);

  await expect(
    page.getByRole('tab', { name: 'Me', exact: true }),
  ).toBeVisible();
});

test('a reset on the web page signs the phone out', async ({
  server,
  createUser,
  openPhone,
  page: browserPage,
}) => {
  const ana = await createUser('ana');
  const { page } = await openPhone(ana, { path: 'me' });
  await expect(page.getByText('@ana.souza')).toBeVisible();
  await ana.account.api.POST('/auth/reset', {
    body: { email: ana.login.email },
  });
  const link = await waitForResetLink(server);

  await browserPage.goto(server.apiUrl + link.pathname + link.search);
  await browserPage.getByRole('textbox').fill(NEW_PASSWORD);
  await browserPage.getByRole('button').click();

  await expect(page.getByText('You were signed out.')).toBeVisible();
});
