import { mapValues, pick } from 'es-toolkit';

import type {
  MessagingState,
  StoredConversation,
} from '@/state/messaging-store';

import { listRecentConversationIds } from '../conversations/conversation-order';
import type { MessagingContext } from '../messaging-context';
import { persistOnChange } from '../persist-on-change';
import type { ChatUser } from '../view-models';
import { EMPTY_HISTORY, type History, trimHistory } from './history';
import { listMentionedUserIds, type StoredMessage } from './stored-message';

const LIST_KEY = 'messaging:conversations';
const HISTORY_KEY_PREFIX = 'messaging:history:';
const SAVE_DELAY_MS = 300;

/** The histories that equal their cached copy, and so need no write. */
const savedHistories = new WeakSet<History>();

interface CachedList {
  conversations: Record<string, StoredConversation>;
  /** The last message of each conversation, by conversation id. */
  previews: Record<string, StoredMessage[]>;
  users: Record<string, ChatUser>;
}

interface CachedHistory {
  history: History;
  users: Record<string, ChatUser>;
}

function selectMentionedUsers(
  state: MessagingState,
  messages: StoredMessage[],
): Record<string, ChatUser> {
  return pick(state.users, messages.flatMap(listMentionedUserIds));
}

function toCachedList(state: MessagingState): CachedList {
  const previews = mapValues(state.histories, ({ messages }) =>
    messages.slice(-1),
  );
  return {
    conversations: state.conversations,
    previews,
    users: selectMentionedUsers(state, Object.values(previews).flat()),
  };
}

function toCachedHistory(
  state: MessagingState,
  fullHistory: History,
): CachedHistory {
  const history = { ...trimHistory(fullHistory), quotedMessages: [] };
  return { history, users: selectMentionedUsers(state, history.messages) };
}

export async function readCachedHistory(
  { cache, store }: MessagingContext,
  conversationId: string,
): Promise<History | null> {
  const cached = await cache.get<CachedHistory>(
    HISTORY_KEY_PREFIX + conversationId,
  );
  if (!cached) {
    return null;
  }

  store.setState(({ users }) => ({ users: { ...cached.users, ...users } }));
  savedHistories.add(cached.history);
  return cached.history;
}

/** Restores the conversation list, and from then on saves it and the recent histories. */
export async function startHistoryCache(
  context: MessagingContext,
): Promise<void> {
  const { cache, store } = context;

  const list = await cache.get<CachedList>(LIST_KEY);
  if (list) {
    store.setState({
      isListLoaded: true,
      conversations: list.conversations,
      users: list.users,
      histories: mapValues(list.previews, (messages) => ({
        ...EMPTY_HISTORY,
        messages,
      })),
    });
  }

  async function saveChanges(
    state: MessagingState,
    savedState: MessagingState,
  ): Promise<void> {
    if (
      state.conversations === savedState.conversations &&
      state.histories === savedState.histories
    ) {
      return;
    }

    const recentIds = listRecentConversationIds(state);
    for (const id of recentIds) {
      const history = state.histories[id] ?? EMPTY_HISTORY;
      const isLoaded = history.coveredSequenceNumber !== null;
      if (isLoaded && !savedHistories.has(history)) {
        savedHistories.add(history);
        await cache.set(
          HISTORY_KEY_PREFIX + id,
          toCachedHistory(state, history),
        );
      }
    }

    for (const key of await cache.listKeys(HISTORY_KEY_PREFIX)) {
      if (!recentIds.includes(key.slice(HISTORY_KEY_PREFIX.length))) {
        await cache.remove(key);
      }
    }

    // Written last, so that it is the last to be evicted from a full cache.
    await cache.set(LIST_KEY, toCachedList(state));
  }

  persistOnChange(context, {
    store,
    delayMs: SAVE_DELAY_MS,
    save: saveChanges,
  });
}
