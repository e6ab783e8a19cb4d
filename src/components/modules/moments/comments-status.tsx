import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/common/list-skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PagedQuery } from '@/hooks/use-paged-query';
import type { MomentComment } from '@/services/moments/types';

import { RetryBanner } from './retry-banner';

/** What stands in for the comments while there are none to list. */
export function CommentsStatus({
  query,
}: {
  query: PagedQuery<MomentComment>;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data || !isOnline) {
    return (
      <Text color="textSecondary" style={styles.status}>
        {t(query.data ? 'moments.comments.empty' : 'moments.comments.offline')}
      </Text>
    );
  }

  return query.error && !query.isFetching ? (
    <View style={styles.status}>
      <RetryBanner query={query} />
    </View>
  ) : (
    <ListSkeleton rowCount={2} avatarSize={36} />
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
});
