import { partition } from 'es-toolkit';

import { MAX_MOMENT_ITEM_COUNT } from '@/config/moments';
import type { PickedMedia } from '@/platform/media';
import type { AccountContext } from '@/services/account/account-context';
import type { MediaService } from '@/services/media/media-service';
import type { PreparedMedia } from '@/services/media/types';
import { logError } from '@/utils/log-error';

import {
  createEmptyDraft,
  type DraftItem,
  type DraftStore,
  openDraftStore,
} from './draft-store';
import { submitDraft } from './draft-submission';
import { listMediaItems } from './moment-media';
import type { MomentUpdates } from './moment-updates';
import type { AudienceSelection, Moment } from './types';

/** The account's one draft. No method rejects: a failure is the state's `error`. */
export interface MomentDrafts {
  store: DraftStore['store'];
  setCaption(caption: string): Promise<void>;
  setSelection(selection: AudienceSelection): Promise<void>;
  /** Ignores the items past `MAX_MOMENT_ITEM_COUNT`. */
  addItems(pickedItems: PickedMedia[]): Promise<void>;
  moveItem(fromIndex: number, toIndex: number): Promise<void>;
  removeItem(mediaId: string): Promise<void>;
  discardDraft(): Promise<void>;
  /** Resolves to the new Moment, or to null if the draft remains. */
  publishDraft(selection: AudienceSelection): Promise<Moment | null>;
}

export async function openMomentDrafts(
  context: AccountContext,
  media: MediaService,
  updates: MomentUpdates,
): Promise<MomentDrafts> {
  const draftStore = await openDraftStore(context);
  const { store, getDraft, saveDraft } = draftStore;
  const stopController = new AbortController();
  context.onStop(() => stopController.abort());

  function reportError(error: unknown): void {
    store.setState({ error });
  }

  function deleteStagedFiles(mediaList: PreparedMedia[]): Promise<void> {
    return media.staging.deleteFiles(
      mediaList.flatMap(({ file, thumbnail }) => [file, thumbnail]),
    );
  }

  /** Runs an edit, unless the draft is being published. */
  async function editDraft(edit: () => Promise<unknown>): Promise<void> {
    if (!store.getState().isPublishing) {
      store.setState({ error: null });
      await edit().catch(reportError);
    }
  }

  async function addItem(picked: PickedMedia): Promise<void> {
    const draftId = getDraft().id;
    store.setState((state) => ({ preparingCount: state.preparingCount + 1 }));
    const prepared = await media.prepareMedia(picked).finally(() =>
      store.setState((state) => ({
        preparingCount: state.preparingCount - 1,
      })),
    );

    const isDiscarded = getDraft().id !== draftId;
    if (isDiscarded) {
      return deleteStagedFiles([prepared]);
    }

    const item: DraftItem = { media: prepared, ref: null, hasFailed: false };
    await saveDraft({ items: [...getDraft().items, item] });
  }

  async function clearDraft(): Promise<void> {
    const { items } = getDraft();
    await saveDraft(createEmptyDraft());
    await deleteStagedFiles(items.map((item) => item.media));
  }

  /** Spares the owner a download of the files that it just uploaded. */
  async function cacheStagedFiles(moment: Moment): Promise<void> {
    for (const [index, item] of listMediaItems(moment).entries()) {
      const staged = getDraft().items[index]?.media;
      if (staged) {
        await media.cache.addStagedFile(item.source, staged.file);
        await media.cache.addStagedFile(item.thumbnailSource, staged.thumbnail);
      }
    }
  }

  async function publishDraft(selection: AudienceSelection): Promise<Moment> {
    const items = getDraft().items.map((item) => ({
      ...item,
      hasFailed: false,
    }));
    await saveDraft({ selection, items });

    const { api } = context;
    const { signal } = stopController;
    const moment = await submitDraft({
      ...draftStore,
      api,
      media,
      selection,
      signal,
    });

    await cacheStagedFiles(moment).catch((error: unknown) => {
      logError(`Could not cache the media of Moment ${moment.id}`, error);
    });
    await updates.refreshNewMoment(moment.id);
    await clearDraft();

    return moment;
  }

  return {
    store,
    setCaption: (caption) => editDraft(() => saveDraft({ caption })),
    setSelection: (selection) => editDraft(() => saveDraft({ selection })),
    discardDraft: () => editDraft(clearDraft),

    addItems: (pickedItems) =>
      editDraft(() => {
        const { draft, preparingCount } = store.getState();
        const freeCount =
          MAX_MOMENT_ITEM_COUNT - draft.items.length - preparingCount;

        return Promise.all(
          pickedItems
            .slice(0, freeCount)
            .map((picked) => addItem(picked).catch(reportError)),
        );
      }),

    moveItem: (fromIndex, toIndex) =>
      editDraft(() => {
        const items = [...getDraft().items];
        items.splice(toIndex, 0, ...items.splice(fromIndex, 1));

        return saveDraft({ items });
      }),

    removeItem: (mediaId) =>
      editDraft(async () => {
        const [removedItems, items] = partition(
          getDraft().items,
          (item) => item.media.id === mediaId,
        );
        await saveDraft({ items });
        await deleteStagedFiles(removedItems.map((item) => item.media));
      }),

    async publishDraft(selection) {
      if (store.getState().isPublishing) {
        return null;
      }

      store.setState({ isPublishing: true, error: null });
      try {
        return await publishDraft(selection);
      } catch (error) {
        reportError(error);
        return null;
      } finally {
        store.setState({ isPublishing: false });
      }
    },
  };
}
