import {
  conditionsOf,
  groupByMonth,
  searchRecords,
  type RecordFilter,
} from "@deulpan/domain";
import type { NotebookRecord } from "@deulpan/sync";
import { useDeferredValue, useMemo } from "react";
import { selectOwnRecords } from "../../store/ownRecords";
import { useAppSelector } from "../useAppStore";

export type OwnSearch = { text: string; filter: RecordFilter };
export type Tally = { records: number; species: number };

function tally(records: readonly NotebookRecord[]): Tally {
  const species = new Set(records.map(({ speciesId }) => speciesId));
  species.delete(null);
  return { records: records.length, species: species.size };
}

/** The notebook by month, narrowed by a search. It reads only the phone. */
export function useOwnRecords(search: OwnSearch) {
  const records = useAppSelector(selectOwnRecords);
  // Typing is drawn first, and the list follows.
  const { text, filter } = useDeferredValue(search);

  const whole = useMemo(() => {
    const tags = records.flatMap(({ missions }) => missions);
    return {
      total: tally(records),
      missions: [...new Map(tags.map((tag) => [tag.id, tag])).values()],
    };
  }, [records]);

  const found = useMemo(() => {
    if (text.trim() === "" && conditionsOf(filter).length === 0) {
      // Drafts have their own band until a search hides it.
      const sent = records.filter(({ onServer }) => onServer);
      return { months: groupByMonth(sent), matches: null };
    }
    const matches = searchRecords(records, text, filter);
    return { months: groupByMonth(matches), matches: tally(matches) };
  }, [records, text, filter]);

  return { ...whole, ...found };
}
