import { embeddedSpot, limits, type Spot, type Taken } from "@deulpan/domain";
import * as ImagePicker from "expo-image-picker";
import * as MediaLibrary from "expo-media-library";
import { Platform } from "react-native";
import { CaptureError } from "./captureError";
import type { MediaPicker, PickedFile } from "./types";

// A camera's clock may be in any time zone.
const ZONE_SPREAD_MS = 15 * 3_600_000;
const MOST_PHOTOS_IN_SPREAD = 3000;

const OPTIONS: ImagePicker.ImagePickerOptions = {
  // With these two, the picker copies the original bytes, EXIF and all.
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  // iOS: HEVC does not play everywhere, and an upload is built in memory.
  videoExportPreset: ImagePicker.VideoExportPreset.H264_1920x1080,
  videoMaxDuration: limits.clipSeconds.video,
};

/** Android's picker blanks a photo's place. The library still has it, if the observer allows. */
async function spotInLibrary(
  { assetId, fileName }: ImagePicker.ImagePickerAsset,
  taken: Taken,
): Promise<Spot | null> {
  const { granted } = await MediaLibrary.requestPermissionsAsync(false, [
    "photo",
  ]);
  if (!granted) return null;
  const around =
    "clock" in taken ? Date.parse(`${taken.clock}Z`) : taken.epochMs;
  const { assets } = await MediaLibrary.getAssetsAsync({
    createdAfter: around - ZONE_SPREAD_MS,
    createdBefore: around + ZONE_SPREAD_MS,
    first: MOST_PHOTOS_IN_SPREAD,
  });
  // The system picker gives no id, and may name its copy after the id.
  const original = assets.find(
    ({ id, filename }) =>
      id === assetId || filename === fileName || fileName?.startsWith(`${id}.`),
  );
  if (!original) return null;
  const { location } = await MediaLibrary.getAssetInfoAsync(original.id);
  return embeddedSpot(location?.latitude, location?.longitude);
}

function toPicked(asset: ImagePicker.ImagePickerAsset): PickedFile {
  const kind = asset.type === "image" ? "photo" : asset.type;
  return {
    uri: asset.uri,
    name: asset.fileName ?? null,
    kind: kind === "photo" || kind === "video" ? kind : null,
    mimeType: asset.mimeType ?? (kind === "video" ? "video/mp4" : "image/jpeg"),
    width: asset.width,
    height: asset.height,
    durationS: asset.duration ? asset.duration / 1000 : null,
    madeAt: null,
  };
}

export const mediaPicker: MediaPicker = {
  async camera(kind) {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new CaptureError("camera_denied");
    const { assets } = await ImagePicker.launchCameraAsync({
      ...OPTIONS,
      mediaTypes: kind === "photo" ? "images" : "videos",
    });
    return (assets ?? []).map((asset) => ({
      ...toPicked(asset),
      name: null,
      madeAt: Date.now(),
    }));
  },

  async gallery({ limit, clips }) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      mediaTypes: clips ? ["images", "videos"] : "images",
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    });
    return (assets ?? []).map((asset) => ({
      ...toPicked(asset),
      ...(Platform.OS === "android" && {
        recoverSpot: (taken: Taken) => spotInLibrary(asset, taken),
      }),
    }));
  },

  async interrupted() {
    const result = await ImagePicker.getPendingResultAsync();
    const assets = result && "assets" in result ? result.assets : null;
    return (assets ?? []).map(toPicked);
  },
};
