import {
  buildParticipant,
  createCallScenario,
} from '@test/calls/call-scenario';
import { createTestServices } from '@test/test-services';
import { waitUntil } from '@test/wait-until';

const CANDIDATE = { candidate: 'candidate:1', sdpMLineIndex: 0 };

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('negotiation', () => {
  it('offers to every earlier participant', async () => {
    const scenario = await createCallScenario(createTestServices(), 2);

    await scenario.joinLast();

    await waitUntil(() => scenario.listSentSignals('offer').length === 2);
    expect(
      scenario
        .listSentSignals('offer')
        .map(({ recipientId }) => recipientId)
        .sort(),
    ).toEqual(['participant-bruno', 'participant-peer2']);
  });

  it('applies ICE candidates that arrive before the offer after it', async () => {
    const { joinFirst, receiveSignal, signDescription, webRtc } =
      await createCallScenario();
    await joinFirst();

    receiveSignal({ type: 'candidate', ...CANDIDATE });
    receiveSignal(await signDescription('offer', 'remote offer'));

    await waitUntil(() => webRtc.connections[0].candidates.length > 0);
    expect(webRtc.connections[0].candidates).toEqual([CANDIDATE]);
  });

  it('answers an offer that arrives before its sender is listed', async () => {
    const scenario = await createCallScenario();
    const { bruno, ownParticipant, webRtc } = scenario;
    await scenario.joinCall();

    scenario.receiveSignal(await scenario.signDescription('offer', 'early'));
    scenario.announceCall({
      participants: [ownParticipant, buildParticipant(bruno)],
    });

    await waitUntil(() => scenario.listSentSignals('answer').length === 1);
    expect(webRtc.connections[0].remoteSdp).toBe('early');
  });

  it.each([
    ['another device', async (chats) => ({ signer: await chats.addPeer() })],
    ['another call', async () => ({ callId: 'call-2' })],
  ])('rejects an offer that is signed for %s', async (_name, getForgery) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const { chats, joinFirst, receiveSignal, signDescription, webRtc } =
      await createCallScenario();
    await joinFirst();

    receiveSignal(
      await signDescription('offer', 'forged', await getForgery(chats)),
    );

    await waitUntil(() => warn.mock.calls.length > 0);
    expect(webRtc.connections[0].remoteSdp).toBeNull();
  });

  it('closes the connection to a participant who is no longer listed', async () => {
    const { announceCall, joinFirst, ownParticipant, webRtc } =
      await createCallScenario();
    await joinFirst();

    announceCall({ participants: [ownParticipant] });

    expect(webRtc.connections[0].isClosed).toBe(true);
  });

  it('lowers the bitrate of a connection when someone joins', async () => {
    const scenario = await createCallScenario(createTestServices(), 2);
    const { ownParticipant, peers, webRtc } = scenario;
    const getBitrate = () =>
      webRtc.connections[0].encodingLimits?.video.maxBitrate;
    await scenario.joinFirst();
    scenario.receiveSignal(await scenario.signDescription('offer', 'sdp'));
    await waitUntil(() => getBitrate() === 1_500_000);

    scenario.announceCall({
      participants: [
        ownParticipant,
        ...peers.map((peer) => buildParticipant(peer)),
      ],
    });

    await waitUntil(() => getBitrate() !== 1_500_000);
    expect(getBitrate()).toBe(918_000);
  });
});

describe('recovery', () => {
  async function createOfferingScenario() {
    const scenario = await createCallScenario();
    await scenario.joinLast();
    await waitUntil(() => scenario.listSentSignals('offer').length === 1);
    const [connection] = scenario.webRtc.connections;

    return {
      ...scenario,
      connection,
      setConnectionState: connection.options.onStateChange,
      waitForSecondOffer: () =>
        waitUntil(() => scenario.listSentSignals('offer').length === 2),
    };
  }

  it('offers again when a connection stays disconnected for 2 seconds', async () => {
    const scenario = await createOfferingScenario();
    scenario.setConnectionState('connected');
    jest.useFakeTimers();

    scenario.setConnectionState('disconnected');
    jest.advanceTimersByTime(2_000);
    jest.useRealTimers();

    await scenario.waitForSecondOffer();
    expect(scenario.getState().current.peers['participant-bruno'].status).toBe(
      'reconnecting',
    );
  });

  it('repeats an unanswered offer when the socket reconnects', async () => {
    const scenario = await createOfferingScenario();

    scenario.app.socket.setConnected(false);
    scenario.app.socket.setConnected(true);

    await scenario.waitForSecondOffer();
    expect(scenario.listSentSignals('offer')[1].offerNumber).toBe(2);
  });

  it('ignores the answer to a replaced offer', async () => {
    const scenario = await createOfferingScenario();
    const { connection, receiveSignal, signDescription } = scenario;
    scenario.setConnectionState('failed');
    await scenario.waitForSecondOffer();

    receiveSignal(await signDescription('answer', 'stale'), 1);
    receiveSignal(await signDescription('answer', 'current'), 2);

    await waitUntil(() => connection.encodingLimits);
    expect(connection.remoteSdp).toBe('current');
  });
});

it('marks the loudest peer as the active speaker', async () => {
  const { getState, joinLast, webRtc } = await createCallScenario(
    createTestServices(),
    2,
  );
  await joinLast();

  webRtc.connections.forEach((connection, index) => {
    connection.options.onStateChange('connected');
    connection.remoteAudioLevel = [0.1, 0.4][index];
  });

  await waitUntil(() => getState().current.activeSpeakerId);
  expect(getState().current.activeSpeakerId).toBe('participant-peer2');
});
