import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { spacing } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { TimelineNotice } from './timeline-notice';

/** Every state has this height, so that a change of state does not move the messages. */
const HEIGHT = 76;

interface Props {
  hasOlder: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** The area above the oldest loaded message. */
export const TimelineStart = memo(function TimelineStart({
  hasOlder,
  hasFailed,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      {!hasOlder && (
        <TimelineNotice icon="lock-closed" tone="primary">
          {t('conversation.encryptionNotice')}
        </TimelineNotice>
      )}
      {hasOlder && hasFailed && (
        <Banner
          message={t('conversation.olderFailed')}
          action={{ label: t('common.retry'), onPress: onRetry }}
          style={styles.banner}
        />
      )}
      {hasOlder && !hasFailed && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textSecondary}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { minHeight: HEIGHT, justifyContent: 'center' },
  banner: { marginHorizontal: spacing.gutter },
});
