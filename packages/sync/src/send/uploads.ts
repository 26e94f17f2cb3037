import type { Stores } from "../store";
import type { Context } from "../store/context";
import { mediaIdsOf, type Pending } from "../store/pending";
import type { Attachment } from "../types";
import { answerOf, FILE_VANISHED, MediaError } from "./failure";
import type { RequestWindow } from "./requestWindow";
import type { Trip } from "./trip";

/** Knows which of a record's files the server holds, and sends the others. */
export function createUploads(
  context: Context,
  { progress, copy }: Stores,
  requests: RequestWindow,
) {
  const { api, files } = context;

  function storagePathOf(id: string, mediaId: string): string | undefined {
    const stored = copy.get(id)?.media.find((item) => item.id === mediaId);
    return stored?.storagePath ?? progress.uploaded(id)[mediaId];
  }

  function toUpload(pending: Pending): Attachment[] {
    const { id, attachments, draft } = pending;
    // What an edited record lacks is known only once it has been fetched.
    if (!draft && !copy.get(id)) return [];
    return mediaIdsOf(pending, copy.get(id))
      .filter((mediaId) => !storagePathOf(id, mediaId))
      .flatMap((mediaId) => attachments.get(mediaId) ?? []);
  }

  function claimsOf(pending: Pending): { storagePath: string }[] {
    return mediaIdsOf(pending, copy.get(pending.id))
      .flatMap((mediaId) => storagePathOf(pending.id, mediaId) ?? [])
      .map((storagePath) => ({ storagePath }));
  }

  async function upload(trip: Trip, item: Attachment): Promise<void> {
    const { id, fileName: name, mimeType, bytes } = item;
    if ((await files.size(name)) === null)
      throw new MediaError(id, FILE_VANISHED);
    try {
      const { storagePath } = await api.media.upload(
        id,
        { name, mimeType },
        {
          signal: trip.signal,
          onProgress(sentBytes) {
            trip.sentBytes.set(id, Math.min(sentBytes, bytes));
            context.changed();
          },
        },
      );
      await progress.addUpload(trip.id, id, storagePath);
    } catch (error) {
      if (!trip.signal.aborted && !answerOf(error)) requests.narrow();
      throw new MediaError(id, error);
    } finally {
      trip.sentBytes.delete(id);
    }
  }

  // A video would hold a place in the window for minutes, so it goes last and outside it.
  async function uploadAll(trip: Trip, items: Attachment[]): Promise<void> {
    const outcomes = await Promise.allSettled(
      items
        .filter((item) => item.kind !== "video")
        .map((item) => requests.upload(trip.signal, () => upload(trip, item))),
    );
    for (const outcome of outcomes)
      if (outcome.status === "rejected") throw outcome.reason;
    for (const item of items.filter(({ kind }) => kind === "video"))
      await upload(trip, item);
  }

  return {
    toUpload,
    uploadAll,
    claimsOf,

    /** The files that the server does not hold yet. */
    unsentMedia({ id, attachments }: Pending): Attachment[] {
      return [...attachments.values()].filter(
        (item) => !storagePathOf(id, item.id),
      );
    },
  };
}
