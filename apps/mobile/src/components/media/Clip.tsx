import { space } from "../../constants";
import { useOnline, useTheme } from "../../hooks";
import { useFileUri } from "../../platform/fileUri";
import { api } from "../../store/api";
import { Icon } from "../base";
import { Column, Row } from "../layout";
import { SOUND_ICON } from "./ClipCover";
import type { ShownMedia } from "./mediaSources";
import { MediaTile } from "./MediaTile";
import { NotCached } from "./NotCached";
import { SoundPlayer } from "./SoundPlayer";
import { VideoPlayer } from "./VideoPlayer";

type ClipProps = { media: ShownMedia };

/** Plays the phone's file where there is one, else the server's. */
export function Clip({ media }: ClipProps) {
  const { colors } = useTheme();
  const online = useOnline();
  const { kind, fileName, url, durationS } = media;
  const fileUri = useFileUri(fileName ?? null);
  const uri = fileName ? fileUri : online && url && api.absoluteUrl(url);

  if (uri && kind === "video")
    return <VideoPlayer uri={uri} durationS={durationS} />;
  if (uri) {
    return (
      <Row
        gap="xs"
        style={{ backgroundColor: colors.header, paddingLeft: space.md }}
      >
        <Icon name={SOUND_ICON} color="label" />
        <Column fill>
          <SoundPlayer uri={uri} durationS={durationS} />
        </Column>
      </Row>
    );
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
