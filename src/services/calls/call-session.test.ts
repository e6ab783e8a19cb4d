import { ApiError } from '@/services/api/api-error';
import {
  buildParticipant,
  createCallScenario,
  OWN_PARTICIPANT_ID,
} from '@test/calls/call-scenario';
import { waitUntil } from '@test/wait-until';

const listKinds = (webRtc) => [...webRtc.openTracks].map(({ kind }) => kind);

describe('every way of leaving stops the camera and the microphone', () => {
  it.each([
    ['Leave', ({ calls }) => calls.leaveCall()],
    [
      'Leave while offline',
      ({ app, calls }) => {
        app.socket.setConnected(false);
        return calls.leaveCall();
      },
    ],
    ['the end of the call', ({ endCall }) => endCall('completed')],
    [
      'removal by the server',
      ({ announceCall, bruno }) =>
        announceCall({ participants: [buildParticipant(bruno)] }),
    ],
    [
      'joining on another device',
      ({ announceCall, ownParticipant }) =>
        announceCall({ participants: [{ ...ownParticipant, id: 'desktop' }] }),
    ],
    [
      'a lease that expired while offline',
      ({ app, updateCall }) => {
        app.socket.setConnected(false);
        updateCall({ participants: [] });
        app.socket.setConnected(true);
      },
    ],
    [
      '45 seconds without a connection',
      ({ app }) => {
        jest.useFakeTimers();
        app.socket.setConnected(false);
        jest.advanceTimersByTime(45_000);
        jest.useRealTimers();
      },
    ],
    ['signing out', ({ app }) => app.services.session.signOut()],
  ])('%s', async (_name, leave) => {
    const scenario = await createCallScenario();
    const { activeSounds, getState, webRtc } = scenario;
    await scenario.joinFirst();
    expect(listKinds(webRtc)).toEqual(['audio', 'video']);

    await leave(scenario);

    await waitUntil(() => getState().current === null);
    expect(listKinds(webRtc)).toEqual([]);
    expect(webRtc.connections[0].isClosed).toBe(true);
    expect(activeSounds.size).toBe(0);
  });

  it('a refused join', async () => {
    const { app, joinCall, webRtc } = await createCallScenario();
    app.socket.onEmit('call:join', () => {
      throw new ApiError({ code: 'call_full', message: 'full' });
    });

    await joinCall();

    expect(listKinds(webRtc)).toEqual([]);
  });

  it('Leave while the camera is still opening', async () => {
    const { calls, conversationId, webRtc } = await createCallScenario();
    const { openCamera } = webRtc;
    const closeTrack = jest.spyOn(webRtc, 'closeTrack');
    webRtc.openCamera = async (facing) => {
      await calls.leaveCall();
      return openCamera(facing);
    };

    calls.joinCall({ conversationId });

    await waitUntil(() => closeTrack.mock.calls.length === 2);
    expect(listKinds(webRtc)).toEqual([]);
  });
});

it('frees the slot when the user leaves before the join is acknowledged', async () => {
  const { app, calls, conversationId, ownParticipant, updateCall } =
    await createCallScenario();
  app.socket.onEmit('call:join', () => {
    void calls.leaveCall();
    const call = updateCall({ participants: [ownParticipant] });
    return { call, participantId: OWN_PARTICIPANT_ID, iceServers: [] };
  });

  calls.joinCall({ conversationId });

  await waitUntil(() => app.socket.getEmittedPayloads('call:leave').length);
  expect(app.socket.getEmittedPayloads('call:leave')).toEqual([
    { callId: 'call-1', participantId: OWN_PARTICIPANT_ID },
  ]);
});

it('joins while the camera opens, and sends its picture once it has', async () => {
  const { joinLast, webRtc } = await createCallScenario();
  const { openCamera } = webRtc;
  let finishOpening;
  webRtc.openCamera = (facing) =>
    new Promise((resolve) => {
      finishOpening = () => resolve(openCamera(facing));
    });
  await joinLast();

  finishOpening();

  await waitUntil(() => webRtc.connections[0].localTracks.video);
  expect(webRtc.connections[0].localTracks.audio).toMatchObject({
    kind: 'audio',
  });
});

it('plays the ringback until someone answers', async () => {
  const { activeSounds, announceCall, joinCall } = await createCallScenario();
  await joinCall();
  expect(activeSounds.has('ringback')).toBe(true);

  announceCall({ state: 'active' });

  expect(activeSounds.has('ringback')).toBe(false);
});

it('renews the lease when the server asks', async () => {
  const { app, joinFirst } = await createCallScenario();
  await joinFirst();

  app.socket.receive('call:lease-expiring', {});

  await waitUntil(() => app.socket.getEmittedPayloads('call:renew').length);
  expect(app.socket.getEmittedPayloads('call:renew')).toMatchObject([
    { participantId: OWN_PARTICIPANT_ID },
  ]);
});

it('cancels the disconnection timeout when the socket reconnects', async () => {
  const { app, getState, joinFirst } = await createCallScenario();
  await joinFirst();
  jest.useFakeTimers();

  app.socket.setConnected(false);
  app.socket.setConnected(true);
  await jest.advanceTimersByTimeAsync(45_000);
  jest.useRealTimers();

  expect(getState().current).not.toBeNull();
});

it('keeps its connections across a socket reconnection', async () => {
  const { app, joinFirst, webRtc } = await createCallScenario();
  await joinFirst();

  app.socket.setConnected(false);
  app.socket.setConnected(true);

  await waitUntil(() => app.socket.getEmittedPayloads('call:renew').length);
  expect(app.socket.getEmittedPayloads('call:join')).toHaveLength(1);
  expect(webRtc.connections).toMatchObject([{ isClosed: false }]);
});

it('releases the camera in the background, and reopens it on return', async () => {
  const { app, joinFirst, webRtc } = await createCallScenario();
  const getSentMedia = () =>
    app.socket.getEmittedPayloads('call:renew').at(-1)?.media;
  await joinFirst();

  app.platform.appState.setForeground(false);
  await waitUntil(() => getSentMedia()?.isCameraOn === false);
  expect(listKinds(webRtc)).toEqual(['audio']);

  app.platform.appState.setForeground(true);
  await waitUntil(() => getSentMedia().isCameraOn);
  expect(webRtc.connections[0].localTracks.video).toMatchObject({
    kind: 'video',
  });
});
