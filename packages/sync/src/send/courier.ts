import type { Observation } from "@deulpan/domain";
import type { Stores } from "../store";
import type { EditedFields } from "../store/change";
import type { Context } from "../store/context";
import { mediaIdsOf, type Pending } from "../store/pending";
import type { Attachment } from "../types";
import {
  answerOf,
  FILE_VANISHED,
  isAnswer,
  isOutdated,
  MediaError,
} from "./failure";
import { createRequestWindow } from "./requestWindow";

const MOST_REPAIRS = 3;

/** One record on its way. */
export type Trip = {
  id: string;
  signal: AbortSignal;
  /** The newest change that the current request rests on. */
  order: number;
  /** Of the uploads in flight, by media id. */
  sentBytes: Map<string, number>;
};

// `species` and `missions` are only for showing a draft.
function withoutLabels<Fields extends EditedFields>(fields: Fields) {
  const sent = { ...fields };
  delete sent.species;
  delete sent.missions;
  return sent;
}

/** Takes a record's changes to the server: media first, then the document. */
export function createCourier(context: Context, stores: Stores) {
  const { api, files } = context;
  const { outbox, progress, copy } = stores;
  const requests = createRequestWindow();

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
        .map((item) => requests.upload(() => upload(trip, item))),
    );
    for (const outcome of outcomes)
      if (outcome.status === "rejected") throw outcome.reason;
    for (const item of items.filter(({ kind }) => kind === "video"))
      await upload(trip, item);
  }

  async function forgetDeleted(id: string): Promise<void> {
    await copy.apply({ deletedIds: [id] });
    await outbox.remove(outbox.get(id)?.changes ?? []);
  }

  function keep(record: Observation): Promise<void> {
    return copy.apply({ items: [record] });
  }

  async function refetch({ id, signal }: Trip): Promise<void> {
    await keep(await api.observations.get(id, signal));
  }

  // A repeat is answered with what the server already had, so edits stay queued for a PATCH of their own.
  async function create(
    { id, signal }: Trip,
    pending: Pending,
    draft: NonNullable<Pending["draft"]>,
  ): Promise<void> {
    const fields = withoutLabels({ ...draft.content, ...pending.edits });
    const record = { ...fields, id, media: claimsOf(pending) };
    if (!copy.get(id))
      await keep(await api.observations.create(record, signal));
    await outbox.remove([draft.change]);
  }

  // `ifUpdatedAt` makes the server refuse this request should it arrive after a later one.
  async function update(
    { id, signal }: Trip,
    pending: Pending,
    stored: Observation,
  ): Promise<void> {
    const patch = {
      ...withoutLabels(pending.edits),
      ...(pending.mediaEdits.length > 0 && { media: claimsOf(pending) }),
      ifUpdatedAt: stored.updatedAt,
    };
    // Another runtime may have sent these changes, and newer ones after them.
    await outbox.rescan();
    if (outbox.get(id) !== pending) return;
    await keep(await api.observations.update(id, patch, signal));
    await outbox.remove(pending.changes);
  }

  async function sendDocument(trip: Trip, pending: Pending): Promise<void> {
    const { id, draft, deleted } = pending;
    // Whatever changed while this waited its turn is left to the next step.
    if (outbox.get(id) !== pending || toUpload(pending).length > 0) return;
    if (deleted) {
      await api.observations.remove(id, trip.signal);
      return forgetDeleted(id);
    }
    if (draft) return create(trip, pending, draft);
    const stored = copy.get(id);
    return stored ? update(trip, pending, stored) : refetch(trip);
  }

  function takeStep(trip: Trip, pending: Pending): Promise<void> {
    if (copy.wasDeleted(trip.id)) return forgetDeleted(trip.id);
    const items = toUpload(pending);
    return items.length > 0
      ? uploadAll(trip, items)
      : requests.document(() => sendDocument(trip, pending));
  }

  async function repair(trip: Trip, error: unknown): Promise<void> {
    await progress.forgetUploads(trip.id, answerOf(error)?.paths ?? []);
    if (copy.get(trip.id)) await refetch(trip);
  }

  async function takeSteps(trip: Trip): Promise<void> {
    let repairs = 0;
    let pending: Pending | undefined;
    while ((pending = outbox.get(trip.id)) && !trip.signal.aborted) {
      trip.order = pending.latestOrder;
      try {
        await takeStep(trip, pending);
      } catch (error) {
        if (!isOutdated(error) || (repairs += 1) > MOST_REPAIRS) throw error;
        await repair(trip, error);
      }
    }
  }

  return {
    /** Resolves when nothing of the record is left to send, or the trip is called off. */
    async deliver(trip: Trip): Promise<void> {
      try {
        await takeSteps(trip);
      } catch (error) {
        if (!isAnswer(error, "deleted")) throw error;
        await forgetDeleted(trip.id);
      }
      if (!outbox.get(trip.id)) await progress.clear(trip.id);
    },

    /** The files that the server does not hold yet. */
    unsentMedia({ id, attachments }: Pending): Attachment[] {
      return [...attachments.values()].filter(
        (item) => !storagePathOf(id, item.id),
      );
    },
  };
}
