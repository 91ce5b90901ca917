import type { SQL } from "drizzle-orm";
import type { DataDependencies } from "../../data-services.ts";
import { ProblemError } from "../../http/problem.ts";
import { buildFilterCondition } from "../datasets/filter.ts";
import { getCellSizeRadians } from "./grid.ts";
import { selectMapPoints, selectMapSummary } from "./queries.ts";
import type { MapPoint, MapPointsRequest, MapSummary, MapSummaryRequest } from "./schemas.ts";

export class ResponseMapService {
  constructor(private readonly dependencies: DataDependencies) {}

  async getSummary(
    orgId: string,
    surveyId: string,
    request: MapSummaryRequest,
    signal: AbortSignal,
  ): Promise<MapSummary> {
    const condition = await this.buildCondition(orgId, surveyId, request);
    return this.dependencies.scanRunner.runScan(signal, (database) =>
      selectMapSummary(database, condition, request.colorQuestionName),
    );
  }

  /** The request's `area` replaces the filter's. */
  async listPoints(
    orgId: string,
    surveyId: string,
    request: MapPointsRequest,
    signal: AbortSignal,
  ): Promise<MapPoint[]> {
    const { filter, colorQuestionName, area, zoom } = request;
    const condition = await this.buildCondition(orgId, surveyId, { ...request, filter: { ...filter, area } });
    const cellSizeRadians = getCellSizeRadians(area, zoom);
    return this.dependencies.scanRunner.runScan(signal, (database) =>
      selectMapPoints(database, condition, colorQuestionName, cellSizeRadians),
    );
  }

  private async buildCondition(
    orgId: string,
    surveyId: string,
    { filter, colorQuestionName }: MapSummaryRequest,
  ): Promise<SQL | undefined> {
    const dataset = await this.dependencies.datasetService.getDataset(orgId, surveyId);
    const colorQuestion = dataset.rootTable.questions.find(({ name }) => name === colorQuestionName);
    if (colorQuestionName !== undefined && colorQuestion?.type !== "select_one") {
      throw new ProblemError(
        "invalid_request",
        `body.colorQuestionName: "${colorQuestionName}" is not a select_one outside every repeat`,
      );
    }
    return buildFilterCondition(dataset, filter);
  }
}
