import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader } from '@/components/common/large-header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { NewDeviceNotice } from '@/components/modules/account/new-device-notice';
import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';

export const ChatListHeader = memo(function ChatListHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <>
      <LargeHeader title={t('chats.title')}>
        <IconButton
          icon="people-outline"
          label={t('chats.newGroup')}
          onPress={() => navigation.navigate('NewGroup')}
        />
        <IconButton
          variant="primary"
          icon="create-outline"
          label={t('chats.newChat')}
          onPress={() => navigation.navigate('NewChat')}
        />
      </LargeHeader>
      <OfflineBanner message={t('chats.offline')} />
      <NewDeviceNotice />
    </>
  );
});
