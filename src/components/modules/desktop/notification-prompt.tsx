import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { showErrorToast } from '@/components/ui/toast';
import { usePermission } from '@/hooks/app/use-permission';

/** Renders nothing once the browser may show notifications. */
export function NotificationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { status, request } = usePermission('notifications');

  switch (status) {
    case 'undetermined':
      return (
        <Banner
          tone="primary"
          icon="notifications-outline"
          message={t('desktop.notifications.prompt')}
          action={{
            label: t('desktop.notifications.turnOn'),
            onPress: () => void request().catch(showErrorToast),
          }}
        />
      );
    case 'denied':
      return (
        <Banner
          tone="neutral"
          icon="notifications-off-outline"
          message={`${t('desktop.notifications.blocked')} ${t('desktop.permissionInstructions')}`}
        />
      );
    default:
      return null;
  }
}
