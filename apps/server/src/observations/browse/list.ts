import type { Page } from "@deulpan/domain";
import { sql } from "kysely";
import type { Db } from "../../db";
import {
  CROWD,
  matchesOf,
  mayBeCrowded,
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
import { fewTraitRuns, runsOf } from "./runs";
import { allOf, testOf, type Browsing, type Search, type Sql } from "./search";

/** How many listings a request may read on the thread that serves everyone. */
const GLANCE_ROWS = 3000;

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
  const exact = exactEntry(search, narrow) ?? fewTraitRuns(db, search);
  if (exact) return (await pageOf(exact).execute(db)).rows;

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
    narrow && !mayBeCrowded(narrow)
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

/** An index that gives the matches, and nothing else, already in order. */
function exactEntry(
  { conditions }: Search,
  narrow: Entry | null,
): Entry | null {
  if (conditions.length === 0) return EVERY_LISTING;
  const isKeyed = narrow && keyedIndexes.includes(narrow.index);
  return isKeyed && conditions.length === 1 ? narrow : null;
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

  // One statement, as each may have to wait for a thread.
  const countsUpToCrowd = choices.map(
    (runs) => sql`select count(*) as count from (
      select 1 from ${ahead(db, search, runs, paging, runs.picks)} limit ${CROWD})`,
  );
  const rows = await heavyReads.rows(
    sql<{ count: number }>`${sql.join(countsUpToCrowd, sql` union all `)}`,
  );
  const counts = rows.map(({ count }) => count);
  return choices[counts.indexOf(Math.min(...counts))];
}
