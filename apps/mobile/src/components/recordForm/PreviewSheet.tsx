import { Sheet } from "../feedback";
import { Clip, FullPhoto, type ShownMedia } from "../media";

type PreviewSheetProps = {
  title: string;
  media: ShownMedia;
  onClose: () => void;
};

/** Lets the observer check a shot or hear a recording before saving. */
export function PreviewSheet({ title, media, onClose }: PreviewSheetProps) {
  return (
    <Sheet title={title} full={media.kind !== "audio"} onClose={onClose}>
      {media.kind === "photo" ? (
        <FullPhoto media={media} />
      ) : (
        <Clip media={media} />
      )}
    </Sheet>
  );
}
