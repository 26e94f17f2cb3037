import { pointSchema, type Point } from "@deulpan/domain";

export type TypedPoint = Record<keyof Point, string>;

/** Five decimals are about a metre. */
export function toTyped(point: Point | null): TypedPoint {
  return { lat: point?.lat.toFixed(5) ?? "", lng: point?.lng.toFixed(5) ?? "" };
}

export function parseTyped({ lat, lng }: TypedPoint) {
  return pointSchema.safeParse({ lat: toNumber(lat), lng: toNumber(lng) });
}

/** Both coordinates in one text, as map apps and GPS units copy them: "35.553, 128.413". */
export function splitPair(text: string): TypedPoint | null {
  const [, lat, lng] =
    /^\s*(-?\d+\.\d+)[\s,]+(-?\d+\.\d+)\s*$/.exec(text) ?? [];
  return lat ? { lat, lng } : null;
}

// Some keypads have a comma for the decimal point.
function toNumber(text: string): number {
  const decimal = text.trim().replace(",", ".");
  return /^-?\d+\.?\d*$/.test(decimal) ? Number(decimal) : NaN;
}
