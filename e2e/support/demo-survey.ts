import { DEMO_ADMIN } from "@/dev/demo/logins";
import { queryDatabase } from "@/dev/query-database";
import type { WebsiteDriver } from "./website-driver";

// Other tests publish copies with the same title, so the seeded survey is the oldest.
const SEEDED_SURVEY_SQL = "select id from surveys where title = $1 order by created_at limit 1";

/** Signs `visitor` in as the demo organization's admin, whose surveys have responses. Resolves to a survey's id. */
export async function signInToDemoSurvey(visitor: WebsiteDriver, title: string): Promise<string> {
  const [survey] = await queryDatabase(process.env.DATABASE_URL, SEEDED_SURVEY_SQL, [title]);
  if (!survey) throw new Error(`demo organization has no survey with title "${title}"`);
  await visitor.startSession(DEMO_ADMIN);
  return survey.id;
}
