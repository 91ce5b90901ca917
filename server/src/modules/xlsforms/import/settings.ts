import { quoteExcerpt, type CellLocation, type IssueLog } from "./issue-log.ts";
import { checkTable, type Table } from "./sheets/table.ts";

interface Setting {
  value: string;
  location: CellLocation;
}

export interface Settings {
  title?: Setting;
  defaultLanguage?: Setting;
  /** One on each line. Keeps the languages whose columns have no text yet. */
  languages?: Setting;
  responseTitle?: Setting;
  quickCaptureName?: Setting;
  allowChoiceDuplicates?: Setting;
}

/** The server gives ids and versions, so a fault in these cells does not matter. */
const UNREAD_FIELDS = ["form_id", "version", "clean_text_values", "namespaces"];

function reportUnusedSettings(table: Table, log: IssueLog): void {
  for (const column of table.listFilledColumns()) {
    if (column.field !== undefined || column.header === "") continue;
    log.addWarning(
      table.getColumnLocation(column),
      `The setting ${quoteExcerpt(column.header)} has no effect here.`,
    );
  }
  for (const { rowNumber } of table.rows.slice(1)) {
    log.addWarning({ sheet: table.name, row: rowNumber }, "Only the first row of settings is read.");
  }
}

export function readSettings(table: Table | undefined, log: IssueLog): Settings {
  const [row] = table?.rows ?? [];
  if (!table || !row) return {};
  checkTable(table, ({ field }) => field !== undefined && !UNREAD_FIELDS.includes(field), log);
  reportUnusedSettings(table, log);

  const findSetting = (field: string): Setting | undefined => {
    const value = table.getCell(row, field);
    return value === "" ? undefined : { value, location: table.getLocation(row, field) };
  };
  const publicKey = findSetting("public_key");
  if (publicKey) {
    const effect = "Admins can read the responses without the private key.";
    log.addError(publicKey.location, "Encrypting responses with public_key is not supported.", effect);
  }
  const style = findSetting("style");
  if (style && style.value.toLowerCase() !== "pages") {
    log.addWarning(
      style.location,
      `The style ${quoteExcerpt(style.value)} has no effect: a form is shown page by page.`,
    );
  }
  return {
    title: findSetting("form_title"),
    defaultLanguage: findSetting("default_language"),
    languages: findSetting("languages"),
    responseTitle: findSetting("instance_name"),
    quickCaptureName: findSetting("quick_capture"),
    allowChoiceDuplicates: findSetting("allow_choice_duplicates"),
  };
}
