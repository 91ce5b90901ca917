import { ProblemError } from "../../http/problem.ts";
import {
  createSurveyClosedError,
  createSurveyDeletedError,
  createUnknownCodeError,
} from "../surveys/errors.ts";
import type { User } from "../users/schemas.ts";
import type { ResponseSubmission } from "./schemas.ts";
import type { StoredResponse, SubmissionState } from "./submission-state.ts";

export interface SubmissionRequest {
  /** Undefined for an anonymous caller. */
  user: User | undefined;
  surveyId: string;
  submission: ResponseSubmission;
}

export type SubmissionAction =
  { type: "insert" } | { type: "replay" | "revise"; storedResponse: StoredResponse };

function hasGrant(submission: ResponseSubmission, { isShared, formerGrant }: SubmissionState): boolean {
  if (isShared) return true;
  // A response that was started under a grant is accepted after it ends.
  return (
    formerGrant !== null &&
    new Date(submission.createdAt) <= formerGrant.heldUntil &&
    submission.surveyVersion <= formerGrant.latestVersion
  );
}

function isRevisionStored({ revisionId }: ResponseSubmission, state: SubmissionState): boolean {
  return state.storedResponse?.revisionId === revisionId || state.isReplacedRevision;
}

function isBasedOnCurrentRevision(
  { baseRevisionIds }: ResponseSubmission,
  storedResponse: StoredResponse,
): boolean {
  return baseRevisionIds?.includes(storedResponse.revisionId) ?? false;
}

function createVersionRetiredError({ surveyId, submission }: SubmissionRequest): ProblemError {
  return new ProblemError(
    "survey_version_retired",
    `version ${submission.surveyVersion} of survey ${surveyId} is retired`,
  );
}

function assertCanInsert(request: SubmissionRequest, state: SubmissionState): void {
  const { user, surveyId, submission } = request;
  if (!user && !state.isPublic) throw createUnknownCodeError();
  if (user?.role === "member" && !hasGrant(submission, state)) {
    throw new ProblemError("survey_not_shared", `survey ${surveyId} is not shared with user ${user.id}`);
  }
  // A user's response that was started before closedAt is accepted. An anonymous caller's createdAt is not trusted.
  if (state.closedAt && (!user || new Date(submission.createdAt) > state.closedAt)) {
    throw createSurveyClosedError(surveyId);
  }
  if (state.isVersionRetired) throw createVersionRetiredError(request);
}

function isAuthorOrAdmin(
  { user, submission }: SubmissionRequest,
  state: SubmissionState,
  storedResponse: StoredResponse,
): boolean {
  if (user) return user.role === "admin" || user.id === storedResponse.userId;
  // A revision id is an anonymous author's only credential.
  const hasRevisionId =
    isRevisionStored(submission, state) || isBasedOnCurrentRevision(submission, storedResponse);
  return storedResponse.userId === null && hasRevisionId;
}

function assertCanRevise(
  request: SubmissionRequest,
  state: SubmissionState,
  storedResponse: StoredResponse,
): void {
  const { user, submission } = request;
  // An accepted edit would stay hidden. For this code a client offers to send it with a new id.
  if (storedResponse.deletedAt) {
    throw new ProblemError("response_id_taken", `response ${submission.id} is deleted and takes no revision`);
  }
  const canEdit = user !== undefined && (user.role === "admin" || state.allowEdit);
  // Until its last file arrives a response is not received, so its author can still replace a lost file.
  if (storedResponse.completedAt && !canEdit) {
    throw new ProblemError(
      "response_already_received",
      `response ${submission.id} is complete; an edit needs a token and allowEdit`,
    );
  }
  if (!isBasedOnCurrentRevision(submission, storedResponse)) {
    throw new ProblemError(
      "revision_conflict",
      `baseRevisionIds lacks the current revision of response ${submission.id}`,
    );
  }
  if (state.isVersionRetired && submission.surveyVersion !== storedResponse.surveyVersion) {
    throw createVersionRetiredError(request);
  }
}

/** Returns what to do with a submission, or throws the problem that refuses it. */
export function resolveSubmissionAction(
  request: SubmissionRequest,
  state: SubmissionState,
): SubmissionAction {
  const { surveyId, submission } = request;
  const { storedResponse } = state;
  if (state.deletedAt) throw createSurveyDeletedError(surveyId);
  if (!storedResponse) {
    assertCanInsert(request, state);
    return { type: "insert" };
  }

  if (storedResponse.surveyId !== surveyId || !isAuthorOrAdmin(request, state, storedResponse)) {
    throw new ProblemError("response_id_taken", `id ${submission.id} belongs to another user or survey`);
  }
  if (isRevisionStored(submission, state)) return { type: "replay", storedResponse };
  assertCanRevise(request, state, storedResponse);
  return { type: "revise", storedResponse };
}
