import type { FileRequest, RawAnswer } from "@deulpan/api-client";
import axios from "axios";
import { files } from "./files";

export async function sendFile(request: FileRequest): Promise<RawAnswer> {
  const { url, headers, fields, file, signal, onProgress } = request;
  const stored = await files.open(file.name);
  if (!stored) throw new Error(`${file.name} is missing`);
  try {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields))
      form.append(name, value);
    form.append("file", await (await fetch(stored.uri)).blob(), file.name);

    const response = await axios.post<string>(url, form, {
      headers,
      signal,
      responseType: "text",
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
    return {
      status: response.status,
      headers: response.headers as RawAnswer["headers"],
      body: response.data,
    };
  } finally {
    stored.release();
  }
}
