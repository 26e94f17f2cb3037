import pLimit from "p-limit";
import { z } from "zod";
import type { Notebook } from "../types";
import type { Context } from "./context";
import { keyPrefix } from "./keys";
import { attempt, decode } from "./values";

export const formSchema = z.object({
  values: z.unknown(),
  fileNames: z.array(z.string()),
});

export function createForms(
  context: Context,
  releaseFiles: (names: string[]) => Promise<void>,
): Notebook["forms"] {
  const { storage } = context;
  const prefix = keyPrefix("form", context.owner.id);
  // A slow autosave must not land after the Discard that followed it.
  const inTurn = pLimit(1);

  async function read(slot: string) {
    return decode(formSchema, await storage.get(prefix + slot));
  }

  return {
    load: (slot) => inTurn(read, slot),
    store: (slot, form) =>
      inTurn(context.storeWork, prefix + slot, JSON.stringify(form)),
    discard: (slot) =>
      inTurn(async () => {
        const form = await read(slot);
        await storage.remove(prefix + slot);
        await attempt(releaseFiles(form?.fileNames ?? []));
      }),
  };
}
