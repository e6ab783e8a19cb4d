import type {
  CallAudio,
  CameraFacing,
  EncodingLimits,
  IceCandidate,
  MediaTrack,
  MediaTracks,
  PeerConnection,
  PeerConnectionOptions,
  WebRtc,
} from '@/platform/calls';

interface MemoryTrack extends MediaTrack {
  facing?: CameraFacing;
}

export interface MemoryPeerConnection extends PeerConnection {
  /** Its callbacks let a test raise the connection's events. */
  options: PeerConnectionOptions;
  remoteSdp: string | null;
  candidates: IceCandidate[];
  localTracks: MediaTracks;
  encodingLimits: EncodingLimits | null;
  remoteAudioLevel: number;
  isClosed: boolean;
}

interface MemoryWebRtc extends WebRtc {
  openTracks: Set<MemoryTrack>;
  connections: MemoryPeerConnection[];
}

type CallSound = 'ringtone' | 'ringback' | 'session';

interface MemoryCallAudio extends CallAudio {
  activeSounds: Set<CallSound>;
  isSpeakerOn: boolean;
}

function createMemoryConnection(
  options: PeerConnectionOptions,
): MemoryPeerConnection {
  const remoteTracks = {
    audio: { kind: 'audio', enabled: true },
    video: { kind: 'video', enabled: true },
  };
  const connection: MemoryPeerConnection = {
    options,
    remoteSdp: null,
    candidates: [],
    localTracks: { audio: null, video: null },
    encodingLimits: null,
    remoteAudioLevel: 0,
    isClosed: false,

    createOffer: async () => 'local offer',
    async acceptOffer(sdp) {
      connection.remoteSdp = sdp;
      return 'local answer';
    },
    async acceptAnswer(sdp) {
      connection.remoteSdp = sdp;
    },
    async addCandidate(candidate) {
      if (connection.remoteSdp === null) {
        throw new Error('addCandidate requires a remote description');
      }
      connection.candidates.push(candidate);
    },
    setIceServers(iceServers) {
      connection.options = { ...options, iceServers };
    },
    async setLocalTracks(tracks) {
      connection.localTracks = tracks;
    },
    async setEncodingLimits(limits) {
      connection.encodingLimits = limits;
    },
    getRemoteTracks: () => remoteTracks,
    getRemoteAudioLevel: async () => connection.remoteAudioLevel,
    close() {
      connection.isClosed = true;
    },
  };

  return connection;
}

/** Records what the call logic asks for, and carries no media. */
export function createMemoryWebRtc(): MemoryWebRtc {
  const openTracks = new Set<MemoryTrack>();
  const connections: MemoryPeerConnection[] = [];

  async function openTrack(track: MemoryTrack): Promise<MediaTrack> {
    openTracks.add(track);
    return track;
  }

  return {
    openTracks,
    connections,
    openMicrophone: () => openTrack({ kind: 'audio', enabled: true }),
    openCamera: (facing) => openTrack({ kind: 'video', enabled: true, facing }),
    closeTrack: (track) => openTracks.delete(track),
    createPeerConnection(options) {
      const connection = createMemoryConnection(options);
      connections.push(connection);
      return connection;
    },
    playRemoteAudio: () => () => undefined,
    VideoView: () => null,
  };
}

export function createMemoryCallAudio(): MemoryCallAudio {
  const activeSounds = new Set<CallSound>();

  function startSound(sound: CallSound): () => void {
    activeSounds.add(sound);
    return () => activeSounds.delete(sound);
  }

  const callAudio: MemoryCallAudio = {
    activeSounds,
    isSpeakerOn: true,
    startRingtone: () => startSound('ringtone'),
    startRingback: () => startSound('ringback'),
    startSession: () => startSound('session'),
    setSpeakerOn(isOn) {
      callAudio.isSpeakerOn = isOn;
    },
  };

  return callAudio;
}
