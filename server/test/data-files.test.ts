import { describe, expect, test } from "vitest";
import { readDataFile } from "../src/imports/csv-reader.ts";

/** The header and the rows, each as its cells joined by a slash. */
function readRows(csv: string, expectedColumnNames: string[] = ["name"]): string[] {
  const { columnNames, rows } = readDataFile(Buffer.from(csv), expectedColumnNames);
  return [columnNames, ...rows.map(({ cells }) => cells)].map((cells) => cells.join("/"));
}

describe.each([
  { knowledge: "an expected column", expectedColumnNames: ["NAME"] },
  { knowledge: "no expected column", expectedColumnNames: [] },
])("a data file with $knowledge", ({ expectedColumnNames }) => {
  test.each([
    ["commas", "name,height\noak,2.5\nash,3"],
    ["semicolons and decimal commas", "name;height\noak;2,5\nash;3"],
    ["tabs and decimal commas", "name\theight\noak\t2,5\nash\t3"],
    ["quoted decimal commas", 'name,height\noak,"2,5"\nash,3'],
    ["a byte order mark and CRLF", "\uFEFFname,height\r\noak,2.5\r\nash,3\r\n"],
    ["Excel's delimiter line", "sep=;\nname;height\noak;2,5\nash;3"],
    ["a title and empty rows", "Trees, 2026\n\nname,height\n,\noak,2.5\nash,3\n\n"],
    ["a padded title above tabs", "Trees\t\nname\theight\noak\t2.5\nash\t3"],
    ["a title that is a column's name", "Name\nname,height\noak,2.5\nash,3"],
    ["empty columns and spaces", " name , height ,,\noak,2.5,,\nash,3,,"],
  ])("is read with %s", (_form, csv) => {
    expect(readRows(csv, expectedColumnNames)).toEqual(["name/height", "oak/2.5", "ash/3"]);
  });
});

describe("a data file", () => {
  test("has the row numbers that a spreadsheet shows", () => {
    expect(readDataFile(Buffer.from("Trees\n\nname\n\noak"), ["name"])).toEqual({
      columnNames: ["name"],
      headerRowNumber: 3,
      rows: [{ rowNumber: 5, cells: ["oak"] }],
    });
  });

  test("of one column keeps its unquoted commas", () => {
    expect(readRows("name\nSmith, J\nRoy,B")).toEqual(["name", "Smith, J", "Roy,B"]);
  });

  test("without the expected column has its own header", () => {
    expect(readRows("Trees\nkey;height\noak;2")).toEqual(["key/height", "oak/2"]);
  });

  test.each([
    ["a name", ["Smith, J", "2,5"], ["Smith, J", "2,5"]],
    ["a list", ["1,2,3", "1,2"], ["1,2,3", "1,2"]],
    ["three decimals beside one", ["1,250", "2,5"], ["1.250", "2.5"]],
    ["thousands separators", ["1.234,5", "12 345,75"], ["1234.5", "12345.75"]],
    ["a word for no value", ["-0,5", "n/a"], ["-0.5", "n/a"]],
  ])("reads the commas of a column with %s", (_form, cells, expectedCells) => {
    expect(readRows(["name", ...cells].join("\n"))).toEqual(["name", ...expectedCells]);
  });

  test("with semicolons reads three decimals as its other columns' decimals", () => {
    expect(readRows("name;height;mass\noak;2,5;1,250")).toEqual(["name/height/mass", "oak/2.5/1.250"]);
  });

  test("with commas and decimal points keeps a quoted pair of numbers", () => {
    expect(readRows('name,height,plots\noak,2.5,"1,2"')).toEqual(["name/height/plots", "oak/2.5/1,2"]);
  });

  test.each([
    ['row 2: "12,500" is ambiguous', 'name,plots,count\noak,"1,2","12,500"'],
    ['row 3: "1,250" is ambiguous', "name;height\noak;2\nash;1,250"],
    ['row 3: "1.250" is ambiguous', "name;height\noak;2,5\nash;1.250"],
    ['row 2: "5" is beyond the header\'s 2 columns', "name,height\noak,2,5"],
    ['row 1: column "height" appears twice', "name,height,height\noak,2,3"],
    ["file is empty", "\n\n"],
  ])("is refused with: %s", (cause, csv) => {
    expect(() => readRows(csv)).toThrow(cause);
  });
});
