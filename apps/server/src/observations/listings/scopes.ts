// A scope names one set of listings or counts.

export const EVERYWHERE = "";

export function missionScope(missionId: string): string {
  return missionId;
}

/** The records of a mission that only their owner may see there. */
export function ownMissionScope(missionId: string, ownerId: string): string {
  return `${missionId}/${ownerId}`;
}

/** Counted by month only. */
export function speciesScope(speciesId: string): string {
  return `species/${speciesId}`;
}
