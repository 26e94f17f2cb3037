import type { SharedLink, ShareOutcome } from "./types";

export async function shareLink(link: SharedLink): Promise<ShareOutcome> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(`${link.text}\n${link.url}`);
    return "copied";
  }
  try {
    await navigator.share(link);
    return "shared";
  } catch (error) {
    if ((error as Error).name === "AbortError") return "dismissed";
    throw error;
  }
}
