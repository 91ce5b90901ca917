import { DateTime } from "luxon";
import pLimit from "p-limit";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { createNotFoundError } from "../../http/problem.ts";
import { PUBLIC_FORM_PATH_PREFIX } from "../../website/paths.ts";
import { selectOverviews } from "./queries.ts";
import { DAILY_COUNT_DAYS, type SurveyOverview } from "./schemas.ts";

// A list counts all of an organization's responses, and submissions need the pool's other connections.
// It does not use `ScanRunner`, whose queue can be seconds long.
const MAX_ACTIVE_LIST_COUNT = 2;

/** Not left to PostgreSQL, which may lack the older zone names that browsers report, such as Asia/Calcutta. */
function listDayStarts(now: Date, timeZone: string): Date[] {
  const localNow = DateTime.fromJSDate(now, { zone: timeZone });
  return Array.from({ length: DAILY_COUNT_DAYS }, (_, days) =>
    localNow.minus({ days }).startOf("day").toJSDate(),
  ).reverse();
}

export class SurveyOverviewService {
  private readonly limitLists = pLimit(MAX_ACTIVE_LIST_COUNT);

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly publicUrl: string,
  ) {}

  listOverviews(orgId: string, timeZone: string): Promise<SurveyOverview[]> {
    return this.limitLists(() => this.loadOverviews(orgId, timeZone));
  }

  async getOverview(orgId: string, surveyId: string, timeZone: string): Promise<SurveyOverview> {
    const [overview] = await this.loadOverviews(orgId, timeZone, surveyId);
    if (!overview) throw createNotFoundError("survey", surveyId);
    return overview;
  }

  /** Returns the organization's surveys, or only the one with `surveyId`. */
  private async loadOverviews(orgId: string, timeZone: string, surveyId?: string): Promise<SurveyOverview[]> {
    const now = this.clock.getCurrentTime();
    const overviews = await selectOverviews(this.database, {
      orgId,
      surveyId,
      now,
      dayStarts: listDayStarts(now, timeZone),
    });
    return overviews.map((overview) => ({
      ...overview,
      publicUrl: overview.publicCode && this.publicUrl + PUBLIC_FORM_PATH_PREFIX + overview.publicCode,
    }));
  }
}
