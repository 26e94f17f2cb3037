import { convertHangulToQwerty, getChoseong } from "es-hangul";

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

export function nameKeys(koreanName: string, scientificName: string): NameKeys {
  const hangul = hangulOf(koreanName);
  return {
    typed: convertHangulToQwerty(hangul),
    initials: convertHangulToQwerty(getChoseong(hangul)),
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

/** The species search's matching, for names that are not in a pack. */
export function nameMatcher(
  query: string,
): (koreanName: string, scientificName: string) => boolean {
  const parsed = parseNameQuery(query);
  // Many records share a species, and spelling a name out is the slow part.
  const answers = new Map<string, boolean>();
  return (koreanName, scientificName) => {
    if (!parsed) return false;
    const names = koreanName + scientificName;
    const answer =
      answers.get(names) ??
      nameKeys(koreanName, scientificName)[parsed.key].includes(parsed.text);
    answers.set(names, answer);
    return answer;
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
