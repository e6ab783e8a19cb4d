import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { Logo } from '@/components/common/logo';
import { Screen } from '@/components/common/screen';

export function DesktopHomeScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="phone-portrait-outline"
        illustration={<Logo size={72} withName />}
        title={t('desktop.homeTitle')}
        description={t('desktop.homeDescription')}
      />
    </Screen>
  );
}
