import type { DateTime } from "luxon";
import type { Database } from "../../db/database.ts";
import type { Dataset } from "../datasets/dataset.ts";
import { hasConditions } from "../datasets/filter.ts";
import { countResponses } from "../datasets/queries.ts";
import type { ResponseFilter } from "../datasets/schemas.ts";
import { sumCounts } from "./counts.ts";
import type { ResponseTotals } from "./schemas.ts";
import { listDayStarts, trimEmptyDays } from "./timeline.ts";
import { getSurveyStartTime, selectTotals } from "./totals-queries.ts";

const DATE_FORMAT = "yyyy-MM-dd";

/** A period that has not ended is compared with an equally long part of the past. */
function getPreviousPeriodFilter(filter: ResponseFilter, now: DateTime): ResponseFilter | undefined {
  if (filter.from === undefined) return undefined;
  const startMs = Date.parse(filter.from);
  const endMs = Math.min(filter.before === undefined ? Infinity : Date.parse(filter.before), now.toMillis());
  // No response predates the epoch, and PostgreSQL refuses JavaScript's notation for years before 1.
  const previousStartMs = Math.max(0, startMs - (endMs - startMs));
  if (previousStartMs >= startMs) return undefined;
  return { ...filter, from: new Date(previousStartMs).toISOString(), before: filter.from };
}

/** Days are those of `now`'s time zone. */
export async function computeTotals(
  database: Database,
  dataset: Dataset,
  filter: ResponseFilter,
  now: DateTime,
): Promise<ResponseTotals> {
  const dayStarts = listDayStarts(filter, await getSurveyStartTime(database, dataset.surveyId), now);
  const { countsByDayNumber, latestReceivedAtMs, ...totals } = await selectTotals(
    database,
    dataset,
    filter,
    dayStarts.map((dayStart) => dayStart.toJSDate()),
  );
  const days = dayStarts.slice(0, -1).map((dayStart, index) => ({
    date: dayStart.toFormat(DATE_FORMAT),
    count: countsByDayNumber[index + 1] ?? 0,
  }));
  const today = now.toFormat(DATE_FORMAT);
  const previousFilter = getPreviousPeriodFilter(filter, now);
  return {
    ...totals,
    totalCount: hasConditions(filter)
      ? await countResponses(database, dataset, { isDeleted: filter.isDeleted })
      : totals.matchingCount,
    previousCount: previousFilter ? await countResponses(database, dataset, previousFilter) : null,
    todayCount: days.find(({ date }) => date === today)?.count ?? 0,
    latestReceivedAt: latestReceivedAtMs === null ? null : new Date(latestReceivedAtMs).toISOString(),
    days: trimEmptyDays(days, filter),
    implausibleDateCount: totals.matchingCount - sumCounts(days),
  };
}
