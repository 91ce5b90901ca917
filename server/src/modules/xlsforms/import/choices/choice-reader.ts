import type { Choice, LocalizedText } from "@cairnfield/form-engine";
import { groupItems } from "@cairnfield/form-engine/authoring";
import { quoteExcerpt, type CellLocation, type IssueLog } from "../issue-log.ts";
import { isMediaHeader } from "../sheets/headers.ts";
import type { Column, Table } from "../sheets/table.ts";
import type { SheetRow } from "../sheets/workbook-reader.ts";
import type { FormLanguages } from "../text/languages.ts";
import { createTextReader, type TextReader } from "../text/text-reader.ts";

/** Marks a property whose own name would be read as another column, such as "label". */
export const PROPERTY_PREFIX = "property::";

export interface ChoiceContext {
  form: FormLanguages;
  /** The bare words of every choice filter, which give the properties their letter case. */
  filterWords: Set<string>;
  /** The setting `allow_choice_duplicates`: rows that share a name are synonyms, and not a mistake. */
  allowsSynonyms: boolean;
  log: IssueLog;
}

interface ChoiceColumns {
  valueColumn: Column;
  labelColumns: Column[];
}

export interface RowChoice {
  choice: Choice;
  row: SheetRow;
}

function joinLabels(rowChoices: RowChoice[]): LocalizedText {
  const entries = rowChoices.flatMap(({ choice }) => Object.entries(choice.labels));
  return Object.fromEntries(
    Array.from(
      groupItems(entries, ([language]) => language),
      ([language, languageEntries]) => [
        language,
        [...new Set(languageEntries.map(([, label]) => label))].join(" / "),
      ],
    ),
  );
}

function getPropertyName(header: string, headers: string[], filterWords: Set<string>): string {
  if (header.startsWith(PROPERTY_PREFIX)) return header.slice(PROPERTY_PREFIX.length);
  if (filterWords.has(header)) return header;
  const word = [...filterWords].find((candidate) => candidate.toLowerCase() === header.toLowerCase());
  return word === undefined || headers.includes(word) ? header : word;
}

/** Every further column is a property. The value's and labels' own columns are too, when a filter reads them. */
function listProperties(
  table: Table,
  ownColumns: Column[],
  { filterWords, log }: ChoiceContext,
): [string, Column][] {
  const headers = table.columns.map(({ header }) => header);
  const columnsByName = new Map<string, Column>();
  for (const column of table.listFilledColumns()) {
    const name = getPropertyName(column.header, headers, filterWords);
    const isFiltered = filterWords.has(name) && name !== "name";
    if (name === "" || columnsByName.has(name)) continue;
    if (isMediaHeader(column.header) && !isFiltered) {
      log.addWarning(
        table.getColumnLocation(column),
        "Pictures, sound and video are not shown with choices, so this column is ignored.",
      );
    } else if (isFiltered || (column.field === undefined && !ownColumns.includes(column))) {
      columnsByName.set(name, column);
    }
  }
  return [...columnsByName];
}

/** Turns a table's rows into choices. */
export class ChoiceReader {
  private readonly readLabels: TextReader;
  private readonly properties: [string, Column][];
  private readonly valueColumn: Column;

  constructor(
    private readonly table: Table,
    { valueColumn, labelColumns }: ChoiceColumns,
    private readonly context: ChoiceContext,
  ) {
    this.valueColumn = valueColumn;
    this.readLabels = createTextReader(table, labelColumns, context.form, context.log);
    this.properties = listProperties(table, [valueColumn, ...labelColumns], context);
  }

  /** `rows` are those of one list. */
  readChoices(rows: SheetRow[]): RowChoice[] {
    const rowChoices = rows.flatMap((row) => {
      const choice = this.readChoice(row);
      return choice ? { choice, row } : [];
    });
    const groups = groupItems(rowChoices, ({ choice }) => this.getChoiceKey(choice));
    return [...groups.values()].flatMap(([first, ...duplicates]) => {
      if (!first) return [];
      return duplicates.length === 0 ? first : { ...first, choice: this.mergeDuplicates(first, duplicates) };
    });
  }

  /** A cascade may repeat a value under different properties, provided that a filter reads them. */
  private getChoiceKey({ value, properties = {} }: Choice): string {
    const { allowsSynonyms, filterWords } = this.context;
    const keyProperties = Object.entries(properties).filter(
      ([name]) => allowsSynonyms || filterWords.has(name),
    );
    return JSON.stringify([value, keyProperties]);
  }

  private readChoice(row: SheetRow): Choice | undefined {
    const value = row.cells[this.valueColumn.index] ?? "";
    const labels = this.readLabels(row);
    if (value === "") {
      const message = `The choice ${quoteExcerpt(Object.values(labels)[0] ?? "")} has no name.`;
      this.context.log.addError(this.getLocation(row), message, "The choice is left out.");
      return undefined;
    }
    if (!Object.hasOwn(labels, this.context.form.defaultLang)) {
      const message = `The choice has no label in ${quoteExcerpt(this.context.form.defaultLang)}, so its name is shown.`;
      this.context.log.addWarning(this.getLocation(row), message);
    }
    const entries = this.properties.flatMap(([name, { index }]) =>
      row.cells[index] ? [[name, row.cells[index]] as const] : [],
    );
    return entries.length === 0
      ? { value, labels }
      : { value, labels, properties: Object.fromEntries(entries) };
  }

  private mergeDuplicates(first: RowChoice, duplicates: RowChoice[]): Choice {
    const { log, allowsSynonyms } = this.context;
    for (const { choice, row } of duplicates) {
      if (allowsSynonyms || JSON.stringify(choice.labels) === JSON.stringify(first.choice.labels)) {
        log.addWarning(
          this.getLocation(row),
          "An earlier row of the list has this name, so the two are one choice.",
        );
      } else {
        const message = `Row ${first.row.rowNumber} also has the name ${quoteExcerpt(choice.value)}, so answers could not tell the two choices apart.`;
        log.addError(this.getLocation(row), message, "The later choice is left out.");
      }
    }
    return allowsSynonyms ? { ...first.choice, labels: joinLabels([first, ...duplicates]) } : first.choice;
  }

  private getLocation({ rowNumber }: SheetRow): CellLocation {
    return { sheet: this.table.name, row: rowNumber, column: this.valueColumn.header };
  }
}
