import type { z } from "zod";
import type { KeyValueStore } from "../ports";

/** Null when the text is absent or damaged. */
export function decode<Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ""));
  } catch {
    return null;
  }
}

export async function removeKeys(
  storage: KeyValueStore,
  matches: (key: string) => boolean,
): Promise<void> {
  for (const key of (await storage.keys()).filter(matches))
    await storage.remove(key);
}

/** For work whose loss costs only a repeated request, such as noting progress on a full disk. */
export async function attempt(work: Promise<unknown>): Promise<void> {
  await work.catch(() => undefined);
}
