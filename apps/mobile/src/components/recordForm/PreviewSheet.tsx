import { View } from "react-native";
import { useFileUri } from "../../platform/fileUri";
import { api } from "../../store/api";
import { Sheet } from "../feedback";
import { Photo, SoundPlayer, VideoPlayer, type ShownMedia } from "../media";

type PreviewSheetProps = {
  title: string;
  media: ShownMedia;
  onClose: () => void;
};

/** Lets the observer check a shot or hear a recording before saving. */
export function PreviewSheet({ title, media, onClose }: PreviewSheetProps) {
  const fileUri = useFileUri(media.fileName ?? null);
  const uri = fileUri ?? (media.url && api.absoluteUrl(media.url));
  const Player = media.kind === "video" ? VideoPlayer : SoundPlayer;
  return (
    <Sheet title={title} full={media.kind !== "audio"} onClose={onClose}>
      {media.kind === "photo" ? (
        <View style={{ flex: 1 }}>
          <Photo media={media} size="full" fit="contain" />
        </View>
      ) : uri ? (
        <Player uri={uri} durationS={media.durationS} />
      ) : null}
    </Sheet>
  );
}
