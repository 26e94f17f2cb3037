import { randomUUID } from "node:crypto";
import { lockVisibleRecord, reviseRecord } from "..";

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
