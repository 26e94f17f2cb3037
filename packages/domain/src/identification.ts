import type { IdStatus } from "./vocabulary";

/** The status once the owner has entered, changed or cleared the species. */
export function statusAfterOwnerNaming(
  speciesId: string | null,
  hasSuggestions: boolean,
): IdStatus {
  return speciesId !== null || hasSuggestions ? "suggested" : "unknown";
}

export const AGREEMENTS_TO_CONFIRM = 2;

export type Identification = { idStatus: IdStatus; speciesId: string | null };

export type SuggestedName = {
  speciesId: string;
  /** Its author is not counted. */
  agreeCount: number;
  accepted: boolean;
};

/**
 * The identification once one person has suggested or agreed to a name.
 *
 * Only a name that gains an agreement can win, so that a name which the owner
 * has since replaced does not return through some unrelated suggestion. The
 * exception is a confirmed name losing support: any rival may then be ahead.
 */
export function identificationAfterBacking(
  current: Identification,
  before: readonly SuggestedName[],
  after: readonly SuggestedName[],
): Identification {
  const isConfirmed = current.idStatus === "confirmed";
  if (isConfirmed && after.some((name) => name.accepted)) return current;

  const held = isConfirmed ? agreementsOn(current.speciesId, after) : 0;
  const weakened =
    isConfirmed && held < agreementsOn(current.speciesId, before);
  const [winner] = after
    .filter(
      ({ speciesId, agreeCount }) =>
        agreeCount >= AGREEMENTS_TO_CONFIRM &&
        agreeCount > held &&
        (weakened || agreeCount > agreementsOn(speciesId, before)),
    )
    .sort((a, b) => b.agreeCount - a.agreeCount);

  if (winner) return { idStatus: "confirmed", speciesId: winner.speciesId };
  return isConfirmed ? current : { ...current, idStatus: "suggested" };
}

function agreementsOn(
  speciesId: string | null,
  names: readonly SuggestedName[],
): number {
  return names.find((name) => name.speciesId === speciesId)?.agreeCount ?? 0;
}
