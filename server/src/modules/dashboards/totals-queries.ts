import { eq, min, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { responses } from "../../db/schema/responses.ts";
import { surveyVersions } from "../../db/schema/surveys.ts";
import type { Dataset } from "../datasets/dataset.ts";
import { buildFilterCondition, getDateColumn } from "../datasets/filter.ts";
import type { ResponseFilter } from "../datasets/schemas.ts";
import { executeAggregate } from "./aggregate-query.ts";

interface TotalsRow {
  matchingCount: number;
  latestReceivedAtMs: number | null;
  contributorCount: number;
  anonymousCount: number;
  medianAccuracyM: number | null;
  /** The key is the one-based position in `dayStarts` of the last start that is not after the response's date. */
  countsByDayNumber: Partial<Record<number, number>>;
}

/** No response to the survey can have been started before this, whatever its device's clock said. */
export async function getSurveyStartTime(database: Database, surveyId: string): Promise<Date> {
  const firstReceivedAt = database
    .select({ time: min(responses.receivedAt) })
    .from(responses)
    .where(eq(responses.surveyId, surveyId));
  const startTime: SQL = sql`least(${min(surveyVersions.publishedAt)}, ${firstReceivedAt})`;
  const [survey] = await database
    .select({ startTime: startTime.mapWith(surveyVersions.publishedAt) })
    .from(surveyVersions)
    .where(eq(surveyVersions.surveyId, surveyId));
  if (!survey) throw new Error(`survey ${surveyId} has no published version`);
  return survey.startTime;
}

/** One scan, which reads no answers unless the filter does. `dayStarts` is in ascending order. */
export async function selectTotals(
  database: Database,
  dataset: Dataset,
  filter: ResponseFilter,
  dayStarts: Date[],
): Promise<TotalsRow> {
  const [totals] = await executeAggregate<TotalsRow>(
    database,
    sql`
      with matching as materialized (
        select width_bucket(${getDateColumn(filter)}, ${sql.param(dayStarts)}::timestamptz[]) as day_number,
          ${responses.userId}, ${responses.receivedAt},
          (${responses.geometry} ->> 'accuracyM')::float8 as accuracy_m
        from ${responses} where ${buildFilterCondition(dataset, filter)}
      ), groups as (
        select day_number, user_id, count(*) as count, max(received_at) as latest_received_at
        from matching group by day_number, user_id
      ), days as (
        select day_number, sum(count) as count from groups group by day_number
      )
      select coalesce(sum(count), 0)::int as "matchingCount",
        (extract(epoch from max(latest_received_at)) * 1000)::float8 as "latestReceivedAtMs",
        count(distinct user_id)::int as "contributorCount",
        coalesce(sum(count) filter (where user_id is null), 0)::int as "anonymousCount",
        (select percentile_cont(0.5) within group (order by accuracy_m) from matching) as "medianAccuracyM",
        (select coalesce(json_object_agg(day_number, count), '{}') from days) as "countsByDayNumber"
      from groups`,
  );
  if (!totals) throw new Error("an aggregate without GROUP BY returned no row");
  return totals;
}
