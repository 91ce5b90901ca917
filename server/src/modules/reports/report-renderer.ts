import type { DataDependencies } from "../../data-services.ts";
import { createNotFoundError } from "../../http/problem.ts";
import type { Dataset } from "../datasets/dataset.ts";
import type { DatasetResponse } from "../datasets/queries.ts";
import type { ResponseFilter } from "../datasets/schemas.ts";
import { ReportImageSource } from "./images/image-source.ts";
import { MapRenderer } from "./images/map-renderer.ts";
import { bindTemplate, listUsedFields, type BoundNode } from "./placeholders/binding.ts";
import { listFields } from "./placeholders/catalogue.ts";
import { evaluateTemplate } from "./placeholders/evaluation.ts";
import type { FieldContext } from "./placeholders/fields.ts";
import { createReportRowBuilder, type ReportRow } from "./placeholders/report-rows.ts";
import { enterRow, readResponseTitle } from "./placeholders/response-fields.ts";
import { findSurveyDetails } from "./queries.ts";
import { loadSummaryData } from "./summary-data.ts";
import type { TemplateFile } from "./template-service.ts";

/** Fills one template any number of times. A worker process does everything that touches its XML. */
export class ReportRenderer {
  private readonly buildRow: (response: DatasetResponse) => ReportRow;

  private constructor(
    private readonly dependencies: DataDependencies,
    readonly template: TemplateFile,
    private readonly nodes: BoundNode[],
    private readonly context: FieldContext & { imageSource: ReportImageSource },
  ) {
    this.buildRow = createReportRowBuilder(context.dataset);
  }

  static async create(
    dependencies: DataDependencies,
    dataset: Dataset,
    template: TemplateFile,
    timeZone: string,
  ): Promise<ReportRenderer> {
    const { database, storage, logger, clock, workers, surveyMapService, tileService } = dependencies;
    const survey = await findSurveyDetails(database, dataset.surveyId);
    if (!survey) throw createNotFoundError("survey", dataset.surveyId);
    const parsedTemplate = await workers.reports.runTask("parseTemplate", template.content);
    const nodes = bindTemplate(parsedTemplate, listFields(dataset, template.kind));
    const layers = await surveyMapService.listLayers(
      { type: "member", orgId: survey.orgId },
      survey.webMapId,
    );
    return new ReportRenderer(dependencies, template, nodes, {
      dataset,
      organizationName: survey.organizationName,
      generatedAt: clock.getCurrentTime().toISOString(),
      timeZone,
      imageSource: new ReportImageSource(database, storage, logger, new MapRenderer(tileService, layers)),
      rowsByTable: new Map(),
    });
  }

  get imageSource(): ReportImageSource {
    return this.context.imageSource;
  }

  async renderResponse(response: DatasetResponse): Promise<{ content: Buffer; title: string }> {
    const context = enterRow(this.context, this.buildRow(response));
    return { content: await this.renderDocument(context), title: readResponseTitle(context) };
  }

  async renderSummary(filter: ResponseFilter): Promise<{ content: Buffer; responseCount: number }> {
    const { database } = this.dependencies;
    const summary = await loadSummaryData(database, this.context, filter, listUsedFields(this.nodes));
    const content = await this.renderDocument({ ...this.context, summary });
    return { content, responseCount: summary.totals.matchingCount };
  }

  private async renderDocument(context: FieldContext): Promise<Buffer> {
    const values = await evaluateTemplate(this.nodes, context);
    return this.dependencies.workers.reports.runTask("fillTemplate", this.template.content, values);
  }
}
