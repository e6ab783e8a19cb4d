import type { ChatMessage } from '@/services/messaging/view-models';

/** What a message row can request from its conversation. The object is referentially stable. */
export interface MessageHandlers {
  startReply: (message: ChatMessage) => void;
  openActions: (messageId: string) => void;
  openReactions: (messageId: string) => void;
  openAttachment: (messageId: string, index: number) => void;
  jumpToMessage: (messageId: string) => void;
  retryMessage: (messageId: string) => void;
  cancelMessage: (messageId: string) => void;
}
