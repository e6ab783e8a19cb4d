import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { spacing } from '@/config/theme';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { useRefreshProps } from '@/hooks/use-refresh-props';

import { ListSkeleton } from './list-skeleton';
import { NextPageButton } from './next-page-button';
import { QueryState } from './query-state';

interface Props<Item> {
  query: PagedQuery<Item>;
  getKey(item: Item): string;
  renderRow(item: Item, index: number): ReactElement | null;
  emptyState: ReactElement;
  /** Scrolls with the rows, and stays above the empty, loading and error states. */
  header?: ReactElement | null;
  skeleton?: ReactElement;
  columnCount?: number;
  /** Replaces the refetch of `query` on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list with every query state, pull to refresh and loading on scroll. */
export function PagedList<Item>({
  query,
  getKey,
  renderRow,
  emptyState,
  header,
  skeleton = <ListSkeleton />,
  columnCount,
  onRefresh = query.refetch,
}: Props<Item>): ReactElement {
  const refreshProps = useRefreshProps(onRefresh);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={query.data}
      numColumns={columnCount}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryState>
      }
      ListFooterComponent={<NextPageButton query={query} />}
      onEndReached={loadNextPage}
      refreshControl={<RefreshControl {...refreshProps} />}
      // A row that arrives at the top must show, not hide above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
});
