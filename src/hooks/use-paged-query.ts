import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { persistedQueryOptions } from '@/services/query/query-persistence';

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage(
    cursor: string | undefined,
    signal: AbortSignal,
  ): Promise<Page<Item>>;
  /** Keeps the loaded pages across restarts. */
  isPersisted?: boolean;
  /** Shows the previous key's items until the new ones arrive, as a search should. */
  keepsPreviousItems?: boolean;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a keyset-paginated list. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  isPersisted = false,
  keepsPreviousItems = false,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    ...(isPersisted && persistedQueryOptions),
  });
}
