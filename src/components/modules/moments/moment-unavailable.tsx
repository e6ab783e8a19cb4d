import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';

export function MomentUnavailable(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="eye-off-outline"
      accentIcon="lock-closed"
      title={t('moments.detail.unavailableTitle')}
      description={t('moments.detail.unavailableDescription')}
      action={{
        label: t('moments.detail.backToFeed'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Moments' }),
      }}
    />
  );
}
