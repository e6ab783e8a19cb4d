import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/offline-banner';

export function WalletOfflineBanner(): ReactElement {
  const { t } = useTranslation();

  return <OfflineBanner message={t('wallet.offline')} />;
}
