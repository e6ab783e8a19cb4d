import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { spacing } from '@/config/theme';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { useTheme } from '@/hooks/use-theme';

import { ListSkeleton } from './list-skeleton';
import { NextPageButton } from './next-page-button';
import { QueryState } from './query-state';

interface Props<Item> {
  query: PagedQuery<Item>;
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement | null;
  emptyState: ReactElement;
  /** Scrolls with the rows, and stays above the empty, loading and error states. */
  header?: ReactElement | null;
}

/** A virtualized list with every query state, pull to refresh and loading on scroll. */
export function PagedList<Item>({
  query,
  getKey,
  renderRow,
  emptyState,
  header,
}: Props<Item>): ReactElement {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={query} skeleton={<ListSkeleton />}>
          {() => emptyState}
        </QueryState>
      }
      ListFooterComponent={<NextPageButton query={query} />}
      onEndReached={loadNextPage}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.primaryText}
          colors={[colors.primary]}
        />
      }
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
