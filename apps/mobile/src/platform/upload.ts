import type { FileRequest, RawAnswer } from "@deulpan/api-client";
import * as FileSystem from "expo-file-system/legacy";
import { files } from "./files";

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
  const cancel = (): void => void task.cancelAsync();
  signal.addEventListener("abort", cancel);
  try {
    // A cancelled task resolves empty on Android and rejects on iOS.
    const answer = await task.uploadAsync();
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
  }
}
