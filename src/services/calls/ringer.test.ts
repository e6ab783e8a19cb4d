import {
  buildParticipant,
  createCallScenario,
} from '@test/calls/call-scenario';
import { waitUntil } from '@test/wait-until';

it('plays the ringtone, and opens no device or connection before Accept', async () => {
  const { activeSounds, ring, webRtc } = await createCallScenario();

  ring();

  expect([...activeSounds]).toEqual(['ringtone']);
  expect(webRtc.openTracks.size).toBe(0);
  expect(webRtc.connections).toEqual([]);
});

it('stops ringing when another device answers', async () => {
  const { activeSounds, announceCall, getState, ring } =
    await createCallScenario();
  ring();

  announceCall({ state: 'active', ownStatus: 'joined' });

  expect(getState().incomingCallId).toBeNull();
  expect(activeSounds.size).toBe(0);
});

it('does not ring again for a snapshot that arrives late', async () => {
  const { app, endCall, getState, updateCall } = await createCallScenario();
  const lateRing = updateCall({ ownStatus: 'ringing' });
  endCall('missed', { ownStatus: 'missed' });

  app.socket.receive('call:ring', lateRing);

  expect(getState().incomingCallId).toBeNull();
});

it('stops ringing on Decline without waiting for the server', async () => {
  const { activeSounds, app, calls, ring } = await createCallScenario();
  ring();

  calls.declineCall('call-1');

  expect(activeSounds.size).toBe(0);
  expect(app.socket.getEmittedPayloads('call:decline')).toEqual([
    { callId: 'call-1' },
  ]);
});

it('stops ringing when the connection is lost', async () => {
  const { activeSounds, app, ring } = await createCallScenario();
  ring();

  app.socket.setConnected(false);

  expect(activeSounds.size).toBe(0);
});

it('rings on connection for a call that started while disconnected', async () => {
  const { app, bruno, getState, updateCall } = await createCallScenario();
  app.socket.setConnected(false);
  updateCall({ ownStatus: 'ringing', participants: [buildParticipant(bruno)] });

  app.socket.setConnected(true);

  await waitUntil(() => getState().incomingCallId);
  expect(getState().incomingCallId).toBe('call-1');
});

it('does not ring while this device is calling the same person', async () => {
  const { calls, conversationId, getState, ring } = await createCallScenario();
  calls.joinCall({ conversationId });

  ring();

  expect(getState().incomingCallId).toBeNull();
  await waitUntil(() => getState().current?.call?.state === 'active');
});
