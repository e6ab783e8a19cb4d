import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const LINKS = {
  termsUrl: 'https://example.com/terms',
  privacyPolicyUrl: 'https://example.com/privacy',
  supportUrl: 'https://example.com/support',
};

async function openAccount() {
  const app = createTestApp();
  app.api.on('GET', '/links', () => LINKS);
  await app.signIn();
  await app.render('me/account');

  return app;
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await fillField('Password', 'secret12');
  await pressButton('Delete forever');
}

it('opens the page that the server names', async () => {
  const { platform } = await openAccount();

  await pressButton('Privacy Policy');

  await waitFor(() =>
    expect(platform.links.openedUrls).toEqual(['https://example.com/privacy']),
  );
});

it('links to the terms before an account exists', async () => {
  const app = createTestApp();
  app.api.on('GET', '/links', () => LINKS);
  await app.render();
  await pressButton('Create account');

  fireEvent.press(await screen.findByRole('link', { name: 'Terms' }));

  await waitFor(() =>
    expect(app.platform.links.openedUrls).toEqual([
      'https://example.com/terms',
    ]),
  );
});

it('names a wrong current password', async () => {
  const { api } = await openAccount();
  api.on('PUT', '/me/password', () => errorResponse(403, 'wrong_password'));

  await pressButton('Change password');
  await fillField('Current password', 'wrong123');
  await fillField('New password', 'maracatu9');
  await pressButton('Save password');

  expect(await screen.findByText("That password isn't right.")).toBeVisible();
});

it("removes a deleted account's keys from the phone", async () => {
  const { api, platform, user } = await openAccount();
  api.on('POST', '/me/deletion', () => undefined);

  await confirmDeletion();

  expect(
    await screen.findByText('Your account was deleted.'),
  ).toBeOnTheScreen();
  expect(await platform.deviceKeyStore.load(user.id)).toBeNull();
});

it('names the balance that prevents the deletion, and the next step', async () => {
  const { api } = await openAccount();
  api.on('POST', '/me/deletion', () =>
    errorResponse(409, 'balance_remaining', { availableCents: 5000 }),
  );

  await confirmDeletion();

  expect(await screen.findByText(/You still have R\$50\.00/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeVisible();
});
