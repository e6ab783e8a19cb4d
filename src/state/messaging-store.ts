import { keyBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Schemas } from '@/services/api/types';
import type { History } from '@/services/messaging/history/history';
import type { ChatUser } from '@/services/messaging/view-models';

/** The server's conversation. Its preview is kept, decrypted, in the history. */
export type StoredConversation = Omit<Schemas['Conversation'], 'preview'>;

/** Records that a user's device had keys that were not pinned. */
export interface DeviceNotice {
  id: string;
  userId: string;
  /** The notice follows the message with this sequence number. */
  afterSequenceNumber: number;
}

/** Each record is keyed by conversation id, except `users`. */
export interface MessagingState {
  /** Whether the list has come from the cache or the server. */
  isListLoaded: boolean;
  conversations: Record<string, StoredConversation>;
  histories: Record<string, History>;
  drafts: Record<string, string>;
  typingUserIds: Record<string, string[]>;
  deviceNotices: Record<string, DeviceNotice[]>;
  users: Record<string, ChatUser>;
  /** The storage keys, of the drafts or the send queue, whose last write failed. */
  unsavedKeys: string[];
}

export type MessagingStore = StoreApi<MessagingState>;

export function createMessagingStore(): MessagingStore {
  return createStore<MessagingState>(() => ({
    isListLoaded: false,
    conversations: {},
    histories: {},
    drafts: {},
    typingUserIds: {},
    deviceNotices: {},
    users: {},
    unsavedKeys: [],
  }));
}

export function findDirectChat(
  store: MessagingStore,
  peerId: string,
): StoredConversation | undefined {
  return Object.values(store.getState().conversations).find(
    ({ peer }) => peer?.id === peerId,
  );
}

export function storeUsers(store: MessagingStore, users: ChatUser[]): void {
  if (users.length > 0) {
    const usersById = keyBy(users, (user) => user.id);
    store.setState((state) => ({ users: { ...state.users, ...usersById } }));
  }
}
