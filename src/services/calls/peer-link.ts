import type {
  EncodingLimits,
  IceCandidate,
  IceServer,
  MediaTracks,
  WebRtc,
} from '@/platform/calls';
import type { Schemas } from '@/services/api/types';
import type { PeerState } from '@/state/call-store';
import type { Unsubscribe } from '@/utils/emitter';
import { logError } from '@/utils/log-error';
import { createTaskQueue } from '@/utils/task-queue';

import type { DescriptionSigner } from './description-signer';

/** An offer that has not led to a connection by then is replaced. */
const OFFER_TIMEOUT_MS = 10_000;
/** A disconnected connection often recovers by itself within this time. */
const RECOVERY_TIMEOUT_MS = 2_000;

export type Signal = Pick<Schemas['CallSignal'], 'offerNumber' | 'content'>;

export interface PeerLinkOptions {
  webRtc: WebRtc;
  signer: DescriptionSigner;
  /** Only one side of a link ever offers, so two offers never collide. */
  isOfferer: boolean;
  getIceServers(): IceServer[];
  getLocalTracks(): MediaTracks;
  getEncodingLimits(): EncodingLimits;
  sendSignal(signal: Signal): void;
  onChange(state: PeerState): void;
}

/** The connection to one participant, with its negotiation and recovery. */
export interface PeerLink {
  receiveSignal(signal: Signal): void;
  updateLocalTracks(): void;
  updateEncodingLimits(): void;
  /** Offers at once, if this side is the offerer and the link is not connected. */
  reconnect(): void;
  getAudioLevel(): Promise<number>;
  close(): void;
}

export function createPeerLink(options: PeerLinkOptions): PeerLink {
  const { webRtc, signer, isOfferer, sendSignal } = options;
  const enqueueTask = createTaskQueue();
  let state: PeerState = { status: 'connecting', videoTrack: null };
  let offerNumber = 0;
  /** The offer number of the remote description in effect. */
  let negotiatedNumber = 0;
  let pendingCandidates: (IceCandidate & { offerNumber: number })[] = [];
  let offerTimer: ReturnType<typeof setTimeout> | undefined;
  let stopAudio: Unsubscribe | undefined;
  let isClosed = false;

  const connection = webRtc.createPeerConnection({
    iceServers: options.getIceServers(),
    onCandidate: (candidate) =>
      sendSignal({ offerNumber, content: { type: 'candidate', ...candidate } }),
    onStateChange: handleStateChange,
  });

  function runStep(step: () => Promise<void>): void {
    enqueueTask(async () => (isClosed ? undefined : step())).catch((error) => {
      if (!isClosed) {
        logError('A call connection step failed', error);
      }
    });
  }

  function updateState(changes: Partial<PeerState>): void {
    state = { ...state, ...changes };
    if (!isClosed) {
      options.onChange(state);
    }
  }

  function scheduleOffer(delayMs: number): void {
    clearTimeout(offerTimer);
    if (isOfferer && !isClosed) {
      offerTimer = setTimeout(reconnect, delayMs);
    }
  }

  function handleStateChange(connectionState: RTCPeerConnectionState): void {
    if (connectionState === 'connected') {
      clearTimeout(offerTimer);
      updateState({ status: 'connected' });
    } else if (connectionState === 'disconnected') {
      updateState({ status: 'reconnecting' });
      scheduleOffer(RECOVERY_TIMEOUT_MS);
    } else if (connectionState === 'failed') {
      updateState({ status: 'reconnecting' });
      reconnect();
    }
  }

  function startNegotiation(number: number): void {
    if (offerNumber > 0) {
      connection.setIceServers(options.getIceServers());
    }
    offerNumber = number;
  }

  async function sendDescription(
    type: 'offer' | 'answer',
    sdp: string,
  ): Promise<void> {
    const signature = await signer.sign(type, sdp);
    sendSignal({ offerNumber, content: { type, sdp, signature } });
  }

  function reconnect(): void {
    if (isOfferer && state.status !== 'connected') {
      scheduleOffer(OFFER_TIMEOUT_MS);
      runStep(async () => {
        startNegotiation(offerNumber + 1);
        await sendDescription('offer', await connection.createOffer());
      });
    }
  }

  /** A candidate can only be added after the description that it belongs to. */
  function addPendingCandidates(): void {
    for (const { offerNumber: number, ...candidate } of pendingCandidates) {
      if (number === negotiatedNumber) {
        runStep(() => connection.addCandidate(candidate));
      }
    }
    pendingCandidates = pendingCandidates.filter(
      (candidate) => candidate.offerNumber > negotiatedNumber,
    );
  }

  function updateEncodingLimits(): void {
    if (negotiatedNumber > 0) {
      runStep(() => connection.setEncodingLimits(options.getEncodingLimits()));
    }
  }

  function finishNegotiation(): void {
    negotiatedNumber = offerNumber;
    addPendingCandidates();
    updateEncodingLimits();

    const { audio, video } = connection.getRemoteTracks();
    if (audio && !isClosed) {
      stopAudio ??= webRtc.playRemoteAudio(audio);
    }
    updateState({ videoTrack: video });
  }

  async function applySignal(signal: Signal): Promise<void> {
    const { content } = signal;
    const isNewOffer = !isOfferer && signal.offerNumber > offerNumber;
    const isAwaitedAnswer =
      signal.offerNumber === offerNumber && negotiatedNumber < offerNumber;

    if (content.type === 'candidate') {
      const { candidate, sdpMLineIndex } = content;
      pendingCandidates.push({
        candidate,
        sdpMLineIndex,
        offerNumber: signal.offerNumber,
      });
      addPendingCandidates();
    } else if (content.type === 'offer' && isNewOffer) {
      await signer.verify('offer', content.sdp, content.signature);
      startNegotiation(signal.offerNumber);
      await sendDescription(
        'answer',
        await connection.acceptOffer(content.sdp),
      );
      finishNegotiation();
    } else if (content.type === 'answer' && isAwaitedAnswer) {
      await signer.verify('answer', content.sdp, content.signature);
      await connection.acceptAnswer(content.sdp);
      finishNegotiation();
    }
  }

  function updateLocalTracks(): void {
    runStep(() => connection.setLocalTracks(options.getLocalTracks()));
  }

  updateLocalTracks();
  reconnect();

  return {
    receiveSignal: (signal) => runStep(() => applySignal(signal)),
    updateLocalTracks,
    updateEncodingLimits,
    reconnect,
    getAudioLevel: async () =>
      state.status === 'connected' ? connection.getRemoteAudioLevel() : 0,
    close() {
      isClosed = true;
      clearTimeout(offerTimer);
      stopAudio?.();
      connection.close();
    },
  };
}
