import { writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { expect, test } from "vitest";
import { runConvertCommand, type CommandResult } from "../dev/convert-command.ts";
import { MAX_IMPORT_BYTES, MAX_IMPORT_FILE_COUNT } from "../src/imports/limits.ts";
import { createTemporaryDirectory } from "./support/temporary-directory.ts";
import { buildWorkbook } from "./support/workbooks.ts";
import { buildSpeciesWorkbook, SPECIES_CSV } from "./support/xlsform-files.ts";

/** Writes the files to a temporary directory, and runs the command there with relative paths. */
async function convertFiles(
  files: Record<string, Buffer>,
  paths = Object.keys(files),
): Promise<CommandResult> {
  const directory = await createTemporaryDirectory();
  for (const [name, content] of Object.entries(files)) await writeFile(join(directory, name), content);
  return runConvertCommand(directory, paths);
}

test("prints only the definition and the issues, and exits with 0", async () => {
  const { stdout, ...result } = await convertFiles({ "street trees.xlsx": buildSpeciesWorkbook() });

  expect(JSON.parse(stdout)).toEqual({
    definition: expect.objectContaining({ title: "Street trees" }),
    issues: [],
  });
  expect(result).toEqual({ exitCode: 0, stderr: "" });
});

test("reads the CSV files that follow the workbook", async () => {
  const workbook = buildSpeciesWorkbook("select_one_from_file species.csv");

  const { stdout } = await convertFiles({ "trees.xlsx": workbook, "species.csv": SPECIES_CSV });

  expect(JSON.parse(stdout).definition.choiceLists).toMatchObject([
    { items: [{ value: "oak" }, { value: "elm" }] },
  ]);
});

test("exits with 0 when every issue is a warning", async () => {
  const survey = [
    ["type", "name", "label", "appearance"],
    ["text", "species", "Species", "holographic"],
  ];

  const { stdout, exitCode } = await convertFiles({ "trees.xlsx": buildWorkbook({ survey }) });

  expect(JSON.parse(stdout).issues).toContainEqual(expect.objectContaining({ severity: "warning", row: 2 }));
  expect(exitCode).toBe(0);
});

test("prints all of a large form with an error to a pipe, and exits with 1", async () => {
  const textRows = Array.from({ length: 2_000 }, (_, index) => ["text", `note_${index}`, `Note ${index}`]);
  const survey = [["type", "name", "label"], ["hologram", "crown", "Crown"], ...textRows];

  const { stdout, exitCode } = await convertFiles({ "trees.xlsx": buildWorkbook({ survey }) });

  expect(JSON.parse(stdout)).toMatchObject({
    definition: { questions: { length: 2_000 } },
    issues: [{ severity: "error", sheet: "survey", row: 2 }],
  });
  expect(exitCode).toBe(1);
});

test.for<{ name: string; files: Record<string, Buffer>; paths?: string[]; sheet: string; cause: RegExp }>([
  {
    name: "a missing workbook",
    files: {},
    paths: ["trees.xlsx"],
    sheet: "trees.xlsx",
    cause: /no such file/,
  },
  {
    name: "a missing CSV file",
    files: { "trees.xlsx": buildSpeciesWorkbook() },
    paths: ["trees.xlsx", "media/species.csv"],
    sheet: "species.csv",
    cause: /no such file/,
  },
  {
    name: "a directory",
    files: {},
    paths: [tmpdir()],
    sheet: basename(tmpdir()),
    cause: /not a regular file/,
  },
  {
    name: "a truncated workbook",
    files: { "trees.xlsx": buildSpeciesWorkbook().subarray(0, 1000) },
    sheet: "trees.xlsx",
    cause: /truncated|damaged|incomplete/,
  },
  {
    name: "a file over MAX_IMPORT_BYTES",
    files: { "trees.xlsx": Buffer.alloc(MAX_IMPORT_BYTES + 1) },
    sheet: "trees.xlsx",
    cause: /limit of 25 MB/,
  },
  {
    name: "files over MAX_IMPORT_TOTAL_BYTES",
    files: { "trees.xlsx": buildSpeciesWorkbook(), "species.csv": Buffer.alloc(MAX_IMPORT_BYTES) },
    paths: ["trees.xlsx", "species.csv", "species.csv"],
    sheet: "species.csv",
    cause: /limit of 50 MB/,
  },
  {
    name: "more than MAX_IMPORT_FILE_COUNT files",
    files: { "species.csv": SPECIES_CSV },
    paths: Array.from({ length: MAX_IMPORT_FILE_COUNT + 1 }, () => "species.csv"),
    sheet: "species.csv",
    cause: /limit of 100/,
  },
])("refuses $name with one issue and one line", async ({ files, paths, sheet, cause }) => {
  const { stdout, ...result } = await convertFiles(files, paths);

  const output = JSON.parse(stdout);
  expect(output).toEqual({
    definition: null,
    issues: [{ severity: "error", sheet, row: 1, message: expect.stringMatching(cause) }],
  });
  expect(result).toEqual({ exitCode: 1, stderr: `${sheet}: ${output.issues[0].message}\n` });
});

test("prints its usage when it has no argument", async () => {
  const result = await convertFiles({});

  expect(result).toEqual({
    exitCode: 1,
    stdout: "",
    stderr: expect.stringMatching(/^Usage: .*FILE \[CSV\.\.\.\]\n$/),
  });
});
