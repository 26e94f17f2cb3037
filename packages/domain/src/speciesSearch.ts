import { fit, fitAt, parseNameQuery, type NameKeys } from "./speciesKeys";
import { taxonGroups, type TaxonGroup } from "./vocabulary";

export type SearchOptions = {
  /** Comes first among equally good matches; other groups are still found. */
  group?: TaxonGroup | null;
  skip?: number;
  limit?: number;
};

type KeyColumns = Record<keyof NameKeys, string[]> & { groups: string };

/** The lines that match, best first. Runs on every keystroke without a JIT, so it is one pass and no sort. */
export function searchKeys(
  columns: KeyColumns,
  text: string,
  { group, skip = 0, limit = 30 }: SearchOptions = {},
): number[] {
  const query = parseNameQuery(text);
  if (!query) return [];

  const { groups, [query.key]: keys } = columns;
  const end = skip + limit;
  const needle = query.text;
  const chosenGroup = group ? String(taxonGroups.indexOf(group)) : null;
  const byFit = Object.values(fit).map(() => ({
    chosen: [] as number[],
    others: [] as number[],
  }));

  for (let line = 0, size = keys.length; line < size; line++) {
    const position = keys[line].indexOf(needle);
    if (position < 0) continue;
    const equals = byFit[fitAt(query, keys[line], position)];
    const lines = groups[line] === chosenGroup ? equals.chosen : equals.others;
    if (lines.length < end) lines.push(line);
  }

  return byFit
    .flatMap(({ chosen, others }) => [...chosen, ...others])
    .slice(skip, end);
}
