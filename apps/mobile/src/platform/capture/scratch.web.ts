import type { ScratchFile } from "./types";

export async function openScratch(uri: string): Promise<ScratchFile> {
  const blob = await (await fetch(uri)).blob();
  return {
    bytes: blob.size,
    read: async (start, length) =>
      new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
  };
}

export function dropScratch(uri: string): void {
  URL.revokeObjectURL(uri);
}
