import { setImmediate, setTimeout } from "node:timers/promises";
import { deleteUser } from "./accounts";
import type { Db } from "./db";
import { callerId, noContent, signedIn, type Api } from "./http";
import { releaseMediaOf } from "./media";
import { closeMissionsOf } from "./missions";
import { deleteSomeRecordsOf } from "./observations";
import type { Services } from "./services";

// The files are no longer served, so thousands of them need not hold up the answer.
const FILES_WAIT_MS = 5000;

/**
 * In steps, so that a large account does not stall the server. Each step leaves
 * a whole account with fewer records. Returns the files to remove.
 */
async function deleteAccount(db: Db, id: string): Promise<string[]> {
  const released: string[] = [];
  for (;;) {
    const isDone = await db.transaction().execute(async (trx) => {
      const { records, fileKeys } = await deleteSomeRecordsOf(trx, id);
      released.push(...fileKeys);
      if (records.length > 0) return false;

      released.push(...(await releaseMediaOf(trx, id)));
      await closeMissionsOf(trx, id);
      await deleteUser(trx, id);
      return true;
    });
    if (isDone) return released;
    await setImmediate();
  }
}

/** Above the resources, since it reaches into each of them. */
export function deleteAccountRoute(
  app: Api,
  { db, media, live }: Services,
): void {
  app.delete(
    "/me",
    {
      onRequest: signedIn,
      schema: {
        summary: "Delete the account, its records and its media",
        description:
          "Its comments, suggestions and agreements stay, unnamed, and its missions close.",
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const id = callerId(request);
      const fileKeys = await deleteAccount(db, id);
      await live.ownerDeleted(id);
      await Promise.race([
        media.removeFiles(fileKeys),
        setTimeout(FILES_WAIT_MS, null, { ref: false }),
      ]);
      return reply.code(204).send();
    },
  );
}
