import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Gives a function that writes a file, which lasts until the suite ends. */
export function useFiles() {
  const folder = mkdtempSync(join(tmpdir(), "deulpan-lists-"));
  afterAll(() => rmSync(folder, { recursive: true }));
  return (content, name = "list.csv") => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  };
}
