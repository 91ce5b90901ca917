import { isAttachmentType } from "@cairnfield/form-engine";
import type { Schemas } from "~/api/client";
import type { DatasetQuestion } from "~/api/datasets";

export const AUTHOR_COLUMN_NAME = "submitted_by";
const RECEIVED_COLUMN_NAME = "received_at";
export const MAX_COLUMN_COUNT = 50;
const DEFAULT_QUESTION_COUNT = 4;

export type TableColumn = Schemas["DatasetColumn"] & {
  question: DatasetQuestion | undefined;
};

/** The columns that can be shown or hidden: the answers, then what describes the response. */
export function listOptionalColumns({ columns, questions }: Schemas["DatasetTable"]): TableColumn[] {
  const questionsByName = new Map<string | null, DatasetQuestion>(
    questions.map((question) => [question.name, question]),
  );
  const tableColumns = columns
    .filter(({ name }) => name !== RECEIVED_COLUMN_NAME)
    .map((column) => ({ ...column, question: questionsByName.get(column.questionName) }));
  return [
    ...tableColumns.filter(({ question }) => question),
    ...tableColumns.filter(({ question }) => !question),
  ];
}

function isReadableInCell({ type, isInLatestVersion }: DatasetQuestion): boolean {
  return isInLatestVersion && type !== "geopoint" && !isAttachmentType(type);
}

/** The first few answers that read well as text, the question that colours the map, and the author. */
export function listDefaultColumnNames(
  columns: TableColumn[],
  colorQuestionName: string | undefined,
): string[] {
  const readableColumns = columns.filter(({ question }) => question && isReadableInCell(question));
  const answerColumns = readableColumns.filter(
    ({ questionName }, index) => index < DEFAULT_QUESTION_COUNT || questionName === colorQuestionName,
  );
  return [...answerColumns.map(({ name }) => name), AUTHOR_COLUMN_NAME];
}

export function isNumericColumn({ type }: TableColumn): boolean {
  return type === "integer" || type === "decimal";
}
