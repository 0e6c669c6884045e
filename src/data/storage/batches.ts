/** Android 11 and older bind at most 999 SQL variables, and the store uses one per key. */
export const MAX_BATCH_KEY_COUNT = 200;

export function splitIntoBatches<Item>(
  items: Item[],
  batchSize: number,
): Item[][] {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
