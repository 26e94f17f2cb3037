import { limits } from "@deulpan/domain";
import type { Size } from "./types";

export const JPEG_QUALITY = 0.85;

/** Within the long edge's limit, and never enlarged. */
export function storedSize({ width, height }: Size): Size {
  const scale = Math.min(1, limits.photoLongEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
