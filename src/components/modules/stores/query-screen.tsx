import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ListSkeleton } from '@/components/common/list-skeleton';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { hasErrorCode } from '@/services/api/api-error';

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** The header of every state but the loaded one. */
  header: ReactNode;
  skeleton?: ReactNode;
  /** Replaces even cached data when the server answers `not_found`. */
  notFoundState?: ReactNode;
  /** Returns the whole screen. */
  children: (data: Data) => ReactElement;
}

/** A screen whose header or footer depends on the data of `query`. */
export function QueryScreen<Data>({
  query,
  header,
  skeleton = <ListSkeleton />,
  notFoundState,
  children,
}: Props<Data>): ReactElement {
  if (notFoundState && hasErrorCode(query.error, 'not_found')) {
    return <Screen header={header}>{notFoundState}</Screen>;
  }

  if (query.data !== undefined) {
    return children(query.data);
  }

  return (
    <Screen header={header}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
