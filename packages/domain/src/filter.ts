import { z } from "zod";
import {
  dateSchema,
  idSchema,
  regionCodeSchema,
  speciesIdSchema,
} from "./fields";
import { latitudeSchema, longitudeSchema } from "./place";
import {
  habitats,
  idStatuses,
  taxonGroups,
  weatherConditions,
} from "./vocabulary";

function commaList<Items extends z.ZodType<unknown, string[]>>(items: Items) {
  return z
    .string()
    .max(2000)
    .transform((text) => text.split(","))
    .pipe(items);
}

const decimal = z
  .string()
  .regex(/^-?\d+(\.\d+)?(e-?\d+)?$/, "Expected a decimal number")
  .transform(Number);
export const latitudeTextSchema = decimal.pipe(latitudeSchema);
export const longitudeTextSchema = decimal.pipe(longitudeSchema);

/** A filter as a query string spells it. */
export const filterQuerySchema = z
  .object({
    taxonGroup: commaList(z.array(z.enum(taxonGroups))),
    habitat: commaList(z.array(z.enum(habitats))),
    region: commaList(z.array(regionCodeSchema)),
    weather: commaList(z.array(z.enum(weatherConditions))),
    idStatus: commaList(z.array(z.enum(idStatuses))),
    from: dateSchema,
    to: dateSchema,
    observer: idSchema,
    mission: idSchema,
    species: speciesIdSchema,
    /** Records that show no species yet, whether or not one is suggested. */
    needsName: z.stringbool(),
    bbox: commaList(
      z.tuple([
        longitudeTextSchema,
        latitudeTextSchema,
        longitudeTextSchema,
        latitudeTextSchema,
      ]),
    ).refine(
      ([west, south, east, north]) => west <= east && south <= north,
      "Expected west,south,east,north",
    ),
    near: commaList(z.tuple([latitudeTextSchema, longitudeTextSchema])),
  })
  .partial();
export type RecordFilter = z.output<typeof filterQuerySchema>;

/** The inverse of `filterQuerySchema`. An empty list is no filter. */
export function toFilterQuery(filter: RecordFilter): Record<string, string> {
  return Object.fromEntries(
    Object.entries(filter)
      .map(([name, value]) => [name, String(value ?? "")])
      .filter(([, text]) => text !== ""),
  );
}

export const recordSorts = ["created", "observed"] as const;
export type RecordSort = (typeof recordSorts)[number];

export const mapPointSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.int(),
  /** Where the count is 1. */
  id: z.string().optional(),
  /** The group with the most records here. */
  taxonGroup: z.enum(taxonGroups),
});
export type MapPoint = z.infer<typeof mapPointSchema>;

export const recordMapSchema = z.object({ points: z.array(mapPointSchema) });
export type RecordMap = z.infer<typeof recordMapSchema>;

export const recordSummarySchema = z.object({
  total: z.int(),
  /** Oldest first; months without records are left out. */
  byMonth: z.array(z.object({ month: z.string(), count: z.int() })),
});
export type RecordSummary = z.infer<typeof recordSummarySchema>;
