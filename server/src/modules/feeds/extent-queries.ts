import { desc, max, min, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { responses } from "../../db/schema/responses.ts";
import { getAnswerPath } from "../datasets/answer-filter.ts";
import type { Dataset, DatasetTable } from "../datasets/dataset.ts";
import { buildFilterCondition } from "../datasets/filter.ts";
import type { BoundingBox } from "../datasets/schemas.ts";
import { listGeopointNames } from "./feed.ts";

const SAMPLE_RESPONSE_COUNT = 1_000;

export interface Extent {
  area: BoundingBox | undefined;
  firstReceivedAt: Date | null;
}

type Bounds = Record<keyof BoundingBox, number | null>;

function convertBoundsToArea(bounds: Bounds | undefined): BoundingBox | undefined {
  if (!bounds) return undefined;
  const { west, south, east, north } = bounds;
  if (west === null || south === null || east === null || north === null) return undefined;
  return { west, south, east, north };
}

/** PostgreSQL reads each of these aggregates from one end of an index. */
export async function selectResponseExtent(database: Database, dataset: Dataset): Promise<Extent> {
  const [row] = await database
    .select({
      west: min(responses.longitude),
      south: min(responses.latitude),
      east: max(responses.longitude),
      north: max(responses.latitude),
      firstReceivedAt: min(responses.receivedAt),
    })
    .from(responses)
    .where(buildFilterCondition(dataset, {}));
  return { area: convertBoundsToArea(row), firstReceivedAt: row?.firstReceivedAt ?? null };
}

/**
 * `responseArea`, widened to the repeat's points in the newest responses. No index holds those points, and
 * the exact area would take a scan each time a client opens the feed.
 */
export async function estimateRepeatArea(
  database: Database,
  dataset: Dataset,
  table: DatasetTable,
  responseArea: BoundingBox | undefined,
): Promise<BoundingBox | undefined> {
  const paths = listGeopointNames(table).map((name) => getAnswerPath(table, name));
  if (paths.length === 0) return undefined;
  const sample = database
    .select({ answers: responses.answers })
    .from(responses)
    .where(buildFilterCondition(dataset, {}))
    .orderBy(desc(responses.receivedAt), desc(responses.id))
    .limit(SAMPLE_RESPONSE_COUNT)
    .as("sample");
  const latitude = sql`(geopoint -> 'lat')::float8`;
  const longitude = sql`(geopoint -> 'lon')::float8`;
  const [bounds] = await database
    .select({
      west: sql<number | null>`least(min(${longitude}), ${responseArea?.west ?? null})`,
      south: sql<number | null>`least(min(${latitude}), ${responseArea?.south ?? null})`,
      east: sql<number | null>`greatest(max(${longitude}), ${responseArea?.east ?? null})`,
      north: sql<number | null>`greatest(max(${latitude}), ${responseArea?.north ?? null})`,
    })
    .from(sample)
    .crossJoin(sql`unnest(${sql.param(paths)}::jsonpath[]) as answer_path`)
    .crossJoinLateral(sql`jsonb_path_query(${sample.answers}, answer_path) as geopoint`);
  return convertBoundsToArea(bounds);
}
