import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { getErrorMessage } from '@/i18n/error-message';

interface Props {
  query: { error: Error | null; refetch(): unknown };
}

/** The error state of a query that fills only part of a screen. */
export function RetryBanner({ query }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
