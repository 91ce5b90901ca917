import { describe, expect, test } from "vitest";

import { addRepeatRow, createFormState, MAX_REPEAT_ROW_COUNT, type Question } from "../src/index.ts";
import { buildCalculate, buildList, buildQuestion, buildUuid, TEST_CONTEXT } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

function createTreeForm(...otherQuestions: Question[]): FormScenario {
  return new FormScenario([
    buildQuestion("trees", "repeat", { required: true }),
    buildQuestion("height", "decimal", { parentRepeatId: "trees", constraint: ". < 100" }),
    ...otherQuestions,
  ]);
}

describe("a repeat", () => {
  test("submits its rows with their ids", () => {
    const form = createTreeForm();

    const firstRowId = form.addRow("trees", { height: "4" });
    const secondRowId = form.addRow("trees");

    expect(form.getSubmission()).toEqual({
      trees: [
        { id: firstRowId, answers: { height: 4 } },
        { id: secondRowId, answers: {} },
      ],
    });
  });

  test("needs a row when it is required", () => {
    expect(createTreeForm().listErrors()).toEqual([{ path: { name: "trees" }, code: "required" }]);
  });

  test.each([
    ["sum(${height})", 10],
    ["min(${height})", 4],
    ["max(${height})", 6],
    ["count(${trees})", 3],
    ["count-non-empty(${height})", 2],
    ["join('/', ${height})", "4//6"],
    ["${height} = 6", true],
    ["indexed-repeat(${height}, ${trees}, 3)", 6],
    ["indexed-repeat(${height}, ${trees}, 4)", undefined],
    ["indexed-repeat(${height}, ${trees}, -2)", undefined],
  ])("with heights 4, empty and 6 makes %s give %s", (calculation, expected) => {
    const form = createTreeForm(buildCalculate("result", calculation));

    for (const height of ["4", "", "6"]) form.addRow("trees", { height });

    expect(form.getValue("result")).toBe(expected);
  });

  test.each(["${height} * ${scale}", "../height * ../../scale"])(
    "reads its own row and then outwards in %s",
    (calculation) => {
      const form = createTreeForm(
        buildCalculate("scaled", calculation, { parentRepeatId: "trees" }),
        buildQuestion("scale", "integer"),
      );
      const rowIds = [form.addRow("trees", { height: 1 }), form.addRow("trees", { height: 2 })];

      form.setAnswer("scale", 10);

      expect(rowIds.map((rowId) => form.getValue("scaled", rowId))).toEqual([10, 20]);
    },
  );

  test("gives an error when a row is added past the row limit", () => {
    const form = createTreeForm();
    const trees = buildList(MAX_REPEAT_ROW_COUNT, (index) => ({ id: buildUuid(100 + index), answers: {} }));
    form.state = createFormState(form.survey, { trees }, TEST_CONTEXT);

    form.addRow("trees");

    expect(form.listErrors()).toEqual([{ path: { name: "trees" }, code: "too_many_rows" }]);
  });

  test("refuses a row id that is not a UUID", () => {
    const { survey, state } = createTreeForm();

    expect(() => addRepeatRow(survey, state, { name: "trees" }, "__proto__")).toThrow("not a UUID");
  });

  test("refuses a row id that is in use", () => {
    const form = createTreeForm();
    const rowId = form.addRow("trees");

    expect(() => addRepeatRow(form.survey, form.state, { name: "trees" }, rowId)).toThrow("already");
  });
});

describe("removing a row", () => {
  function removeFirstRow(): { form: FormScenario; removedRowId: string; remainingRowId: string } {
    const form = createTreeForm(
      buildCalculate("number", "position(..)", { parentRepeatId: "trees" }),
      buildCalculate("total", "sum(${height})"),
    );
    const removedRowId = form.addRow("trees", { height: 4 });
    const remainingRowId = form.addRow("trees", { height: 150 });
    form.removeRow(removedRowId);
    return { form, removedRowId, remainingRowId };
  }

  test("updates aggregates", () => {
    expect(removeFirstRow().form.getValue("total")).toBe(150);
  });

  test("renumbers the later rows", () => {
    const { form, remainingRowId } = removeFirstRow();

    expect(form.getValue("number", remainingRowId)).toBe(1);
  });

  test("leaves an error with its own row", () => {
    const { form, remainingRowId } = removeFirstRow();

    expect(form.listErrors()).toEqual([
      { path: { name: "height", rowId: remainingRowId }, code: "constraint" },
    ]);
  });

  test("shows the row's questions as hidden to a selector that is still mounted", () => {
    const { form, removedRowId } = removeFirstRow();

    expect(form.getQuestionState("height", removedRowId)).toEqual({ isRelevant: false });
  });

  test("changes nothing the second time", () => {
    const { form, removedRowId } = removeFirstRow();
    const expected = form.state;

    form.removeRow(removedRowId);

    expect(form.state).toBe(expected);
  });
});

