import type { Schemas } from "~/api/client";

export type FailureKind =
  | "offline"
  | "unexpectedReply"
  | "serverError"
  | "rateLimited"
  | "closed"
  | "unknown"
  | "retired"
  | "alreadyReceived"
  | "conflict"
  | "invalidAnswers"
  | "invalidFile"
  | "tooLarge"
  | "refused";

const RETRY_DELAYS_MS = [30_000, 120_000];
const FINAL_RETRY_DELAY_MS = 600_000;
const TRANSIENT_KINDS: FailureKind[] = ["offline", "unexpectedReply", "serverError", "rateLimited"];
const KINDS_BY_CODE: Partial<Record<Schemas["ProblemCode"], FailureKind>> = {
  not_found: "unknown",
  survey_deleted: "unknown",
  survey_closed: "closed",
  survey_version_retired: "retired",
  survey_version_unknown: "retired",
  response_already_received: "alreadyReceived",
  response_id_taken: "conflict",
  revision_conflict: "conflict",
  invalid_answers: "invalidAnswers",
  invalid_attachments: "invalidFile",
  attachment_not_declared: "invalidFile",
  attachment_mismatch: "invalidFile",
};

interface FailureDetails extends ErrorOptions {
  retryAfterMs?: number;
  /** The server's reasons for `invalidAnswers`. */
  errors?: Schemas["ValidationError"][];
}

export class RequestFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly details: FailureDetails = {},
  ) {
    super(`request failed with kind "${kind}"`, details);
  }
}

/** `body` is text when a proxy or a captive portal replied instead of the API. */
export function classifyRefusal(
  { status, headers }: Response,
  body: Schemas["Problem"] | string | undefined,
): RequestFailure {
  if (status === 429)
    return new RequestFailure("rateLimited", {
      retryAfterMs: Number(headers.get("Retry-After")) * 1000 || undefined,
    });
  if (status === 413) return new RequestFailure("tooLarge");
  if (status >= 500) return new RequestFailure("serverError");
  if (typeof body !== "object") return new RequestFailure("unexpectedReply");
  return new RequestFailure(KINDS_BY_CODE[body.code] ?? "refused", { errors: body.errors });
}

/** A SyntaxError is a successful reply that is not JSON. */
export function classifyError(cause: unknown): RequestFailure {
  if (cause instanceof RequestFailure) return cause;
  return new RequestFailure(cause instanceof SyntaxError ? "unexpectedReply" : "offline", { cause });
}

/** Undefined when the same request would be refused again. `failureCount` includes this failure. */
export function getRetryDelayMs({ kind, details }: RequestFailure, failureCount: number): number | undefined {
  if (!TRANSIENT_KINDS.includes(kind)) return undefined;
  return details.retryAfterMs ?? RETRY_DELAYS_MS[failureCount - 1] ?? FINAL_RETRY_DELAY_MS;
}
