import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { createStyles, useTheme } from '@/hooks/use-theme';

interface ViewerStatusProps {
  fileQuery: UseQueryResult<string>;
  hasPlaybackFailed: boolean;
}

/** Covers the thumbnail with the full file's progress or failure. */
export function ViewerStatus({
  fileQuery,
  hasPlaybackFailed,
}: ViewerStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (fileQuery.data !== undefined && !hasPlaybackFailed) {
    return null;
  }

  if (fileQuery.isPending && isOnline) {
    return (
      <View style={styles.center}>
        <View style={styles.spinner}>
          <ActivityIndicator
            color={colors.onPrimary}
            accessibilityLabel={t('common.loading')}
          />
        </View>
      </View>
    );
  }

  const downloadMessage = isOnline
    ? t('media.viewer.downloadFailed')
    : t('media.viewer.offline');

  return (
    <View style={styles.center}>
      <View style={styles.card}>
        <Icon
          name={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
          size={28}
        />
        <Text align="center" role="alert">
          {hasPlaybackFailed
            ? t('media.viewer.playbackFailed')
            : downloadMessage}
        </Text>
        {isOnline && !hasPlaybackFailed && (
          <Button
            label={t('common.retry')}
            size="small"
            onPress={() => fileQuery.refetch()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  center: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  spinner: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  card: {
    maxWidth: 260,
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
}));
