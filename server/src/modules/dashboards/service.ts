import { DateTime } from "luxon";
import type { DataDependencies } from "../../data-services.ts";
import { ProblemError } from "../../http/problem.ts";
import type { Dataset, DatasetQuestion } from "../datasets/dataset.ts";
import { summarizeQuestions } from "./question-summaries.ts";
import type { QuestionSummary, ResponseTotals, SummariesRequest, TotalsRequest } from "./schemas.ts";
import { computeTotals } from "./totals.ts";

function getQuestion(
  dataset: Dataset,
  { tableName, questionName }: SummariesRequest["questions"][number],
): DatasetQuestion {
  const table = dataset.tables.find(({ name }) => name === tableName);
  const question = table?.questions.find(({ name }) => name === questionName);
  if (!question) {
    throw new ProblemError(
      "invalid_request",
      `questions: table "${tableName}" has no question "${questionName}"`,
    );
  }
  return question;
}

export class DashboardService {
  constructor(private readonly dependencies: DataDependencies) {}

  async getTotals(
    orgId: string,
    surveyId: string,
    { filter, timeZone }: TotalsRequest,
    signal: AbortSignal,
  ): Promise<ResponseTotals> {
    const { datasetService, clock, scanRunner } = this.dependencies;
    const dataset = await datasetService.getDataset(orgId, surveyId);
    return scanRunner.runScan(signal, (database) =>
      computeTotals(
        database,
        dataset,
        filter,
        DateTime.fromJSDate(clock.getCurrentTime(), { zone: timeZone }),
      ),
    );
  }

  async listQuestionSummaries(
    orgId: string,
    surveyId: string,
    request: SummariesRequest,
    signal: AbortSignal,
  ): Promise<QuestionSummary[]> {
    const { datasetService, scanRunner } = this.dependencies;
    const dataset = await datasetService.getDataset(orgId, surveyId, request.language);
    const questions = request.questions.map((reference) => getQuestion(dataset, reference));
    return scanRunner.runScan(signal, (database) =>
      summarizeQuestions(database, dataset, request.filter, questions),
    );
  }
}
