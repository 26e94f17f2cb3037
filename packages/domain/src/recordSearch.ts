import type { RecordFilter } from "./filter";
import { filterPredicate } from "./filterConditions";
import { localMonthOf } from "./localTime";
import type { Observation } from "./observation";
import { nameMatcher } from "./speciesKeys";

/** The records that pass the filter and have the text in their species' names or their note, in the given order. */
export function searchRecords<Item extends Observation>(
  records: readonly Item[],
  text: string,
  filter: RecordFilter,
): Item[] {
  const filtered = records.filter(filterPredicate(filter));
  const words = text.normalize("NFC").trim().toLowerCase();
  if (words === "") return filtered;

  const matchesName = nameMatcher(words);
  // Hangul has no case, and lowering every note is the slowest part of a search.
  const hasCase = words !== words.toUpperCase();
  return filtered.filter(
    ({ species, note }) =>
      (species !== null && matchesName(species)) ||
      (hasCase ? note.toLowerCase() : note).includes(words),
  );
}

/** Newest month first, by each record's own calendar. A month keeps the given order. */
export function groupByMonth<Item extends Pick<Observation, "observedAt">>(
  records: readonly Item[],
): { month: string; records: Item[] }[] {
  const months = new Map<string, Item[]>();
  for (const record of records) {
    const month = localMonthOf(record.observedAt);
    const group = months.get(month);
    if (group) group.push(record);
    else months.set(month, [record]);
  }
  return [...months]
    .map(([month, group]) => ({ month, records: group }))
    .sort((a, b) => (a.month < b.month ? 1 : -1));
}
