import rateLimit from "@fastify/rate-limit";
import type { Api } from "./api";
import { Refusal } from "./refusal";

// 500 drafts of ten media each are 5,500 writes.
const WRITES_PER_MINUTE = 10_000;

/** Stops a runaway client. Counted by account, so that a class behind one address does not share it. */
export async function limitWrites(app: Api): Promise<void> {
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({
    max: WRITES_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: (request) => request.viewerId ?? request.ip,
  });
  app.addHook("onRequest", async (request) => {
    if (request.method === "GET") return;
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new Refusal("rate_limited", { retryAfterS: usage.ttlInSeconds });
    }
  });
}
