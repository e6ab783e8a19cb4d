import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader } from '@/components/common/large-header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { NewDeviceNotice } from '@/components/modules/account/new-device-notice';
import {
  PROFILE_AVATAR_SIZE,
  ProfileSummary,
} from '@/components/modules/account/profile-summary';
import { SignOutRow } from '@/components/modules/account/sign-out-row';
import { FriendsLinkRow } from '@/components/modules/friends/friends-link-row';
import { MyStoreRow } from '@/components/modules/stores/my-store/my-store-row';
import { VerificationCard } from '@/components/modules/verification/verification-card';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Skeleton } from '@/components/ui/skeleton';
import { radii } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useCurrentUser } from '@/hooks/app/use-current-user';

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();

  const header = (
    <>
      <LargeHeader title={t('tabs.me')} />
      <OfflineBanner />
      <NewDeviceNotice />
    </>
  );

  return (
    <Screen inTabs scrollable header={header}>
      <QueryState
        query={currentUser}
        skeleton={<Skeleton height={PROFILE_AVATAR_SIZE} radius={radii.card} />}
      >
        {(user) => (
          <>
            <ProfileSummary
              user={user}
              onEdit={() => navigation.navigate('EditProfile')}
            />
            <VerificationCard status={user.verificationStatus} />
            <ListGroup>
              <ListRow
                icon="aperture-outline"
                title={t('moments.mine.title')}
                onPress={() => navigation.navigate('MyMoments')}
              />
              <FriendsLinkRow />
              <MyStoreRow />
            </ListGroup>
            <ListGroup>
              <ListRow
                icon="lock-closed-outline"
                title={t('privacy.title')}
                onPress={() => navigation.navigate('Privacy')}
              />
              <ListRow
                icon="laptop-outline"
                title={t('devices.title')}
                onPress={() => navigation.navigate('Devices')}
              />
              <ListRow
                icon="key-outline"
                title={t('account.title')}
                onPress={() => navigation.navigate('Account')}
              />
            </ListGroup>
          </>
        )}
      </QueryState>
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
