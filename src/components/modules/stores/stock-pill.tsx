import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/pill';
import { LOW_STOCK_COUNT } from '@/config/stores';

/** Renders nothing above `LOW_STOCK_COUNT`. */
export function StockPill({ stock }: { stock: number }): ReactElement | null {
  const { t } = useTranslation();

  if (stock === 0) {
    return <Pill tone="danger" label={t('stores.outOfStock')} />;
  }

  return stock <= LOW_STOCK_COUNT ? (
    <Pill tone="warning" label={t('stores.lowStock', { count: stock })} />
  ) : null;
}
