import { sql } from "kysely";
import { counter, key, required, type Untyped } from "./columns";

export async function createSpecies(db: Untyped): Promise<void> {
  await db.schema
    .createTable("species")
    .addColumn("id", "text", key)
    .addColumn("scientificName", "text", required)
    .addColumn("koreanName", "text", required)
    .addColumn("taxonGroup", "text", required)
    .addColumn("nationalStatus", "text")
    .addColumn("protectionGrade", "text")
    .addColumn("hierarchy", "text", required)
    .addColumn("externalTsn", "bigint")
    .addColumn("isImported", "integer", counter)
    .execute();

  await db.schema
    .createTable("speciesList")
    .addColumn("version", "text", key)
    .addColumn("starterVersion", "text", required)
    .addColumn("pack", "text", required)
    .execute();
  await sql`insert into "speciesList" values ('', '', '')`.execute(db);
}
