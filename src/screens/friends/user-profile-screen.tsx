import type { ReactElement } from 'react';

import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import {
  ProfileHeader,
  ProfileHeaderSkeleton,
} from '@/components/modules/friends/profile-header';
import { ProfileMenu } from '@/components/modules/friends/profile-menu';
import { ProfileMoments } from '@/components/modules/moments/profile-moments';
import { useUserProfile } from '@/hooks/friends/use-user-profile';
import type { ScreenProps } from '@/navigation/routes';

export function UserProfileScreen({
  route,
}: ScreenProps<'UserProfile'>): ReactElement {
  const query = useUserProfile(route.params.userId);
  const relationship = query.data?.relationship;
  const hasMoments = relationship === 'friend' || relationship === 'self';

  return (
    <Screen
      scrollable={!hasMoments}
      header={
        <>
          <Header
            trailing={query.data && <ProfileMenu profile={query.data} />}
          />
          <OfflineBanner />
        </>
      }
    >
      <QueryState query={query} skeleton={<ProfileHeaderSkeleton />}>
        {(profile) =>
          hasMoments ? (
            <ProfileMoments
              user={profile.user}
              header={<ProfileHeader profile={profile} />}
            />
          ) : (
            <ProfileHeader profile={profile} />
          )
        }
      </QueryState>
    </Screen>
  );
}
