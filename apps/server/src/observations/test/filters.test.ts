import {
  filterPredicate,
  habitats,
  idStatuses,
  taxonGroups,
  weatherConditions,
} from "@deulpan/domain";
import fc from "fast-check";
import { useServer } from "../../../test/harness";
import { filters, recordFields } from "./arbitraries";
import {
  addMission,
  addRecords,
  addSpecies,
  ask,
  idsOf,
  listAll,
  monthsOf,
  revise,
  totals,
  weightOf,
} from "./setup";

const server = useServer();
let choices, publicRecords;

beforeAll(async () => {
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  const speciesIds = [
    await addSpecies(server),
    await addSpecies(server),
    await addSpecies(server, "I"),
  ];
  const missionIds = [
    await addMission(ann),
    await addMission(ann, { areaRegionCodes: ["11", "48"] }),
  ];
  await bob.post(`/missions/${missionIds[0]}/join`);
  choices = { observerIds: [ann.id, bob.id], speciesIds, missionIds };

  const ids = [];
  for (const [seed, owner] of [ann, bob].entries())
    ids.push(
      ...(await addRecords(
        server,
        owner.id,
        fc.sample(recordFields(speciesIds, missionIds), { seed, numRuns: 80 }),
      )),
    );
  publicRecords = [];
  for (const [i, id] of ids.entries()) {
    if ((await server.guest.get(`/observations/${id}`)).status === 404)
      continue;
    if (i % 7 === 0)
      await revise(server, id, {
        idStatus: "confirmed",
        speciesId: speciesIds[0],
      });
    publicRecords.unshift((await server.guest.get(`/observations/${id}`)).body);
  }
}, 180_000);

test("the server's list, map and summary find what the phone's filter finds", async () => {
  const sort = fc.constantFrom("created", "observed");
  const limit = fc.constantFrom(25, 100);
  const zoom = fc.integer({ min: 0, max: 21 });
  await fc.assert(
    fc.asyncProperty(
      filters(choices),
      sort,
      limit,
      zoom,
      async (filter, sort, limit, zoom) => {
        const matches = publicRecords.filter(filterPredicate(filter));
        if (sort === "observed")
          matches.sort(
            (a, b) => Date.parse(b.observedAt) - Date.parse(a.observedAt),
          );
        expect(
          idsOf(await listAll(server.guest, filter, { sort, limit })),
        ).toEqual(idsOf(matches));
        expect(await ask(server.guest, "/summary", filter)).toEqual({
          total: matches.length,
          byMonth: monthsOf(matches),
        });

        const weight = weightOf(
          (await ask(server.guest, "/map", filter, { zoom })).points,
        );
        // A cell on the edge of a box may reach beyond it.
        if (filter.bbox && zoom < 14)
          expect(weight).toBeGreaterThanOrEqual(matches.length);
        else expect(weight).toBe(matches.length);
      },
    ),
    { seed: 4, numRuns: 250 },
  );
}, 180_000);

test("an unknown mission matches nothing", async () => {
  expect(
    await totals(server.guest, { mission: choices.observerIds[0] }),
  ).toEqual([0, 0, 0]);
});

test.each([
  ["?taxonGroup=dragon", "taxonGroup.0"],
  ["?bbox=129,35,128,36", "bbox"],
  ["?from=2026-02-30", "from"],
  ["?limit=101", "limit"],
  ["?cursor=abc", "cursor"],
  ["/map?zoom=far", "zoom"],
  ["/summary?near=35", "near"],
])("%s is refused, naming the field", async (query, field) => {
  const { status, body } = await server.guest.get(`/observations${query}`);
  expect([status, Object.keys(body.error.fields)]).toEqual([
    422,
    [expect.stringContaining(field)],
  ]);
});

test.each([
  [
    taxonGroups,
    "plant mammal bird amphibian_reptile fish insect other_invertebrate fungus other",
  ],
  [habitats, "forest grassland wetland river coast sea farmland urban other"],
  [idStatuses, "unknown suggested confirmed"],
  [weatherConditions, "clear cloudy rain snow fog"],
])("words stored by position keep their positions: %j", (words, released) => {
  expect(words.join(" ").slice(0, released.length)).toBe(released);
});
