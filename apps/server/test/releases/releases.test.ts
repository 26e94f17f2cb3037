import { readdirSync } from "node:fs";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { observationSchema } from "@deulpan/domain";
import { species } from "../community";
import { createClient, embedded, PASSWORD, startTestServer } from "../harness";

const keptDir = fileURLToPath(new URL(".", import.meta.url));
const releases = readdirSync(keptDir).filter((name) => /^\d/.test(name));

describe.each(releases)("a data folder written by release %s", (release) => {
  let dataDir, server, owner, changes;
  const read = async (client, url) => (await client.get(url)).body;

  beforeAll(async () => {
    dataDir = await mkdtemp(path.join(tmpdir(), "deulpan-release-"));
    await cp(path.join(keptDir, release), dataDir, { recursive: true });
    server = await startTestServer({ ...embedded, DATA_DIR: dataDir });
    const { body } = await server.guest.post("/auth/login", {
      email: "owner@example.test",
      password: PASSWORD,
    });
    owner = createClient(server.url, body.token);
    changes = await read(owner, "/me/observations/changes");
  });
  afterAll(async () => {
    await server.close();
    await rm(dataDir, { recursive: true });
  });

  test("its owner signs in and finds every record and deletion", () => {
    expect(
      changes.items.map((item) => observationSchema.parse(item)),
    ).toMatchObject([
      {
        note: "버드나무에서",
        observedAt: "2026-05-01T00:30:00+09:00",
        regionCode: "48740",
        idStatus: "confirmed",
        species: { koreanName: "박새" },
        weather: { condition: "fog", tempC: 14 },
        media: [{ kind: "photo" }, { kind: "audio" }],
        missions: [{ title: "우포늪 조사" }],
      },
      { note: "protected", lat: 35.553, obscured: true },
      { note: "private", visibility: "private" },
    ]);
    expect(changes.deletedIds).toHaveLength(1);
  });

  test("every file and thumbnail is served", async () => {
    const urls = changes.items
      .flatMap((record) => record.media)
      .flatMap((media) => [media.url, media.thumbUrl, media.smallThumbUrl])
      .concat((await read(owner, "/me")).avatarUrl)
      .filter(Boolean);
    expect(urls).toHaveLength(11);
    for (const url of urls)
      expect((await server.guest.get(url)).status).toBe(200);
  });

  test("a guest browses what was public, with its discussion and mission", async () => {
    const { guest } = server;
    const record = `/observations/${changes.items[0].id}`;
    expect((await read(guest, "/observations")).items).toMatchObject([
      { note: "protected", lat: 35.5 },
      { note: "버드나무에서" },
    ]);
    expect(
      (await read(guest, "/observations/map?zoom=3")).points,
    ).toMatchObject([{ count: 2 }]);
    expect((await read(guest, "/observations/summary")).byMonth).toEqual([
      { month: "2026-05", count: 2 },
    ]);
    expect((await read(guest, `/species/${species.tit}`)).recordCount).toBe(1);
    expect((await read(guest, `${record}/suggestions`)).items).toMatchObject([
      { accepted: true },
    ]);
    expect((await read(guest, `${record}/comments`)).items).toMatchObject([
      { text: "박새입니다", author: { displayName: "identifier" } },
    ]);
    const [mission] = (await read(guest, "/missions")).items;
    expect([mission.recordCount, mission.areaPolygon.length]).toEqual([1, 4]);
  });

  test("it takes new writes, and a phone's old cursor finds them", async () => {
    const { id } = await owner.record();
    await owner.delete(`/observations/${changes.items[0].id}`);
    expect(
      await read(owner, `/me/observations/changes?cursor=${changes.cursor}`),
    ).toMatchObject({
      items: [{ id }],
      deletedIds: [changes.items[0].id],
    });
    expect((await read(owner, "/observations/summary")).total).toBe(2);
  });
});
