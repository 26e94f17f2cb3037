export * from "./apiError";
export * from "./client";
export type {
  ApiOptions,
  FileRequest,
  RawAnswer,
  SendFile,
  StoredFile,
  UploadOptions,
} from "./transport";
