import {
  addIndex,
  childOf,
  counter,
  key,
  required,
  type Untyped,
} from "./columns";

export async function createAccounts(db: Untyped): Promise<void> {
  await db.schema
    .createTable("users")
    .addColumn("id", "text", key)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("passwordHash", "text")
    .addColumn("displayName", "text", required)
    .addColumn("avatarPath", "text")
    .addColumn("createdAt", "bigint", required)
    .addColumn("recordCount", "integer", counter)
    .addColumn("publicRecordCount", "integer", counter)
    .addColumn("lastChange", "integer", counter)
    .execute();

  await db.schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", key)
    .addColumn("userId", "text", childOf("users.id"))
    .addColumn("createdAt", "bigint", required)
    .execute();
  await addIndex(db, "sessions", ["userId"]);

  await db.schema
    .createTable("magicLinks")
    .addColumn("tokenHash", "text", key)
    .addColumn("email", "text", required)
    .addColumn("displayName", "text")
    .addColumn("expiresAt", "bigint", required)
    .execute();

  await db.schema
    .createTable("attempts")
    .addColumn("key", "text", key)
    .addColumn("count", "integer", required)
    .addColumn("resetsAt", "bigint", required)
    .execute();

  // No foreign keys: a row stays until its files are gone.
  await db.schema
    .createTable("media")
    .addColumn("storagePath", "text", key)
    .addColumn("id", "text", required)
    .addColumn("ownerId", "text", required)
    .addColumn("claim", "text")
    .addColumn("observationId", "text")
    .addColumn("kind", "text", required)
    .addColumn("contentType", "text", required)
    .addColumn("bytes", "bigint", required)
    .addColumn("width", "integer")
    .addColumn("height", "integer")
    .addColumn("durationS", "double precision")
    .addColumn("thumbhash", "text")
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("media_ownerId_id", ["ownerId", "id"])
    .execute();
  await addIndex(db, "media", ["observationId"]);
  await addIndex(db, "media", ["claim", "createdAt"]);
}
