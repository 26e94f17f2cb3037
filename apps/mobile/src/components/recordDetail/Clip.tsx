import { useOnline } from "../../hooks";
import { useFileUri } from "../../platform/fileUri";
import { api } from "../../store/api";
import { Column } from "../layout";
import { MediaTile, SoundPlayer, VideoPlayer, type ShownMedia } from "../media";
import { NotCached } from "./NotCached";

type ClipProps = { media: ShownMedia };

/** Plays the phone's file where there is one, else the server's. */
export function Clip({ media }: ClipProps) {
  const online = useOnline();
  const { kind, fileName, url, durationS } = media;
  const fileUri = useFileUri(fileName ?? null);
  const uri = fileName ? fileUri : online && url && api.absoluteUrl(url);

  if (uri) {
    const Player = kind === "video" ? VideoPlayer : SoundPlayer;
    return <Player uri={uri} durationS={durationS} />;
  }
  return (
    <Column fill={kind === "video"}>
      <MediaTile
        media={media}
        size="row"
        style={{ flexGrow: 1, minHeight: 80 }}
      />
      {!fileName && <NotCached kind={kind} />}
    </Column>
  );
}
