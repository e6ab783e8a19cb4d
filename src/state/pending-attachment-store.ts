import { createStore, type StoreApi } from 'zustand';

import type { PickedMedia } from '@/platform/media';
import type { MediaService } from '@/services/media/media-service';
import type { PreparedMedia } from '@/services/media/types';
import { logError } from '@/utils/log-error';

export interface PendingAttachment {
  key: string;
  /** Null while the item is being compressed. */
  media: PreparedMedia | null;
}

export interface PendingAttachments {
  attachments: PendingAttachment[];
  addItems: (items: PickedMedia[]) => void;
  discardItem: (key: string) => void;
  discardAll: () => void;
  /** Empties the list. The caller then owns the staged files. */
  takeAll: () => PreparedMedia[];
}

/** `onError` receives the failure of an item that could not be prepared. */
export function createPendingAttachmentStore(
  mediaService: MediaService,
  onError: (error: unknown) => void,
): StoreApi<PendingAttachments> {
  function deleteStagedFiles({ file, thumbnail }: PreparedMedia): void {
    mediaService.staging
      .deleteFiles([file, thumbnail])
      .catch((error: unknown) => {
        logError(`Could not delete staged file ${file.name}`, error);
      });
  }

  return createStore((set, get) => {
    function findAttachment(key: string): PendingAttachment | undefined {
      return get().attachments.find((attachment) => attachment.key === key);
    }

    function discardItem(key: string): void {
      const media = findAttachment(key)?.media;

      if (media) {
        deleteStagedFiles(media);
      }

      set({
        attachments: get().attachments.filter((item) => item.key !== key),
      });
    }

    function storePreparedMedia(key: string, media: PreparedMedia): void {
      // The user removed the item while it was being compressed.
      if (!findAttachment(key)) {
        deleteStagedFiles(media);
        return;
      }

      set({
        attachments: get().attachments.map((item) =>
          item.key === key ? { key, media } : item,
        ),
      });
    }

    function addItem(item: PickedMedia): void {
      const key = crypto.randomUUID();

      set({ attachments: [...get().attachments, { key, media: null }] });
      mediaService.prepareMedia(item).then(
        (media) => storePreparedMedia(key, media),
        (error: unknown) => {
          discardItem(key);
          onError(error);
        },
      );
    }

    return {
      attachments: [],
      addItems: (items) => items.forEach(addItem),
      discardItem,
      discardAll: () =>
        get().attachments.forEach(({ key }) => discardItem(key)),
      takeAll() {
        const { attachments } = get();

        set({ attachments: [] });

        return attachments.flatMap(({ media }) => media ?? []);
      },
    };
  });
}
