import { buildDevice } from '@test/builders/accounts';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';
import { act, screen, waitFor } from '@testing-library/react-native';

import { NewDeviceNotice } from './new-device-notice';

const NOTICE = 'New sign-in on Moto G.';

const ownDevice = buildDevice();
const newDevice = buildDevice({
  id: 'device-2',
  name: 'Moto G',
  createdAt: '2026-02-01T12:00:00Z',
});

async function renderNotice(devices) {
  const app = createTestApp();
  app.api.on('GET', '/devices', () => devices);
  await app.signIn();
  await app.renderComponent(<NewDeviceNotice />);
  return app;
}

it('announces a newer device and skips an older one', async () => {
  const oldDevice = buildDevice({
    id: 'device-0',
    createdAt: '2025-01-01T12:00:00Z',
  });

  await renderNotice([oldDevice, ownDevice, newDevice]);

  expect(await screen.findByText(NOTICE)).toBeVisible();
});

it('announces a device that is added while the app is open', async () => {
  const app = await renderNotice([ownDevice]);
  await waitFor(() =>
    expect(app.api.getRequests('GET', '/devices')).not.toEqual([]),
  );
  app.api.on('GET', '/devices', () => [ownDevice, newDevice]);

  act(() => app.socket.receive('devices:changed', { addedDevice: newDevice }));

  expect(await screen.findByText(NOTICE)).toBeVisible();
});

it('disappears when the user acknowledges the device', async () => {
  await renderNotice([ownDevice, newDevice]);

  await pressButton('Review');
  await pressButton('Yes, it was me');

  await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
});

it('removes a device that the user does not recognize', async () => {
  const app = await renderNotice([ownDevice, newDevice]);
  app.api.on('DELETE', '/devices/{deviceId}', () => undefined);

  await pressButton('Review');
  await pressButton('No, remove it');

  expect(await screen.findByText(/Device removed/)).toBeOnTheScreen();
  expect(
    app.api.getRequests('DELETE', '/devices/{deviceId}')[0].params,
  ).toEqual({
    deviceId: 'device-2',
  });
});
