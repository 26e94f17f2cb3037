import { randomUUID } from "node:crypto";
import { toFilterQuery } from "@deulpan/domain";
import { buildFields } from "@deulpan/domain/fixtures";
import { createRecord, lockVisibleRecord, reviseRecord } from "..";

export async function addSpecies({ services }, protectionGrade = null) {
  const id = `test-${randomUUID()}`;
  await services.db
    .insertInto("species")
    .values({
      id,
      scientificName: id,
      koreanName: "",
      taxonGroup: "bird",
      hierarchy: "[]",
      protectionGrade,
    })
    .execute();
  return id;
}

/** Changes a public record as a confirmation does. */
export function revise({ services }, id, changes) {
  return services.db
    .transaction()
    .execute(async (trx) =>
      reviseRecord(trx, await lockVisibleRecord(trx, id, null), changes),
    );
}

export async function addMission(organiser, overrides = {}) {
  const { body } = await organiser.post("/missions", {
    title: "Survey",
    startDate: "1900-01-01",
    ...overrides,
  });
  return body.id;
}

/** Creates records through the server's own write path, with media rows that have no files. */
export function addRecords({ services }, ownerId, manyFields) {
  return services.db.transaction().execute(async (trx) => {
    const ids = [];
    for (const fields of manyFields) {
      const storagePath = randomUUID();
      await trx
        .insertInto("media")
        .values({
          id: storagePath,
          ownerId,
          storagePath,
          fileKey: storagePath,
          kind: "photo",
          mimeType: "image/jpeg",
          bytes: 1,
          uploadedAt: 0,
        })
        .execute();
      const { record } = await createRecord(trx, ownerId, {
        ...buildFields(fields),
        media: [{ storagePath }],
      });
      ids.push(record.id);
    }
    return ids;
  });
}

export async function ask(client, path, filter = {}, extra = {}) {
  const query = new URLSearchParams({ ...toFilterQuery(filter), ...extra });
  const { status, body } = await client.get(`/observations${path}?${query}`);
  if (status !== 200) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

export async function listAll(client, filter = {}, paging = {}) {
  const items = [];
  let cursor;
  do {
    const page = await ask(client, "", filter, {
      limit: 100,
      ...paging,
      ...(cursor && { cursor }),
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const idsOf = (records) => records.map((record) => record.id);
export const weightOf = (points) =>
  points.reduce((sum, point) => sum + point.count, 0);

/** How many records the list, the map and the summary each find. */
export async function totals(client, filter) {
  return [
    (await listAll(client, filter)).length,
    weightOf((await ask(client, "/map", filter, { zoom: 18 })).points),
    (await ask(client, "/summary", filter)).total,
  ];
}

export function monthsOf(records) {
  const months = records.map((record) => record.observedAt.slice(0, 7)).sort();
  return [...new Set(months)].map((month) => ({
    month,
    count: months.filter((other) => other === month).length,
  }));
}
