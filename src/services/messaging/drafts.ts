import type { MessagingState, MessagingStore } from '@/state/messaging-store';

import type { MessagingContext } from './messaging-context';
import { persistOnChange } from './persist-on-change';

const STORAGE_KEY = 'messaging:drafts';
const SAVE_DELAY_MS = 200;

/** Restores the drafts, and from then on saves them. */
export async function startDraftStorage(
  context: MessagingContext,
): Promise<void> {
  const { storage, store } = context;
  const drafts = await storage.get<MessagingState['drafts']>(STORAGE_KEY);
  store.setState({ drafts: drafts ?? {} });

  persistOnChange(context, {
    store,
    delayMs: SAVE_DELAY_MS,
    async save(state, savedState) {
      if (state.drafts !== savedState.drafts) {
        await storage.set(STORAGE_KEY, state.drafts);
      }
    },
  });
}

/** A blank `text` removes the draft. */
export function setDraft(
  store: MessagingStore,
  conversationId: string,
  text: string,
): void {
  const drafts = { ...store.getState().drafts, [conversationId]: text };
  if (text.trim() === '') {
    delete drafts[conversationId];
  }
  store.setState({ drafts });
}
