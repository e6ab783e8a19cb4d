import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { PagedList } from '@/components/common/paged-list';
import { HistoryRow } from '@/components/modules/review/history-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useReviewQueue } from '@/hooks/review/use-review-queries';

const FILTERS = ['decisions', 'views'] as const;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('decisions');
  const query = useReviewQueue(filter, (api, cursor, signal) =>
    api.GET('/review/history', {
      params: { query: { cursor, documentViews: filter === 'views' } },
      signal,
    }),
  );

  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {t('review.sections.history')}
        </Text>
        <View style={styles.filter}>
          <SegmentedControl
            options={FILTERS.map((value) => ({
              value,
              label: t(`review.history.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      </View>
      <PagedList
        key={filter}
        query={query}
        getKey={(entry) => entry.id}
        renderRow={(entry) => <HistoryRow key={entry.id} entry={entry} />}
        emptyState={
          <EmptyState
            icon="time"
            title={t('review.history.emptyTitle')}
            description={t('review.recordingNotice')}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  filter: { width: 340 },
});
