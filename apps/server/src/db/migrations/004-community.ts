import {
  addIndex,
  childOf,
  counter,
  mentionOf,
  required,
  risingKey,
  type Untyped,
} from "./columns";

export async function createCommunity(db: Untyped): Promise<void> {
  await createDiscussion(db);
  await createMissions(db);
}

async function createDiscussion(db: Untyped): Promise<void> {
  await db.schema
    .createTable("suggestions")
    .addColumn("seq", "integer", risingKey(db))
    .addColumn("id", "text", (column) => column.notNull().unique())
    .addColumn("observationId", "text", childOf("observations.id"))
    .addColumn("authorId", "text", mentionOf("users.id"))
    .addColumn("speciesId", "text", (column) =>
      column.notNull().references("species.id"),
    )
    .addColumn("reason", "text", required)
    .addColumn("accepted", "smallint", counter)
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("suggestions_one_a_species", [
      "observationId",
      "speciesId",
    ])
    .execute();
  await addIndex(db, "suggestions", ["authorId"]);
  await addIndex(db, "suggestions", ["speciesId"]);

  await db.schema
    .createTable("backings")
    .addColumn("observationId", "text", childOf("observations.id"))
    .addColumn("userId", "text", mentionOf("users.id"))
    .addColumn("suggestionId", "text", childOf("suggestions.id"))
    .addColumn("isAuthor", "smallint", required)
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("backings_one_a_person", ["observationId", "userId"])
    .execute();
  await addIndex(db, "backings", ["suggestionId"]);
  await addIndex(db, "backings", ["userId"]);

  await db.schema
    .createTable("comments")
    .addColumn("seq", "integer", risingKey(db))
    .addColumn("id", "text", (column) => column.notNull().unique())
    .addColumn("observationId", "text", childOf("observations.id"))
    .addColumn("authorId", "text", mentionOf("users.id"))
    .addColumn("text", "text", required)
    .addColumn("deleted", "smallint", counter)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await addIndex(db, "comments", ["observationId", "seq"]);
  await addIndex(db, "comments", ["authorId"]);
}

async function createMissions(db: Untyped): Promise<void> {
  await db.schema
    .createTable("missions")
    .addColumn("seq", "integer", risingKey(db))
    .addColumn("id", "text", (column) => column.notNull().unique())
    .addColumn("ownerId", "text", mentionOf("users.id"))
    .addColumn("title", "text", required)
    .addColumn("description", "text", required)
    .addColumn("taxonGroups", "text", required)
    .addColumn("areaRegionCodes", "text", required)
    .addColumn("areaPolygon", "text")
    .addColumn("startDate", "text", required)
    .addColumn("endDate", "text")
    .addColumn("isPublic", "smallint", required)
    .addColumn("state", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();
  await addIndex(db, "missions", ["ownerId"]);

  await db.schema
    .createTable("participants")
    .addColumn("missionId", "text", childOf("missions.id"))
    .addColumn("userId", "text", childOf("users.id"))
    .addColumn("joinedAt", "bigint", required)
    .addPrimaryKeyConstraint("participants_key", ["missionId", "userId"])
    .execute();
  await addIndex(db, "participants", ["userId"]);

  await db.schema
    .createTable("missionRemovals")
    .addColumn("observationId", "text", childOf("observations.id"))
    .addColumn("missionId", "text", childOf("missions.id"))
    .addPrimaryKeyConstraint("missionRemovals_key", [
      "observationId",
      "missionId",
    ])
    .execute();
}
