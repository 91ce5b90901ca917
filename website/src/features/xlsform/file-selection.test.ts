import { describe, expect, test } from "vitest";
import type { ChosenFile } from "~/api/xlsforms";
import { addFile, EMPTY_SELECTION, listFiles, readFiles, removeFile } from "./file-selection";

function buildFile(name: string, sizeBytes = 10): File {
  return new File([new Uint8Array(sizeBytes)], name);
}

/** Each file's id is its index. */
function buildSelection(...names: string[]) {
  const chosenFiles = names.map((name, index): ChosenFile => ({ id: String(index), file: buildFile(name) }));
  return chosenFiles.reduce(addFile, EMPTY_SELECTION);
}

describe("readFiles", () => {
  test("accepts a workbook and CSV files in any letter case", async () => {
    const { chosenFiles } = await readFiles([buildFile("TREES.XLS"), buildFile("species.Csv")]);

    expect(chosenFiles.map(({ file }) => file.name)).toEqual(["TREES.XLS", "species.Csv"]);
  });

  test.each([
    ["trees.pdf", 10, /not an Excel workbook/],
    ["trees.xlsx", 0, /empty/],
    ["trees.xlsx", 25 * 1024 * 1024 + 1, /limit of 25 MB/],
  ])("refuses %s of %i bytes", async (fileName, sizeBytes, reasonPattern) => {
    expect(await readFiles([buildFile(fileName, sizeBytes)])).toEqual({
      chosenFiles: [],
      refusals: [{ fileName, reason: expect.stringMatching(reasonPattern) }],
    });
  });

  test("refuses two workbooks and keeps the CSV file that came with them", async () => {
    const result = await readFiles([buildFile("a.xlsx"), buildFile("b.xlsx"), buildFile("c.csv")]);

    expect(result).toMatchObject({
      chosenFiles: [{ file: { name: "c.csv" } }],
      refusals: [{ fileName: "a.xlsx" }, { fileName: "b.xlsx" }],
    });
  });

  test("refuses a file that the browser cannot read", async () => {
    const file = buildFile("trees.xlsx");
    file.arrayBuffer = () => Promise.reject(new DOMException("file has changed", "NotReadableError"));

    expect((await readFiles([file])).refusals).toMatchObject([
      { reason: expect.stringMatching(/not be opened/) },
    ]);
  });
});

test.each([
  ["a workbook replaces the previous one and keeps the CSV files", ["a.xlsx", "c.csv", "b.xls"], ["2", "1"]],
  ["a CSV file replaces the one with its name", ["c.csv", "d.csv", "C.CSV"], ["1", "2"]],
])("%s", (_, names, expectedIds) => {
  expect(listFiles(buildSelection(...names)).map(({ id }) => id)).toEqual(expectedIds);
});

test("removing the workbook keeps the CSV files", () => {
  expect(removeFile(buildSelection("a.xlsx", "c.csv"), "0")).toMatchObject({
    workbook: undefined,
    csvFiles: [{ id: "1" }],
  });
});
