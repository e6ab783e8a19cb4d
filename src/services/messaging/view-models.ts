import type { Schemas } from '@/services/api/types';
import type { MediaItem } from '@/services/media/types';
import type { StoredConversation } from '@/state/messaging-store';

/** Cached data counts as `ready`. */
export type LoadStatus = 'loading' | 'error' | 'ready';

export type ChatUser = Schemas['UserSummary'];

export type DeliveryStatus =
  'sending' | 'sent' | 'delivered' | 'read' | 'failed';

export type SendFailure =
  | 'expired'
  | 'blocked'
  | 'not-member'
  | 'no-devices'
  | 'attachment-rejected'
  | 'rejected';

export type MessageBody =
  | { type: 'text'; text: string }
  | { type: 'media'; caption: string; attachments: MediaItem[] }
  | { type: 'deleted' }
  | { type: 'unreadable' }
  | { type: 'reference'; reference: Schemas['MessageReference'] };

export interface ReactionGroup {
  emoji: string;
  userIds: string[];
  /** Whether the signed-in user is among `userIds`. */
  isOwn: boolean;
}

export interface MessageQuote {
  messageId: string;
  sender: ChatUser | null;
  isOwn: boolean;
  /** Null while the quoted message loads, or when this device cannot read it. */
  body: MessageBody | null;
}

export interface ChatMessage {
  id: string;
  conversationId: string;
  /** Null while the message is in the send queue. */
  sequenceNumber: number | null;
  sender: ChatUser | null;
  isOwn: boolean;
  createdAt: string;
  body: MessageBody;
  quote: MessageQuote | null;
  isEdited: boolean;
  reactions: ReactionGroup[];
  /** Null unless this is an own text or media message. */
  status: DeliveryStatus | null;
  failure: SendFailure | null;
}

/** The key of a message row is the message id. */
export type TimelineRow =
  | {
      type: 'message';
      key: string;
      message: ChatMessage;
      isFirstInGroup: boolean;
      isLastInGroup: boolean;
    }
  | { type: 'day'; key: string; date: string }
  | { type: 'unread-divider'; key: string; unreadCount: number }
  | { type: 'missing-history'; key: string }
  | {
      type: 'new-device';
      key: string;
      user: ChatUser | null;
      isOwnAccount: boolean;
    };

export interface ChatDetails {
  id: string;
  type: StoredConversation['type'];
  title: string;
  /** The group's photo, or the peer's in a direct chat. */
  photoUrl: string | null;
  peer: ChatUser | null;
  unreadCount: number;
  isMuted: boolean;
  isMember: boolean;
  conversation: StoredConversation;
}

/** A row of the chat list. */
export interface ChatSummary extends ChatDetails {
  lastMessage: ChatMessage | null;
  /** True when the last message was sent before this device had keys. */
  isLastMessageMissing: boolean;
  lastActivityAt: string;
  draft: string;
}

export type ChatFilter = 'all' | 'unread' | 'groups';
