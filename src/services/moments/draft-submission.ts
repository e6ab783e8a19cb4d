import type { AccountContext } from '@/services/account/account-context';
import { hasErrorCode } from '@/services/api/api-error';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { MediaService } from '@/services/media/media-service';

import type { DraftItem, DraftStore } from './draft-store';
import type { AudienceSelection, Moment } from './types';

export interface Submission extends DraftStore {
  api: AccountContext['api'];
  media: MediaService;
  selection: AudienceSelection;
  signal: AbortSignal;
}

function saveItem(
  { getDraft, saveDraft }: DraftStore,
  changedItem: DraftItem,
): Promise<void> {
  return saveDraft({
    items: getDraft().items.map((item) =>
      item.media.id === changedItem.media.id ? changedItem : item,
    ),
  });
}

async function uploadItem(
  submission: Submission,
  item: DraftItem,
): Promise<void> {
  const { media, store, signal } = submission;
  const { id: mediaId, file, thumbnail, placeholder } = item.media;

  function onProgress(progress: number): void {
    store.setState({ activeUpload: { mediaId, progress } });
  }

  try {
    onProgress(0);
    const { ref } = await media.uploadMedia(
      { purpose: 'moment', file, thumbnail, placeholder },
      { onProgress, signal },
    );
    await saveItem(submission, { ...item, ref, hasFailed: false });
  } catch (error) {
    await saveItem(submission, { ...item, hasFailed: true });
    throw error;
  } finally {
    store.setState({ activeUpload: null });
  }
}

/** Tries every item without a ref, then rejects with the first failure. */
async function uploadMissingItems(submission: Submission): Promise<void> {
  const missingItems = submission
    .getDraft()
    .items.filter(({ ref }) => ref === null);
  const errors: unknown[] = [];

  for (const item of missingItems) {
    await uploadItem(submission, item).catch((error) => errors.push(error));
  }

  if (errors.length > 0) {
    throw errors[0];
  }
}

function buildRequestBody({
  getDraft,
  selection,
}: Submission): Schemas['CreateMomentRequest'] {
  const { id, caption, items } = getDraft();

  return {
    id,
    caption: caption.trim() || undefined,
    mediaRefs: items.flatMap((item) => item.ref ?? []),
    ...selection,
  };
}

/**
 * A request whose response was lost may have created the Moment. Repeating its
 * id after an edit would keep the earlier content and audience, so it is deleted.
 */
async function withdrawOutdatedRequest(submission: Submission): Promise<void> {
  const { id, submittedBody } = submission.getDraft();
  const body = JSON.stringify(buildRequestBody(submission));
  if (submittedBody === null || submittedBody === body) {
    return;
  }

  try {
    await submission.api.POST('/moments/delete', { body: { momentIds: [id] } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
  await submission.saveDraft({ id: crypto.randomUUID(), submittedBody: null });
}

async function createMoment(submission: Submission): Promise<Moment> {
  await uploadMissingItems(submission);
  await withdrawOutdatedRequest(submission);

  const body = buildRequestBody(submission);
  await submission.saveDraft({ submittedBody: JSON.stringify(body) });

  return unwrapResponse(
    submission.api.POST('/moments', { body, signal: submission.signal }),
  );
}

/** Uploads what is missing, uploads that the server has since discarded included, and creates the Moment. */
export async function submitDraft(submission: Submission): Promise<Moment> {
  try {
    return await createMoment(submission);
  } catch (error) {
    if (!hasErrorCode(error, 'media_unavailable')) {
      throw error;
    }

    const expiredRefs = new Set<string | null>(error.details.mediaRefs);
    const items = submission
      .getDraft()
      .items.map((item) =>
        expiredRefs.has(item.ref) ? { ...item, ref: null } : item,
      );
    await submission.saveDraft({ items, submittedBody: null });

    return createMoment(submission);
  }
}
