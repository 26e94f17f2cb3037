import type { CaptureProblem } from "./types";

export class CaptureError extends Error {
  readonly problem: CaptureProblem;

  constructor(problem: CaptureProblem, options?: ErrorOptions) {
    super(problem, options);
    this.name = "CaptureError";
    this.problem = problem;
  }
}

export function captureProblemOf(error: unknown): CaptureProblem {
  return error instanceof CaptureError ? error.problem : "capture_failed";
}
