import { expect, test } from "vitest";
import type { DatasetQuestion } from "~/api/datasets";
import { buildCondition, describeCondition, listOperators } from "./answer-conditions";

function buildQuestion(overrides: Partial<DatasetQuestion>): DatasetQuestion {
  return {
    name: "condition",
    label: "Condition",
    type: "text",
    columnType: "text",
    choices: [],
    choiceCount: 0,
    isInLatestVersion: true,
    ...overrides,
  };
}

test.each([
  { type: "barcode", columnType: "text", expectedLabel: "contains" },
  { type: "select_one", columnType: "text", expectedLabel: "is" },
  { type: "select_multiple", columnType: "text", expectedLabel: "includes" },
  { type: "calculate", columnType: "decimal", expectedLabel: "is at least" },
  { type: "datetime", columnType: "datetime", expectedLabel: "is on or after" },
  { type: "time", columnType: "time", expectedLabel: "is at or after" },
  { type: "geopoint", columnType: "decimal", expectedLabel: "is answered" },
  { type: "photo", columnType: "text", expectedLabel: "is answered" },
] as const)("the first operator of a $type is “$expectedLabel”", ({ type, columnType, expectedLabel }) => {
  expect(listOperators(buildQuestion({ type, columnType }))[0]?.label).toBe(expectedLabel);
});

test("a numeric question is compared with a number", () => {
  const question = buildQuestion({ type: "integer", columnType: "integer" });

  expect(buildCondition(question, "at_least", ["0"])).toMatchObject({ value: 0 });
});

test("a barcode is compared with text, which keeps its leading zeros", () => {
  const question = buildQuestion({ type: "barcode" });

  expect(buildCondition(question, "is_any_of", ["007"])).toMatchObject({ values: ["007"] });
});

test("a blank value gives no condition", () => {
  const question = buildQuestion({ type: "integer", columnType: "integer" });

  expect(buildCondition(question, "at_most", [" "])).toBeUndefined();
});

test.each([
  { values: ["good"], expectedValue: "Good" },
  { values: ["good", "removed"], expectedValue: "Good or removed" },
  { values: ["good", "fair", "poor"], expectedValue: "Good or 2 others" },
])("the values $values are described as “$expectedValue”", ({ values, expectedValue }) => {
  const question = buildQuestion({ type: "select_one", choices: [{ value: "good", label: "Good" }] });

  const description = describeCondition(question, {
    questionName: "condition",
    operator: "is_none_of",
    values,
  });

  expect(description).toEqual({ subject: "Condition", operator: "is not", value: expectedValue });
});
