import { randomUUID } from "node:crypto";
import type { SurveyDefinition } from "@cairnfield/form-engine";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { assertIdsExist, createNotFoundError, ProblemError } from "../../http/problem.ts";
import { findDraft, upsertDraft } from "../drafts/queries.ts";
import { selectExistingGroupIds } from "../groups/queries.ts";
import { lockOrganization } from "../organizations/queries.ts";
import { findSharing, recordSurveyGrants, replaceSharing } from "../sharing/queries.ts";
import type { Sharing } from "../sharing/schemas.ts";
import { selectExistingUserIds } from "../users/queries.ts";
import type { User } from "../users/schemas.ts";
import { findWebMap } from "../web-maps/queries.ts";
import type { SurveyMap } from "../web-maps/schemas.ts";
import type { SurveyMapService } from "../web-maps/survey-map-service.ts";
import { generatePublicCode } from "./public-code.ts";
import {
  findSurveyForUpdate,
  findVisibleSummary,
  findVisibleSurvey,
  getSummaryFields,
  insertSurvey,
  selectVisibleSurveys,
  setSurveyDeleted,
  updateSurvey,
} from "./queries.ts";
import type { Survey, SurveyCopy, SurveySummary, SurveyUpdate } from "./schemas.ts";

export class SurveyService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly surveyMapService: SurveyMapService,
  ) {}

  listSurveys(user: User): Promise<SurveySummary[]> {
    return selectVisibleSurveys(this.database, user);
  }

  async getSurvey(user: User, surveyId: string): Promise<Survey> {
    const survey = await findVisibleSurvey(this.database, user, surveyId);
    if (!survey) throw createNotFoundError("survey", surveyId);
    const webMap = await this.surveyMapService.getSurveyMap(
      { type: "member", orgId: user.orgId },
      survey.webMapId,
    );
    return { ...survey, webMap };
  }

  async getSurveyMap(user: User, surveyId: string): Promise<SurveyMap> {
    const survey = await findVisibleSummary(this.database, user, surveyId);
    if (!survey) throw createNotFoundError("survey", surveyId);
    return this.surveyMapService.getSurveyMap({ type: "member", orgId: user.orgId }, survey.webMapId);
  }

  /** Changes nothing when `surveyId` exists. Throws `not_found` if that survey is deleted or another organization's. */
  async createSurvey(
    user: User,
    definition: SurveyDefinition,
    { surveyId = randomUUID(), webMapId }: { surveyId?: string; webMapId?: string | null } = {},
  ): Promise<Survey> {
    await this.database.transaction(async (transaction) => {
      const isInserted = await insertSurvey(transaction, {
        id: surveyId,
        orgId: user.orgId,
        webMapId,
        ...getSummaryFields(definition),
      });
      if (!isInserted) return;
      await upsertDraft(transaction, {
        surveyId,
        definition,
        updatedAt: this.clock.getCurrentTime(),
        updatedBy: user.id,
      });
    });
    return this.getSurvey(user, surveyId);
  }

  async updateSurvey(user: User, surveyId: string, update: SurveyUpdate): Promise<Survey> {
    await this.database.transaction(async (transaction) => {
      // Serializes this with group changes, which alter the same grants.
      await lockOrganization(transaction, user.orgId);
      const survey = await findSurveyForUpdate(transaction, user.orgId, surveyId);
      if (!survey) throw createNotFoundError("survey", surveyId);

      const { access = survey.access, allowEdit = survey.allowEdit, sharing, webMapId } = update;
      if (webMapId && !(await findWebMap(transaction, user.orgId, webMapId))) {
        throw new ProblemError("invalid_request", `body.webMapId: ${webMapId} is not in the organization`);
      }
      const publicCode = survey.publicCode ?? (access === "public" ? generatePublicCode() : null);
      const isClosed = update.isClosed ?? survey.closedAt !== null;
      const closedAt = isClosed ? (survey.closedAt ?? this.clock.getCurrentTime()) : null;
      await updateSurvey(transaction, surveyId, { access, allowEdit, publicCode, closedAt, webMapId });
      if (sharing) await this.setSharing(transaction, user.orgId, surveyId, sharing);
    });
    return this.getSurvey(user, surveyId);
  }

  async getSharing(user: User, surveyId: string): Promise<Sharing> {
    const sharing = await findSharing(this.database, user.orgId, surveyId);
    if (!sharing) throw createNotFoundError("survey", surveyId);
    return sharing;
  }

  async duplicateSurvey(user: User, surveyId: string, { id, title }: SurveyCopy): Promise<Survey> {
    const original = await findVisibleSummary(this.database, user, surveyId);
    const draft = await findDraft(this.database, user.orgId, surveyId);
    if (!original || !draft) throw createNotFoundError("survey", surveyId);
    return this.createSurvey(
      user,
      { ...draft.definition, title },
      { surveyId: id, webMapId: original.webMapId },
    );
  }

  deleteSurvey(user: User, surveyId: string): Promise<void> {
    return this.setDeleted(user, surveyId, true);
  }

  restoreSurvey(user: User, surveyId: string): Promise<void> {
    return this.setDeleted(user, surveyId, false);
  }

  replacePublicCode(user: User, surveyId: string): Promise<SurveySummary> {
    return this.database.transaction(async (transaction) => {
      const survey = await findSurveyForUpdate(transaction, user.orgId, surveyId);
      if (survey) await updateSurvey(transaction, surveyId, { publicCode: generatePublicCode() });
      const summary = await findVisibleSummary(transaction, user, surveyId);
      if (!summary) throw createNotFoundError("survey", surveyId);
      return summary;
    });
  }

  private async setDeleted(user: User, surveyId: string, isDeleted: boolean): Promise<void> {
    const now = this.clock.getCurrentTime();
    const isFound = await setSurveyDeleted(this.database, user.orgId, surveyId, { isDeleted, now });
    if (!isFound) throw createNotFoundError("survey", surveyId);
  }

  private async setSharing(
    transaction: Database,
    orgId: string,
    surveyId: string,
    sharing: Sharing,
  ): Promise<void> {
    const { userIds, groupIds } = sharing;
    assertIdsExist("body.sharing.userIds", userIds, await selectExistingUserIds(transaction, orgId, userIds));
    assertIdsExist(
      "body.sharing.groupIds",
      groupIds,
      await selectExistingGroupIds(transaction, orgId, groupIds),
    );
    await recordSurveyGrants(transaction, surveyId, this.clock.getCurrentTime());
    await replaceSharing(transaction, surveyId, sharing);
  }
}
