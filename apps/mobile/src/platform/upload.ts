import type { FileRequest, RawAnswer } from "@deulpan/api-client";
import * as FileSystem from "expo-file-system/legacy";
import { files } from "./files";

type Answer = FileSystem.FileSystemUploadResult | null | undefined;

export async function sendFile({
  url,
  headers,
  fields,
  file,
  signal,
  onProgress,
}: FileRequest): Promise<RawAnswer> {
  const stored = await files.open(file.name);
  if (!stored) throw new Error(`${file.name} is missing`);
  if (signal.aborted) throw new Error("The upload was cancelled");

  const task = FileSystem.createUploadTask(
    url,
    stored.uri,
    {
      headers,
      uploadType: FileSystem.FileSystemUploadType.MULTIPART,
      fieldName: "file",
      mimeType: file.mimeType,
      parameters: fields,
    },
    ({ totalBytesSent }) => onProgress(totalBytesSent),
  );
  let cancel = (): void => {};
  try {
    const answer = await new Promise<Answer>((resolve, reject) => {
      // Android never settles a task whose answer breaks off, even once it is cancelled.
      cancel = () => {
        resolve(null);
        void task.cancelAsync();
      };
      signal.addEventListener("abort", cancel);
      task.uploadAsync().then(resolve, reject);
    });
    if (!answer) throw new Error("The upload was cancelled");
    return {
      status: answer.status,
      body: answer.body,
      headers: Object.fromEntries(
        Object.entries(answer.headers).map(([name, value]) => [
          name.toLowerCase(),
          value,
        ]),
      ),
    };
  } finally {
    signal.removeEventListener("abort", cancel);
    // iOS sends a copy of the file from here, and leaves it behind.
    await FileSystem.deleteAsync(
      `${FileSystem.cacheDirectory}uploads/${file.name}`,
      { idempotent: true },
    ).catch(() => {});
  }
}
