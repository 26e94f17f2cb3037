import { inBatches, type Trx } from "../../db";
import { Refusal } from "../../http";
import { releaseMedia } from "../../media";
import {
  canSee,
  eraseRecords,
  findRecord,
  fromRow,
  hasDeleted,
  lockOwner,
  markDeleted,
  type StoredRecord,
} from "../store";

/** `fileKeys` are the files to remove after the commit. */
export type Deletion = { records: StoredRecord[]; fileKeys: string[] };

/** An unknown id is marked too, as its create may still be on its way. Another's private record counts as unknown. */
export async function deleteRecord(
  trx: Trx,
  ownerId: string,
  id: string,
): Promise<Deletion> {
  await lockOwner(trx, ownerId);
  if (await hasDeleted(trx, ownerId, id)) return { records: [], fileKeys: [] };
  const found = await findRecord(trx, id);
  const record = found && canSee(found, ownerId) ? found : null;
  if (record && record.ownerId !== ownerId) throw new Refusal("forbidden");

  await markDeleted(trx, { ownerId, id }, record);
  return erase(trx, record ? [record] : []);
}

/** The first step of deleting an account. */
export async function deleteRecordsOf(
  trx: Trx,
  ownerId: string,
): Promise<Deletion> {
  await lockOwner(trx, ownerId);
  const rows = await trx
    .selectFrom("observations")
    .selectAll()
    .where("ownerId", "=", ownerId)
    .execute();
  return erase(trx, rows.map(fromRow));
}

async function erase(trx: Trx, records: StoredRecord[]): Promise<Deletion> {
  const fileKeys = [];
  for (const batch of inBatches(records))
    fileKeys.push(
      ...(await releaseMedia(
        trx,
        batch.map((record) => record.id),
      )),
    );
  await eraseRecords(trx, records);
  return { records, fileKeys };
}
