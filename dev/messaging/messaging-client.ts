// The app's messaging services as awaitable steps, for the seed and for
// end-to-end tests. Each step needs the account's socket, and resolves once the
// server has the result.
import type { AccountServices } from '@/services/account/account-services';
import { unwrapResponse } from '@/services/api/client';
import { EMPTY_HISTORY } from '@/services/messaging/history/history';
import type { MessageActions } from '@/services/messaging/sending/message-actions';
import type { ChatMessage } from '@/services/messaging/view-models';
import { listChatMessages } from '@/services/messaging/views/chat-messages';

import { type SeedPhotoName, stageSeedPhoto } from '../seed/seed-photos';

/** Runs `enqueue`, and waits until the send queue is empty. Rejects if an item fails. */
function runQueuedAction<Result>(
  { messaging }: AccountServices,
  conversationId: string,
  enqueue: (actions: MessageActions) => Result,
): Promise<Result> {
  const result = enqueue(messaging.getMessageActions(conversationId));

  return new Promise((resolve, reject) => {
    const subscriptions = [
      messaging.onChangeFailure((kind) => finishWait(`${kind} was refused`)),
      messaging.queueStore.subscribe(({ items }) => {
        const failure = items.find((item) => item.failure)?.failure;
        if (failure || items.length === 0) {
          // A refused change is reported just after it leaves the queue.
          queueMicrotask(() => finishWait(failure));
        }
      }),
    ];

    function finishWait(failure?: string | null): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      if (failure) {
        reject(new Error(`Sending to ${conversationId} failed: ${failure}`));
      } else {
        resolve(result);
      }
    }
  });
}

/** Returns the conversation id. */
export function openDirectChat(
  account: AccountServices,
  peer: AccountServices,
): Promise<string> {
  return account.messaging.openDirectChat(peer.userId);
}

/** Returns the conversation id. */
export async function createGroupChat(
  account: AccountServices,
  name: string,
  members: AccountServices[],
  photoName?: SeedPhotoName,
): Promise<string> {
  const photo = photoName && (await stageSeedPhoto(account, photoName));
  const upload =
    photo &&
    (await account.media.uploadMedia({
      purpose: 'group_photo',
      file: photo.file,
    }));

  const memberIds = members.map(({ userId }) => userId);
  const { id } = await unwrapResponse(
    account.api.POST('/conversations/groups', {
      body: { name, memberIds, photoRef: upload?.ref },
    }),
  );
  return id;
}

/** Returns the message id. */
export function sendText(
  account: AccountServices,
  conversationId: string,
  text: string,
  replyToId?: string,
): Promise<string> {
  return runQueuedAction(account, conversationId, (actions) =>
    actions.sendText(text, replyToId),
  );
}

/** Returns the message id. */
export async function sendPhotos(
  account: AccountServices,
  conversationId: string,
  photoNames: SeedPhotoName[],
  caption = '',
): Promise<string> {
  const files = await Promise.all(
    photoNames.map((name) => stageSeedPhoto(account, name)),
  );
  return runQueuedAction(account, conversationId, (actions) =>
    actions.sendMedia(files, caption),
  );
}

export function setReaction(
  account: AccountServices,
  conversationId: string,
  messageId: string,
  emoji: string | null,
): Promise<void> {
  return runQueuedAction(account, conversationId, (actions) =>
    actions.setReaction(messageId, emoji),
  );
}

export function editMessage(
  account: AccountServices,
  conversationId: string,
  messageId: string,
  text: string,
): Promise<void> {
  return runQueuedAction(account, conversationId, (actions) =>
    actions.editMessage(messageId, text),
  );
}

export function deleteMessage(
  account: AccountServices,
  conversationId: string,
  messageId: string,
): Promise<void> {
  return runQueuedAction(account, conversationId, (actions) =>
    actions.deleteMessage(messageId),
  );
}

export async function markChatRead(
  { api, socket }: AccountServices,
  conversationId: string,
): Promise<void> {
  const { lastSequenceNumber } = await unwrapResponse(
    api.GET('/conversations/{conversationId}', {
      params: { path: { conversationId } },
    }),
  );
  await socket.emitWithAck('message:status', {
    conversationId,
    status: 'read',
    sequenceNumber: lastSequenceNumber,
  });
}

/** Fetches and decrypts the newest messages, oldest first. */
export async function listMessages(
  { messaging, userId }: AccountServices,
  conversationId: string,
): Promise<ChatMessage[]> {
  await messaging.refreshConversation(conversationId);
  await messaging.syncHistory(conversationId);

  const { conversations, histories, users } = messaging.store.getState();
  const conversation = conversations[conversationId];
  if (!conversation) {
    throw new Error(`Conversation ${conversationId} is not in the store`);
  }
  return listChatMessages({
    ownUserId: userId,
    conversation,
    history: histories[conversationId] ?? EMPTY_HISTORY,
    queuedItems: [],
    users,
  });
}
