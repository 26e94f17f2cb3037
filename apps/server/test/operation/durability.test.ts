import { readdir, rm } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import sharp from "sharp";
import { readAllPages } from "../community";
import { createClient, embedded, signUp } from "../harness";
import { deulpan, freshSettings, spawnServer } from "./serverProcess";

const KILLS = 50;

async function expectWhole(client, media) {
  for (const url of [media.url, media.thumbUrl, media.smallThumbUrl]) {
    const { status, body } = await client.get(url);
    expect(status).toBe(200);
    await sharp(body).raw().toBuffer();
  }
}

/** Checks that no record is half there, and returns their ids. */
async function expectWholeRecords(client) {
  const records = await readAllPages(client, "/observations?limit=100");
  await Promise.all(records.map(({ media }) => expectWhole(client, media[0])));
  expect((await client.get("/me")).body.recordCount).toBe(records.length);
  expect((await client.get("/observations/summary")).body.total).toBe(
    records.length,
  );
  return records.map(({ id }) => id);
}

test(`every acknowledged record and file outlives ${KILLS} kills under writes`, async () => {
  const env = await freshSettings();
  let server = await spawnServer(env);
  const { token } = await signUp(server.url);
  const recordIds = [];
  const unposted = new Set();

  for (let kill = 0; kill < KILLS; kill++) {
    const client = createClient(server.url, token);
    let firstStored;
    const oneIsStored = new Promise((resolve) => (firstStored = resolve));
    async function write() {
      for (;;) {
        const photo = await client.photo();
        unposted.add(photo);
        recordIds.push((await client.record({ media: [photo] })).id);
        unposted.delete(photo);
        firstStored();
      }
    }
    const writers = Promise.allSettled([write(), write(), write(), write()]);
    await Promise.race([oneIsStored, writers]);
    await sleep(kill % 25);
    await server.stop("SIGKILL");
    // Each stopped because its connection broke, not because it was refused.
    for (const { reason } of await writers)
      expect(String(reason)).toMatch(/^TypeError/);
    server = await spawnServer(env);
  }

  const client = createClient(server.url, token);
  expect(await expectWholeRecords(client)).toEqual(
    expect.arrayContaining(recordIds),
  );
  for (const photo of unposted) await expectWhole(client, photo);
}, 600_000);

describe("backup", () => {
  async function runningServer() {
    const env = await freshSettings(embedded);
    const server = await spawnServer(env);
    const copy = await freshSettings(embedded);
    return { env, copy, server, ann: await signUp(server.url) };
  }

  test("taken while records come and go restores whole, sessions too", async () => {
    const { env, copy, ann } = await runningServer();
    const kept = await Promise.all(
      Array.from({ length: 20 }, () => ann.record()),
    );
    let busy = true;
    async function churn() {
      while (busy) await ann.delete(`/observations/${(await ann.record()).id}`);
    }
    const churning = Promise.all([churn(), churn(), churn()]);
    const backup = await deulpan(["backup", copy.DATA_DIR], env);
    busy = false;
    await churning;
    expect(backup).toMatchObject({ code: 0 });

    const restored = createClient((await spawnServer(copy)).url, ann.token);
    expect(await expectWholeRecords(restored)).toEqual(
      expect.arrayContaining(kept.map(({ id }) => id)),
    );
    await restored.record();
  });

  test("reports a file that the data folder has lost, and copies the rest", async () => {
    const { env, copy, ann } = await runningServer();
    const { id } = await ann.record();
    const files = await readdir(`${env.DATA_DIR}/media`, { recursive: true });
    const lost = files.find((name) => name.endsWith(".small.jpg"));
    await rm(`${env.DATA_DIR}/media/${lost}`);

    expect(await deulpan(["backup", copy.DATA_DIR], env)).toEqual({
      code: 1,
      output: expect.stringContaining(lost),
    });
    expect(
      (await (await spawnServer(copy)).guest.get(`/observations/${id}`)).status,
    ).toBe(200);
  });

  test("overwrites nothing, and invents no database", async () => {
    const { env, copy } = await runningServer();
    expect((await deulpan(["backup", env.DATA_DIR], env)).output).toContain(
      "is not empty",
    );
    expect((await deulpan(["backup", env.DATA_DIR], copy)).output).toContain(
      "holds no database",
    );
  });
});
