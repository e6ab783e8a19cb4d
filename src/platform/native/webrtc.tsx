import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  mediaDevices,
  MediaStream,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';

import {
  CAMERA_CONSTRAINTS,
  type MediaTrack,
  type VideoViewProps,
  type WebRtc,
} from '../calls';
import {
  createConfiguration,
  reportCandidate,
  wrapPeerConnection,
} from '../peer-connection';

type Constraints = Parameters<typeof mediaDevices.getUserMedia>[0];

/** `RTCView` shows streams, not tracks. Each video track has one until it is released. */
const streamsByTrack = new WeakMap<MediaTrack, MediaStream>();

async function openTrack(constraints: Constraints): Promise<MediaTrack> {
  const stream = await mediaDevices.getUserMedia(constraints);
  const [track] = stream.getTracks();
  if (!track) {
    throw new Error('getUserMedia returned a stream with no track');
  }

  streamsByTrack.set(track, stream);
  return track;
}

function VideoView({
  track,
  fit,
  isMirrored,
  isOverlay,
}: VideoViewProps): ReactElement {
  return (
    <RTCView
      streamURL={streamsByTrack.get(track)?.toURL()}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeWebRtc: WebRtc = {
  openMicrophone: () => openTrack({ audio: true }),
  openCamera: (facingMode) =>
    openTrack({ video: { ...CAMERA_CONSTRAINTS, facingMode } }),
  // `track.stop()` would only disable the track, and keep the device open.
  closeTrack: (track) => streamsByTrack.get(track)?.release(),

  createPeerConnection(options) {
    const connection = new RTCPeerConnection(
      createConfiguration(options.iceServers),
    );
    const localStream = new MediaStream();
    const remoteStream = new MediaStream();

    connection.addEventListener('icecandidate', ({ candidate }) =>
      reportCandidate(options, candidate),
    );
    connection.addEventListener('connectionstatechange', () =>
      options.onStateChange(connection.connectionState),
    );
    connection.addEventListener('track', ({ track }) => {
      if (track?.kind === 'video') {
        remoteStream.addTrack(track);
        streamsByTrack.set(track, remoteStream);
      }
    });

    return {
      ...wrapPeerConnection(connection, localStream),
      close() {
        localStream.release();
        remoteStream.release();
        connection.close();
      },
    };
  },

  // The native engine plays every remote audio track by itself.
  playRemoteAudio: () => () => undefined,

  VideoView,
};
