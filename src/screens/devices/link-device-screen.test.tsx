import { act, fireEvent, screen } from '@testing-library/react-native';

import { formatLinkCode } from '@/services/devices/link-code';
import { buildDevice } from '@test/builders/accounts';
import { LINK_CODE } from '@test/builders/devices';
import { errorResponse } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

const SCAN_PATH = '/device-links/{linkId}/scan';
const APPROVAL_PATH = '/device-links/{linkId}/approval';

async function openScanner() {
  const app = createTestApp();
  app.api.on('POST', SCAN_PATH, () => ({ deviceName: 'Firefox (Linux)' }));
  app.api.on('POST', APPROVAL_PATH, () => buildDevice({ id: 'desktop' }));
  await app.signIn();
  await app.render('me/devices');
  await pressButton('Link a device');

  async function scan(text = formatLinkCode(LINK_CODE)) {
    await act(async () => app.platform.qrCamera.scan(text));
  }

  return { api: app.api, scan };
}

it('names the browser and approves nothing before the confirmation', async () => {
  const { api, scan } = await openScanner();

  await scan();

  expect(await screen.findByText('Link Firefox (Linux)?')).toBeOnTheScreen();
  expect(api.getRequests('POST', APPROVAL_PATH)).toEqual([]);
});

it('approves the scanned keys with history by default', async () => {
  const { api, scan } = await openScanner();
  await scan();

  await pressButton('Link device');

  await screen.findByText('Device linked.');
  expect(api.getRequests('POST', APPROVAL_PATH)[0].body).toEqual({
    keys: LINK_CODE.keys,
    transferHistory: true,
  });
});

it('approves without history when the switch is off', async () => {
  const { api, scan } = await openScanner();
  await scan();
  fireEvent(
    await screen.findByLabelText('Transfer chat history'),
    'valueChange',
    false,
  );

  await pressButton('Link device');

  await screen.findByText('Device linked.');
  expect(api.getRequests('POST', APPROVAL_PATH)[0].body.transferHistory).toBe(
    false,
  );
});

it.each([
  [410, 'link_expired', /This code has expired/],
  [409, 'link_already_used', /This code was already used/],
])('explains a %i %s', async (status, code, expectedText) => {
  const { api, scan } = await openScanner();
  api.on('POST', SCAN_PATH, () => errorResponse(status, code));

  await scan();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('explains a foreign code, and then scans again', async () => {
  const { scan } = await openScanner();
  await scan('https://example.com');
  await screen.findByText(/This isn't a code for linking/);

  await pressButton('Scan again');
  await screen.findByText(/^Point the camera/);
  await scan();

  expect(await screen.findByText('Link Firefox (Linux)?')).toBeOnTheScreen();
});

it('explains the device limit', async () => {
  const { api, scan } = await openScanner();
  api.on('POST', APPROVAL_PATH, () =>
    errorResponse(409, 'device_limit_reached'),
  );
  await scan();

  await pressButton('Link device');

  expect(await screen.findByText(/too many devices/)).toBeOnTheScreen();
});
