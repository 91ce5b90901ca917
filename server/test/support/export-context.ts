// Runs an export writer in the test's own process, with no database.

import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { Readable } from "node:stream";
import type { Answers, SurveyDefinition } from "@cairnfield/form-engine";
import type { ExportContext, ExportNotice } from "../../src/modules/exports/export-writer.ts";
import { buildDatasetResponse, buildTestDataset } from "./datasets.ts";
import { createTemporaryDirectory } from "./temporary-directory.ts";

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
