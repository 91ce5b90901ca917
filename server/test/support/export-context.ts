// Runs an export writer in the test's own process, with no database.

import { randomUUID } from "node:crypto";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";
import {
  compileSurvey,
  findFirstGeopoint,
  type Answers,
  type SurveyDefinition,
} from "@cairnfield/form-engine";
import { onTestFinished } from "vitest";
import { buildDataset } from "../../src/modules/datasets/dataset-builder.ts";
import type { Dataset } from "../../src/modules/datasets/dataset.ts";
import type { DatasetResponse } from "../../src/modules/datasets/queries.ts";
import type { ExportContext, ExportNotice } from "../../src/modules/exports/export-writer.ts";
import { START_TIME } from "./fake-clock.ts";

/** `definitions` are the published versions, oldest first. */
export function buildTestDataset(...definitions: SurveyDefinition[]): Dataset {
  const surveys = definitions.map((definition, index) => [index + 1, compileSurvey(definition)] as const);
  return buildDataset(randomUUID(), new Map(surveys));
}

/** A response to the dataset's first version. */
function buildDatasetResponse(dataset: Dataset, answers: Answers): DatasetResponse {
  const survey = dataset.surveysByVersion.get(1);
  return {
    id: randomUUID(),
    surveyVersion: 1,
    userId: null,
    userDisplayName: null,
    userEmail: null,
    deviceId: null,
    answers,
    attachments: [],
    missingFileIds: [],
    geometry: (survey && findFirstGeopoint(survey, answers)) ?? null,
    createdAt: START_TIME,
    submittedAt: START_TIME,
    receivedAt: START_TIME,
    editedAt: null,
    deletedAt: null,
  };
}

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), "cairnfield-test-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Each of `answerSets` is a response in a batch of its own. */
export async function createExportContext(
  definition: SurveyDefinition,
  answerSets: Answers[],
  overrides: Partial<ExportContext> = {},
): Promise<ExportContext & { notices: ExportNotice[] }> {
  const directory = await createTemporaryDirectory();
  const outputDirectory = join(directory, "output");
  const scratchDirectory = join(directory, "scratch");
  await Promise.all([mkdir(outputDirectory), mkdir(scratchDirectory)]);
  const dataset = buildTestDataset(definition);
  const notices: ExportNotice[] = [];
  return {
    dataset,
    choiceFormat: "values",
    wkid: 4326,
    baseName: "survey",
    batches: Readable.from(answerSets.map((answers) => [buildDatasetResponse(dataset, answers)])),
    outputDirectory,
    scratchDirectory,
    notices,
    addNotice: (notice) => notices.push(notice),
    ...overrides,
  };
}
