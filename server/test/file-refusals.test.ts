import { MAX_CHOICE_COUNT } from "@cairnfield/form-engine";
import { describe, expect, test } from "vitest";
import { parseAddressFile } from "../src/modules/addresses/address-file.ts";
import { findCoordinateSystem } from "../src/modules/projections/catalogue.ts";
import { parseUploadedTemplate } from "../src/modules/reports/word/template-parser.ts";
import { parseTableFile } from "../src/modules/tables/table-file.ts";
import { buildParagraphs, buildWordFile } from "./support/word-files.ts";

const BRITISH_GRID = await findCoordinateSystem(27700);
const TEMPLATE_WITHOUT_PLACEHOLDERS = await buildWordFile(buildParagraphs("Hello"));

describe("an address file", () => {
  test.each([
    [{ reason: "not_utf8" }, "label,lat,lon\0"],
    [{ reason: "header_missing" }, "street,city\nAnchor Street,Alder Bay"],
    [{ reason: "no_addresses" }, "label,lat,lon"],
    [{ reason: "duplicate_column", columnName: "lat" }, "label,lat,lon,Lat\nPier,52,-4,1"],
    [{ reason: "address_missing", rowNumber: 2 }, "label,lat,lon\n,52,-4"],
    [{ reason: "address_too_long", rowNumber: 2, maxLength: 300 }, `label,lat,lon\n${"a".repeat(301)},52,-4`],
    [{ reason: "extra_cell", rowNumber: 2, text: "-4" }, "label,lat,lon\nPier,East,52,-4"],
    [
      { reason: "split_position", rowNumber: 2, text: "52,73,-4,08" },
      "label,lat,lon,phone,note\nPier,52,73,-4,08",
    ],
    [
      { reason: "invalid_coordinate", rowNumber: 2, columnName: "lat", text: "n/a" },
      "label,lat,lon\nPier,n/a,-4",
    ],
    [
      { reason: "invalid_coordinate", rowNumber: 2, columnName: "lat", text: "1e999" },
      "label,lat,lon\nPier,1e999,-4",
    ],
    [{ reason: "degrees_out_of_range", rowNumber: 2, position: [35, 139] }, "label,lat,lon\nPier,139,35"],
  ])("in degrees is refused with %o", async (refusal, csv) => {
    await expect(parseAddressFile(Buffer.from(csv), undefined)).rejects.toMatchObject({
      options: { refusal },
    });
  });

  test.each([
    [{ reason: "xy_columns_missing" }, "label,lat,lon\nPier,52,-4"],
    [{ reason: "xy_in_degrees" }, "label,x,y\nPier,-4.08,52.73"],
    [
      { reason: "ambiguous_coordinate", columnName: "x", text: "259,525" },
      'label,x,y\nPier,"259,525",316825',
    ],
    [
      { reason: "address_outside_area", rowNumber: 2, position: [259525, 9e6] },
      "label,x,y\nPier,259525,9000000",
    ],
  ])("in a projection is refused with %o", async (refusal, csv) => {
    await expect(parseAddressFile(Buffer.from(csv), BRITISH_GRID)).rejects.toMatchObject({
      options: { refusal },
    });
  });
});

test.each([
  [{ reason: "not_docx", extension: "pdf" }, Buffer.from("%PDF-1.7\n1 0 obj\n")],
  [{ reason: "file_damaged" }, TEMPLATE_WITHOUT_PLACEHOLDERS.subarray(0, -100)],
  [{ reason: "no_placeholders" }, TEMPLATE_WITHOUT_PLACEHOLDERS],
])("a report template is refused with %o", async (refusal, content) => {
  await expect(parseUploadedTemplate(content)).rejects.toMatchObject({ options: { refusal } });
});

test.each([
  [{ reason: "not_csv" }, '{"name": "oak"}'],
  [{ reason: "unclosed_quote", rowNumber: 2 }, 'name,label\noak,"Oak\nelm,Elm\n'],
  [
    { reason: "last_row_truncated", rowNumber: 4 },
    "name,label,genus\noak,Oak,Quercus\nelm,Elm,Ulmus\nash,As",
  ],
  [{ reason: "row_limit", maxCount: MAX_CHOICE_COUNT }, "oak\n".repeat(MAX_CHOICE_COUNT + 2)],
])("a choice file is refused with %o", (refusal, csv) => {
  expect(() => parseTableFile(Buffer.from(csv))).toThrow(expect.objectContaining({ options: { refusal } }));
});
