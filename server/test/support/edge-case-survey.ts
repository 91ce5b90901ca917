// A survey whose names and answers are those that export formats are known to change.

import type { Geopoint, Question } from "@cairnfield/form-engine";
import sharp from "sharp";
import type { ResponseSubmission } from "../../src/modules/responses/schemas.ts";
import { AUDIO, buildFile, declareFiles, uploadFile } from "./attachments.ts";
import { buildDefinition, buildQuestion, buildRepeatRow, buildSubmission } from "./factories.ts";
import type { Client } from "./fixtures.ts";
import { createPublishedSurvey, createResponse } from "./requests.ts";

/** 5,000 UTF-16 code units. Its 254th UTF-8 byte is inside a character. */
export const LONG_TEXT = `x${"شجرة".repeat(1_249)}end`;

const IMAGE = sharp({ create: { width: 64, height: 48, channels: 3, background: "green" } });

/** The photo and the signature can be decoded. */
export const EDGE_CASE_FILES = [
  buildFile({ content: await IMAGE.clone().jpeg().toBuffer() }),
  AUDIO,
  buildFile({ kind: "signature", mime: "image/png", content: await IMAGE.clone().png().toBuffer() }),
];

const QUESTIONS: Question[] = [
  buildQuestion("intro", { type: "note" }),
  buildQuestion("details", { type: "group" }),
  buildQuestion("remarks", { parentGroupId: "details", labels: { en: "Remarks", ar: "ملاحظات" } }),
  buildQuestion("formula"),
  buildQuestion("long_text"),
  buildQuestion("balance", { type: "integer" }),
  buildQuestion("large_count", { type: "integer" }),
  buildQuestion("depth", { type: "decimal", labels: { en: 'Depth <m> & "sign"' } }),
  buildQuestion("rating", { type: "range" }),
  buildQuestion("species", {
    type: "select_one",
    choiceListId: "species",
    labels: { en: "Species", ar: "النوع" },
  }),
  buildQuestion("hazards", { type: "select_multiple", choiceListId: "hazards" }),
  buildQuestion("planted_on", { type: "date" }),
  buildQuestion("visit_time", { type: "time" }),
  buildQuestion("checked_at", { type: "datetime" }),
  buildQuestion("location", { type: "geopoint" }),
  buildQuestion("photo", { type: "photo" }),
  buildQuestion("audio", { type: "audio" }),
  buildQuestion("signature", { type: "signature" }),
  buildQuestion("tag", { type: "barcode" }),
  buildQuestion("doubled", { type: "calculate", calculation: "${balance} * 2" }),
  buildQuestion("shape"),
  buildQuestion("objectid", { type: "integer" }),
  buildQuestion("select"),
  buildQuestion("owner"),
  buildQuestion("Owner"),
  buildQuestion("household_size", { type: "integer" }),
  buildQuestion("household_income", { type: "decimal" }),
  buildQuestion("الاسم"),
  buildQuestion("stems", { type: "repeat", labels: { en: "Stems", ar: "السيقان" } }),
  buildQuestion("girth", { type: "decimal", parentRepeatId: "stems" }),
  buildQuestion("stem_point", { type: "geopoint", parentRepeatId: "stems" }),
  buildQuestion("defects", { type: "repeat", parentRepeatId: "stems" }),
  buildQuestion("defect", { parentRepeatId: "defects" }),
];

export const EDGE_CASE_DEFINITION = buildDefinition({
  title: "Edge case survey",
  languages: ["en", "ar"],
  questions: QUESTIONS,
  choiceLists: [
    {
      id: "species",
      items: [
        { value: "oak", labels: { en: "English oak", ar: "بلوط" } },
        { value: "007", labels: { en: "Ash & elm", ar: "دردار" } },
      ],
    },
    {
      id: "hazards",
      items: [
        { value: "wires", labels: { en: "Overhead wires", ar: "أسلاك" } },
        { value: "road", labels: { en: "Busy road", ar: "طريق" } },
      ],
    },
  ],
});

/** The answers that are one cell each, unchanged, in the column of the same name. */
export const EDGE_CASE_SCALAR_ANSWERS = {
  remarks: 'شجرة كبيرة 🌳\nsecond line, "quoted"\r\n<third> & last',
  formula: "=1+1",
  long_text: LONG_TEXT,
  balance: -42,
  large_count: Number.MAX_SAFE_INTEGER,
  depth: -0.30000000000000004,
  rating: 7,
  species: "007",
  planted_on: "1987-10-16",
  visit_time: "07:05",
  checked_at: "2026-03-01T23:45:10.250+05:30",
  tag: "0012345678905",
  doubled: -84,
  shape: "round",
  objectid: 17,
  select: "reserved word",
  owner: "lower case",
  Owner: "upper case",
  household_size: 4,
  household_income: 1234567.891,
  الاسم: "ليلى",
};

export const EDGE_CASE_LOCATION: Geopoint = {
  lat: 51.5072178,
  lon: -0.1275862,
  accuracyM: 4.5,
  source: "gps",
};
export const EDGE_CASE_STEM_POINT: Geopoint = {
  lat: 51.50731,
  lon: -0.12744,
  accuracyM: null,
  source: "map",
};

export const EDGE_CASE_DEFECT_ROWS = [
  buildRepeatRow({ defect: "تجويف 🍄" }),
  buildRepeatRow({ defect: "-split" }),
] as const;

export const EDGE_CASE_STEM_ROWS = [
  buildRepeatRow({ girth: 1.25, stem_point: EDGE_CASE_STEM_POINT, defects: [...EDGE_CASE_DEFECT_ROWS] }),
  buildRepeatRow({ girth: 3 }),
] as const;

const { answers: fileAnswers, attachments } = declareFiles(...EDGE_CASE_FILES);

/** Answers every question. */
export const COMPLETE_SUBMISSION: ResponseSubmission = buildSubmission({
  id: "10000000-0000-4000-8000-000000000001",
  answers: {
    ...EDGE_CASE_SCALAR_ANSWERS,
    ...fileAnswers,
    hazards: ["wires", "road"],
    location: EDGE_CASE_LOCATION,
    stems: [...EDGE_CASE_STEM_ROWS],
  },
  attachments,
});

/** Has no location, files or repeat rows. It follows `COMPLETE_SUBMISSION` in oldest-first order. */
export const UNLOCATED_SUBMISSION: ResponseSubmission = buildSubmission({
  id: "10000000-0000-4000-8000-000000000002",
  answers: { remarks: "no location", species: "oak" },
});

/** Publishes the survey, stores both submissions with their files, and returns the survey's id. */
export async function createEdgeCaseSurvey(admin: Client, author: Client = admin): Promise<string> {
  const surveyId = await createPublishedSurvey(admin, { definition: EDGE_CASE_DEFINITION });
  await createResponse(author, surveyId, COMPLETE_SUBMISSION);
  await createResponse(author, surveyId, UNLOCATED_SUBMISSION);
  for (const file of EDGE_CASE_FILES) await uploadFile(author, COMPLETE_SUBMISSION.id, file).expect(201);
  return surveyId;
}
