import { escapeIdentifier, escapeLiteral } from "pg";
import { queryDatabase } from "@/dev/query-database";

/** The `answers` of each row that PostgreSQL holds for the user. */
export async function listStoredAnswers(email: string) {
  const rows = await queryDatabase(
    process.env.DATABASE_URL,
    "select answers from responses join users on users.id = user_id where email = $1 order by received_at",
    [email],
  );
  return rows.map((row) => row.answers);
}

/**
 * Makes PostgreSQL refuse the survey's responses, so that the server itself answers 500. Other surveys are not
 * affected. Returns a function that ends the fault.
 */
export async function failResponseInserts(surveyId: string) {
  const constraintName = escapeIdentifier(`fault_${surveyId}`);
  const alterResponses = (action: string) =>
    queryDatabase(process.env.DATABASE_URL, `alter table responses ${action}`);
  await alterResponses(
    `add constraint ${constraintName} check (survey_id <> ${escapeLiteral(surveyId)}) not valid`,
  );
  return () => alterResponses(`drop constraint ${constraintName}`);
}
