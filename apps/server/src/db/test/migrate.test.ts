import { openDatabase } from "..";
import { createStorage } from "../../../test/harness";
import { migrations } from "../migrations";

let storage, settings;
beforeEach(async () => {
  storage = await createStorage();
  settings = {
    dataDir: storage.env.DATA_DIR,
    databaseUrl: storage.env.DATABASE_URL,
  };
});
afterEach(() => storage.remove());

async function withDatabase(use) {
  const db = await openDatabase(settings);
  return use(db).finally(() => db.destroy());
}
const versions = () =>
  withDatabase((db) => db.selectFrom("migrations").selectAll().execute());

test("each step runs once, also when instances on PostgreSQL start together", async () => {
  const instances = settings.databaseUrl ? 3 : 1;
  await Promise.all(Array.from({ length: instances }, versions));
  expect(await versions()).toHaveLength(migrations.length);
});

test("a step that fails leaves nothing half made", async () => {
  migrations.push(async (db) => {
    await db.schema.createTable("halfMade").addColumn("id", "text").execute();
    throw new Error("power cut");
  });
  await expect(versions().finally(() => migrations.pop())).rejects.toThrow(
    "power cut",
  );
  const tables = await withDatabase((db) => db.introspection.getTables());
  expect(tables.map((table) => table.name)).not.toContain("halfMade");
});

test("a database from a newer release is refused", async () => {
  await withDatabase((db) =>
    db
      .insertInto("migrations")
      .values({ version: migrations.length + 1 })
      .execute(),
  );
  await expect(versions()).rejects.toThrow(/newer release/);
});
