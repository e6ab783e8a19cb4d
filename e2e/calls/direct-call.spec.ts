import { joinCall } from '../../dev/messaging/call-client';
import { openDirectChat } from '../../dev/messaging/messaging-client';
import { pressButton } from '../support/auth';
import {
  acceptCall,
  expectIncomingMedia,
  getTiles,
  instrumentCalls,
  listOpenTracks,
  readConnectionStats,
  reportConnectionFailure,
  toggleControl,
} from '../support/calls';
import { getMessage } from '../support/chats';
import { expect, test as base } from '../support/fixtures';
import type { Phone, PhoneOptions } from '../support/phone';

type OpenPhones = (calleeOptions?: PhoneOptions) => Promise<[Phone, Phone]>;

/** Opens the direct chat on Ana's phone and on Bruno's. */
const test = base.extend<{ openPhones: OpenPhones }>({
  openPhones: async ({ createUser, openPhone }, use) => {
    await use(async (calleeOptions) => {
      const ana = await createUser('ana');
      const bruno = await createUser('bruno');
      const path = `chats/${await openDirectChat(ana.account, bruno.account)}`;
      const phones = await Promise.all([
        openPhone(ana, { path }),
        openPhone(bruno, { path, ...calleeOptions }),
      ]);

      await Promise.all(phones.map(({ page }) => instrumentCalls(page)));
      return phones;
    });
  },
});

test('a call carries video both ways, and leaving stops the devices', async ({
  openPhones,
  t,
}) => {
  const [ana, bruno] = await openPhones();

  await pressButton(ana.page, 'Start video call');
  await expect(bruno.page.getByText('Incoming video call')).toBeVisible();
  expect(await readConnectionStats(bruno.page)).toEqual([]);
  await acceptCall(bruno.page, t);
  await expectIncomingMedia(ana.page, 'decodedFrameCount', 1);
  await expectIncomingMedia(bruno.page, 'decodedFrameCount', 1);

  await pressButton(bruno.page, 'Leave');
  await expect(ana.page.getByText('Only you are in the call')).toBeVisible();
  await pressButton(ana.page, 'Leave');

  await expect(getMessage(bruno.page, 'Video call')).toContainText(/0:\d\d/);
  expect(await listOpenTracks(ana.page)).toEqual([]);
  expect(await listOpenTracks(bruno.page)).toEqual([]);
});

test('a denied camera gives an audio call, and video once it is allowed', async ({
  openPhones,
  t,
}) => {
  const [ana, bruno] = await openPhones({ permissions: { camera: 'denied' } });

  await pressButton(bruno.page, 'Start video call');
  await acceptCall(ana.page, t);
  await expect(bruno.page.getByText('Camera access is off')).toBeVisible();
  await expectIncomingMedia(ana.page, 'audioEnergy', 1);

  await bruno.page.evaluate(() =>
    localStorage.setItem('stand-in:permission:camera', 'granted'),
  );
  await toggleControl(bruno.page, 'Camera');

  await expectIncomingMedia(ana.page, 'decodedFrameCount', 1);
  await expect(getTiles(ana.page).first()).toHaveAccessibleName('Bruno Lima');
});

test('a failed connection restarts ICE and carries video again', async ({
  openPhones,
  t,
}) => {
  const [ana, bruno] = await openPhones();
  await pressButton(ana.page, 'Start video call');
  await acceptCall(bruno.page, t);
  await expectIncomingMedia(bruno.page, 'decodedFrameCount', 1);
  const [earlierStats] = await readConnectionStats(ana.page);

  await reportConnectionFailure(bruno.page);

  await expect
    .poll(async () => (await readConnectionStats(ana.page))[0])
    .not.toMatchObject({
      iceUsernameFragment: earlierStats.iceUsernameFragment,
    });
  await expectIncomingMedia(ana.page, 'decodedFrameCount', 1);
});

test('two people who call each other at once are in one call', async ({
  openPhones,
  server,
}) => {
  const phones = await openPhones();
  const buttons = phones.map(({ page }) =>
    page.getByRole('button', { name: 'Start video call' }),
  );
  await Promise.all(buttons.map((button) => button.waitFor()));

  // A real click would wait behind the other side's ringing screen.
  await Promise.all(buttons.map((button) => button.dispatchEvent('click')));

  for (const { page } of phones) {
    await expectIncomingMedia(page, 'decodedFrameCount', 1);
  }
  expect(await server.queryDatabase('SELECT state FROM calls')).toEqual([
    { state: 'active' },
  ]);
});

test('answering on the desktop stops the phone ringing', async ({
  createUser,
  openDesktop,
  openPhone,
  t,
}) => {
  const ana = await createUser('ana');
  const bruno = await createUser('bruno');
  const desktop = await openDesktop(bruno, { path: 'calls' });
  const phone = await openPhone(bruno);
  await instrumentCalls(desktop.page);
  await joinCall(ana.account, await openDirectChat(ana.account, bruno.account));
  await expect(phone.page.getByText('Incoming video call')).toBeVisible();

  // A key that was meant for a text field neither declines nor accepts.
  await expect(desktop.page.getByText('Incoming video call')).toBeVisible();
  await desktop.page.keyboard.press('Enter');
  await acceptCall(desktop.page, t);

  await expect(phone.page.getByText('Incoming video call')).toBeHidden();
  await pressButton(desktop.page, 'Minimize call');
  await expect(getMessage(desktop.page, 'Ana Souza')).toContainText(
    'In progress',
  );
});
