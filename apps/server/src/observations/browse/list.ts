import type { RecordSort } from "@deulpan/domain";
import { sql } from "kysely";
import { Refusal } from "../../http";
import {
  datesOf,
  DAY_MS,
  listings,
  matchesOf,
  narrowEntry,
  type Entry,
  type ListingIndex,
} from "./indexChoice";
import { allOf, inScope, type Browsing, type Search, type Sql } from "./search";

/** How many listings a request may read on the thread that serves everyone. */
const GLANCE_ROWS = 3000;

export type Paging = { sort: RecordSort; limit: number; cursor?: string };
type Key = { seq: number; observedMs: number };

const orders = {
  created: { index: "byArrival", order: sql`order by seq desc` },
  observed: {
    index: "byObserved",
    order: sql`order by "observedMs" desc, seq desc`,
  },
} satisfies Record<RecordSort, { index: ListingIndex; order: Sql }>;

/** One page of matches, newest first, by key: each appears once, however deep the page. */
export async function findPage(
  browsing: Browsing,
  search: Search,
  paging: Paging,
): Promise<{ seqs: number[]; nextCursor: string | null }> {
  const keys = await findKeys(browsing, search, paging);
  const last = keys.length > paging.limit ? keys[paging.limit - 1] : null;
  return {
    seqs: keys.slice(0, paging.limit).map((key) => key.seq),
    nextCursor: last && `${last.observedMs}_${last.seq}`,
  };
}

async function findKeys(
  { db, heavyReads }: Browsing,
  search: Search,
  paging: Paging,
): Promise<Key[]> {
  const { index, order } = orders[paging.sort];
  const range = allOf([
    ...pastCursor(paging),
    ...withinDates(search, paging.sort),
  ]);
  const wanted = paging.limit + 1;
  function pageOf(entry: Entry) {
    return sql<Key>`select seq, "observedMs" from ${matchesOf(db, search, entry)} and ${range} ${order} limit ${wanted}`;
  }
  const entry = narrowEntry(search) ?? { index };
  if (readsOnlyMatches(search, entry, paging.sort))
    return (await pageOf(entry).execute(db)).rows;

  // Most filters fill a page from the newest listings. Only the rest need a search.
  const first = sql`from ${listings(db, index)} where ${inScope(search)} and ${range} ${order} limit 1`;
  const isNew =
    paging.sort === "created"
      ? sql`seq > (select seq ${first}) - ${sql.lit(GLANCE_ROWS)}`
      : sql`"observedMs" >= coalesce((select "observedMs" ${first} offset ${sql.lit(GLANCE_ROWS)}), ${Number.MIN_SAFE_INTEGER})`;
  const { rows } = await pageOf({ index, test: isNew }).execute(db);
  return rows.length === wanted ? rows : heavyReads.rows(pageOf(entry));
}

/** Whether the index gives the matches, and nothing else, already in order. */
function readsOnlyMatches(
  { conditions }: Search,
  { index }: Entry,
  sort: RecordSort,
): boolean {
  if (conditions.length === 0) return true;
  return (
    sort === "created" &&
    conditions.length === 1 &&
    ["byOwner", "bySpecies", "byRegion"].includes(index)
  );
}

function pastCursor({ cursor, sort }: Paging): Sql[] {
  if (cursor === undefined) return [];
  const parts = /^(-?\d{1,13})_(\d{1,9})$/.exec(cursor);
  if (!parts)
    throw new Refusal("invalid", {
      fields: { cursor: "This is not a cursor from this list" },
    });
  const [observedMs, seq] = parts.slice(1).map(Number);
  return [
    sort === "created"
      ? sql`seq < ${seq}`
      : sql`("observedMs", seq) < (${observedMs}, ${seq})`,
  ];
}

// No UTC offset reaches a whole day, so local dates bound the instants too.
function withinDates({ conditions }: Search, sort: RecordSort): Sql[] {
  if (sort !== "observed") return [];
  const { from, to } = datesOf(conditions);
  return [
    ...(from ? [sql`"observedMs" > ${Date.parse(from) - DAY_MS}`] : []),
    ...(to ? [sql`"observedMs" < ${Date.parse(to) + 2 * DAY_MS}`] : []),
  ];
}
