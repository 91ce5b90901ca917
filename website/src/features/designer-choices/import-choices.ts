import { MAX_CHOICE_COUNT, type Choice } from "@cairnfield/form-engine";
import type { ParsedTable } from "~/api/tables";
import { getChoices, listChoiceColumns } from "~/features/designer-logic/question-lookup";
import { formatNumber } from "~/text/quantities";
import { parseCascade, resolveParentLabels } from "./cascades";
import {
  CHOICE_LIMIT_MESSAGE,
  countSurveyChoices,
  isUsedByMultipleChoice,
  type ChoiceScope,
} from "./choice-edits";
import { createValueStem, getChoiceKey } from "./choice-values";
import {
  guessColumnRoles,
  isHeaderRow,
  isLabelHeading,
  isValueHeading,
  type ColumnRole,
  type ImportTarget,
} from "./import-columns";

const MAX_TITLE_ROW_COUNT = 10;
/** What is left of one after the server has given decimal points to the numbers that it is sure of. */
const COMMA_NUMBER_PATTERN = /^-?\d+,\d+$/;

export interface ImportSettings {
  hasHeader: boolean;
  roles: ColumnRole[];
  mode: "append" | "replace";
}

export interface ImportPlan {
  /** The whole list after the import. */
  choices: Choice[];
  importedCount: number;
  /** In the admin's words. Any fault refuses the import. */
  faults: string[];
}

export function createImportTarget({ definition, question }: ChoiceScope): ImportTarget {
  const cascadeColumns = (parseCascade(definition, question) ?? []).map(({ column }) => column);
  const columns = new Set([...cascadeColumns, ...listChoiceColumns(getChoices(definition, question))]);
  return { defaultLang: definition.defaultLang, languages: definition.languages, columns: [...columns] };
}

function countFilledCells(row: readonly string[]): number {
  return row.filter((cell) => cell !== "").length;
}

/** "Name" or "Label" below rows that are as wide can be a choice, so it takes more to be the headings. */
function isHeaderBelowTitle({ rows, rowNumbers }: ParsedTable, index: number, target: ImportTarget): boolean {
  const row = rows[index] ?? [];
  if (!isHeaderRow(row, target)) return false;
  if (rows.slice(0, index).every((titleRow) => countFilledCells(titleRow) < countFilledCells(row)))
    return true;
  const followsEmptyRow = rowNumbers[index] !== (rowNumbers[index - 1] ?? 0) + 1;
  return row.some(isLabelHeading) && (followsEmptyRow || row.some(isValueHeading));
}

/** Drops a title above the headings, which the server cannot tell from a first row of choices. */
export function removeTitleRows(table: ParsedTable, target: ImportTarget): ParsedTable {
  const { rows, rowNumbers } = table;
  const leadingRows = rows.slice(0, MAX_TITLE_ROW_COUNT + 1);
  const minCellCount = leadingRows.some((row) => countFilledCells(row) > 1) ? 2 : 1;
  const index = leadingRows.findIndex(
    (row, rowIndex) => countFilledCells(row) >= minCellCount && isHeaderBelowTitle(table, rowIndex, target),
  );
  return index > 0 ? { rows: rows.slice(index), rowNumbers: rowNumbers.slice(index) } : table;
}

export function guessImportSettings({ rows }: ParsedTable, target: ImportTarget): ImportSettings {
  const hasHeader = isHeaderRow(rows[0] ?? [], target);
  return { hasHeader, roles: guessColumnRoles(rows, hasHeader, target), mode: "append" };
}

/** `value` is "" when the row gives none. A row with only a value is labelled by it. */
function readChoice(row: readonly string[], roles: readonly ColumnRole[], defaultLang: string): Choice {
  const choice: Choice = { value: "", labels: {} };
  roles.forEach((role, index) => {
    const cell = row[index];
    if (!cell) return;
    if (role.kind === "value") choice.value = cell;
    if (role.kind === "label") choice.labels[role.language] = cell;
    if (role.kind === "property") choice.properties = { ...choice.properties, [role.name]: cell };
  });
  const defaultLabel = choice.labels[defaultLang] ?? Object.values(choice.labels)[0] ?? choice.value;
  return { ...choice, labels: { ...choice.labels, [defaultLang]: defaultLabel } };
}

function getLabelKey(choice: Choice, language: string): string {
  return getChoiceKey({ ...choice, value: choice.labels[language] ?? "" });
}

