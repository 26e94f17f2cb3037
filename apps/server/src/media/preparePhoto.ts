import { writeFile } from "node:fs/promises";
import { limits } from "@deulpan/domain";
import pLimit from "p-limit";
import sharp, { type Sharp } from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { thumbnailEdgesPx } from "./fileNames";
import {
  blameFile,
  enforceLimits,
  type Prepared,
  type Received,
} from "./prepared";

// No file is read twice, so a cache would only hold memory.
sharp.cache(false);

// One of Node's four I/O threads stays free. Photos straight from a camera take turns, and never hold up the app's.
const resizedPhotos = pLimit(3);
const largePhotos = pLimit(1);

const THUMBHASH_EDGE_PX = 32;

function shrink(image: Sharp, edgePx: number): Sharp {
  return image.resize(edgePx, edgePx, {
    fit: "inside",
    withoutEnlargement: true,
  });
}

async function decode(image: Sharp, edgePx: number) {
  const { data, info } = await shrink(image, edgePx)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const open = (): Sharp => sharp(data, { raw: { width, height, channels } });
  return { data, width, height, open };
}

// Written by Node, whose errors tell a full disk from a damaged file.
async function writeJpeg(image: Sharp, quality: number, path: string) {
  const { data, info } = await image
    // Optimising would double the time and hold the whole picture, to save 1%.
    .jpeg({ quality, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
  await writeFile(path, data);
  return info;
}

async function writeThumbnails(path: string): Promise<string> {
  const thumb = await decode(sharp(path), thumbnailEdgesPx.thumb);
  const small = shrink(thumb.open(), thumbnailEdgesPx.small);
  const [tiny] = await Promise.all([
    decode(thumb.open().ensureAlpha(), THUMBHASH_EDGE_PX),
    writeJpeg(thumb.open(), 75, `${path}.thumb`),
    writeJpeg(small, 70, `${path}.small`),
  ]);
  const hash = rgbaToThumbHash(tiny.width, tiny.height, tiny.data);
  return Buffer.from(hash).toString("base64");
}

// Only the pixels are carried over, so no metadata of any kind can survive.
async function redraw(source: Sharp, path: string): Promise<Prepared> {
  const upright = source.autoOrient().flatten({ background: "white" });
  const photo = shrink(upright, limits.photoLongEdgePx);
  const { width, height } = await writeJpeg(photo, 85, path).catch(blameFile);
  const thumbhash = await writeThumbnails(path);
  return {
    path,
    thumbnailPaths: [
      ["thumb", `${path}.thumb`],
      ["small", `${path}.small`],
    ],
    extension: "jpg",
    facts: {
      kind: "photo",
      mimeType: "image/jpeg",
      width,
      height,
      durationS: null,
      thumbhash,
    },
  };
}

export async function preparePhoto({
  path,
  bytes,
}: Received): Promise<Prepared> {
  enforceLimits({ kind: "photo", bytes });
  // Phones write JPEGs that draw warnings and still show whole.
  const source = sharp(path, { failOn: "error", limitInputPixels: false });
  const { width, height } = await source.metadata().catch(blameFile);
  enforceLimits({ kind: "photo", bytes, width, height });

  const isLarge = Math.max(width, height) > limits.photoLongEdgePx;
  const inTurn = isLarge ? largePhotos : resizedPhotos;
  return inTurn(() => redraw(source, `${path}.clean`));
}
