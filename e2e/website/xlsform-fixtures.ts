import { strToU8, zipSync } from "fflate";
import type { WebsiteDriver } from "../support/website-driver";

const SCHEMAS_URL = "http://schemas.openxmlformats.org";
const RELATIONSHIP_URL = `${SCHEMAS_URL}/officeDocument/2006/relationships`;
const SHEET_NAMESPACE = `${SCHEMAS_URL}/spreadsheetml/2006/main`;
const TYPE_PREFIX = "application/vnd.openxmlformats-officedocument.spreadsheetml";

export interface UploadedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function buildFile(name: string, content: string | Uint8Array): UploadedFile {
  return { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
}

function buildSheetXml(rows: string[][]): string {
  const buildCell = (text: string, reference: string) =>
    `<c r="${reference}" t="inlineStr"><is><t>${text.replaceAll("&", "&amp;").replaceAll("<", "&lt;")}</t></is></c>`;
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((text, index) =>
      buildCell(text, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join("")}</row>`;
  });
  return `<worksheet xmlns="${SHEET_NAMESPACE}"><sheetData>${rowElements.join("")}</sheetData></worksheet>`;
}

function buildRelationshipsXml(type: string, targets: string[]): string {
  const elements = targets.map(
    (target, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_URL}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS_URL}/package/2006/relationships">${elements.join("")}</Relationships>`;
}

/** Each sheet is an array of rows, with up to 26 columns. */
export function buildWorkbook(sheets: Record<string, string[][]>, fileName = "trees.xlsx"): UploadedFile {
  const names = Object.keys(sheets);
  const paths = names.map((_, index) => `worksheets/sheet${index + 1}.xml`);
  const sheetElements = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const parts = {
    "[Content_Types].xml": `<Types xmlns="${SCHEMAS_URL}/package/2006/content-types"><Override PartName="/xl/workbook.xml" ContentType="${TYPE_PREFIX}.sheet.main+xml"/></Types>`,
    "_rels/.rels": buildRelationshipsXml("officeDocument", ["xl/workbook.xml"]),
    "xl/_rels/workbook.xml.rels": buildRelationshipsXml("worksheet", paths),
    "xl/workbook.xml": `<workbook xmlns="${SHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_URL}"><sheets>${sheetElements.join("")}</sheets></workbook>`,
    ...Object.fromEntries(names.map((name, index) => [`xl/${paths[index]}`, buildSheetXml(sheets[name])])),
  };
  return buildFile(
    fileName,
    zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))),
  );
}

/** A one-language form titled "Trees". Each row is a type, a name, a label and optionally a calculation. */
export function buildTreeWorkbook(...rows: string[][]): UploadedFile {
  return buildWorkbook({
    survey: [["type", "name", "label::en", "calculation"], ...rows],
    choices: [
      ["list_name", "name", "label::en"],
      ["species", "oak", "Oak"],
      ["species", "elm", "Elm"],
    ],
    settings: [["form_title"], ["Trees"]],
  });
}

/** Answers the file picker that the import dialog's drop zone, or else `buttonName`, opens. */
export async function chooseFiles(
  site: WebsiteDriver,
  files: UploadedFile[] | string[],
  buttonName: string | RegExp = /^(Choose a workbook|Add CSV files)/,
) {
  const [chooser] = await Promise.all([
    site.page.waitForEvent("filechooser"),
    site.pressDialogButton(buttonName),
  ]);
  await chooser.setFiles(files);
}

export async function dropFile({ page }: WebsiteDriver, { name, buffer }: UploadedFile) {
  const dataTransfer = await page.evaluateHandle(
    ({ fileName, bytes }) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], fileName));
      return transfer;
    },
    { fileName: name, bytes: [...buffer] },
  );
  await page.getByRole("dialog").dispatchEvent("drop", { dataTransfer });
}
