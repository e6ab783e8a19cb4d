import { buildCurrentUser } from '@test/builders/accounts';
import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';
import { act, screen, waitFor } from '@testing-library/react-native';

async function openMe() {
  const app = createTestApp();
  await app.signIn();
  await app.render('me');
  await screen.findByText('@ana');
  return app;
}

it('shows the saved display name after an edit', async () => {
  const app = await openMe();
  app.api.on('PATCH', '/me', ({ body }) => ({ ...app.user, ...body }));

  await pressButton('Edit profile');
  await fillField('Name', ' Aninha ');
  await pressButton('Save');

  expect(await screen.findByText('Aninha')).toBeVisible();
});

it('keeps the edited name when the save fails', async () => {
  const app = await openMe();
  app.api.on('PATCH', '/me', () => errorResponse(500, 'internal_error'));

  await pressButton('Edit profile');
  await fillField('Name', 'Aninha');
  await pressButton('Save');

  expect(await screen.findByText(/Something went wrong/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aninha');
});

it('leaves the editor after the changes are discarded', async () => {
  await openMe();
  await pressButton('Edit profile');
  await fillField('Name', 'Aninha');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('Ana Souza')).toBeVisible();
});

it('shows the profile under a banner while offline', async () => {
  const app = await openMe();

  act(() => app.platform.network.setOnline(false));

  expect(await screen.findByText(/You're offline/)).toBeVisible();
  expect(screen.getByText('Ana Souza')).toBeVisible();
});

it('reports the device language when the account has another', async () => {
  const app = createTestApp({ user: buildCurrentUser({ locale: 'pt-BR' }) });
  app.api.on('PATCH', '/me', ({ body }) => ({ ...app.user, ...body }));
  await app.signIn();

  await app.render('me');

  await waitFor(() =>
    expect(app.api.getRequests('PATCH', '/me')[0].body).toEqual({
      locale: 'en',
    }),
  );
});

it('signs out after a confirmation', async () => {
  await openMe();

  await pressButton('Sign out');
  await screen.findByText('Sign out of Ciranda?');
  await pressButton('Sign out');

  expect(
    await screen.findByRole('button', { name: 'Create account' }),
  ).toBeVisible();
});
