import { validateDefinition } from "@cairnfield/form-engine";
import { describe, expect, test } from "vitest";
import { convertForm, convertRow } from "../support/xlsforms.ts";

describe("an error names its cell and cause", () => {
  test.each([
    ["type", "geoshape", "“geoshape” is not supported"],
    ["type", "rank yes_no", "“rank yes_no” is not supported"],
    ["type", "interger", "Did you mean “integer”?"],
    ["type", "select_one", "needs the name of a choice list"],
    ["type", "select_one trees", "“trees”, which is not on the choices sheet"],
    ["type", "select_one ${a}", "from a repeat’s answers"],
    ["type", "select_one_from_file sites.geojson", "only from a CSV file"],
    ["type", "select_one_from_file sites.csv", "“sites.csv”, which is missing"],
    ["type", "", "has no type"],
    ["required", "${a} = 'x'", "only yes or no"],
    ["appearance", "search('sites')", "search()"],
    ["save_to", "height", "entity"],
    ["relevant", "${A} = 1", "Did you mean “a”?"],
    ["relevant", "${a} = ", "cannot be read"],
    ["relevant", "${a} = oak", "bare word “oak”"],
    ["relevant", "${q} = 1", "depends on itself"],
    ["relevant", "selected(${a})", "expected 2"],
    ["constraint", "area(${a}) > 0", "area()"],
    ["calculation", "instance('sites')/root/item[name = ${a}]/label", "instance('sites')"],
    ["calculation", "count(${a}[. = 1])", "predicate"],
    ["calculation", 'pulldata("@geopoint", ${a}, "x")', '"@geopoint"'],
    ["calculation", "pulldata('sites', 'x', 'id', ${a})", "“sites.csv”, which is missing"],
    ["constraint", "regex(., '(?=a)a')", "lookahead"],
    ["trigger", "${a}, ${q}", "only one is supported"],
    ["body::esri:visible", "${a} = oak", "bare word “oak”"],
    ["default", "${last-saved#q}", "last-saved"],
  ])("%s: %s", async (column, cell, cause) => {
    const { errors } = await convertRow({ [column]: cell });

    expect(errors).toMatchObject([
      { sheet: "survey", row: 3, column, message: expect.stringContaining(cause) },
    ]);
  });
});

describe("a form with several errors", () => {
  const ROWS = [
    { type: "video", name: "clip", label: "Clip", constraint: "wq:length(5)" },
    { type: "calculate", name: "has_clip", calculation: "${clip} != ''" },
    { type: "text", name: "caption", label: "Caption of ${clip}", relevant: "${has_clip}" },
    { type: "begin loop over sites", name: "visits" },
    { type: "text", name: "visitor", label: "Visitor" },
    { type: "end loop" },
    { type: "range", name: "score", label: "Score", parameters: "step=50" },
  ];

  test("reports them all at once", async () => {
    const { errors } = await convertForm(ROWS);

    expect(errors.map(({ row, column }) => `${row} ${column}`)).toEqual([
      "2 type",
      "2 constraint",
      "3 calculation",
      "4 relevant",
      "5 type",
      "8 parameters",
    ]);
  });

  test("lists the questions that it leaves out", async () => {
    expect((await convertForm(ROWS)).omittedQuestionNames).toEqual([
      "clip",
      "has_clip",
      "visits",
      "visitor",
      "score",
    ]);
  });

  test("keeps a question without the rule that reads an omitted one", async () => {
    const { questions } = await convertForm(ROWS);

    expect(questions.caption).toMatchObject({ labels: { en: "Caption of …" }, relevant: undefined });
  });

  test("gives a definition that can be published", async () => {
    expect(validateDefinition((await convertForm(ROWS)).definition)).toEqual([]);
  });
});

test("a repeat's condition on its row's position is an error", async () => {
  const { errors } = await convertForm([
    { type: "begin repeat", name: "tree", relevant: "position(..) < 3" },
    { type: "end repeat" },
  ]);

  expect(errors).toMatchObject([{ row: 2, column: "relevant" }]);
});

test("a question inside 11 groups is an error", async () => {
  const groups = Array.from({ length: 11 }, (_, index) => ({ type: "begin group", name: `g${index}` }));

  const { errors } = await convertForm([
    ...groups,
    { type: "text", name: "a" },
    ...groups.map(() => ({ type: "end group" })),
  ]);

  expect(errors).toMatchObject([{ row: 13, message: "“a” is inside more than 10 groups and repeats." }]);
});

test("each error of an omitted question says that it is left out", async () => {
  const { errors } = await convertRow({ type: "calculate", relevant: "${a} =", calculation: "area(${a})" });

  expect(errors.map(({ effect }) => effect)).toEqual(["“q” is left out.", "“q” is left out."]);
});

test("a rule past the length limit is an error", async () => {
  const { errors } = await convertRow({ relevant: "A".repeat(10_001) });

  expect(errors).toMatchObject([{ message: expect.stringContaining("longer than 10000 characters") }]);
});

test("a long cycle is named by its first questions", async () => {
  const rows = Array.from({ length: 20 }, (_, index) => ({
    type: "text",
    name: `q${index}`,
    relevant: `\${q${(index + 1) % 20}}`,
  }));

  expect((await convertForm(rows)).errors).toMatchObject([{ message: expect.stringContaining("q9 → …") }]);
});

test("a form with too many interlocking cycles is refused", async () => {
  const rows = Array.from({ length: 200 }, (_, index) => ({
    type: "text",
    name: `q${index}`,
    relevant: `\${q${(index + 1) % 200}} or \${q${Math.max(index - 1, 0)}}`,
  }));

  await expect(convertForm(rows)).rejects.toThrow("too many rules that depend on each other");
});

test("an unknown type that resembles no other has no suggestion", async () => {
  expect((await convertRow({ type: "list" })).errors).toMatchObject([
    { message: "The type “list” is unknown." },
  ]);
});

test("past 1,000 errors, the rest are counted", async () => {
  const { errors } = await convertForm(
    Array.from({ length: 1_200 }, (_, index) => ({ type: "video", name: `v${index}` })),
  );

  expect(errors.slice(1_000)).toMatchObject([{ message: "From here on, 200 more errors are not listed." }]);
});
