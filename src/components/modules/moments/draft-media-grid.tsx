import { range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMediaLabel } from '@/components/modules/media/media-label';
import { MediaSourceSheet } from '@/components/modules/media/media-source-sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { MAX_MOMENT_ITEM_COUNT } from '@/config/moments';
import { radii, spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useDraftState } from '@/hooks/moments/use-moment-draft';
import type { DraftItem } from '@/services/moments/draft-store';

import { AddMediaTile } from './add-media-tile';
import { DraftItemMenu } from './draft-item-menu';
import { DraftTile } from './draft-tile';
import { DraggableCell } from './draggable-cell';

const COLUMN_COUNT = 3;
const CELL_PADDING = 3;

export function DraftMediaGrid({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useAccount().moments;
  const { draft, preparingCount, isPublishing, activeUpload } = useDraftState();
  const [cellSize, setCellSize] = useState(1);
  const [isPicking, setIsPicking] = useState(false);
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const { items } = draft;
  const itemCount = items.length + preparingCount;

  function renderItem(item: DraftItem, index: number): ReactElement {
    const { id, type } = item.media;

    return (
      <DraggableCell
        key={id}
        index={index}
        itemCount={items.length}
        columnCount={COLUMN_COUNT}
        cellSize={cellSize}
        isEnabled={!isPublishing}
        onMove={(toIndex) => drafts.moveItem(index, toIndex)}
        style={styles.cell}
      >
        <DraftTile
          item={item}
          label={getMediaLabel(type, index, items.length)}
          isPublishing={isPublishing}
          uploadProgress={
            activeUpload?.mediaId === id ? activeUpload.progress : 0
          }
          onPress={() => setMenuIndex(index)}
          onRetry={onRetry}
          onRemove={() => drafts.removeItem(id)}
        />
      </DraggableCell>
    );
  }

  return (
    <View style={styles.container}>
      <View
        onLayout={({ nativeEvent }) =>
          setCellSize(nativeEvent.layout.width / COLUMN_COUNT)
        }
        style={styles.grid}
      >
        {items.map(renderItem)}
        {range(preparingCount).map((index) => (
          <View
            key={index}
            accessible
            role="progressbar"
            aria-label={t('moments.composer.preparing')}
            style={styles.cell}
          >
            <Skeleton height="100%" radius={radii.input} />
          </View>
        ))}
        {itemCount < MAX_MOMENT_ITEM_COUNT && (
          <View style={itemCount === 0 ? styles.wideCell : styles.cell}>
            <AddMediaTile
              itemCount={itemCount}
              disabled={isPublishing}
              onPress={() => setIsPicking(true)}
            />
          </View>
        )}
      </View>
      {items.length > 1 && (
        <Text variant="caption" color="textSecondary">
          {t('moments.composer.reorderHint')}
        </Text>
      )}
      <MediaSourceSheet
        allowsVideo
        visible={isPicking}
        maxItemCount={MAX_MOMENT_ITEM_COUNT - itemCount}
        onPick={drafts.addItems}
        onClose={() => setIsPicking(false)}
      />
      {menuIndex !== null && (
        <DraftItemMenu
          items={items}
          index={menuIndex}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // Rounded down, so that the third cell never wraps.
  cell: { width: '33.33%', aspectRatio: 1, padding: CELL_PADDING },
  wideCell: { width: '100%', padding: CELL_PADDING },
});
