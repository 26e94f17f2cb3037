import { isDeepStrictEqual } from "node:util";

/** What an observer would check on a record. Null is a record that does not exist. */
export type Facts = {
  count: number;
  note: string;
  visibility: "public" | "private";
  mediaIds: string[];
} | null;

type Checked = Omit<NonNullable<Facts>, "mediaIds"> & {
  media: { id: string }[];
};

/** `unanswered`: the app died before it said either. */
export type Outcome = "saved" | "failed" | "unanswered";

export class Violation extends Error {
  readonly kind: string;

  constructor(kind: string, detail: unknown) {
    super(`${kind}: ${JSON.stringify(detail)}`);
    this.kind = kind;
  }
}

export function factsOf(record: Checked | undefined): Facts {
  if (!record) return null;
  const { count, note, visibility, media } = record;
  return { count, note, visibility, mediaIds: media.map(({ id }) => id) };
}

/**
 * What one observer was told, kept without any of the notebook's code. A record
 * has one possible state, or several after a kill left an action unanswered.
 */
export function createModel(mediaOrderCounts: boolean) {
  const possible = new Map<string, Facts[]>();
  const mediaLists = new Map<string, string[][]>();

  function same(a: Facts, b: Facts): boolean {
    const comparable = (facts: Facts): Facts =>
      !facts || mediaOrderCounts
        ? facts
        : { ...facts, mediaIds: facts.mediaIds.toSorted() };
    return isDeepStrictEqual(comparable(a), comparable(b));
  }

  function statesOf(id: string): Facts[] {
    return possible.get(id) ?? [null];
  }

  return {
    ids: () => [...possible.keys()],

    /** Called before the action starts. Answers the function that takes its outcome. */
    expect(id: string, change: (facts: Facts) => Facts) {
      const before = statesOf(id);
      const after = before.map(change);
      const lists = after.flatMap((facts) => (facts ? [facts.mediaIds] : []));
      mediaLists.set(id, [...(mediaLists.get(id) ?? []), ...lists]);
      return (outcome: Outcome): void => {
        const unanswered = [...before, ...after];
        possible.set(id, { saved: after, failed: before, unanswered }[outcome]);
      };
    },

    /** Once the observer has seen a state, no other is possible. */
    witness(id: string, seen: Facts, where: string): void {
      const told = statesOf(id);
      if (told.some((facts) => same(facts, seen)))
        return void possible.set(id, [seen]);
      const kind = !seen
        ? "lost record"
        : told.some(Boolean)
          ? "lost edit"
          : "returned deletion or duplicate";
      throw new Violation(kind, { where, id, told, seen });
    },

    /** Others may see a record only if the observer may have left it public. */
    exposed(id: string): void {
      const told = statesOf(id);
      if (!told.some((facts) => facts?.visibility === "public"))
        throw new Violation("left public", { id, told });
    },

    /** A record on the server holds a list of media that the observer saved, never a part of one. */
    published(id: string, mediaIds: string[]): void {
      const lists = mediaLists.get(id);
      if (!lists || !mediaOrderCounts) return;
      if (!lists.some((list) => isDeepStrictEqual(list, mediaIds)))
        throw new Violation("half-published record", { id, mediaIds, lists });
    },
  };
}

export type Model = ReturnType<typeof createModel>;
