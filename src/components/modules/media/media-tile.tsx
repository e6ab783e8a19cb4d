import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { usePreviewSource } from '@/hooks/media/use-preview-source';
import { createStyles } from '@/hooks/use-theme';
import { formatDuration } from '@/i18n/format-date';
import type { MediaItem } from '@/services/media/types';

import { MediaImage } from './media-image';

interface MediaTileProps {
  item: MediaItem;
  style?: StyleProp<ViewStyle>;
}

/** An item's thumbnail, with a badge for a video or a GIF. A GIF plays in place. */
export function MediaTile({ item, style }: MediaTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = usePreviewSource(item);

  return (
    <View style={[styles.tile, style]}>
      <MediaImage
        source={source}
        placeholder={item.placeholder}
        style={StyleSheet.absoluteFill}
      />
      {item.type !== 'photo' && (
        <View style={styles.badge}>
          {item.type === 'video' && (
            <Icon name="play" size={12} color="onPrimary" />
          )}
          <Text variant="caption" weight="bold" color="onPrimary">
            {item.type === 'gif'
              ? t('media.type.gif')
              : formatDuration(Math.round((item.durationMs ?? 0) / 1000))}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { overflow: 'hidden', backgroundColor: colors.surface },
  badge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
