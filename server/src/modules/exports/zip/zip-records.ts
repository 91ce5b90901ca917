// The records of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3, for deflated entries with a data descriptor.

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DATA_DESCRIPTOR_SIGNATURE = 0x08074b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const ZIP64_END_SIGNATURE = 0x06064b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const END_SIGNATURE = 0x06054b50;

const DEFLATE_VERSION = 20;
const ZIP64_VERSION = 45;
const DATA_DESCRIPTOR_FLAG = 1 << 3;
const UTF8_NAME_FLAG = 1 << 11;
const DEFLATE_METHOD = 8;
const ZIP64_EXTRA_FIELD_ID = 1;
// Some readers ignore the UTF-8 flag of an entry that MS-DOS made, and apply a Unix entry's file mode.
const MADE_BY_UNIX = (3 << 8) | ZIP64_VERSION;
const FILE_ATTRIBUTES = 0o100644 * 2 ** 16;
const DOS_EPOCH_YEAR = 1980;

// A field with its maximum value refers to the ZIP64 field.
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;

export interface EntryHeader {
  name: Buffer;
  modifiedAt: Date;
  /** Where the local header starts in the archive. */
  offset: number;
  /** Decided before the content is written, because it sets the width of the data descriptor. */
  hasZip64Sizes: boolean;
}

export interface EntryTotals {
  crc: number;
  compressedBytes: number;
  uncompressedBytes: number;
}

type Field = [byteCount: 2 | 4 | 8, value: number];

function encodeFields(fields: Field[]): Buffer {
  const buffer = Buffer.alloc(fields.reduce((total, [byteCount]) => total + byteCount, 0));
  let offset = 0;
  for (const [byteCount, value] of fields) {
    // Six bytes hold 256 TB, and the upper two of an eight-byte field stay zero.
    buffer.writeUIntLE(value, offset, Math.min(byteCount, 6));
    offset += byteCount;
  }
  return buffer;
}

function encodeZip64ExtraField(values: number[]): Buffer {
  if (values.length === 0) return Buffer.alloc(0);
  const valueFields = values.map((value): Field => [8, value]);
  return encodeFields([[2, ZIP64_EXTRA_FIELD_ID], [2, values.length * 8], ...valueFields]);
}

/** The fields that the local and the central header share. */
function listHeaderFields(header: EntryHeader, totals: EntryTotals, extraField: Buffer): Field[] {
  const { name, modifiedAt: time, hasZip64Sizes } = header;
  return [
    [2, extraField.length > 0 ? ZIP64_VERSION : DEFLATE_VERSION],
    [2, DATA_DESCRIPTOR_FLAG | UTF8_NAME_FLAG],
    [2, DEFLATE_METHOD],
    [2, (time.getHours() << 11) | (time.getMinutes() << 5) | (time.getSeconds() >> 1)],
    [2, ((time.getFullYear() - DOS_EPOCH_YEAR) << 9) | ((time.getMonth() + 1) << 5) | time.getDate()],
    [4, totals.crc],
    [4, hasZip64Sizes ? MAX_UINT32 : totals.compressedBytes],
    [4, hasZip64Sizes ? MAX_UINT32 : totals.uncompressedBytes],
    [2, name.length],
    [2, extraField.length],
  ];
}

export function encodeLocalHeader(header: EntryHeader): Buffer {
  const extraField = encodeZip64ExtraField(header.hasZip64Sizes ? [0, 0] : []);
  const unknownTotals = { crc: 0, compressedBytes: 0, uncompressedBytes: 0 };
  const fields = listHeaderFields(header, unknownTotals, extraField);
  return Buffer.concat([encodeFields([[4, LOCAL_HEADER_SIGNATURE], ...fields]), header.name, extraField]);
}

export function encodeDataDescriptor({ hasZip64Sizes }: EntryHeader, totals: EntryTotals): Buffer {
  const sizeByteCount = hasZip64Sizes ? 8 : 4;
  return encodeFields([
    [4, DATA_DESCRIPTOR_SIGNATURE],
    [4, totals.crc],
    [sizeByteCount, totals.compressedBytes],
    [sizeByteCount, totals.uncompressedBytes],
  ]);
}

export function encodeCentralHeader(header: EntryHeader, totals: EntryTotals): Buffer {
  const extraField = encodeZip64ExtraField([
    ...(header.hasZip64Sizes ? [totals.uncompressedBytes, totals.compressedBytes] : []),
    ...(header.offset >= MAX_UINT32 ? [header.offset] : []),
  ]);
  const fields = encodeFields([
    [4, CENTRAL_HEADER_SIGNATURE],
    [2, MADE_BY_UNIX],
    ...listHeaderFields(header, totals, extraField),
    [2, 0], // Comment length
    [2, 0], // Disk number
    [2, 0], // Internal attributes
    [4, FILE_ATTRIBUTES],
    [4, Math.min(header.offset, MAX_UINT32)],
  ]);
  return Buffer.concat([fields, header.name, extraField]);
}

/** What follows a central directory of `sizeBytes` that starts at `offset`. */
export function encodeEndRecords(entryCount: number, offset: number, sizeBytes: number): Buffer {
  const zip64Fields: Field[] = [
    [4, ZIP64_END_SIGNATURE],
    [8, 44], // Size of the rest of this record
    [2, MADE_BY_UNIX],
    [2, ZIP64_VERSION], // Version needed
    [4, 0], // Disk number
    [4, 0], // Disk of the central directory
    [8, entryCount], // On this disk
    [8, entryCount],
    [8, sizeBytes],
    [8, offset],
    [4, ZIP64_LOCATOR_SIGNATURE],
    [4, 0], // Disk of the ZIP64 end record
    [8, offset + sizeBytes],
    [4, 1], // Disk count
  ];
  const needsZip64 = entryCount >= MAX_UINT16 || offset + sizeBytes >= MAX_UINT32;
  return encodeFields([
    ...(needsZip64 ? zip64Fields : []),
    [4, END_SIGNATURE],
    [2, 0], // Disk number
    [2, 0], // Disk of the central directory
    [2, Math.min(entryCount, MAX_UINT16)], // On this disk
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, Math.min(sizeBytes, MAX_UINT32)],
    [4, Math.min(offset, MAX_UINT32)],
    [2, 0], // Comment length
  ]);
}
