import { randomUUID } from "node:crypto";
import {
  compileSurvey,
  findFirstGeopoint,
  type Answers,
  type SurveyDefinition,
} from "@cairnfield/form-engine";
import { buildDataset } from "../../src/modules/datasets/dataset-builder.ts";
import type { Dataset } from "../../src/modules/datasets/dataset.ts";
import type { DatasetResponse } from "../../src/modules/datasets/queries.ts";
import { START_TIME } from "./fake-clock.ts";

/** `definitions` are the published versions, oldest first. */
export function buildTestDataset(...definitions: SurveyDefinition[]): Dataset {
  const surveys = definitions.map((definition, index) => [index + 1, compileSurvey(definition)] as const);
  return buildDataset(randomUUID(), new Map(surveys));
}

/** A response to the dataset's first version. */
export function buildDatasetResponse(dataset: Dataset, answers: Answers): DatasetResponse {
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
