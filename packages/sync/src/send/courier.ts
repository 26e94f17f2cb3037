import type { Observation, ObservationPatch } from "@deulpan/domain";
import type { Stores } from "../store";
import type { EditedFields } from "../store/change";
import type { Context } from "../store/context";
import type { Hiding } from "../store/hiding";
import type { Pending } from "../store/pending";
import { answerOf, isAnswer, isOutdated, judge } from "./failure";
import { createRequestWindow } from "./requestWindow";
import type { Trip } from "./trip";
import { createUploads } from "./uploads";

const MOST_REPAIRS = 3;

// `species` and `missions` are only for showing a draft.
function withoutLabels<Fields extends EditedFields>(fields: Fields) {
  const sent = { ...fields };
  delete sent.species;
  delete sent.missions;
  return sent;
}

/** Takes a record's changes to the server: what hides it, then its media, then the document. */
export function createCourier(context: Context, stores: Stores) {
  const { api } = context;
  const { outbox, progress, copy } = stores;
  const requests = createRequestWindow();
  const uploads = createUploads(context, stores, requests);

  /** Whether others may be seeing what the observer has since deleted or hidden. */
  function isUrgent({ id, deleted, hiding }: Pending): boolean {
    if (!hiding) return deleted;
    const hidden = progress.hidden(id);
    return (
      hidden?.order !== hiding.order || (!hidden.onServer && !!copy.get(id))
    );
  }

  async function forgetDeleted(id: string): Promise<void> {
    await copy.apply({ deletedIds: [id] });
    await outbox.remove(outbox.get(id)?.changes ?? []);
  }

  async function refetch({ id, signal }: Trip): Promise<void> {
    const outdated = copy.get(id);
    const record = await api.observations.get(id, signal);
    await copy.apply({ items: [record], outdated });
  }

  // A repeat is answered with what the server already had, so edits stay queued for a PATCH of their own.
  async function create(
    { id, signal }: Trip,
    pending: Pending,
    draft: NonNullable<Pending["draft"]>,
  ): Promise<void> {
    const fields = withoutLabels({ ...draft.content, ...pending.edits });
    const media = uploads.claimsOf(pending);
    const record = await api.observations.create(
      { ...fields, id, media },
      signal,
    );
    await copy.apply({ items: [record] });
    if (!draft.repeated) await outbox.remove([draft.change]);
  }

  /** False when nothing was sent, since the record's changes are no longer these. */
  async function patch(
    { id, signal }: Trip,
    pending: Pending,
    stored: Observation,
    fields: ObservationPatch,
  ): Promise<boolean> {
    // Another runtime may have sent these changes, and newer ones after them.
    await outbox.rescan();
    if (outbox.get(id) !== pending) return false;
    // `ifUpdatedAt` makes the server refuse this request should it arrive after a later one.
    const guarded = { ...fields, ifUpdatedAt: stored.updatedAt };
    const record = await api.observations.update(id, guarded, signal);
    await copy.apply({ items: [record] });
    return true;
  }

  // It is sent whatever the copy says, since an unanswered request may have changed the record, or made it.
  async function hide(
    trip: Trip,
    pending: Pending,
    { fields, order }: Hiding,
  ): Promise<void> {
    const stored = copy.get(trip.id);
    try {
      if (!stored) return await refetch(trip);
      if (!(await patch(trip, pending, stored, fields))) return;
    } catch (error) {
      // Either there is nothing to hide, or the whole edit will meet the same refusal and report it.
      if (judge(error).kind !== "refused" || isAnswer(error, "deleted"))
        throw error;
    }
    await progress.setHidden(trip.id, { order, onServer: !!stored });
  }

  async function sendDocument(trip: Trip, pending: Pending): Promise<void> {
    const { id, draft, edits, mediaEdits } = pending;
    // Whatever changed while this waited its turn is left to the next step.
    if (outbox.get(id) !== pending || uploads.toUpload(pending).length > 0)
      return;
    const stored = copy.get(id);
    if (!stored) return draft ? create(trip, pending, draft) : refetch(trip);
    if (draft && !draft.repeated) return outbox.remove([draft.change]);

    const fields = {
      ...withoutLabels(edits),
      ...(mediaEdits.length > 0 && { media: uploads.claimsOf(pending) }),
    };
    if (await patch(trip, pending, stored, fields))
      await outbox.remove(pending.changes);
  }

  async function takeStep(trip: Trip, pending: Pending): Promise<void> {
    const { id, signal } = trip;
    if (copy.wasDeleted(id)) return forgetDeleted(id);
    if (pending.deleted) {
      await api.observations.remove(id, signal);
      return forgetDeleted(id);
    }
    if (trip.urgent && pending.hiding)
      return hide(trip, pending, pending.hiding);
    const items = uploads.toUpload(pending);
    return items.length > 0
      ? uploads.uploadAll(trip, items)
      : requests.document(signal, () => sendDocument(trip, pending));
  }

  async function repair(trip: Trip, error: unknown): Promise<void> {
    await progress.forgetUploads(trip.id, answerOf(error)?.paths ?? []);
    if (copy.get(trip.id)) await refetch(trip);
  }

  async function takeSteps(trip: Trip): Promise<void> {
    let repairs = 0;
    let pending: Pending | undefined;
    while ((pending = outbox.get(trip.id)) && !trip.signal.aborted) {
      if (isUrgent(pending) !== trip.urgent) return;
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
    /** Resolves when the trip has nothing left to send, or is called off. */
    async deliver(trip: Trip): Promise<void> {
      try {
        await takeSteps(trip);
      } catch (error) {
        if (!isAnswer(error, "deleted")) throw error;
        await forgetDeleted(trip.id);
      }
      if (!outbox.get(trip.id)) await progress.clear(trip.id);
    },

    isUrgent,
    unsentMedia: uploads.unsentMedia,
  };
}
