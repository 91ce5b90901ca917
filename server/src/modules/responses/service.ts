import type { Database } from "../../db/database.ts";
import { createNotFoundError } from "../../http/problem.ts";
import { hasSurvey } from "../surveys/queries.ts";
import type { User } from "../users/schemas.ts";
import { encodeCursor } from "./cursor.ts";
import { findVisibleResponse, selectSurveyResponses } from "./queries.ts";
import type { PageQuery, ResponsePage, SurveyResponse } from "./schemas.ts";

export class ResponseService {
  constructor(private readonly database: Database) {}

  /** A member can still list their own responses after the survey is unshared. */
  async listResponses(user: User, surveyId: string, { limit, cursor }: PageQuery): Promise<ResponsePage> {
    if (!(await hasSurvey(this.database, user.orgId, surveyId)))
      throw createNotFoundError("survey", surveyId);

    // The extra row shows whether another page follows.
    const rows = await selectSurveyResponses(this.database, user, surveyId, { limit: limit + 1, cursor });
    const items = rows.slice(0, limit);
    const lastItem = items.at(-1);
    if (!lastItem || rows.length <= limit) return { items, nextCursor: null };
    return {
      items,
      nextCursor: encodeCursor({ receivedAt: new Date(lastItem.receivedAt), id: lastItem.id }),
    };
  }

  async getResponse(user: User, responseId: string): Promise<SurveyResponse> {
    const response = await findVisibleResponse(this.database, user, responseId);
    if (!response) throw createNotFoundError("response", responseId);
    return response;
  }
}
