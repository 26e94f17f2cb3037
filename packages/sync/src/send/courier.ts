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
import { createUploadWindow } from "./uploadWindow";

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
  const inWindow = createUploadWindow();

  function storagePathOf(id: string, mediaId: string): string | undefined {
    const stored = copy.get(id)?.media.find((item) => item.id === mediaId);
    return stored?.storagePath ?? progress.uploaded(id)[mediaId];
  }

  function toUpload(pending: Pending): Attachment[] {
    const { id, attachments } = pending;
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
        .map((item) => inWindow(() => upload(trip, item))),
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

  // A repeat is answered with what the server already had, so edits stay queued for a PATCH of their own.
  async function create(
    pending: Pending,
    draft: NonNullable<Pending["draft"]>,
  ): Promise<void> {
    if (!copy.get(pending.id))
      await keep(
        await api.observations.create({
          ...withoutLabels({ ...draft.content, ...pending.edits }),
          id: pending.id,
          media: claimsOf(pending),
        }),
      );
    await outbox.remove([draft.change]);
  }

  // `ifUpdatedAt` makes the server refuse this request should it arrive after a later one.
  async function update(pending: Pending, stored: Observation): Promise<void> {
    const { id, edits, mediaEdits, changes } = pending;
    await outbox.rescan();
    if (outbox.get(id) !== pending || copy.get(id) !== stored) return;
    if (context.isClosed()) return;
    const patch = {
      ...withoutLabels(edits),
      ...(mediaEdits.length > 0 && { media: claimsOf(pending) }),
      ifUpdatedAt: stored.updatedAt,
    };
    await keep(await api.observations.update(id, patch));
    await outbox.remove(changes);
  }

  async function takeStep(trip: Trip, pending: Pending): Promise<void> {
    const { id, draft } = pending;
    if (copy.wasDeleted(id)) return forgetDeleted(id);
    if (pending.deleted) {
      await api.observations.remove(id);
      return forgetDeleted(id);
    }
    const stored = copy.get(id);
    if (!stored && !draft) return keep(await api.observations.get(id));

    const items = toUpload(pending);
    if (items.length > 0) return uploadAll(trip, items);
    if (draft) return create(pending, draft);
    if (stored) return update(pending, stored);
  }

  async function repair(id: string, error: unknown): Promise<void> {
    await progress.forgetUploads(id, answerOf(error)?.paths ?? []);
    if (copy.get(id)) await keep(await api.observations.get(id));
  }

  async function takeSteps(trip: Trip): Promise<void> {
    let repairs = 0;
    let pending: Pending | undefined;
    while ((pending = outbox.get(trip.id)) && !trip.signal.aborted) {
      trip.order = pending.latestOrder;
      try {
        await takeStep(trip, pending);
      } catch (error) {
        if (!isOutdated(error) || trip.signal.aborted) throw error;
        if ((repairs += 1) > MOST_REPAIRS) throw error;
        await repair(trip.id, error);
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
