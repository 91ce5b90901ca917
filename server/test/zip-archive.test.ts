import { join } from "node:path";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import yauzl, { type Entry, type ZipFile } from "yauzl";
import { generateZip, type ZipEntry } from "../src/modules/exports/zip/zip-archive.ts";
import { encodeCentralHeader, encodeEndRecords } from "../src/modules/exports/zip/zip-records.ts";
import { readZip } from "./support/exports.ts";
import { createTemporaryDirectory } from "./support/temporary-directory.ts";

const openZip = promisify<Buffer, ZipFile>(yauzl.fromBuffer);

function buildEntry(path: string, text: string, overrides: Partial<ZipEntry> = {}): ZipEntry {
  const content = Buffer.from(text);
  const openContent = () => Promise.resolve(Readable.from([content]));
  return { path, sizeBytes: content.length, isCompressible: true, openContent, ...overrides };
}

async function createZip(entries: ZipEntry[]): Promise<Buffer> {
  return buffer(generateZip(entries, join(await createTemporaryDirectory(), "spool")));
}

async function readFirstEntry(content: Buffer): Promise<Entry> {
  const archive = await openZip(content);
  return new Promise((resolve, reject) => archive.once("entry", resolve).once("error", reject));
}

test("entries are read back with their paths and content", async () => {
  const entries = [
    buildEntry("أشجار/🌳.txt", "oak ".repeat(1000)),
    buildEntry("empty", ""),
    buildEntry("photo.jpg", "jpeg", { isCompressible: false }),
    buildEntry("zip64", "elm", { sizeBytes: 5_000_000_000 }),
  ];

  expect(await readZip(await createZip(entries))).toEqual({
    "أشجار/🌳.txt": Buffer.from("oak ".repeat(1000)),
    empty: Buffer.from(""),
    "photo.jpg": Buffer.from("jpeg"),
    zip64: Buffer.from("elm"),
  });
});

test("an entry has its content's CRC-32", async () => {
  const entry = await readFirstEntry(await createZip([buildEntry("check", "123456789")]));

  expect(entry.crc32).toBe(0xcbf43926);
});

test("an archive of no entries is valid", async () => {
  expect(await readZip(await createZip([]))).toEqual({});
});

test("an entry that cannot be opened fails the archive", async () => {
  const entry = buildEntry("lost", "", { openContent: () => Promise.reject(new Error("file is lost")) });

  await expect(createZip([entry])).rejects.toThrow("file is lost");
});

test("sizes and offsets above 4 GB are read back", async () => {
  const header = { name: Buffer.from("large"), modifiedAt: new Date(), offset: 7e9, hasZip64Sizes: true };
  const directory = encodeCentralHeader(header, { crc: 0, compressedBytes: 5e9, uncompressedBytes: 6e9 });

  const entry = await readFirstEntry(Buffer.concat([directory, encodeEndRecords(1, 0, directory.length)]));

  expect(entry).toMatchObject({
    compressedSize: 5e9,
    uncompressedSize: 6e9,
    relativeOffsetOfLocalHeader: 7e9,
  });
});

test("a count above 65,535 is read back", async () => {
  const header = { name: Buffer.from("a"), modifiedAt: new Date(), offset: 0, hasZip64Sizes: false };
  const record = encodeCentralHeader(header, { crc: 0, compressedBytes: 0, uncompressedBytes: 0 });
  const directory = Buffer.concat(Array.from({ length: 70_000 }, () => record));

  const archive = await openZip(Buffer.concat([directory, encodeEndRecords(70_000, 0, directory.length)]));

  expect(archive.entryCount).toBe(70_000);
});
