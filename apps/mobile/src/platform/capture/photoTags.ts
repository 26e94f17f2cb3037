import { embeddedSpot, embeddedTime, type Clue } from "@deulpan/domain";
import { load } from "exifreader";
import type { ScratchFile } from "./types";

/** Read from the file itself: Android's picker leaves the UTC offset out of the tags that it reports. */
export async function readPhotoTags(
  file: ScratchFile,
): Promise<Pick<Clue, "spot" | "taken">> {
  const bytes = await file.read(0, file.bytes);
  try {
    const { exif, gps } = load(bytes.buffer, {
      expanded: true,
      includeTags: { exif: true, gps: true },
    });
    const [error, per] = (exif?.GPSHPositioningError?.value ?? []) as number[];
    return {
      spot: embeddedSpot(gps?.Latitude, gps?.Longitude, error / per),
      taken: embeddedTime(
        exif?.DateTimeOriginal?.description,
        exif?.OffsetTimeOriginal?.description,
      ),
    };
  } catch {
    // Missing or broken tags do not spoil the picture.
    return { spot: null, taken: null };
  }
}
