import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MediaTile } from '@/components/modules/media/media-tile';
import { IconButton } from '@/components/ui/icon-button';
import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing } from '@/config/theme';
import type { PendingAttachment } from '@/state/pending-attachment-store';
import { toStagedMediaItem } from '@/services/media/media-item';

const TILE_SIZE = 88;

interface Props {
  attachments: PendingAttachment[];
  onRemove: (key: string) => void;
}

/** The attachments that the next message will carry. */
export function AttachmentStrip({
  attachments,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.strip}
    >
      {attachments.map(({ key, media }, index) => (
        <View key={key}>
          {media ? (
            <MediaTile item={toStagedMediaItem(media)} style={styles.tile} />
          ) : (
            <Skeleton
              width={TILE_SIZE}
              height={TILE_SIZE}
              radius={radii.input}
            />
          )}
          <View style={styles.removeButton}>
            <IconButton
              variant="overlay"
              icon="close"
              size={26}
              label={t('conversation.composer.removeAttachment', {
                position: index + 1,
              })}
              onPress={() => onRemove(key)}
            />
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm, paddingHorizontal: spacing.md },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.input },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
