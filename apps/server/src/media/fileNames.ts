import { randomBytes } from "node:crypto";

export const thumbnailEdgesPx = { thumb: 720, small: 240 } as const;
export type Thumbnail = keyof typeof thumbnailEdgesPx;
export const thumbnails = Object.keys(thumbnailEdgesPx) as Thumbnail[];

/** Fresh for each upload, so that two uploads of one id never write to the same file. */
export function newFileKey(folder: string, extension: string): string {
  const name = randomBytes(16).toString("hex");
  return `${folder}/${name.slice(0, 2)}/${name}.${extension}`;
}

export function thumbnailName(fileKey: string, size: Thumbnail): string {
  return fileKey.replace(/jpg$/, `${size}.jpg`);
}

export function fileNamesOf(fileKey: string): string[] {
  return fileKey.endsWith(".jpg")
    ? [fileKey, ...thumbnails.map((size) => thumbnailName(fileKey, size))]
    : [fileKey];
}

export function fileKeyOf(fileName: string): string {
  return fileName.replace(/\.\w+\.jpg$/, ".jpg");
}
