import type { MediaEncoder, PickedMedia } from '@/platform/media';
import {
  type ConversionContext,
  type ConvertedMedia,
  convertMedia,
  convertPhoto,
} from '@/services/media/media-conversion';
import { MediaError } from '@/services/media/media-error';
import type { MediaStaging } from '@/services/media/media-staging';
import type { PreparedMedia } from '@/services/media/types';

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
  let previousConversion: Promise<unknown> = Promise.resolve();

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

  /** Runs one conversion at a time: nine decoded photos do not fit in a phone's memory. */
  function enqueueConversion(
    picked: PickedMedia,
    convert: Convert,
  ): Promise<PreparedMedia> {
    const conversion = previousConversion.then(() =>
      runConversion(picked, convert),
    );
    previousConversion = Promise.allSettled([conversion]);

    return conversion;
  }

  return {
    prepareMedia: (picked) =>
      enqueueConversion(picked, (context) => convertMedia(context, picked)),

    preparePhoto: (picked, maxEdgePx) =>
      enqueueConversion(picked, (context) =>
        convertPhoto(context, picked.uri, {
          maxEdgePx,
          maxPixelCount: Infinity,
        }),
      ),
  };
}
