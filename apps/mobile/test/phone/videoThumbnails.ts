import { randomUUID } from "node:crypto";
import { cacheDirectory, disk } from "./fileSystem";

export async function getThumbnailAsync(videoUri: string) {
  const still = `${cacheDirectory}VideoThumbnails/${randomUUID()}.jpg`;
  const uri = disk.write(still, disk.read(videoUri));
  return { uri, width: 1920, height: 1080 };
}
