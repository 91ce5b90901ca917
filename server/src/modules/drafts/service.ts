import { listTypeChangeIssues, validateDefinition } from "@cairnfield/form-engine";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import { findSurveyForUpdate, getSummaryFields, insertVersion, updateSurvey } from "../surveys/queries.ts";
import type { User } from "../users/schemas.ts";
import { selectPublishedQuestions } from "../versions/queries.ts";
import { findDraft, findDraftState, upsertDraft } from "./queries.ts";
import type { DraftState, DraftUpdate, SurveyDraft } from "./schemas.ts";

function assertCurrentRevision(
  path: string,
  expectedRevision: number | undefined,
  { revision }: DraftState,
): void {
  if (expectedRevision === undefined || expectedRevision === revision) return;
  throw new ProblemError(
    "draft_conflict",
    `${path}: ${expectedRevision} is not the current revision ${revision}`,
  );
}

/** Every write locks the survey's row, so the revision that it checks is still current when it commits. */
export class DraftService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getDraft(user: User, surveyId: string): Promise<SurveyDraft> {
    const draft = await findDraft(this.database, user.orgId, surveyId);
    if (!draft) throw createNotFoundError("survey", surveyId);
    return draft;
  }

  replaceDraft(user: User, surveyId: string, { definition, baseRevision }: DraftUpdate): Promise<DraftState> {
    return this.database.transaction(async (transaction) => {
      const survey = await findSurveyForUpdate(transaction, user.orgId, surveyId);
      const previousState = await findDraftState(transaction, surveyId);
      if (!survey || !previousState) throw createNotFoundError("survey", surveyId);

      const updatedAt = this.clock.getCurrentTime();
      const isChanged = await upsertDraft(transaction, {
        surveyId,
        definition,
        updatedAt,
        updatedBy: user.id,
      });
      if (!isChanged) return previousState;
      // Checked after the write, which it rolls back, so that a replay succeeds whatever its baseRevision.
      assertCurrentRevision("body.baseRevision", baseRevision, previousState);
      if (survey.latestVersion === null)
        await updateSurvey(transaction, surveyId, getSummaryFields(definition));
      return {
        revision: previousState.revision + 1,
        updatedAt: updatedAt.toISOString(),
        updatedByName: user.displayName,
      };
    });
  }

  /** Copies the draft to a new version and returns that version's number. */
  publishDraft(user: User, surveyId: string, draftRevision?: number): Promise<number> {
    return this.database.transaction(async (transaction) => {
      const survey = await findSurveyForUpdate(transaction, user.orgId, surveyId);
      const draft = await findDraft(transaction, user.orgId, surveyId);
      if (!survey || !draft) throw createNotFoundError("survey", surveyId);
      assertCurrentRevision("query.draftRevision", draftRevision, draft);

      const { definition } = draft;
      const publishedQuestions = await selectPublishedQuestions(transaction, surveyId);
      const issues = [
        ...validateDefinition(definition),
        ...listTypeChangeIssues(definition, publishedQuestions),
      ];
      if (issues.length > 0) {
        throw new ProblemError("invalid_definition", `draft has ${issues.length} issue(s)`, { issues });
      }

      const version = (survey.latestVersion ?? 0) + 1;
      const publishedAt = this.clock.getCurrentTime();
      await insertVersion(transaction, { surveyId, version, definition, publishedBy: user.id, publishedAt });
      await updateSurvey(transaction, surveyId, { latestVersion: version, ...getSummaryFields(definition) });
      return version;
    });
  }
}
