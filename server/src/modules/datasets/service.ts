import type { CompiledSurvey } from "@cairnfield/form-engine";
import { LRUCache } from "lru-cache";
import type { Database } from "../../db/database.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import { CompiledSurveyCache } from "../surveys/compiled-survey-cache.ts";
import { buildDataset } from "./dataset-builder.ts";
import type { Dataset, DatasetTable } from "./dataset.ts";
import type { DatasetDescription } from "./schemas.ts";
import { findLatestVersion } from "./version-queries.ts";

const MAX_CACHED_DATASET_COUNT = 20;
const MAX_DESCRIBED_CHOICE_COUNT = 1_000;

function describeTable({
  name,
  label,
  parent,
  questions,
  columns,
}: DatasetTable): DatasetDescription["tables"][number] {
  return {
    name,
    label,
    parentTableName: parent?.table.name ?? null,
    questions: questions.map((question) => ({
      ...question,
      choices: question.choices.slice(0, MAX_DESCRIBED_CHOICE_COUNT),
      choiceCount: question.choices.length,
    })),
    columns: columns.map((column) => ({
      name: column.name,
      label: column.label,
      type: column.type,
      questionName: column.source.kind === "metadata" ? null : column.source.question.name,
    })),
  };
}

/** A quick capture has a geometry even when the survey has no geopoint. */
function capturesLocation({ definition, rootQuestions }: CompiledSurvey): boolean {
  const hasGeopoint = rootQuestions.some((question) => question.definition.type === "geopoint");
  return hasGeopoint || definition.quickCaptureFieldId !== undefined;
}

export class DatasetService {
  private readonly surveyCache: CompiledSurveyCache;
  /** A key names the latest version, so an entry is never stale. */
  private readonly datasetCache = new LRUCache<string, Dataset>({ max: MAX_CACHED_DATASET_COUNT });

  constructor(private readonly database: Database) {
    this.surveyCache = new CompiledSurveyCache(database);
  }

  /** Also checks access: it throws `not_found` unless the organization has the survey, undeleted. */
  async getDataset(orgId: string, surveyId: string, language?: string): Promise<Dataset> {
    const latestVersion = await findLatestVersion(this.database, orgId, surveyId);
    if (latestVersion === undefined) throw createNotFoundError("survey", surveyId);
    if (latestVersion === null) {
      throw new ProblemError("survey_version_unknown", `survey ${surveyId} has no published version`);
    }
    const cacheKey = `${surveyId}:${latestVersion}:${language ?? ""}`;
    const dataset =
      this.datasetCache.get(cacheKey) ??
      buildDataset(surveyId, await this.loadVersions(surveyId, latestVersion), language);
    this.datasetCache.set(cacheKey, dataset);
    return dataset;
  }

  async describeDataset(orgId: string, surveyId: string, language?: string): Promise<DatasetDescription> {
    const dataset = await this.getDataset(orgId, surveyId, language);
    return {
      language: dataset.language,
      languages: dataset.languages,
      versions: [...dataset.surveysByVersion.keys()],
      hasLocations: [...dataset.surveysByVersion.values()].some(capturesLocation),
      tables: dataset.tables.map(describeTable),
    };
  }

  private async loadVersions(surveyId: string, latestVersion: number): Promise<Map<number, CompiledSurvey>> {
    const surveysByVersion = new Map<number, CompiledSurvey>();
    for (let version = 1; version <= latestVersion; version++) {
      const survey = await this.surveyCache.findCompiledSurvey(surveyId, version);
      if (survey) surveysByVersion.set(version, survey);
    }
    return surveysByVersion;
  }
}
