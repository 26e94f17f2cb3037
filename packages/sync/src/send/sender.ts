import { afterFailure, isWaiting } from "../backoff";
import type { Stores } from "../store";
import type { Context } from "../store/context";
import type { Pending } from "../store/pending";
import type { Attachment, Delivery } from "../types";
import { createCourier } from "./courier";
import { judge } from "./failure";
import type { Gate } from "./gate";
import type { Trip } from "./trip";

const RECORDS_AT_ONCE = 6;
// One record may fail on its own account. This many in a row point to the server.
const FAILURES_THAT_SHUT = 3;

type Running = Trip & { callOff: () => void; hasVideo: boolean };

function bytesOf(items: Iterable<Attachment>): number {
  return [...items].reduce((sum, item) => sum + item.bytes, 0);
}

/** Decides which records travel when, and what a failure means for each and for the queue. */
export function createSender(
  context: Context,
  stores: Stores,
  gate: Gate,
  onSetback: () => void,
) {
  const { clock, network } = context;
  const { outbox, progress } = stores;
  const courier = createCourier(context, stores);
  const trips = new Map<string, Running>();
  // Records that may go once more before their back-off ends.
  const hurried = new Set<string>();
  let whenIdle: (() => void)[] = [];
  let finished = { records: 0, bytes: 0 };
  let failuresInARow = 0;

  function hasVideo(pending: Pending): boolean {
    return courier.unsentMedia(pending).some(({ kind }) => kind === "video");
  }

  function sizeOf(pending: Pending) {
    const totalBytes = bytesOf(pending.attachments.values());
    const moving = trips.get(pending.id)?.sentBytes;
    const leftBytes = courier
      .unsentMedia(pending)
      .reduce((sum, { id, bytes }) => sum + bytes - (moving?.get(id) ?? 0), 0);
    return { sentBytes: totalBytes - leftBytes, totalBytes };
  }

  function deliveryOf(pending: Pending, hold = gate.hold()): Delivery {
    const { refusal, backoff } = progress.setback(pending) ?? {};
    const urgent = courier.isUrgent(pending);
    // A deletion's refusal is its own. A hiding goes whatever else was refused.
    if (refusal && (pending.deleted || !urgent))
      return { stage: "refused", refusal };
    if (hold?.stage === "offline") return hold;
    if (trips.has(pending.id)) return { stage: "sending", ...sizeOf(pending) };
    if (hold?.stage === "needsSignIn") return hold;
    if (
      !urgent &&
      context.videoOnWifiOnly() &&
      !network.current().wifi &&
      hasVideo(pending)
    )
      return { stage: "needsWifi" };

    const backedOff =
      backoff && !hurried.has(pending.id) && isWaiting(backoff, clock.now());
    if (backedOff && !(hold?.stage === "retrying" && hold.at > backoff.at))
      return { stage: "retrying", at: backoff.at };
    return hold ?? { stage: "waiting" };
  }

  async function setBack({ id, order }: Trip, error: unknown): Promise<void> {
    const verdict = judge(error);
    if (verdict.kind === "refused")
      return progress.setSetback(id, { order, refusal: verdict.refusal });
    // A sign-in hurries every record, and this one set off with the old token.
    if (verdict.kind === "needsSignIn" && hurried.has(id)) return;
    if (verdict.kind !== "transient") return gate.shut(verdict);

    if ((failuresInARow += 1) >= FAILURES_THAT_SHUT) gate.shut(verdict);
    const pending = outbox.get(id);
    if (!pending) return;
    const previous = progress.setback(pending)?.backoff;
    const backoff = afterFailure(previous, clock.now());
    await progress.setSetback(id, { order, backoff });
  }

  async function travel(pending: Pending): Promise<void> {
    const { id } = pending;
    const controller = new AbortController();
    const urgent = courier.isUrgent(pending);
    const trip: Running = {
      id,
      signal: controller.signal,
      urgent,
      order: pending.latestOrder,
      sentBytes: new Map(),
      callOff: () => controller.abort(),
      hasVideo: !urgent && hasVideo(pending),
    };
    trips.set(id, trip);
    hurried.delete(id);
    try {
      await courier.deliver(trip);
      // The rest of the record need not sit out a back-off that this trip was let through.
      if (outbox.get(id)) hurried.add(id);
      else {
        failuresInARow = 0;
        finished.records += 1;
        finished.bytes += bytesOf(pending.attachments.values());
        gate.recover();
      }
    } catch (error) {
      if (!trip.signal.aborted && network.current().online) {
        await setBack(trip, error);
        onSetback();
      }
    }
    trips.delete(id);
    dispatch();
  }

  // A record that keeps failing goes last, so that it cannot starve the rest.
  function inLine(): Pending[] {
    return outbox
      .all()
      .filter((pending) => deliveryOf(pending, null).stage === "waiting")
      .map((pending) => ({
        pending,
        failures: progress.setback(pending)?.backoff?.failures ?? 0,
        order: pending.changes[0].order,
      }))
      .sort((a, b) => a.failures - b.failures || a.order - b.order)
      .map(({ pending }) => pending);
  }

  // What hides a record waits for no upload, not even its own, and has a place kept for it.
  function startUrgent(line: Pending[]): void {
    for (const trip of trips.values()) {
      const pending = outbox.get(trip.id);
      if (pending && !trip.urgent && courier.isUrgent(pending)) trip.callOff();
    }
    for (const pending of line)
      if (trips.size <= RECORDS_AT_ONCE) void travel(pending);
  }

  // One video travels at a time, and only once every photo record has set off.
  function startOthers(line: Pending[]): void {
    const room = (): boolean => trips.size < RECORDS_AT_ONCE;
    for (const pending of line)
      if (room() && !hasVideo(pending)) void travel(pending);
    const video = line.find(hasVideo);
    const laneTaken = [...trips.values()].some((trip) => trip.hasVideo);
    if (video && room() && !laneTaken) void travel(video);
  }

  function dispatch(): void {
    if (!context.isClosed() && !gate.hold()) {
      const line = inLine();
      const others = line.filter((pending) => !courier.isUrgent(pending));
      startUrgent(line.filter(courier.isUrgent));
      startOthers(others);
    }
    if (trips.size === 0) {
      finished = { records: 0, bytes: 0 };
      failuresInARow = 0;
      whenIdle.forEach((resolve) => resolve());
      whenIdle = [];
    }
    context.changed();
  }

  return {
    deliveryOf,
    sizeOf,
    finished: () => finished,
    isBusy: () => trips.size > 0,
    hurry: (ids: string[]) => ids.forEach((id) => hurried.add(id)),

    /** Stops the requests of one record, or of all, without counting a failure. */
    callOff(id?: string): void {
      for (const trip of trips.values())
        if (!id || trip.id === id) trip.callOff();
    },

    /** Sends all that is due, joining the work under way. Resolves when nothing travels. */
    drain: () =>
      new Promise<void>((resolve) => {
        whenIdle.push(resolve);
        dispatch();
      }),
  };
}

export type Sender = ReturnType<typeof createSender>;
