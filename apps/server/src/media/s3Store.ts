import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import type { Readable } from "node:stream";
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";
import type { S3Config } from "../config";
import { Refusal } from "../http";
import type { FileStore } from "./fileStore";

function unavailable(cause: unknown): never {
  throw new Refusal("unavailable", { cause });
}

export async function openS3Store(config: S3Config): Promise<FileStore> {
  const { endpoint, region, credentials, bucket: Bucket, prefix } = config;
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: true,
    // Several compatible stores reject the checksum trailers that are sent by default.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: {
      connectionTimeout: 5_000,
      socketTimeout: 60_000,
      // Each clip being watched holds a socket, and must not make uploads wait.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  await client.send(new HeadBucketCommand({ Bucket })).catch((cause) => {
    client.destroy();
    const status = cause.$metadata?.httpStatusCode;
    const setting =
      { 403: "S3_ACCESS_KEY_ID or S3_SECRET_ACCESS_KEY", 404: "S3_BUCKET" }[
        status as number
      ] ?? "S3_ENDPOINT";
    throw new Error(
      `${setting} is wrong: the bucket cannot be opened (${status ?? cause.message})`,
    );
  });

  return {
    async put(name, localPath) {
      const ContentLength = (await stat(localPath)).size;
      const Body = createReadStream(localPath);
      const Key = prefix + name;
      await client
        .send(new PutObjectCommand({ Bucket, Key, Body, ContentLength }))
        .catch(unavailable)
        .finally(() => Body.destroy());
    },

    async read(name, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const found = await client
        .send(new GetObjectCommand({ Bucket, Key: prefix + name, Range }))
        .catch((error) =>
          error instanceof NoSuchKey ? null : unavailable(error),
        );
      return (
        found && {
          content: found.Body as Readable,
          bytes: found.ContentLength!,
        }
      );
    },

    async remove(name) {
      await client.send(
        new DeleteObjectCommand({ Bucket, Key: prefix + name }),
      );
    },

    async *list(folder, before) {
      const pages = paginateListObjectsV2(
        { client },
        { Bucket, Prefix: `${prefix}${folder}/` },
      );
      for await (const { Contents = [] } of pages) {
        const old = Contents.filter((file) => file.LastModified! < before);
        if (old.length > 0)
          yield old.map(({ Key }) => Key!.slice(prefix.length));
      }
    },

    close: () => client.destroy(),
  };
}
