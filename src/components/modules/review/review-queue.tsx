import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { EmptyState } from '@/components/common/empty-state';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { NextPageButton } from '@/components/common/next-page-button';
import { QueryState } from '@/components/common/query-state';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { createStyles } from '@/hooks/use-theme';
import { formatElapsedTime } from '@/i18n/format-date';
import type { Schemas } from '@/services/api/types';

const LIST_WIDTH = 290;

interface QueueRow {
  id: string;
  user: Schemas['UserSummary'];
  /** Defaults to the user's name. */
  title?: string;
  /** Replaces the waiting time. */
  description?: string;
  waitingSince: string;
}

interface Props<Item> {
  query: PagedQuery<Item>;
  getRow(item: Item): QueueRow;
  renderDetail(item: Item): ReactElement;
  emptyDescription: string;
}

/** A queue beside its selected item. When that item leaves the queue, the oldest one follows. */
export function ReviewQueue<Item>({
  query,
  getRow,
  renderDetail,
  emptyDescription,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState<string>();

  function renderQueue(items: Item[]): ReactElement {
    const item =
      items.find((each) => getRow(each).id === selectedId) ?? items[0];
    if (item === undefined) {
      return (
        <EmptyState
          icon="checkmark-done"
          title={t('review.queue.emptyTitle')}
          description={emptyDescription}
        />
      );
    }
    const shownId = getRow(item).id;

    return (
      <View style={styles.panes}>
        <View style={styles.list}>
          <Text role="heading" variant="heading" style={styles.heading}>
            {t('review.queue.order')}
          </Text>
          <ScrollView>
            {items.map(getRow).map((row) => (
              <Row
                key={row.id}
                row={row}
                selected={row.id === shownId}
                onPress={() => setSelectedId(row.id)}
              />
            ))}
            <NextPageButton query={query} />
          </ScrollView>
        </View>
        {/* The key closes an open dialog, which must not decide another item. */}
        <Fragment key={shownId}>{renderDetail(item)}</Fragment>
      </View>
    );
  }

  const skeleton = (
    <View style={[styles.list, styles.skeleton]}>
      <ListSkeleton rowCount={4} />
    </View>
  );

  return (
    <QueryState query={query} skeleton={skeleton}>
      {renderQueue}
    </QueryState>
  );
}

interface RowProps {
  row: QueueRow;
  selected: boolean;
  onPress(): void;
}

function Row({ row, selected, onPress }: RowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, title = user.displayName, waitingSince } = row;

  return (
    <Pressable
      aria-current={selected}
      feedback={selected ? 'opacity' : 'highlight'}
      onPress={() => onPress()}
      style={[styles.row, selected && styles.selected]}
    >
      <Avatar id={user.id} name={title} />
      <View style={styles.rowText}>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          {row.description ??
            t('review.queue.waiting', {
              time: formatElapsedTime(waitingSince),
            })}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: {
    width: LIST_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  skeleton: { flex: 1, paddingTop: 64 },
  heading: {
    padding: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: 14,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  selected: { backgroundColor: colors.primarySurface },
  rowText: { flex: 1 },
}));
