import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountContext } from '@/services/account/account-context';
import type { PreparedMedia } from '@/services/media/types';

import type { AudienceSelection } from './types';

const STORAGE_KEY = 'moments/draft';

export interface DraftItem {
  media: PreparedMedia;
  /** Set once the item is uploaded. */
  ref: string | null;
  hasFailed: boolean;
}

export interface MomentDraft {
  /** Becomes the Moment's id, so that a repeated request creates no second Moment. */
  id: string;
  caption: string;
  items: DraftItem[];
  /** Null until the user chooses one or shares with the default. */
  selection: AudienceSelection | null;
  /** The body of a request that the server may have applied, as JSON. */
  submittedBody: string | null;
}

export interface DraftState {
  draft: MomentDraft;
  /** The number of picked items that are being compressed. */
  preparingCount: number;
  isPublishing: boolean;
  activeUpload: { mediaId: string; progress: number } | null;
  error: unknown;
}

export interface DraftStore {
  store: StoreApi<DraftState>;
  getDraft(): MomentDraft;
  /** Applies `changes` at once, and resolves when they are stored. */
  saveDraft(changes: Partial<MomentDraft>): Promise<void>;
}

export function createEmptyDraft(): MomentDraft {
  return {
    id: crypto.randomUUID(),
    caption: '',
    items: [],
    selection: null,
    submittedBody: null,
  };
}

export function hasDraftContent({
  draft,
  preparingCount,
}: DraftState): boolean {
  return draft.items.length + preparingCount > 0 || draft.caption.trim() !== '';
}

export async function openDraftStore({
  storage,
}: AccountContext): Promise<DraftStore> {
  const savedDraft = await storage.get<MomentDraft>(STORAGE_KEY);
  const store = createStore<DraftState>(() => ({
    draft: savedDraft ?? createEmptyDraft(),
    preparingCount: 0,
    isPublishing: false,
    activeUpload: null,
    error: null,
  }));

  return {
    store,
    getDraft: () => store.getState().draft,
    saveDraft(changes) {
      const draft = { ...store.getState().draft, ...changes };
      store.setState({ draft });

      return storage.set(STORAGE_KEY, draft);
    },
  };
}

/** Whether an upload or the request failed. Meaningful while the draft is not being published. */
export function hasFailedSubmission({
  items,
  submittedBody,
}: MomentDraft): boolean {
  return submittedBody !== null || items.some((item) => item.hasFailed);
}
