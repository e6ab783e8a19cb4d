import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { EmptyState } from '@/components/common/empty-state';
import { useAccount } from '@/hooks/app/use-account';
import { useUserMoments } from '@/hooks/moments/use-moment-lists';
import type { Schemas } from '@/services/api/types';

import { MomentGrid } from './moment-grid';

interface Props {
  viewer: Schemas['UserSummary'];
  onExit(): void;
}

/** The user's own Moments as `viewer` sees them. */
export function ViewAsGrid({ viewer, onExit }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useUserMoments(useAccount().userId, viewer.id);
  const name = viewer.displayName;

  return (
    <MomentGrid
      query={query}
      header={
        <Banner
          tone="primary"
          icon="eye-outline"
          message={t('moments.mine.viewingAs', { name })}
          action={{ label: t('moments.mine.exitViewAs'), onPress: onExit }}
        />
      }
      emptyState={
        <EmptyState
          icon="eye-off-outline"
          accentIcon="lock-closed"
          title={t('moments.mine.viewAsEmptyTitle')}
          description={t('moments.mine.viewAsEmptyDescription', { name })}
        />
      }
    />
  );
}
