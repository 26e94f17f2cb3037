import type { ErrorCode, MediaKind, Spot, Taken } from "@deulpan/domain";

/** A file as a picker or the recorder left it, in the purgeable cache. */
export type PickedFile = {
  uri: string;
  name: string | null;
  /** Null when it is no photo, video or sound. */
  kind: MediaKind | null;
  mimeType: string;
  width: number | null;
  height: number | null;
  durationS: number | null;
  /** When it was made, if that was just now, by this app. */
  madeAt: number | null;
  /** Finds a place that the picker stripped from the file. */
  recoverSpot?: (taken: Taken) => Promise<Spot | null>;
};

/** Each resolves to no files when the observer cancels. */
export type MediaPicker = {
  /** Rejects with a `CaptureError` without permission, or for a video that ran too long. */
  camera(kind: "photo" | "video"): Promise<PickedFile[]>;
  gallery(wanted: { limit: number; clips: boolean }): Promise<PickedFile[]>;
  /** What the camera returned after Android had killed the app behind it. */
  interrupted(): Promise<PickedFile[]>;
};

export type Size = { width: number; height: number };
export type ShrunkPhoto = Size & { uri: string };

export type CaptureProblem =
  | ErrorCode
  | "camera_denied"
  | "microphone_denied"
  | "video_set_aside"
  | "capture_failed"
  | "storage_failed";

/** A picker's or recorder's file, open for reading. */
export type ScratchFile = {
  bytes: number;
  read(start: number, length: number): Promise<Uint8Array>;
};
