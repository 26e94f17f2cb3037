import { getThumbnailAsync } from "expo-video-thumbnails";

/** The address of a picture of the video's first frame. */
export async function videoStill(videoUri: string): Promise<string> {
  const { uri } = await getThumbnailAsync(videoUri, { quality: 0.7 });
  return uri;
}
