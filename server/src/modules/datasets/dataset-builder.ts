import { listNumericQuestionNames, type CompiledSurvey } from "@cairnfield/form-engine";
import type { Dataset, DatasetTable } from "./dataset.ts";
import { PARENT_ROW_ID_COLUMN, RESPONSE_ID_COLUMN, ROW_ID_COLUMN } from "./metadata-columns.ts";
import { getLabelOrName } from "./questions.ts";
import { TableBuilder } from "./table-builder.ts";
import { allocateUniqueName } from "./unique-names.ts";

const ROOT_TABLE_NAME = "responses";
const COLUMNLESS_TYPES = ["note", "group", "repeat"];

type CompiledQuestions = CompiledSurvey["rootQuestions"];

function createTable(name: string, repeatPath: string[], parentTable?: DatasetTable): DatasetTable {
  const parentColumn = repeatPath.length === 1 ? RESPONSE_ID_COLUMN : PARENT_ROW_ID_COLUMN;
  return {
    name,
    label: name,
    repeatPath,
    keyColumnName: parentTable ? ROW_ID_COLUMN.name : RESPONSE_ID_COLUMN.name,
    parent: parentTable && { table: parentTable, columnName: parentColumn.name },
    childTablesByRepeatName: new Map(),
    questions: [],
    columns: [],
  };
}

/**
 * `surveysByVersion` is oldest first and not empty. A repeat that moves into another repeat gets a second
 * table, so each table has one parent. An unknown `requestedLanguage` gives the default language.
 */
export function buildDataset(
  surveyId: string,
  surveysByVersion: Map<number, CompiledSurvey>,
  requestedLanguage?: string,
): Dataset {
  const latestSurvey = [...surveysByVersion.values()].at(-1);
  if (!latestSurvey) throw new Error(`survey ${surveyId} has no published version`);
  const { title, defaultLang } = latestSurvey.definition;
  const languages = [...new Set([defaultLang, ...latestSurvey.definition.languages])];
  const language = languages.find((candidate) => candidate === requestedLanguage) ?? defaultLang;

  const rootTable = { ...createTable(ROOT_TABLE_NAME, []), label: title };
  const usedTableNames = new Set([ROOT_TABLE_NAME]);
  const buildersByTable = new Map<DatasetTable, TableBuilder>();

  function addQuestions(
    table: DatasetTable,
    survey: CompiledSurvey,
    questions: CompiledQuestions,
    numericNames: Set<string>,
  ): void {
    const builder = buildersByTable.get(table) ?? new TableBuilder(table.repeatPath.length);
    buildersByTable.set(table, builder);
    const answered = questions.filter(({ definition }) => !COLUMNLESS_TYPES.includes(definition.type));
    const questionNames = answered.map(({ name }) => name);
    builder.addVersion(survey, questionNames, numericNames);

    for (const { name, rowQuestions } of questions.filter(({ definition }) => definition.type === "repeat")) {
      const childTable =
        table.childTablesByRepeatName.get(name) ??
        createTable(allocateUniqueName(name, usedTableNames), [...table.repeatPath, name], table);
      childTable.label = getLabelOrName(survey, name, language);
      table.childTablesByRepeatName.set(name, childTable);
      addQuestions(childTable, survey, rowQuestions, numericNames);
    }
  }

  for (const survey of surveysByVersion.values()) {
    addQuestions(rootTable, survey, survey.rootQuestions, listNumericQuestionNames(survey));
  }
  for (const [table, builder] of buildersByTable) {
    Object.assign(table, builder.buildContent(latestSurvey, language));
  }
  const tables = [...buildersByTable.keys()];
  return { surveyId, title, language, languages, rootTable, tables, surveysByVersion };
}
