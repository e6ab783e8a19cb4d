import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@/components/common/list-skeleton';
import { showErrorToast } from '@/components/ui/toast';
import { usePlatform } from '@/hooks/app/use-platform';
import { useIsOnline } from '@/hooks/use-is-online';
import type { People } from '@/hooks/users/use-people';
import { getErrorMessage } from '@/i18n/error-message';

import { PeopleNotice } from './people-notice';

type Props = Pick<People, 'contactsPermission' | 'contactsQuery'>;

/** Every state of the contacts section except a list of matches, and offline, which has a banner. */
export function ContactsStatus({
  contactsPermission: permission,
  contactsQuery: query,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { device, links } = usePlatform();
  const isOnline = useIsOnline();

  if (device.type === 'desktop' || permission.status === null || !isOnline) {
    return null;
  }

  if (permission.status === 'undetermined') {
    return (
      <PeopleNotice
        icon="book-outline"
        title={t('chats.contacts.askTitle')}
        description={t('chats.contacts.askDescription')}
        action={{
          label: t('chats.contacts.allow'),
          onPress: () => void permission.request().catch(showErrorToast),
        }}
      />
    );
  }

  if (permission.status === 'denied') {
    return (
      <PeopleNotice
        icon="lock-closed-outline"
        title={t('chats.contacts.deniedTitle')}
        description={t('chats.contacts.deniedDescription')}
        action={{
          label: t('common.openSettings'),
          onPress: () => void links.openSettings().catch(showErrorToast),
        }}
      />
    );
  }

  if (query.isPending) {
    return <ListSkeleton rowCount={2} />;
  }

  if (query.isError) {
    return (
      <PeopleNotice
        icon="cloud-offline-outline"
        title={t('chats.contacts.errorTitle')}
        description={getErrorMessage(query.error)}
        action={{
          label: t('common.retry'),
          onPress: () => void query.refetch(),
        }}
      />
    );
  }

  return query.data.length === 0 ? (
    <PeopleNotice
      icon="book-outline"
      title={t('chats.contacts.emptyTitle')}
      description={t('chats.contacts.emptyDescription')}
    />
  ) : null;
}
