import type { FastifyReply, FastifyRequest } from "fastify";

/**
 * Addresses hold tokens, signatures and coordinates, and a driver's error holds
 * the row at fault. So only the fields named here are ever written.
 */
export const logSerializers = {
  req: (request: FastifyRequest) => ({
    method: request.method,
    route: request.routeOptions?.url,
  }),
  err: (error: Error & { code?: string }) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? "",
  }),
};

export function logAnswer(
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void {
  request.log.info({
    req: request,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
  done();
}
