import { z } from "zod";

const MINUTE_MS = 60_000;
const FIRST_WAITS_MS = [MINUTE_MS, 5 * MINUTE_MS];
const STEADY_WAIT_MS = 30 * MINUTE_MS;
export const LONGEST_WAIT_MS = 60 * MINUTE_MS;

export const backoffSchema = z.object({ failures: z.int(), at: z.number() });
export type Backoff = z.infer<typeof backoffSchema>;

/** A time further off than any wait means that the clock was set back, and is due. */
export function isWaiting(
  backoff: Backoff | null | undefined,
  now: number,
): boolean {
  return !!backoff && now < backoff.at && backoff.at <= now + LONGEST_WAIT_MS;
}

/** An early try, such as a tap on Retry, does not lengthen the wait when it fails. */
export function afterFailure(
  previous: Backoff | null | undefined,
  now: number,
): Backoff {
  if (previous && isWaiting(previous, now)) return previous;
  const failures = previous?.failures ?? 0;
  return {
    failures: failures + 1,
    at: now + (FIRST_WAITS_MS[failures] ?? STEADY_WAIT_MS),
  };
}
