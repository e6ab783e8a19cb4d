import { zip } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/config/theme';
import type { CallTile } from '@/hooks/calls/use-call-tiles';

import { getTileFrames } from './grid-layout';
import { ParticipantTile } from './participant-tile';

const TILE_MARGIN = 3;
/** An avatar's size as a fraction of its tile's share of the window height. */
const AVATAR_SIZE_RATIO = 0.26;
const MAX_AVATAR_SIZE = 104;

/** Tiles are positioned, not nested in rows, so that no video remounts when the layout changes. */
export function ParticipantGrid({
  tiles,
}: {
  tiles: CallTile[];
}): ReactElement {
  const window = useWindowDimensions();
  const frames = getTileFrames(tiles.length, window.width > window.height);

  return (
    <View style={styles.grid}>
      {zip(tiles, frames).map(([tile, { left, top, width, height }]) => (
        <View
          key={tile.user.id}
          style={[
            styles.cell,
            {
              left: `${left}%`,
              top: `${top}%`,
              width: `${width}%`,
              height: `${height}%`,
            },
          ]}
        >
          <ParticipantTile
            tile={tile}
            variant="grid"
            avatarSize={Math.min(
              (window.height * height * AVATAR_SIZE_RATIO) / 100,
              MAX_AVATAR_SIZE,
            )}
            style={styles.tile}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: spacing.sm },
  cell: { position: 'absolute', padding: TILE_MARGIN },
  tile: { flex: 1 },
});
