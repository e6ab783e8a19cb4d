import type { Schemas } from '@/services/api/types';
import { storeUsers } from '@/state/messaging-store';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';
import { logError } from '@/utils/log-error';

import { getMediaCacheGroup } from '../attachment-source';
import type { MessagingContext } from '../messaging-context';
import type { DeviceDirectory } from '../trust/device-directory';
import { decryptEntries } from './entry-decryption';
import {
  applyEntries,
  EMPTY_HISTORY,
  type History,
  trimHistory,
} from './history';
import { type Entry, isMessageChange } from './stored-message';

type HistoryUpdate = (history: History) => History;

/** The only way in which a history changes. */
export interface HistoryWriter {
  getHistory(conversationId: string): History;
  /** Stores the set's users, checks its senders' keys and decrypts its messages. */
  decryptMessageSet(
    conversationId: string,
    messageSet: Schemas['MessageSet'],
  ): Promise<Entry[]>;
  /** Applies `update` and then `entries`, as one change of the store. */
  writeEntries(
    conversationId: string,
    entries: Entry[],
    update?: HistoryUpdate,
  ): void;
  /** Keeps older pages in memory until the returned function is called. */
  retainHistory(conversationId: string): Unsubscribe;
  onEntries(listener: (entries: Entry[]) => void): Unsubscribe;
}

function listDeletedMessageIds(entries: Entry[]): string[] {
  return entries.flatMap((entry) => {
    if (isMessageChange(entry)) {
      return entry.kind === 'deletion' ? [entry.targetMessageId] : [];
    }
    return entry.content.type === 'deleted' ? [entry.id] : [];
  });
}

export function createHistoryWriter(
  { store, media, deviceKeys }: MessagingContext,
  deviceDirectory: DeviceDirectory,
): HistoryWriter {
  const writtenEntries = createEmitter<Entry[]>();
  const retainCounts = new Map<string, number>();

  function getHistory(conversationId: string): History {
    return store.getState().histories[conversationId] ?? EMPTY_HISTORY;
  }

  function changeRetainCount(conversationId: string, delta: number): void {
    const count = retainCounts.get(conversationId) ?? 0;
    retainCounts.set(conversationId, count + delta);
  }

  function eraseDeletedMedia(entries: Entry[]): void {
    const cacheGroups = listDeletedMessageIds(entries).map(getMediaCacheGroup);
    if (cacheGroups.length > 0) {
      media.cache
        .deleteGroups(cacheGroups)
        .catch((error) => logError('Erasing deleted media failed', error));
    }
  }

  function writeEntries(
    conversationId: string,
    entries: Entry[],
    update: HistoryUpdate = (history) => history,
  ): void {
    const updated = applyEntries(update(getHistory(conversationId)), entries);
    const history = retainCounts.get(conversationId)
      ? updated
      : trimHistory(updated);

    store.setState(({ histories }) => ({
      histories: { ...histories, [conversationId]: history },
    }));
    eraseDeletedMedia(entries);
    writtenEntries.emit(entries);
  }

  return {
    getHistory,
    writeEntries,
    onEntries: writtenEntries.subscribe,

    decryptMessageSet(conversationId, { messages, users }) {
      storeUsers(store, users);
      deviceDirectory.checkSenders(conversationId, messages);
      return decryptEntries(messages, { conversationId, deviceKeys });
    },

    retainHistory(conversationId) {
      changeRetainCount(conversationId, 1);
      return () => {
        changeRetainCount(conversationId, -1);
        writeEntries(conversationId, []);
      };
    },
  };
}
