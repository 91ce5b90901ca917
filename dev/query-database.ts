import { Client, type QueryResultRow } from "pg";

export async function queryDatabase(
  connectionString: string | undefined,
  sql: string,
  parameters: unknown[] = [],
): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query<QueryResultRow>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}
