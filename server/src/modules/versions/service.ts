import type { Database } from "../../db/database.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import { assertSurveyExists } from "../surveys/access.ts";
import { findSurveyForUpdate } from "../surveys/queries.ts";
import type { User } from "../users/schemas.ts";
import { findVisibleVersion, selectPublishedQuestions, selectVersions, updateVersion } from "./queries.ts";
import type { PublishedQuestion, SurveyVersion, VersionSummary, VersionUpdate } from "./schemas.ts";

function createVersionNotFoundError(surveyId: string, version: number): ProblemError {
  return createNotFoundError(`version ${version} of survey`, surveyId);
}

export class VersionService {
  constructor(private readonly database: Database) {}

  async listVersions(user: User, surveyId: string): Promise<VersionSummary[]> {
    await assertSurveyExists(this.database, user.orgId, surveyId);
    return selectVersions(this.database, surveyId);
  }

  async listPublishedQuestions(user: User, surveyId: string): Promise<PublishedQuestion[]> {
    await assertSurveyExists(this.database, user.orgId, surveyId);
    return selectPublishedQuestions(this.database, surveyId);
  }

  async getVersion(user: User, surveyId: string, version: number): Promise<SurveyVersion> {
    const surveyVersion = await findVisibleVersion(this.database, user, surveyId, version);
    if (!surveyVersion) throw createVersionNotFoundError(surveyId, version);
    return surveyVersion;
  }

  /** The latest version stays in use, so that a refused response can always be carried over to it. */
  updateVersion(
    user: User,
    surveyId: string,
    version: number,
    update: VersionUpdate,
  ): Promise<VersionSummary> {
    return this.database.transaction(async (transaction) => {
      const survey = await findSurveyForUpdate(transaction, user.orgId, surveyId);
      if (!survey) throw createNotFoundError("survey", surveyId);
      if (update.isRetired && version === survey.latestVersion) {
        throw new ProblemError(
          "cannot_retire_latest_version",
          `version ${version} is the latest; publish a newer version or set isClosed instead`,
        );
      }

      await updateVersion(transaction, surveyId, version, update);
      const [summary] = await selectVersions(transaction, surveyId, version);
      if (!summary) throw createVersionNotFoundError(surveyId, version);
      return summary;
    });
  }
}
