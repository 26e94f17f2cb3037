import { randomUUID } from "node:crypto";
import {
  identificationAfterBacking,
  type Identification,
  type NewSuggestion,
  type Suggestion,
} from "@deulpan/domain";
import type { SuggestionRow, Trx } from "../db";
import { Refusal } from "../http";
import {
  lockVisibleRecord,
  reviseRecord,
  type StoredRecord,
} from "../observations";
import { speciesNameOf } from "../species";
import { readSuggestion, tallyNames } from "./queries";

export type Naming = {
  suggestion: Suggestion;
  created?: boolean;
  before: StoredRecord;
  after: StoredRecord;
};

/** Suggesting a species that is already there is agreeing with it. */
export async function suggest(
  trx: Trx,
  observationId: string,
  authorId: string,
  { speciesId, reason }: Required<NewSuggestion>,
): Promise<Naming> {
  const record = await lockVisibleRecord(trx, observationId, authorId);
  if (record.ownerId === authorId) throw new Refusal("own_record");
  await speciesNameOf(trx, speciesId);

  const id = randomUUID();
  await trx
    .insertInto("suggestions")
    .values({
      id,
      observationId,
      authorId,
      speciesId,
      reason,
      createdAt: Date.now(),
    })
    .onConflict((conflict) =>
      conflict.columns(["observationId", "speciesId"]).doNothing(),
    )
    .execute();
  const row = await trx
    .selectFrom("suggestions")
    .selectAll()
    .where("observationId", "=", observationId)
    .where("speciesId", "=", speciesId)
    .executeTakeFirstOrThrow();
  return {
    ...(await back(trx, record, row, authorId)),
    created: row.id === id,
  };
}

export async function agree(
  trx: Trx,
  id: string,
  userId: string,
): Promise<Naming> {
  const { row, record } = await lockSuggestion(trx, id, userId);
  if (record.ownerId === userId) {
    throw new Refusal("own_record", {
      message: "On your own record, accept a name instead",
    });
  }
  return back(trx, record, row, userId);
}

export async function accept(
  trx: Trx,
  id: string,
  ownerId: string,
): Promise<Naming> {
  const { row, record } = await lockSuggestion(trx, id, ownerId);
  if (record.ownerId !== ownerId) throw new Refusal("forbidden");
  await trx
    .updateTable("suggestions")
    .set((eb) => ({
      accepted: eb
        .case()
        .when("id", "=", id)
        .then(1 as const)
        .else(0 as const)
        .end(),
    }))
    .where("observationId", "=", record.id)
    .execute();
  const after = await identify(trx, record, {
    idStatus: "confirmed",
    speciesId: row.speciesId,
  });
  return {
    before: record,
    after,
    suggestion: await readSuggestion(trx, id, ownerId),
  };
}

async function lockSuggestion(trx: Trx, id: string, viewerId: string) {
  const row = await trx
    .selectFrom("suggestions")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) throw new Refusal("not_found");
  return {
    row,
    record: await lockVisibleRecord(trx, row.observationId, viewerId),
  };
}

/** A person backs one name on a record, so this withdraws their earlier one. */
async function back(
  trx: Trx,
  record: StoredRecord,
  { id, authorId }: SuggestionRow,
  userId: string,
): Promise<Naming> {
  const namesBefore = await tallyNames(trx, record.id);
  const backing = {
    suggestionId: id,
    isAuthor: userId === authorId ? 1 : 0,
    createdAt: Date.now(),
  } as const;
  await trx
    .insertInto("backings")
    .values({ ...backing, observationId: record.id, userId })
    .onConflict((conflict) =>
      conflict
        .columns(["observationId", "userId"])
        .doUpdateSet(backing)
        .where("backings.suggestionId", "!=", id),
    )
    .execute();

  const names = await tallyNames(trx, record.id);
  const after = await identify(
    trx,
    record,
    identificationAfterBacking(record, namesBefore, names),
  );
  return {
    before: record,
    after,
    suggestion: await readSuggestion(trx, id, userId),
  };
}

/** Confirming a species also puts the record in that species' group. */
async function identify(
  trx: Trx,
  record: StoredRecord,
  { idStatus, speciesId }: Identification,
): Promise<StoredRecord> {
  const isNews = idStatus !== record.idStatus || speciesId !== record.speciesId;
  const { taxonGroup } =
    isNews && idStatus === "confirmed" && speciesId
      ? await speciesNameOf(trx, speciesId)
      : record;
  return reviseRecord(trx, record, { idStatus, speciesId, taxonGroup });
}
