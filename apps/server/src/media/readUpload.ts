import { idSchema, limits } from "@deulpan/domain";
import type { MultipartFile } from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { Refusal } from "../http";
import type { Upload } from "./addMedia";

const LARGEST_FILE = Math.max(...Object.values(limits.mediaBytes));
const ENVELOPE_BYTES = 64 * 1024;

const fieldsSchema = z.object({ id: idSchema.optional() });

function refuseFile(reason: string): never {
  throw new Refusal("invalid", { fields: { file: reason } });
}

async function* wholeFile({ file }: MultipartFile): AsyncIterable<Uint8Array> {
  try {
    for await (const chunk of file) {
      yield chunk;
      if (file.truncated) break;
    }
  } catch {
    refuseFile("The upload was cut short");
  }
  if (file.truncated) throw new Refusal("file_too_large");
}

export async function readUpload(
  request: FastifyRequest,
): Promise<Omit<Upload, "ownerId">> {
  if (
    Number(request.headers["content-length"]) >
    LARGEST_FILE + ENVELOPE_BYTES
  ) {
    throw new Refusal("file_too_large");
  }
  const part = await request
    .file({ limits: { fileSize: LARGEST_FILE, fields: 10, fieldSize: 1024 } })
    .catch(() => undefined);
  if (part?.fieldname !== "file") {
    refuseFile("Send multipart/form-data with a part named file");
  }
  const field = part.fields.id;
  const id = field && ("value" in field ? field.value : field);
  return { ...fieldsSchema.parse({ id }), content: wholeFile(part) };
}
