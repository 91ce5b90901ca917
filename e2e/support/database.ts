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
