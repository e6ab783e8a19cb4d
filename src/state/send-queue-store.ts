import { createStore, type StoreApi } from 'zustand/vanilla';

import type { QueuedItem } from '@/services/messaging/sending/queued-item';

export interface SendQueueState {
  /** In the order of sending, across all conversations. */
  items: QueuedItem[];
  /** The uploaded fraction, by the id of a media item that is being sent. */
  uploadProgress: Record<string, number | undefined>;
}

export type SendQueueStore = StoreApi<SendQueueState>;

export function createSendQueueStore(): SendQueueStore {
  return createStore<SendQueueState>(() => ({ items: [], uploadProgress: {} }));
}

export function updateQueuedItem(
  store: SendQueueStore,
  itemId: string,
  getChanges: (item: QueuedItem) => Partial<QueuedItem>,
): void {
  store.setState(({ items }) => ({
    items: items.map((item) =>
      item.id === itemId ? { ...item, ...getChanges(item) } : item,
    ),
  }));
}
