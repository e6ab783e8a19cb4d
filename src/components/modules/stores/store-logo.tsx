import type { ReactElement } from 'react';

import { Avatar } from '@/components/common/avatar';

interface Props {
  store: { id: string; name: string; logoUrl: string };
  size?: number;
}

export function StoreLogo({ store, size }: Props): ReactElement {
  return (
    <Avatar
      id={store.id}
      name={store.name}
      photoUrl={store.logoUrl}
      size={size}
    />
  );
}
