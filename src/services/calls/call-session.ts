import type { IceServer } from '@/platform/calls';
import { isTransientError } from '@/services/api/api-error';
import type { Schemas } from '@/services/api/types';
import type {
  Call,
  CallEnding,
  CallTarget,
  CurrentCall,
} from '@/state/call-store';
import type { Unsubscribe } from '@/utils/emitter';
import { logError } from '@/utils/log-error';
import { createTaskQueue } from '@/utils/task-queue';

import { trackActiveSpeaker } from './active-speaker';
import { getRefusalEnding, getRemovalEnding } from './call-ending';
import type { CallRegistry } from './call-registry';
import type { CallsContext } from './calls-context';
import { createLocalMedia, type LocalMedia } from './local-media';
import { createMesh } from './mesh';

/** Longer than the server's lease, so the slot is already lost when it elapses. */
const DISCONNECTION_TIMEOUT_MS = 45_000;

/** This device's part in one call, from opening the camera to leaving. */
export interface CallSession {
  localMedia: LocalMedia;
  setMinimized(isMinimized: boolean): void;
  toggleSpeaker(): void;
  /** Releases the devices at once, and resolves when the server has been told or cannot be. */
  leave(): Promise<void>;
}

export function startCallSession(
  context: CallsContext,
  registry: CallRegistry,
  target: CallTarget,
): CallSession {
  const { platform, socket, store, userId } = context;
  const enqueueRequest = createTaskQueue();
  const localMedia = createLocalMedia(platform, handleLocalMediaChange);
  let iceServers: IceServer[] = [];
  let stopRingback: Unsubscribe | undefined;
  let disconnectionTimer: ReturnType<typeof setTimeout> | undefined;
  let isFinished = false;
  let current: CurrentCall = {
    conversationId: target.conversationId,
    call: null,
    participantId: null,
    answeredAtMs: null,
    localMedia: localMedia.getState(),
    peers: {},
    activeSpeakerId: null,
    isSocketConnected: true,
    isSpeakerOn: true,
    isMinimized: false,
  };

  const mesh = createMesh(context, {
    getIceServers: () => iceServers,
    getLocalTracks: localMedia.getTracks,
    onChange: (peers) => update({ peers }),
  });
  const cleanups: Unsubscribe[] = [
    mesh.close,
    localMedia.close,
    () => stopRingback?.(),
    () => clearTimeout(disconnectionTimer),
    trackActiveSpeaker(mesh, (activeSpeakerId) => update({ activeSpeakerId })),
    registry.onCall(applyCall),
    socket.on('call:lease-expiring', renewLease),
    socket.onConnectionChange(handleConnectionChange),
    socket.onResynchronize(() => {
      renewLease();
      mesh.links.forEach((link) => link.reconnect());
    }),
  ];
  const releaseSocket = socket.retainConnection();

  function update(changes: Partial<CurrentCall>): void {
    current = { ...current, ...changes };
    if (!isFinished) {
      store.setState({ current });
    }
  }

  /** Every way out of a call passes through here. */
  function finish(ending: CallEnding | null): void {
    if (!isFinished) {
      isFinished = true;
      cleanups.forEach((cleanUp) => cleanUp());
      // Queued, so that a request to leave is sent before a background socket closes.
      void enqueueRequest(async () => releaseSocket());
      store.setState({ current: null, ended: ending && { ...ending, target } });
    }
  }

  function handleConnectionChange(isSocketConnected: boolean): void {
    update({ isSocketConnected });
    clearTimeout(disconnectionTimer);
    if (!isSocketConnected) {
      disconnectionTimer = setTimeout(
        () => finish({ reason: 'dropped' }),
        DISCONNECTION_TIMEOUT_MS,
      );
    }
  }

  function getMediaState(): Schemas['CallMediaState'] {
    const { microphone, camera } = localMedia.getState();
    return { isMicrophoneOn: microphone === 'on', isCameraOn: camera === 'on' };
  }

  function handleLocalMediaChange(): void {
    const { microphone, camera } = current.localMedia;
    const state = localMedia.getState();

    update({ localMedia: state });
    mesh.links.forEach((link) => link.updateLocalTracks());
    if (state.microphone !== microphone || state.camera !== camera) {
      renewLease();
    }
  }

  function applyCall(call: Call): void {
    const { participantId, call: previousCall } = current;
    const isCurrent =
      call.id === previousCall?.id && call.version >= previousCall.version;
    if (isFinished || !participantId || !isCurrent) {
      return;
    }
    if (!call.participants.some(({ id }) => id === participantId)) {
      finish(getRemovalEnding(call, userId));
      return;
    }

    if (call.state === 'ringing') {
      stopRingback ??= platform.callAudio.startRingback();
    } else if (current.answeredAtMs === null) {
      stopRingback?.();
      stopRingback = undefined;
      update({ answeredAtMs: Date.now() - call.durationSeconds * 1000 });
    }
    update({ call });
    mesh.setParticipants(call, participantId);
  }

  function applyLease(lease: Schemas['CallLease']): void {
    iceServers = lease.iceServers;
    registry.storeCall(lease.call);
  }

  /** Requests are queued, so that an older media state cannot overtake a newer one. */
  function renewLease(): void {
    enqueueRequest(async () => {
      const { call, participantId } = current;
      if (call && participantId && !isFinished) {
        const media = getMediaState();
        const request = { callId: call.id, participantId, media };
        applyLease(await socket.emitWithAck('call:renew', request));
      }
    }).catch((error) => logError('Renewing the call lease failed', error));
  }

  async function requestJoin(): Promise<void> {
    const request = { ...target, media: getMediaState() };
    const lease = await socket.emitWithAck('call:join', request);

    update({ call: lease.call, participantId: lease.participantId });
    applyLease(lease);
  }

  async function join(): Promise<void> {
    await localMedia.start();

    if (localMedia.getState().microphone === 'denied') {
      finish({ reason: 'microphone_denied' });
    } else if (!isFinished) {
      cleanups.push(platform.callAudio.startSession());
      await enqueueRequest(requestJoin);
    }
  }

  async function requestLeave(): Promise<void> {
    const { call, participantId } = current;
    if (call && participantId) {
      await socket.emitWithAck('call:leave', {
        callId: call.id,
        participantId,
      });
    }
  }

  store.setState({ current, ended: null });
  join().catch((error) => finish(getRefusalEnding(error)));

  return {
    localMedia,
    setMinimized: (isMinimized) => update({ isMinimized }),
    toggleSpeaker() {
      update({ isSpeakerOn: !current.isSpeakerOn });
      platform.callAudio.setSpeakerOn(current.isSpeakerOn);
    },
    async leave() {
      if (!isFinished) {
        const request = enqueueRequest(requestLeave);
        finish(null);
        await request.catch((error) => {
          // Without a connection, the lease expires and frees the slot instead.
          if (!isTransientError(error)) {
            logError('Leaving a call failed', error);
          }
        });
      }
    },
  };
}
