import { convertHangulToQwerty } from "es-hangul";
import type { SpeciesName } from "./species";

/**
 * The forms in which a name is searched. Korean is spelt as the keys that type it, so
 * a half-composed syllable (직박굴) is a prefix of the name being typed (직박구리).
 */
export type NameKeys = { typed: string; initials: string; latin: string };

export type NameQuery = { key: keyof NameKeys; text: string };

/** How well a name fits a query, best first. */
export const fit = {
  exact: 0,
  start: 1,
  /** 박 in 바구미: the last consonant would have to open the next syllable. */
  startMidSyllable: 2,
  inside: 3,
} as const;

const VOWEL_KEYS = "yuiophjklbnmOP";

function remembering(spell: (text: string) => string): typeof spell {
  const known = new Map<string, string>();
  return (text) => {
    let spelt = known.get(text);
    if (spelt === undefined) known.set(text, (spelt = spell(text)));
    return spelt;
  };
}

// Names share few syllables, and spelling one out is slow.
const keysOfSyllable = remembering(convertHangulToQwerty);

function typedOf(koreanName: string): string {
  return hangulOf(koreanName).split("").map(keysOfSyllable).join("");
}

function initialsOf(koreanName: string): string {
  const syllables = hangulOf(koreanName).split("");
  return syllables.map((syllable) => keysOfSyllable(syllable)[0]).join("");
}

export function nameKeys(koreanName: string, scientificName: string): NameKeys {
  return {
    typed: typedOf(koreanName),
    initials: initialsOf(koreanName),
    latin: latinOf(scientificName),
  };
}

/** Null when the query holds no letters. */
export function parseNameQuery(query: string): NameQuery | null {
  const hangul = hangulOf(query);
  if (hangul) {
    const key = /^[ㄱ-ㅎ]+$/.test(hangul) ? "initials" : "typed";
    return { key, text: convertHangulToQwerty(hangul) };
  }
  const text = latinOf(query);
  return text ? { key: "latin", text } : null;
}

/** The fit of a key in which the query was found at `position`. */
export function fitAt(query: NameQuery, key: string, position: number): number {
  if (position > 0) return fit.inside;
  if (key.length === query.text.length) return fit.exact;
  return query.key === "typed" && VOWEL_KEYS.includes(key[query.text.length])
    ? fit.startMidSyllable
    : fit.start;
}

// Kept between keystrokes. They grow only with the species in one person's records.
const knownKeys = {
  typed: remembering(typedOf),
  initials: remembering(initialsOf),
  latin: remembering(latinOf),
};

/** The species search's matching, for names that are not in a pack. */
export function nameMatcher(query: string): (species: SpeciesName) => boolean {
  const parsed = parseNameQuery(query);
  if (!parsed) return () => false;
  const { key, text } = parsed;
  const name = key === "latin" ? "scientificName" : "koreanName";
  const keyOf = knownKeys[key];
  return (species) => keyOf(species[name]).includes(text);
}

function hangulOf(text: string): string {
  return text.normalize("NFC").replace(/[^가-힣ㄱ-ㅣ]/g, "");
}

function latinOf(text: string): string {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z]/g, "");
}
