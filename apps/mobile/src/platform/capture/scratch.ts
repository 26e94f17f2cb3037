import { File } from "expo-file-system";
import { deleteAsync } from "expo-file-system/legacy";
import type { ScratchFile } from "./types";

export async function openScratch(uri: string): Promise<ScratchFile> {
  const file = new File(uri);
  return {
    bytes: file.size,
    async read(start, length) {
      const handle = file.open();
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

export function dropScratch(uri: string): void {
  // What stays behind, the system purges.
  deleteAsync(uri, { idempotent: true }).catch(() => {});
}