/** A label that the list or an earlier row already has gets the same value, and any other a new one. */
function fillMissingValues(choices: Choice[], currentChoices: readonly Choice[], language: string): Choice[] {
  const valuesByLabelKey = new Map(
    currentChoices.map((choice) => [getLabelKey(choice, language), choice.value]),
  );
  const reservedValues = new Set([...currentChoices, ...choices].map(({ value }) => value));
  const suffixesByStem = new Map<string, number>();
  return choices.map((choice) => {
    if (choice.value !== "") return choice;
    const labelKey = getLabelKey(choice, language);
    const knownValue = valuesByLabelKey.get(labelKey);
    if (knownValue !== undefined) return { ...choice, value: knownValue };
    // Counting on from the stem's last suffix keeps a table with many equal labels linear.
    const stem = createValueStem(choice.labels[language] ?? "");
    let value = stem;
    while (reservedValues.has(value)) {
      const suffix = (suffixesByStem.get(stem) ?? 1) + 1;
      suffixesByStem.set(stem, suffix);
      value = `${stem}_${suffix}`;
    }
    reservedValues.add(value);
    valuesByLabelKey.set(labelKey, value);
    return { ...choice, value };
  });
}

function listRowFaults(
  scope: ChoiceScope,
  choices: Choice[],
  retainedChoices: Choice[],
  rowNumbers: number[],
): string[] {
  const retainedKeys = new Set(retainedChoices.map(getChoiceKey));
  const rowNumbersByKey = new Map<string, number>();
  const isMultipleChoice = isUsedByMultipleChoice(scope);

  function findFault(choice: Choice, rowNumber: number): string | undefined {
    const { value, labels } = choice;
    const label = labels[scope.definition.defaultLang];
    if (!label) return "it has no label and no stored value.";
    if (isMultipleChoice && /\s/.test(value)) {
      return `the stored value “${value}” has a space, which a multiple choice cannot store.`;
    }
    if (COMMA_NUMBER_PATTERN.test(value)) {
      return `the stored value “${value}” can be read two ways. Use a decimal point and no thousands separator.`;
    }
    const key = getChoiceKey(choice);
    if (retainedKeys.has(key))
      return `“${label}” has the stored value “${value}”, which is already in the list.`;
    const earlierRowNumber = rowNumbersByKey.get(key);
    if (earlierRowNumber !== undefined) {
      return `“${label}” repeats the stored value “${value}” of row ${formatNumber(earlierRowNumber)}.`;
    }
    rowNumbersByKey.set(key, rowNumber);
    return undefined;
  }

  return rowNumbers.flatMap((rowNumber, index) => {
    const choice = choices[index];
    const fault = choice && findFault(choice, rowNumber);
    return fault === undefined ? [] : `Row ${formatNumber(rowNumber)}: ${fault}`;
  });
}

export function planImport(
  scope: ChoiceScope,
  table: ParsedTable,
  { hasHeader, roles, mode }: ImportSettings,
): ImportPlan {
  const { definition, question } = scope;
  const currentChoices = getChoices(definition, question);
  const headerRowCount = hasHeader ? 1 : 0;
  const rows = table.rows.slice(headerRowCount);
  const refusal = { choices: currentChoices, importedCount: rows.length };
  if (rows.length === 0) return { ...refusal, faults: ["There are no rows of choices."] };
  if (!roles.some(({ kind }) => kind === "label" || kind === "value")) {
    return { ...refusal, faults: ["Choose the column that holds the labels."] };
  }

  const rowNumbers = table.rowNumbers.slice(headerRowCount);
  const retainedChoices = mode === "append" ? currentChoices : [];
  const capacity =
    MAX_CHOICE_COUNT - (countSurveyChoices(definition) - currentChoices.length + retainedChoices.length);
  const excessRowNumber = rowNumbers[Math.max(capacity, 0)];
  if (excessRowNumber !== undefined) {
    return {
      ...refusal,
      faults: [`Row ${formatNumber(excessRowNumber)} and those after it do not fit. ${CHOICE_LIMIT_MESSAGE}`],
    };
  }

  const rowChoices = rows.map((row) => readChoice(row, roles, definition.defaultLang));
  const linkedChoices = resolveParentLabels(definition, rowChoices, parseCascade(definition, question) ?? []);
  const importedChoices = fillMissingValues(linkedChoices, currentChoices, definition.defaultLang);
  return {
    choices: [...retainedChoices, ...importedChoices],
    importedCount: rows.length,
    faults: listRowFaults(scope, importedChoices, retainedChoices, rowNumbers),
  };
}
