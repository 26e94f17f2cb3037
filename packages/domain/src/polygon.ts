import classifyPoint from "robust-point-in-polygon";
import { z } from "zod";
import { limits } from "./limits";
import { pointSchema, type Point } from "./place";
import { problem } from "./problems";

export const polygonSchema = z
  .array(pointSchema)
  .min(3, problem("polygonSize"))
  .max(limits.polygonPoints, { ...problem("polygonSize"), abort: true })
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
  return classifyPoint(ring, [lng, lat]) <= 0;
}

function crossesItself(points: readonly Point[]): boolean {
  const edges = points.map((start, i): Edge => [
    start,
    points[(i + 1) % points.length],
  ]);
  return edges.some((edge, i) =>
    edges
      .slice(i + 2)
      .some((other) => straddles(edge, other) && straddles(other, edge)),
  );
}

type Edge = [Point, Point];

function straddles([a, b]: Edge, [c, d]: Edge): boolean {
  return turn(a, b, c) * turn(a, b, d) < 0;
}

function turn(a: Point, b: Point, c: Point): number {
  return Math.sign(
    (b.lng - a.lng) * (c.lat - a.lat) - (b.lat - a.lat) * (c.lng - a.lng),
  );
}
