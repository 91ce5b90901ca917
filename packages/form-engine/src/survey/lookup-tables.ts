import type { Choice, ChoiceList, DataTable } from "../definition/schema.ts";
import { getOwnValue } from "../utils/collections.ts";
import { createColumnIndex, type ColumnIndex } from "../utils/column-index.ts";
import {
  getCompiledQuestion,
  type CompiledQuestion,
  type CompiledSurvey,
  type SurveySymbols,
} from "./compiled-survey.ts";

/** XLSForm's name for a choice's `value`. */
const CHOICE_VALUE_COLUMN = "name";

export function getChoiceCell(choice: Choice, column: string): string {
  return column === CHOICE_VALUE_COLUMN ? choice.value : (getOwnValue(choice.properties, column) ?? "");
}

export function indexChoiceList({ items }: ChoiceList): ColumnIndex<Choice> {
  return createColumnIndex({
    rows: items,
    listColumns: () => [
      CHOICE_VALUE_COLUMN,
      ...items.flatMap((choice) => Object.keys(choice.properties ?? {})),
    ],
    getCell: getChoiceCell,
  });
}

export function indexDataTable({ columns, rows }: DataTable): ColumnIndex<string[]> {
  const indexesByColumn = new Map(columns.map((column, index) => [column, index]));
  return createColumnIndex({
    rows,
    listColumns: () => columns,
    getCell: (row, column) => row[indexesByColumn.get(column) ?? -1] ?? "",
  });
}

/** ODK accepts an attached file's name with or without its ".csv". */
export function findDataTable(
  { dataTablesById }: SurveySymbols,
  name: string,
): ColumnIndex<string[]> | undefined {
  return dataTablesById.get(name) ?? dataTablesById.get(name.replace(/\.csv$/, ""));
}

export function findChoiceList(
  survey: SurveySymbols,
  question: CompiledQuestion,
): ColumnIndex<Choice> | undefined {
  const { choiceListId } = question.definition;
  return choiceListId === undefined ? undefined : survey.choiceListsById.get(choiceListId);
}

/** A cascading list may repeat a value under different properties, so there can be several. */
export function findChoicesByValue(
  survey: SurveySymbols,
  question: CompiledQuestion,
  value: string,
): readonly Choice[] {
  return findChoiceList(survey, question)?.findRows(CHOICE_VALUE_COLUMN, value) ?? [];
}

/** Returns the first choice with that value in constant time, ignoring the choice filter. */
export function findChoice(survey: CompiledSurvey, questionName: string, value: string): Choice | undefined {
  return findChoicesByValue(survey, getCompiledQuestion(survey, questionName), value)[0];
}
