import { CACHE_KEY_PREFIX } from "@deulpan/sync";
import type { z } from "zod";
import { storage } from "../platform/storage";

/** Null when absent or damaged. Rejects when the store itself cannot be read. */
export async function readStored<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.get(key);
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function writeStored(key: string, value: unknown): Promise<void> {
  return storage.set(key, JSON.stringify(value));
}

export async function clearStoredCaches(): Promise<void> {
  const keys = await storage.keys();
  await Promise.all(
    keys
      .filter((key) => key.startsWith(CACHE_KEY_PREFIX))
      .map((key) => storage.remove(key)),
  );
}
