import { MAX_MEDIA_CACHE_SIZE_BYTES } from '@/config/media';
import type { AccountContext } from '@/services/account/account-context';
import { logError } from '@/utils/log-error';

import { createMediaCache, type MediaCache } from './media-cache';
import {
  createMediaPreparation,
  type MediaPreparation,
} from './media-preparation';
import { createMediaStaging, type MediaStaging } from './media-staging';
import { createMediaTransfer, type MediaTransfer } from './media-transfer';
import type { MediaSource } from './types';

export interface MediaService extends MediaPreparation {
  staging: MediaStaging;
  cache: MediaCache;
  uploadMedia: MediaTransfer['uploadMedia'];
  getUri(source: MediaSource): Promise<string>;
}

export async function startMedia(
  context: AccountContext,
): Promise<MediaService> {
  const { encoder, stagingStore, cacheStore } = context.platform.media;
  const staging = createMediaStaging(stagingStore, context.userId);
  const { uploadMedia, downloadFile } = createMediaTransfer(context, staging);
  const cache = createMediaCache({
    store: cacheStore,
    staging,
    downloadFile,
    maxSizeBytes: MAX_MEDIA_CACHE_SIZE_BYTES,
  });

  // The app can be killed between staging a file and saving its draft.
  await staging.deleteOrphanedFiles(context.storage).catch((error: unknown) => {
    logError('Could not delete orphaned staged files', error);
  });

  context.onSignOut(async () => {
    await cache.clear();

    // A phone keeps its drafts and send queue for the next sign-in; a desktop has none.
    if (context.platform.device.type === 'desktop') {
      const stagedFiles = await stagingStore.listFiles();
      await stagingStore.deleteFiles(stagedFiles.map((file) => file.name));
    }
  });

  return {
    ...createMediaPreparation(encoder, staging),
    staging,
    cache,
    uploadMedia,
    getUri: (source) =>
      source.kind === 'staged'
        ? staging.getUri(source.file)
        : cache.getUri(source),
  };
}
