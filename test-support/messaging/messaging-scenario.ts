import type { AccountServices } from '@/services/account/account-services';
import { EMPTY_HISTORY } from '@/services/messaging/history/history';
import type {
  ChatMessage,
  TimelineRow,
} from '@/services/messaging/view-models';
import { buildTimeline } from '@/services/messaging/views/timeline';
import { createSocketConnection } from '@/services/socket/create-socket-connection';

import { startInMemorySocketServer } from '../../dev/messaging/in-memory-socket-server';
import { createTestServices, type TestOptions } from '../test-services';
import { waitUntil } from '../wait-until';
import { createTestChats } from './test-chats';

export function getRows(
  { messaging, userId }: AccountServices,
  conversationId: string,
): TimelineRow[] {
  const state = messaging.store.getState();
  const conversation = state.conversations[conversationId];
  if (!conversation) {
    return [];
  }

  return buildTimeline({
    ownUserId: userId,
    conversation,
    history: state.histories[conversationId] ?? EMPTY_HISTORY,
    queuedItems: messaging.queueStore.getState().items,
    users: state.users,
    deviceNotices: state.deviceNotices[conversationId] ?? [],
    unreadRange: null,
    pageStartIds: [],
  });
}

export function getMessages(
  account: AccountServices,
  conversationId: string,
): ChatMessage[] {
  return getRows(account, conversationId).flatMap((row) =>
    row.type === 'message' ? [row.message] : [],
  );
}

/** Lists each message's text, or its type in brackets. */
export function getTexts(
  account: AccountServices,
  conversationId: string,
): string[] {
  return getMessages(account, conversationId).map(({ body }) =>
    body.type === 'text' ? body.text : `[${body.type}]`,
  );
}

const runningServers = [];

afterEach(() =>
  Promise.all(runningServers.splice(0).map((server) => server.close())),
);

/**
 * Ana's app in a direct chat with the peer Bruno. It talks to the in-memory
 * Socket.IO server, or with `hasFakeSocket` to a socket that suits fake timers.
 */
export async function startMessagingScenario({ hasFakeSocket = false } = {}) {
  const chats = createTestChats();
  const server = await startInMemorySocketServer(chats.backend);
  runningServers.push(server);

  function createApp(options: TestOptions = {}) {
    const transport = {
      createSocketConnection: (socketOptions) =>
        createSocketConnection({ ...socketOptions, apiUrl: server.url }),
    };
    const app = createTestServices({
      ...options,
      transport: hasFakeSocket ? {} : transport,
    });
    chats.connectApp(app);
    return app;
  }

  const app = createApp();
  const bruno = await chats.addPeer();
  const chatId = chats.createDirectChat(app, bruno);
  const account = await app.signIn();
  await waitUntil(() => account.messaging.store.getState().isListLoaded);
  await waitUntil(account.socket.isConnected);
  await account.messaging.openDirectChat(bruno.user.id);
  await account.messaging.syncHistory(chatId);

  const scenario = {
    chats,
    server,
    bruno,
    chatId,
    app,
    account,
    createApp,

    get actions() {
      return scenario.account.messaging.getMessageActions(chatId);
    },
    getConversation: () =>
      scenario.account.messaging.store.getState().conversations[chatId],
    getRows: (id = chatId) => getRows(scenario.account, id),
    getMessages: (id = chatId) => getMessages(scenario.account, id),
    getTexts: (id = chatId) => getTexts(scenario.account, id),
    setOnline: (isOnline: boolean) => app.platform.network.setOnline(isOnline),

    /** Waits until nothing but failed messages is queued. */
    waitForQueue: () =>
      waitUntil(() =>
        scenario.account.messaging.queueStore
          .getState()
          .items.every(({ failure }) => failure),
      ),

    /** Waits until the history has every entry of the server. */
    waitForSync: (id = chatId) =>
      waitUntil(() => {
        const { histories, conversations } =
          scenario.account.messaging.store.getState();
        const entryCount = chats.backend.conversations.get(id).entries.length;
        return (
          histories[id]?.coveredSequenceNumber === entryCount &&
          conversations[id]?.lastSequenceNumber === entryCount
        );
      }),

    preparePhoto: () =>
      scenario.account.media.prepareMedia(
        app.platform.media.createPickedMedia(),
      ),

    async restartApp() {
      await scenario.app.services.session.stop();
      scenario.app = createApp({ platform: app.platform });
      await scenario.app.services.session.restore();
      scenario.account = scenario.app.services.sessionStore.getState().account;
    },
  };
  return scenario;
}
