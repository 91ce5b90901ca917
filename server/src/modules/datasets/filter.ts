import { and, between, eq, gte, inArray, isNotNull, isNull, lt, lte, or, sql, type SQL } from "drizzle-orm";
import { attachmentFiles } from "../../db/schema/attachments.ts";
import { IS_RESPONSE_UNDELETED, IS_RESPONSE_UNPURGED, responses } from "../../db/schema/responses.ts";
import { buildAnswerCondition } from "./answer-filter.ts";
import { getLatestVersion, type Dataset } from "./dataset.ts";
import type { BoundingBox, ResponseFilter } from "./schemas.ts";
import { buildSearchCondition } from "./search-filter.ts";

/** The ids of the current revision's files that have not arrived. */
export const MISSING_FILE_IDS = sql<string[]>`case when ${responses.attachments} = '[]' then '{}' else array(
  select declared.id from jsonb_to_recordset(${responses.attachments}) as declared(id uuid)
  where not exists (select from ${attachmentFiles} as file
    where file.response_id = ${responses}.id and file.attachment_id = declared.id)) end`;

export function getDateColumn({
  dateField,
}: ResponseFilter): typeof responses.createdAt | typeof responses.receivedAt {
  return dateField === "started" ? responses.createdAt : responses.receivedAt;
}

function buildAreaCondition({ west, south, east, north }: BoundingBox): SQL | undefined {
  const longitudeBounds = [gte(responses.longitude, west), lte(responses.longitude, east)];
  const isInLongitudes = west <= east ? and(...longitudeBounds) : or(...longitudeBounds);
  return and(between(responses.latitude, south, north), isInLongitudes);
}

function buildAuthorCondition(userIds: (string | null)[]): SQL | undefined {
  const memberIds = userIds.filter((id) => id !== null);
  return or(
    inArray(responses.userId, memberIds),
    userIds.includes(null) ? isNull(responses.userId) : undefined,
  );
}

/** Matches deleted responses too. A version that was published after the dataset was built has no columns in it. */
export function isDatasetResponse(dataset: Dataset): SQL | undefined {
  return and(
    eq(responses.surveyId, dataset.surveyId),
    lte(responses.surveyVersion, getLatestVersion(dataset)),
  );
}

/** The conditions whose selectivity PostgreSQL can estimate, so that it chooses the right index. */
export function buildIndexedConditions(dataset: Dataset, filter: ResponseFilter): SQL | undefined {
  const { from, before, userIds, versions, responseIds, isDeleted } = filter;
  return and(
    isDatasetResponse(dataset),
    isDeleted ? and(isNotNull(responses.deletedAt), IS_RESPONSE_UNPURGED) : IS_RESPONSE_UNDELETED,
    from === undefined ? undefined : gte(getDateColumn(filter), new Date(from)),
    before === undefined ? undefined : lt(getDateColumn(filter), new Date(before)),
    userIds && buildAuthorCondition(userIds),
    versions && inArray(responses.surveyVersion, versions),
    responseIds && inArray(responses.id, responseIds),
  );
}

/** The WHERE clause on `responses` for a filter. Throws `invalid_request` if it names an unknown question. */
export function buildFilterCondition(dataset: Dataset, filter: ResponseFilter): SQL | undefined {
  const { answers = [], search = "", area, hasMissingFiles } = filter;
  return and(
    buildIndexedConditions(dataset, filter),
    area && buildAreaCondition(area),
    ...answers.map((condition) => buildAnswerCondition(dataset, condition)),
    buildSearchCondition(dataset, search),
    hasMissingFiles === undefined
      ? undefined
      : sql`(cardinality(${MISSING_FILE_IDS}) > 0) = ${hasMissingFiles}`,
  );
}

/** Whether `filter` does more than choose between the deleted and the undeleted responses. */
export function hasConditions(filter: ResponseFilter): boolean {
  return Object.keys(filter).some((key) => key !== "dateField" && key !== "isDeleted");
}

/** Whether finding even one page of matches can read the whole survey. */
export function hasUnindexedConditions(filter: ResponseFilter): boolean {
  const { answers = [], search = "", area, hasMissingFiles, dateField } = filter;
  return (
    answers.length > 0 || search !== "" || !!area || hasMissingFiles !== undefined || dateField === "started"
  );
}
