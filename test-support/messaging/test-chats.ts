import type { Schemas } from '@/services/api/types';

import { createMemoryBackend } from '../../dev/messaging/memory-backend';
import { buildUserSummary } from '../builders/accounts';
import type { TestServices } from '../test-services';
import {
  registerAttachmentRoutes,
  registerMessagingRoutes,
} from './messaging-routes';
import { createTestPeer } from './test-peer';

/** An app under test, or a peer. */
interface Participant {
  user: Schemas['Account'] | Schemas['UserSummary'];
}

export type TestChats = ReturnType<typeof createTestChats>;

/** An in-memory messaging server for tests. Messages are really encrypted. */
export function createTestChats() {
  const backend = createMemoryBackend();
  const files = new Map<string, Uint8Array>();

  function createConversation(name: string | null, members: Participant[]) {
    const id = crypto.randomUUID();
    backend.conversations.set(id, {
      id,
      name,
      createdAt: '2026-01-05T12:00:00Z',
      entries: [],
      members: members.map(({ user }, index) => ({
        user: buildUserSummary(user),
        role: name !== null && index === 0 ? 'admin' : 'member',
        isMuted: false,
        delivered: 0,
        read: 0,
        removedAtSequenceNumber: null,
      })),
    });
    return id;
  }

  function addSystemEntry(
    conversationId: string,
    event: Schemas['SystemEvent'],
    actor: Participant,
    subjects: Participant[] = [],
  ) {
    const userIds = subjects.map(({ user }) => user.id);
    return backend.appendEntry(backend.conversations.get(conversationId), {
      kind: 'system',
      senderId: actor.user.id,
      reference: { type: 'system', event, userIds },
    });
  }

  return {
    backend,
    files,
    addSystemEntry,

    /** Serves `app`'s requests and its fake socket. Call it before `app.signIn()`. */
    connectApp(app: TestServices): void {
      registerMessagingRoutes(app, backend);
      registerAttachmentRoutes(app, files);

      const getDevice = () =>
        backend.devices.get(
          app.services.sessionStore.getState().account?.deviceId,
        );
      app.socket.onEmit('message:send', (request) =>
        backend.sendMessage(getDevice(), request),
      );
      app.socket.onEmit('message:status', (request) =>
        backend.updateMarker(getDevice(), request),
      );
      backend.events.subscribe(({ deviceId, name, payload }) => {
        if (deviceId === getDevice()?.id && app.platform.network.isOnline()) {
          app.socket.receive(name, payload);
        }
      });
    },

    /** Adds a device of Bruno, or of the user that `overrides` describes. */
    addPeer: (overrides?: Partial<Schemas['UserSummary']>) =>
      createTestPeer(backend, files, buildUserSummary(overrides)),

    createDirectChat: (first: Participant, second: Participant): string =>
      createConversation(null, [first, second]),

    /** The first member is the admin. */
    createGroup(name: string, members: Participant[]): string {
      const id = createConversation(name, members);
      addSystemEntry(id, 'group_created', members[0]);
      return id;
    },

    removeMember(id: string, actor: Participant, subject: Participant): void {
      const { conversation, member } = backend.getMembership(
        subject.user.id,
        id,
      );
      const devices = backend.listDevices(conversation.members);
      const entry = addSystemEntry(id, 'member_removed', actor, [subject]);
      member.removedAtSequenceNumber = entry.sequenceNumber;

      for (const device of devices) {
        backend.events.emit({
          deviceId: device.id,
          name: 'conversation:changed',
          payload: { conversationId: id },
        });
      }
    },
  };
}
