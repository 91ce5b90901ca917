import { randomBytes } from "node:crypto";
import { CFB, read, write } from "@e965/xlsx";
import { describe, expect, test } from "vitest";
import { convertXlsform } from "../../src/modules/xlsforms/import/convert-xlsform.ts";
import { buildWorkbook } from "../support/workbooks.ts";
import { convertForm, convertRow, convertSheets } from "../support/xlsforms.ts";

type Cell = string | undefined;

const SURVEY = [
  ["type", "name", "label", "required", "relevant", "constraint", "constraint_message"],
  ["select_one sizes", "size", "Size", "yes"],
  ["decimal", "height", "Height", undefined, "${size} = '1.5'", ". < 120", "Too tall"],
];
const CHOICES = [
  ["list_name", "name", "label"],
  ["sizes", "1", "Small"],
  ["sizes", "1.5", "Large"],
];
const CLEAN_SHEETS = { survey: SURVEY, choices: CHOICES, settings: [["form_title"], ["Street trees"]] };

function mapSheets(mapRows: (rows: Cell[][]) => Cell[][]): Record<string, Cell[][]> {
  return Object.fromEntries(Object.entries(CLEAN_SHEETS).map(([name, rows]) => [name, mapRows(rows)]));
}

function convertFile(content: Buffer, name = "form.xlsx") {
  return convertXlsform([{ name, content }]);
}

describe("a workbook as authors save it gives the clean workbook's result", () => {
  test.each([
    ["a title above each header", mapSheets((rows) => [["Tree survey, 2030"], [], ...rows])],
    ["a title that is a header's word", mapSheets((rows) => [["Title"], ...rows])],
    ["blank rows", mapSheets((rows) => rows.flatMap((row) => [row, [" "]]))],
    ["an empty first column", mapSheets((rows) => rows.map((row) => [undefined, ...row]))],
    ["stray spaces", mapSheets((rows) => rows.map((row) => row.map((cell) => cell && ` ${cell}\u00a0`)))],
    [
      "headers in capitals",
      mapSheets(([header, ...rows]) => [header.map((cell) => cell.toUpperCase()), ...rows]),
    ],
    [
      "spaces for underscores",
      mapSheets(([header, ...rows]) => [header.map((cell) => cell.replace("_", " ")), ...rows]),
    ],
    ["sheet names in capitals", { "Survey ": SURVEY, CHOICES, Settings: CLEAN_SHEETS.settings }],
    [
      "numeric choice names",
      { ...CLEAN_SHEETS, choices: [CHOICES[0], ["sizes", 1, "Small"], ["sizes", 1.5, "Large"]] },
    ],
    [
      "header aliases",
      {
        ...CLEAN_SHEETS,
        survey: [
          [
            "command",
            "tag",
            "caption",
            "bind::required",
            "relevance",
            "bind:constraint",
            "bind::jr:constraintMsg",
          ],
          ...SURVEY.slice(1),
        ],
      },
    ],
  ])("with %s", async (_variant, sheets) => {
    expect(await convertSheets(sheets)).toEqual(await convertSheets(CLEAN_SHEETS));
  });

  test("as .xls", async () => {
    expect(await convertFile(buildWorkbook(CLEAN_SHEETS, "xls"), "form.xls")).toEqual(
      await convertSheets(CLEAN_SHEETS),
    );
  });
});

describe("cells", () => {
  test("a date cell is read in ISO 8601", async () => {
    const { question } = await convertRow({ type: "date", default: { t: "n", v: 47_848, z: "dd/mm/yyyy" } });

    expect(question.defaultValue).toBe("date('2030-12-31')");
  });

  test("a time cell is read as hours and minutes", async () => {
    const { question } = await convertRow({ type: "time", default: { t: "n", v: 0.75, z: "h:mm AM/PM" } });

    expect(question.defaultValue).toBe("'18:00'");
  });

  test("a label that is a percentage reads as the spreadsheet shows it", async () => {
    const { question } = await convertRow({ label: { t: "n", v: 0.25, z: "0%" } });

    expect(question.labels).toEqual({ en: "25%" });
  });

  test("a formula gives its saved result", async () => {
    const { question } = await convertRow({ label: { t: "s", v: "Girth", f: "A1" } });

    expect(question.labels).toEqual({ en: "Girth" });
  });

  test("a formula with no saved result is an error", async () => {
    const { errors } = await convertRow({ relevant: { f: "A1" } });

    expect(errors).toMatchObject([{ row: 3, column: "relevant", message: expect.stringContaining("=A1") }]);
  });

  test("the version needs no saved result", async () => {
    const settings = { form_title: "Trees", version: { f: "NOW()" } };

    expect((await convertForm([{ type: "hidden", name: "a" }], { settings })).issues).toEqual([]);
  });

  test.each(["yyyy-mm-dd", "0%;;;;;x"])(
    "a number that does not fit the format %s is kept",
    async (format) => {
      const { question } = await convertRow({ label: { t: "n", v: -5, z: format } });

      expect(question.labels).toEqual({ en: "-5" });
    },
  );

  test("a cell that is merged with the row below is a warning", async () => {
    const workbook = read(buildWorkbook(CLEAN_SHEETS));
    workbook.Sheets.survey["!merges"] = [{ s: { r: 1, c: 3 }, e: { r: 2, c: 3 } }];

    const { issues } = await convertFile(write(workbook, { type: "buffer" }));

    expect(issues).toMatchObject([{ severity: "warning", row: 2, column: "required" }]);
  });

  test("a spreadsheet error is an error", async () => {
    const { errors } = await convertRow({ relevant: { t: "e", v: 0x17 } });

    expect(errors).toMatchObject([{ sheet: "survey", row: 3, column: "relevant" }]);
  });
});

