import { screen } from '@testing-library/react-native';

import { buildPage } from '@test/builders/friends';
import { createCallScenario } from '@test/calls/call-scenario';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

/** A chat whose only entry is a call that Bruno started. */
async function createEndedCall(changes) {
  const scenario = await createCallScenario(createTestApp());
  const { app, bruno, chats, conversationId, updateCall } = scenario;
  const call = updateCall({ state: 'ended', outcome: 'missed', ...changes });

  app.api.on('GET', '/calls', () => buildPage([call]));
  chats.backend.appendEntry(chats.backend.conversations.get(conversationId), {
    kind: 'call',
    senderId: bruno.user.id,
    reference: { type: 'call', id: call.id },
  });

  return scenario;
}

describe('in chats', () => {
  it.each([
    [{ ownStatus: 'missed' }, 'Missed video call'],
    [{ ownStatus: 'busy', outcome: 'busy' }, 'Missed video call'],
    [{ ownStatus: 'declined', outcome: 'declined' }, 'Video call · Declined'],
    [{ ownStatus: 'joined' }, 'Video call · No answer'],
    [
      { ownStatus: 'joined', outcome: 'completed', durationSeconds: 728 },
      'Video call · 12:08',
    ],
  ])('previews %j as "%s"', async (changes, expectedText) => {
    const { app } = await createEndedCall(changes);

    await app.render('chats');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('returns a missed call from its entry', async () => {
    const { app, conversationId } = await createEndedCall({});
    await app.render(`chats/${conversationId}`);

    await pressButton(/Call back/);

    expect(app.socket.getEmittedPayloads('call:join')).toMatchObject([
      { conversationId, callId: undefined },
    ]);
  });
});

describe('on the desktop', () => {
  it('lists a call with a button that calls back', async () => {
    const { app, conversationId } = await createEndedCall({});
    await app.renderDesktop('calls');

    await pressButton('Call Bruno Lima');

    expect(app.socket.getEmittedPayloads('call:join')).toMatchObject([
      { conversationId },
    ]);
  });

  it('explains an empty list', async () => {
    const { app } = await createCallScenario(createTestApp());
    app.api.on('GET', '/calls', () => buildPage([]));

    await app.renderDesktop('calls');

    expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
  });
});
