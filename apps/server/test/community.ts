import { once } from "node:events";
import WebSocket from "ws";

/** Ids in the starter list. The spoonbill is protected. */
export const species = {
  tit: "parus-cinereus",
  magpie: "pica-serica",
  spoonbill: "platalea-minor",
};

export function signUpAll(server, count: number) {
  return Promise.all(
    Array.from({ length: count }, (_, i) => server.signUp(`Person ${i}`)),
  );
}

export async function newMission(organiser, overrides = {}) {
  const { status, body } = await organiser.post("/missions", {
    title: "Spring survey",
    startDate: "2026-01-01",
    ...overrides,
  });
  expect(status).toBe(201);
  return body;
}

/** Follows `nextCursor` to the end. */
export async function readAllPages(client, path: string) {
  const items = [];
  let cursor = null;
  do {
    const { body } = await client.get(
      path + (cursor ? `&cursor=${cursor}` : ""),
    );
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

/** An open socket on a record. `received(n)` waits for its first n events, and `closed` for its close code. */
export async function watch(
  server,
  recordId,
  { protocols = [], ...options } = {},
) {
  const url = `${server.url.replace("http", "ws")}/observations/${recordId}/live`;
  const socket = new WebSocket(url, protocols, options);
  const events = [];
  socket.on("message", (text) => events.push(JSON.parse(text)));
  const closed = new Promise((resolve) => socket.once("close", resolve));
  await once(socket, "open");
  return {
    socket,
    events,
    closed,
    async received(count: number) {
      while (events.length < count) await once(socket, "message");
      return events;
    },
  };
}
