import { buildCurrentUser } from '@test/builders/accounts';
import { startMessagingScenario } from '@test/messaging/messaging-scenario';
import { waitUntil } from '@test/wait-until';

let scenario;

beforeEach(async () => {
  scenario = await startMessagingScenario();
});

function getStatuses(chatId = scenario.chatId) {
  return scenario.getMessages(chatId).map(({ status }) => status);
}

async function getReceivedTexts(peer = scenario.bruno) {
  const contents = await peer.readContents(scenario.chatId);
  return contents.map(({ text }) => text);
}

it('shows a message as sending before any request', () => {
  scenario.actions.sendText('Oi');

  expect(getStatuses()).toEqual(['sending']);
});

it('delivers a message that the recipient can decrypt', async () => {
  scenario.actions.sendText('  Oi, Bruno\n');
  await scenario.waitForQueue();

  expect(await getReceivedTexts()).toEqual(['Oi, Bruno']);
  expect(getStatuses()).toEqual(['sent']);
});

it('sends offline messages in order after reconnecting', async () => {
  scenario.setOnline(false);
  ['Um', 'Dois', 'Três'].forEach((text) => scenario.actions.sendText(text));

  scenario.setOnline(true);
  await scenario.waitForQueue();

  expect(await getReceivedTexts()).toEqual(['Um', 'Dois', 'Três']);
});

it('gives one row and one bubble after a lost ack', async () => {
  scenario.server.sendFaults.push('lose_ack');

  scenario.actions.sendText('Oi');
  await scenario.waitForQueue();
  await scenario.waitForSync();

  expect(await getReceivedTexts()).toEqual(['Oi']);
  expect(getStatuses()).toEqual(['sent']);
});

it('repeats the same id after a transient refusal', async () => {
  scenario.server.sendFaults.push('server_overloaded');

  const messageId = scenario.actions.sendText('Oi');
  await scenario.waitForQueue();

  const sentIds = scenario.server.sendRequests.map(({ id }) => id);
  expect(sentIds).toEqual([messageId, messageId]);
});

it.each([
  ['user_unavailable', 'blocked'],
  ['recipient_has_no_device', 'no-devices'],
  ['invalid_field', 'rejected'],
])('fails on %s and sends the next message', async (code, expectedFailure) => {
  scenario.server.sendFaults.push(code);

  scenario.actions.sendText('Um');
  scenario.actions.sendText('Dois');
  await scenario.waitForQueue();

  expect(scenario.getMessages()).toMatchObject([
    { body: { text: 'Dois' }, status: 'sent' },
    { body: { text: 'Um' }, status: 'failed', failure: expectedFailure },
  ]);
});

it('keeps the queue across a restart', async () => {
  scenario.setOnline(false);
  scenario.actions.sendText('Oi');

  await scenario.restartApp();
  expect(getStatuses()).toEqual(['sending']);

  scenario.setOnline(true);
  await scenario.waitForQueue();
  expect(await getReceivedTexts()).toEqual(['Oi']);
});

describe('after a sign-out with a queued message', () => {
  beforeEach(async () => {
    scenario.setOnline(false);
    scenario.actions.sendText('Oi');
    await scenario.app.services.session.signOut();
    scenario.setOnline(true);
  });

  it('does not give the message to another account on the phone', async () => {
    const carla = await scenario
      .createApp({
        platform: scenario.app.platform,
        user: buildCurrentUser({ id: 'user-carla' }),
      })
      .signIn();
    await waitUntil(() => carla.messaging.store.getState().isListLoaded);

    expect(carla.messaging.queueStore.getState().items).toEqual([]);
    expect(scenario.server.sendRequests).toEqual([]);
  });

  it('sends the message when its account signs in again', async () => {
    scenario.account = await scenario.app.signIn();
    await scenario.waitForQueue();

    expect(await getReceivedTexts()).toEqual(['Oi']);
  });
});

it('encrypts for a device that the recipient added meanwhile', async () => {
  scenario.setOnline(false);
  scenario.actions.sendText('Oi');
  const brunoDesktop = await scenario.chats.addPeer();

  scenario.setOnline(true);
  await scenario.waitForQueue();

  expect(await getReceivedTexts(scenario.bruno)).toEqual(['Oi']);
  expect(await getReceivedTexts(brunoDesktop)).toEqual(['Oi']);
});

describe('in a group', () => {
  let carla;
  let groupId;

  beforeEach(async () => {
    const { chats, app, bruno, account } = scenario;
    carla = await chats.addPeer({ id: 'user-carla' });
    groupId = chats.createGroup('Praia', [bruno, app, carla]);
    await scenario.waitForSync(groupId);

    scenario.setOnline(false);
    account.messaging.getMessageActions(groupId).sendText('Oi');
  });

  it('stores no key for a member removed while the message was queued', async () => {
    scenario.chats.removeMember(groupId, scenario.bruno, carla);

    scenario.setOnline(true);
    await scenario.waitForQueue();

    const { entries } = scenario.chats.backend.conversations.get(groupId);
    expect(Object.keys(entries.at(-1).keysByDeviceId)).toEqual([
      scenario.bruno.device.id,
      scenario.account.deviceId,
    ]);
  });

  it('fails the message if its sender was removed', async () => {
    scenario.chats.removeMember(groupId, scenario.bruno, scenario.app);

    scenario.setOnline(true);
    await scenario.waitForQueue();

    expect(scenario.getMessages(groupId).at(-1).failure).toBe('not-member');
  });
});

it('refuses a text above the length limit', () => {
  expect(() => scenario.actions.sendText('a'.repeat(4001))).toThrow(
    'text.length is 4001, expected 1 to 4000',
  );
});
