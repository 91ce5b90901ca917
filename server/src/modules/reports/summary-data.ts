import { DateTime } from "luxon";
import type { Database } from "../../db/database.ts";
import { summarizeQuestions } from "../dashboards/question-summaries.ts";
import { computeTotals } from "../dashboards/totals.ts";
import type { Dataset } from "../datasets/dataset.ts";
import { buildFilterCondition } from "../datasets/filter.ts";
import { selectResponsePage, type DatasetResponse } from "../datasets/queries.ts";
import type { ResponseFilter } from "../datasets/schemas.ts";
import { getCellSizeRadians } from "../response-map/grid.ts";
import { selectMapPoints, selectMapSummary } from "../response-map/queries.ts";
import type { ResponseCursor } from "../responses/cursor.ts";
import { describeFilter } from "./filter-description.ts";
import { fitViewport, MAX_MAP_ZOOM, type MapPosition } from "./images/map-viewport.ts";
import type { Field, FieldContext, SummaryData } from "./placeholders/fields.ts";
import { createReportRowBuilder } from "./placeholders/report-rows.ts";
import { MAX_LISTED_RESPONSE_COUNT, RESPONSES_LOOP_NAME } from "./placeholders/summary-fields.ts";

/** A page ends at 5 MB of answers, so this bounds the memory that the listed responses take. */
const MAX_PAGE_COUNT = 20;

async function selectListedResponses(
  database: Database,
  dataset: Dataset,
  filter: ResponseFilter,
): Promise<DatasetResponse[]> {
  const responses: DatasetResponse[] = [];
  let cursor: ResponseCursor | undefined;
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
    const limit = MAX_LISTED_RESPONSE_COUNT - responses.length;
    const page = await selectResponsePage(database, dataset, filter, {
      order: "oldest_first",
      cursor,
      limit,
    });
    responses.push(...page.responses);
    cursor = page.nextCursor;
    if (!cursor || responses.length >= MAX_LISTED_RESPONSE_COUNT) break;
  }
  return responses;
}

async function selectMapPositions(
  database: Database,
  dataset: Dataset,
  filter: ResponseFilter,
): Promise<MapPosition[]> {
  const condition = buildFilterCondition(dataset, filter);
  const { bounds } = await selectMapSummary(database, condition, undefined);
  if (!bounds) return [];
  const corners = [
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.north, lon: bounds.east },
  ];
  const cellSizeRadians = getCellSizeRadians(bounds, fitViewport(corners, MAX_MAP_ZOOM).zoom);
  const locatedCondition = buildFilterCondition(dataset, { ...filter, area: filter.area ?? bounds });
  return selectMapPoints(database, locatedCondition, undefined, cellSizeRadians);
}

/** Aggregates in PostgreSQL, and only what `usedFields` read. */
export async function loadSummaryData(
  database: Database,
  { dataset, generatedAt, timeZone }: FieldContext,
  filter: ResponseFilter,
  usedFields: Field[],
): Promise<SummaryData> {
  const usedNames = new Set(usedFields.map(({ name }) => name));
  const questions = [...new Set(usedFields.flatMap(({ summarizedQuestion }) => summarizedQuestion ?? []))];
  const summaries = await summarizeQuestions(database, dataset, filter, questions);
  const listedResponses = usedNames.has(RESPONSES_LOOP_NAME)
    ? await selectListedResponses(database, dataset, filter)
    : [];
  return {
    filterDescription: describeFilter(dataset, filter, timeZone),
    totals: await computeTotals(database, dataset, filter, DateTime.fromISO(generatedAt, { zone: timeZone })),
    summariesByQuestion: new Map(questions.map((question, index) => [question, summaries[index]])),
    listedRows: listedResponses.map(createReportRowBuilder(dataset)),
    mapPositions: usedNames.has("@map") ? await selectMapPositions(database, dataset, filter) : [],
  };
}
