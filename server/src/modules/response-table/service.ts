import type { DataDependencies } from "../../data-services.ts";
import { ProblemError } from "../../http/problem.ts";
import { findQuestion, type DatasetChoice } from "../datasets/dataset.ts";
import { hasUnindexedConditions } from "../datasets/filter.ts";
import { countResponses, selectResponsePage, type ResponseOrder } from "../datasets/queries.ts";
import type { ResponseFilter } from "../datasets/schemas.ts";
import { encodeCursor } from "../responses/cursor.ts";
import { hasAnonymousResponse, selectAuthors } from "./queries.ts";
import { createRowBuilder } from "./row-builder.ts";
import type { AuthorList, ChoiceSearch, ResponseRow, RowPage, RowPageRequest } from "./schemas.ts";

const MAX_MATCHING_CHOICE_COUNT = 100;

const REVERSED_ORDERS: Record<ResponseOrder, ResponseOrder> = {
  newest_first: "oldest_first",
  oldest_first: "newest_first",
};

function encodeRowCursor(row: ResponseRow | undefined): string | null {
  return row ? encodeCursor({ receivedAt: new Date(row.receivedAt), id: row.id }) : null;
}

export class ResponseTableService {
  constructor(private readonly dependencies: DataDependencies) {}

  async countResponses(
    orgId: string,
    surveyId: string,
    filter: ResponseFilter,
    signal: AbortSignal,
  ): Promise<number> {
    const { datasetService, scanRunner } = this.dependencies;
    const dataset = await datasetService.getDataset(orgId, surveyId);
    return scanRunner.runScan(signal, (database) => countResponses(database, dataset, filter));
  }

  async getRowPage(
    orgId: string,
    surveyId: string,
    request: RowPageRequest,
    signal: AbortSignal,
  ): Promise<RowPage> {
    const { database, datasetService, scanRunner } = this.dependencies;
    const { filter, order = "newest_first", direction, cursor, limit } = request;
    const dataset = await datasetService.getDataset(orgId, surveyId);
    const buildRow = createRowBuilder(dataset, request);
    const isBackward = direction === "backward";
    const pageRequest = { order: isBackward ? REVERSED_ORDERS[order] : order, cursor, limit };
    const page = hasUnindexedConditions(filter)
      ? await scanRunner.runScan(signal, (connection) =>
          selectResponsePage(connection, dataset, filter, pageRequest),
        )
      : await selectResponsePage(database, dataset, filter, pageRequest);
    const rows = page.responses.map(buildRow);
    const returnCursor = cursor ? encodeRowCursor(rows[0]) : null;
    const onwardCursor = page.nextCursor ? encodeCursor(page.nextCursor) : null;
    return isBackward
      ? { rows: rows.toReversed(), previousCursor: onwardCursor, nextCursor: returnCursor }
      : { rows, previousCursor: returnCursor, nextCursor: onwardCursor };
  }

  async listAuthors(orgId: string, surveyId: string): Promise<AuthorList> {
    const { database, datasetService } = this.dependencies;
    const dataset = await datasetService.getDataset(orgId, surveyId);
    return {
      members: await selectAuthors(database, orgId, dataset.surveyId),
      hasAnonymous: await hasAnonymousResponse(database, dataset.surveyId),
    };
  }

  async searchChoices(orgId: string, surveyId: string, request: ChoiceSearch): Promise<DatasetChoice[]> {
    const dataset = await this.dependencies.datasetService.getDataset(orgId, surveyId);
    const { questionName, search, selectedValues } = request;
    const question = findQuestion(dataset, questionName);
    if (!question) {
      throw new ProblemError("invalid_request", `questionName: no version has a question "${questionName}"`);
    }
    const selectedValueSet = new Set(selectedValues);
    const lowercaseSearch = search.trim().toLowerCase();
    const matchingChoices = question.choices.filter(
      ({ value, label }) =>
        !selectedValueSet.has(value) && `${label}\n${value}`.toLowerCase().includes(lowercaseSearch),
    );
    return [
      ...question.choices.filter(({ value }) => selectedValueSet.has(value)),
      ...matchingChoices.slice(0, MAX_MATCHING_CHOICE_COUNT),
    ];
  }
}
