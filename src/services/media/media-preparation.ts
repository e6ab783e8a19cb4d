import type { MediaEncoder, PickedMedia } from '@/platform/media';
import {
  type ConversionContext,
  type ConvertedMedia,
  convertMedia,
  convertPhoto,
} from './media-conversion';
import { MediaError } from './media-error';
import type { MediaStaging } from './media-staging';
import type { PreparedMedia } from './types';
import { createTaskQueue } from '@/utils/task-queue';

/** Both methods delete the picked file, and reject with a `MediaError`. */
export interface MediaPreparation {
  prepareMedia(picked: PickedMedia): Promise<PreparedMedia>;
  /** Always produces a still JPEG, for profile photos and logos. */
  preparePhoto(picked: PickedMedia, maxEdgePx: number): Promise<PreparedMedia>;
}

type Convert = (context: ConversionContext) => Promise<ConvertedMedia>;

export function createMediaPreparation(
  encoder: MediaEncoder,
  staging: MediaStaging,
): MediaPreparation {
  // One conversion at a time: nine decoded photos do not fit in a phone's memory.
  const enqueueTask = createTaskQueue();

  async function runConversion(
    picked: PickedMedia,
    convert: Convert,
  ): Promise<PreparedMedia> {
    const temporaryUris = [picked.uri];

    try {
      const media = await convert({ encoder, staging, temporaryUris });

      return { id: crypto.randomUUID(), ...media };
    } catch (error) {
      if (error instanceof MediaError) {
        throw error;
      }
      throw new MediaError(
        `${picked.type}_conversion_failed`,
        `Cannot convert ${picked.uri}`,
        { cause: error },
      );
    } finally {
      temporaryUris.forEach((uri) => encoder.deleteTemporaryFile(uri));
    }
  }

  return {
    prepareMedia(picked) {
      const convert: Convert = (context) => convertMedia(context, picked);

      return enqueueTask(() => runConversion(picked, convert));
    },

    preparePhoto(picked, maxEdgePx) {
      const limit = { maxEdgePx, maxPixelCount: Infinity };
      const convert: Convert = (context) =>
        convertPhoto(context, picked.uri, limit);

      return enqueueTask(() => runConversion(picked, convert));
    },
  };
}
