import { key, required, type Untyped } from "./columns";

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
    .execute();

  await db.schema
    .createTable("speciesList")
    .addColumn("version", "text", key)
    .execute();
}
