import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/pill';

interface Props {
  percent: number;
  tone?: 'primary' | 'success';
}

/** Renders nothing for a `percent` of 0. */
export function DiscountPill({
  percent,
  tone = 'success',
}: Props): ReactElement | null {
  const { t } = useTranslation();

  return percent > 0 ? (
    <Pill
      tone={tone}
      icon="pricetag"
      label={t('stores.discount', { percent })}
    />
  ) : null;
}
