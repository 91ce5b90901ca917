import { appendFile } from "node:fs/promises";
import type { Cell, DatasetColumn } from "../../datasets/dataset.ts";
import { formatCell, formatTextCell, getColumnLetters } from "./cell-xml.ts";
import { SPREADSHEET_NAMESPACE, STYLE_INDEXES, XML_DECLARATION } from "./styles.ts";

const FROZEN_HEADER_XML =
  '<sheetViews><sheetView workbookViewId="0">' +
  '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

// In characters. Excel shows a date that does not fit as ####.
const MIN_COLUMN_WIDTH = 12;
const MIN_DATETIME_COLUMN_WIDTH = 24;
const MAX_COLUMN_WIDTH = 50;
const COLUMN_PADDING = 2;

export interface SheetColumn extends Pick<DatasetColumn, "name" | "type"> {
  /** The characters that the column should fit. By default, its name's. */
  textLength?: number;
}

function formatColumn({ name, type, textLength = name.length }: SheetColumn, index: number): string {
  const minWidth = type === "datetime" ? MIN_DATETIME_COLUMN_WIDTH : MIN_COLUMN_WIDTH;
  const width = Math.min(Math.max(textLength + COLUMN_PADDING, minWidth), MAX_COLUMN_WIDTH);
  return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
}

/** One sheet's XML file. Rows stay in memory only until `flush`. */
export class Worksheet {
  /** Includes the header row. */
  rowCount = 1;
  /** Of the XML that is flushed. */
  sizeBytes = 0;
  private readonly columns: (SheetColumn & { letters: string })[];
  private pendingXml: string;

  constructor(
    readonly name: string,
    private readonly path: string,
    columns: SheetColumn[],
  ) {
    this.columns = columns.map(({ name, type }, index) => ({ name, type, letters: getColumnLetters(index) }));
    const headers = this.columns.map(({ name, letters }) =>
      formatTextCell(`${letters}1`, name, STYLE_INDEXES.header),
    );
    this.pendingXml =
      `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">${FROZEN_HEADER_XML}` +
      `<cols>${columns.map(formatColumn).join("")}</cols><sheetData><row r="1">${headers.join("")}</row>`;
  }

  addRow(cells: Cell[]): void {
    const rowNumber = String(++this.rowCount);
    const cellElements = this.columns.map(({ letters, type }, index) =>
      formatCell(letters + rowNumber, cells[index] ?? null, type),
    );
    this.pendingXml += `<row r="${rowNumber}">${cellElements.join("")}</row>`;
  }

  async flush(): Promise<void> {
    const content = Buffer.from(this.pendingXml);
    this.pendingXml = "";
    this.sizeBytes += content.length;
    await appendFile(this.path, content);
  }

  close(): Promise<void> {
    this.pendingXml += "</sheetData></worksheet>";
    return this.flush();
  }
}
