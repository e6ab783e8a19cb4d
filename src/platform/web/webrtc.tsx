import { type ReactElement, useEffect, useRef } from 'react';

import { logError } from '@/utils/log-error';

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

function requireBrowserTrack(track: MediaTrack | undefined): MediaStreamTrack {
  if (!(track instanceof MediaStreamTrack)) {
    throw new TypeError('track is not a MediaStreamTrack');
  }
  return track;
}

async function openTrack(
  constraints: MediaStreamConstraints,
): Promise<MediaTrack> {
  const stream = await navigator.mediaDevices.getUserMedia(constraints);
  return requireBrowserTrack(stream.getTracks()[0]);
}

function VideoView({ track, fit, isMirrored }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = new MediaStream([
        requireBrowserTrack(track),
      ]);
    }
  }, [track]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: fit,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

export const webWebRtc: WebRtc = {
  openMicrophone: () => openTrack({ audio: true }),
  openCamera: (facingMode) =>
    openTrack({ video: { ...CAMERA_CONSTRAINTS, facingMode } }),
  closeTrack: (track) => requireBrowserTrack(track).stop(),

  createPeerConnection(options) {
    const connection = new RTCPeerConnection(
      createConfiguration(options.iceServers),
    );
    connection.addEventListener('icecandidate', ({ candidate }) =>
      reportCandidate(options, candidate),
    );
    connection.addEventListener('connectionstatechange', () =>
      options.onStateChange(connection.connectionState),
    );

    return wrapPeerConnection(connection, new MediaStream());
  },

  // The element is outside the page, so that the sound continues in a minimized call.
  playRemoteAudio(track) {
    const audio = new Audio();
    audio.srcObject = new MediaStream([requireBrowserTrack(track)]);
    audio.play().catch((error) => logError('Remote audio did not play', error));

    return () => {
      audio.srcObject = null;
    };
  },

  VideoView,
};
