// One conversation of the in-memory server, and how it looks to a device.
import type { Schemas } from '@/services/api/types';

export type Device = Schemas['DevicePublicKeys'];

export interface MemoryEntry extends Omit<Schemas['Message'], 'key'> {
  keysByDeviceId: Record<string, Schemas['MessageKey']>;
}

export interface MemoryMember {
  user: Schemas['UserSummary'];
  role: Schemas['MemberRole'];
  isMuted: boolean;
  delivered: number;
  read: number;
  /** The last sequence number that a former member may read; null for a current member. */
  removedAtSequenceNumber: number | null;
}

export interface MemoryConversation {
  id: string;
  /** Null for a direct chat. */
  name: string | null;
  createdAt: string;
  members: MemoryMember[];
  entries: MemoryEntry[];
}

export function listCurrentMembers({
  members,
}: MemoryConversation): MemoryMember[] {
  return members.filter((member) => member.removedAtSequenceNumber === null);
}

export function toMessage(
  { keysByDeviceId, ...entry }: MemoryEntry,
  device: Device,
): Schemas['Message'] {
  return { ...entry, key: keysByDeviceId[device.id] ?? null };
}

/** Answers the read requests of one member's device. */
export function createConversationView(
  conversation: MemoryConversation,
  member: MemoryMember,
  device: Device,
) {
  const entries = conversation.entries.slice(
    0,
    member.removedAtSequenceNumber ?? undefined,
  );
  const rows = entries.filter((entry) => entry.targetMessageId === null);

  function toMessageSet(selected: MemoryEntry[]): Schemas['MessageSet'] {
    return {
      messages: selected.map((entry) => toMessage(entry, device)),
      users: conversation.members.map(({ user }) => user),
    };
  }

  function selectWithChanges(selected: MemoryEntry[]): Schemas['MessageSet'] {
    const ids = new Set(selected.map(({ id }) => id));
    return toMessageSet(
      entries.filter(
        ({ id, kind, targetMessageId }) =>
          kind !== 'deletion' && ids.has(targetMessageId ?? id),
      ),
    );
  }

  function isUnread(row: MemoryEntry): boolean {
    return (
      row.sequenceNumber > member.read &&
      row.senderId !== device.userId &&
      device.id in row.keysByDeviceId
    );
  }

  return {
    getConversation(): Schemas['Conversation'] {
      const { id, name, createdAt } = conversation;
      const members = listCurrentMembers(conversation);
      const others = members.filter((other) => other !== member);

      return {
        id,
        name,
        createdAt,
        type: name === null ? 'direct' : 'group',
        photoUrl: null,
        peer: name === null ? (others[0]?.user ?? null) : null,
        isPeerFriend: true,
        role: member.role,
        memberCount: members.length,
        isMuted: member.isMuted,
        sendRestriction: members.includes(member) ? null : 'not_member',
        lastActivityAt: rows.at(-1)?.createdAt ?? createdAt,
        lastSequenceNumber: entries.length,
        lastReadSequenceNumber: member.read,
        unreadCount: Math.min(100, rows.filter(isUnread).length),
        deliveredSequenceNumber: Math.min(...others.map((o) => o.delivered)),
        readSequenceNumber: Math.min(...others.map((o) => o.read)),
        preview: selectWithChanges(rows.slice(-1)),
      };
    },

    getPage(before: number, limit: number): Schemas['MessagePage'] {
      const olderRows = rows.filter((row) => row.sequenceNumber < before);
      const pageRows = olderRows.slice(-limit);
      const hasMore = olderRows.length > limit;

      return {
        ...selectWithChanges(pageRows),
        nextBefore: hasMore ? (pageRows[0]?.sequenceNumber ?? null) : null,
        coveredSequenceNumber: entries.length,
      };
    },

    getChanges(after: number, limit: number): Schemas['MessageChanges'] {
      return {
        ...toMessageSet(entries.slice(after, after + limit)),
        coveredSequenceNumber: Math.min(after + limit, entries.length),
        hasMore: after + limit < entries.length,
      };
    },

    getMessage: (messageId: string): Schemas['MessageSet'] =>
      selectWithChanges(rows.filter(({ id }) => id === messageId)),
  };
}
