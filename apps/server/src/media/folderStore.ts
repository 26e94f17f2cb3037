import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import type { FileStore } from "./fileStore";

export async function flushToDisk(fileOrFolder: string): Promise<void> {
  const handle = await open(fileOrFolder);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

// Windows cannot flush a folder; NTFS journals the change itself.
export async function flushFolder(folder: string): Promise<void> {
  if (process.platform !== "win32") await flushToDisk(folder);
}

export function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

export function createFolderStore(root: string): FileStore {
  const flushedFolders = new Set<string>();

  async function makeFolder(folder: string): Promise<void> {
    const created = await mkdir(folder, { recursive: true });
    if (!created && flushedFolders.has(folder)) return;
    for (let at = folder; at.startsWith(root); at = path.dirname(at)) {
      await flushFolder(path.dirname(at));
    }
    flushedFolders.add(folder);
  }

  async function* list(folder: string, before: Date): AsyncIterable<string[]> {
    const entries = await readdir(path.join(root, folder)).catch(nullIfMissing);
    const names = [];
    for (const entry of entries ?? []) {
      const name = path.posix.join(folder, entry);
      const found = await stat(path.join(root, name)).catch(nullIfMissing);
      if (found?.isDirectory()) yield* list(name, before);
      else if (found && found.mtime < before) names.push(name);
      if (names.length === 1000) yield names.splice(0);
    }
    if (names.length > 0) yield names;
  }

  return {
    async put(name, localPath) {
      const target = path.join(root, name);
      const folder = path.dirname(target);
      await Promise.all([flushToDisk(localPath), makeFolder(folder)]);
      await rename(localPath, target);
      await flushFolder(folder);
    },

    async read(name, range) {
      const file = await open(path.join(root, name)).catch(nullIfMissing);
      if (!file) return null;
      const bytes = range
        ? range.end - range.start + 1
        : (await file.stat()).size;
      return { content: file.createReadStream(range), bytes };
    },

    remove: (name) => rm(path.join(root, name), { force: true }),
    list,
    close() {},
  };
}
