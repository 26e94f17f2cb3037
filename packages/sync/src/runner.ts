import { dequal } from "dequal/lite";
import { afterFailure, isWaiting, type Backoff } from "./backoff";
import { createReceiver } from "./receiver";
import { openGate } from "./send/gate";
import { createSender } from "./send/sender";
import type { Stores } from "./store";
import type { Context } from "./store/context";
import { idsOf } from "./store/pending";
import { attempt } from "./store/values";

/** A call during a run queues one more, which all such calls share. `work` must not reject. */
function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let queued = false;
  return () => {
    if (!queued)
      last = last.then(() => {
        queued = false;
        return work();
      });
    queued = true;
    return last;
  };
}

/** When syncing happens: on request, on reconnecting, and when a back-off ends. */
export async function openRunner(context: Context, stores: Stores) {
  const { clock, network, isClosed } = context;
  const { outbox, progress, shelf } = stores;
  const gate = await openGate(context);
  const sender = createSender(context, stores, gate, setAlarm);
  const receiver = createReceiver(context, stores);
  let receiveBackoff: Backoff | null = null;
  let connection = network.current();
  let cancelAlarm = (): void => undefined;

  function setAlarm(): void {
    cancelAlarm();
    const hold = gate.hold();
    if (isClosed() || (hold && hold.stage !== "retrying")) return;
    const now = clock.now();
    const times = outbox
      .all()
      .map((pending) => progress.setback(pending)?.backoff)
      .concat(receiveBackoff ?? [])
      .flatMap((backoff) =>
        backoff && isWaiting(backoff, now) ? backoff.at : [],
      );
    const at = hold?.stage === "retrying" ? hold.at : Math.min(...times);
    if (at < Infinity)
      cancelAlarm = clock.after(at - now, () => void run(false));
  }

  const receive = oneAtATime(async () => {
    const mustStop = (): boolean => isClosed() || gate.hold() !== null;
    if (mustStop()) return;
    try {
      await receiver.pullRecords();
      // The news may be of a draft that got through unanswered, and must now be hidden.
      if (sender.isBusy()) return void sender.drain();
      if (mustStop()) return;
      await attempt(shelf.tidy());
      await receiver.pullThumbnails(() => mustStop() || sender.isBusy());
      receiveBackoff = null;
    } catch {
      receiveBackoff = afterFailure(receiveBackoff, clock.now());
    }
  });

  async function run(early: boolean): Promise<void> {
    if (isClosed()) return;
    const joining = sender.isBusy() && !gate.hold();
    if (joining || (await gate.probe(early))) {
      await attempt(outbox.rescan());
      const sent = sender.drain();
      // A long upload must not keep the other phone's records waiting.
      if (sender.isBusy() && !joining) void receive();
      await sent;
      gate.recover();
      await receive();
    }
    // A back-off that ended during the download has no alarm left to ring.
    const overdue =
      !isClosed() &&
      !sender.isBusy() &&
      !gate.hold() &&
      outbox
        .all()
        .some((pending) => sender.deliveryOf(pending).stage === "waiting");
    if (overdue) return run(false);
    setAlarm();
  }

  function syncNow(): Promise<void> {
    sender.hurry(idsOf(outbox.all()));
    return run(true);
  }

  const stopListening = network.subscribe(() => {
    if (dequal(connection, network.current())) return;
    connection = network.current();
    sender.callOff();
    gate.reconnect();
    void syncNow();
    context.changed();
  });

  return {
    gate,
    sender,
    isCatchingUp: receiver.isCatchingUp,
    syncNow,
    run,
    stop(): void {
      stopListening();
      cancelAlarm();
      sender.callOff();
    },
  };
}

export type Runner = Awaited<ReturnType<typeof openRunner>>;
