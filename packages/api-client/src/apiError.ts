import type { ErrorBody } from "@deulpan/domain";

export type ApiFailure =
  /** No answer came: no network, no server, or no progress for too long. */
  | { kind: "unreachable" }
  /** Something answered, but not the server: a Wi-Fi portal or a proxy's error page. */
  | { kind: "garbled"; status: number }
  | ({
      kind: "answered";
      status: number;
      retryAfterS?: number;
    } & ErrorBody["error"]);

/** The only error that a call rejects with. `failure` is plain data, fit for a store. */
export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure, options?: ErrorOptions) {
    super(
      failure.kind === "answered" ? failure.message : "Cannot connect",
      options,
    );
    this.name = "ApiError";
    this.failure = failure;
  }
}
