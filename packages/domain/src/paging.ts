import { z } from "zod";
import { limits } from "./limits";

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(limits.pageItems).default(20),
  cursor: z.string().max(200).optional(),
});
export type PageQuery = Partial<z.output<typeof pageQuerySchema>>;

export function pageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
export type Page<Item> = { items: Item[]; nextCursor: string | null };
