import type { Page } from "@deulpan/domain";
import { sql } from "kysely";
import type { Db } from "../../db";
import {
  matchesOf,
  narrowEntry,
  type Entry,
  type ListingIndex,
} from "./indexChoice";
import {
  cursorAt,
  firstOf,
  inOrder,
  stretchOf,
  type Key,
  type Paging,
} from "./pageOrder";
import { runsOf } from "./runs";
import { allOf, testOf, type Browsing, type Search, type Sql } from "./search";

/** How many listings a request may read on the thread that serves everyone. */
const GLANCE_ROWS = 3000;
/** Filters are compared by counting their listings, up to this many. */
const MOST_COUNTED = 100_000;

const EVERY_LISTING: Entry = { index: "byArrival" };
const keyedIndexes: ListingIndex[] = ["byOwner", "bySpecies", "byRegion"];

/** The `seq`s of one page of matches, newest first, by key: each appears once, however deep the page. */
export async function findPage(
  browsing: Browsing,
  search: Search,
  paging: Paging,
): Promise<Page<number>> {
  const keys = await findKeys(browsing, search, paging);
  const { limit } = paging;
  return {
    items: keys.slice(0, limit).map((key) => key.seq),
    nextCursor: keys.length > limit ? cursorAt(keys[limit - 1]) : null,
  };
}

async function findKeys(
  browsing: Browsing,
  search: Search,
  paging: Paging,
): Promise<Key[]> {
  const { db, heavyReads } = browsing;
  const wanted = paging.limit + 1;
  function pageOf(entry: Entry) {
    return sql<Key>`select seq, "observedMs" from ${ahead(db, search, entry, paging)} ${firstOf(wanted, paging)}`;
  }
  const narrow = narrowEntry(search);
  if (readsOnlyMatches(search, narrow))
    return (await pageOf(narrow ?? EVERY_LISTING).execute(db)).rows;

  // Most filters fill a page from the newest listings. Only the rest need a search.
  const start = narrow?.picks ? narrow : EVERY_LISTING;
  const { rows } = await sql<Key>`
    select seq, "observedMs" from (
      select seq, "observedMs", ${allOf(search.conditions.map(testOf))} as matched
      from ${ahead(db, search, start, paging, start.picks ?? [])} ${firstOf(GLANCE_ROWS, paging)}
    ) as newest
    where matched ${firstOf(wanted, paging)}`.execute(db);
  if (rows.length === wanted) return rows;

  const entry =
    narrow && narrow.index !== "byDay"
      ? narrow
      : await shortestRuns(browsing, search, paging);
  return heavyReads.rows(pageOf(entry));
}

/** The FROM and WHERE of the listings from this page on that meet the conditions. */
function ahead(
  db: Db,
  search: Search,
  entry: Entry,
  paging: Paging,
  conditions = search.conditions,
): Sql {
  const matches = matchesOf(
    db,
    { ...search, conditions },
    inOrder(entry, paging.sort),
  );
  return sql`${matches} and ${stretchOf(search, paging)}`;
}

/** Whether the index gives the matches, and nothing else, already in order. */
function readsOnlyMatches(
  { conditions }: Search,
  narrow: Entry | null,
): boolean {
  if (conditions.length !== 1) return conditions.length === 0;
  return narrow !== null && keyedIndexes.includes(narrow.index);
}

/** Filters that match nothing together cost as many listings as the rarest of them has. */
async function shortestRuns(
  { db, heavyReads }: Browsing,
  search: Search,
  paging: Paging,
): Promise<Entry> {
  // By date observed, every index keeps to the dates already.
  const choices = runsOf(db, search).filter(
    ({ index }) => paging.sort === "created" || index !== "byDay",
  );
  if (choices.length < 2) return choices[0] ?? EVERY_LISTING;

  const counts: number[] = [];
  for (const runs of choices) {
    const [{ count }] = await heavyReads.rows(sql<{ count: number }>`
      select count(*) as count from (
        select 1 from ${ahead(db, search, runs, paging, runs.picks)}
        limit ${Math.min(MOST_COUNTED, ...counts)}
      )`);
    counts.push(count);
  }
  return choices[counts.indexOf(Math.min(...counts))];
}
