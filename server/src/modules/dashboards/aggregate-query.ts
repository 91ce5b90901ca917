import { sql, type Assume, type SQL } from "drizzle-orm";
import type { QueryResultRow } from "pg";
import type { Database } from "../../db/database.ts";

// The planner assumes that a jsonpath yields 1,000 rows, so it would cache a lateral join whose key never
// repeats. The default work_mem of 4 MB spills 20,000 groups to disk.
const APPLY_AGGREGATE_SETTINGS = sql`select set_config('enable_memoize', 'off', true),
  set_config('work_mem', '32MB', true)`;

/** Runs a statement that aggregates many responses, with planner settings that last for its transaction. */
export function executeAggregate<Row extends QueryResultRow>(
  database: Database,
  statement: SQL,
): Promise<Assume<Row, QueryResultRow>[]> {
  return database.transaction(async (transaction) => {
    await transaction.execute(APPLY_AGGREGATE_SETTINGS);
    const { rows } = await transaction.execute<Row>(statement);
    return rows;
  });
}
