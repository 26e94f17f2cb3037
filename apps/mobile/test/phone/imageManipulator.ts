import { randomUUID } from "node:crypto";
import { cacheDirectory, disk } from "./fileSystem";

export const SaveFormat = { JPEG: "jpeg" };

// sharp does what the native decoders do: it turns a photo upright and drops its tags.
export const ImageManipulator = {
  manipulate(uri: string) {
    const image = require("sharp")(Buffer.from(disk.read(uri))).rotate();
    const context = {
      resize({ width, height }: { width: number; height: number }) {
        image.resize(width, height, { fit: "fill" });
        return context;
      },
      async renderAsync() {
        const { data, info } = await image
          .clone()
          .jpeg()
          .toBuffer({ resolveWithObject: true });
        const size = { width: info.width, height: info.height };
        return {
          ...size,
          release() {},
          saveAsync: async () => ({
            ...size,
            uri: disk.write(
              `${cacheDirectory}ImageManipulator/${randomUUID()}.jpg`,
              data,
            ),
          }),
        };
      },
      release() {},
    };
    return context;
  },
};
