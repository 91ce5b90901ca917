import { and, count, desc, isNotNull, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { responses } from "../../db/schema/responses.ts";
import { executeAggregate } from "../dashboards/aggregate-query.ts";
import { MAX_MERCATOR_LATITUDE } from "../tiles/tile-grid.ts";
import type { MapPoint, MapSummary } from "./schemas.ts";

const MAX_LEGEND_ENTRY_COUNT = 50;

const { latitude, longitude } = responses;

function getColorValue(questionName: string | undefined): SQL<string | null> {
  return questionName === undefined ? sql`null::text` : sql`${responses.answers} ->> ${questionName}::text`;
}

export async function selectMapSummary(
  database: Database,
  condition: SQL | undefined,
  colorQuestionName: string | undefined,
): Promise<MapSummary> {
  const rows = await database
    .select({
      value: getColorValue(colorQuestionName),
      count: count(),
      locatedCount: sql`sum(count(*)) over ()`.mapWith(Number),
      west: sql<number>`min(min(${longitude})) over ()`,
      south: sql<number>`min(min(${latitude})) over ()`,
      east: sql<number>`max(max(${longitude})) over ()`,
      north: sql<number>`max(max(${latitude})) over ()`,
    })
    .from(responses)
    .where(and(condition, isNotNull(latitude)))
    .groupBy(sql`1`)
    .orderBy(desc(count()), sql`1`)
    .limit(MAX_LEGEND_ENTRY_COUNT);
  const [firstRow] = rows;
  if (!firstRow) return { bounds: null, locatedCount: 0, legend: [] };
  const { locatedCount, west, south, east, north } = firstRow;
  const legend = rows.map((row) => ({ value: row.value, count: row.count }));
  return { bounds: { west, south, east, north }, locatedCount, legend };
}

export function selectMapPoints(
  database: Database,
  condition: SQL | undefined,
  colorQuestionName: string | undefined,
  cellSizeRadians: number,
): Promise<MapPoint[]> {
  const limit = sql`${MAX_MERCATOR_LATITUDE}::float8`;
  const mercatorY = sql`asinh(tan(radians(greatest(-${limit}, least(${limit}, ${latitude})))))`;
  return executeAggregate<MapPoint>(
    database,
    sql`
    select distinct on (x, y) lat, lon, sum(count) over (partition by x, y)::int as count, value, id as "responseId"
    from (
      select floor(radians(${longitude}) / ${cellSizeRadians}) as x, floor(${mercatorY} / ${cellSizeRadians}) as y,
        ${getColorValue(colorQuestionName)} as value, count(*) as count,
        avg(${latitude}) as lat, avg(${longitude}) as lon, min(${responses.id}::text collate "C") as id
      from ${responses} where ${condition} group by 1, 2, 3
    ) as cell
    order by x, y, cell.count desc, value`,
  );
}
