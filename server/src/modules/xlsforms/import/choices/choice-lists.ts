import { MAX_CHOICE_COUNT, type Choice, type ChoiceList } from "@cairnfield/form-engine";
import { getOrCreateValue, groupItems } from "@cairnfield/form-engine/authoring";
import { createInvalidFileError } from "../../../../imports/errors.ts";
import { allocateUniqueName } from "../../../datasets/unique-names.ts";
import { removeCsvExtension, toFileKey, type AttachedFiles } from "../attached-files.ts";
import { quoteExcerpt, type CellLocation } from "../issue-log.ts";
import { normalizeSpacing, type SelectType } from "../questions/row-types.ts";
import { CHOICE_FILE_FORMAT } from "../sheets/headers.ts";
import { checkTable, describeMissingColumn, findColumnByHeader, type Table } from "../sheets/table.ts";
import { ChoiceReader, type ChoiceContext, type RowChoice } from "./choice-reader.ts";

export const OTHER_VALUE = "other";

/** `cause` completes a sentence whose subject is the question. */
type ListResult = { list: ChoiceList; cause?: undefined } | { list?: undefined; cause: string };

/** A `select_*_from_file` row's `value=` and `label=` parameters. */
interface FileColumnNames {
  value?: string;
  label?: string;
}

/** A sheet's lists by their exact name, grouped under the name's `toListKey`. */
type SheetLists = Map<string, Map<string, ChoiceList>>;

function toListKey(listName: string): string {
  return normalizeSpacing(listName).toLowerCase();
}

/** Accepts another letter case or spacing, unless two lists differ only in that. */
function findSheetList(sheetLists: SheetLists, listName: string): ChoiceList | undefined {
  const listsByName = sheetLists.get(toListKey(listName));
  return listsByName?.size === 1 ? [...listsByName.values()][0] : listsByName?.get(listName);
}

/** Every list of a form: those on its sheets, and those that its questions need from files or imply. */
export class ChoiceLists {
  readonly lists: ChoiceList[] = [];
  /** Of the choices that come from a row. */
  readonly locationsByChoice = new Map<Choice, CellLocation>();
  private readonly sheetLists: SheetLists;
  private readonly externalLists: SheetLists;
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
    const list = findSheetList(source === "choices" ? this.sheetLists : this.externalLists, listName);
    return list
      ? { list }
      : { cause: `needs the list ${quoteExcerpt(listName)}, which is not on the ${source} sheet.` };
  }

  /** A copy, so that the list's other questions do not offer "Other". */
  getListWithOther(list: ChoiceList): ChoiceList {
    if (list.items.some(({ value }) => value === OTHER_VALUE)) return list;
    const otherChoice = this.createChoice(OTHER_VALUE, "Other");
    return this.getDerivedList(`${list.id}_or_other`, () => [...list.items, otherChoice]);
  }

  /** One choice, with the value that ODK stores. */
  getAcknowledgeList(): ChoiceList {
    return this.getDerivedList("acknowledge", () => [this.createChoice("OK", "OK")]);
  }

  private getDerivedList(name: string, createItems: () => Choice[]): ChoiceList {
    return getOrCreateValue(this.derivedLists, name, () => this.addList(name, createItems()));
  }

  private createChoice(value: string, label: string): Choice {
    return { value, labels: { [this.context.form.defaultLang]: label } };
  }

  private readSheet(table: Table | undefined): SheetLists {
    const sheetLists: SheetLists = new Map();
    const valueColumn = table?.findColumn("name");
    if (!table || !valueColumn) return sheetLists;
    const { log } = this.context;
    checkTable(table, () => true, log);
    const labelColumns = table.columns.filter(({ field }) => field === "label");
    const reader = new ChoiceReader(table, { valueColumn, labelColumns }, this.context);

    for (const [listName, rows] of groupItems(table.rows, (row) => table.getCell(row, "list_name"))) {
      if (listName !== "") {
        const list = this.addTableList(listName, table, reader.readChoices(rows));
        getOrCreateValue(sheetLists, toListKey(listName), () => new Map()).set(listName, list);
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
    return sheetLists;
  }

  private readFile(fileName: string, { value, label }: FileColumnNames): ListResult {
    const { table, cause } = this.files.readFile(
      fileName,
      [value ?? "name", label ?? "label"],
      CHOICE_FILE_FORMAT,
    );
    if (!table) return { cause };
    const valueColumn = value === undefined ? table.findColumn("name") : findColumnByHeader(table, value);
    if (!valueColumn) return { cause: describeMissingColumn(table, value ?? "name") };
    const namedLabelColumn = label === undefined ? undefined : findColumnByHeader(table, label);
    if (label !== undefined && !namedLabelColumn) return { cause: describeMissingColumn(table, label) };

    checkTable(table, () => true, this.context.log);
    const labelColumns = namedLabelColumn
      ? [namedLabelColumn]
      : table.columns.filter(({ field }) => field === "label");
    const reader = new ChoiceReader(table, { valueColumn, labelColumns }, this.context);
    return { list: this.addTableList(removeCsvExtension(fileName), table, reader.readChoices(table.rows)) };
  }

  private addTableList(name: string, table: Table, rowChoices: RowChoice[]): ChoiceList {
    for (const { choice, row } of rowChoices)
      this.locationsByChoice.set(choice, table.getLocation(row, "label"));
    return this.addList(
      name,
      rowChoices.map(({ choice }) => choice),
    );
  }

  private addList(name: string, items: Choice[]): ChoiceList {
    this.choiceCount += items.length;
    if (this.choiceCount > MAX_CHOICE_COUNT) {
      throw createInvalidFileError(
        `form exceeds the limit of ${MAX_CHOICE_COUNT} choices at the list ${quoteExcerpt(name)}`,
      );
    }
    const list = { id: allocateUniqueName(name, this.usedIds), items };
    this.lists.push(list);
    return list;
  }
}
