import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaTile } from '@/components/modules/media/media-tile';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconCircle } from '@/components/ui/icon-circle';
import { Pressable } from '@/components/ui/pressable';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { DRAG_DELAY_MS } from '@/hooks/moments/use-tile-drag';
import { createStyles } from '@/hooks/use-theme';
import { toStagedMediaItem } from '@/services/media/media-item';
import type { DraftItem } from '@/services/moments/draft-store';

const REMOVE_BUTTON_SIZE = 28;

interface Props {
  item: DraftItem;
  label: string;
  isPublishing: boolean;
  /** From 0 to 1. */
  uploadProgress: number;
  onPress(): void;
  onRetry(): void;
  onRemove(): void;
}

/** A draft's item with its upload state. It fills its parent. */
export function DraftTile({
  item,
  label,
  isPublishing,
  uploadProgress,
  onPress,
  onRetry,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.tile}>
      <Pressable
        aria-label={
          item.hasFailed ? t('moments.composer.retryItem', { label }) : label
        }
        disabled={isPublishing}
        onPress={item.hasFailed ? onRetry : onPress}
        // Keeps the release of a drag from counting as a press.
        onLongPress={noop}
        delayLongPress={DRAG_DELAY_MS}
        style={styles.fill}
      >
        <MediaTile item={toStagedMediaItem(item.media)} style={styles.media} />
        {item.hasFailed && (
          <View style={[StyleSheet.absoluteFill, styles.scrim, styles.retry]}>
            <Icon name="refresh" size={26} color="onPrimary" />
            <Text
              variant="caption"
              weight="bold"
              color="onPrimary"
              align="center"
            >
              {t('moments.composer.retry')}
            </Text>
          </View>
        )}
      </Pressable>
      {isPublishing && item.ref === null && !item.hasFailed && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          <View style={styles.progress}>
            <ProgressBar
              progress={uploadProgress}
              label={t('moments.composer.uploading', { label })}
              color="onPrimary"
              trackColor="textSecondary"
            />
          </View>
        </View>
      )}
      <View style={styles.corner}>
        {!isPublishing && (
          <IconButton
            variant="overlay"
            icon="close"
            size={REMOVE_BUTTON_SIZE}
            label={t('moments.composer.removeItem', { label })}
            onPress={onRemove}
          />
        )}
        {isPublishing && item.ref !== null && (
          <View
            accessible
            role="img"
            aria-label={t('moments.composer.uploaded')}
          >
            <IconCircle
              filled
              icon="checkmark"
              tone="success"
              size={REMOVE_BUTTON_SIZE}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radii.input },
  fill: { flex: 1 },
  // A browser's own image drag would cancel the reorder gesture.
  media: { flex: 1, pointerEvents: 'none' },
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: colors.scrim,
  },
  // Clears the remove button on a small tile.
  retry: { paddingTop: spacing.xxl },
  progress: { width: '80%' },
  // The padding keeps the button's hit slop inside its parent, which Android requires.
  corner: { position: 'absolute', top: 0, right: 0, padding: spacing.sm },
}));
