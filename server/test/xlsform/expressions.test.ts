import { describe, expect, test } from "vitest";
import { convertForm, convertRow, YES_NO, type Row } from "../support/xlsforms.ts";

function buildGroup(name: string, rows: Row[]): Row[] {
  return [{ type: "begin group", name }, ...rows, { type: "end group" }];
}

const AGE = { type: "integer", name: "age", label: "Age" };

function convertWithTwoAges(lastRow: Row) {
  return convertForm([...buildGroup("mother", [AGE]), ...buildGroup("child", [AGE]), lastRow]);
}

describe("spelling", () => {
  test.each([
    ["${a} = ‘oak’", "${a} = 'oak'"],
    ["${a} = “oak”", '${a} = "oak"'],
    ["${a} = 'oak’ or ${a} = 'ash’", "${a} = 'oak' or ${a} = 'ash'"],
    ["${a} = 'l’olivier'", "${a} = 'l’olivier'"],
    ["${a} = 'A OR B' OR NOT(${a} = 1)", "${a} = 'A OR B' or not(${a} = 1)"],
    ["${a} = 1 OR (${a} = 2)", "${a} = 1 or (${a} = 2)"],
    ["${a} = 'l’if' OR ${a} = 'ash'", "${a} = 'l’if' or ${a} = 'ash'"],
    ["${a} = 'oak’ or ${a} = ‘ash'", "${a} = 'oak' or ${a} = 'ash'"],
    ["${a} = \u200f1", "${a} = 1"],
    ["${a} &gt;= 1", "${a} >= 1"],
    ["${a} != NULL", "${a} != null"],
    ["TRUE", "true()"],
    ["/data/a = '/x/y'", "../a = '/x/y'"],
  ])("reads %s", async (relevant, expected) => {
    expect((await convertRow({ relevant })).question.relevant).toBe(expected);
  });

  test("a trigger with no calculation clears the answer", async () => {
    expect((await convertRow({ trigger: "${a}" })).question).toMatchObject({
      trigger: "${a}",
      calculation: "''",
    });
  });
});

describe("a name that two rows have", () => {
  test("is renamed after the later row's group, with a warning", async () => {
    const { names, warnings } = await convertForm([
      ...buildGroup("mother", [AGE]),
      ...buildGroup("child", [AGE]),
    ]);

    expect({ names, warnings }).toMatchObject({
      names: ["mother", "age", "child", "age_child"],
      warnings: [{ row: 6, column: "name", message: expect.stringContaining("“age_child”") }],
    });
  });

  test("stays with the question rather than its group", async () => {
    expect((await convertForm(buildGroup("age", [AGE]))).questions.age.type).toBe("integer");
  });

  test("means the nearest one in rules and labels", async () => {
    const note = {
      type: "note",
      name: "adult",
      label: "Aged ${age}",
      relevant: "${age} > 17 and ../age < 99",
    };

    const { questions } = await convertForm([
      ...buildGroup("mother", [AGE]),
      ...buildGroup("child", [AGE, note]),
    ]);

    expect(questions.adult).toMatchObject({
      labels: { en: "Aged ${age_child}" },
      relevant: "${age_child} > 17 and ${age_child} < 99",
    });
  });

  test("is followed into jr:choice-name", async () => {
    const select = { type: "select_one yes_no", name: "ill", label: "Ill" };
    const calculate = { type: "calculate", name: "text", calculation: "jr:choice-name(${ill}, '${ill}')" };
    const rows = [...buildGroup("mother", [select]), ...buildGroup("child", [select, calculate])];

    const { questions } = await convertForm(rows, { choices: YES_NO });

    expect(questions.text.calculation).toBe("jr:choice-name(${ill_child}, '${ill_child}')");
  });

  test.each(["../child/age", "/data/child/age"])("is told apart by the path %s", async (calculation) => {
    const { questions } = await convertWithTwoAges({ type: "calculate", name: "copy", calculation });

    expect(questions.copy.calculation).toBe("${age_child}");
  });

  test("is a warning where a label could mean either", async () => {
    const { warnings } = await convertWithTwoAges({ type: "note", name: "adult", label: "Aged ${age}" });

    expect(warnings).toMatchObject([
      { row: 6 },
      { row: 8, message: expect.stringContaining("rows 3 and 6") },
    ]);
  });

  test("is an error where a rule could mean either", async () => {
    const { errors } = await convertWithTwoAges({ type: "note", name: "adult", relevant: "${age} > 17" });

    expect(errors).toMatchObject([{ row: 8, message: expect.stringContaining("rows 3 and 6") }]);
  });
});

describe("names", () => {
  test("an invalid name is replaced, also in the rules that read it", async () => {
    const { questions } = await convertForm([
      { type: "text", name: "1st name" },
      { type: "calculate", name: "copy", calculation: "${1st name}" },
    ]);

    expect(questions.copy.calculation).toBe("${_1st_name}");
  });

  test("notes need no name", async () => {
    const notes = ["Hello", "Goodbye"].map((label) => ({ type: "note", name: undefined, label }));

    expect(await convertForm(notes)).toMatchObject({ names: ["note", "note_2"], issues: [] });
  });
});
