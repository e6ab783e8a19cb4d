import { replaceEqualDeep } from '@tanstack/react-query';

import { hasSameItems } from '@/utils/has-same-items';

/**
 * Returns a function that takes a rebuilt list and reuses each equal item of the
 * previous one, and the whole list if nothing changed. A memoized row then
 * renders only when its own content changes.
 */
export function createListStabilizer<Item>(
  getKey: (item: Item) => string,
): (items: Item[]) => Item[] {
  let previousItems: Item[] = [];

  return (items) => {
    const previousByKey = new Map(
      previousItems.map((item) => [getKey(item), item]),
    );
    const stableItems = items.map((item) =>
      replaceEqualDeep(previousByKey.get(getKey(item)), item),
    );

    if (!hasSameItems(stableItems, previousItems)) {
      previousItems = stableItems;
    }
    return previousItems;
  };
}
