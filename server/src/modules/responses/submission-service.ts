import {
  findFirstGeopoint,
  listAttachmentAnswers,
  validateSubmission,
  type ValidationError,
} from "@cairnfield/form-engine";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import {
  assertContentUnchanged,
  assertValidDeclarations,
  assertWithinAnonymousLimit,
  selectAnsweredDeclarations,
} from "../attachments/declaration-rules.ts";
import { selectAllDeclarations, selectMissingAttachmentIds } from "../attachments/queries.ts";
import { CompiledSurveyCache } from "../surveys/compiled-survey-cache.ts";
import { createUnknownCodeError } from "../surveys/errors.ts";
import { parsePublicCode } from "../surveys/public-code.ts";
import type { User } from "../users/schemas.ts";
import { prepareInsertResponse, type InsertResponse } from "./insert-response.ts";
import { describeErrorCode } from "./answer-limits.ts";
import { findSurveyIdOfResponse } from "./queries.ts";
import type { ResponseSubmission, SubmissionReceipt } from "./schemas.ts";
import { findAuthorEmail, replaceRevision, type Revision } from "./submission-queries.ts";
import {
  resolveSubmissionAction,
  type SubmissionAction,
  type SubmissionRequest,
} from "./submission-rules.ts";
import {
  prepareFindSubmissionState,
  type FindSubmissionState,
  type StoredResponse,
  type SubmissionScope,
} from "./submission-state.ts";

const MAX_DETAIL_ERROR_COUNT = 10;

interface SubmissionResult {
  receipt: SubmissionReceipt;
  isReplay: boolean;
}

function createInvalidAnswersError(errors: ValidationError[]): ProblemError {
  const causes = errors
    .slice(0, MAX_DETAIL_ERROR_COUNT)
    .map(({ path, code }) => `${path.name || "answers"}: ${describeErrorCode(code)}`);
  return new ProblemError("invalid_answers", causes.join("; "), { errors });
}

function getSubmissionScope({ user, submission }: SubmissionRequest): SubmissionScope {
  if (user) return { orgId: user.orgId, userId: user.id, publicCode: null };
  if (typeof submission.publicCode !== "string") {
    throw new ProblemError("unauthenticated", "request has neither a Bearer token nor body.publicCode");
  }
  const publicCode = parsePublicCode(submission.publicCode);
  if (!publicCode) throw createUnknownCodeError();
  return { orgId: null, userId: null, publicCode };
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
  async submitResponse(request: SubmissionRequest): Promise<SubmissionResult> {
    const { user, surveyId, submission } = request;
    const { id, revisionId, surveyVersion } = submission;
    const scope = getSubmissionScope(request);
    const state = await this.findSubmissionState({
      ...scope,
      surveyId,
      surveyVersion,
      responseId: id,
      revisionId,
    });
    if (!state) throw user ? createNotFoundError("survey", surveyId) : createUnknownCodeError();

    const action = resolveSubmissionAction(request, state);
    const missingAttachmentIds = await this.applyAction(action, request);
    // A parallel request wrote this response first, so decide again from what it stored.
    if (!missingAttachmentIds) return this.submitResponse(request);
    return {
      receipt: { remoteId: id, revisionId, missingAttachmentIds },
      isReplay: action.type === "replay",
    };
  }

  /** `submitResponse` for a stored response, as its author or an admin. */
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
    return this.submitResponse({ user, surveyId, submission });
  }

  /** Returns the ids of the current revision's missing files, or undefined if a parallel request wrote first. */
  private applyAction(action: SubmissionAction, request: SubmissionRequest): Promise<string[] | undefined> {
    switch (action.type) {
      case "insert":
        return this.storeFirstRevision(request);
      case "revise":
        return this.storeNextRevision(request, action.storedResponse);
      case "replay":
        return selectMissingAttachmentIds(
          this.database,
          request.submission.id,
          action.storedResponse.attachments,
        );
    }
  }

  private async storeFirstRevision(request: SubmissionRequest): Promise<string[] | undefined> {
    const { user, surveyId, submission } = request;
    const revision = await this.buildValidRevision(request, submission.submittedAt, user?.email);
    if (!user) assertWithinAnonymousLimit(revision.attachments);
    const missingIds = revision.attachments.map(({ id }) => id);
    const response = {
      id: submission.id,
      surveyId,
      userId: user?.id ?? null,
      createdAt: new Date(submission.createdAt),
      receivedAt: revision.revisedAt,
      completedAt: missingIds.length === 0 ? revision.revisedAt : null,
      ...revision,
    };
    const isInserted = await this.insertResponse(response);
    return isInserted ? missingIds : undefined;
  }

  private async storeNextRevision(
    request: SubmissionRequest,
    storedResponse: StoredResponse,
  ): Promise<string[] | undefined> {
    const responseId = request.submission.id;
    // Expressions read the first submission's time and the author's name, whoever edits and when.
    const username = await findAuthorEmail(this.database, responseId);
    const revision = await this.buildValidRevision(request, storedResponse.submittedAt, username);
    if (revision.attachments.length > 0) {
      const earlierDeclarations = await selectAllDeclarations(this.database, responseId);
      assertContentUnchanged(revision.attachments, earlierDeclarations);
      if (storedResponse.userId === null) {
        assertWithinAnonymousLimit([...earlierDeclarations, ...revision.attachments]);
      }
    }
    return replaceRevision(this.database, responseId, storedResponse, revision);
  }

  private async buildValidRevision(
    { user, surveyId, submission }: SubmissionRequest,
    submittedAt: string,
    username: string | undefined,
  ): Promise<Revision> {
    const { revisionId, surveyVersion, deviceId } = submission;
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
      geometry: submission.geometry ?? findFirstGeopoint(survey, answers) ?? null,
      deviceId: deviceId ?? null,
      submittedAt,
      revisedBy: user?.id ?? null,
      revisedAt: this.clock.getCurrentTime(),
    };
  }
}
