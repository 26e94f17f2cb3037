import { convertHangulToQwerty } from "es-hangul";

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

// Names share few syllables, and spelling one out is slow.
const keysBySyllable = new Map<string, string>();

export function nameKeys(koreanName: string, scientificName: string): NameKeys {
  const keys = { typed: "", initials: "", latin: latinOf(scientificName) };
  for (const syllable of hangulOf(koreanName)) {
    const typed =
      keysBySyllable.get(syllable) ?? convertHangulToQwerty(syllable);
    keysBySyllable.set(syllable, typed);
    keys.typed += typed;
    keys.initials += typed[0];
  }
  return keys;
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

// Kept between keystrokes. It grows only with the species in one person's records.
const keysBySpecies = new Map<string, { koreanName: string; keys: NameKeys }>();

/** The species search's matching, for names that are not in a pack. */
export function nameMatcher(
  query: string,
): (koreanName: string, scientificName: string) => boolean {
  const parsed = parseNameQuery(query);
  if (!parsed) return () => false;
  const { key, text } = parsed;
  return (koreanName, scientificName) => {
    let known = keysBySpecies.get(scientificName);
    if (known?.koreanName !== koreanName) {
      known = { koreanName, keys: nameKeys(koreanName, scientificName) };
      keysBySpecies.set(scientificName, known);
    }
    return known.keys[key].includes(text);
  };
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
