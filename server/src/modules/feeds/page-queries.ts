import { and, gt, isNull, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { responses } from "../../db/schema/responses.ts";
import { getAnswerPath } from "../datasets/answer-filter.ts";
import type { Dataset, DatasetTable } from "../datasets/dataset.ts";
import { buildFilterCondition } from "../datasets/filter.ts";
import type { BoundingBox, ResponseFilter } from "../datasets/schemas.ts";
import { listGeopointNames } from "./feed.ts";
import type { RowKey } from "./row-key.ts";

export interface PageRequest {
  period: Pick<ResponseFilter, "from" | "before">;
  /** As OGC API Features requires, a row with no location is in every area. */
  area: BoundingBox | undefined;
  /** The last row of the previous page. */
  cursor: RowKey | undefined;
  offset: number;
  limit: number;
}

const RESPONSE_KEY_COLUMNS = {
  responseId: responses.id,
  receivedAt: responses.receivedAt,
  latitude: responses.latitude,
  longitude: responses.longitude,
};
const ROOT_KEY_COLUMNS = { ...RESPONSE_KEY_COLUMNS, rowNumber: sql<number>`1` };
const ARRIVAL_SORT_KEY = sql`(${responses.receivedAt}, ${responses.id})`;
const POSITION_SORT_KEY = sql`(${responses.latitude}, ${responses.longitude}, ${responses.id})`;

async function selectKeysByArrival(
  database: Database,
  dataset: Dataset,
  { period, cursor, offset, limit }: PageRequest,
): Promise<RowKey[]> {
  const isAfterCursor = cursor && sql`${ARRIVAL_SORT_KEY} > (${cursor.receivedAt}, ${cursor.responseId})`;
  return database
    .select(ROOT_KEY_COLUMNS)
    .from(responses)
    .where(and(buildFilterCondition(dataset, period), isAfterCursor))
    .orderBy(responses.receivedAt, responses.id)
    .offset(offset)
    .limit(limit);
}

function buildLocatedCondition(dataset: Dataset, area: BoundingBox, request: PageRequest): SQL | undefined {
  const { period, cursor } = request;
  if (!cursor) return buildFilterCondition(dataset, { ...period, area });
  if (cursor.latitude === null) return sql`false`;
  // PostgreSQL can start the index scan at `south` rather than at the cursor, so the two must agree.
  const remainingArea = { ...area, south: Math.max(area.south, cursor.latitude) };
  return and(
    buildFilterCondition(dataset, { ...period, area: remainingArea }),
    sql`${POSITION_SORT_KEY} > (${cursor.latitude}, ${cursor.longitude}, ${cursor.responseId})`,
  );
}

function buildUnlocatedCondition(dataset: Dataset, { period, cursor }: PageRequest): SQL | undefined {
  return and(
    buildFilterCondition(dataset, period),
    isNull(responses.latitude),
    isNull(responses.longitude),
    cursor?.latitude === null ? gt(responses.id, cursor.responseId) : undefined,
  );
}

/**
 * South to north, then the responses with no location. That is the order of the position index, so a page
 * reads only its own rows from the table, where the order of arrival would scan it for a small area.
 */
async function selectKeysByPosition(
  database: Database,
  dataset: Dataset,
  area: BoundingBox,
  request: PageRequest,
): Promise<RowKey[]> {
  const { offset, limit } = request;
  const sortColumns = [responses.latitude, responses.longitude, responses.id];
  const unlocatedKeys = database
    .select(ROOT_KEY_COLUMNS)
    .from(responses)
    .where(buildUnlocatedCondition(dataset, request))
    .orderBy(...sortColumns)
    .limit(offset + limit);
  return database
    .select(ROOT_KEY_COLUMNS)
    .from(responses)
    .where(buildLocatedCondition(dataset, area, request))
    .orderBy(...sortColumns)
    .limit(offset + limit)
    .unionAll(unlocatedKeys)
    .orderBy(...sortColumns)
    .offset(offset)
    .limit(limit);
}

/** A jsonpath predicate on a repeat's row: its first answered geopoint is in `area`, or it has none. */
function buildRowAreaPredicate(table: DatasetTable, { west, south, east, north }: BoundingBox): string {
  const longitudeOperator = west <= east ? "&&" : "||";
  return listGeopointNames(table).reduceRight((laterPredicate, name) => {
    const point = `$.answers.${JSON.stringify(name)}`;
    const isInLatitudes = `${point}.lat >= ${south} && ${point}.lat <= ${north}`;
    const isInLongitudes = `${point}.lon >= ${west} ${longitudeOperator} ${point}.lon <= ${east}`;
    return `${isInLatitudes} && (${isInLongitudes}) || !exists(${point}.lat) && (${laterPredicate})`;
  }, "exists($)");
}

/** No index holds a repeat's rows, so this reads responses in order of arrival until the page is full. */
async function selectRepeatKeys(
  database: Database,
  dataset: Dataset,
  rowsPath: string,
  rowPredicate: string | undefined,
  { period, cursor, offset, limit }: PageRequest,
): Promise<RowKey[]> {
  const rowNumber = sql`repeat_row.number`;
  const isAfterCursor =
    cursor &&
    sql`${ARRIVAL_SORT_KEY} >= (${cursor.receivedAt}, ${cursor.responseId})
      and (${responses.id} <> ${cursor.responseId} or ${rowNumber} > ${cursor.rowNumber})`;
  const isMatch =
    rowPredicate === undefined ? undefined : sql`repeat_row.content @@ ${rowPredicate}::jsonpath`;
  return database
    .select({ ...RESPONSE_KEY_COLUMNS, rowNumber: sql<number>`${rowNumber}::integer` })
    .from(responses)
    .crossJoinLateral(
      sql`jsonb_path_query(${responses.answers}, ${rowsPath}::jsonpath)
        with ordinality as repeat_row(content, number)`,
    )
    .where(and(buildFilterCondition(dataset, period), isAfterCursor, isMatch))
    .orderBy(responses.receivedAt, responses.id, rowNumber)
    .offset(offset)
    .limit(limit);
}

function selectRowKeys(
  database: Database,
  dataset: Dataset,
  table: DatasetTable,
  request: PageRequest,
): Promise<RowKey[]> {
  const { area } = request;
  const repeatName = table.repeatPath.at(-1);
  if (table.parent && repeatName !== undefined) {
    const rowsPath = `${getAnswerPath(table.parent.table, repeatName)}[*] ? (exists(@.answers))`;
    return selectRepeatKeys(database, dataset, rowsPath, area && buildRowAreaPredicate(table, area), request);
  }
  return area
    ? selectKeysByPosition(database, dataset, area, request)
    : selectKeysByArrival(database, dataset, request);
}

/** `nextCursor` is undefined on the last page. */
export async function selectRowPage(
  database: Database,
  dataset: Dataset,
  table: DatasetTable,
  request: PageRequest,
): Promise<{ keys: RowKey[]; nextCursor: RowKey | undefined }> {
  const { limit } = request;
  const keys = await selectRowKeys(database, dataset, table, { ...request, limit: limit + 1 });
  return { keys: keys.slice(0, limit), nextCursor: keys.length > limit ? keys[limit - 1] : undefined };
}
