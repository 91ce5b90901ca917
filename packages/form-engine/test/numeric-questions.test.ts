import { expect, test } from "vitest";
import { compileSurvey, listNumericQuestionNames } from "../src/index.ts";
import { buildCalculate, buildDefinition, buildQuestion } from "./builders.ts";

test.each([
  ["${width} * 2", true],
  ["-${label}", true],
  ["${width}", true],
  ["${area}", true],
  ["round(${label})", true],
  ["if(${width} > 1, 2, '')", true],
  ["coalesce(${width}, 0)", true],
  ["${width} + 1 > 2", false],
  ["${label}", false],
  ["if(${width} > 1, 2, 'none')", false],
  ["concat(0, ${width})", false],
  ["today()", false],
])("the calculation %s is numeric: %s", (calculation, isNumeric) => {
  const questions = [
    buildCalculate("result", calculation),
    buildCalculate("area", "${width} * ${width}"),
    buildQuestion("width", "decimal"),
    buildQuestion("label", "text"),
  ];

  const numericNames = listNumericQuestionNames(compileSurvey(buildDefinition(questions)));

  expect(numericNames.has("result")).toBe(isNumeric);
});
