import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { PagedQuery } from '@/hooks/use-paged-query';

interface Props {
  query: PagedQuery<unknown>;
}

/** Shows that the next page is loading, and retries it after a failure. */
export function NextPageButton({ query }: Props): ReactElement | null {
  const { t } = useTranslation();

  if (!query.hasNextPage) {
    return null;
  }

  return (
    <Button
      variant="text"
      size="small"
      label={t(query.isFetchNextPageError ? 'common.retry' : 'common.showMore')}
      loading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
