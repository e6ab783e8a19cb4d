import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner } from '@/components/common/banner';
import { sizes } from '@/config/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';

interface ViewerStatusProps {
  fileQuery: UseQueryResult<string>;
  hasPlaybackFailed: boolean;
}

/** The full file's progress or failure, shown while the page has only its thumbnail. */
export function ViewerStatus({
  fileQuery,
  hasPlaybackFailed,
}: ViewerStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (hasPlaybackFailed) {
    return <Banner tone="danger" message={t('media.viewer.playbackFailed')} />;
  }

  if (fileQuery.data !== undefined) {
    return null;
  }

  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message={t('media.viewer.offline')}
      />
    );
  }

  if (fileQuery.isPending) {
    return (
      <ActivityIndicator
        color={colors.onPrimary}
        aria-label={t('common.loading')}
        style={styles.spinner}
      />
    );
  }

  return (
    <Banner
      tone="danger"
      message={t('media.viewer.downloadFailed')}
      action={{ label: t('common.retry'), onPress: () => fileQuery.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { height: sizes.touchTarget },
});
