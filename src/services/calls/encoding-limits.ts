import type { EncodingLimits } from '@/platform/calls';

/** In bit/s, like the two below: what this device sends to all its peers together. */
const TOTAL_BITRATE = 1_900_000;
const AUDIO_BITRATE = 32_000;
const MAX_VIDEO_BITRATE = 1_500_000;

/** From a 720p camera, these give 720p, 480p, 360p and 240p. */
function getVideoFormat(
  peerCount: number,
): Omit<EncodingLimits['video'], 'maxBitrate'> {
  if (peerCount <= 1) {
    return { scaleResolutionDownBy: 1, maxFramerate: 30 };
  }
  if (peerCount === 2) {
    return { scaleResolutionDownBy: 1.5, maxFramerate: 30 };
  }
  if (peerCount <= 4) {
    return { scaleResolutionDownBy: 2, maxFramerate: 24 };
  }
  return { scaleResolutionDownBy: 3, maxFramerate: 15 };
}

/** Returns the limits of each connection in a mesh, where every peer gets its own copy. */
export function getEncodingLimits(peerCount: number): EncodingLimits {
  const videoBitrate = Math.floor(TOTAL_BITRATE / peerCount) - AUDIO_BITRATE;

  return {
    audio: { maxBitrate: AUDIO_BITRATE },
    video: {
      ...getVideoFormat(peerCount),
      maxBitrate: Math.min(videoBitrate, MAX_VIDEO_BITRATE),
    },
  };
}
