import { parse } from "node:path";
import { createInvalidFileError } from "../../../imports/errors.ts";
import type { NamedFile } from "../../../imports/named-file.ts";
import type { XlsformConversion } from "../schemas.ts";
import { AttachedFiles } from "./attached-files.ts";
import { listFilterWords } from "./choices/choice-filters.ts";
import { ChoiceLists } from "./choices/choice-lists.ts";
import { DataTables } from "./data-tables.ts";
import { buildDefinition } from "./definition-builder.ts";
import { ReferenceResolver } from "./expressions/reference-resolver.ts";
import { IssueLog, quoteExcerpt } from "./issue-log.ts";
import { parseBoolean } from "./questions/booleans.ts";
import { hoistConditionInputs } from "./questions/dependencies.ts";
import { QuestionNames } from "./questions/names.ts";
import { readOutline, type OutlineEntry } from "./questions/outline.ts";
import { buildQuestionDrafts, type QuestionContext } from "./questions/question-builder.ts";
import { readSettings } from "./settings.ts";
import { readFormSheets } from "./sheets/form-sheets.ts";
import { CHOICES_FORMAT } from "./sheets/headers.ts";
import type { Table } from "./sheets/table.ts";
import { readWorkbook } from "./sheets/workbook-reader.ts";
import { readLanguages } from "./text/languages.ts";

const WORKBOOK_NAME_PATTERN = /\.(?:xls[xmb]?|ods)$/i;
/** ODK's file form of the `external_choices` sheet. */
const ITEMSETS_FILE_NAME = "itemsets.csv";

/** A lone file is the workbook whatever its name, unless it is named as a CSV file. */
function findWorkbook(files: NamedFile[]): NamedFile {
  const [workbook, otherWorkbook] = files.filter(
    ({ name }) => WORKBOOK_NAME_PATTERN.test(name) || (files.length === 1 && !/\.csv$/i.test(name)),
  );
  if (!workbook) throw createInvalidFileError("no file is a workbook; add the form’s .xlsx or .xls file");
  if (otherWorkbook) {
    throw createInvalidFileError(
      `${quoteExcerpt(workbook.name)} and ${quoteExcerpt(otherWorkbook.name)} are both workbooks; import one at a time`,
    );
  }
  return workbook;
}

function readItemsets(entries: OutlineEntry[], files: AttachedFiles, log: IssueLog): Table | undefined {
  const isNeeded = entries.some(
    ({ rowType }) => rowType.kind === "select" && rowType.source === "external_choices",
  );
  if (!isNeeded || !files.hasFile(ITEMSETS_FILE_NAME)) return undefined;
  const { table, cause } = files.readFile(ITEMSETS_FILE_NAME, CHOICES_FORMAT.requiredFields, CHOICES_FORMAT);
  if (!table)
    log.addError({ sheet: ITEMSETS_FILE_NAME, row: 1 }, `The form ${cause}`, "Its lists are left out.");
  return table;
}

/**
 * Converts a workbook and the CSV files that it refers to. Throws `invalid_file` when the workbook is not a
 * readable XLSForm within the limits. CPU-bound: call it in a worker process.
 */
export async function convertXlsform(files: NamedFile[]): Promise<XlsformConversion> {
  const workbook = findWorkbook(files);
  const log = new IssueLog();
  const sheets = readFormSheets(await readWorkbook(workbook.content), log);
  const { survey } = sheets;
  const entries = readOutline(survey, log);
  const settings = readSettings(sheets.settings, log);
  const attachedFiles = new AttachedFiles(
    files.filter((file) => file !== workbook),
    sheets.dataSheets,
  );
  sheets.externalChoices ??= readItemsets(entries, attachedFiles, log);

  const choiceTables = [sheets.choices, sheets.externalChoices].filter((table) => table !== undefined);
  const form = readLanguages(survey, choiceTables, settings, log);
  const names = new QuestionNames(entries, survey, log);
  const context: QuestionContext = {
    survey,
    form,
    names,
    log,
    resolver: new ReferenceResolver(entries, names),
    dataTables: new DataTables(attachedFiles),
    choiceLists: new ChoiceLists(sheets, attachedFiles, {
      form,
      log,
      filterWords: listFilterWords(survey),
      allowsSynonyms: parseBoolean(settings.allowChoiceDuplicates?.value ?? "") ?? false,
    }),
  };
  const drafts = hoistConditionInputs(buildQuestionDrafts(entries, context));
  const title = settings.title?.value ?? (parse(workbook.name).name.trim() || survey.name);
  const definition = buildDefinition(title, drafts, settings, context);
  for (const draft of drafts) draft.reportErrors();
  attachedFiles.reportUnusedFiles(log);

  return {
    definition,
    issues: log.listIssues(),
    omittedQuestionNames: drafts.filter((draft) => draft.isOmitted()).map(({ question }) => question.name),
    missingFileNames: [...attachedFiles.missingFileNames],
  };
}
