import { describe, expect } from "vitest";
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
    { name: "decimal commas", text: "a;1,5\nb;2,5", rows: ["a/1,5", "b/2,5"] },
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
    { name: "pasted cells with a comma in each row", text: "a\t1,5\nb\t2,5", rows: ["a/1,5", "b/2,5"] },
    { name: "an empty file", text: "", rows: [] },
  ])("keeps every cell of $name", ({ text, rows }) => {
    expect(parseRows(text)).toEqual(rows);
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

  test("names the row of an unclosed quote", async ({ admin }) => {
    const reply = await admin
      .post("/tables/parse")
      .attach("file", Buffer.from('value,label\noak,"Oak'), "list.csv");

    expect(reply.body).toMatchObject({ code: "invalid_file", detail: expect.stringContaining("row 2") });
  });
});
