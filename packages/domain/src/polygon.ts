import classifyPoint from "robust-point-in-polygon";
import { z } from "zod";
import { limits } from "./limits";
import { pointSchema, type Point } from "./place";
import { problem } from "./problems";

export const polygonSchema = z
  .array(pointSchema)
  .max(limits.polygonPoints, { ...problem("polygonSize"), abort: true })
  .refine((points) => edgesOf(points).length >= 3, {
    ...problem("polygonSize"),
    abort: true,
  })
  .refine((points) => !crossesItself(points), problem("polygonCrossesItself"));

/** The outline itself counts as inside. */
export function polygonHolds(
  polygon: readonly Point[],
  { lat, lng }: Point,
): boolean {
  const ring = polygon.map((corner): [number, number] => [
    corner.lng,
    corner.lat,
  ]);
  return (
    classifyPoint(ring, [lng, lat]) <= 0 ||
    // The library misses some corners.
    polygon.some((corner) => corner.lat === lat && corner.lng === lng)
  );
}

type Edge = [Point, Point];

/** A corner tapped twice, or the first one repeated at the end, makes no edge. */
function edgesOf(points: readonly Point[]): Edge[] {
  return points
    .map((start, i): Edge => [start, points[(i + 1) % points.length]])
    .filter(([start, end]) => start.lat !== end.lat || start.lng !== end.lng);
}

/** Touching counts, as when a corner lies on another edge. */
function crossesItself(points: readonly Point[]): boolean {
  const edges = edgesOf(points);
  return edges.some((edge, i) =>
    edges.some(
      (other, j) =>
        j !== i &&
        ((straddles(edge, other) && straddles(other, edge)) ||
          (j !== (i + 1) % edges.length && liesOn(edge, other[0]))),
    ),
  );
}

function liesOn([a, b]: Edge, c: Point): boolean {
  return (
    turn(a, b, c) === 0 &&
    (c.lat - a.lat) * (c.lat - b.lat) <= 0 &&
    (c.lng - a.lng) * (c.lng - b.lng) <= 0
  );
}

function straddles([a, b]: Edge, [c, d]: Edge): boolean {
  return turn(a, b, c) * turn(a, b, d) < 0;
}

function turn(a: Point, b: Point, c: Point): number {
  return Math.sign(
    (b.lng - a.lng) * (c.lat - a.lat) - (b.lat - a.lat) * (c.lng - a.lng),
  );
}
