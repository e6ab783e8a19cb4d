import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/error-message';

import { EmptyState } from './empty-state';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-outline"
      accentIcon="alert"
      title={t('common.errorTitle')}
      description={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
