import { isAxiosError } from "axios";
import { describeRequestFailure, isRequestTimeout } from "../../http/outbound-client.ts";
import { ProblemError } from "../../http/problem.ts";
import type { Refusal } from "../../http/refusal.ts";

/** `cause` must quote nothing from the source's URL or reply: both can hold credentials. */
export function createSourceError(cause: string, refusal: Refusal): ProblemError {
  return new ProblemError("layer_source_unavailable", `layer source ${cause}`, { refusal });
}

export function createInvalidSourceError(detail: string, refusal: Refusal): ProblemError {
  return new ProblemError("invalid_layer_source", detail, { refusal });
}

function classifyRequestFailure(error: unknown): Refusal {
  if (isRequestTimeout(error)) return { reason: "source_timeout" };
  if (!isAxiosError(error)) return { reason: "source_unreadable" };
  const { code } = error;
  // The filtering agent's refusal has no code.
  if (code === undefined) return { reason: "source_private_address" };
  if (code === "ENOTFOUND" || code === "EAI_AGAIN") return { reason: "source_unknown_host" };
  if (code === "ETIMEDOUT") return { reason: "source_timeout" };
  if (code.startsWith("ECONN")) return { reason: "source_connection_failed" };
  if (/CERT|TLS|SSL|SIGNATURE/.test(code)) return { reason: "source_certificate_invalid" };
  return { reason: "source_unreadable" };
}

/** `error` is a rejection of `OutboundClient.sendRequest`. */
export function createFailedRequestError(error: unknown): ProblemError {
  return createSourceError(
    `request failed (${describeRequestFailure(error)})`,
    classifyRequestFailure(error),
  );
}
