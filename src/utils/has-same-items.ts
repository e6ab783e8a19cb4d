/** Compares two arrays by the identity of their items, in order. */
export function hasSameItems<Item>(first: Item[], second: Item[]): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}
