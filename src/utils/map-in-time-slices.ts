const BATCH_SIZE = 16;
const TIME_SLICE_MS = 12;

/**
 * Maps `items` in order and yields to the event loop after each time slice.
 * WebCrypto runs on the JavaScript thread on phones, so a plain `Promise.all`
 * over hundreds of operations would block rendering and input.
 */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = performance.now();

  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }

    const batch = items.slice(index, index + BATCH_SIZE);
    results.push(...(await Promise.all(batch.map(mapItem))));
  }
  return results;
}
