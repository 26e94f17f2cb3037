// The server's entry. It stays out of src/index.ts so that the app does not bundle these boundaries.
import type { Point } from "@deulpan/domain";
import { topologyJson } from "./generated/detailed";
import { provinceCodeOf } from "./src/catalogue";
import { createLocator } from "./src/locator";
import { once } from "./src/once";
import { readPieces } from "./src/pieces";
import { OFFSHORE_KM, reachKmAt } from "./src/reach";

// An obscured place lies up to 15 km from the true one.
const OBSCURED_REACH_KM = OFFSHORE_KM + 15;

const locator = once(() =>
  createLocator(readPieces(topologyJson, "districts")),
);

/** The 시군구 that holds the point, else the nearest within 22 km. */
export function regionAt(point: Point): string | null {
  return locator().locate(point, reachKmAt(point));
}

/** The 시도 at or nearest the centre of an obscured cell; null abroad and far out at sea. */
export function provinceNear(point: Point): string | null {
  const district = locator().locate(point, OBSCURED_REACH_KM);
  return district && provinceCodeOf(district);
}
