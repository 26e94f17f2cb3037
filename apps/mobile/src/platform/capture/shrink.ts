import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { CaptureError } from "./captureError";
import { JPEG_QUALITY, storedSize } from "./photoSize";
import type { ShrunkPhoto } from "./types";

/** An upright JPEG without metadata, from any photo that the system decodes, HEIC included. */
export async function shrinkPhoto(uri: string): Promise<ShrunkPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // Bitmaps are large, and the garbage collector does not know it.
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync().catch((cause: unknown) => {
      throw new CaptureError("file_damaged", { cause });
    });
    held.push(upright);
    const shrunk = await context.resize(storedSize(upright)).renderAsync();
    held.push(shrunk);
    return await shrunk.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
  } finally {
    held.forEach((image) => image.release());
  }
}
