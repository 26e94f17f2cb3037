import { brokenMediaLimit, type Clue, type MediaKind } from "@deulpan/domain";
import type { Attachment } from "@deulpan/sync";
import { files } from "../files";
import { newId } from "../ids";
import { CaptureError, captureProblemOf } from "./captureError";
import { readMovieTags } from "./movieTags";
import { readPhotoTags } from "./photoTags";
import { dropScratch, openScratch } from "./scratch";
import { shrinkPhoto } from "./shrink";
import type { PickedFile, ScratchFile, ShrunkPhoto } from "./types";

/** The clips that the server takes. iOS plays a file only if its name ends rightly. */
const CLIP_EXTENSIONS: Record<string, string | undefined> = {
  "video/mp4": "mp4",
  "video/x-m4v": "mp4",
  "video/quicktime": "mov",
  "video/webm": "webm",
  "audio/mp4": "m4a",
  "audio/x-m4a": "m4a",
  "audio/mpeg": "mp3",
  "audio/wav": "wav",
  "audio/x-wav": "wav",
  "audio/webm": "webm",
};

/** Every device decodes these, so a failure means damage and not the format. */
const COMMON_PHOTO = /^image\/(jpeg|png|webp)$/;

async function keep(uri: string, fileName: string): Promise<void> {
  await files.keep(uri, fileName).catch((cause: unknown) => {
    throw new CaptureError("storage_failed", { cause });
  });
}

async function keepPhoto(picked: PickedFile, id: string): Promise<Attachment> {
  let photo: ShrunkPhoto;
  try {
    photo = await shrinkPhoto(picked.uri);
  } catch (cause) {
    if (!(cause instanceof CaptureError))
      throw new CaptureError("storage_failed", { cause });
    throw COMMON_PHOTO.test(picked.mimeType)
      ? cause
      : new CaptureError("unsupported_media", { cause });
  }
  try {
    const fileName = `${id}.jpg`;
    const { bytes } = await openScratch(photo.uri);
    await keep(photo.uri, fileName);
    return {
      id,
      kind: "photo",
      fileName,
      mimeType: "image/jpeg",
      bytes,
      width: photo.width,
      height: photo.height,
      durationS: null,
    };
  } finally {
    dropScratch(photo.uri);
  }
}

async function keepClip(
  { uri, mimeType, width, height, durationS }: PickedFile,
  clip: Pick<Attachment, "id" | "kind" | "bytes">,
): Promise<Attachment> {
  const extension = CLIP_EXTENSIONS[mimeType];
  if (!extension) throw new CaptureError("unsupported_media");
  if (!durationS) throw new CaptureError("file_damaged");
  const fileName = `${clip.id}.${extension}`;
  await keep(uri, fileName);
  return { ...clip, fileName, mimeType, width, height, durationS };
}

async function readClue(
  { madeAt, recoverSpot }: PickedFile,
  kind: MediaKind,
  file: ScratchFile,
): Promise<Pick<Clue, "spot" | "taken">> {
  const tags = await (kind === "photo" ? readPhotoTags : readMovieTags)(file);
  if (tags.spot) return tags;
  // The phone's clock knows its own offset, which a camera's tags may leave out.
  if (madeAt !== null) return { spot: null, taken: { epochMs: madeAt } };
  if (kind !== "photo" || !tags.taken || !recoverSpot) return tags;
  return { ...tags, spot: await recoverSpot(tags.taken).catch(() => null) };
}

/**
 * Checks a picked file, reads its place and time, and copies it, resized if it
 * is a photo, into the file store. On a full disk it calls `makeRoom` and tries once more.
 * Rejects with a `CaptureError` that names the cause.
 */
export async function attachFile(
  picked: PickedFile,
  makeRoom?: () => Promise<void>,
): Promise<{ attachment: Attachment; clue: Clue }> {
  try {
    const { kind } = picked;
    if (!kind) throw new CaptureError("unsupported_media");
    const file = await openScratch(picked.uri);
    const broken = brokenMediaLimit({ ...picked, kind, bytes: file.bytes });
    if (broken) throw new CaptureError(broken);

    const id = newId();
    // Resizing drops the tags, so they are read first.
    const clue = { mediaId: id, kind, ...(await readClue(picked, kind, file)) };
    const store = (): Promise<Attachment> =>
      kind === "photo"
        ? keepPhoto(picked, id)
        : keepClip(picked, { id, kind, bytes: file.bytes });
    const attachment = await store().catch(async (error: unknown) => {
      if (!makeRoom || captureProblemOf(error) !== "storage_failed")
        throw error;
      await makeRoom();
      return store();
    });
    return { attachment, clue };
  } finally {
    dropScratch(picked.uri);
  }
}
