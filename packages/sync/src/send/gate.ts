import { z } from "zod";
import {
  afterFailure,
  backoffSchema,
  isWaiting,
  LONGEST_WAIT_MS,
} from "../backoff";
import type { Context } from "../store/context";
import { keyPrefix } from "../store/keys";
import { attempt, decode } from "../store/values";
import { judge, type Verdict } from "./failure";

/** `throttled` marks a wait that the server asked for, which no tap shortens. */
const waitSchema = backoffSchema.extend({ throttled: z.boolean().optional() });
type Wait = z.infer<typeof waitSchema>;

export type Hold =
  { stage: "offline" | "needsSignIn" } | { stage: "retrying"; at: number };

/** What holds back the whole queue: no network, no session, or a server that is down or busy. */
export async function openGate(context: Context) {
  const { storage, clock, network, api, owner } = context;
  const key = keyPrefix("backoff", owner.id);
  let wait = decode(waitSchema, await storage.get(key));
  // A probe got through, but the count of failures stands until sending does too.
  let lifted = false;
  let needsSignIn = false;
  let probing: Promise<boolean> | null = null;
  let earlyCalls = 0;

  function hold(): Hold | null {
    if (!network.current().online) return { stage: "offline" };
    if (needsSignIn) return { stage: "needsSignIn" };
    return wait && !lifted && isWaiting(wait, clock.now())
      ? { stage: "retrying", at: wait.at }
      : null;
  }

  function isThrottled(): boolean {
    return !!wait?.throttled && isWaiting(wait, clock.now());
  }

  function setWait(next: Wait | null): void {
    if (next) void attempt(storage.set(key, JSON.stringify(next)));
    else if (wait) void attempt(storage.remove(key));
    wait = next;
    lifted = false;
  }

  function shut(verdict: Verdict): void {
    const now = clock.now();
    if (verdict.kind === "needsSignIn") needsSignIn = true;
    else if (verdict.kind === "throttled" && verdict.seconds) {
      const at = now + Math.min(verdict.seconds * 1000, LONGEST_WAIT_MS);
      setWait({ failures: wait?.failures ?? 0, at, throttled: true });
    } else setWait(afterFailure(wait, now));
    context.changed();
  }

  async function ask(): Promise<Verdict | null> {
    const callsBefore = earlyCalls;
    const verdict = await api.me.get().then(
      // One account's drafts never go out under another's token.
      ({ id }): Verdict | null =>
        id === owner.id ? null : { kind: "needsSignIn" },
      judge,
    );
    // The observer may have signed in while the answer was on its way.
    const outdated =
      verdict?.kind === "needsSignIn" && earlyCalls > callsBefore;
    return outdated && !context.isClosed() ? ask() : verdict;
  }

  function startProbe(): Promise<boolean> {
    const probe: Promise<boolean> = ask().then((verdict) => {
      if (probing !== probe) return false;
      probing = null;
      if (verdict) shut(verdict);
      else {
        needsSignIn = false;
        lifted = !isThrottled();
        context.changed();
      }
      return !hold();
    });
    return probe;
  }

  return {
    hold,
    shut,

    /** One small request learns whether the queue can move. An `early` one ignores the back-off. */
    async probe(early: boolean): Promise<boolean> {
      if (!network.current().online || isThrottled()) return false;
      if (!early && hold()) return false;
      if (early) earlyCalls += 1;
      probing ??= startProbe();
      return probing;
    },

    /** Sending went well, so the next failure is a first one. */
    recover(): void {
      if (lifted) setWait(null);
    },

    /** What was learnt over the last connection says nothing about this one. */
    reconnect(): void {
      probing = null;
      if (!isThrottled()) setWait(null);
    },
  };
}

export type Gate = Awaited<ReturnType<typeof openGate>>;
