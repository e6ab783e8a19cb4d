import { createWebFileStore } from '@/platform/web/file-store';
import { webMediaEncoder } from '@/platform/web/media-encoder';
import { createMediaPreparation } from '@/services/media/media-preparation';
import { createMediaStaging } from '@/services/media/media-staging';
import type { PreparedMedia } from '@/services/media/types';

// Runs in the browser: the app's preparation over the real web platform.
const staging = createMediaStaging(createWebFileStore('pipeline-test'), 'user');
const preparation = createMediaPreparation(webMediaEncoder, staging);

async function prepareFile(fileName: string): Promise<PreparedMedia> {
  const response = await fetch(`files/${fileName}`);
  const blob = await response.blob();
  const type = blob.type.startsWith('video/') ? 'video' : 'photo';

  return preparation.prepareMedia({ uri: URL.createObjectURL(blob), type });
}

/** Decodes the staged image and returns its size, frame count and the color of its top right corner. */
async function inspectImage({ file }: PreparedMedia) {
  const data = await staging.readBytes(file);
  const decoder = new ImageDecoder({ data, type: file.mimeType });
  await decoder.tracks.ready;
  const { image } = await decoder.decode();

  const context = new OffscreenCanvas(1, 1).getContext('2d');
  context?.drawImage(image, 1 - image.displayWidth, 0);
  const [red = 0, , blue = 0] = context?.getImageData(0, 0, 1, 1).data ?? [];

  return {
    width: image.displayWidth,
    height: image.displayHeight,
    frameCount: decoder.tracks.selectedTrack?.frameCount,
    topRightColor: red > blue ? 'red' : 'blue',
  };
}

async function readAsLatin1({ file, thumbnail }: PreparedMedia) {
  const decoder = new TextDecoder('latin1');

  return (
    decoder.decode(await staging.readBytes(file)) +
    decoder.decode(await staging.readBytes(thumbnail))
  );
}

const pipeline = { prepareFile, inspectImage, readAsLatin1 };

declare global {
  interface Window {
    pipeline: typeof pipeline;
  }
}

window.pipeline = pipeline;
