import { startOfDay } from 'date-fns/startOfDay';

import type { DeviceNotice, StoredConversation } from '@/state/messaging-store';

import { hasOlderMessages, type History } from '../history/history';
import type { ChatMessage, TimelineRow } from '../view-models';
import { type ChatSources, listChatMessages } from './chat-messages';

const MAX_GROUP_GAP_MS = 5 * 60 * 1000;

/** The entries above `lastReadSequenceNumber`, up to and including `lastSequenceNumber`. */
export type UnreadRange = Pick<
  StoredConversation,
  'id' | 'lastReadSequenceNumber' | 'lastSequenceNumber'
>;

interface TimelineSources extends ChatSources {
  history: History;
  deviceNotices: DeviceNotice[];
  unreadRange: UnreadRange | null;
  /** The messages that were shown before the page above them was loaded. */
  pageStartIds: string[];
}

function getPosition(message: ChatMessage): number {
  return message.sequenceNumber ?? Infinity;
}

function canBeUnread({ isOwn, body }: ChatMessage): boolean {
  const isSystem =
    body.type === 'reference' && body.reference.type === 'system';
  return !isOwn && !isSystem && body.type !== 'deleted';
}

/** Returns nothing while the first unread message may be on a page that is not loaded. */
function listUnreadMessages(
  messages: ChatMessage[],
  { history, unreadRange }: TimelineSources,
): ChatMessage[] {
  if (!unreadRange) {
    return [];
  }

  const { lastReadSequenceNumber, lastSequenceNumber } = unreadRange;
  const isStartLoaded =
    !hasOlderMessages(history) ||
    (history.nextBefore ?? 0) <= lastReadSequenceNumber + 1;

  return messages.filter(
    (message) =>
      isStartLoaded &&
      canBeUnread(message) &&
      getPosition(message) > lastReadSequenceNumber &&
      getPosition(message) <= lastSequenceNumber,
  );
}

function isSameGroup(
  previous: TimelineRow | undefined,
  next: TimelineRow | undefined,
  { conversation, pageStartIds }: TimelineSources,
): boolean {
  if (previous?.type !== 'message' || next?.type !== 'message') {
    return false;
  }

  const [first, second] = [previous.message, next.message];
  const isSameSender = first.isOwn
    ? second.isOwn
    : first.sender?.id === second.sender?.id && !second.isOwn;
  // A row that lost its sender name to an older page would move the rows below it.
  const keepsSenderName =
    conversation.type === 'group' &&
    !second.isOwn &&
    pageStartIds.includes(second.id);
  return (
    isSameSender &&
    !keepsSenderName &&
    first.body.type !== 'reference' &&
    second.body.type !== 'reference' &&
    Date.parse(second.createdAt) - Date.parse(first.createdAt) <=
      MAX_GROUP_GAP_MS
  );
}

function markGroups(
  rows: TimelineRow[],
  sources: TimelineSources,
): TimelineRow[] {
  return rows.map((row, index) =>
    row.type === 'message'
      ? {
          ...row,
          isFirstInGroup: !isSameGroup(rows[index - 1], row, sources),
          isLastInGroup: !isSameGroup(row, rows[index + 1], sources),
        }
      : row,
  );
}

/** Builds the rows of a conversation, oldest first. */
export function buildTimeline(sources: TimelineSources): TimelineRow[] {
  const { history, users, ownUserId } = sources;
  const messages = listChatMessages(sources);
  const unreadMessages = listUnreadMessages(messages, sources);
  const rows: TimelineRow[] = [];

  let pendingNotices = sources.deviceNotices.filter(
    (notice) => notice.afterSequenceNumber >= (history.nextBefore ?? 0) - 1,
  );
  function addNoticesBefore(position: number): void {
    const isDue = (notice: DeviceNotice) =>
      notice.afterSequenceNumber < position;

    for (const { id, userId } of pendingNotices.filter(isDue)) {
      const user = users[userId] ?? null;
      const isOwnAccount = userId === ownUserId;
      rows.push({ type: 'new-device', key: id, user, isOwnAccount });
    }
    pendingNotices = pendingNotices.filter((notice) => !isDue(notice));
  }

  if (history.messages.some(({ content }) => content.type === 'missing-key')) {
    rows.push({ type: 'missing-history', key: 'missing-history' });
  }

  let currentDayMs = -Infinity;
  for (const message of messages) {
    addNoticesBefore(getPosition(message));

    // Days only advance, even if a failed message is older than its predecessor.
    const day = startOfDay(new Date(message.createdAt));
    if (day.getTime() > currentDayMs) {
      currentDayMs = day.getTime();

      // The oldest loaded day may begin on an older page. A separator here
      // would move when that page arrives, and take the scroll position along.
      if (message !== messages[0] || !hasOlderMessages(history)) {
        const date = day.toISOString();
        rows.push({ type: 'day', key: `day-${date}`, date });
      }
    }

    if (message === unreadMessages[0]) {
      const unreadCount = unreadMessages.length;
      rows.push({ type: 'unread-divider', key: 'unread-divider', unreadCount });
    }

    rows.push({
      type: 'message',
      key: message.id,
      message,
      isFirstInGroup: true,
      isLastInGroup: true,
    });
  }
  addNoticesBefore(Infinity);

  return markGroups(rows, sources);
}
