import { buildObservation, buildSpeciesName } from "../../fixtures";
import { groupByMonth, searchRecords } from "../recordSearch";

const bulbul = buildObservation({
  taxonGroup: "bird",
  species: buildSpeciesName(),
});
const noted = buildObservation({ note: "물가 Willow 가지에 두 마리" });
const records = [bulbul, noted, buildObservation()];

describe("searching one's own records", () => {
  test.each(["직박구리", "직박굴", "ㅈㅂㄱㄹ", "직박 구리", "hypsi", "AMAUR"])(
    "%s finds the record by its species",
    (text) => expect(searchRecords(records, text, {})).toEqual([bulbul]),
  );

  test.each(["물가", " willow ", "두 마리".normalize("NFD")])(
    "%s finds the record by its note",
    (text) => expect(searchRecords(records, text, {})).toEqual([noted]),
  );

  test("blank text leaves every record, and unmatched text none", () => {
    expect(searchRecords(records, "  ", {})).toEqual(records);
    expect(searchRecords(records, "황새", {})).toEqual([]);
    expect(searchRecords(records, ".*", {})).toEqual([]);
  });

  test("a record must pass both the text and the filter", () => {
    const birds = { taxonGroup: ["bird" as const] };
    expect(searchRecords(records, "", birds)).toEqual([bulbul]);
    expect(searchRecords(records, "물가", birds)).toEqual([]);
  });
});

test("records group by their own local month, even when the instants interleave", () => {
  const [aprilAbroad, may, april] = [
    "2026-04-30T20:00:00-07:00",
    "2026-05-01T00:30:00+09:00",
    "2026-04-30T23:00:00+09:00",
  ].map((observedAt) => ({ observedAt }));

  expect(groupByMonth([aprilAbroad, may, april])).toEqual([
    { month: "2026-05", records: [may] },
    { month: "2026-04", records: [aprilAbroad, april] },
  ]);
});
