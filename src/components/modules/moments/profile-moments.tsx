import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { useUserMoments } from '@/hooks/moments/use-moment-lists';
import type { Schemas } from '@/services/api/types';

import { MomentGrid } from './moment-grid';

interface Props {
  user: Schemas['UserSummary'];
  header: ReactElement;
}

/** Those of a user's Moments that the viewer may see, under the profile's `header`. */
export function ProfileMoments({ user, header }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useUserMoments(user.id);

  return (
    <MomentGrid
      query={query}
      header={header}
      emptyState={
        <EmptyState
          title={t('moments.grid.emptyTitle')}
          description={t('moments.grid.emptyDescription', {
            name: user.displayName,
          })}
        />
      }
    />
  );
}
