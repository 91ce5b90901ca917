import { randomUUID } from "node:crypto";
import type { DataDependencies } from "../../data-services.ts";
import type { DownloadableFile } from "../../http/file-response.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import type { Dataset } from "../datasets/dataset.ts";
import { getDownloadName } from "../exports/file-names.ts";
import { lockOrganization } from "../organizations/queries.ts";
import { bindTemplate } from "./placeholders/binding.ts";
import { describePlaceholders, listFields } from "./placeholders/catalogue.ts";
import { buildSampleValues } from "./placeholders/evaluation.ts";
import {
  countTemplates,
  deleteTemplate,
  findTemplateRow,
  insertTemplate,
  selectTemplates,
  updateTemplate,
} from "./queries.ts";
import type { NewReportTemplate, PlaceholderDescription, ReportTemplate, TemplateKind } from "./schemas.ts";
import { buildResponseOutline } from "./starter/response-outline.ts";
import { buildSummaryOutline } from "./starter/summary-outline.ts";
import { createWordDownload, WORD_EXTENSION } from "./word-file.ts";

const MAX_TEMPLATE_COUNT = 50;

const STARTER_KINDS_BY_ID = new Map<string, TemplateKind>([
  ["starter_response", "response"],
  ["starter_summary", "summary"],
]);

export interface TemplateFile {
  name: string;
  kind: TemplateKind;
  content: Buffer;
}

export class ReportTemplateService {
  constructor(private readonly dependencies: DataDependencies) {}

  async listTemplates(orgId: string, surveyId: string): Promise<ReportTemplate[]> {
    const { database, datasetService } = this.dependencies;
    await datasetService.getDataset(orgId, surveyId);
    return selectTemplates(database, surveyId);
  }

  async listPlaceholders(
    orgId: string,
    surveyId: string,
    kind: TemplateKind,
  ): Promise<PlaceholderDescription[]> {
    return describePlaceholders(await this.dependencies.datasetService.getDataset(orgId, surveyId), kind);
  }

  async createTemplate(
    orgId: string,
    surveyId: string,
    { name, kind }: NewReportTemplate,
    content: Buffer,
  ): Promise<ReportTemplate> {
    const { database, clock } = this.dependencies;
    await this.assertValidTemplate(orgId, surveyId, kind, content);
    const id = randomUUID();
    await database.transaction(async (transaction) => {
      await lockOrganization(transaction, orgId);
      if ((await countTemplates(transaction, surveyId)) >= MAX_TEMPLATE_COUNT) {
        throw new ProblemError("invalid_request", `survey already has ${MAX_TEMPLATE_COUNT} templates`, {
          refusal: { reason: "count_limit", maxCount: MAX_TEMPLATE_COUNT },
        });
      }
      await insertTemplate(transaction, {
        id,
        surveyId,
        name,
        kind,
        content,
        uploadedAt: clock.getCurrentTime(),
      });
    });
    return this.getTemplate(orgId, surveyId, id);
  }

  async renameTemplate(
    orgId: string,
    surveyId: string,
    templateId: string,
    name: string,
  ): Promise<ReportTemplate> {
    const template = await this.getTemplate(orgId, surveyId, templateId);
    await updateTemplate(this.dependencies.database, templateId, { name });
    return { ...template, name };
  }

  async replaceTemplateFile(
    orgId: string,
    surveyId: string,
    templateId: string,
    content: Buffer,
  ): Promise<ReportTemplate> {
    const { database, clock } = this.dependencies;
    const { kind } = await this.getTemplate(orgId, surveyId, templateId);
    await this.assertValidTemplate(orgId, surveyId, kind, content);
    await updateTemplate(database, templateId, { content, uploadedAt: clock.getCurrentTime() });
    return this.getTemplate(orgId, surveyId, templateId);
  }

  async deleteTemplate(orgId: string, surveyId: string, templateId: string): Promise<void> {
    await this.getTemplate(orgId, surveyId, templateId);
    await deleteTemplate(this.dependencies.database, templateId);
  }

  /** `language` is that of a starter template's labels. */
  async getTemplateDownload(
    orgId: string,
    surveyId: string,
    templateId: string,
    language?: string,
  ): Promise<DownloadableFile> {
    const { datasetService, clock } = this.dependencies;
    const dataset = await datasetService.getDataset(orgId, surveyId, language);
    const { name, content } = await this.loadTemplateFile(dataset, templateId);
    return createWordDownload(content, getDownloadName(name, clock.getCurrentTime(), WORD_EXTENSION));
  }

  /** The caller has checked access to the dataset. */
  async loadTemplateFile(dataset: Dataset, templateId: string): Promise<TemplateFile> {
    const { database, workers } = this.dependencies;
    const kind = STARTER_KINDS_BY_ID.get(templateId);
    if (kind) {
      const outline = kind === "response" ? buildResponseOutline(dataset) : buildSummaryOutline(dataset);
      const content = await workers.reports.runTask("writeStarterTemplate", outline);
      return { name: `Starter ${kind} template`, kind, content };
    }
    const template = await findTemplateRow(database, dataset.surveyId, templateId);
    if (!template) throw createNotFoundError("report template", templateId);
    return template;
  }

  private async getTemplate(orgId: string, surveyId: string, templateId: string): Promise<ReportTemplate> {
    const { database, datasetService } = this.dependencies;
    await datasetService.getDataset(orgId, surveyId);
    const [template] = await selectTemplates(database, surveyId, templateId);
    if (!template) throw createNotFoundError("report template", templateId);
    return template;
  }

  private async assertValidTemplate(
    orgId: string,
    surveyId: string,
    kind: TemplateKind,
    content: Buffer,
  ): Promise<void> {
    const { datasetService, workers } = this.dependencies;
    const dataset = await datasetService.getDataset(orgId, surveyId);
    const parsedTemplate = await workers.imports.runTask("parseUploadedTemplate", content);
    const nodes = bindTemplate(parsedTemplate, listFields(dataset, kind));
    await workers.imports.runTask("assertTemplateFillable", content, buildSampleValues(nodes));
  }
}
