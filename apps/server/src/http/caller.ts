import type { FastifyRequest } from "fastify";
import { Refusal } from "./refusal";

declare module "fastify" {
  interface FastifyRequest {
    /** The signed-in user, or null for a guest. */
    viewerId: string | null;
  }
  interface FastifyContextConfig {
    /** For the ways to sign in, which an expired token must not block. */
    ignoresSession?: boolean;
  }
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.replace(/^Bearer +/i, "");
}

export function callerId(request: FastifyRequest): string {
  if (!request.viewerId) throw new Refusal("unauthenticated");
  return request.viewerId;
}

/** An `onRequest` hook, so that a guest is turned away before the body is read or judged. */
export async function signedIn(request: FastifyRequest): Promise<void> {
  callerId(request);
}
