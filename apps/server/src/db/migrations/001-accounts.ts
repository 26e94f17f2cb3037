import type { ColumnDefinitionBuilder } from "kysely";
import {
  addIndex,
  childOf,
  counter,
  key,
  required,
  type Untyped,
} from "./columns";

function unique(column: ColumnDefinitionBuilder) {
  return column.notNull().unique();
}

export async function createAccounts(db: Untyped): Promise<void> {
  await db.schema
    .createTable("users")
    .addColumn("id", "text", key)
    .addColumn("email", "text", unique)
    .addColumn("passwordHash", "text")
    .addColumn("displayName", "text", required)
    .addColumn("searchName", "text", required)
    .addColumn("avatarMediaId", "text")
    .addColumn("createdAt", "bigint", required)
    .addColumn("recordCount", "integer", counter)
    .addColumn("publicRecordCount", "integer", counter)
    .addColumn("lastChange", "integer", counter)
    .execute();
  await addIndex(db, "users", ["searchName", "id"]);

  await db.schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", key)
    .addColumn("userId", "text", childOf("users.id"))
    .addColumn("expiresAt", "bigint", required)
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
    .addColumn("expiresAt", "bigint", required)
    .execute();

  await db.schema
    .createTable("secrets")
    .addColumn("name", "text", key)
    .addColumn("value", "text", required)
    .execute();

  await db.schema
    .createTable("media")
    .addColumn("id", "text", key)
    .addColumn("ownerId", "text", childOf("users.id"))
    .addColumn("storagePath", "text", unique)
    .addColumn("fileKey", "text", unique)
    .addColumn("observationId", "text")
    .addColumn("isAvatar", "smallint", counter)
    .addColumn("kind", "text", required)
    .addColumn("mimeType", "text", required)
    .addColumn("bytes", "bigint", required)
    .addColumn("width", "integer")
    .addColumn("height", "integer")
    .addColumn("durationS", "double precision")
    .addColumn("thumbhash", "text")
    .addColumn("uploadedAt", "bigint", required)
    .execute();
  await addIndex(db, "media", ["observationId"]);
  await addIndex(db, "media", ["ownerId"]);
}
