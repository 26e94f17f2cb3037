import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

/** CHROMIUM_PATH, or the first one on PATH. */
export const chromiumPath =
  process.env.CHROMIUM_PATH ??
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
