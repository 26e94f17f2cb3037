export { attachFile } from "./attach";
export { CaptureError, captureProblemOf } from "./captureError";
export { mediaPicker } from "./picker";
export { pickPhoto } from "./pickPhoto";
export type { CaptureProblem, PickedFile } from "./types";
