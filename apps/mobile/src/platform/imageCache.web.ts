import type { ImageCache } from "./types";

// Images sit in the browser's own HTTP cache, which a page can neither measure nor empty.
export const imageCache: ImageCache = {
  bytes: async () => 0,
  clear: async () => {},
};
