import { inBatches, type ListingRow, type Trx } from "../../db";
import { recount } from "./tally";

/** Swaps listings for others. Call it once and last in a transaction: it locks rows that all writers share. */
export async function relist(
  trx: Trx,
  stale: ListingRow[],
  fresh: ListingRow[],
): Promise<void> {
  if (JSON.stringify(stale) === JSON.stringify(fresh)) return;

  const seqsByScope = new Map<string, number[]>();
  for (const { scope, seq } of stale) {
    const seqs = seqsByScope.get(scope) ?? [];
    seqs.push(seq);
    seqsByScope.set(scope, seqs);
  }
  for (const [scope, seqs] of seqsByScope) {
    for (const batch of inBatches(seqs)) {
      await trx
        .deleteFrom("listings")
        .where("scope", "=", scope)
        .where("seq", "in", batch)
        .execute();
    }
  }
  for (const batch of inBatches(fresh))
    await trx.insertInto("listings").values(batch).execute();
  await recount(trx, stale, fresh);
}
