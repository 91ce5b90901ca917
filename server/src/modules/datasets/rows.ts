import {
  isAttachmentType,
  type Answers,
  type AnswerValue,
  type CompiledSurvey,
  type Geopoint,
  type RepeatRow,
} from "@cairnfield/form-engine";
import type { AttachmentDeclaration } from "../attachments/schemas.ts";
import { getFileExtension } from "../attachments/media-types.ts";
import { ChoiceLabeler } from "./choice-labels.ts";
import type { Cell, Dataset, DatasetColumn, DatasetRow, DatasetTable, RowLocation } from "./dataset.ts";
import type { DatasetResponse } from "./queries.ts";

export const CHOICE_FORMATS = ["values", "labels"] as const;
export type ChoiceFormat = (typeof CHOICE_FORMATS)[number];

/** A response's own row, then the rows of its repeats, each before its children. */
type ConvertResponse = (response: DatasetResponse) => [DatasetRow, ...DatasetRow[]];

interface RowSource extends RowLocation {
  survey: CompiledSurvey;
  labeler: ChoiceLabeler | undefined;
  answers: Answers;
  repeatRowId: string | undefined;
}

/** What a file's cell holds, and the file's path in an export that includes attachments. */
export function getAttachmentPath(responseId: string, { id, mime }: AttachmentDeclaration): string {
  return `attachments/${responseId}/${id}.${getFileExtension(mime)}`;
}

// A question can be named "constructor".
function readAnswer(answers: Answers, name: string): AnswerValue | undefined {
  return Object.hasOwn(answers, name) ? answers[name] : undefined;
}

function readGeopoint(answers: Answers, name: string): Geopoint | undefined {
  const answer = readAnswer(answers, name);
  return typeof answer === "object" && !Array.isArray(answer) ? answer : undefined;
}

/** Empty unless `answer` is a repeat's. */
export function listRepeatRows(answer: AnswerValue | undefined): RepeatRow[] {
  return Array.isArray(answer) ? answer.filter((item) => typeof item === "object") : [];
}

function formatText(source: RowSource, name: string, values: string[]): string {
  const { survey, labeler, response, repeatRowId } = source;
  const type = survey.questionsByName.get(name)?.definition.type;
  if (labeler && (type === "select_one" || type === "select_multiple")) {
    return labeler.getLabel(response, name, repeatRowId, values);
  }
  const text = values.join(" ");
  if (!type || !isAttachmentType(type)) return text;
  // A declaration's id is lowercase, whereas an answer keeps the case that was sent.
  const attachment = response.attachments.find(({ id }) => id === text.toLowerCase());
  return attachment ? getAttachmentPath(response.id, attachment) : text;
}

function readAnswerCell(source: RowSource, name: string, column: DatasetColumn): Cell {
  const answer = readAnswer(source.answers, name);
  if (typeof answer === "string") return formatText(source, name, [answer]);
  if (typeof answer === "number") return column.type === "text" ? String(answer) : answer;
  if (typeof answer === "boolean") return String(answer);
  const choiceValues = Array.isArray(answer) ? answer.filter((item) => typeof item === "string") : [];
  return choiceValues.length > 0 ? formatText(source, name, choiceValues) : null;
}

function readCell(source: RowSource, column: DatasetColumn): Cell {
  switch (column.source.kind) {
    case "metadata":
      return column.source.readCell(source);
    case "answer":
      return readAnswerCell(source, column.source.question.name, column);
    case "geopoint":
      return readGeopoint(source.answers, column.source.question.name)?.[column.source.property] ?? null;
  }
}

function findRowGeometry(table: DatasetTable, source: RowSource): Geopoint | null {
  if (!table.parent) return source.response.geometry;
  for (const { name } of table.questions) {
    const geopoint = readGeopoint(source.answers, name);
    if (geopoint) return geopoint;
  }
  return null;
}

function buildRow(table: DatasetTable, source: RowSource): DatasetRow {
  const cells = table.columns.map((column) => readCell(source, column));
  return { table, rowId: source.rowId, cells, geometry: findRowGeometry(table, source) };
}

function appendChildRows(rows: DatasetRow[], table: DatasetTable, source: RowSource): void {
  for (const [repeatName, childTable] of table.childTablesByRepeatName) {
    const repeatRows = listRepeatRows(readAnswer(source.answers, repeatName));
    for (const [index, { id, answers }] of repeatRows.entries()) {
      const childSource: RowSource = {
        ...source,
        answers,
        repeatRowId: id,
        // A copy of a response keeps its rows' ids, so they are unique only within a response.
        rowId: `${source.response.id}_${id}`,
        parentRowId: source.rowId,
        rowNumber: index + 1,
      };
      rows.push(buildRow(childTable, childSource));
      appendChildRows(rows, childTable, childSource);
    }
  }
}

/** Several values are separated by a space, and several labels by a comma and a space. */
export function createResponseConverter(dataset: Dataset, choiceFormat: ChoiceFormat): ConvertResponse {
  const { rootTable, surveysByVersion, language } = dataset;
  const labelersByVersion = new Map(
    [...surveysByVersion].map(([version, survey]) => [version, new ChoiceLabeler(survey, language)]),
  );
  return (response) => {
    const { id, surveyVersion, answers } = response;
    const survey = surveysByVersion.get(surveyVersion);
    if (!survey) throw new Error(`dataset ${dataset.surveyId} lacks version ${surveyVersion}`);
    const source: RowSource = {
      response,
      survey,
      labeler: choiceFormat === "labels" ? labelersByVersion.get(surveyVersion) : undefined,
      answers,
      repeatRowId: undefined,
      rowId: id,
      parentRowId: null,
      rowNumber: 1,
    };
    const rows: ReturnType<ConvertResponse> = [buildRow(rootTable, source)];
    appendChildRows(rows, rootTable, source);
    return rows;
  };
}
