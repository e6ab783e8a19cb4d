import { signFields } from '@/crypto/signatures';
import type { Schemas } from '@/services/api/types';
import type { Call, CallParticipant } from '@/state/call-store';

import { buildUserSummary } from '../builders/accounts';
import { createTestChats } from '../messaging/test-chats';
import type { TestPeer } from '../messaging/test-peer';
import { createTestServices, type TestServices } from '../test-services';
import { waitUntil } from '../wait-until';

export const OWN_PARTICIPANT_ID = 'participant-ana';

const MEDIA_ON = { isMicrophoneOn: true, isCameraOn: true };

export function buildParticipant(
  { user, device }: TestPeer,
  media: Partial<Schemas['CallMediaState']> = {},
): CallParticipant {
  return {
    id: `participant-${user.username}`,
    user,
    deviceId: device.id,
    media: { ...MEDIA_ON, ...media },
  };
}

/**
 * Signs Ana in, with a chat and a scripted server that holds one call in it. The
 * chat is a direct one with Bruno, or a group with `peerCount` other members.
 */
export async function createCallScenario<App extends TestServices>(
  app: App = createTestServices(),
  peerCount = 1,
) {
  const chats = createTestChats();
  chats.connectApp(app);
  const account = await app.signIn();

  const peers = [await chats.addPeer()];
  for (let number = 2; number <= peerCount; number += 1) {
    const username = `peer${number}`;
    const displayName = `Peer${number} Silva`;
    peers.push(await chats.addPeer({ id: username, username, displayName }));
  }
  const [bruno] = peers;
  const conversationId =
    peerCount === 1
      ? chats.createDirectChat(app, bruno)
      : chats.createGroup('Praia', [app, ...peers]);

  const ownParticipant: CallParticipant = {
    id: OWN_PARTICIPANT_ID,
    user: buildUserSummary(app.user),
    deviceId: account.deviceId,
    media: MEDIA_ON,
  };
  let call: Call = {
    id: 'call-1',
    conversationId,
    version: 0,
    state: 'ringing',
    outcome: null,
    ownStatus: 'missed',
    startedBy: bruno.user,
    startedAt: '2026-01-05T12:00:00Z',
    durationSeconds: 0,
    participants: [],
  };

  /** Changes the server's call without telling the app. */
  function updateCall(changes: Partial<Call>): Call {
    call = { ...call, ...changes, version: call.version + 1 };
    return call;
  }

  function announceCall(changes: Partial<Call>): void {
    updateCall(changes);
    const event = call.ownStatus === 'ringing' ? 'call:ring' : 'call:changed';
    app.socket.receive(event, call);
  }

  const getLease = () => ({
    call,
    participantId: OWN_PARTICIPANT_ID,
    iceServers: [{ urls: ['stun:127.0.0.1:3478'] }],
  });

  app.api.on('GET', '/calls/{callId}', () => call);
  app.api.on('GET', '/calls/live', () =>
    call.participants.length > 0 ? [call] : [],
  );
  app.socket.onEmit('call:renew', getLease);
  app.socket.onEmit('call:join', () => {
    announceCall({
      state: call.participants.length > 0 ? 'active' : 'ringing',
      ownStatus: 'joined',
      participants: [...call.participants, ownParticipant],
    });
    return getLease();
  });

  const getState = account.calls.store.getState;

  async function joinCall(): Promise<void> {
    account.calls.joinCall({ conversationId });
    await waitUntil(() => getState().current?.call ?? getState().ended);
  }

  function receiveSignal(
    content: Schemas['SignalContent'],
    offerNumber = 1,
  ): void {
    app.socket.receive('call:signal', {
      senderId: buildParticipant(bruno).id,
      recipientId: OWN_PARTICIPANT_ID,
      offerNumber,
      content,
    });
  }

  return {
    app,
    account,
    chats,
    peers,
    bruno,
    conversationId,
    ownParticipant,
    calls: account.calls,
    webRtc: app.platform.webRtc,
    activeSounds: app.platform.callAudio.activeSounds,
    getState,
    updateCall,
    announceCall,
    joinCall,
    receiveSignal,

    ring: () =>
      announceCall({
        ownStatus: 'ringing',
        participants: [buildParticipant(bruno)],
      }),

    endCall: (outcome: Schemas['CallOutcome'], changes: Partial<Call> = {}) =>
      announceCall({ state: 'ended', outcome, participants: [], ...changes }),

    /** Ana joins after everyone else, so she sends the offers. */
    async joinLast(): Promise<void> {
      updateCall({ participants: peers.map((peer) => buildParticipant(peer)) });
      await joinCall();
    },

    /** Ana starts the call and Bruno joins, so he sends the offers. */
    async joinFirst(): Promise<void> {
      await joinCall();
      const participants = [ownParticipant, buildParticipant(bruno)];
      announceCall({ state: 'active', participants });
    },

    /** Returns an offer or answer of Bruno's. `signer` and `callId` can make it a forgery. */
    async signDescription(
      type: 'offer' | 'answer',
      sdp: string,
      { signer = bruno, callId = call.id } = {},
    ): Promise<Schemas['SignalContent']> {
      const fields = [callId, bruno.device.id, account.deviceId, sdp];
      const label = `ciranda.call-${type}.v1`;

      return {
        type,
        sdp,
        signature: await signFields(signer.keys, label, fields),
      };
    },

    listSentSignals: (type: Schemas['SignalContent']['type']) =>
      app.socket
        .getEmittedPayloads('call:signal')
        .filter(({ content }) => content.type === type),
  };
}
