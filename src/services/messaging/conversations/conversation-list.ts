import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { type StoredConversation, storeUsers } from '@/state/messaging-store';
import { mapInTimeSlices } from '@/utils/map-in-time-slices';

import { isKeyMissing } from '../history/history';
import type { HistoryWriter } from '../history/history-writer';
import type { MessagingContext } from '../messaging-context';
import { mergeConversation, mergeReadMarker } from './conversation-merge';
import type { SendMarker } from './marker-sender';

const PAGE_SIZE = 100;

export interface ConversationList {
  getConversation(conversationId: string): StoredConversation | undefined;
  updateConversation(
    conversationId: string,
    update: (conversation: StoredConversation) => StoredConversation,
  ): void;
  storeConversations(responses: Schemas['Conversation'][]): Promise<void>;
  refreshConversation(conversationId: string): Promise<void>;
  /** Fetches every page, so that filters, counts and search work offline. */
  refreshList(): Promise<void>;
  /** Marks the conversation as read up to its newest entry, also offline. */
  markRead(conversationId: string): void;
}

export function createConversationList(
  { api, store }: MessagingContext,
  writer: HistoryWriter,
  sendMarker: SendMarker,
): ConversationList {
  function getConversation(
    conversationId: string,
  ): StoredConversation | undefined {
    return store.getState().conversations[conversationId];
  }

  function updateConversation(
    conversationId: string,
    update: (conversation: StoredConversation) => StoredConversation,
  ): void {
    const conversation = getConversation(conversationId);
    if (conversation) {
      store.setState(({ conversations }) => ({
        conversations: {
          ...conversations,
          [conversationId]: update(conversation),
        },
      }));
    }
  }

  async function storePreview({
    id,
    lastSequenceNumber,
    preview,
  }: Schemas['Conversation']): Promise<void> {
    const previewId = preview.messages[0]?.id;
    const lastMessage = writer.getHistory(id).messages.at(-1);
    const isKnown =
      getConversation(id)?.lastSequenceNumber === lastSequenceNumber &&
      lastMessage?.id === previewId &&
      !(lastMessage && isKeyMissing(lastMessage));

    if (!isKnown) {
      writer.writeEntries(id, await writer.decryptMessageSet(id, preview));
    }
  }

  function sendMissingMarkers(response: Schemas['Conversation']): void {
    const conversationId = response.id;
    const lastRead = getConversation(conversationId)?.lastReadSequenceNumber;

    if (lastRead && lastRead > response.lastReadSequenceNumber) {
      sendMarker({ conversationId, status: 'read', sequenceNumber: lastRead });
    }
    sendMarker({
      conversationId,
      status: 'delivered',
      sequenceNumber: response.lastSequenceNumber,
    });
  }

  async function storeConversations(
    responses: Schemas['Conversation'][],
  ): Promise<void> {
    await mapInTimeSlices(responses, storePreview);
    storeUsers(
      store,
      responses.flatMap(({ peer }) => peer ?? []),
    );

    const conversations = { ...store.getState().conversations };
    for (const { preview: _preview, ...response } of responses) {
      const known = conversations[response.id];
      conversations[response.id] = known
        ? mergeConversation(known, response)
        : response;
    }
    store.setState({ conversations });

    responses
      .filter(({ unreadCount }) => unreadCount > 0)
      .forEach(sendMissingMarkers);
  }

  async function loadPages(cursor?: string): Promise<void> {
    const page = await unwrapResponse(
      api.GET('/conversations', {
        params: { query: { cursor, limit: PAGE_SIZE } },
      }),
    );
    await storeConversations(page.items);
    store.setState({ isListLoaded: true });

    if (page.nextCursor) {
      await loadPages(page.nextCursor);
    }
  }

  return {
    getConversation,
    updateConversation,
    storeConversations,

    async refreshConversation(conversationId) {
      const response = await unwrapResponse(
        api.GET('/conversations/{conversationId}', {
          params: { path: { conversationId } },
        }),
      );
      await storeConversations([response]);
    },

    refreshList: () => loadPages(),

    markRead(conversationId) {
      const conversation = getConversation(conversationId);
      if (!conversation || conversation.unreadCount === 0) {
        return;
      }

      const sequenceNumber = conversation.lastSequenceNumber;
      updateConversation(conversationId, (current) => ({
        ...mergeReadMarker(current, sequenceNumber),
        unreadCount: 0,
      }));
      sendMarker({ conversationId, status: 'read', sequenceNumber });
    },
  };
}
