import type { ImageSize } from '@/utils/image-size';

const MIN_SINGLE_ASPECT_RATIO = 4 / 5;
const MAX_SINGLE_ASPECT_RATIO = 16 / 9;

export interface GridColumn {
  flex: number;
  /** The items that are stacked in this column. */
  itemIndexes: number[];
}

export interface GridRow {
  aspectRatio: number;
  columns: GridColumn[];
}

function createEvenRow(itemIndexes: number[], aspectRatio: number): GridRow {
  return {
    aspectRatio,
    columns: itemIndexes.map((index) => ({ flex: 1, itemIndexes: [index] })),
  };
}

function createSquareRow(...itemIndexes: number[]): GridRow {
  return createEvenRow(itemIndexes, itemIndexes.length);
}

/** The first item is large, with the next two stacked beside it. */
function createFeaturedRow(aspectRatio: number): GridRow {
  return {
    aspectRatio,
    columns: [
      { flex: 2, itemIndexes: [0] },
      { flex: 1, itemIndexes: [1, 2] },
    ],
  };
}

const ROWS_BY_ITEM_COUNT: Record<number, GridRow[]> = {
  2: [createEvenRow([0, 1], 3 / 2)],
  3: [createFeaturedRow(7 / 6)],
  4: [createEvenRow([0], 3 / 2), createSquareRow(1, 2, 3)],
  5: [createEvenRow([0, 1], 5 / 3), createSquareRow(2, 3, 4)],
  6: [createFeaturedRow(3 / 2), createSquareRow(3, 4, 5)],
  7: [
    createEvenRow([0], 2),
    createSquareRow(1, 2, 3),
    createSquareRow(4, 5, 6),
  ],
  8: [
    createSquareRow(0, 1),
    createSquareRow(2, 3, 4),
    createSquareRow(5, 6, 7),
  ],
  9: [
    createSquareRow(0, 1, 2),
    createSquareRow(3, 4, 5),
    createSquareRow(6, 7, 8),
  ],
};

/** Lays out 1 to 9 items. A single item keeps its shape unless it is very tall or wide. */
export function getGridRows(items: ImageSize[]): GridRow[] {
  const [firstItem] = items;
  if (items.length !== 1 || !firstItem) {
    return ROWS_BY_ITEM_COUNT[items.length] ?? [];
  }

  const aspectRatio = Math.min(
    Math.max(firstItem.width / firstItem.height, MIN_SINGLE_ASPECT_RATIO),
    MAX_SINGLE_ASPECT_RATIO,
  );

  return [createEvenRow([0], aspectRatio)];
}
