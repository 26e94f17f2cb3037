import { sql, type CreateTableBuilder } from "kysely";
import { isPostgres } from "../database";
import { required, type Untyped } from "./columns";

const traits = ["taxonGroup", "habitat", "weather", "idStatus", "named"];
const facets = [...traits, "region", "day"];
const tested = [...facets, "lat", "lng", "observedMs"];
const arrival = ["seq", ...tested];
const observed = ["observedMs", ...arrival];

// Each index carries the columns that its queries test, so they never visit the table.
const indexes = {
  byArrival: arrival,
  byObserved: observed,
  byDay: ["day", ...arrival],
  byTraits: [...traits, ...arrival],
  byTraitsObserved: [...traits, ...observed],
  byRegion: ["region", ...arrival],
  byRegionObserved: ["region", ...observed],
  byOwner: ["ownerId", ...arrival, "speciesId"],
  byOwnerObserved: ["ownerId", ...observed, "speciesId"],
  bySpecies: ["speciesId", ...arrival],
  bySpeciesObserved: ["speciesId", ...observed],
  byTile: ["tile", ...arrival],
  byTileGroup: ["tile", ...facets, "lat", "lng", "seq"],
  byPlot: ["plot", ...arrival],
};

export async function createListings(db: Untyped): Promise<void> {
  function storedByKey<Table extends string, Column extends string>(
    table: CreateTableBuilder<Table, Column>,
  ) {
    return isPostgres(db) ? table : table.modifyEnd(sql`without rowid`);
  }

  await db.schema
    .createTable("listings")
    .addColumn("scope", "text", required)
    .addColumn("seq", "integer", required)
    .addColumn("taxonGroup", "smallint", required)
    .addColumn("habitat", "smallint", required)
    .addColumn("weather", "smallint", required)
    .addColumn("idStatus", "smallint", required)
    .addColumn("named", "smallint", required)
    .addColumn("region", "integer")
    .addColumn("day", "integer", required)
    .addColumn("observedMs", "bigint", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("tile", "bigint", required)
    .addColumn("plot", "bigint", required)
    .addColumn("ownerId", "text", required)
    .addColumn("speciesId", "text")
    .addPrimaryKeyConstraint("listings_key", ["scope", "seq"])
    .$call(storedByKey)
    .execute();
  for (const [name, columns] of Object.entries(indexes)) {
    await db.schema
      .createIndex(`listings_${name}`)
      .on("listings")
      .columns([...new Set(["scope", ...columns])])
      .execute();
  }

  await db.schema
    .createTable("cellCounts")
    .addColumn("scope", "text", required)
    .addColumn("level", "smallint", required)
    .addColumn("x", "integer", required)
    .addColumn("y", "integer", required)
    .addColumn("taxonGroup", "smallint", required)
    .addColumn("count", "integer", required)
    .addColumn("latSum", "bigint", required)
    .addColumn("lngSum", "bigint", required)
    .addColumn("seqSum", "bigint", required)
    .addPrimaryKeyConstraint("cellCounts_key", [
      "scope",
      "level",
      "x",
      "y",
      "taxonGroup",
    ])
    .$call(storedByKey)
    .execute();

  await db.schema
    .createTable("monthCounts")
    .addColumn("scope", "text", required)
    .addColumn("month", "integer", required)
    .addColumn("taxonGroup", "smallint", required)
    .addColumn("count", "integer", required)
    .addPrimaryKeyConstraint("monthCounts_key", [
      "scope",
      "month",
      "taxonGroup",
    ])
    .$call(storedByKey)
    .execute();

  for (const table of ["cellCounts", "monthCounts"]) {
    await db.schema
      .createIndex(`${table}_emptied`)
      .on(table)
      .column("count")
      .where("count", "=", 0)
      .execute();
  }
}
