import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';

import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';

interface Props<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached data included; without data, its offline, error or loading state. */
export function QueryState<Data>({
  query,
  skeleton,
  children,
}: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return children(query.data);
  }

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        accentIcon="time"
        title={t('common.offlineTitle')}
        description={t('common.offlineDescription')}
      />
    );
  }

  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }

  return skeleton;
}
