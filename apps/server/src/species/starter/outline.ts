import {
  protectionGrades,
  type Species,
  type TaxonGroup,
} from "@deulpan/domain";
import { ranks, type Entry } from "../entry";
import { designations } from "../status";

const MARKS = /( (I|II|M|X))*$/;

/**
 * Reads the starter list's notation. A line at the margin opens a higher taxon,
 * whose rank is told by the end of its Korean name. An indented line lists
 * species of the open family, each followed by its marks: the protection grade
 * (I or II), M for a natural monument, X for an invasive species.
 *
 *     Ciconiidae 황새과
 *       먹황새 Ciconia nigra I M, 황새 Ciconia boyciana I M
 */
export function readOutline(taxonGroup: TaxonGroup, outline: string): Entry[] {
  const entries: Entry[] = [];
  let hierarchy: Species["hierarchy"] = [];

  for (const line of outline.trim().split("\n")) {
    if (line.startsWith(" ")) {
      for (const item of line.trim().split(", ")) {
        entries.push({ ...readSpecies(item), taxonGroup, hierarchy });
      }
    } else {
      const [name, koreanName] = line.split(" ");
      const depth = ranks.findIndex(({ korean }) =>
        koreanName.endsWith(korean),
      );
      const { rank } = ranks[depth];
      hierarchy = [...hierarchy.slice(0, depth), { rank, name, koreanName }];
    }
  }
  return entries;
}

function readSpecies(item: string): Omit<Entry, "taxonGroup" | "hierarchy"> {
  const marksAt = item.search(MARKS);
  const [koreanName, ...latin] = item.slice(0, marksAt).split(" ");
  const marks = item.slice(marksAt).split(" ");
  return {
    koreanName,
    scientificName: latin.join(" "),
    externalTsn: null,
    protectionGrade:
      protectionGrades.find((one) => marks.includes(one)) ?? null,
    designations: [
      ...(marks.includes("M") ? [designations.monument] : []),
      ...(marks.includes("X") ? [designations.invasive] : []),
    ],
  };
}
