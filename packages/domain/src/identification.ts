import type { IdStatus } from "./vocabulary";

/** The status once the owner has entered, changed or cleared the species. */
export function statusAfterOwnerNaming(
  speciesId: string | null,
  hasSuggestions: boolean,
): IdStatus {
  return speciesId !== null || hasSuggestions ? "suggested" : "unknown";
}
