import { hash, randomUUID } from "node:crypto";
import {
  isAttachmentType,
  type Answers,
  type AnswerValue,
  type AttachmentKind,
  type Geopoint,
} from "@cairnfield/form-engine";
import type { AttachmentDeclaration } from "../attachments/schemas.ts";
import {
  getLatestVersion,
  type ColumnType,
  type Dataset,
  type DatasetQuestion,
  type DatasetTable,
} from "../datasets/dataset.ts";
import type { User } from "../users/schemas.ts";
import type { EventResponse } from "./payload.ts";

const SAMPLE_GEOPOINT: Geopoint = { lat: 51.4779, lon: -0.0015, accuracyM: 5, source: "gps" };
const SAMPLE_FILE_SIZE_BYTES = 48_000;

const SAMPLE_VALUE_BY_COLUMN_TYPE: Record<ColumnType, string | number> = {
  text: "Sample text",
  integer: 3,
  decimal: 2.5,
  date: "2026-05-14",
  time: "09:30",
  datetime: "2026-05-14T09:30:00+01:00",
};

const SAMPLE_MIME_BY_KIND: Record<AttachmentKind, string> = {
  photo: "image/jpeg",
  audio: "audio/mp4",
  signature: "image/png",
};

function buildSampleDeclaration(questionName: string, kind: AttachmentKind): AttachmentDeclaration {
  const id = randomUUID();
  const mime = SAMPLE_MIME_BY_KIND[kind];
  return { id, questionName, kind, mime, sizeBytes: SAMPLE_FILE_SIZE_BYTES, sha256: hash("sha256", id) };
}

function buildSampleAnswer(question: DatasetQuestion, attachments: AttachmentDeclaration[]): AnswerValue {
  const { name, type, columnType } = question;
  if (isAttachmentType(type)) {
    const declaration = buildSampleDeclaration(name, type);
    attachments.push(declaration);
    return declaration.id;
  }
  if (type === "geopoint") return SAMPLE_GEOPOINT;
  if (type === "range") return SAMPLE_VALUE_BY_COLUMN_TYPE.integer;
  const value = question.choices[0]?.value ?? SAMPLE_VALUE_BY_COLUMN_TYPE[columnType];
  return type === "select_multiple" ? [String(value)] : value;
}

/** Each repeat gets one row. Appends the declaration of each sample file to `attachments`. */
function buildSampleAnswers(table: DatasetTable, attachments: AttachmentDeclaration[]): Answers {
  const entries = table.questions
    .filter(({ isInLatestVersion }) => isInLatestVersion)
    .map((question): [string, AnswerValue] => [question.name, buildSampleAnswer(question, attachments)]);
  for (const [repeatName, childTable] of table.childTablesByRepeatName) {
    const answers = buildSampleAnswers(childTable, attachments);
    if (Object.keys(answers).length > 0) entries.push([repeatName, [{ id: randomUUID(), answers }]]);
  }
  return Object.fromEntries(entries);
}

/** Answers every question of the latest version with a value of its type. Constraints and relevance are ignored. */
export function buildSampleResponse(dataset: Dataset, user: User, now: Date): EventResponse {
  const attachments: AttachmentDeclaration[] = [];
  const answers = buildSampleAnswers(dataset.rootTable, attachments);
  return {
    id: randomUUID(),
    surveyId: dataset.surveyId,
    surveyTitle: dataset.title,
    userId: user.id,
    userDisplayName: user.displayName,
    userEmail: user.email,
    createdAt: now,
    receivedAt: now,
    surveyVersion: getLatestVersion(dataset),
    deviceId: null,
    submittedAt: now.toISOString(),
    revisedAt: now,
    geometry: Object.values(answers).includes(SAMPLE_GEOPOINT) ? SAMPLE_GEOPOINT : null,
    answers,
    attachments,
  };
}
