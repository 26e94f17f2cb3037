import type { Observation, Page, RecordSort } from "@deulpan/domain";

function sortKey(record: Observation, sort: RecordSort): number {
  return Date.parse(sort === "created" ? record.createdAt : record.observedAt);
}

export function newestFirst<Item extends Observation>(
  records: Item[],
  sort: RecordSort,
): Item[] {
  return records
    .map((record) => ({ record, key: sortKey(record, sort) }))
    .sort((a, b) => b.key - a.key)
    .map(({ record }) => record);
}

/** Whether the record's place in the order lies within a list's first page. */
export function spans(
  page: Page<Observation>,
  record: Observation,
  sort: RecordSort,
): boolean {
  const last = page.items.at(-1);
  if (!last || page.nextCursor === null) return true;
  return sortKey(record, sort) > sortKey(last, sort);
}
