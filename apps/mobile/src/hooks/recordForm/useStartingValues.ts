import type { NotebookRecord } from "@deulpan/sync";
import { useEffect, useRef, useState } from "react";
import {
  blankValues,
  loadForm,
  valuesOf,
  type FormValues,
} from "../../store/recordForm";

type Start = { values: FormValues; restored: boolean; round: number };

type StartingValues = {
  /** `unreadable` is never taken for "nothing was saved". */
  start: Start | "reading" | "unreadable";
  readAgain(): void;
  /** Starts afresh, after Discard or, with the saved values, after "Save and next". */
  restart(saved?: FormValues): void;
};

/** The unsaved form if there is one, else the record to edit, else a blank. */
export function useStartingValues(record?: NotebookRecord): StartingValues {
  const [start, setStart] = useState<StartingValues["start"]>("reading");
  // The form must not start over when a sync refreshes the record.
  const opened = useRef(record);

  useEffect(() => {
    if (start !== "reading") return;
    const edited = opened.current;
    loadForm(edited).then(
      (stored) =>
        setStart({
          values: stored ?? (edited ? valuesOf(edited) : blankValues()),
          restored: stored !== null,
          round: 0,
        }),
      () => setStart("unreadable"),
    );
  }, [start]);

  return {
    start,
    readAgain: () => setStart("reading"),
    restart(saved) {
      const values = record ? valuesOf(record) : blankValues(saved);
      const round = typeof start === "object" ? start.round + 1 : 0;
      setStart({ values, restored: false, round });
    },
  };
}
