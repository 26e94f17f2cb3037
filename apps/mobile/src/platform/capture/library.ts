import { embeddedSpot, type Spot, type Taken } from "@deulpan/domain";
import type { ImagePickerAsset } from "expo-image-picker";
import * as MediaLibrary from "expo-media-library";

// Android's media library, which makes up for what its picker and camera leave undone.

// A camera's clock may be in any time zone.
const ZONE_SPREAD_MS = 15 * 3_600_000;
const MOST_PHOTOS_IN_SPREAD = 3000;

async function mayRead(): Promise<boolean> {
  const { granted } = await MediaLibrary.requestPermissionsAsync(false, [
    "photo",
  ]);
  return granted;
}

/** Finds the places that the picker blanked in one choice of photos, if the observer allows. */
export function spotFinder(): (
  picked: ImagePickerAsset,
  taken: Taken,
) => Promise<Spot | null> {
  // Short of full access, each request would prompt again.
  let allowed: Promise<boolean> | undefined;

  return async ({ assetId, fileName }, taken) => {
    allowed ??= mayRead();
    if (!(await allowed)) return null;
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
        id === assetId ||
        filename === fileName ||
        fileName?.startsWith(`${id}.`),
    );
    if (!original) return null;
    const { location } = await MediaLibrary.getAssetInfoAsync(original.id);
    return embeddedSpot(location?.latitude, location?.longitude);
  };
}

/** Rejects without permission, which Android 13 and later do not need. */
export async function saveToLibrary(uri: string): Promise<void> {
  await MediaLibrary.saveToLibraryAsync(uri).catch(async () => {
    await mayRead();
    await MediaLibrary.saveToLibraryAsync(uri);
  });
}
