import type { IconName } from '@/components/ui/icon';
import { i18n } from '@/i18n/i18n';
import type { MediaItem } from '@/services/media/types';
import type { ChatUser, MessageBody } from '@/services/messaging/view-models';

export interface MessageSummary {
  text: string;
  icon?: IconName;
}

function summarizeAttachments(attachments: MediaItem[]): MessageSummary {
  const [type = 'photo', ...otherTypes] = new Set(
    attachments.map((attachment) => attachment.type),
  );
  const kind = otherTypes.length > 0 ? 'mixed' : type;

  return {
    text: i18n.t(`conversation.body.${kind}`, { count: attachments.length }),
    icon: kind === 'video' ? 'videocam-outline' : 'image-outline',
  };
}

/** Returns the short form of `body` for previews, quotes and search results. */
export function summarizeMessageBody(body: MessageBody | null): MessageSummary {
  switch (body?.type) {
    case 'text':
      return { text: body.text };
    case 'media': {
      const { text, icon } = summarizeAttachments(body.attachments);

      return { text: body.caption || text, icon };
    }
    case 'deleted':
      return { text: i18n.t('conversation.body.deleted'), icon: 'ban-outline' };
    case 'unreadable':
      return {
        text: i18n.t('conversation.body.unreadable'),
        icon: 'alert-circle-outline',
      };
    default:
      return { text: i18n.t('conversation.body.unavailable') };
  }
}

/** Returns the text or caption that the sender typed, or null if `body` has none. */
export function getMessageText(body: MessageBody): string | null {
  switch (body.type) {
    case 'text':
      return body.text;
    case 'media':
      return body.caption;
    default:
      return null;
  }
}

export function getDisplayName(
  user: Pick<ChatUser, 'displayName'> | null,
): string {
  return user?.displayName ?? i18n.t('conversation.someone');
}

export function getSenderName(message: {
  sender: ChatUser | null;
  isOwn: boolean;
}): string {
  return message.isOwn ? i18n.t('common.you') : getDisplayName(message.sender);
}

export function getFirstName(
  user: Pick<ChatUser, 'displayName'> | null,
): string {
  return getDisplayName(user).replace(/\s.*/, '');
}
