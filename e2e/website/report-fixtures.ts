import { readFile } from "node:fs/promises";
import type { Download } from "@playwright/test";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import type { WebsiteDriver } from "../support/website-driver";

const DOWNLOAD_TIMEOUT_MS = 120_000;
const BODY_PATH = "word/document.xml";
const SCHEMAS_URL = "http://schemas.openxmlformats.org";
const BODY_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml";

function buildWordFile(paragraphs: string[]): Buffer {
  const body = paragraphs.map((text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`).join("");
  const archive = zipSync({
    "[Content_Types].xml": strToU8(
      `<Types><Override PartName="/${BODY_PATH}" ContentType="${BODY_TYPE}"/></Types>`,
    ),
    "_rels/.rels": strToU8(
      `<Relationships><Relationship Id="body" Type="${SCHEMAS_URL}/officeDocument/2006/relationships/officeDocument" Target="${BODY_PATH}"/></Relationships>`,
    ),
    [BODY_PATH]: strToU8(
      `<w:document xmlns:w="${SCHEMAS_URL}/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`,
    ),
  });
  return Buffer.from(archive);
}

export async function chooseTemplateFile(site: WebsiteDriver, name: string, buffer: Buffer) {
  await site.page
    .locator("input[type=file]")
    .setInputFiles({ name, mimeType: "application/octet-stream", buffer });
}

/** Uploads "Site notice.docx" from the Reports tab. */
export async function uploadTemplate(site: WebsiteDriver, ...paragraphs: string[]) {
  await site.pressButton("Upload template");
  await chooseTemplateFile(site, "Site notice.docx", buildWordFile(paragraphs));
  await site.pressDialogButton("Upload");
}

export async function captureDownload(site: WebsiteDriver, action: () => Promise<void>): Promise<Download> {
  const [download] = await Promise.all([
    site.page.waitForEvent("download", { timeout: DOWNLOAD_TIMEOUT_MS }),
    action(),
  ]);
  return download;
}

export async function readParagraphs(download: Download): Promise<string[]> {
  const body = strFromU8(unzipSync(await readFile(await download.path()))[BODY_PATH]);
  return body.match(/<w:p>.*?<\/w:p>/g).map((paragraph) => paragraph.replace(/<[^>]*>/g, ""));
}
