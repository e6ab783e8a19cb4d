import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';
import { screen } from '@testing-library/react-native';

it('requests a link for the email typed at sign-in', async () => {
  const app = createTestApp();
  app.api.on('POST', '/auth/reset', () => undefined);
  await app.render();
  await pressButton('Sign in');
  await fillField('Email or phone', 'Ana@Example.com');

  await pressButton('Forgot password?');
  await pressButton('Send link');

  expect(await screen.findByText('Check your email')).toBeVisible();
  expect(app.api.getRequests('POST', '/auth/reset')[0].body).toEqual({
    email: 'ana@example.com',
  });
});

it('saves the new password with the token of the link', async () => {
  const app = createTestApp();
  app.api.on('POST', '/auth/reset/confirm', () => undefined);
  await app.render('reset-password?token=abc');

  await fillField('New password', 'outra2026');
  await pressButton('Save password');

  expect(await screen.findByText('Password changed')).toBeVisible();
  expect(app.api.getRequests('POST', '/auth/reset/confirm')[0].body).toEqual({
    token: 'abc',
    password: 'outra2026',
  });
});

it('offers a new link when the link has expired', async () => {
  const app = createTestApp();
  app.api.on('POST', '/auth/reset/confirm', () =>
    errorResponse(410, 'reset_link_expired'),
  );
  await app.render('reset-password?token=abc');
  await fillField('New password', 'outra2026');
  await pressButton('Save password');

  await pressButton('Get a new link');

  expect(await screen.findByText('Forgot your password?')).toBeVisible();
});

it('treats a link without a token as expired', async () => {
  await createTestApp().render('reset-password');

  expect(await screen.findByText('This link has expired')).toBeVisible();
});

it('closes to Welcome when the link launched the app', async () => {
  await createTestApp().render('reset-password?token=abc');

  await pressButton('Close');

  expect(
    await screen.findByRole('button', { name: 'Create account' }),
  ).toBeVisible();
});
