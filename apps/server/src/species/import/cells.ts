import {
  taxonGroups,
  type ProtectionGrade,
  type TaxonGroup,
} from "@deulpan/domain";

/** The national list's groups. 조류 alone is birds; after another syllable it is algae. */
const koreanGroups: Record<TaxonGroup, RegExp> = {
  plant: /^(식물|관속식물|선태)/,
  mammal: /^포유류/,
  bird: /^조류(?!.*藻)/,
  amphibian_reptile: /^(양서|파충)/,
  fish: /^어류/,
  insect: /^곤충/,
  other_invertebrate: /^((기타)?무척추|미삭|두삭)/,
  fungus: /^(균류|지의류|고등균류|버섯)/,
  other: /^(기타|돌말|원생|원핵|고?세균)|조류/,
};

const grades: Record<string, ProtectionGrade> = {
  I: "I",
  1: "I",
  II: "II",
  2: "II",
};

// #N/A is what a lookup formula leaves where it found nothing.
const NOTHING =
  /^(|-|0|n|no|x|×|false|#?n\/?a|null|(해당 ?)?없음|비해당|미지정|아니[오요])$/i;

export function readGroup(cell: string): TaxonGroup | undefined {
  const name = cell.replaceAll(" ", "").toLowerCase();
  return taxonGroups.find(
    (group) => name === group || koreanGroups[group].test(name),
  );
}

export function isMarked(cell: string): boolean {
  return !NOTHING.test(cell);
}

export function readGrade(cell: string): ProtectionGrade | null {
  if (!isMarked(cell)) return null;
  const mark = cell.toUpperCase().match(/^[가-힣 ]*(II?|[12]) ?급?$/)?.[1];
  if (!mark) throw new Error(`"${cell}" is not a protection grade (I or II)`);
  return grades[mark];
}

/** "rounded" where Excel has shortened the 12 digits to the like of 1.2E+11. */
export function readNationalNumber(cell: string): number | "rounded" | null {
  if (!isMarked(cell)) return null;
  const mantissa = cell.match(/^(\d[.,]?\d*)e\+?11$/i)?.[1];
  const digits = (mantissa ?? cell.replace(/[.,]0{1,2}$/, "")).replace(
    /[\s,.'"=]/g,
    "",
  );
  // Saving such a file again pads the lost digits with zeros.
  if ((mantissa && digits.length < 12) || /^\d\d0{10}$/.test(digits))
    return "rounded";
  if (!/^[1-9]\d{11}$/.test(digits)) {
    throw new Error(`"${cell}" is not a 12-digit national number`);
  }
  return Number(digits);
}
