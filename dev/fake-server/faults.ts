import type { FakeRequest } from "./messages";
import { FakeProblem } from "./problem";
import { submissionSchema } from "./request-schemas";

export const SLOW_REPLY_DELAY_MS = 5_000;

export const FAULTS = ["none", "slow", "unauthenticated", "conflict", "server_error", "unreachable"] as const;
export type Fault = (typeof FAULTS)[number];

export const FAULT_DESCRIPTIONS: Record<Fault, string> = {
  none: "None: the server answers normally",
  slow: `Slow: every reply takes ${SLOW_REPLY_DELAY_MS / 1000} seconds`,
  unauthenticated: "401: every token has expired",
  conflict: "409: every submission is for a retired survey version",
  server_error: "500: every request fails",
  unreachable: "Unreachable: every connection is dropped",
};

/** The problem with which `fault` refuses `request`, if any. */
export function findFaultProblem(fault: Fault, { token, body }: FakeRequest): FakeProblem | undefined {
  const detail = `fault is "${fault}"`;
  if (fault === "server_error") return new FakeProblem("internal_error", detail);
  if (fault === "unauthenticated" && token) return new FakeProblem("unauthenticated", detail);
  if (fault === "conflict" && submissionSchema.safeParse(body).success) {
    return new FakeProblem("survey_version_retired", detail);
  }
  return undefined;
}
