import * as FileSystem from "expo-file-system/legacy";
import { Image } from "expo-image";
import { Platform } from "react-native";
import type { ImageCache } from "./types";

// expo-image does not report its cache's size; these are SDWebImage's and Glide's folders.
const FOLDER =
  Platform.OS === "ios"
    ? "com.hackemist.SDImageCache"
    : "image_manager_disk_cache";

export const imageCache: ImageCache = {
  async bytes() {
    const info = await FileSystem.getInfoAsync(
      `${FileSystem.cacheDirectory}${FOLDER}`,
    );
    return info.exists ? info.size : 0;
  },
  async clear() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
