import type { Choice } from "@cairnfield/form-engine";
import { quote, type CellLocation, type IssueLog } from "../issue-log.ts";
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
  log: IssueLog;
}

export interface ChoiceColumns {
  valueColumn: Column;
  labelColumns: Column[];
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
  readChoices(rows: SheetRow[]): Choice[] {
    const earlierByIdentity = new Map<string, { choice: Choice; row: SheetRow }>();
    for (const row of rows) {
      const choice = this.readChoice(row);
      if (!choice) continue;
      // A cascade may repeat a value under different properties.
      const identity = JSON.stringify([choice.value, choice.properties]);
      const earlier = earlierByIdentity.get(identity);
      if (earlier) this.reportDuplicate(choice, row, earlier);
      else earlierByIdentity.set(identity, { choice, row });
    }
    return Array.from(earlierByIdentity.values(), ({ choice }) => choice);
  }

  private readChoice(row: SheetRow): Choice | undefined {
    const value = row.cells[this.valueColumn.index] ?? "";
    const labels = this.readLabels(row);
    if (value === "") {
      const message = `The choice ${quote(Object.values(labels)[0] ?? "")} has no name.`;
      this.context.log.addError(this.getLocation(row), message, "The choice is left out.");
      return undefined;
    }
    if (!Object.hasOwn(labels, this.context.form.defaultLang)) {
      const message = `The choice has no label in ${quote(this.context.form.defaultLang)}, so its name is shown.`;
      this.context.log.addWarning(this.getLocation(row), message);
    }
    const entries = this.properties.flatMap(([name, { index }]) =>
      row.cells[index] ? [[name, row.cells[index]] as const] : [],
    );
    return entries.length === 0
      ? { value, labels }
      : { value, labels, properties: Object.fromEntries(entries) };
  }

  private reportDuplicate(choice: Choice, row: SheetRow, earlier: { choice: Choice; row: SheetRow }): void {
    const { log } = this.context;
    if (JSON.stringify(choice.labels) === JSON.stringify(earlier.choice.labels)) {
      log.addWarning(
        this.getLocation(row),
        "The choice repeats an earlier row of its list, so it is offered once.",
      );
      return;
    }
    const message = `Row ${earlier.row.rowNumber} also has the name ${quote(choice.value)}, so answers could not tell the two choices apart.`;
    log.addError(this.getLocation(row), message, "The later choice is left out.");
  }

  private getLocation({ rowNumber }: SheetRow): CellLocation {
    return { sheet: this.table.name, row: rowNumber, column: this.valueColumn.header };
  }
}
