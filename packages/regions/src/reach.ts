import { polygonHolds, type Point } from "@deulpan/domain";

/** The boundaries cover land only; shores, tidal flats and the territorial sea lie within this reach. */
export const OFFSHORE_KM = 22;

// The land and sea north of the armistice line, drawn to a few kilometres. Model-labelled.
const NORTH = [
  [38.05, 124],
  [38.05, 124.85],
  [37.62, 125.3],
  [37.72, 125.68],
  [37.74, 126.12],
  [37.83, 126.2],
  [37.85, 126.42],
  [37.79, 126.58],
  [37.82, 126.65],
  [37.97, 126.66],
  [38.02, 126.78],
  [38.15, 126.94],
  [38.32, 127.11],
  [38.35, 127.5],
  [38.35, 128.1],
  [38.46, 128.26],
  [38.63, 128.34],
  [38.63, 129],
  [39, 129],
  [39, 124],
].map(([lat, lng]) => ({ lat, lng }));

/** How far a point may lie from a district and still take its code. */
export function reachKmAt(point: Point): number {
  return polygonHolds(NORTH, point) ? 0 : OFFSHORE_KM;
}
