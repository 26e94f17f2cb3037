import { boundsAround, type Bounds } from "@deulpan/domain";
import { sql } from "kysely";
import { isPostgres, type Db } from "../../db";
import {
  cellCountIn,
  cellKeysIn,
  dayCode,
  PLOT_LEVEL,
  TILE_LEVEL,
} from "../listings";
import {
  allOf,
  inScope,
  testOf,
  type Condition,
  type Search,
  type Sql,
} from "./search";

const MOST_PLOTS = 100;
const MOST_TILES = 400;
const MOST_DISTRICTS = 10;
const MOST_DAYS = 92;
export const DAY_MS = 86_400_000;

export type ListingIndex =
  | "byArrival"
  | "byObserved"
  | "byDay"
  | "byRegion"
  | "byTile"
  | "byTileGroup"
  | "byPlot"
  | "byOwner"
  | "bySpecies";

/** An index, and the test that enters it where the search's own conditions do not. */
export type Entry = { index: ListingIndex; test?: Sql };

/** The index that holds the fewest listings besides the matches, if any is narrow. */
export function narrowEntry({ conditions }: Search): Entry | null {
  const bounds = boundsOf(conditions);
  if (bounds && cellCountIn(bounds, PLOT_LEVEL) <= MOST_PLOTS)
    return {
      index: "byPlot",
      test: sql`plot in (${sql.join(cellKeysIn(bounds, PLOT_LEVEL))})`,
    };
  if (conditions.some((c) => c.kind === "oneOf" && c.facet === "owner"))
    return { index: "byOwner" };
  if (conditions.some((c) => c.kind === "oneOf" && c.facet === "species"))
    return { index: "bySpecies" };
  if (conditions.some(isFewDistricts)) return { index: "byRegion" };

  const { from, to } = datesOf(conditions);
  if (from && to && Date.parse(to) - Date.parse(from) < MOST_DAYS * DAY_MS)
    return { index: "byDay", test: onDays(from, to) };
  if (bounds && cellCountIn(bounds, TILE_LEVEL) <= MOST_TILES)
    return {
      index: "byTile",
      test: sql`tile in (${sql.join(cellKeysIn(bounds, TILE_LEVEL))})`,
    };
  return null;
}

/**
 * SQLite is told its index: left to choose, it needs statistics that a growing
 * database would have to keep fresh. PostgreSQL keeps its own.
 */
export function listings(db: Db, index: ListingIndex): Sql {
  return sql.raw(
    isPostgres(db) ? "listings" : `listings indexed by "listings_${index}"`,
  );
}

/** The FROM and WHERE of a query over every match. */
export function matchesOf(db: Db, search: Search, { index, test }: Entry): Sql {
  const tests = [
    inScope(search),
    ...(test ? [test] : []),
    ...search.conditions.map(testOf),
  ];
  return sql`${listings(db, index)} where ${allOf(tests)}`;
}

/** The smallest box that the search names. */
export function boundsOf(conditions: Condition[]): Bounds | undefined {
  return conditions
    .flatMap((c) =>
      c.kind === "inBounds"
        ? [c.bounds]
        : c.kind === "near"
          ? [boundsAround(c.centre, c.km)]
          : [],
    )
    .sort((a, b) => cellCountIn(a, PLOT_LEVEL) - cellCountIn(b, PLOT_LEVEL))
    .at(0);
}

export function datesOf(conditions: Condition[]): {
  from?: string;
  to?: string;
} {
  return {
    from: conditions.find((c) => c.kind === "onOrAfter")?.date,
    to: conditions.find((c) => c.kind === "onOrBefore")?.date,
  };
}

function isFewDistricts(condition: Condition): boolean {
  return (
    condition.kind === "inRegions" &&
    condition.codes.length <= MOST_DISTRICTS &&
    condition.codes.every((code) => code.length === 5)
  );
}

// Named one by one, each day is read newest first and left as soon as it has nothing to add.
function onDays(from: string, to: string): Sql {
  const days = [dayCode(from)];
  for (let ms = Date.parse(from) + DAY_MS; ms <= Date.parse(to); ms += DAY_MS)
    days.push(dayCode(new Date(ms).toISOString().slice(0, 10)));
  return sql`day in (${sql.join(days)})`;
}
