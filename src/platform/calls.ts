import type { ComponentType } from 'react';

import type { Unsubscribe } from '@/utils/emitter';

export type CameraFacing = 'user' | 'environment';

/** The part of `MediaStreamTrack` that the call logic uses. */
export interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
}

export interface MediaTracks {
  audio: MediaTrack | null;
  video: MediaTrack | null;
}

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMLineIndex: number;
}

/** The fields of `RTCRtpEncodingParameters` to set on each sender. */
export interface EncodingLimits {
  audio: { maxBitrate: number };
  video: {
    maxBitrate: number;
    maxFramerate: number;
    scaleResolutionDownBy: number;
  };
}

export interface PeerConnectionOptions {
  iceServers: IceServer[];
  onCandidate(candidate: IceCandidate): void;
  onStateChange(state: RTCPeerConnectionState): void;
}

/**
 * One audio and one video stream in each direction. Changing a track needs no
 * negotiation. The caller awaits each operation before starting the next.
 */
export interface PeerConnection {
  /** Every offer after the first restarts ICE. */
  createOffer(): Promise<string>;
  /** Returns the answer's SDP. */
  acceptOffer(sdp: string): Promise<string>;
  acceptAnswer(sdp: string): Promise<void>;
  addCandidate(candidate: IceCandidate): Promise<void>;
  setIceServers(iceServers: IceServer[]): void;
  setLocalTracks(tracks: MediaTracks): Promise<void>;
  /** Call it after an offer or an answer has been accepted. */
  setEncodingLimits(limits: EncodingLimits): Promise<void>;
  getRemoteTracks(): MediaTracks;
  /** From 0 to 1. */
  getRemoteAudioLevel(): Promise<number>;
  close(): void;
}

export interface VideoViewProps {
  track: MediaTrack;
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
  /** Set it on a video that is drawn over another. */
  isOverlay?: boolean;
}

export interface WebRtc {
  openMicrophone(): Promise<MediaTrack>;
  openCamera(facing: CameraFacing): Promise<MediaTrack>;
  /** Releases the microphone or camera behind a local track. */
  closeTrack(track: MediaTrack): void;
  createPeerConnection(options: PeerConnectionOptions): PeerConnection;
  playRemoteAudio(track: MediaTrack): Unsubscribe;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}

/** Each `start` function returns the function that stops what it started. */
export interface CallAudio {
  /** Also vibrates, on a phone. */
  startRingtone(): Unsubscribe;
  /** The tone that a caller hears. */
  startRingback(): Unsubscribe;
  /** Routes audio to a headset, or else the speaker, and keeps it running in the background. */
  startSession(): Unsubscribe;
  setSpeakerOn(isOn: boolean): void;
}

export const CAMERA_CONSTRAINTS = { width: 1280, height: 720, frameRate: 30 };
