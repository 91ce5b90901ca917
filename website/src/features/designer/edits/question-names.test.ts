import { describe, expect, test } from "vitest";
import { buildIndentedSurvey } from "~/test/indented-survey";
import { deriveName, findNameIssue } from "./question-names";

describe("deriveName", () => {
  test.each([
    ["Crown dieback (%)", "crown_dieback"],
    ["¿Cuántos años?", "cuantos_anos"],
    ["3 largest stems", "q_3_largest_stems"],
    ["पेड़ की ऊँचाई", "पेड़_की_ऊँचाई"],
    ["Is there anything else that the office should know?", "is_there_anything_else_that_the"],
    ["__proto__", "proto"],
    ["?!", "question"],
  ])("derives a name from %j", (label, expected) => {
    expect(deriveName(label, "text")).toBe(expected);
  });
});

describe("findNameIssue", () => {
  test.each([
    ["age", undefined],
    ["height", "duplicate_value"],
    ["tree age", "invalid_value"],
    ["", "invalid_value"],
  ])("checks the name %j", (name, expectedCode) => {
    expect(findNameIssue(buildIndentedSurvey(["age", "height"]), "age", name)?.code).toBe(expectedCode);
  });
});
