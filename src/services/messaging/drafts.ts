import type { MessagingState, MessagingStore } from '@/state/messaging-store';

import type { MessagingContext } from './messaging-context';
import { persistUserInput } from './persist-user-input';

const STORAGE_KEY = 'messaging:drafts';
const SAVE_DELAY_MS = 200;

/** Restores the drafts, and from then on saves them. */
export async function startDraftStorage(
  context: MessagingContext,
): Promise<void> {
  const { storage, store } = context;
  const drafts = await storage.get<MessagingState['drafts']>(STORAGE_KEY);
  store.setState({ drafts: drafts ?? {} });

  persistUserInput(context, {
    store,
    storageKey: STORAGE_KEY,
    delayMs: SAVE_DELAY_MS,
    selectValue: (state) => state.drafts,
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
