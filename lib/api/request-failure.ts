import type { components } from "@cairnfield/api-types";

type ProblemCode = components["schemas"]["Problem"]["code"];

/** Why a request failed, as plain data: it is stored with a response and translated for display. */
export type RequestFailure =
  | { kind: "network" }
  | { kind: "timeout" }
  /** A 2xx reply that is not what the API returns, such as a captive portal's page. */
  | { kind: "unexpected_reply" }
  /** The file to upload is no longer on the device. */
  | { kind: "missing_file"; questionNames: string[] }
  | { kind: "http"; status: number; code?: string; retryAfterSeconds?: number; questionNames?: string[] };

export class RequestError extends Error {
  readonly failure: RequestFailure;

  constructor(failure: RequestFailure) {
    super(`request failed: ${JSON.stringify(failure)}`);
    this.failure = failure;
  }
}

export function hasProblemCode(failure: RequestFailure | null, code: ProblemCode): boolean {
  return failure?.kind === "http" && failure.code === code;
}

export function hasHttpStatus(failure: RequestFailure | null, status: number): boolean {
  return failure?.kind === "http" && failure.status === status;
}
