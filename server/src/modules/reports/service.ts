import { eq } from "drizzle-orm";
import type { DataDependencies } from "../../data-services.ts";
import { responses } from "../../db/schema/responses.ts";
import type { DownloadableFile } from "../../http/file-response.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import type { Dataset } from "../datasets/dataset.ts";
import { countResponses, selectResponses } from "../datasets/queries.ts";
import { getDownloadName } from "../exports/file-names.ts";
import type { Export } from "../exports/schemas.ts";
import type { ExportService } from "../exports/service.ts";
import { findSurveyIdOfResponse } from "../responses/queries.ts";
import type { User } from "../users/schemas.ts";
import { ReportRenderer } from "./report-renderer.ts";
import type { NewReportExport, ReportOptions } from "./schemas.ts";
import type { ReportTemplateService } from "./template-service.ts";
import { createWordDownload, WORD_EXTENSION } from "./word-file.ts";

const MAX_BATCH_REPORT_COUNT = 2_000;

export class ReportService {
  constructor(
    private readonly dependencies: DataDependencies,
    private readonly templateService: ReportTemplateService,
    private readonly exportService: ExportService,
  ) {}

  async createResponseReport(
    user: User,
    responseId: string,
    options: ReportOptions,
  ): Promise<DownloadableFile> {
    const { database, datasetService } = this.dependencies;
    const surveyId = await findSurveyIdOfResponse(database, user, responseId);
    const [response] = await selectResponses(database, eq(responses.id, responseId));
    if (!surveyId || !response) throw createNotFoundError("response", responseId);
    const dataset = await datasetService.getDataset(user.orgId, surveyId, options.language);
    const renderer = await this.createRenderer(dataset, options);
    if (renderer.template.kind !== "response") {
      throw new ProblemError(
        "invalid_request",
        `query.templateId: ${options.templateId} is a summary template`,
      );
    }
    const { content, title } = await renderer.renderResponse(response);
    const fileName = getDownloadName(title || dataset.title, new Date(response.receivedAt), WORD_EXTENSION);
    return createWordDownload(content, fileName);
  }

  /** Queues a summary, or a report for each matching response, according to the template's kind. */
  async createReportExport(
    user: User,
    surveyId: string,
    request: NewReportExport,
    signal: AbortSignal,
  ): Promise<Export> {
    const { datasetService, scanRunner } = this.dependencies;
    const dataset = await datasetService.getDataset(user.orgId, surveyId, request.language);
    const { template } = await this.createRenderer(dataset, request);
    if (template.kind === "response") {
      const responseCount = await scanRunner.runScan(signal, (database) =>
        countResponses(database, dataset, request.filter),
      );
      if (responseCount === 0) throw new ProblemError("invalid_request", "body.filter: no response matches");
      if (responseCount > MAX_BATCH_REPORT_COUNT) {
        throw new ProblemError(
          "report_too_large",
          `body.filter matches ${responseCount} responses, expected at most ${MAX_BATCH_REPORT_COUNT}`,
        );
      }
    }
    return this.exportService.createExport(user, surveyId, { format: "report", ...request });
  }

  /** The caller has checked access to the dataset. */
  async createRenderer(
    dataset: Dataset,
    { templateId, timeZone }: Pick<ReportOptions, "templateId" | "timeZone">,
  ): Promise<ReportRenderer> {
    const template = await this.templateService.loadTemplateFile(dataset, templateId);
    return ReportRenderer.create(this.dependencies, dataset, template, timeZone);
  }
}
