import { suggestionSchema } from "@deulpan/domain";
import { readAllPages, signUpAll, species } from "../../../test/community";
import { useServer } from "../../../test/harness";

const server = useServer();
let owner, b, c, d, e, f, g, h;

beforeAll(async () => {
  [owner, b, c, d, e, f, g, h] = await signUpAll(server, 8);
});

async function newRecord(overrides = {}) {
  const path = `/observations/${(await owner.record(overrides)).id}`;
  return {
    path,
    read: async (viewer = server.guest) => (await viewer.get(path)).body,
    names: (viewer = server.guest) =>
      readAllPages(viewer, `${path}/suggestions?limit=2`),
    suggest: (person, speciesId, reason?) =>
      person.post(`${path}/suggestions`, { speciesId, reason }),
  };
}

const agree = (person, { body }) =>
  person.post(`/suggestions/${body.id}/agree`);
const accept = (person, { body }) =>
  person.post(`/suggestions/${body.id}/accept`);
const confirmed = (speciesId) => ({ idStatus: "confirmed", speciesId });

test("a suggestion and two agreements confirm the species and set its group", async () => {
  const record = await newRecord({ taxonGroup: "other" });
  const tit = await record.suggest(b, species.tit, " 검은 넥타이 ");
  expect(tit.status).toBe(201);
  expect(suggestionSchema.parse(tit.body)).toMatchObject({
    author: { id: b.id },
    species: { koreanName: "박새" },
    reason: "검은 넥타이",
    agreeUserIds: [],
    backedByMe: true,
  });

  await agree(c, tit);
  expect(await record.read()).toMatchObject({
    idStatus: "suggested",
    speciesId: null,
    taxonGroup: "other",
  });
  const last = await agree(d, tit);
  expect(last.body.agreeUserIds.sort()).toEqual([c.id, d.id].sort());
  expect(await record.read()).toMatchObject({
    ...confirmed(species.tit),
    taxonGroup: "bird",
  });
});

test("the author's agreement and a repeated one do not count", async () => {
  const record = await newRecord();
  const tit = await record.suggest(b, species.tit);
  await Promise.all([agree(b, tit), agree(c, tit), agree(c, tit)]);
  expect((await record.suggest(b, species.tit)).status).toBe(200);
  expect(await record.names()).toMatchObject([
    { agreeCount: 1, backedByMe: false },
  ]);
  expect((await record.read()).idStatus).toBe("suggested");
});

test("suggesting the same species at the same moment is one suggestion and agreements", async () => {
  const record = await newRecord();
  const answers = await Promise.all(
    [b, c, d].map((person) => record.suggest(person, species.tit)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(await record.names()).toMatchObject([{ agreeCount: 2 }]);
  expect(await record.read()).toMatchObject(confirmed(species.tit));
});

test("two simultaneous agreements confirm every time", async () => {
  for (let round = 0; round < 20; round++) {
    const record = await newRecord();
    const tit = await record.suggest(b, species.tit);
    await Promise.all([agree(c, tit), agree(d, tit)]);
    expect(await record.read()).toMatchObject(confirmed(species.tit));
  }
});

test("a person backs one name, and the list pages oldest first", async () => {
  const record = await newRecord();
  await agree(c, await record.suggest(b, species.tit));
  await agree(c, await record.suggest(d, species.magpie));
  await record.suggest(b, species.spoonbill);
  expect(await record.names(b)).toMatchObject([
    { speciesId: species.tit, agreeUserIds: [], backedByMe: false },
    { speciesId: species.magpie, agreeUserIds: [c.id], backedByMe: false },
    { speciesId: species.spoonbill, agreeUserIds: [], backedByMe: true },
  ]);
});

test("a rival replaces a confirmed name only with more agreements", async () => {
  const record = await newRecord();
  for (const person of [b, c, d]) await record.suggest(person, species.tit);
  for (const person of [e, f, g]) await record.suggest(person, species.magpie);
  expect(await record.read()).toMatchObject(confirmed(species.tit));
  await record.suggest(h, species.magpie);
  expect(await record.read()).toMatchObject(confirmed(species.magpie));
});

test("a name that the owner accepted stands until the owner changes it", async () => {
  const record = await newRecord();
  const tit = await record.suggest(b, species.tit);
  expect((await accept(owner, tit)).body.accepted).toBe(true);
  const magpie = await record.suggest(c, species.magpie);
  for (const person of [d, e, f]) await agree(person, magpie);
  expect(await record.read()).toMatchObject(confirmed(species.tit));

  await accept(owner, magpie);
  const { updatedAt } = await record.read();
  await accept(owner, magpie);
  expect(await record.read()).toMatchObject({
    ...confirmed(species.magpie),
    updatedAt,
  });
  expect(await record.names()).toMatchObject([
    { accepted: false },
    { accepted: true },
  ]);

  await owner.patch(record.path, { speciesId: null });
  await agree(d, magpie);
  expect(await record.read()).toMatchObject({
    idStatus: "suggested",
    speciesId: null,
  });
  expect(await record.names()).toMatchObject([
    { accepted: false },
    { accepted: false },
  ]);
});

test("the owner cannot suggest or agree, and nobody else can accept", async () => {
  const record = await newRecord();
  const tit = await record.suggest(b, species.tit);
  for (const refused of [
    record.suggest(owner, species.magpie),
    agree(owner, tit),
    accept(b, tit),
  ]) {
    expect((await refused).status).toBe(403);
  }
  expect(await record.names()).toMatchObject([
    { agreeCount: 0, accepted: false },
  ]);
});

test("a protected suggestion obscures the record at once", async () => {
  const record = await newRecord();
  await record.suggest(b, species.spoonbill);
  expect(await record.read(b)).toMatchObject({
    obscured: true,
    lat: 35.5,
    lng: 128.5,
    accuracyM: null,
  });
  expect(await record.read(owner)).toMatchObject({ lat: 35.553 });
});

test("a confirmation reaches the owner's phone through the change cursor", async () => {
  const record = await newRecord();
  const { cursor } = (await owner.get("/me/observations/changes?limit=100"))
    .body;
  for (const person of [b, c, d]) await record.suggest(person, species.tit);
  const { body } = await owner.get(`/me/observations/changes?cursor=${cursor}`);
  expect(body.items).toMatchObject([confirmed(species.tit)]);
});

test("an unknown species or an over-long reason changes nothing", async () => {
  const record = await newRecord();
  const unknown = await record.suggest(b, "no-such-species");
  expect([unknown.status, unknown.body.error.code]).toEqual([
    422,
    "species_unknown",
  ]);
  const long = await record.suggest(b, species.tit, "가".repeat(501));
  expect(long.body.error.fields).toEqual({
    reason: "A reason holds at most 500 characters",
  });
  expect(await record.names()).toEqual([]);
  expect((await record.read()).idStatus).toBe("unknown");
});

test("a deleted account's suggestion and agreement stay, unnamed, and still count", async () => {
  const [author, backer] = await signUpAll(server, 2);
  const record = await newRecord();
  const tit = await record.suggest(author, species.tit);
  await agree(backer, tit);
  await author.delete("/me");
  await backer.delete("/me");
  expect(await record.names()).toMatchObject([
    {
      authorId: null,
      author: null,
      agreeUserIds: [],
      agreeCount: 1,
      backedByMe: false,
    },
  ]);
  await agree(c, tit);
  expect(await record.read()).toMatchObject(confirmed(species.tit));
});
