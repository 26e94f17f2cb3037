import { IncomingMessage } from "node:http";
import { LIVE_BEARER_PROTOCOL } from "@deulpan/domain";
import websocket from "@fastify/websocket";
import type { WebSocket } from "ws";
import type { Api } from "../http";

// Shorter than the minute after which proxies usually drop a silent connection.
const HEARTBEAT_MS = 25_000;
// Watchers only listen.
const INBOUND_BYTES = 1024;
const CLOSE_WAIT_MS = 2000;

const offersUpgrade = new WeakSet<IncomingMessage>();

/**
 * Once a server takes WebSockets, Node treats every offer to upgrade as one.
 * Java's HTTP client offers HTTP/2 that way on ordinary calls, and needs an ordinary answer.
 */
export class SocketAwareRequest extends IncomingMessage {
  get upgrade(): boolean {
    return offersUpgrade.has(this) && this.headers.upgrade !== "h2c";
  }

  set upgrade(isOffered: boolean) {
    if (isOffered) offersUpgrade.add(this);
    else offersUpgrade.delete(this);
  }
}

/** Goes before the session hook, which then finds a browser's token where it looks for any other. */
export async function acceptSockets(app: Api): Promise<void> {
  const options = {
    maxPayload: INBOUND_BYTES,
    closeTimeout: CLOSE_WAIT_MS,
    handleProtocols: (offered: Set<string>) =>
      offered.has(LIVE_BEARER_PROTOCOL) && LIVE_BEARER_PROTOCOL,
  };
  await app.register(websocket, {
    options,
    errorHandler(err, socket, request) {
      request.log.info({ err }, "A live socket was dropped");
      socket.terminate();
    },
  });

  app.addHook("onRequest", ({ headers }, _reply, done) => {
    const [protocol, token] =
      headers["sec-websocket-protocol"]?.split(",") ?? [];
    if (protocol === LIVE_BEARER_PROTOCOL && token) {
      headers.authorization = `Bearer ${token.trim()}`;
    }
    done();
  });
  app.websocketServer.on("connection", dropWhenSilent);
}

/** A phone that loses its signal never says goodbye. */
function dropWhenSilent(socket: WebSocket): void {
  let answered = true;
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on("pong", () => (answered = true));
  socket.once("close", () => clearInterval(heartbeat));
}
