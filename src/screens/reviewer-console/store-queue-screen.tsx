import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReviewQueue } from '@/components/modules/review/review-queue';
import { StoreDetail } from '@/components/modules/review/store-detail';
import { Chip } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search-field';
import { SEARCH_DELAY_MS } from '@/config/stores';
import { spacing } from '@/config/theme';
import { useReviewQueue } from '@/hooks/review/use-review-queries';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { createStyles } from '@/hooks/use-theme';
import type { StoreStatus } from '@/services/stores/types';

const STATUSES: StoreStatus[] = [
  'pending',
  'approved',
  'suspended',
  'rejected',
];

export function StoreQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [status, setStatus] = useState<StoreStatus>('pending');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const queue = useReviewQueue(
    `stores/${status}/${query}`,
    (api, cursor, signal) =>
      api.GET('/review/stores', {
        params: { query: { status, query, cursor } },
        signal,
      }),
  );

  return (
    <>
      <View style={styles.toolbar}>
        <View role="radiogroup" style={styles.chips}>
          {STATUSES.map((value) => (
            <Chip
              key={value}
              label={t(`storeReview.status.${value}`)}
              selected={value === status}
              onPress={() => setStatus(value)}
            />
          ))}
        </View>
        <SearchField
          value={searchText}
          placeholder={t('stores.search')}
          onChangeText={setSearchText}
          style={styles.search}
        />
      </View>
      <ReviewQueue
        query={queue}
        getRow={({ store, submittedAt }) => ({
          id: store.id,
          user: store.owner,
          title: store.name,
          description:
            status === 'pending' ? undefined : store.owner.displayName,
          waitingSince: submittedAt,
        })}
        // A resubmission closes an open dialog, which must not decide unseen details.
        renderDetail={(item) => (
          <StoreDetail key={item.submittedAt} item={item} />
        )}
        emptyDescription={t(
          status === 'pending' && query === ''
            ? 'storeReview.empty'
            : 'storeReview.noMatches',
        )}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  chips: { flexDirection: 'row', gap: spacing.sm },
  search: { width: 280 },
}));
