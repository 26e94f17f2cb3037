import { deleteUser } from "./accounts";
import { callerId, noContent, signedIn, type Api } from "./http";
import { releaseMediaOf } from "./media";
import { closeMissionsOf } from "./missions";
import { deleteRecordsOf } from "./observations";
import type { Services } from "./services";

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
      const released = await db.transaction().execute(async (trx) => {
        const { fileKeys } = await deleteRecordsOf(trx, id);
        const others = await releaseMediaOf(trx, id);
        await closeMissionsOf(trx, id);
        await deleteUser(trx, id);
        return fileKeys.concat(others);
      });
      await live.ownerDeleted(id);
      await media.removeFiles(released);
      return reply.code(204).send();
    },
  );
}
