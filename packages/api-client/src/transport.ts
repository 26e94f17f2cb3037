import { errorBodySchema } from "@deulpan/domain";
import axios, { type Method } from "axios";
import type { z } from "zod";
import { ApiError } from "./apiError";

const DEFAULT_STALL_MS = 30_000;

export type RawAnswer = {
  status: number;
  /** Keyed in lower case. */
  headers: Record<string, string | undefined>;
  body: string;
};

/** A file in the device's own store, by its relative name. */
export type StoredFile = { name: string; mimeType: string };

export type FileRequest = {
  url: string;
  headers: Record<string, string>;
  /** Sent ahead of the part `file`. */
  fields: Record<string, string>;
  file: StoredFile;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
};

/** Posts one file as multipart, as each platform does best. Rejects only when no answer came. */
export type SendFile = (request: FileRequest) => Promise<RawAnswer>;

export type ApiOptions = {
  baseUrl: string;
  getToken: () => string | null;
  sendFile: SendFile;
  /** Called when the server no longer accepts the token that was sent. */
  onSessionExpired?: (token: string) => void;
  /** How long a request may go without progress. */
  stallMs?: number;
};

type Exchange = (
  headers: Record<string, string>,
  signal: AbortSignal,
  progressed: () => void,
) => Promise<RawAnswer>;
type RequestParts = {
  params?: object;
  data?: object;
  headers?: Record<string, string>;
};
export type UploadOptions = {
  signal?: AbortSignal;
  onProgress?: (sentBytes: number) => void;
};

export function createTransport(options: ApiOptions) {
  const { baseUrl, getToken, sendFile, stallMs = DEFAULT_STALL_MS } = options;

  async function exchange(
    send: Exchange,
    cancel?: AbortSignal,
  ): Promise<RawAnswer> {
    if (cancel?.aborted) throw new ApiError({ kind: "unreachable" });
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let timer = setTimeout(abort, stallMs);
    function progressed(): void {
      clearTimeout(timer);
      timer = setTimeout(abort, stallMs);
    }
    cancel?.addEventListener("abort", abort);

    const token = getToken();
    let answer: RawAnswer;
    try {
      answer = await send(
        token ? { Authorization: `Bearer ${token}` } : {},
        controller.signal,
        progressed,
      );
    } catch (cause) {
      throw new ApiError({ kind: "unreachable" }, { cause });
    } finally {
      clearTimeout(timer);
      cancel?.removeEventListener("abort", abort);
    }
    if (answer.status < 400) return answer;

    const { error } = readAnswer(answer, errorBodySchema);
    if (token && error.code === "unauthenticated")
      options.onSessionExpired?.(token);
    const retryAfterS = Number(answer.headers["retry-after"]) || undefined;
    throw new ApiError({
      kind: "answered",
      status: answer.status,
      retryAfterS,
      ...error,
    });
  }

  function raw(
    method: Method,
    url: string,
    parts: RequestParts = {},
  ): Promise<RawAnswer> {
    return exchange(async (authorization, signal, progressed) => {
      const response = await axios.request<string>({
        ...parts,
        method,
        url,
        baseURL: baseUrl,
        headers: {
          ...parts.headers,
          ...authorization,
          ...(!parts.data && { "Content-Type": false }),
        },
        signal,
        responseType: "text",
        validateStatus: null,
        onDownloadProgress: progressed,
      });
      return {
        status: response.status,
        headers: response.headers as RawAnswer["headers"],
        body: response.data,
      };
    });
  }

  return {
    raw,

    async json<Body>(
      schema: z.ZodType<Body>,
      method: Method,
      url: string,
      parts?: RequestParts,
    ): Promise<Body> {
      return readAnswer(await raw(method, url, parts), schema);
    },

    async empty(
      status: 202 | 204,
      method: Method,
      url: string,
      parts?: RequestParts,
    ): Promise<void> {
      const answer = await raw(method, url, parts);
      if (answer.status !== status)
        throw new ApiError({ kind: "garbled", status: answer.status });
    },

    async upload<Body>(
      schema: z.ZodType<Body>,
      url: string,
      { fields, file }: Pick<FileRequest, "fields" | "file">,
      { signal: cancel, onProgress }: UploadOptions = {},
    ): Promise<Body> {
      const answer = await exchange(
        (headers, signal, progressed) =>
          sendFile({
            url: baseUrl + url,
            headers,
            fields,
            file,
            signal,
            onProgress(sentBytes) {
              progressed();
              onProgress?.(sentBytes);
            },
          }),
        cancel,
      );
      return readAnswer(answer, schema);
    },
  };
}

// A status alone proves nothing: a Wi-Fi portal answers 200 to everything.
export function readAnswer<Body>(
  { status, body }: RawAnswer,
  schema: z.ZodType<Body>,
): Body {
  try {
    return schema.parse(JSON.parse(body));
  } catch (cause) {
    throw new ApiError({ kind: "garbled", status }, { cause });
  }
}
