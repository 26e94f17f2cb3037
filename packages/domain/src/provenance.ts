import { z } from "zod";
import { instantSchema } from "./fields";
import { atOffset, formatOffset, KOREA_OFFSET_MINUTES } from "./localTime";
import { distanceKm, isInKorea, pointSchema, type Point } from "./place";
import { mediaKinds } from "./vocabulary";

// When and where a find was made, from what its files, the GPS and the observer say.

/** A GPS fix speaks for a find made within this long of it. */
const SAME_MOMENT_MS = 10 * 60_000;
/** Files taken this close together are of one outing, so one may lend its place to another. */
const SAME_OUTING_MS = 60 * 60_000;
/** The system may open a watch with a position that it has cached. */
const LIVE_FIX_MS = 60_000;
const WALKING_PAUSE_MS = 15_000;
const TRUSTED_ACCURACY_M = 50;

export const spotSchema = pointSchema.extend({
  accuracyM: z.number().min(0).nullable(),
});
export type Spot = z.infer<typeof spotSchema>;

export const positionFixSchema = spotSchema.extend({ at: z.number() });
export type PositionFix = z.infer<typeof positionFixSchema>;

const takenSchema = z.union([
  z.object({ epochMs: z.number() }),
  /** A camera's wall clock, as 2026-05-01T06:30:00, with its offset if it wrote one. */
  z.object({ clock: z.string(), offset: z.string().nullable() }),
]);
export type Taken = z.infer<typeof takenSchema>;

/** What one attached file says of itself. */
export const clueSchema = z.object({
  mediaId: z.string(),
  kind: z.enum(mediaKinds),
  spot: spotSchema.nullable(),
  taken: takenSchema.nullable(),
});
export type Clue = z.infer<typeof clueSchema>;

export type Evidence = {
  /** In the order attached, so that choosing another cover moves nothing. */
  clues: Clue[];
  fix: PositionFix | null;
  /** What the observer set. */
  pin: Spot | null;
  time: string | null;
};

export type PhoneClock = {
  now: number;
  /** Minutes east of UTC. */
  offsetAt: (epochMs: number) => number;
};

export type Provenance = {
  observedAt: string;
  timeSource: "observer" | "file" | "clock";
  spot: Spot | null;
  /** `awaitingFix`: the GPS may yet tell. `needsPin`: only the observer can. */
  placeSource: "observer" | "file" | "gps" | "awaitingFix" | "needsPin";
};

/** Cameras without a fix write zeros or blanks, and Android blanks the place of a picked photo. */
export function embeddedSpot(
  lat: unknown,
  lng: unknown,
  accuracyM?: unknown,
): Spot | null {
  const { data: point } = pointSchema.safeParse({ lat, lng });
  if (!point || (point.lat === 0 && point.lng === 0)) return null;
  const { data: accuracy } = z.number().positive().safeParse(accuracyM);
  return { ...point, accuracyM: accuracy ?? null };
}

/** EXIF's DateTimeOriginal and OffsetTimeOriginal. An unset camera clock writes zeros or blanks. */
export function embeddedTime(dateTime = "", offset = ""): Taken | null {
  const clock = dateTime.replace(/^(\d{4}):(\d\d):(\d\d) /, "$1-$2-$3T");
  if (!instantSchema.safeParse(`${clock}Z`).success) return null;
  const hasOffset = instantSchema.safeParse(clock + offset).success;
  return { clock, offset: hasOffset ? offset : null };
}

/** A time with no offset is Korean time if it was taken in Korea, else the phone's. */
function instantOf(
  taken: Taken,
  place: Point | null,
  phone: PhoneClock,
): string {
  const offsetAt = (epochMs: number): number =>
    place && isInKorea(place) ? KOREA_OFFSET_MINUTES : phone.offsetAt(epochMs);
  if ("epochMs" in taken) {
    const wholeSeconds = taken.epochMs - (taken.epochMs % 1000);
    return atOffset(wholeSeconds, offsetAt(wholeSeconds));
  }
  if (taken.offset) return taken.clock + taken.offset;
  // The first guess can fall on the wrong side of a change to summer time.
  const asUtc = Date.parse(`${taken.clock}Z`);
  return taken.clock + formatOffset(offsetAt(asUtc - offsetAt(asUtc) * 60_000));
}

