/** A tile's position and size, in percent of the grid. */
export interface TileFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The number of tiles in each row, by tile count. The self view is last, and takes the most cropped tile. */
const PORTRAIT_ROWS: Record<number, number[]> = {
  3: [1, 2],
  4: [2, 2],
  5: [2, 2, 1],
  6: [2, 2, 2],
  7: [2, 2, 2, 1],
  8: [2, 2, 2, 2],
};

const LANDSCAPE_ROWS: Record<number, number[]> = {
  3: [2, 1],
  4: [2, 2],
  5: [3, 2],
  6: [3, 3],
  7: [4, 3],
  8: [4, 4],
};

/** A short row is stretched in portrait, and centered in landscape. */
export function getTileFrames(
  tileCount: number,
  isLandscape: boolean,
): TileFrame[] {
  const rowsByTileCount = isLandscape ? LANDSCAPE_ROWS : PORTRAIT_ROWS;
  const rows = rowsByTileCount[tileCount] ?? [tileCount];
  const height = 100 / rows.length;

  return rows.flatMap((rowTileCount, rowIndex) => {
    const width = 100 / (isLandscape ? Math.max(...rows) : rowTileCount);
    const margin = (100 - width * rowTileCount) / 2;

    return Array.from({ length: rowTileCount }, (_, columnIndex) => ({
      left: margin + columnIndex * width,
      top: rowIndex * height,
      width,
      height,
    }));
  });
}
