import { brokenMediaLimit, limits, type Taken } from "@deulpan/domain";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { CaptureError } from "./captureError";
import { saveToLibrary, spotFinder } from "./library";
import { dropScratch, openScratch } from "./scratch";
import type { MediaPicker, PickedFile } from "./types";

const OPTIONS: ImagePicker.ImagePickerOptions = {
  // Any lower, and the picker encodes a photo anew, without its EXIF.
  quality: 1,
  // iOS turns HEIC into JPEG, tags and all. The resizer cannot take a 10-bit HEIC.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  // iOS: HEVC does not play everywhere, and an upload is built in memory.
  videoExportPreset: ImagePicker.VideoExportPreset.H264_1920x1080,
  // Only iOS reads this: Android's camera records for as long as the observer likes.
  videoMaxDuration: limits.clipSeconds.video,
};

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

/** A camera's video exists nowhere else, so one that is too long goes to the gallery, to be trimmed there. */
async function setAsideIfTooLong(video: PickedFile): Promise<void> {
  const { bytes } = await openScratch(video.uri);
  const broken = brokenMediaLimit({ ...video, kind: "video", bytes });
  if (broken !== "video_too_long") return;
  await saveToLibrary(video.uri).catch((cause: unknown) => {
    throw new CaptureError(broken, { cause });
  });
  dropScratch(video.uri);
  throw new CaptureError("video_set_aside");
}

export const mediaPicker: MediaPicker = {
  async camera(kind) {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new CaptureError("camera_denied");
    const { assets } = await ImagePicker.launchCameraAsync({
      ...OPTIONS,
      mediaTypes: kind === "photo" ? "images" : "videos",
    });
    if (!assets) return [];
    const shot = { ...toPicked(assets[0]), name: null, madeAt: Date.now() };
    if (Platform.OS === "android" && kind === "video")
      await setAsideIfTooLong(shot);
    return [shot];
  },

  async gallery({ limit, clips }) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      mediaTypes: clips ? ["images", "videos"] : "images",
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    });
    const findSpot = spotFinder();
    return (assets ?? []).map((asset) => ({
      ...toPicked(asset),
      ...(Platform.OS === "android" && {
        recoverSpot: (taken: Taken) => findSpot(asset, taken),
      }),
    }));
  },

  async interrupted() {
    const result = await ImagePicker.getPendingResultAsync();
    const assets = result && "assets" in result ? result.assets : null;
    return (assets ?? []).map(toPicked);
  },
};
