import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { LinkIllustration } from '@/components/modules/devices/link-illustration';

export function EmptyAccountDetail(): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={<LinkIllustration />}
      title={t('desktop.empty.accountTitle')}
      description={t('desktop.empty.accountDescription')}
    />
  );
}
