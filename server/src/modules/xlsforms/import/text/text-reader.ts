import { isSameLanguage, type LocalizedText } from "@cairnfield/form-engine";
import { quoteExcerpt, type IssueLog } from "../issue-log.ts";
import type { Column, Table } from "../sheets/table.ts";
import type { SheetRow } from "../sheets/workbook-reader.ts";
import { findLanguage, type FormLanguages } from "./languages.ts";
import { convertMarkup, hasUnsupportedMarkup } from "./markup.ts";

export type TextReader = (row: SheetRow) => LocalizedText;

interface TextSource {
  column: Column;
  language: string;
}

/** A column that names its language comes first, and so wins over a plain one. */
function listSources(table: Table, columns: Column[], form: FormLanguages, log: IssueLog): TextSource[] {
  const sources = columns.flatMap((column) => {
    const language =
      column.language === undefined ? form.defaultLang : findLanguage(form.languages, column.language);
    if (language !== undefined) return { column, language };
    if (column.filledRowNumbers.length > 0)
      log.addWarning(
        table.getColumnLocation(column),
        "The form does not have this language, so the column is ignored.",
      );
    return [];
  });
  return sources.toSorted(
    (first, second) =>
      Number(first.column.language === undefined) - Number(second.column.language === undefined),
  );
}

/**
 * Gives labels to a language that has no column on this sheet: from a column that spells the language
 * differently, or, for the default language, which has no fallback, from the first column.
 */
function listSubstitutes(
  table: Table,
  columns: Column[],
  sources: TextSource[],
  form: FormLanguages,
  log: IssueLog,
): TextSource[] {
  const filledColumns = columns.filter(({ filledRowNumbers }) => filledRowNumbers.length > 0);
  return form.languages.flatMap((language) => {
    if (sources.some((source) => source.language === language)) return [];
    const column =
      filledColumns.find((candidate) => isSameLanguage(candidate.language ?? "", language)) ??
      (language === form.defaultLang ? filledColumns[0] : undefined);
    if (!column) return [];
    const message = `The sheet has no labels in ${quoteExcerpt(language)}, so ${quoteExcerpt(column.header)} is used for it.`;
    log.addWarning({ ...table.getColumnLocation(column), row: table.headerRow.rowNumber }, message);
    return { column, language };
  });
}

/** Reads one text, such as the label, from `columns`, which hold it in each language. */
export function createTextReader(
  table: Table,
  columns: Column[],
  form: FormLanguages,
  log: IssueLog,
): TextReader {
  const sources = listSources(table, columns, form, log);
  if (columns[0]?.field === "label") sources.push(...listSubstitutes(table, columns, sources, form, log));

  return ({ rowNumber, cells, displayTexts }) => {
    const texts = new Map<string, string>();
    for (const { column, language } of sources) {
      const source = displayTexts?.get(column.index) ?? cells[column.index];
      if (!source) continue;
      const location = { sheet: table.name, row: rowNumber, column: column.header };
      const text = convertMarkup(source);
      if (hasUnsupportedMarkup(source)) {
        log.addWarning(location, "Text keeps bold, italics and line breaks. Other formatting is removed.");
      }
      if (text !== "" && !texts.has(language)) texts.set(language, text);
      else if (text !== "" && texts.get(language) !== text)
        log.addWarning(
          location,
          `Another column has the text in ${quoteExcerpt(language)}, so this one is ignored.`,
        );
    }
    return Object.fromEntries(texts);
  };
}
