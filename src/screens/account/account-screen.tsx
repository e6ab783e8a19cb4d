import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Skeleton } from '@/components/ui/skeleton';
import { radii, sizes } from '@/config/theme';
import { useOpenServiceLink } from '@/hooks/account/use-open-service-link';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useCurrentUser } from '@/hooks/app/use-current-user';
import { formatPhoneNumber } from '@/utils/phone-number';

const LINKS = [
  { name: 'supportUrl', icon: 'help-buoy-outline' },
  { name: 'termsUrl', icon: 'document-text-outline' },
  { name: 'privacyPolicyUrl', icon: 'shield-outline' },
] as const;

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  const openLink = useOpenServiceLink();

  return (
    <Screen scrollable header={<Header title={t('account.title')} />}>
      <QueryState
        query={currentUser}
        skeleton={<Skeleton height={3 * sizes.button} radius={radii.card} />}
      >
        {(user) => (
          <ListGroup title={t('account.signInDetails')}>
            <ListRow
              icon="call-outline"
              title={formatPhoneNumber(user.phone)}
            />
            <ListRow icon="mail-outline" title={user.email} />
            <ListRow
              icon="key-outline"
              title={t('account.changePassword.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          </ListGroup>
        )}
      </QueryState>
      <ListGroup title={t('account.about')}>
        {LINKS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.links.${name}`)}
            trailing={
              <Icon name="open-outline" size={16} color="textSecondary" />
            }
            onPress={() => openLink(name)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          destructive
          icon="trash-outline"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
