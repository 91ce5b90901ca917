import { validateDefinition } from "@cairnfield/form-engine";
import { expect, test } from "vitest";
import { buildSurvey } from "~/test/survey-builder";
import { describeIssue } from "./issue-text";

test.each([
  ["${hieght} > 1", "No question is named “hieght”."],
  ["1 >", "The expression is not finished."],
  ["1 > > 2", "“>” is not expected here."],
  ["squirt(4) > 1", "There is no function called “squirt”."],
  ["today(1)", "today() has too many or too few values between its brackets."],
  ["1 = yes", "Write ${yes} for an answer, or 'yes' for text."],
])("explains the expression %s", (relevant, expectedText) => {
  const definition = buildSurvey([{ name: "height", type: "decimal", relevant }]);

  expect(validateDefinition(definition).map((issue) => describeIssue(issue, definition))).toEqual([
    expectedText,
  ]);
});
