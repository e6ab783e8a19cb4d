import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  type InputVideoTrack,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  QUALITY_MEDIUM,
  VideoSampleSink,
  WEBM,
} from 'mediabunny';

import { MAX_VIDEO_EDGE_PX, MIME_TYPES } from '@/config/media';
import { readBlob } from './read-blob';
import { fitImageSize, type ImageSize } from '@/utils/image-size';

async function openVideo(
  uri: string,
): Promise<{ input: Input; track: InputVideoTrack }> {
  const input = new Input({
    source: new BlobSource(await readBlob(uri)),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });

  const track = await input.getPrimaryVideoTrack();
  if (!track) {
    throw new Error(`${uri} has no video track`);
  }

  return { input, track };
}

async function getDisplaySize(track: InputVideoTrack): Promise<ImageSize> {
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
  };
}

/** H.264 encoders require even dimensions. */
function roundToEven(value: number): number {
  return 2 * Math.round(value / 2);
}

export async function readVideoMetadata(
  uri: string,
): Promise<ImageSize & { durationMs: number }> {
  const { input, track } = await openVideo(uri);
  const durationSeconds = await input.computeDuration();

  return {
    ...(await getDisplaySize(track)),
    durationMs: Math.round(durationSeconds * 1000),
  };
}

export async function encodeVideo(uri: string): Promise<string> {
  const { input, track } = await openVideo(uri);
  const { width, height } = fitImageSize(await getDisplaySize(track), {
    maxEdgePx: MAX_VIDEO_EDGE_PX,
    maxPixelCount: Infinity,
  });

  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input,
    output: new Output({ format: new Mp4OutputFormat(), target }),
    tracks: 'primary',
    video: {
      codec: 'avc',
      width: roundToEven(width),
      height: roundToEven(height),
      fit: 'fill',
      quality: QUALITY_MEDIUM,
    },
    // By default the input's tags are copied, and they hold the location.
    tags: {},
    showWarnings: false,
  });

  // The conversion would otherwise succeed without the track that it cannot convert.
  const [discardedTrack] = conversion.discardedTracks.filter(
    ({ reason }) => reason !== 'discarded_by_user',
  );
  if (discardedTrack) {
    throw new Error(
      `Cannot convert the ${discardedTrack.track.type} track: ${discardedTrack.reason}`,
    );
  }

  await conversion.execute();
  if (!target.buffer) {
    throw new Error(`Converting ${uri} produced no output`);
  }

  return URL.createObjectURL(
    new Blob([target.buffer], { type: MIME_TYPES.video }),
  );
}

export async function extractVideoFrame(uri: string): Promise<string> {
  const { track } = await openVideo(uri);
  const timestamp = await track.getFirstTimestamp();
  const sample = await new VideoSampleSink(track).getSample(timestamp);

  const { width, height } = await getDisplaySize(track);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!sample || !context) {
    throw new Error(`Cannot draw the frame of ${uri} at ${timestamp} s`);
  }

  sample.draw(context, 0, 0, width, height);
  sample.close();

  return URL.createObjectURL(await context.canvas.convertToBlob());
}
