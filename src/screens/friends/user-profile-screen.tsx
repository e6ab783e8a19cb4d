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
import { useUserProfile } from '@/hooks/friends/use-user-profile';
import type { ScreenProps } from '@/navigation/routes';

export function UserProfileScreen({
  route,
}: ScreenProps<'UserProfile'>): ReactElement {
  const query = useUserProfile(route.params.userId);

  return (
    <Screen
      scrollable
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
        {(profile) => <ProfileHeader profile={profile} />}
      </QueryState>
    </Screen>
  );
}