/** The first photo that says anything, else the first clip that does. */
function leadClue(clues: Clue[]): Clue | undefined {
  const telling = clues.filter(({ spot, taken }) => spot ?? taken);
  return telling.find(({ kind }) => kind === "photo") ?? telling[0];
}

function fileSpot(clues: Clue[], phone: PhoneClock): Spot | null {
  const lead = leadClue(clues);
  if (lead?.spot || !lead?.taken) return lead?.spot ?? null;
  const leadTaken = lead.taken;
  const companion = clues.find(({ spot, taken }) => {
    if (!spot || !taken) return false;
    const apart =
      Date.parse(instantOf(taken, spot, phone)) -
      Date.parse(instantOf(leadTaken, spot, phone));
    return Math.abs(apart) <= SAME_OUTING_MS;
  });
  return companion?.spot ?? null;
}

/** Now while nothing is attached; null when the files do not say when they were made. */
function momentOfFind(
  clues: Clue[],
  place: Point | null,
  phone: PhoneClock,
): number | null {
  if (clues.length === 0) return phone.now;
  const taken = leadClue(clues)?.taken;
  return taken ? Date.parse(instantOf(taken, place, phone)) : null;
}

function isSameMoment(moment: number | null, at: number): boolean {
  return moment !== null && Math.abs(moment - at) <= SAME_MOMENT_MS;
}

/** The fix to hold once another arrives: the sharpest one from where the find was made. */
export function betterFix(
  { clues, fix: held }: Pick<Evidence, "clues" | "fix">,
  fix: PositionFix,
  phone: PhoneClock,
): PositionFix | null {
  const moment = momentOfFind(clues, fix, phone);
  const isLive = phone.now - fix.at <= LIVE_FIX_MS;
  if (!isLive || moment === null || !isSameMoment(moment, fix.at)) return held;
  if (!held || !isSameMoment(moment, held.at)) return fix;

  const heldM = held.accuracyM ?? Infinity;
  const fixM = fix.accuracyM ?? Infinity;
  const moved = distanceKm(held, fix) * 1000 > heldM + fixM;
  // Follow the observer up to the shot, but not as they walk on afterwards.
  if (moved && held.at < moment - WALKING_PAUSE_MS) return fix;
  if (moved && heldM <= TRUSTED_ACCURACY_M) return held;
  return fixM < heldM ? fix : held;
}

function placeOf(
  { clues, fix, pin }: Evidence,
  phone: PhoneClock,
): Pick<Provenance, "spot" | "placeSource"> {
  if (pin) return { spot: pin, placeSource: "observer" };
  const embedded = fileSpot(clues, phone);
  if (embedded) return { spot: embedded, placeSource: "file" };

  const moment = momentOfFind(clues, fix, phone);
  if (fix && isSameMoment(moment, fix.at)) {
    const { lat, lng, accuracyM } = fix;
    return { spot: { lat, lng, accuracyM }, placeSource: "gps" };
  }
  const isRecent = isSameMoment(moment, phone.now);
  return { spot: null, placeSource: isRecent ? "awaitingFix" : "needsPin" };
}

export function provenanceOf(
  evidence: Evidence,
  phone: PhoneClock,
): Provenance {
  const place = placeOf(evidence, phone);
  if (evidence.time)
    return { ...place, observedAt: evidence.time, timeSource: "observer" };
  const taken = leadClue(evidence.clues)?.taken;
  return {
    ...place,
    observedAt: instantOf(taken ?? { epochMs: phone.now }, place.spot, phone),
    timeSource: taken ? "file" : "clock",
  };
}
