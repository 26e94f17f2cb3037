import { z } from "zod";
import type { Context } from "./context";
import { keyPrefix } from "./keys";
import { decode } from "./values";

// A tab hears of the other's records at its next run, so only the latest matter.
const REMEMBERED = 20;

const savesSchema = z.array(
  z.object({ id: z.string(), mediaIds: z.array(z.string()) }),
);

/**
 * Notes a record's Save, and answers the media of an earlier one under the same
 * id. Two tabs can hold one autosaved form, and the first's Save may have left
 * the outbox before the second has seen it.
 */
export async function noteSave(
  { storage, owner, storeWork }: Context,
  id: string,
  mediaIds: string[],
): Promise<string[] | undefined> {
  const key = keyPrefix("saves", owner.id);
  const saves = decode(savesSchema, await storage.get(key)) ?? [];
  const earlier = saves.find((save) => save.id === id);
  if (!earlier)
    await storeWork(
      key,
      JSON.stringify([{ id, mediaIds }, ...saves].slice(0, REMEMBERED)),
    );
  return earlier?.mediaIds;
}
