import { and, asc, desc, eq, gte, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/accounts.ts";
import { responses } from "../../db/schema/responses.ts";
import type { AuthorList } from "./schemas.ts";

// Both queries order by `userId` so that PostgreSQL probes the author index. With EXISTS or DISTINCT it
// can choose to scan the survey's responses.

/** Includes members whose responses are all deleted. */
export function selectAuthors(
  database: Database,
  orgId: string,
  surveyId: string,
): Promise<AuthorList["members"]> {
  const nearestAuthorId = database
    .select({ userId: responses.userId })
    .from(responses)
    .where(and(eq(responses.surveyId, surveyId), gte(responses.userId, users.id)))
    .orderBy(asc(responses.userId))
    .limit(1);
  return database
    .select({ id: users.id, displayName: users.displayName, email: users.email })
    .from(users)
    .where(and(eq(users.orgId, orgId), eq(users.id, sql`${nearestAuthorId}`)))
    .orderBy(users.displayName, users.email);
}

export async function hasAnonymousResponse(database: Database, surveyId: string): Promise<boolean> {
  // Null sorts first in descending order.
  const [response] = await database
    .select({ userId: responses.userId })
    .from(responses)
    .where(eq(responses.surveyId, surveyId))
    .orderBy(desc(responses.userId))
    .limit(1);
  return response?.userId === null;
}
