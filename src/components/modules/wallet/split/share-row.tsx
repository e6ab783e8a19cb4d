import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/avatar';
import { useAccount } from '@/hooks/app/use-account';
import type { User } from '@/services/wallet/types';

import { AmountRow } from '../amount-row';

interface Props {
  user: User;
  /** Defaults to the username. */
  description?: string;
  children: ReactNode;
}

export function ShareRow({
  user,
  description = `@${user.username}`,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isOwn = user.id === useAccount().userId;

  return (
    <AmountRow
      leading={
        <Avatar
          id={user.id}
          name={user.displayName}
          photoUrl={user.avatarUrl}
        />
      }
      title={isOwn ? t('common.you') : user.displayName}
      isVerified={user.isVerified && !isOwn}
      description={description}
    >
      {children}
    </AmountRow>
  );
}
