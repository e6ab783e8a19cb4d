import type { AccountContext } from '@/services/account/account-context';
import type { MediaService } from '@/services/media/media-service';

import { type MomentCache, openMomentCache } from './moment-cache';
import { type MomentDrafts, openMomentDrafts } from './moment-drafts';
import { createMomentSync, type MomentSync } from './moment-sync';
import { type MomentUpdates, startMomentUpdates } from './moment-updates';
import { startThumbnailPrefetch } from './thumbnail-prefetch';

export interface MomentService {
  cache: MomentCache;
  sync: MomentSync;
  updates: MomentUpdates;
  drafts: MomentDrafts;
}

export async function startMoments(
  context: AccountContext,
  media: MediaService,
): Promise<MomentService> {
  const cache = await openMomentCache(context, media);
  const sync = createMomentSync(context, cache);
  const updates = startMomentUpdates(context, cache, sync);
  const drafts = await openMomentDrafts(context, media, updates);
  startThumbnailPrefetch(context, cache, media);

  return { cache, sync, updates, drafts };
}
