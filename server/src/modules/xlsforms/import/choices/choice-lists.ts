import { MAX_CHOICE_COUNT, type Choice, type ChoiceList } from "@cairnfield/form-engine";
import { getOrCreateValue, groupItems } from "@cairnfield/form-engine/authoring";
import { createInvalidFileError } from "../../../../imports/text-file.ts";
import { allocateUniqueName } from "../../../datasets/unique-names.ts";
import { toFileKey, type AttachedFiles } from "../attached-files.ts";
import { describeMissingColumn, findColumnByHeader } from "../data-tables.ts";
import { quoteExcerpt, type CellLocation } from "../issue-log.ts";
import type { SelectType } from "../questions/row-types.ts";
import { checkTable, type Table } from "../sheets/table.ts";
import { ChoiceReader, type ChoiceContext } from "./choice-reader.ts";

export const OTHER_VALUE = "other";

/** `cause` completes a sentence whose subject is the question. */
type ListResult = { list: ChoiceList; cause?: undefined } | { list?: undefined; cause: string };

/** A `select_*_from_file` row's `value=` and `label=` parameters. */
export interface FileColumnNames {
  value?: string;
  label?: string;
}

/** Every list of a form: those on its sheets, and those that its questions need from files or imply. */
export class ChoiceLists {
  /** Each list's first row. */
  readonly locationsByList = new Map<ChoiceList, CellLocation>();
  private readonly sheetLists: Map<string, ChoiceList>;
  private readonly externalLists: Map<string, ChoiceList>;
  private readonly fileResults = new Map<string, ListResult>();
  private readonly derivedLists = new Map<string, ChoiceList>();
  private readonly usedIds = new Set<string>();
  private choiceCount = 0;

  constructor(
    sheets: { choices?: Table; externalChoices?: Table },
    private readonly files: AttachedFiles,
    private readonly context: ChoiceContext,
  ) {
    this.sheetLists = this.readSheet(sheets.choices);
    this.externalLists = this.readSheet(sheets.externalChoices);
  }

  findList({ source, listName }: SelectType, columnNames: FileColumnNames): ListResult {
    if (source === "file") {
      const key = JSON.stringify([toFileKey(listName), columnNames]);
      return getOrCreateValue(this.fileResults, key, () => this.readFile(listName, columnNames));
    }
    const listsByName = source === "choices" ? this.sheetLists : this.externalLists;
    const list = listsByName.get(listName) ?? this.findSimilarList(listsByName, listName);
    return list
      ? { list }
      : { cause: `needs the list ${quoteExcerpt(listName)}, which is not on the ${source} sheet.` };
  }

  /** A copy, so that the list's other questions do not offer "Other". */
  getListWithOther(list: ChoiceList, location: CellLocation): ChoiceList {
    if (list.items.some(({ value }) => value === OTHER_VALUE)) return list;
    const otherChoice = this.createChoice(OTHER_VALUE, "Other");
    return this.getDerivedList(`${list.id}_or_other`, () => [...list.items, otherChoice], location);
  }

  /** One choice, with the value that ODK stores. */
  getAcknowledgeList(location: CellLocation): ChoiceList {
    return this.getDerivedList("acknowledge", () => [this.createChoice("OK", "OK")], location);
  }

  private getDerivedList(name: string, createItems: () => Choice[], location: CellLocation): ChoiceList {
    return getOrCreateValue(this.derivedLists, name, () => this.addList(name, createItems(), location));
  }

  private createChoice(value: string, label: string): Choice {
    return { value, labels: { [this.context.form.defaultLang]: label } };
  }

  private findSimilarList(listsByName: Map<string, ChoiceList>, listName: string): ChoiceList | undefined {
    const names = [...listsByName.keys()].filter((name) => name.toLowerCase() === listName.toLowerCase());
    return names.length === 1 ? listsByName.get(names[0] ?? "") : undefined;
  }

  private readSheet(table: Table | undefined): Map<string, ChoiceList> {
    const listsByName = new Map<string, ChoiceList>();
    const valueColumn = table?.findColumn("name");
    if (!table || !valueColumn) return listsByName;
    const { log } = this.context;
    checkTable(table, () => true, log);
    const labelColumns = table.columns.filter(({ field }) => field === "label");
    const reader = new ChoiceReader(table, { valueColumn, labelColumns }, this.context);

    for (const [listName, rows] of groupItems(table.rows, (row) => table.getCell(row, "list_name"))) {
      const [firstRow = table.headerRow] = rows;
      if (listName !== "") {
        listsByName.set(
          listName,
          this.addList(listName, reader.readChoices(rows), table.getLocation(firstRow, "name")),
        );
        continue;
      }
      for (const row of rows) {
        const location = table.getLocation(row, "list_name");
        const value = table.getCell(row, "name");
        if (value === "") log.addWarning(location, "The row has no list name and no name, so it is ignored.");
        else
          log.addError(
            location,
            `The choice ${quoteExcerpt(value)} has no list name.`,
            "The choice is left out.",
          );
      }
    }
    return listsByName;
  }

  private readFile(fileName: string, { value, label }: FileColumnNames): ListResult {
    const { table, cause } = this.files.readFile(fileName, [value ?? "name", label ?? "label"]);
    if (!table) return { cause };
    const valueColumn = value === undefined ? table.findColumn("name") : findColumnByHeader(table, value);
    if (!valueColumn) return { cause: describeMissingColumn(table, value ?? "name") };
    const namedLabelColumn = label === undefined ? undefined : findColumnByHeader(table, label);
    if (label !== undefined && !namedLabelColumn) return { cause: describeMissingColumn(table, label) };

    checkTable(table, () => true, this.context.log);
    const labelColumns = namedLabelColumn
      ? [namedLabelColumn]
      : table.columns.filter(({ field }) => field === "label");
    const items = new ChoiceReader(table, { valueColumn, labelColumns }, this.context).readChoices(
      table.rows,
    );
    const location = { sheet: table.name, row: table.headerRow.rowNumber + 1 };
    return { list: this.addList(fileName.replace(/\.csv$/i, ""), items, location) };
  }

  private addList(name: string, items: Choice[], location: CellLocation): ChoiceList {
    this.choiceCount += items.length;
    if (this.choiceCount > MAX_CHOICE_COUNT) {
      throw createInvalidFileError(
        `form exceeds the limit of ${MAX_CHOICE_COUNT} choices at the list ${quoteExcerpt(name)}`,
      );
    }
    const list = { id: allocateUniqueName(name, this.usedIds), items };
    this.locationsByList.set(list, location);
    return list;
  }
}
