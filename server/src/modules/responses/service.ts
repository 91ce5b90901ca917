import { MAX_RESPONSE_BYTES } from "@cairnfield/form-engine";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { createNotFoundError } from "../../http/problem.ts";
import { assertSurveyExists } from "../surveys/access.ts";
import type { User } from "../users/schemas.ts";
import { encodeCursor } from "./cursor.ts";
import { markResponsesDeleted, markResponsesRestored } from "./deletion-queries.ts";
import { findVisibleResponse, selectAnswersSizes, selectSurveyResponses } from "./queries.ts";
import type { PageQuery, ResponsePage, SurveyResponse } from "./schemas.ts";

// A full page of the largest responses would be 1 GB, more than a JavaScript string can hold.
const MAX_PAGE_ANSWERS_BYTES = 2 * MAX_RESPONSE_BYTES;

/** Ends a page early, at the response that takes its answers past `MAX_PAGE_ANSWERS_BYTES`. */
function getPageItemCount(answersSizes: number[], limit: number): number {
  let totalBytes = 0;
  for (const [index, sizeBytes] of answersSizes.entries()) {
    totalBytes += sizeBytes;
    if (totalBytes > MAX_PAGE_ANSWERS_BYTES) return index + 1;
  }
  return limit;
}

export class ResponseService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** A member can still list their own responses after the survey is unshared. */
  async listResponses(user: User, surveyId: string, { limit, cursor }: PageQuery): Promise<ResponsePage> {
    await assertSurveyExists(this.database, user.orgId, surveyId);
    const answersSizes = await selectAnswersSizes(this.database, user, surveyId, { limit, cursor });
    const itemCount = getPageItemCount(answersSizes, limit);
    // The extra row shows whether another page follows.
    const rows = await selectSurveyResponses(this.database, user, surveyId, { limit: itemCount + 1, cursor });
    const items = rows.slice(0, itemCount);
    const lastItem = items.at(-1);
    if (!lastItem || rows.length <= itemCount) return { items, nextCursor: null };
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

  async deleteResponses(user: User, surveyId: string, responseIds: string[]): Promise<number> {
    await assertSurveyExists(this.database, user.orgId, surveyId);
    const deletion = { deletedAt: this.clock.getCurrentTime(), deletedBy: user.id };
    return markResponsesDeleted(this.database, surveyId, responseIds, deletion);
  }

  async restoreResponses(user: User, surveyId: string, responseIds: string[]): Promise<number> {
    await assertSurveyExists(this.database, user.orgId, surveyId);
    return markResponsesRestored(this.database, surveyId, responseIds, this.clock.getCurrentTime());
  }
}
