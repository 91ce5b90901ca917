import { expect, test } from "vitest";

import { validateDefinition, type Question } from "../src/index.ts";
import { buildDefinition, buildQuestion } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

const TENTHS = { start: -0.3, end: 0.3, step: 0.1 };
const DESCENDING = { start: 10, end: 0, step: 3 };

test.each([
  [TENTHS, Math.fround(0.2), 0.2],
  [TENTHS, Math.fround(0.3), 0.3],
  [TENTHS, -0.3 + 3 * 0.1, 0],
  [DESCENDING, 10, 10],
  [DESCENDING, 7, 7],
  [DESCENDING, 0, 0],
])("the range %j submits %d as %d", (range, input, expected) => {
  const form = new FormScenario([buildQuestion("score", "range", { range })]);

  form.setAnswer("score", input);

  expect(form.getSubmission()).toEqual({ score: expected });
});

test.each([
  [TENTHS, 0.25],
  [DESCENDING, 3],
  [DESCENDING, 13],
  [DESCENDING, -2],
])("the range %j refuses %d", (range, input) => {
  const form = new FormScenario([buildQuestion("score", "range", { range })]);

  form.setAnswer("score", input);

  expect(form.listErrors()).toEqual([{ path: { name: "score" }, code: "out_of_range" }]);
});

test.each<Partial<Question>>([{ calculation: "7 div 2" }, { defaultValue: "3.5" }])(
  "a range with %j may fall between steps",
  (overrides) => {
    const form = new FormScenario([buildQuestion("score", "range", overrides)]);

    expect(form.getSubmission()).toEqual({ score: 3.5 });
  },
);

test.each([DESCENDING, { start: 0.1, end: 0.3, step: 0.2 }])("the range %j may be published", (range) => {
  expect(validateDefinition(buildDefinition([buildQuestion("score", "range", { range })]))).toEqual([]);
});
