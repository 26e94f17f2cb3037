import type { Region } from "@deulpan/domain";
import { regionByCode } from "@deulpan/regions";
import { toScreen, type Camera, type XY } from "../camera";
import type { Size } from "../types";
import type { RegionShape, Shape } from "./shapes";

export const NAME_SIZE = 12;

const LINE = NAME_SIZE + 6;
/** Where a name's place is taken, it tries a line or two off. */
const SHIFTS = [0, LINE, -LINE, 2 * LINE];

type PlacedName = XY & { code: string; text: string; width: number };

/** A name for each region that has room for one, on its largest piece. */
export function placeNames(
  shapes: RegionShape[],
  nameOf: (region: Region) => string,
  camera: Camera,
  size: Size,
): PlacedName[] {
  const largest = new Map<string, RegionShape>();
  for (const shape of shapes) {
    const rival = largest.get(shape.code);
    if (!rival || boxArea(shape) > boxArea(rival))
      largest.set(shape.code, shape);
  }

  const placed: PlacedName[] = [];
  // Small regions first: a large one has room to make way.
  const bySize = [...largest.values()].sort((a, b) => boxArea(a) - boxArea(b));
  for (const shape of bySize) {
    const region = regionByCode(shape.code);
    if (!region) continue;
    const text = nameOf(region);
    const width = widthOf(text);
    const start = toScreen(shape.start, camera, size);
    const end = toScreen(shape.end, camera, size);
    if (end.x - start.x < (region.parentCode ? width * 0.8 : LINE / 2))
      continue;

    const { x, y: middle } = toScreen(centroidOf(shape), camera, size);
    const y = SHIFTS.map((shift) => middle + shift).find(
      (line) =>
        line > start.y &&
        line < end.y &&
        placed.every(
          (other) =>
            Math.abs(other.y - line) >= LINE - 2 ||
            Math.abs(other.x - x) > (other.width + width) / 2,
        ),
    );
    if (y !== undefined) placed.push({ code: shape.code, text, width, x, y });
  }
  return placed;
}

function boxArea({ start, end }: Shape): number {
  return (end.x - start.x) * (end.y - start.y);
}

function widthOf(text: string): number {
  return text.length * NAME_SIZE * (/[가-힣]/.test(text) ? 1 : 0.55);
}

function centroidOf({ ring, start }: Shape): XY {
  let [x, y, total] = [0, 0, 0];
  for (let i = 1; i < ring.length; i++) {
    const [a, b] = [ring[i - 1], ring[i]];
    const weight =
      (a.x - start.x) * (b.y - start.y) - (b.x - start.x) * (a.y - start.y);
    x += (start.x + a.x + b.x) * weight;
    y += (start.y + a.y + b.y) * weight;
    total += 3 * weight;
  }
  return { x: x / total, y: y / total };
}
