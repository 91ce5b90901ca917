import { listAttachmentAnswers, validateSubmission, type ValidationError } from "@cairnfield/form-engine";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import {
  assertContentUnchanged,
  assertValidDeclarations,
  selectAnsweredDeclarations,
} from "../attachments/declaration-rules.ts";
import { selectAllDeclarations, selectMissingAttachmentIds } from "../attachments/queries.ts";
import { CompiledSurveyCache } from "../surveys/compiled-survey-cache.ts";
import type { User } from "../users/schemas.ts";
import { findSurveyIdOfResponse } from "./queries.ts";
import type { ResponseSubmission, SubmissionReceipt } from "./schemas.ts";
import {
  findAuthorEmail,
  prepareFindSubmissionState,
  prepareInsertResponse,
  replaceRevision,
  type FindSubmissionState,
  type InsertResponse,
  type Revision,
  type StoredResponse,
} from "./submission-queries.ts";
import { resolveSubmissionAction, type SubmissionAction } from "./submission-rules.ts";

const MAX_DETAIL_ERROR_COUNT = 10;

interface SubmissionResult {
  receipt: SubmissionReceipt;
  isReplay: boolean;
}

function createInvalidAnswersError(errors: ValidationError[]): ProblemError {
  const causes = errors
    .slice(0, MAX_DETAIL_ERROR_COUNT)
    .map(({ path, code }) => `${path.name || "answers"}: ${code}`);
  return new ProblemError("invalid_answers", causes.join("; "), { errors });
}

export class SubmissionService {
  private readonly surveyCache: CompiledSurveyCache;
  private readonly findSubmissionState: FindSubmissionState;
  private readonly insertResponse: InsertResponse;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    this.surveyCache = new CompiledSurveyCache(database);
    this.findSubmissionState = prepareFindSubmissionState(database);
    this.insertResponse = prepareInsertResponse(database);
  }

  /** Stores each revision exactly once. A new response takes one read and one write. */
  async submitResponse(
    user: User,
    surveyId: string,
    submission: ResponseSubmission,
  ): Promise<SubmissionResult> {
    const { id, revisionId } = submission;
    const state = await this.findSubmissionState({
      orgId: user.orgId,
      surveyId,
      userId: user.id,
      responseId: id,
      revisionId,
    });
    if (!state) throw createNotFoundError("survey", surveyId);

    const action = resolveSubmissionAction(user, surveyId, submission, state);
    const missingAttachmentIds = await this.applyAction(action, user, surveyId, submission);
    // A parallel request wrote this response first, so decide again from what it stored.
    if (!missingAttachmentIds) return this.submitResponse(user, surveyId, submission);
    return {
      receipt: { remoteId: id, revisionId, missingAttachmentIds },
      isReplay: action.type === "replay",
    };
  }

  /** `submitResponse` for a stored response that the caller may read. */
  async editResponse(
    user: User,
    responseId: string,
    submission: ResponseSubmission,
  ): Promise<SubmissionResult> {
    const surveyId = await findSurveyIdOfResponse(this.database, user, responseId);
    if (!surveyId) throw createNotFoundError("response", responseId);
    if (submission.id !== responseId) {
      throw new ProblemError("invalid_request", `body.id: expected ${responseId}, the id in the path`);
    }
    return this.submitResponse(user, surveyId, submission);
  }

  /** Returns the ids of the current revision's missing files, or undefined if a parallel request wrote first. */
  private applyAction(
    action: SubmissionAction,
    user: User,
    surveyId: string,
    submission: ResponseSubmission,
  ): Promise<string[] | undefined> {
    switch (action.type) {
      case "insert":
        return this.storeFirstRevision(user, surveyId, submission);
      case "revise":
        return this.storeNextRevision(user, action.storedResponse, submission);
      case "replay":
        return selectMissingAttachmentIds(this.database, submission.id, action.storedResponse.attachments);
    }
  }

  private async storeFirstRevision(
    user: User,
    surveyId: string,
    submission: ResponseSubmission,
  ): Promise<string[] | undefined> {
    const revision = await this.buildValidRevision(user, surveyId, submission, user.email);
    const missingIds = revision.attachments.map(({ id }) => id);
    const isInserted = await this.insertResponse({
      id: submission.id,
      surveyId,
      userId: user.id,
      createdAt: new Date(submission.createdAt),
      receivedAt: revision.revisedAt,
      completedAt: missingIds.length === 0 ? revision.revisedAt : null,
      ...revision,
    });
    return isInserted ? missingIds : undefined;
  }

  private async storeNextRevision(
    user: User,
    storedResponse: StoredResponse,
    submission: ResponseSubmission,
  ): Promise<string[] | undefined> {
    // Expressions read the author's name, also when an admin edits the response.
    const username = await findAuthorEmail(this.database, submission.id);
    const revision = await this.buildValidRevision(user, storedResponse.surveyId, submission, username);
    if (revision.attachments.length > 0) {
      assertContentUnchanged(revision.attachments, await selectAllDeclarations(this.database, submission.id));
    }
    return replaceRevision(this.database, submission.id, storedResponse, revision);
  }

  private async buildValidRevision(
    user: User,
    surveyId: string,
    submission: ResponseSubmission,
    username: string | undefined,
  ): Promise<Revision> {
    const { revisionId, surveyVersion, submittedAt, deviceId } = submission;
    const survey = await this.surveyCache.findCompiledSurvey(surveyId, surveyVersion);
    if (!survey)
      throw new ProblemError("survey_version_unknown", `survey ${surveyId} has no version ${surveyVersion}`);

    const context = { now: submittedAt, username, deviceId: deviceId ?? undefined };
    const { answers, errors } = validateSubmission(survey, submission.answers, context);
    if (errors.length > 0) throw createInvalidAnswersError(errors);
    assertValidDeclarations(submission.attachments, listAttachmentAnswers(survey, submission.answers));

    return {
      revisionId,
      surveyVersion,
      answers,
      attachments: selectAnsweredDeclarations(submission.attachments, listAttachmentAnswers(survey, answers)),
      geometry: submission.geometry ?? null,
      deviceId: deviceId ?? null,
      submittedAt,
      revisedBy: user.id,
      revisedAt: this.clock.getCurrentTime(),
    };
  }
}
