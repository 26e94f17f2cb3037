import type { Entry, StoredSpecies } from "./entry";
import { slugOf } from "./scientificName";

type Named = Entry | StoredSpecies;

type Rule = {
  ofEntry(entry: Entry): string | number | null;
  ofStored(species: StoredSpecies): string | number | null;
  /** Two national numbers mean two taxa, however alike their names. */
  sparesNumbered?: boolean;
};

function by(key: (named: Named) => string | number | null): Rule {
  return { ofEntry: key, ofStored: key };
}

const rules: Rule[] = [
  by(({ externalTsn }) => externalTsn),
  by(({ scientificName, koreanName }) => `${scientificName} ${koreanName}`),
  by(({ scientificName }) => slugOf(scientificName)),
  // An id keeps the name that a species had before an import renamed it.
  {
    ofEntry: ({ scientificName }) => slugOf(scientificName),
    ofStored: ({ id }) => id,
    sparesNumbered: true,
  },
  {
    ...by(({ koreanName, taxonGroup }) =>
      koreanName ? `${taxonGroup} ${koreanName}` : null,
    ),
    sparesNumbered: true,
  },
];

/** Pairs entries with stored species one to one. Each rule runs over the whole list before a weaker one may. */
export function matchEntries(
  entries: readonly Entry[],
  stored: readonly StoredSpecies[],
): Map<Entry, StoredSpecies> {
  const matches = new Map<Entry, StoredSpecies>();
  const unmatched = new Set(stored);

  for (const rule of rules) {
    const byKey = new Map(
      [...unmatched].map((one) => [rule.ofStored(one), one]),
    );
    byKey.delete(null);
    for (const entry of entries) {
      if (matches.has(entry)) continue;
      const species = byKey.get(rule.ofEntry(entry));
      if (!species || !unmatched.has(species)) continue;
      if (rule.sparesNumbered && entry.externalTsn && species.externalTsn)
        continue;
      matches.set(entry, species);
      unmatched.delete(species);
    }
  }
  return matches;
}
