const BATCH_ROWS = 500;

/** Slices small enough for one statement's parameters. */
export function* inBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_ROWS)
    yield items.slice(start, start + BATCH_ROWS);
}
