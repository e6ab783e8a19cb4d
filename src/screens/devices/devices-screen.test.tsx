import { act, screen } from '@testing-library/react-native';

import { buildDevice } from '@test/builders/accounts';
import { buildHistoryTransfer } from '@test/builders/devices';
import { errorResponse } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

async function createApp() {
  const app = createTestApp();
  const desktop = buildDevice({
    id: 'desktop',
    platform: 'desktop',
    name: 'Firefox (Linux)',
    lastSeenAt: new Date(Date.now() - 12.5 * 60_000).toISOString(),
  });
  app.api.on('GET', '/devices', () => [buildDevice(), desktop]);
  app.api.on('DELETE', '/devices/{deviceId}', () => undefined);
  await app.signIn();

  return app;
}

it('lists another device with its last activity', async () => {
  const app = await createApp();

  await app.render('me/devices');

  expect(await screen.findByText('Last active: 12 min ago')).toBeOnTheScreen();
});

it('offers no removal of the device in use', async () => {
  const app = await createApp();

  await app.render('me/devices');

  await screen.findByText('iPhone 15');
  expect(screen.queryByRole('button', { name: 'Remove iPhone 15' })).toBeNull();
});

it('removes a device after confirmation', async () => {
  const app = await createApp();
  await app.render('me/devices');
  await pressButton('Remove Firefox (Linux)');
  expect(app.api.getRequests('DELETE', '/devices/{deviceId}')).toEqual([]);

  await pressButton('Remove');

  const [request] = app.api.getRequests('DELETE', '/devices/{deviceId}');
  expect(request.params).toEqual({ deviceId: 'desktop' });
});

it('shows why a removal failed', async () => {
  const app = await createApp();
  app.api.on('DELETE', '/devices/{deviceId}', () =>
    errorResponse(404, 'not_found'),
  );
  await app.render('me/devices');
  await pressButton('Remove Firefox (Linux)');

  await pressButton('Remove');

  expect(
    await screen.findByText("This isn't available anymore."),
  ).toBeOnTheScreen();
});

it('follows the progress of a history transfer', async () => {
  const app = await createApp();
  await app.render('me/devices');
  await screen.findByText('Firefox (Linux)');
  const transfer = buildHistoryTransfer({ transferredCount: 50 });
  app.api.on('GET', '/history-transfers', () => [transfer]);

  act(() => app.socket.receive('history-transfer:changed', transfer));

  expect(await screen.findByText('25%')).toBeOnTheScreen();
});
