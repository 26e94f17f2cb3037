import {
  errorCatalogue,
  isProblem,
  problemMessages,
  type ErrorBody,
  type ErrorCode,
} from "@deulpan/domain";

type RefusalDetails = Partial<Omit<ErrorBody["error"], "code">> & {
  retryAfterS?: number;
  /** Logged with a 5xx, never sent. */
  cause?: unknown;
};

/** The one way to refuse a request. `fields` may hold problem keys or plain text. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;
  readonly retryAfterS?: number;

  constructor(code: ErrorCode, details: RefusalDetails = {}) {
    const [status, usualMessage] = errorCatalogue[code];
    const { message = usualMessage, fields, paths, cause } = details;
    super(message, { cause });
    this.name = "Refusal";
    this.status = status;
    this.retryAfterS = details.retryAfterS;
    this.body = {
      error: { code, message, fields: fields && inEnglish(fields), paths },
    };
  }
}

function inEnglish(fields: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fields).map(([field, text]) => [
      field,
      isProblem(text) ? problemMessages[text] : text,
    ]),
  );
}
