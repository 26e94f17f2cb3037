import fc from "fast-check";
import { speciesRecordsByMonth } from "..";
import { useServer } from "../../../test/harness";
import { recordFields } from "./arbitraries";
import {
  addMission,
  addRecords,
  addSpecies,
  ask,
  listAll,
  monthsOf,
} from "./setup";

const server = useServer();
const byPlace = (points) =>
  points
    .map(({ lat, lng, ...rest }) => ({
      ...rest,
      lat: Number(lat.toFixed(3)),
      lng: Number(lng.toFixed(3)),
    }))
    .sort((a, b) => a.lat - b.lat || a.lng - b.lng);

test("counts equal a plain count through simultaneous edits, deletes and changes of visibility", async () => {
  const owners = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const speciesIds = [await addSpecies(server), await addSpecies(server, "II")];
  const mission = await addMission(owners[0]);
  const fields = recordFields(speciesIds, [mission]);
  const records = [];
  for (const [seed, owner] of owners.entries()) {
    await owner.post(`/missions/${mission}/join`);
    const ids = await addRecords(
      server,
      owner.id,
      fc.sample(fields, { seed, numRuns: 15 }),
    );
    records.push(...ids.map((id) => ({ owner, path: `/observations/${id}` })));
  }
  const patch = fields.chain((all) =>
    fc.subarray(Object.entries(all)).map(Object.fromEntries),
  );
  const action = fc.tuple(
    fc.nat(records.length - 1),
    fc.option(patch, { freq: 8 }),
  );

  for (let seed = 0; seed < 4; seed++) {
    const answers = await Promise.all(
      fc.sample(action, { seed, numRuns: 30 }).map(([i, changes]) => {
        const { owner, path } = records[i];
        return changes ? owner.patch(path, changes) : owner.delete(path);
      }),
    );
    expect(
      answers.filter(({ status }) => ![200, 204, 410].includes(status)),
    ).toEqual([]);

    const own = [];
    for (const owner of owners) {
      const { items } = (await owner.get("/me/observations/changes?limit=100"))
        .body;
      const shown = items.filter((record) => record.visibility === "public");
      expect((await owner.get("/me")).body.recordCount).toBe(items.length);
      expect(
        (await server.guest.get(`/users/${owner.id}`)).body.recordCount,
      ).toBe(shown.length);
      own.push(...shown);
    }
    const tagged = own.filter((record) => record.missionIds.includes(mission));
    const named = own.filter((record) => record.speciesId === speciesIds[0]);
    expect((await ask(server.guest, "/summary")).byMonth).toEqual(
      monthsOf(own),
    );
    expect((await ask(server.guest, "/summary", { mission })).byMonth).toEqual(
      monthsOf(tagged),
    );
    expect(
      (await server.guest.get(`/missions/${mission}`)).body.recordCount,
    ).toBe(tagged.length);
    expect(
      await speciesRecordsByMonth(server.services.db, speciesIds[0]),
    ).toEqual(
      Array.from(
        { length: 12 },
        (_, i) =>
          named.filter(
            (record) => Number(record.observedAt.slice(5, 7)) === i + 1,
          ).length,
      ),
    );

    // A date filter that every record passes makes the map count the records one by one.
    for (const zoom of [2, 7, 10, 13]) {
      for (const filter of [
        {},
        { mission },
        { taxonGroup: ["bird", "plant"] },
      ]) {
        const counted = await ask(server.guest, "/map", filter, { zoom });
        const plain = await ask(
          server.guest,
          "/map",
          { ...filter, from: "1900-01-01" },
          { zoom },
        );
        expect(byPlace(counted.points)).toEqual(byPlace(plain.points));
      }
    }
  }

  for (const owner of owners)
    expect((await owner.delete("/me")).status).toBe(204);
  expect(await listAll(server.guest)).toEqual([]);
  for (const table of ["listings", "cellCounts", "monthCounts"])
    expect(
      await server.services.db.selectFrom(table).selectAll().execute(),
    ).toEqual([]);
}, 180_000);
