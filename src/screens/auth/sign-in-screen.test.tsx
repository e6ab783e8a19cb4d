import { buildDevice } from '@test/builders/accounts';
import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function openSignIn() {
  const app = createTestApp();
  await app.render();
  await pressButton('Sign in');
  await fillField('Email or phone', '(11) 98765-4321');
  await fillField('Password', 'ciranda2026');
  return app;
}

async function openDeviceChoice() {
  const app = await openSignIn();
  const devices = [
    buildDevice({ id: 'device-1', name: 'iPhone 15' }),
    buildDevice({ id: 'device-2', name: 'Moto G' }),
  ];
  app.api.on('POST', '/auth/session', ({ body }) =>
    body.removeDeviceId
      ? { token: 'token', deviceId: 'device-7', account: app.user }
      : errorResponse(409, 'device_limit_reached', { devices }),
  );
  await pressButton('Sign in');
  await screen.findByText('Remove a device');
  return app;
}

it('signs in with a formatted phone number', async () => {
  const app = await openSignIn();

  await pressButton('Sign in');

  expect(await screen.findByRole('tab', { name: 'Me' })).toBeVisible();
  expect(app.api.getRequests('POST', '/auth/signin')[0].body).toEqual({
    identifier: '+5511987654321',
    password: 'ciranda2026',
  });
});

it('shows a refused sign-in', async () => {
  const app = await openSignIn();
  app.api.on('POST', '/auth/signin', () =>
    errorResponse(403, 'invalid_credentials'),
  );

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "The email, phone or password isn't right.",
  );
});

it('ignores the return key while a request is pending', async () => {
  const app = await openSignIn();
  const { promise, resolve } = createDeferred();
  app.api.on('POST', '/auth/signin', () => promise);
  await pressButton('Sign in');

  await act(async () =>
    fireEvent(screen.getByLabelText('Password'), 'submitEditing'),
  );
  resolve(errorResponse(403, 'invalid_credentials'));
  await screen.findByRole('alert');

  expect(app.api.getRequests('POST', '/auth/signin')).toHaveLength(1);
});

it('preselects no device at the device limit', async () => {
  await openDeviceChoice();

  expect(
    screen.getByRole('button', { name: 'Remove and sign in' }),
  ).toBeDisabled();
});

it('replaces the chosen device', async () => {
  const app = await openDeviceChoice();

  fireEvent.press(screen.getByRole('radio', { name: /Moto G/ }));
  await pressButton('Remove and sign in');

  expect(await screen.findByRole('tab', { name: 'Me' })).toBeVisible();
  expect(app.api.getRequests('POST', '/auth/session')[1].body).toMatchObject({
    removeDeviceId: 'device-2',
  });
});

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
