import {
  findFirstGeopoint,
  geopointSchema,
  getQuestion,
  getQuestionState,
  isAttachmentType,
  listRepeatRowIds,
  type AttachmentKind,
  type CompiledSurvey,
  type Geopoint,
  type QuestionPath,
} from "@cairnfield/form-engine";
import { formatAnswer, getQuestionLabel, getScalarText } from "@cairnfield/form-text";
import type { StoredFile } from "~/features/web-form/state/form-store";
import type { ResponseRecord } from "../response-record";

interface EntryBase {
  name: string;
  label: string;
}

export interface TextEntry extends EntryBase {
  kind: "text";
  /** Empty when the question is unanswered. */
  text: string;
  isCalculated: boolean;
}

export interface FileEntry extends EntryBase {
  kind: AttachmentKind;
  file: StoredFile;
}

export interface RepeatEntry extends EntryBase {
  kind: "repeat";
  rows: { id: string; entries: AnswerEntry[] }[];
}

export type AnswerEntry =
  | TextEntry
  | FileEntry
  | RepeatEntry
  | (EntryBase & { kind: "geopoint"; geopoint: Geopoint })
  | (EntryBase & { kind: "heading" });

/** Undefined for what holds no data: a hidden question, a note, or a group or calculation with no label or value. */
function buildEntry(record: ResponseRecord, path: QuestionPath): AnswerEntry | undefined {
  const { survey, formState, storedFiles } = record;
  const { type, labels } = getQuestion(survey, path.name);
  const { value, isRelevant } = getQuestionState(formState, path);
  const hasLabel = Object.values(labels).some((label) => label.trim() !== "");
  if (!isRelevant || type === "note") return undefined;
  if (!hasLabel && (type === "group" || (type === "calculate" && value === undefined))) return undefined;

  const base = { name: path.name, label: getQuestionLabel(record, path) };
  if (type === "group") return { ...base, kind: "heading" };

  const file = storedFiles[getScalarText(value)];
  if (isAttachmentType(type) && file) return { ...base, kind: type, file };

  const geopoint = geopointSchema.safeParse(value).data;
  if (geopoint) return { ...base, kind: "geopoint", geopoint };

  const rowQuestions = survey.questionsByName.get(path.name)?.rowQuestions ?? [];
  const rows = listRepeatRowIds(formState, path).map((id) => ({
    id,
    entries: listEntries(record, rowQuestions, id),
  }));
  if (rows.length > 0) return { ...base, kind: "repeat", rows };

  return { ...base, kind: "text", text: formatAnswer(record, path), isCalculated: type === "calculate" };
}

function listEntries(
  record: ResponseRecord,
  questions: CompiledSurvey["rootQuestions"],
  rowId: string | undefined,
): AnswerEntry[] {
  return questions.flatMap(({ name }) => buildEntry(record, { name, rowId }) ?? []);
}

/** What the form showed its author, in form order, after a quick capture's fix if no question holds it. */
export function listAnswerEntries(record: ResponseRecord): AnswerEntry[] {
  const { survey, response } = record;
  const entries = listEntries(record, survey.rootQuestions, undefined);
  if (!response.geometry || findFirstGeopoint(survey, response.answers)) return entries;
  return [{ kind: "geopoint", name: "", label: "Location", geopoint: response.geometry }, ...entries];
}

/** The photos that have arrived, those in repeats included. */
export function listPhotoEntries(entries: AnswerEntry[]): FileEntry[] {
  return entries.flatMap((entry) => {
    if (entry.kind === "repeat") return entry.rows.flatMap((row) => listPhotoEntries(row.entries));
    return entry.kind === "photo" && entry.file.url !== undefined ? [entry] : [];
  });
}
