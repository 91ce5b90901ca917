import { expect, test } from "vitest";
import { assertZipIntact } from "../src/imports/zip-check.ts";
import { buildZip } from "./support/word-files.ts";

const DIRECTORY_SIGNATURE = Buffer.from("504b0102", "hex");
const UNPACKED_SIZE_OFFSET = 24;

function buildArchive(): Promise<Buffer> {
  return buildZip({ "notes.txt": "oak ".repeat(1000), "parts/sheet.xml": "<sheet/>" });
}

test("returns the names of an archive's entries", async () => {
  expect(await assertZipIntact(await buildArchive(), "workbook")).toEqual(["notes.txt", "parts/sheet.xml"]);
});

test("refuses a truncated archive", async () => {
  const content = (await buildArchive()).subarray(0, -30);

  await expect(assertZipIntact(content, "workbook")).rejects.toThrow("workbook is damaged or truncated");
});

test("refuses an entry that inflates past its declared size", async () => {
  const content = await buildArchive();
  content.writeUInt32LE(10, content.indexOf(DIRECTORY_SIGNATURE) + UNPACKED_SIZE_OFFSET);

  await expect(assertZipIntact(content, "workbook")).rejects.toThrow("workbook is damaged or truncated");
});
