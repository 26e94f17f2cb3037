import { newMission, signUpAll, species } from "../../../test/community";
import { useServer } from "../../../test/harness";

const server = useServer();
let organiser, member, mission, path;

beforeAll(async () => {
  [organiser, member] = await signUpAll(server, 2);
});
beforeEach(async () => {
  mission = await newMission(organiser, { taxonGroups: ["insect", "plant"] });
  path = `/missions/${mission.id}`;
  await member.post(`${path}/join`);
});

const tag = (overrides = {}) =>
  member.record({ missionIds: [mission.id], ...overrides });

/** The mission's count, which must be the length of its list for the same viewer. */
async function count(viewer = server.guest) {
  const { recordCount } = (await viewer.get(path)).body;
  const { items } = (await viewer.get(`/observations?mission=${mission.id}`))
    .body;
  expect(items).toHaveLength(recordCount);
  return recordCount;
}

test("the count follows tags, edits, visibility and deletes", async () => {
  await tag({ taxonGroup: "bird" });
  expect(await count()).toBe(0);
  const record = `/observations/${(await tag()).id}`;
  const other = `/observations/${(await tag()).id}`;
  expect(await count()).toBe(2);
  await member.patch(record, { visibility: "private" });
  expect([await count(), await count(member)]).toEqual([1, 1]);
  await member.patch(record, { visibility: "public" });
  expect(await count()).toBe(2);
  await member.patch(record, { taxonGroup: "fish" });
  await member.delete(other);
  expect(await count()).toBe(0);
});

test("tags outlast leaving and closing, but no new one is taken", async () => {
  await tag();
  await member.post(`${path}/leave`);
  expect((await tag()).rejectedMissions).toMatchObject([
    { reason: "not_participant" },
  ]);
  await member.post(`${path}/join`);
  await organiser.post(`${path}/close`);
  expect((await tag()).rejectedMissions).toMatchObject([
    { reason: "mission_not_open" },
  ]);
  expect(await count()).toBe(1);
});

test("a record confirmed as another group leaves the mission", async () => {
  const { id } = await tag();
  const { body } = await organiser.post(`/observations/${id}/suggestions`, {
    speciesId: species.tit,
  });
  expect(await count()).toBe(1);
  await member.post(`/suggestions/${body.id}/accept`);
  expect(await count()).toBe(0);
});

test("only the organiser removes a record, and it cannot be tagged again", async () => {
  const { id } = await tag();
  const removal = `${path}/observations/${id}`;
  expect((await member.delete(removal)).status).toBe(403);
  expect((await organiser.delete(removal)).status).toBe(204);
  expect((await organiser.delete(removal)).status).toBe(204);
  const { body } = await member.patch(`/observations/${id}`, {
    missionIds: [mission.id],
  });
  expect(body.rejectedMissions).toMatchObject([
    { reason: "removed_by_organiser" },
  ]);
  expect(await count()).toBe(0);
});

test("once a mission gains an area, only their owner sees its protected records", async () => {
  await tag({ speciesId: species.spoonbill });
  expect(await count()).toBe(1);
  await organiser.patch(path, { areaRegionCodes: ["48"], title: "x" });
  expect(await count()).toBe(1);
  await organiser.patch(path, { areaRegionCodes: ["48"] });
  expect([await count(), await count(organiser), await count(member)]).toEqual([
    0, 0, 1,
  ]);
});
