import { startTestServer, useServer } from "../../../test/harness";
import { addMission, addSpecies, listAll, revise } from "./setup";

const server = useServer();
let other;
beforeAll(async () => {
  other = await startTestServer(server.env);
});
afterAll(() => other.close());

describe("a record that one instance has listed is listed anew once another", () => {
  let ann, record, speciesId;
  const listed = () => listAll(other.guest, { observer: ann.id });

  beforeEach(async () => {
    ann = await server.signUp("Ann");
    speciesId = await addSpecies(server);
    record = await ann.record({ speciesId, note: "백로" });
    const { body } = await other.guest.get(`/observations/${record.id}`);
    expect([await listed(), await listed()]).toEqual([[body], [body]]);
  });

  test("edits it", async () => {
    await ann.patch(`/observations/${record.id}`, { note: "왜가리" });
    expect(await listed()).toMatchObject([{ note: "왜가리" }]);
  });

  test("obscures it", async () => {
    await revise(server, record.id, {
      speciesId: await addSpecies(server, "I"),
    });
    expect(await listed()).toMatchObject([{ obscured: true, accuracyM: null }]);
  });

  test("makes it private", async () => {
    await ann.patch(`/observations/${record.id}`, { visibility: "private" });
    expect(await listed()).toEqual([]);
  });

  test.each([
    ["renames its owner", async () => ({ displayName: "Anna" })],
    ["changes its owner's avatar", async () => ({ avatar: await ann.photo() })],
  ])("%s", async (_, changes) => {
    const { body } = await ann.patch("/me", await changes());
    const { id, displayName, avatarUrl } = body;
    const [{ owner }] = await listed();
    expect(owner).toEqual({ id, displayName, avatarUrl });
    expect(owner).not.toEqual(record.owner);
  });

  test("renames its species", async () => {
    await server.services.db
      .updateTable("species")
      .set({ koreanName: "중대백로" })
      .where("id", "=", speciesId)
      .execute();
    expect(await listed()).toMatchObject([
      { species: { koreanName: "중대백로" } },
    ]);
  });
});

test("what a list showed to the owner is not passed on to a guest", async () => {
  const ann = await server.signUp();
  const missionIds = [await addMission(ann, { isPublic: false })];
  await ann.record({ missionIds });
  const filter = { observer: ann.id };
  expect(await listAll(ann, filter)).toMatchObject([{ missionIds }]);
  expect(await listAll(server.guest, filter)).toMatchObject([
    { missionIds: [] },
  ]);
});
