import { Share } from "react-native";
import type { SharedLink, ShareOutcome } from "./types";

export async function shareLink({
  text,
  url,
}: SharedLink): Promise<ShareOutcome> {
  // Android ignores the separate `url`, so the link travels in the message.
  const { action } = await Share.share({ message: `${text}\n${url}` });
  return action === Share.dismissedAction ? "dismissed" : "shared";
}
