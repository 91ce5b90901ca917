import { MAX_CHOICE_COUNT, type Choice } from "@cairnfield/form-engine";
import { expect, test } from "vitest";
import { buildChoice, buildScope, buildSurvey } from "~/test/survey-builder";
import { createImportTarget, guessImportSettings, planImport, removeTitleRows } from "./import-choices";

interface ImportOptions {
  items?: Choice[];
  type?: string;
  mode?: "append" | "replace";
}

/** Each line is a row, with `|` between its cells. An empty line is left out, as the server does. */
function importLines(
  lines: string[],
  { items = [], type = "select_one", mode = "append" }: ImportOptions = {},
) {
  const scope = buildScope(
    buildSurvey([{ name: "species", type, choiceListId: "list" }], { list: items }),
    "species",
  );
  const target = createImportTarget(scope);
  const rows = lines.filter((line) => line !== "").map((line) => line.split("|"));
  const rowNumbers = lines.flatMap((line, index) => (line === "" ? [] : index + 1));
  const table = removeTitleRows({ rows, rowNumbers }, target);
  return planImport(scope, table, { ...guessImportSettings(table, target), mode });
}

test.each([
  "value|label|label:es|family",
  "NAME|Label::English (en)|LABEL::Spanish (es)|Family",
  "Code|English|Español|family",
  "id|Name|label_es|family",
  "Stored value|Label (English)|label::Spanish|family",
])("understands the headings %s", (header) => {
  expect(importLines([header, "q1|Oak|Roble|Beech"]).choices).toEqual([
    { value: "q1", labels: { en: "Oak", es: "Roble" }, properties: { family: "Beech" } },
  ]);
});

test.each([
  [["Red oak"], buildChoice("red_oak", "Red oak")],
  [["English"], buildChoice("english", "English")],
  [["en|English"], buildChoice("en", "English")],
  [["|q1|Oak|"], buildChoice("q1", "Oak")],
  [["name|Tree family", "Red oak|Beech"], buildChoice("red_oak", "Red oak", { tree_family: "Beech" })],
  [["list_name|name|label|label::French (fr)", "trees|q1|Oak|Chêne"], buildChoice("q1", "Oak")],
  [["Our trees|", "value|label", "q1|Oak"], buildChoice("q1", "Oak")],
  [["Exported|2026", "value|label", "q1|Oak"], buildChoice("q1", "Oak")],
  [["Our trees", "", "Label", "Oak"], buildChoice("oak", "Oak")],
  [["value", "Q1"], buildChoice("Q1")],
])("reads %j", (lines, expectedChoice) => {
  expect(importLines(lines).choices).toEqual([expectedChoice]);
});

test.each([
  [["Box", "Label", "Tin"]],
  [["Age", "", "Name", "", "Sex"]],
  [["box|Box", "label|Label", "name|Name"]],
])("takes no row of %j for a title", (lines) => {
  expect(importLines(lines).choices).toHaveLength(3);
});

test("gives labels that differ only in symbols their own values", () => {
  expect(importLines(["<5", ">5", "5"]).choices.map(({ value }) => value)).toEqual(["5", "5_2", "5_3"]);
});

test("replacing by labels keeps the stored values that the labels had", () => {
  const plan = importLines(["Ash", "Oak"], {
    items: [buildChoice("1", "Oak"), buildChoice("2", "Elm")],
    mode: "replace",
  });

  expect(plan.choices).toEqual([buildChoice("ash", "Ash"), buildChoice("1", "Oak")]);
});

test("accepts one value under two parents", () => {
  expect(importLines(["value|label|region", "c|Central|n", "c|Central|s"]).faults).toEqual([]);
});

test.each([
  [["value|label", "a|Ash", "a|Alder"], {}, "Row 3: “Alder” repeats the stored value “a” of row 2."],
  [
    ["Our trees|", "value|label", "", "a|Ash", "", "a|Alder"],
    {},
    "Row 6: “Alder” repeats the stored value “a” of row 4.",
  ],
  [
    ["Oak"],
    { items: [buildChoice("1", "Oak")] },
    "Row 1: “Oak” has the stored value “1”, which is already in the list.",
  ],
  [
    ["value|label", "red oak|Oak"],
    { type: "select_multiple" },
    "Row 2: the stored value “red oak” has a space, which a multiple choice cannot store.",
  ],
  [["value|label|region", "||north"], {}, "Row 2: it has no label and no stored value."],
  [
    ["value|label", "1,250|Deep"],
    {},
    "Row 2: the stored value “1,250” can be read two ways. Use a decimal point and no thousands separator.",
  ],
  [["value|label"], {}, "There are no rows of choices."],
])("refuses %j", (lines, options, expectedFault) => {
  expect(importLines(lines, options).faults).toEqual([expectedFault]);
});

test("names the first row over the survey's limit", () => {
  const items = Array.from({ length: MAX_CHOICE_COUNT - 1 }, (_item, index) => buildChoice(String(index)));

  expect(importLines(["Oak", "Ash"], { items }).faults).toEqual([
    "Row 2 and those after it do not fit. A survey can have at most 200,000 choices.",
  ]);
});
