import { MAX_QUESTION_COUNT } from "@cairnfield/form-engine";
import { createInvalidFileError } from "../../../../imports/errors.ts";
import { quoteExcerpt, type IssueLog } from "../issue-log.ts";
import { DATA_FIELDS } from "../sheets/headers.ts";
import type { Table } from "../sheets/table.ts";
import type { SheetRow } from "../sheets/workbook-reader.ts";
import { isUnset, parseBoolean } from "./booleans.ts";
import { parseRowType, type RowType } from "./row-types.ts";

/** Far past what a survey allows. It bounds every walk through a row's ancestors. */
const MAX_OPEN_BLOCK_COUNT = 100;

/** A row of the survey sheet that becomes a question, a group or a repeat. */
export interface OutlineEntry {
  row: SheetRow;
  /** `other_text` is the question that `or_other` adds after its select. */
  rowType: RowType | { kind: "other_text"; selectEntry: OutlineEntry };
  parent: OutlineEntry | undefined;
  /** As the sheet spells it, which is how expressions refer to it. */
  sourceName: string;
}

function assertQuestionCount(questionCount: number): void {
  if (questionCount <= MAX_QUESTION_COUNT) return;
  throw createInvalidFileError(
    `form has ${questionCount} questions, groups and repeats, which exceeds the limit of ${MAX_QUESTION_COUNT}`,
  );
}

function assertOpenBlockCount(openBlockCount: number, { rowNumber }: SheetRow): void {
  if (openBlockCount <= MAX_OPEN_BLOCK_COUNT) return;
  throw createInvalidFileError(
    `row ${rowNumber} is inside ${MAX_OPEN_BLOCK_COUNT} groups and repeats; give each “begin” row its “end” row`,
  );
}

export function getBlockName({ rowType }: OutlineEntry): string | undefined {
  return rowType.kind === "begin" ? rowType.blockName : undefined;
}

/** Undefined for a row that holds no question, such as a comment between sections. */
function readRowType(survey: Table, row: SheetRow, log: IssueLog): RowType | undefined {
  const typeCell = survey.getCell(row, "type");
  const location = survey.getLocation(row, "type");
  if (parseBoolean(survey.getCell(row, "disabled"))) {
    log.addWarning(survey.getLocation(row, "disabled"), "The row is disabled, so it is ignored.");
    return undefined;
  }
  if (typeCell === "") {
    if (survey.getCell(row, "name") !== "")
      return { kind: "unsupported", cause: "The question has no type." };
    log.addWarning(location, "The row has no type and no name, so it is ignored.");
    return undefined;
  }
  const rowType = parseRowType(typeCell);
  if (rowType.kind !== "ignored") return rowType;
  log.addWarning(location, rowType.warning);
  return undefined;
}

function describeBlock(entry: OutlineEntry): string {
  return `${getBlockName(entry) ?? ""} ${quoteExcerpt(entry.sourceName)} of row ${entry.row.rowNumber}`;
}

function checkEndRow(
  survey: Table,
  row: SheetRow,
  blockName: string,
  block: OutlineEntry | undefined,
  log: IssueLog,
): void {
  const location = survey.getLocation(row, "type");
  const typeText = quoteExcerpt(survey.getCell(row, "type"));
  if (!block) {
    log.addError(location, `${typeText} has no “begin ${blockName}” above it.`, "The row is ignored.");
  } else if (getBlockName(block) !== blockName) {
    log.addError(
      location,
      `${typeText} does not match the ${describeBlock(block)}.`,
      "It ends here all the same.",
    );
  }
  for (const field of DATA_FIELDS.filter((candidate) => !isUnset(survey.getCell(row, candidate)))) {
    log.addWarning(
      survey.getLocation(row, field),
      "The cell has no effect on an “end” row, only on its “begin” row.",
    );
  }
}

/** Reads each row's type and nesting. Throws `invalid_file` past the limits on questions and nesting. */
export function readOutline(survey: Table, log: IssueLog): OutlineEntry[] {
  const entries: OutlineEntry[] = [];
  const openBlocks: OutlineEntry[] = [];
  for (const row of survey.rows) {
    const rowType = readRowType(survey, row, log);
    if (!rowType) continue;
    if (rowType.kind === "end") {
      checkEndRow(survey, row, rowType.blockName, openBlocks.pop(), log);
      continue;
    }
    const parent = openBlocks.at(-1);
    const entry: OutlineEntry = { row, rowType, parent, sourceName: survey.getCell(row, "name") };
    entries.push(entry);
    if (rowType.kind === "begin") openBlocks.push(entry);
    assertOpenBlockCount(openBlocks.length, row);
    if (rowType.kind === "select" && rowType.hasOtherChoice) {
      const sourceName = `${entry.sourceName}_other`;
      entries.push({
        row,
        rowType: { kind: "other_text", selectEntry: entry },
        parent,
        sourceName,
      });
    }
  }
  assertQuestionCount(entries.length);
  if (entries.length === 0)
    throw createInvalidFileError(`sheet ${quoteExcerpt(survey.name)} has no questions`);

  for (const openBlock of openBlocks) {
    const message = `The ${describeBlock(openBlock)} has no “end ${getBlockName(openBlock) ?? ""}”.`;
    log.addError(survey.getLocation(openBlock.row, "type"), message, "It ends with the form.");
  }
  return entries;
}