describe("nested repeats", () => {
  function createPlotForm(): {
    form: FormScenario;
    firstPlotId: string;
    secondPlotId: string;
    lastStemId: string;
  } {
    const form = new FormScenario([
      buildQuestion("plots", "repeat"),
      buildQuestion("stems", "repeat", { parentRepeatId: "plots" }),
      buildQuestion("girth", "integer", { parentRepeatId: "stems" }),
      buildCalculate("code", "concat(position(../..), '.', position(..))", { parentRepeatId: "stems" }),
      buildCalculate("plot_total", "sum(${girth})", { parentRepeatId: "plots" }),
      buildCalculate("first_girth", "indexed-repeat(${girth}, ${stems}, 1)", { parentRepeatId: "plots" }),
      buildCalculate("total", "sum(${girth})"),
      buildCalculate("sample", "indexed-repeat(${girth}, ${plots}, 1, ${stems}, 2)"),
    ]);
    const firstPlotId = form.addRow("plots");
    const secondPlotId = form.addRow("plots");
    form.addRow("stems", { girth: 1 }, firstPlotId);
    form.addRow("stems", { girth: 2 }, firstPlotId);
    const lastStemId = form.addRow("stems", { girth: 40 }, secondPlotId);
    return { form, firstPlotId, secondPlotId, lastStemId };
  }

  test("aggregate within the reader's own outer row", () => {
    const { form, firstPlotId } = createPlotForm();

    expect(form.getValue("plot_total", firstPlotId)).toBe(3);
  });

  test("give a position at each level", () => {
    const { form, lastStemId } = createPlotForm();

    expect(form.getValue("code", lastStemId)).toBe("2.1");
  });

  test("are indexed level by level", () => {
    expect(createPlotForm().form.getValue("sample")).toBe(2);
  });

  test("use the reader's own outer row when it is not indexed", () => {
    const { form, secondPlotId } = createPlotForm();

    expect(form.getValue("first_girth", secondPlotId)).toBe(40);
  });

  test("lose their inner rows with the outer row", () => {
    const { form, firstPlotId } = createPlotForm();

    form.removeRow(firstPlotId);

    expect(form.getValue("total")).toBe(40);
  });
});

describe("a repeat count", () => {
  function createHouseholdForm(): FormScenario {
    const form = new FormScenario([
      buildQuestion("size", "integer"),
      buildQuestion("members", "repeat", { repeatCount: "${size}" }),
      buildQuestion("age", "integer", { parentRepeatId: "members", defaultValue: "position(..) * 10" }),
      buildCalculate("ages", "join(' ', ${age})"),
    ]);
    form.setAnswer("size", 3);
    return form;
  }

  test("creates rows with their defaults", () => {
    expect(createHouseholdForm().getValue("ages")).toBe("10 20 30");
  });

  test("drops surplus rows from the submission", () => {
    const form = createHouseholdForm();
    const [id] = form.listRowIds("members");

    form.setAnswer("size", 1);

    expect(form.getSubmission()).toEqual({ size: 1, members: [{ id, answers: { age: 10 } }], ages: "10" });
  });

  test("restores surplus rows when it increases again", () => {
    const form = createHouseholdForm();
    form.setAnswer("age", 7, form.listRowIds("members")[2]);
    form.setAnswer("size", "");
    form.restoreDraft();

    form.setAnswer("size", 4);

    expect(form.getValue("ages")).toBe("10 20 7 40");
  });

  test("gives an error and no new rows above the row limit", () => {
    const form = createHouseholdForm();

    form.setAnswer("size", MAX_REPEAT_ROW_COUNT + 1);

    expect(form.listErrors()).toEqual([{ path: { name: "members" }, code: "too_many_rows" }]);
    expect(form.listRowIds("members")).toHaveLength(3);
  });

  test("gives an error when rows times questions exceed the instance limit", () => {
    const form = new FormScenario([
      buildQuestion("rows", "repeat", { repeatCount: String(MAX_REPEAT_ROW_COUNT) }),
      ...buildList(200, (index) => buildQuestion(`cell${index}`, "text", { parentRepeatId: "rows" })),
    ]);

    expect(form.listErrors()).toEqual([{ path: { name: "rows" }, code: "too_many_rows" }]);
  });

  test("forbids addRepeatRow", () => {
    expect(() => createHouseholdForm().addRow("members")).toThrow("repeatCount");
  });
});
