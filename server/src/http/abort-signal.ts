import type { Response } from "express";
import { ProblemError } from "./problem.ts";

/** Aborts if the client closes the connection before the reply. The reason is not logged as a server error. */
export function createAbortSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  function abortIfUnanswered(): void {
    if (response.writableFinished) return;
    controller.abort(new ProblemError("malformed_request", "connection closed before the reply"));
  }
  if (response.closed) abortIfUnanswered();
  else response.once("close", abortIfUnanswered);
  return controller.signal;
}
