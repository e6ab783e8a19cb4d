import type {
  IceCandidate,
  IceServer,
  MediaTrack,
  MediaTracks,
  PeerConnection,
  PeerConnectionOptions,
} from './calls';

const TRACK_KINDS = ['audio', 'video'] as const;

type TrackKind = (typeof TRACK_KINDS)[number];

interface Configuration {
  bundlePolicy: 'max-bundle';
  iceServers: IceServer[];
}

interface Description {
  type: 'offer' | 'answer';
  sdp: string;
}

interface StatsReport {
  forEach(visit: (stats: { type: string; audioLevel?: number }) => void): void;
}

interface Transceiver {
  direction: string;
  sender: {
    replaceTrack(track: MediaTrack | null): Promise<void>;
    getParameters(): { encodings: object[] };
    setParameters(parameters: { encodings: object[] }): Promise<void>;
  };
  receiver: { track: MediaTrack | null; getStats(): Promise<StatsReport> };
}

/** The part of `RTCPeerConnection` that browsers and react-native-webrtc share. */
interface StandardConnection<Stream> {
  readonly localDescription: { sdp: string } | null;
  addTrack(track: MediaTrack, stream: Stream): unknown;
  addTransceiver(kind: TrackKind, options: { streams: Stream[] }): unknown;
  getTransceivers(): Transceiver[];
  restartIce(): void;
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  setConfiguration(configuration: Configuration): void;
  close(): void;
}

export function createConfiguration(iceServers: IceServer[]): Configuration {
  return { bundlePolicy: 'max-bundle', iceServers };
}

/** Reports the candidate of an `icecandidate` event, unless the event marks the end of gathering. */
export function reportCandidate(
  { onCandidate }: PeerConnectionOptions,
  candidate: { candidate: string; sdpMLineIndex?: number | null } | null,
): void {
  if (candidate?.candidate) {
    onCandidate({
      candidate: candidate.candidate,
      sdpMLineIndex: candidate.sdpMLineIndex ?? 0,
    });
  }
}

/** `stream` groups the local tracks, so that the peer plays them in sync. */
export function wrapPeerConnection<Stream>(
  connection: StandardConnection<Stream>,
  stream: Stream,
): PeerConnection {
  let localTracks: MediaTracks = { audio: null, video: null };

  function findTransceiver(kind: TrackKind): Transceiver | undefined {
    return connection
      .getTransceivers()
      .find(({ receiver }) => receiver.track?.kind === kind);
  }

  function addMissingTracks(): void {
    for (const kind of TRACK_KINDS) {
      const track = localTracks[kind];
      if (track && !findTransceiver(kind)) {
        connection.addTrack(track, stream);
      }
    }
  }

  async function createLocalDescription(): Promise<string> {
    await connection.setLocalDescription();
    if (!connection.localDescription) {
      throw new Error('setLocalDescription produced no description');
    }
    return connection.localDescription.sdp;
  }

  return {
    createOffer() {
      if (connection.localDescription) {
        connection.restartIce();
      }
      addMissingTracks();
      for (const kind of TRACK_KINDS) {
        if (!findTransceiver(kind)) {
          connection.addTransceiver(kind, { streams: [stream] });
        }
      }
      return createLocalDescription();
    },

    async acceptOffer(sdp) {
      addMissingTracks();
      await connection.setRemoteDescription({ type: 'offer', sdp });
      // A device that is off now can then start sending without another offer.
      for (const transceiver of connection.getTransceivers()) {
        transceiver.direction = 'sendrecv';
      }
      return createLocalDescription();
    },

    acceptAnswer: (sdp) =>
      connection.setRemoteDescription({ type: 'answer', sdp }),

    addCandidate: (candidate) => connection.addIceCandidate(candidate),

    setIceServers: (iceServers) =>
      connection.setConfiguration(createConfiguration(iceServers)),

    async setLocalTracks(tracks) {
      localTracks = tracks;
      for (const kind of TRACK_KINDS) {
        await findTransceiver(kind)?.sender.replaceTrack(tracks[kind]);
      }
    },

    async setEncodingLimits(limits) {
      for (const kind of TRACK_KINDS) {
        const sender = findTransceiver(kind)?.sender;
        if (sender) {
          const parameters = sender.getParameters();
          for (const encoding of parameters.encodings) {
            Object.assign(encoding, limits[kind]);
          }
          await sender.setParameters(parameters);
        }
      }
    },

    getRemoteTracks: () => ({
      audio: findTransceiver('audio')?.receiver.track ?? null,
      video: findTransceiver('video')?.receiver.track ?? null,
    }),

    async getRemoteAudioLevel() {
      const report = await findTransceiver('audio')?.receiver.getStats();
      let audioLevel = 0;
      report?.forEach((stats) => {
        if (stats.type === 'inbound-rtp') {
          audioLevel = stats.audioLevel ?? 0;
        }
      });
      return audioLevel;
    },

    close: () => connection.close(),
  };
}
