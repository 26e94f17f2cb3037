import { CaptureError } from "./captureError";
import { JPEG_QUALITY, storedSize } from "./photoSize";
import type { ShrunkPhoto } from "./types";

// expo-image-manipulator resamples in JavaScript here, which freezes the page for seconds.
export async function shrinkPhoto(uri: string): Promise<ShrunkPhoto> {
  const original = await (await fetch(uri)).blob();
  const upright = await createImageBitmap(original).catch((cause: unknown) => {
    throw new CaptureError("file_damaged", { cause });
  });
  const { width, height } = storedSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d")!;
  context.imageSmoothingQuality = "high";
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await canvas.convertToBlob({
    type: "image/jpeg",
    quality: JPEG_QUALITY,
  });
  return { uri: URL.createObjectURL(jpeg), width, height };
}
