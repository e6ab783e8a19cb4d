import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { Header } from '@/components/common/header';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { UserRow } from '@/components/common/user-row';
import { MomentUnavailable } from '@/components/modules/moments/moment-unavailable';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useMoment } from '@/hooks/moments/use-moment';
import { useMomentLikes } from '@/hooks/moments/use-moment-lists';
import { formatTimeAgo } from '@/i18n/format-date';
import type { ScreenProps } from '@/navigation/routes';

export function MomentLikesScreen({
  route,
}: ScreenProps<'MomentLikes'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { momentId } = route.params;
  const isUnavailable = useMoment(momentId).data === null;
  const query = useMomentLikes(momentId);

  return (
    <Screen header={<Header title={t('moments.likes.title')} />}>
      {isUnavailable ? (
        <MomentUnavailable />
      ) : (
        <PagedList
          query={query}
          getKey={(like) => like.user.id}
          renderRow={({ user, createdAt }) => (
            <UserRow
              user={user}
              description={formatTimeAgo(createdAt)}
              onPress={() =>
                navigation.navigate('UserProfile', { userId: user.id })
              }
            />
          )}
          emptyState={
            <EmptyState
              icon="heart-outline"
              accentIcon="sparkles"
              title={t('moments.likes.emptyTitle')}
              description={t('moments.likes.emptyDescription')}
            />
          }
        />
      )}
    </Screen>
  );
}
