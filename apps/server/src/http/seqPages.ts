import { pageQuerySchema, type Page } from "@deulpan/domain";
import { z } from "zod";

/** For a list in order of arrival, whose cursor is the last row's `seq`. */
export const seqPageQuery = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, "Use the nextCursor of the page before")
    .transform(Number)
    .optional(),
});
export type SeqPageQuery = z.output<typeof seqPageQuery>;

/** Takes up to one row beyond the limit, which shows that there is a next page. */
export function seqPageOf<Row extends { seq: number }>(
  rows: Row[],
  limit: number,
): Page<Row> {
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(rows[limit - 1].seq) : null,
  };
}
