import type { FastifyReply, FastifyRequest } from "fastify";
import parseRange from "range-parser";
import type { MediaRow } from "../db";
import { Refusal } from "../http";
import { thumbnailName, type Thumbnail } from "./fileNames";
import type { FileStore } from "./fileStore";

const UNSATISFIABLE = -1;

type Wanted = {
  row: Pick<MediaRow, "fileKey" | "mimeType" | "bytes">;
  size?: Thumbnail;
};

export async function sendMedia(
  store: FileStore,
  { row, size }: Wanted,
  { headers, method }: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const etag = `"${row.fileKey}"`;
  const ranges =
    headers.range && !size
      ? parseRange(row.bytes, headers.range, { combine: true })
      : [];
  if (ranges === UNSATISFIABLE) {
    return reply
      .code(416)
      .header("Content-Range", `bytes */${row.bytes}`)
      .send();
  }
  // No shared cache may keep a copy, since the record can turn private.
  const caching = { ETag: etag, "Cache-Control": "private, max-age=86400" };
  if (headers["if-none-match"] === etag) {
    return reply.code(304).headers(caching).send();
  }

  const range =
    Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const name = size ? thumbnailName(row.fileKey, size) : row.fileKey;
  const file = await store.read(name, range);
  if (!file) throw new Refusal("not_found");
  if (range) {
    const { start, end } = range;
    reply
      .code(206)
      .header("Content-Range", `bytes ${start}-${end}/${row.bytes}`);
  }
  reply.headers({
    ...caching,
    "Content-Type": row.mimeType,
    "Content-Length": file.bytes,
    "Accept-Ranges": size ? "none" : "bytes",
    "X-Content-Type-Options": "nosniff",
  });
  if (method === "HEAD") file.content.destroy();
  return reply.send(method === "HEAD" ? undefined : file.content);
}
