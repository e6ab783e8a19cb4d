import type { ReactElement } from 'react';

import { Avatar } from '@/components/common/avatar';
import type { Schemas } from '@/services/api/types';

interface Props {
  user: Pick<Schemas['UserSummary'], 'id' | 'displayName' | 'avatarUrl'>;
  size?: number;
}

export function UserAvatar({ user, size }: Props): ReactElement {
  return (
    <Avatar
      id={user.id}
      name={user.displayName}
      photoUrl={user.avatarUrl}
      size={size}
    />
  );
}
