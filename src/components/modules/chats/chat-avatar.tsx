import type { ReactElement } from 'react';

import { Avatar } from '@/components/common/avatar';
import type { ChatDetails } from '@/services/messaging/view-models';

interface Props {
  chat: ChatDetails;
  size: number;
}

export function ChatAvatar({ chat, size }: Props): ReactElement {
  return (
    <Avatar
      id={chat.peer?.id ?? chat.id}
      name={chat.title}
      size={size}
      photoUrl={chat.photoUrl}
      icon={chat.type === 'group' ? 'people' : undefined}
    />
  );
}
