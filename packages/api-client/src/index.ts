export * from "./apiError";
export * from "./client";
export type {
  ApiOptions,
  FileRequest,
  RawAnswer,
  StoredFile,
} from "./transport";
