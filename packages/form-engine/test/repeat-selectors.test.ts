import { describe, expect, test } from "vitest";

import {
  compileSurvey,
  createFormState,
  hasRowCapacity,
  listRowAncestry,
  MAX_REPEAT_ROW_COUNT,
} from "../src/index.ts";
import { MAX_QUESTION_INSTANCE_COUNT } from "../src/limits.ts";
import { buildDefinition, buildList, buildQuestion, buildUuid, TEST_CONTEXT } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

const QUESTIONS = [
  buildQuestion("status", "text"),
  buildQuestion("plots", "repeat", { relevant: "${status} != 'closed'" }),
  buildQuestion("stems", "repeat", { parentRepeatId: "plots" }),
  buildQuestion("girth", "decimal", { parentRepeatId: "stems" }),
  buildQuestion("height", "decimal", { parentRepeatId: "stems" }),
];

/** The stem is the first of the second plot. */
function createNestedRows(): { form: FormScenario; firstPlotId: string; plotId: string; stemId: string } {
  const form = new FormScenario(QUESTIONS);
  const firstPlotId = form.addRow("plots");
  const plotId = form.addRow("plots");
  return { form, firstPlotId, plotId, stemId: form.addRow("stems", {}, plotId) };
}

describe("listRowAncestry", () => {
  test("lists a nested row after the row that encloses it", () => {
    const { form, plotId, stemId } = createNestedRows();

    expect(listRowAncestry(form.survey, form.state, stemId)).toEqual([
      { rowId: plotId, repeatPath: { name: "plots" }, index: 1 },
      { rowId: stemId, repeatPath: { name: "stems", rowId: plotId }, index: 0 },
    ]);
  });

  test("renumbers a row when an earlier one is removed", () => {
    const { form, firstPlotId, plotId } = createNestedRows();

    form.removeRow(firstPlotId);

    expect(listRowAncestry(form.survey, form.state, plotId)).toMatchObject([{ index: 0 }]);
  });

  test("is empty at the top level", () => {
    const { form } = createNestedRows();

    expect(listRowAncestry(form.survey, form.state, undefined)).toEqual([]);
  });

  test("is empty when the enclosing row is removed", () => {
    const { form, plotId, stemId } = createNestedRows();

    form.removeRow(plotId);

    expect(listRowAncestry(form.survey, form.state, stemId)).toEqual([]);
  });

  test("is empty when the enclosing repeat is hidden", () => {
    const { form, stemId } = createNestedRows();

    form.setAnswer("status", "closed");

    expect(listRowAncestry(form.survey, form.state, stemId)).toEqual([]);
  });

  test("is empty for a row that a lowered repeatCount hides", () => {
    const form = new FormScenario([
      buildQuestion("visit_count", "integer", { defaultValue: "2" }),
      buildQuestion("visits", "repeat", { repeatCount: "${visit_count}" }),
    ]);
    const rowIds = form.listRowIds("visits");

    form.setAnswer("visit_count", 1);

    expect(rowIds.map((rowId) => listRowAncestry(form.survey, form.state, rowId).length)).toEqual([1, 0]);
  });
});

describe("hasRowCapacity", () => {
  test.each([
    [MAX_REPEAT_ROW_COUNT - 1, true],
    [MAX_REPEAT_ROW_COUNT, false],
  ])("with %i rows is %s", (rowCount, expected) => {
    const survey = compileSurvey(buildDefinition(QUESTIONS));
    const plots = buildList(rowCount, (index) => ({ id: buildUuid(index), answers: {} }));

    const state = createFormState(survey, { plots }, TEST_CONTEXT);

    expect(hasRowCapacity(survey, state, { name: "plots" })).toBe(expected);
  });

  test.each([
    [2, true],
    [1, false],
  ])("for a row of two questions, with capacity for %i more instances, is %s", (remainingCount, expected) => {
    const { form, plotId } = createNestedRows();

    const state = { ...form.state, instanceCount: MAX_QUESTION_INSTANCE_COUNT - remainingCount };

    expect(hasRowCapacity(form.survey, state, { name: "stems", rowId: plotId })).toBe(expected);
  });
});
