import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { buildFields } from "@deulpan/domain/fixtures";
import { createRecord, refreshProtection } from "..";
import { useServer } from "../../../test/harness";
import { addMission, addSpecies, ask, listAll, totals } from "./setup";

const server = useServer();
const TRUE_PLACE = {
  lat: 35.553,
  lng: 128.413,
  accuracyM: 8,
  regionCode: "48740",
};
const COARSE_PLACE = {
  lat: 35.5,
  lng: 128.5,
  accuracyM: null,
  regionCode: "48",
};
let bob, crane;
beforeAll(async () => {
  bob = await server.signUp();
  crane = await addSpecies(server, "I");
});

const read = async (client, { id }) =>
  (await client.get(`/observations/${id}`)).body;

async function protect(trx, speciesId) {
  await trx
    .updateTable("species")
    .set({ protectionGrade: "II" })
    .where("id", "=", speciesId)
    .execute();
  await refreshProtection(trx);
}

async function expectObscured(owner, record) {
  const observer = owner.id;
  expect(await read(owner, record)).toMatchObject({
    ...TRUE_PLACE,
    obscured: true,
  });
  expect(
    (await owner.get("/me/observations/changes")).body.items,
  ).toMatchObject([{ ...TRUE_PLACE, obscured: true }]);
  for (const client of [server.guest, bob])
    expect(await read(client, record)).toMatchObject({
      ...COARSE_PLACE,
      obscured: true,
    });

  for (const client of [server.guest, bob, owner]) {
    expect(await listAll(client, { observer })).toMatchObject([COARSE_PLACE]);
    expect(
      (await ask(client, "/map", { observer }, { zoom: 20 })).points,
    ).toMatchObject([{ lat: 35.5, lng: 128.5 }]);
    for (const narrowing of [
      { bbox: [128.4, 35.55, 128.42, 35.56] },
      { near: [35.58, 128.36] },
      { region: ["48740", "48000"] },
    ])
      expect(await totals(client, { observer, ...narrowing })).toEqual([
        0, 0, 0,
      ]);
    expect(
      await totals(client, { observer, region: ["48"], near: [35.5, 128.5] }),
    ).toEqual([1, 1, 1]);
  }
  const { points } = await ask(
    server.guest,
    "/map",
    { bbox: [128.4, 35.55, 128.42, 35.56] },
    { zoom: 13 },
  );
  expect(points).toEqual([]);
}

describe("a protected species' place is obscured on every read", () => {
  let ann;
  beforeEach(async () => (ann = await server.signUp()));
  afterEach(() => ann.delete("/me"));

  test("when the owner names it", async () => {
    await expectObscured(ann, await ann.record({ speciesId: crane }));
  });

  test("when another suggests it, even after the owner names something else", async () => {
    const record = await ann.record();
    await bob.post(`/observations/${record.id}/suggestions`, {
      speciesId: crane,
    });
    await ann.patch(`/observations/${record.id}`, {
      speciesId: await addSpecies(server),
    });
    await expectObscured(ann, record);
  });

  test.each(["named", "suggested"])(
    "when a %s species becomes protected",
    async (how) => {
      const speciesId = await addSpecies(server);
      const record = await ann.record(how === "named" ? { speciesId } : {});
      if (how === "suggested")
        await bob.post(`/observations/${record.id}/suggestions`, { speciesId });
      expect(await read(bob, record)).toMatchObject(TRUE_PLACE);
      await server.services.db
        .transaction()
        .execute((trx) => protect(trx, speciesId));
      await expectObscured(ann, record);
    },
  );

  test.each(["record", "new grade"])(
    "when the %s is still uncommitted as the other is written",
    async (slow) => {
      const speciesId = await addSpecies(server);
      const fields = {
        ...buildFields({ speciesId }),
        id: randomUUID(),
        media: [await ann.photo()],
      };
      const steps = [
        (trx) => createRecord(trx, ann.id, fields),
        (trx) => protect(trx, speciesId),
      ];
      const [first, second] = slow === "record" ? steps : steps.toReversed();
      const { db } = server.services;
      let rival;
      await db.transaction().execute(async (trx) => {
        await first(trx);
        rival = db.transaction().execute(second);
        // Long enough for the rival to finish, were it not made to wait.
        await Promise.race([rival, setTimeout(300)]);
      });
      await rival;
      await expectObscured(ann, fields);
    },
  );

  test("until the owner corrects the name", async () => {
    const record = await ann.record({ speciesId: crane });
    await ann.patch(`/observations/${record.id}`, { speciesId: null });
    expect(await listAll(bob, { region: ["48740"] })).toMatchObject([
      { ...TRUE_PLACE, obscured: false },
    ]);
  });
});

describe("in a mission", () => {
  async function tagged(missionFields) {
    const ann = await server.signUp();
    const mission = await addMission(bob, missionFields);
    await ann.post(`/missions/${mission}/join`);
    return {
      ann,
      mission,
      record: await ann.record({ speciesId: crane, missionIds: [mission] }),
    };
  }
  async function seenBy(client, { mission, record }) {
    const { recordCount } = (await client.get(`/missions/${mission}`)).body;
    return [
      ...(await totals(client, { mission })),
      recordCount,
      (await read(client, record)).missions.length,
    ];
  }

  test("with an area, only the owner sees the record there, even once the area is lifted", async () => {
    const made = await tagged({ areaRegionCodes: ["48740"] });
    expect(await seenBy(made.ann, made)).toEqual([1, 1, 1, 1, 1]);
    expect(await seenBy(bob, made)).toEqual([0, 0, 0, 0, 0]);
    await bob.patch(`/missions/${made.mission}`, { areaRegionCodes: [] });
    await made.ann.patch(`/observations/${made.record.id}`, { count: 2 });
    expect(await seenBy(server.guest, made)).toEqual([0, 0, 0, 0, 0]);
  });

  test("with no area, everyone sees it until the mission gains one", async () => {
    const made = await tagged({});
    expect(await seenBy(bob, made)).toEqual([1, 1, 1, 1, 1]);
    await bob.patch(`/missions/${made.mission}`, {
      areaRegionCodes: ["48740"],
    });
    expect(await seenBy(bob, made)).toEqual([0, 0, 0, 0, 0]);
    expect(await seenBy(made.ann, made)).toEqual([1, 1, 1, 1, 1]);
  });
});

test("a private record is in no list, map or count, not even for its owner", async () => {
  const ann = await server.signUp();
  const { id } = await ann.record({ visibility: "private" });
  for (const client of [ann, bob])
    expect(await totals(client, { observer: ann.id })).toEqual([0, 0, 0]);
  await ann.patch(`/observations/${id}`, { visibility: "public" });
  expect(await totals(bob, { observer: ann.id })).toEqual([1, 1, 1]);
});
