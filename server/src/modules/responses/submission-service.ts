import { validateSubmission, type ValidationError } from "@cairnfield/form-engine";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import { CompiledSurveyCache } from "../surveys/compiled-survey-cache.ts";
import type { User } from "../users/schemas.ts";
import type { ResponseSubmission, SubmissionReceipt } from "./schemas.ts";
import {
  findAuthorEmail,
  prepareFindSubmissionState,
  prepareInsertResponse,
  replaceRevision,
  type FindSubmissionState,
  type InsertResponse,
  type Revision,
} from "./submission-queries.ts";
import { resolveSubmissionAction } from "./submission-rules.ts";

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
    // An empty missingAttachmentIds tells the device that the server has every declared file.
    if (submission.attachments.length > 0) {
      throw new ProblemError(
        "attachments_not_supported",
        "attachments must be empty: this server stores no files",
      );
    }
    const receipt = { remoteId: id, revisionId, missingAttachmentIds: [] };
    if (action.type === "replay") return { receipt, isReplay: true };

    // Expressions read the author's name, also when an admin edits the response.
    const username = action.type === "revise" ? await findAuthorEmail(this.database, id) : user.email;
    const revision = await this.buildValidRevision(user, surveyId, submission, username);
    const isStored =
      action.type === "revise"
        ? await replaceRevision(this.database, id, action.baseRevisionId, revision)
        : await this.insertResponse({
            id,
            surveyId,
            userId: user.id,
            createdAt: new Date(submission.createdAt),
            receivedAt: revision.revisedAt,
            ...revision,
          });
    if (isStored) return { receipt, isReplay: false };

    // A parallel request wrote this response first, so decide again from what it stored.
    return this.submitResponse(user, surveyId, submission);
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

    return {
      revisionId,
      surveyVersion,
      answers,
      geometry: submission.geometry ?? null,
      deviceId: deviceId ?? null,
      submittedAt,
      revisedBy: user.id,
      revisedAt: this.clock.getCurrentTime(),
    };
  }
}
