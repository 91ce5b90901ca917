import { describe, expect } from "vitest";
import { MAX_IMPORT_BYTES } from "../src/imports/limits.ts";
import { parseTableFile } from "../src/modules/tables/table-file.ts";
import { test } from "./support/fixtures.ts";

/** Each row as its cells joined by a slash. */
function parseRows(text: string): string[] {
  return parseTableFile(Buffer.from(text)).rows.map((cells) => cells.join("/"));
}

describe("a table", () => {
  test.for([
    ["commas", "value,label\noak,Oak"],
    ["semicolons, a byte order mark and CRLF", "\uFEFFvalue;label\r\noak;Oak\r\n"],
    ["tabs", "value\tlabel\noak\tOak"],
    ["a space after each comma", "value, label\noak, Oak"],
    ["a space after the header's comma", "value, label\noak,Oak"],
    ["Excel's delimiter line", "sep=;\r\nvalue;label\r\noak;Oak"],
    ["empty columns", "value;label;;\noak;Oak;;"],
    ["a title and empty rows", "Species, 2026\n\nvalue,label\n,\noak,Oak\n\n"],
    ["a title that a spreadsheet padded", "Species,\nvalue,label\noak,Oak"],
    ["tabs below a title", "Species\t\n\t\nvalue\tlabel\noak\tOak"],
  ])("is read with %s", ([, text]) => {
    expect(parseRows(text)).toEqual(["value/label", "oak/Oak"]);
  });

  test.for([
    {
      name: "a bare column with commas",
      text: "Yes, always\nNo\nRed, white, blue",
      rows: ["Yes, always", "No", "Red, white, blue"],
    },
    {
      name: "a bare column with a thousands separator",
      text: "Under 500\n1,000",
      rows: ["Under 500", "1,000"],
    },
    { name: "a bare column of quoted cells", text: '"Smith,Ann"\n"Roy,Bo"', rows: ["Smith,Ann", "Roy,Bo"] },
    { name: "a bare column with decimal commas", text: "depth\n0,5\n1,5", rows: ["depth", "0,5", "1,5"] },
    { name: "a column of ambiguous numbers", text: "a;1,250\nb;2,500", rows: ["a/1,250", "b/2,500"] },
    { name: "pasted cells whose first row is short", text: "Oak\t\nElm\tOlmo", rows: ["Oak/", "Elm/Olmo"] },
    {
      name: "a comma-separated file with a tab in one cell",
      text: "value,label\noak,Red\toak\nash,Ash",
      rows: ["value/label", "oak/Red\toak", "ash/Ash"],
    },
    {
      name: "typed columns with a tab in one cell",
      text: "oak, Red\toak\nash, Ash",
      rows: ["oak/Red\toak", "ash/Ash"],
    },
    { name: "pasted cells with a comma in each row", text: "a\tx,y\nb\ty,z", rows: ["a/x,y", "b/y,z"] },
    { name: "an empty file", text: "", rows: [] },
  ])("keeps every cell of $name", ({ text, rows }) => {
    expect(parseRows(text)).toEqual(rows);
  });

  test.for([
    ["semicolons", "a;1,5\nb;2,5"],
    ["tabs", "a\t1,5\nb\t2,5"],
    ["quotes", 'a,"1,5"\nb,"2,5"'],
  ])("with decimal commas and %s gets decimal points", ([, text]) => {
    expect(parseRows(text)).toEqual(["a/1.5", "b/2.5"]);
  });

  test.for([
    ["row 3: file ends after 1 of 2 columns", "value,label\noak,Oak\nas"],
    ["file is binary or UTF-16", "PK\u0003\u0004\u0014\u0000"],
    ['file is not CSV: it starts with "<?xml version"', "<?xml version\n<list/>"],
  ])("is refused with: %s", ([cause, text]) => {
    expect(() => parseRows(text)).toThrow(cause);
  });

  test("with a short last row and a final line break is complete", () => {
    expect(parseRows("value,label\noak,Oak\nash\n")).toEqual(["value/label", "oak/Oak", "ash/"]);
  });

  test("with more rows than a survey has choices is refused", () => {
    expect(() => parseRows("oak\n".repeat(200_002))).toThrow("file exceeds 200000 rows");
  });
});

describe("POST /tables/parse", () => {
  test("returns the rows with their numbers in the file", async ({ admin }) => {
    const reply = await admin
      .post("/tables/parse")
      .attach("file", Buffer.from("Species\n\nvalue,label\n\noak,Oak"), "list.csv");

    expect(reply.body).toEqual({
      rows: [
        ["value", "label"],
        ["oak", "Oak"],
      ],
      rowNumbers: [3, 5],
    });
  });

  test("refuses a file over 25 MB", async ({ admin }) => {
    await admin
      .post("/tables/parse")
      .attach("file", Buffer.alloc(MAX_IMPORT_BYTES + 1), "list.csv")
      .expect(413);
  });

  test("names the row of an unclosed quote", async ({ admin }) => {
    const reply = await admin
      .post("/tables/parse")
      .attach("file", Buffer.from('value,label\noak,"Oak'), "list.csv");

    expect(reply.body).toMatchObject({ code: "invalid_file", detail: expect.stringContaining("row 2") });
  });
});