describe("what is not read is reported", () => {
  test("an issue's row counts the title and blank rows", async () => {
    const { issues } = await convertSheets({
      Survey: [["Title"], [], ["type", "name"], [], ["video", "clip"]],
    });

    expect(issues).toMatchObject([{ sheet: "Survey", row: 5 }]);
  });

  test("an unknown column is a warning", async () => {
    const { issues } = await convertRow({ author_notes: "Check this" });

    expect(issues).toMatchObject([{ severity: "warning", row: 3, column: "author_notes" }]);
  });

  test.each([
    ["relevent", "relevant"],
    ["bind::relevent", "relevant"],
    ["Parameter", "parameters"],
  ])("the misspelled column %s is an error", async (header, expectedHeader) => {
    const { errors } = await convertRow({ [header]: "1" });

    expect(errors).toMatchObject([{ message: expect.stringContaining(`If it means “${expectedHeader}”`) }]);
  });

  test("two columns with one meaning are an error", async () => {
    const { errors } = await convertRow({ relevant: "true()", relevance: "false()" });

    expect(errors).toMatchObject([{ column: "relevance" }]);
  });

  test("a warning that repeats down a column lists its rows once", async () => {
    const rows = ["a", "b", "c"].map((name) => ({ type: "text", name, label: name, appearance: "w2" }));

    const { warnings } = await convertForm(rows);

    expect(warnings).toMatchObject([{ row: 2, message: expect.stringMatching(/The same in rows 3, 4\.$/) }]);
  });

  test("an entities sheet is an error", async () => {
    const { errors } = await convertForm([{ type: "text", name: "a" }], {
      entities: [{ list_name: "trees" }],
    });

    expect(errors).toMatchObject([{ sheet: "entities", row: 2 }]);
  });

  test("encryption is an error", async () => {
    const { errors } = await convertForm([{ type: "text", name: "a" }], { settings: { public_key: "MIIB" } });

    expect(errors).toMatchObject([{ sheet: "settings", row: 2, column: "public_key" }]);
  });
});

describe("settings", () => {
  test("the file's name is the title when the settings have none", async () => {
    expect((await convertRow({})).definition.title).toBe("Trees");
  });

  test("a faulty instance_name is only a warning", async () => {
    const { issues } = await convertForm([{ type: "hidden", name: "a" }], {
      settings: { instance_name: "Tree" },
    });

    expect(issues).toMatchObject([{ severity: "warning", sheet: "settings", column: "instance_name" }]);
  });

  test("instance_name names the responses", async () => {
    const settings = { instance_name: "concat(‘Tree ’, ${a})" };

    const { definition } = await convertForm([{ type: "text", name: "a" }], { settings });

    expect(definition.responseTitle).toBe("concat('Tree ', ${a})");
  });
});

function buildEncryptedWorkbook(): Buffer {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, "/EncryptedPackage", randomBytes(64));
  return CFB.write(container, { type: "buffer" });
}

describe("refusals", () => {
  const questionRows = Array.from({ length: 5_001 }, (_, index) => ["text", `q${index}`]);

  test.each([
    [
      "101 groups with no end",
      () =>
        buildWorkbook({ survey: [["type", "name"], ...Array.from({ length: 101 }, () => ["begin group"])] }),
      "row 102 is inside 100 groups",
    ],
    ["an empty file", () => Buffer.alloc(0), "not an Excel workbook"],
    ["text with a workbook's name", () => Buffer.from("type,name\ntext,a"), "not an Excel workbook"],
    ["a truncated .xlsx", () => buildWorkbook(CLEAN_SHEETS).subarray(0, 3_000), "damaged or truncated"],
    ["a truncated .xls", () => buildWorkbook(CLEAN_SHEETS, "xls").subarray(0, 2_000), "damaged or truncated"],
    ["an encrypted workbook", buildEncryptedWorkbook, "without a password"],
    [
      "a workbook with no survey sheet",
      () => buildWorkbook({ Costs: [[1]], Staff: [[2]] }),
      "no sheet named “survey”",
    ],
    ["a survey sheet with no header", () => buildWorkbook({ survey: [["text", "a"]] }), "“type” and “name”"],
    ["a survey sheet with no questions", () => buildWorkbook({ survey: [SURVEY[0]] }), "has no questions"],
    [
      "5,001 questions",
      () => buildWorkbook({ survey: [["type", "name"], ...questionRows] }),
      "limit of 5000",
    ],
  ])("refuses %s", async (_kind, buildContent, cause) => {
    await expect(convertFile(buildContent())).rejects.toMatchObject({
      code: "invalid_file",
      message: expect.stringContaining(cause),
    });
  });

  test("refuses two workbooks", async () => {
    const files = ["a.xlsx", "b.xls"].map((name) => ({ name, content: buildWorkbook(CLEAN_SHEETS) }));

    await expect(convertXlsform(files)).rejects.toThrow("both workbooks");
  });
});
