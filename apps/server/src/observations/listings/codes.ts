import {
  habitats,
  idStatuses,
  taxonGroups,
  weatherConditions,
} from "@deulpan/domain";

const vocabularies = {
  taxonGroup: taxonGroups,
  habitat: habitats,
  idStatus: idStatuses,
  weather: weatherConditions,
} satisfies Record<string, readonly string[]>;

/** A word is stored as its position, so a vocabulary may only grow at its end. */
export function wordCode(
  facet: keyof typeof vocabularies,
  word: string,
): number {
  const words: readonly string[] = vocabularies[facet];
  return words.indexOf(word);
}

/** Not null, so that it can be named in a list like any other code. */
export const NO_WEATHER = -1;

/** Every code that each of a listing's traits can hold. */
export const traitCodes = {
  taxonGroup: [...taxonGroups.keys()],
  habitat: [...habitats.keys()],
  weather: [NO_WEATHER, ...weatherConditions.keys()],
  idStatus: [...idStatuses.keys()],
  named: [0, 1],
};

/** 2026-05-01 is 20260501. */
export function dayCode(date: string): number {
  return Number(date.replaceAll("-", ""));
}

export function monthCodeOf(day: number): number {
  return Math.floor(day / 100);
}

export function monthText(month: number): string {
  return String(month).replace(/\d\d$/, "-$&");
}

/** A 시도 is its two digits and three zeros, just below its districts. */
export function regionNumbers(code: string): { first: number; last: number } {
  return {
    first: Number(code.padEnd(5, "0")),
    last: Number(code.padEnd(5, "9")),
  };
}
