import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CameraFacing, MediaTrack } from '@/platform/calls';
import type { Schemas } from '@/services/api/types';

export type Call = Schemas['Call'];
export type CallParticipant = Schemas['CallParticipant'];

/** `unavailable`: the device is missing, or another app holds it. */
export type CaptureStatus = 'on' | 'off' | 'denied' | 'unavailable';

export interface LocalMediaState {
  microphone: CaptureStatus;
  camera: CaptureStatus;
  facing: CameraFacing;
  videoTrack: MediaTrack | null;
}

export interface PeerState {
  status: 'connecting' | 'connected' | 'reconnecting';
  videoTrack: MediaTrack | null;
}

/** The call that this device is joining or is in. */
export interface CurrentCall {
  conversationId: string;
  /** Null until the server has admitted this device, like `participantId`. */
  call: Call | null;
  participantId: string | null;
  /** When the call was answered, on this device's clock. */
  answeredAtMs: number | null;
  localMedia: LocalMediaState;
  /** By participant id. */
  peers: Record<string, PeerState>;
  activeSpeakerId: string | null;
  isSocketConnected: boolean;
  isSpeakerOn: boolean;
  isMinimized: boolean;
}

export type CallEnding =
  | { reason: 'missed' | 'declined' | 'busy' }
  | { reason: 'full' | 'moved' | 'dropped' | 'microphone_denied' }
  | { reason: 'failed'; error: unknown };

export interface CallTarget {
  conversationId: string;
  /** Joins only this call. Without it, a call is started unless one is live. */
  callId?: string;
}

/** `target` is what another attempt would join. */
export type EndedCall = CallEnding & { target: CallTarget };

export interface CallsState {
  /** The newest snapshot of each call that was announced while connected. */
  calls: Record<string, Call>;
  /** The call for which this device rings. */
  incomingCallId: string | null;
  current: CurrentCall | null;
  /** Why the last call ended, until the user has seen it. */
  ended: EndedCall | null;
}

export type CallStore = StoreApi<CallsState>;

export function createCallStore(): CallStore {
  return createStore<CallsState>(() => ({
    calls: {},
    incomingCallId: null,
    current: null,
    ended: null,
  }));
}
