import {
  addIndex,
  childOf,
  required,
  risingKey,
  type Untyped,
} from "./columns";

export async function createObservations(db: Untyped): Promise<void> {
  await db.schema
    .createTable("observations")
    .addColumn("seq", "integer", risingKey(db))
    .addColumn("id", "text", (column) => column.notNull().unique())
    .addColumn("ownerId", "text", (column) =>
      column.notNull().references("users.id"),
    )
    .addColumn("change", "integer", required)
    .addColumn("media", "text", required)
    .addColumn("taxonGroup", "text", required)
    .addColumn("speciesId", "text", (column) => column.references("species.id"))
    .addColumn("idStatus", "text", required)
    .addColumn("habitat", "text", required)
    .addColumn("count", "integer", required)
    .addColumn("note", "text", required)
    .addColumn("observedAt", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("accuracyM", "double precision")
    .addColumn("regionCode", "text")
    .addColumn("obscured", "smallint", required)
    .addColumn("publicRegionCode", "text")
    .addColumn("weatherCondition", "text")
    .addColumn("weatherTempC", "double precision")
    .addColumn("weatherSource", "text")
    .addColumn("visibility", "text", required)
    .addColumn("tags", "text", required)
    .addColumn("rejectedMissions", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("updatedAt", "bigint", required)
    .execute();
  await addIndex(db, "observations", ["ownerId", "change"]);
  await addIndex(db, "observations", ["speciesId", "obscured"]);

  await db.schema
    .createTable("deletedObservations")
    .addColumn("ownerId", "text", childOf("users.id"))
    .addColumn("id", "text", required)
    .addColumn("change", "integer", required)
    .addPrimaryKeyConstraint("deletedObservations_key", ["ownerId", "id"])
    .execute();
  await addIndex(db, "deletedObservations", ["ownerId", "change"]);
}
