// For tests and benchmarks under Node. The reference data may not be redistributed, so it is read in place.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "csv-parse/sync";

const folder = process.env.REFERENCE_DATA;

export const hasReference = Boolean(folder);

export function referencePath(path: string): string {
  if (!folder)
    throw new Error("Set REFERENCE_DATA to the reference data's folder");
  return join(folder, path);
}

export function readReferenceCsv(path: string): Record<string, string>[] {
  return parse(readFileSync(referencePath(path)), { columns: true });
}
