import type { TestServer } from "./harness";

/** The name of every file in the store, whether or not a row points to it. */
export async function storedFiles({ services: { db, media } }: TestServer) {
  const { value: folder } = await db
    .selectFrom("secrets")
    .select("value")
    .where("name", "=", "mediaFolder")
    .executeTakeFirstOrThrow();
  const names = [];
  const soon = new Date(Date.now() + 60_000);
  for await (const batch of media.store.list(folder, soon))
    names.push(...batch);
  return names.sort();
}
