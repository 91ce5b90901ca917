import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { expect } from "vitest";
import { createEdgeCaseSurvey, EDGE_CASE_SCALAR_ANSWERS } from "../support/edge-case-survey.ts";
import { readCsv, runExport } from "../support/exports.ts";
import { test } from "../support/fixtures.ts";
import { convertWithLibreOffice } from "../support/libre-office.ts";

// Comma, double quote and UTF-8; quote every text cell; write cells as shown; one file for each sheet.
const CSV_FILTER = "csv:Text - txt - csv (StarCalc):44,34,76,1,,0,true,true,true,false,false,-1";

/** Returns a function that gives the CSV that LibreOffice makes of a sheet. */
async function openInLibreOffice(content: Buffer): Promise<(sheetName: string) => Promise<string>> {
  const directory = await convertWithLibreOffice(content, "export.xlsx", CSV_FILTER);
  return (sheetName) => readFile(join(directory, `export-${sheetName}.csv`), "utf8");
}

test("LibreOffice shows every answer of a workbook", async ({ admin, runJobs }) => {
  const { content } = await runExport(admin, runJobs, await createEdgeCaseSurvey(admin), { format: "xlsx" });

  const readSheet = await openInLibreOffice(content);

  const expectedAnswers = Object.entries(EDGE_CASE_SCALAR_ANSWERS).map(([name, value]) => [name, `${value}`]);
  expect(readCsv(await readSheet("responses"))).toMatchObject([
    {
      ...Object.fromEntries(expectedAnswers),
      // Calc has one kind of line break, and shows at most 15 digits.
      remarks: EDGE_CASE_SCALAR_ANSWERS.remarks.replace("\r\n", "\n"),
      depth: "-0.3",
      checked_at: "2026-03-01 18:15:10 UTC",
    },
    { remarks: "no location" },
  ]);
  expect(await readSheet("responses")).toContain('"0012345678905",-84,');
  expect(readCsv(await readSheet("stems"))).toMatchObject([{ girth: "1.25" }, { girth: "3" }]);
  expect(readCsv(await readSheet("defects"))).toMatchObject([{ defect: "تجويف 🍄" }, { defect: "-split" }]);
});
