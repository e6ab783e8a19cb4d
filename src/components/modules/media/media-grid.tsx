import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { radii } from '@/config/theme';
import { useDoublePress } from '@/hooks/media/use-double-press';
import type { MediaItem } from '@/services/media/types';

import { getGridRows } from './grid-layout';
import { getMediaLabel } from './media-label';
import { MediaTile } from './media-tile';

const TILE_GAP = 3;

interface MediaGridProps {
  items: MediaItem[];
  onPressItem(index: number): void;
  onDoublePress?(): void;
  onLongPress?(): void;
  borderRadius?: number;
}

/** Shows 1 to 9 items across the parent's width. */
export function MediaGrid({
  items,
  onPressItem,
  onDoublePress,
  onLongPress,
  borderRadius = radii.card,
}: MediaGridProps): ReactElement {
  const handlePress = useDoublePress(onPressItem, onDoublePress);

  function renderTile(index: number): ReactElement | undefined {
    const item = items[index];

    return (
      item && (
        <Pressable
          key={index}
          accessibilityLabel={getMediaLabel(item.type, index, items.length)}
          onPress={() => handlePress(index)}
          onLongPress={onLongPress}
          style={styles.tile}
        >
          <MediaTile item={item} style={styles.tile} />
        </Pressable>
      )
    );
  }

  return (
    <View style={[styles.grid, { borderRadius }]}>
      {getGridRows(items).map(({ aspectRatio, columns }, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { aspectRatio }]}>
          {columns.map(({ flex, itemIndexes }, columnIndex) => (
            <View
              key={columnIndex}
              // A wide column also spans the gaps of the columns below it.
              style={[
                styles.column,
                { flexGrow: flex, flexBasis: (flex - 1) * TILE_GAP },
              ]}
            >
              {itemIndexes.map(renderTile)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { width: '100%', gap: TILE_GAP, overflow: 'hidden' },
  row: { width: '100%', flexDirection: 'row', gap: TILE_GAP },
  column: { gap: TILE_GAP },
  tile: { flex: 1 },
});
