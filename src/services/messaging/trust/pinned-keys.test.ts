import { startMessagingScenario } from '@test/messaging/messaging-scenario';

let scenario;
let chatId;

beforeEach(async () => {
  scenario = await startMessagingScenario({ hasFakeSocket: true });
  ({ chatId } = scenario);
});

function getNotices() {
  return scenario.getRows().filter(({ type }) => type === 'new-device');
}

async function sendText(text) {
  scenario.actions.sendText(text);
  await scenario.waitForQueue();
}

it('raises no notice for the devices of a first contact', async () => {
  await scenario.bruno.sendText(chatId, 'Oi');
  await sendText('Olá');

  expect(getNotices()).toEqual([]);
});

it('puts a notice before the first message from a new device', async () => {
  await scenario.bruno.sendText(chatId, 'Um');
  const newPhone = await scenario.chats.addPeer();

  await newPhone.sendText(chatId, 'Dois');
  await scenario.waitForSync();

  expect(scenario.getRows().map(({ type }) => type)).toEqual([
    'day',
    'message',
    'new-device',
    'message',
  ]);
});

it('raises one notice when messages are encrypted for a new device', async () => {
  await scenario.chats.addPeer();

  await sendText('Um');
  await sendText('Dois');

  expect(getNotices()).toMatchObject([
    { user: { id: 'user-bruno' }, isOwnAccount: false },
  ]);
});

it('raises a notice for a new device of the own account', async () => {
  await scenario.chats.addPeer({ id: 'user-ana' });

  await sendText('Oi');

  expect(getNotices()).toMatchObject([{ isOwnAccount: true }]);
});

it('raises a notice when a known device id has another key', async () => {
  const { devices } = scenario.chats.backend;
  const { device } = await scenario.chats.addPeer({ id: 'user-other' });
  const { encryptionPublicKey } = device;
  const brunoDevice = scenario.bruno.device;
  devices.set(brunoDevice.id, { ...brunoDevice, encryptionPublicKey });

  await scenario.account.messaging.pinMemberDevices(chatId);

  expect(getNotices()).toHaveLength(1);
});

it('remembers pinned keys after signing out and in', async () => {
  await scenario.app.services.session.signOut();
  await scenario.chats.addPeer();
  scenario.account = await scenario.app.signIn();

  await sendText('Oi');
  await scenario.waitForSync();

  expect(getNotices()).toHaveLength(1);
});

it('changes the safety number when the contact adds a device', async () => {
  const { getSafetyNumber } = scenario.account.messaging;
  const before = await getSafetyNumber('user-bruno');

  await scenario.chats.addPeer();

  expect(await getSafetyNumber('user-bruno')).not.toEqual(before);
});
