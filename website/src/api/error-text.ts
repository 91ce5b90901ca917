import { ApiError, type Schemas } from "./client";

export type TextsByProblemCode = Partial<Record<Schemas["ProblemCode"], string>>;

/** A failed action in the admin's words. `texts` covers the codes that the action expects. */
export function describeError(error: unknown, texts: TextsByProblemCode = {}): string {
  if (!(error instanceof ApiError)) return "Something went wrong. Reload the page and try again.";
  const { status, problem } = error;
  const expectedText = problem && texts[problem.code];
  if (expectedText) return expectedText;
  if (status === undefined) return "The server could not be reached. Check your connection and try again.";
  if (status === 401) return "Your sign-in has expired. Sign in again.";
  if (status === 403) return "Only an administrator can do that.";
  if (status === 404) return "That no longer exists. Someone may have deleted it.";
  if (status === 413) return "That is too large for the server.";
  if (status === 429) return "Too many tries. Wait a few minutes and try again.";
  if (status >= 500) return `The server had a problem (error ${status}). Try again in a moment.`;
  return `The server refused that (error ${status}). Check what you entered.`;
}
