import { fileTypeFromFile } from "file-type";
import { Refusal } from "../http";
import { prepareClip } from "./prepareClip";
import { blameFile, type Prepared, type Received } from "./prepared";
import { preparePhoto } from "./preparePhoto";

const PHOTO_TYPES = ["jpg", "png", "webp"];
// Some Android recorders brand their MP4 as 3GP.
const CLIP_TYPES = ["mp4", "m4v", "3gp", "mov", "webm", "m4a", "mp3", "wav"];

/** The kind is read from the bytes; the name and type that the client gave are ignored. */
export async function prepareUpload(received: Received): Promise<Prepared> {
  if (received.bytes === 0) throw new Refusal("file_empty");
  const type = (await fileTypeFromFile(received.path).catch(blameFile))?.ext;
  if (type && PHOTO_TYPES.includes(type)) return preparePhoto(received);
  if (type && CLIP_TYPES.includes(type)) return prepareClip(received);
  throw new Refusal("unsupported_media", {
    message: `${type?.toUpperCase() ?? "This kind of file"} is not supported; send JPEG, PNG, WebP, MP4, MOV, WebM, M4A, MP3 or WAV`,
  });
}
