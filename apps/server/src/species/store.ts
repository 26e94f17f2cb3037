import { createHash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { encodeSpeciesPack } from "@deulpan/domain";
import { inBatches, type Db, type SpeciesRow, type Trx } from "../db";
import { refreshProtection } from "../observations";
import type { Entry, StoredSpecies } from "./entry";
import { mergeEntries, type Source } from "./merge";
import { starterList } from "./starter";

export type ListChanges = {
  added: number;
  updated: number;
  total: number;
  protectedSpecies: StoredSpecies[];
  obscuredRecords: number;
};

/** Applies this release's starter list, once. */
export async function seedSpecies(db: Db): Promise<void> {
  const starterVersion = digestOf(JSON.stringify(starterList));
  const applied = await db
    .selectFrom("speciesList")
    .select("starterVersion")
    .executeTakeFirstOrThrow();
  if (applied.starterVersion === starterVersion) return;

  await db.transaction().execute(async (trx) => {
    await applyEntries(trx, starterList, "starter");
    await trx.updateTable("speciesList").set({ starterVersion }).execute();
  });
}

export function importEntries(
  db: Db,
  entries: readonly Entry[],
): Promise<ListChanges> {
  return db
    .transaction()
    .execute((trx) => applyEntries(trx, entries, "import"));
}

async function applyEntries(
  trx: Trx,
  entries: readonly Entry[],
  source: Source,
): Promise<ListChanges> {
  // Takes the list's lock, so that two instances or imports take turns.
  await trx.updateTable("speciesList").set({ version: "" }).execute();

  const rows = await trx
    .selectFrom("species")
    .selectAll()
    .orderBy("id")
    .execute();
  const before = new Map(rows.map((row) => [row.id, fromRow(row)]));
  const list = mergeEntries([...before.values()], entries, source);
  const changed = list.filter(
    (one) => !isDeepStrictEqual(one, before.get(one.id)),
  );
  for (const batch of inBatches(changed)) await upsert(trx, batch.map(toRow));

  // Packed here and stored, so that no running server has to pause for it.
  const pack = encodeSpeciesPack(list);
  await trx
    .updateTable("speciesList")
    .set({ pack, version: digestOf(pack) })
    .execute();

  const added = list.length - before.size;
  return {
    added,
    updated: changed.length - added,
    total: list.length,
    protectedSpecies: list.filter((one) => one.protectionGrade),
    obscuredRecords: await refreshProtection(trx),
  };
}

async function upsert(trx: Trx, rows: SpeciesRow[]): Promise<void> {
  await trx
    .insertInto("species")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet(({ ref }) => ({
        scientificName: ref("excluded.scientificName"),
        koreanName: ref("excluded.koreanName"),
        taxonGroup: ref("excluded.taxonGroup"),
        nationalStatus: ref("excluded.nationalStatus"),
        protectionGrade: ref("excluded.protectionGrade"),
        hierarchy: ref("excluded.hierarchy"),
        externalTsn: ref("excluded.externalTsn"),
        isImported: ref("excluded.isImported"),
      })),
    )
    .execute();
}

function fromRow(row: SpeciesRow): StoredSpecies {
  return {
    ...row,
    hierarchy: JSON.parse(row.hierarchy),
    isImported: row.isImported === 1,
  };
}

function toRow(species: StoredSpecies): SpeciesRow {
  return {
    ...species,
    hierarchy: JSON.stringify(species.hierarchy),
    isImported: species.isImported ? 1 : 0,
  };
}

function digestOf(text: string): string {
  return createHash("sha256").update(text).digest("base64url").slice(0, 22);
}
