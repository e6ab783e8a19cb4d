import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import type { MomentFeed } from '@/hooks/moments/use-moment-feed';

export function FeedFooter({ feed }: { feed: MomentFeed }): ReactElement {
  const { t } = useTranslation();
  const { isError, isPending, mutate } = feed.nextPage;

  return (
    <View style={styles.footer}>
      {feed.hasNextPage ? (
        <Button
          variant="text"
          size="small"
          label={t(isError ? 'common.retry' : 'common.showMore')}
          loading={isPending}
          onPress={mutate}
        />
      ) : (
        <>
          <IconCircle icon="checkmark" tone="primary" />
          <Text variant="small" weight="semibold" color="textSecondary">
            {t('moments.feed.endReached')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xxl },
});
