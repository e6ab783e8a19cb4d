import { ApiError } from '@/services/api/api-error';

import type { MemoryBackend } from '../../dev/messaging/memory-backend';
import { listCurrentMembers } from '../../dev/messaging/memory-conversation';
import { errorResponse } from '../fake-api';
import type { TestServices } from '../test-services';

const CONVERSATION = '/conversations/{conversationId}';

/**
 * Answers one app's session and messaging requests from `backend`. The session
 * token is the device id, as the in-memory socket server expects.
 */
export function registerMessagingRoutes(
  { api, user }: TestServices,
  backend: MemoryBackend,
): void {
  function addRoute(method, path, handler) {
    api.on(method, path, ({ token, params, query, body }) => {
      try {
        const device = backend.devices.get(token);
        const { conversationId: id, messageId } = params;
        return handler({
          ...backend.getMembership(device.userId, id),
          view: backend.getView(device, id),
          device,
          messageId,
          query,
          body,
        });
      } catch (error) {
        if (error instanceof ApiError) {
          return errorResponse(404, 'not_found');
        }
        throw error;
      }
    });
  }

  function listConversations(token) {
    const device = backend.devices.get(token);
    return [...backend.conversations.values()]
      .filter(({ members }) => members.some((m) => m.user.id === user.id))
      .map(({ id }) => backend.getView(device, id).getConversation());
  }

  api.on('POST', '/auth/session', ({ body }) => {
    const { encryptionPublicKey, signingPublicKey } = body.device;
    const id = `device-${signingPublicKey}`;
    const keys = { encryptionPublicKey, signingPublicKey };
    backend.devices.set(id, { id, userId: user.id, ...keys });
    return { token: id, deviceId: id, account: user };
  });

  api.on('GET', '/conversations', ({ token }) => ({
    items: listConversations(token).filter(
      ({ type, lastSequenceNumber }) =>
        type === 'group' || lastSequenceNumber > 0,
    ),
    nextCursor: null,
  }));
  api.on(
    'POST',
    '/conversations/direct',
    ({ token, body }) =>
      listConversations(token).find(({ peer }) => peer?.id === body.userId) ??
      errorResponse(404, 'not_found'),
  );

  addRoute('GET', CONVERSATION, ({ view }) => view.getConversation());
  addRoute('PUT', `${CONVERSATION}/mute`, ({ view, member, body }) => {
    member.isMuted = body.isMuted;
    return view.getConversation();
  });
  addRoute('GET', `${CONVERSATION}/devices`, ({ conversation }) =>
    backend.listDevices(listCurrentMembers(conversation)),
  );
  addRoute('GET', `${CONVERSATION}/members`, ({ conversation }) =>
    listCurrentMembers(conversation).map((member) => ({
      user: member.user,
      role: member.role,
      joinedAt: conversation.createdAt,
    })),
  );
  addRoute('GET', `${CONVERSATION}/messages`, ({ view, query }) =>
    view.getPage(Number(query.before ?? Infinity), Number(query.limit)),
  );
  addRoute('GET', `${CONVERSATION}/changes`, ({ view, query }) =>
    view.getChanges(Number(query.after), Number(query.limit)),
  );
  addRoute('GET', `${CONVERSATION}/messages/{messageId}`, (request) => {
    const messageSet = request.view.getMessage(request.messageId);
    return messageSet.messages.length > 0
      ? messageSet
      : errorResponse(404, 'not_found');
  });
  addRoute(
    'DELETE',
    `${CONVERSATION}/messages/{messageId}`,
    ({ device, conversation, messageId }) =>
      backend.deleteMessage(device, conversation.id, messageId),
  );
}

/** Stores uploads in `files`, by ref, and serves them. */
export function registerAttachmentRoutes(
  { api }: TestServices,
  files: Map<string, Uint8Array>,
): void {
  api.on('POST', '/media', async ({ body }) => {
    const ref = crypto.randomUUID();
    files.set(ref, new Uint8Array(await body.get('file').arrayBuffer()));
    return { ref, url: `/media/${ref}` };
  });
  api.on(
    'GET',
    '/media/{ref}',
    ({ params }) => new Response(files.get(params.ref)),
  );
}
