import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import escapeHtml from "escape-html";
import { allocateCaseInsensitiveName } from "../file-names.ts";
import { generateZip, listDirectoryEntries } from "../zip/zip-archive.ts";
import { MAX_SHEET_NAME_LENGTH } from "./limits.ts";
import { SPREADSHEET_NAMESPACE, STYLES_XML, XML_DECLARATION } from "./styles.ts";
import { Worksheet, type SheetColumn } from "./worksheet.ts";

const RESERVED_SHEET_NAME = "history";
const PACKAGE_NAMESPACE = "http://schemas.openxmlformats.org/package/2006";
const RELATIONSHIP_NAMESPACE = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const MIME_PREFIX = "application/vnd.openxmlformats-officedocument.spreadsheetml";

/** `type` names both the part's relationship and its media type. */
interface Part {
  type: string;
  path: string;
}

function getSheetPath(sheetIndex: number): string {
  return `worksheets/sheet${sheetIndex + 1}.xml`;
}

/** The part at index N has the id `rId(N+1)`. */
function formatRelationships(parts: Part[]): string {
  const elements = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${elements.join("")}</Relationships>`;
}

function formatContentTypes(parts: Part[]): string {
  const overrides = [{ type: "sheet.main", path: "workbook.xml" }, ...parts].map(
    ({ type, path }) => `<Override PartName="/xl/${path}" ContentType="${MIME_PREFIX}.${type}+xml"/>`,
  );
  return (
    `${XML_DECLARATION}<Types xmlns="${PACKAGE_NAMESPACE}/content-types">` +
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
    `<Default Extension="xml" ContentType="application/xml"/>${overrides.join("")}</Types>`
  );
}

function formatWorkbook(sheets: Worksheet[]): string {
  const elements = sheets.map(
    ({ name }, index) => `<sheet name="${escapeHtml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return (
    `${XML_DECLARATION}<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">` +
    `<bookViews><workbookView/></bookViews><sheets>${elements.join("")}</sheets></workbook>`
  );
}

/** A workbook whose parts are files in a scratch directory until `save` packs them. */
export class Workbook {
  private readonly sheets: Worksheet[] = [];
  private readonly usedSheetNames = new Set([RESERVED_SHEET_NAME]);
  private readonly partDirectory: string;

  private constructor(private readonly scratchDirectory: string) {
    this.partDirectory = join(scratchDirectory, "workbook");
  }

  static async create(scratchDirectory: string): Promise<Workbook> {
    const workbook = new Workbook(scratchDirectory);
    await mkdir(join(workbook.partDirectory, "xl", "worksheets"), { recursive: true });
    return workbook;
  }

  /** The sheet's `name` is the nearest to `preferredName` that Excel allows. */
  addSheet(preferredName: string, columns: SheetColumn[]): Worksheet {
    const legalName = preferredName.replace(/[[\]:*?/\\']/g, "_");
    const name = allocateCaseInsensitiveName(legalName, this.usedSheetNames, MAX_SHEET_NAME_LENGTH);
    const sheet = new Worksheet(
      name,
      join(this.partDirectory, "xl", getSheetPath(this.sheets.length)),
      columns,
    );
    this.sheets.push(sheet);
    return sheet;
  }

  async save(path: string): Promise<void> {
    for (const sheet of this.sheets) await sheet.close();
    const parts = [
      ...this.sheets.map((_, index) => ({ type: "worksheet", path: getSheetPath(index) })),
      { type: "styles", path: "styles.xml" },
    ];
    await this.writePart("[Content_Types].xml", formatContentTypes(parts));
    await this.writePart(
      "_rels/.rels",
      formatRelationships([{ type: "officeDocument", path: "xl/workbook.xml" }]),
    );
    await this.writePart("xl/_rels/workbook.xml.rels", formatRelationships(parts));
    await this.writePart("xl/workbook.xml", formatWorkbook(this.sheets));
    await this.writePart("xl/styles.xml", STYLES_XML);
    const entries = await listDirectoryEntries(this.partDirectory);
    await writeFile(path, generateZip(entries, join(this.scratchDirectory, "central-directory")));
  }

  private async writePart(partPath: string, xml: string): Promise<void> {
    const path = join(this.partDirectory, partPath);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, xml);
  }
}
