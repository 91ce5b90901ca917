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
  ): Promise<ResponseTotals> {
    const { database, datasetService, clock, limitScans } = this.dependencies;
    const dataset = await datasetService.getDataset(orgId, surveyId);
    return limitScans(() =>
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
  ): Promise<QuestionSummary[]> {
    const { database, datasetService, limitScans } = this.dependencies;
    const dataset = await datasetService.getDataset(orgId, surveyId, request.language);
    const questions = request.questions.map((reference) => getQuestion(dataset, reference));
    return limitScans(() => summarizeQuestions(database, dataset, request.filter, questions));
  }
}
