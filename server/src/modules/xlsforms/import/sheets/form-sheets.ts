import { createInvalidFileError } from "../../../../imports/errors.ts";
import { quoteExcerpt, type IssueLog } from "../issue-log.ts";
import { findSimilarWord } from "../similar-words.ts";
import {
  CHOICES_FORMAT,
  DATA_FIELDS,
  isMediaHeader,
  SETTINGS_FORMAT,
  SURVEY_FORMAT,
  toLookupKey,
  type SheetFormat,
} from "./headers.ts";
import { checkTable, findTable, type Column, type Table } from "./table.ts";
import type { Sheet } from "./workbook-reader.ts";

export interface FormSheets {
  survey: Table;
  choices?: Table;
  externalChoices?: Table;
  settings?: Table;
  /** Sheets that stand for a CSV file, by the file's name. */
  dataSheets: Sheet[];
}

/** A sheet named like a CSV file, or with that name alone in its first row, holds the file's table. */
function findDataSheet(sheet: Sheet): Sheet | undefined {
  const [title = "", ...otherCells] = sheet.rows[0]?.cells ?? [];
  if (/\.csv$/i.test(sheet.name)) return sheet;
  return /\.csv$/i.test(title) && otherCells.length === 0
    ? { name: title, rows: sheet.rows.slice(1) }
    : undefined;
}

function describeHeader({ requiredFields }: SheetFormat): string {
  return (requiredFields.length > 0 ? requiredFields : ["form_title"]).map(quoteExcerpt).join(" and ");
}

function readOptionalTable(sheet: Sheet | undefined, format: SheetFormat, log: IssueLog): Table | undefined {
  const [firstRow] = sheet?.rows ?? [];
  if (!sheet || !firstRow) return undefined;
  const table = findTable(sheet, format);
  const location = { sheet: sheet.name, row: firstRow.rowNumber };
  // Each question that needs a list from an unreadable sheet has an error of its own.
  if (!table)
    log.addWarning(location, `The sheet has no header row with ${describeHeader(format)}, so it is ignored.`);
  return table;
}

function reportUnknownSurveyColumn(survey: Table, column: Column, log: IssueLog): void {
  const location = survey.getColumnLocation(column);
  const [fieldText = ""] = column.header.replace(/^bind\s*:+/i, "").split(":");
  const similarField = findSimilarWord(fieldText.trim().replaceAll(" ", "_"), DATA_FIELDS);
  if (isMediaHeader(column.header)) {
    log.addWarning(
      location,
      "Pictures, sound and video are not shown with questions, so this column is ignored.",
    );
  } else if (similarField) {
    const message = `The column ${quoteExcerpt(column.header)} is unknown. If it means ${quoteExcerpt(similarField)}, rename it.`;
    log.addError(location, message, "The column is ignored.");
  } else {
    log.addWarning(
      location,
      `The column ${quoteExcerpt(column.header)} has no effect here, so it is ignored.`,
    );
  }
}

function readSurveyTable(sheet: Sheet | undefined, sheets: Sheet[], log: IssueLog): Table {
  if (!sheet) {
    const sheetNames = sheets.map(({ name }) => quoteExcerpt(name)).join(", ");
    throw createInvalidFileError(
      `workbook is not an XLSForm: it has no sheet named “survey”, only ${sheetNames}`,
    );
  }
  const survey = findTable(sheet, SURVEY_FORMAT);
  if (!survey) {
    throw createInvalidFileError(
      `sheet ${quoteExcerpt(sheet.name)} has no header row with ${describeHeader(SURVEY_FORMAT)}`,
    );
  }
  checkTable(survey, ({ field }) => field !== undefined, log);
  for (const column of survey.listFilledColumns()) {
    if (column.field === undefined && column.header !== "") reportUnknownSurveyColumn(survey, column, log);
  }
  return survey;
}

function reportUnusedSheet({ name, rows }: Sheet, log: IssueLog): void {
  const [firstRow, secondRow] = rows;
  if (toLookupKey(name) === "entities" && secondRow) {
    const message = "The entities sheet is not supported: responses cannot create or update an entity list.";
    log.addError({ sheet: name, row: secondRow.rowNumber }, message, "The sheet is ignored.");
  } else if (firstRow) {
    log.addWarning(
      { sheet: name, row: firstRow.rowNumber },
      "The sheet is not part of an XLSForm, so it is ignored.",
    );
  }
}

/** Throws `invalid_file` when the workbook has no survey sheet. */
export function readFormSheets(sheets: Sheet[], log: IssueLog): FormSheets {
  const unusedSheets = new Set(sheets);
  function takeSheet(namePattern: RegExp): Sheet | undefined {
    const sheet = sheets.find(({ name }) => namePattern.test(toLookupKey(name)));
    if (sheet) unusedSheets.delete(sheet);
    return sheet;
  }

  // A workbook's only sheet is the survey, whatever its name.
  const survey = readSurveyTable(takeSheet(sheets.length === 1 ? /^/ : /^surveys?$/), sheets, log);
  const choices = readOptionalTable(takeSheet(/^choices?$/), CHOICES_FORMAT, log);
  const externalChoices = readOptionalTable(takeSheet(/^externalchoices?$/), CHOICES_FORMAT, log);
  const settings = readOptionalTable(takeSheet(/^settings?$/), SETTINGS_FORMAT, log);
  const dataSheets: Sheet[] = [];
  for (const sheet of unusedSheets) {
    const dataSheet = findDataSheet(sheet);
    if (dataSheet) dataSheets.push(dataSheet);
    else reportUnusedSheet(sheet, log);
  }
  return { survey, choices, externalChoices, settings, dataSheets };
}
