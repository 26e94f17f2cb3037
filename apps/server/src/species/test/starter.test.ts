import { speciesIdSchema, taxonGroups } from "@deulpan/domain";
import { hasReference, readReferenceCsv } from "@deulpan/domain/reference";
import { mergeEntries } from "../merge";
import { slugOf } from "../scientificName";
import { starterList } from "../starter";
import { designations } from "../status";

test("the starter list has 800 common species, in every group, and 282 protected ones", () => {
  const graded = (grade) =>
    starterList.filter((one) => one.protectionGrade === grade);
  expect(graded(null).length).toBeGreaterThanOrEqual(800);
  expect(new Set(graded(null).map((one) => one.taxonGroup))).toEqual(
    new Set(taxonGroups),
  );
  expect([graded("I").length, graded("II").length]).toEqual([68, 214]);
});

test("each species has an id of its own and a hierarchy down to family", () => {
  for (const species of mergeEntries([], starterList, "starter")) {
    expect(speciesIdSchema.parse(species.id)).toBe(
      slugOf(species.scientificName),
    );
    expect(species.hierarchy.map(({ rank }) => rank)).toEqual([
      "kingdom",
      "phylum",
      "class",
      "order",
      "family",
    ]);
  }
});

(hasReference ? describe : describe.skip)("against REFERENCE_DATA", () => {
  test("each row's names, group and status agree", () => {
    const reference = new Map(
      readReferenceCsv("species/species.csv").map((row) => [
        row.scientific_name,
        row,
      ]),
    );
    // The reference has only a handful of fungi and seaweeds.
    const checked = starterList.filter(
      (one) =>
        reference.has(one.scientificName) ||
        !["fungus", "other"].includes(one.taxonGroup),
    );
    for (const species of checked) {
      expect(
        reference.get(species.scientificName) ?? species.scientificName,
      ).toMatchObject({
        korean_name: species.koreanName,
        taxon_group: species.taxonGroup,
        endangered: species.protectionGrade ?? "",
        natural_monument: species.designations.includes(designations.monument)
          ? "1"
          : "",
        invasive: species.designations.includes(designations.invasive)
          ? "1"
          : "",
      });
    }
  });

  test("no protected species is missing", () => {
    const names = new Map(
      readReferenceCsv("species/species.csv").map((row) => [
        row.id,
        row.scientific_name,
      ]),
    );
    const listed = readReferenceCsv("species/endangered_2022.csv").map((row) =>
      names.get(row.species_id),
    );
    const held = starterList
      .filter((one) => one.protectionGrade)
      .map((one) => one.scientificName);
    expect(new Set(held)).toEqual(new Set(listed));
  });
});
