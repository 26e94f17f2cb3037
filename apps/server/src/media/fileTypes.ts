import type { MediaKind } from "@deulpan/domain";

// By file-type's extensions. A container that can hold video may turn out to hold only sound.
const likelyKinds = new Map<string | undefined, MediaKind>([
  ["jpg", "photo"],
  ["png", "photo"],
  ["webp", "photo"],
  ["mp4", "video"],
  ["m4v", "video"],
  // Some Android recorders brand their MP4 as 3GP.
  ["3gp", "video"],
  ["mov", "video"],
  ["webm", "video"],
  ["m4a", "audio"],
  ["mp3", "audio"],
  ["wav", "audio"],
]);

/** Undefined for a type that is not taken. */
export function likelyKindOf(extension?: string): MediaKind | undefined {
  return likelyKinds.get(extension);
}
