import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';

export function EmptyWalletDetail(): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="wallet-outline"
      accentIcon="chatbubble"
      title={t('wallet.detailTitle')}
      description={t('wallet.detailDescription')}
    />
  );
}
