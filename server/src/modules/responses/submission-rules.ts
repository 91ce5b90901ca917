import { ProblemError } from "../../http/problem.ts";
import type { User } from "../users/schemas.ts";
import type { ResponseSubmission } from "./schemas.ts";
import type { StoredResponse, SubmissionState } from "./submission-queries.ts";

export type SubmissionAction =
  { type: "insert" } | { type: "replay" | "revise"; storedResponse: StoredResponse };

function canAddResponse(
  user: User,
  submission: ResponseSubmission,
  { isShared, formerGrant }: SubmissionState,
): boolean {
  if (user.role === "admin" || isShared) return true;
  // Unsharing strands no work: a response that was started under a grant is accepted after it ends.
  return (
    formerGrant !== null &&
    new Date(submission.createdAt) <= formerGrant.heldUntil &&
    submission.surveyVersion <= formerGrant.latestVersion
  );
}

/** Returns what to do with a submission, or throws the problem that refuses it. */
export function resolveSubmissionAction(
  user: User,
  surveyId: string,
  submission: ResponseSubmission,
  state: SubmissionState,
): SubmissionAction {
  const { storedResponse } = state;
  if (!storedResponse) {
    if (canAddResponse(user, submission, state)) return { type: "insert" };
    throw new ProblemError("survey_not_shared", `survey ${surveyId} is not shared with user ${user.id}`);
  }

  const isAdmin = user.role === "admin";
  const isAuthor = storedResponse.userId === user.id;
  if (storedResponse.surveyId !== surveyId || !(isAuthor || isAdmin)) {
    throw new ProblemError("response_id_taken", `id ${submission.id} belongs to another user or survey`);
  }
  if (storedResponse.revisionId === submission.revisionId || state.isReplacedRevision)
    return { type: "replay", storedResponse };
  // Until its last file arrives a response is not received, so its author can still replace a lost file.
  if (storedResponse.completedAt && !state.allowEdit && !isAdmin) {
    throw new ProblemError(
      "response_already_received",
      `response ${submission.id} is complete and allowEdit is false`,
    );
  }
  if (!submission.baseRevisionIds?.includes(storedResponse.revisionId)) {
    throw new ProblemError(
      "revision_conflict",
      `baseRevisionIds lacks the current revision of response ${submission.id}`,
    );
  }
  return { type: "revise", storedResponse };
}
