import { expect, test } from "vitest";
import type { XlsformConversion, XlsformIssue } from "~/api/xlsforms";
import { buildIndentedSurvey } from "~/test/indented-survey";
import { describeContents, describeQuestions, getImportOffer } from "./conversion-text";

const ERROR: XlsformIssue = { severity: "error", sheet: "survey", row: 2, message: "Unsupported." };

function buildConversion(fields: Partial<XlsformConversion>): XlsformConversion {
  return {
    definition: buildIndentedSurvey(["a"]),
    issues: [ERROR],
    omittedQuestionNames: [],
    missingFileNames: [],
    ...fields,
  };
}

test("offers the whole import when there are only warnings", () => {
  const conversion = buildConversion({ issues: [{ ...ERROR, severity: "warning" }] });

  expect(getImportOffer(conversion)).toEqual({ kind: "complete" });
});

test.each([
  [{ omittedQuestionNames: ["b"] }, "Import without the unsupported question"],
  [{ omittedQuestionNames: ["b", "c"] }, "Import without the 2 unsupported questions"],
  [
    { omittedQuestionNames: ["b", "c"], missingFileNames: ["c.csv"] },
    "Import without the 2 affected questions",
  ],
  [
    { omittedQuestionNames: ["b"], issues: [ERROR, ERROR] },
    "Import without 1 question and other faulty parts",
  ],
  [{}, "Import without the faulty parts"],
])("names what errors leave out of %j", (fields, label) => {
  expect(getImportOffer(buildConversion(fields))).toEqual({ kind: "partial", label });
});

test("offers no import when only a group is left", () => {
  expect(getImportOffer(buildConversion({ definition: buildIndentedSurvey(["site:group"]) }))).toEqual({
    kind: "none",
  });
});

test.each([
  [["a", "b"], "2 questions"],
  [["site:group"], "1 group"],
  [["stems:repeat", "  a"], "1 question and 1 group"],
])("describes %j as %s", (lines, expectedText) => {
  expect(describeQuestions(buildIndentedSurvey(lines).questions)).toBe(expectedText);
});

test("counts the questions without their groups", () => {
  expect(describeContents(buildIndentedSurvey(["site:group", "  species:select_one"]))).toBe(
    "1 question · 2 languages · 1 choice list",
  );
});
