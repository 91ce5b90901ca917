import { expect, test } from "vitest";

import { createFormState, getDraftAnswers, setAnswer } from "../src/index.ts";
import { buildCalculate, buildQuestion, TEST_CONTEXT } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

function createSiteForm(): FormScenario {
  return new FormScenario([
    buildQuestion("width", "decimal", { defaultValue: "20" }),
    buildCalculate("is_wide", "${width} > 10"),
    buildQuestion("reason", "text", { relevant: "${width} > 10", required: true }),
    buildQuestion("trees", "repeat"),
    buildQuestion("height", "decimal", { parentRepeatId: "trees" }),
  ]);
}

test.each(["is_wide", "reason", "trees"])("keeps the identity of the unchanged state of %s", (name) => {
  const form = createSiteForm();
  const expected = form.getQuestionState(name);

  form.setAnswer("width", 30);

  expect(form.getQuestionState(name)).toBe(expected);
});

test("keeps the identity of a repeat's row ids when a cell changes", () => {
  const form = createSiteForm();
  const rowId = form.addRow("trees");
  const expected = form.listRowIds("trees");

  form.setAnswer("height", 3, rowId);

  expect(form.listRowIds("trees")).toBe(expected);
});

test("returns the same state when an answer is set to its current value", () => {
  const form = createSiteForm();
  const expected = form.state;

  form.setAnswer("width", 20);

  expect(form.state).toBe(expected);
});

test("is frozen, so that Immer does not walk it", () => {
  const { survey, state } = createSiteForm();

  expect(Object.isFrozen(setAnswer(survey, state, { name: "width" }, 30))).toBe(true);
});

test("is plain data that survives JSON", () => {
  const form = createSiteForm();
  form.addRow("trees", { height: "3," });

  expect(JSON.parse(JSON.stringify(form.state))).toEqual(form.state);
});

test("ignores a saved answer to a question that the survey lacks", () => {
  const { survey } = createSiteForm();

  const state = createFormState(survey, { width: 5, depth: 2 }, TEST_CONTEXT);

  expect(getDraftAnswers(survey, state)).toEqual({ width: 5, is_wide: false });
});

test.each([
  ["depth", "is not in the survey"],
  ["is_wide", "takes no input"],
  ["height", "does not match the nearest repeat"],
])("refuses to set %s at the top level", (name, expected) => {
  expect(() => createSiteForm().setAnswer(name, 1)).toThrow(expected);
});

test.each(["constructor", "toString", "hasOwnProperty", "_id", "root", "año.2"])(
  "treats %s as an ordinary name",
  (name) => {
    const form = new FormScenario([
      buildQuestion(name, "text"),
      buildCalculate("copy", `concat('<', \${${name}}, '>')`),
    ]);
    form.restoreDraft();
    const emptyDraft = form.getDraft();

    form.setAnswer(name, "oak");
    form.restoreDraft();

    expect(Object.entries(emptyDraft)).toEqual([["copy", "<>"]]);
    expect(Object.entries(form.getSubmission())).toEqual([
      [name, "oak"],
      ["copy", "<oak>"],
    ]);
  },
);
