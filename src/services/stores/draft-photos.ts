import type { PickedMedia } from '@/platform/media';
import type { MediaService } from '@/services/media/media-service';
import type {
  MediaSource,
  PreparedMedia,
  StagedFile,
} from '@/services/media/types';

import { toStoreImageSource } from './store-media';

const MAX_EDGE_PX = { store_logo: 720, product_photo: 1600 };

export type PhotoPurpose = keyof typeof MAX_EDGE_PX;

/** A photo in a form. `id` is the media ref, unless the photo is still `staged` on the device. */
export interface DraftPhoto {
  id: string;
  source: MediaSource;
  staged?: PreparedMedia;
}

/** The new photos of one form. */
export interface PhotoDrafts {
  preparePhoto(picked: PickedMedia): Promise<DraftPhoto>;
  /** Returns the media ref. A photo is uploaded once, however often the form is submitted. */
  uploadPhoto(photo: DraftPhoto): Promise<string>;
  deleteStagedFiles(): Promise<void>;
}

export function toDraftPhoto(ref: string, url: string): DraftPhoto {
  return { id: ref, source: toStoreImageSource(url) };
}

export function createPhotoDrafts(
  media: MediaService,
  purpose: PhotoPurpose,
): PhotoDrafts {
  const stagedFiles: StagedFile[] = [];
  const uploadedRefs = new Map<string, string>();

  async function uploadStagedPhoto({
    id,
    file,
    thumbnail,
  }: PreparedMedia): Promise<string> {
    const { ref } = await media.uploadMedia(
      purpose === 'store_logo'
        ? { purpose, file }
        : { purpose, file, thumbnail },
    );
    uploadedRefs.set(id, ref);

    return ref;
  }

  return {
    async preparePhoto(picked) {
      const staged = await media.preparePhoto(picked, MAX_EDGE_PX[purpose]);
      stagedFiles.push(staged.file, staged.thumbnail);

      return {
        id: staged.id,
        source: { kind: 'staged', file: staged.thumbnail },
        staged,
      };
    },
    async uploadPhoto({ id, staged }) {
      return staged ? (uploadedRefs.get(id) ?? uploadStagedPhoto(staged)) : id;
    },
    deleteStagedFiles: () => media.staging.deleteFiles(stagedFiles.splice(0)),
  };
}
