import { obscuredPoint, type Observation } from "@deulpan/domain";
import type { MissionTag, StoredRecord } from "./storedRecord";

export type Place = Pick<
  Observation,
  "lat" | "lng" | "accuracyM" | "regionCode"
>;

export function canSee(
  record: Pick<StoredRecord, "ownerId" | "visibility">,
  viewerId: string | null,
): boolean {
  return record.visibility === "public" || record.ownerId === viewerId;
}

/** The place that others see, and the only one that any filter, count or map uses. */
export function publicPlaceOf(record: StoredRecord): Place {
  if (!record.obscured) return record;
  return {
    ...obscuredPoint(record),
    accuracyM: null,
    regionCode: record.publicRegionCode,
  };
}

/** Such a tag would put a protected record inside the mission's area, so only the owner sees it. */
export function narrowsPlace(record: StoredRecord, tag: MissionTag): boolean {
  return record.obscured && tag.areaBound;
}
