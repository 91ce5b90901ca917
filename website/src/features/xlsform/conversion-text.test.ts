import { expect, test } from "vitest";
import type { XlsformConversion, XlsformIssue } from "~/api/xlsforms";
import { buildApiError } from "~/test/api-error";
import { buildIndentedSurvey } from "~/test/indented-survey";
import {
  describeContents,
  describeConversionError,
  describeQuestions,
  getImportOffer,
} from "./conversion-text";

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

test.each([
  [
    buildApiError("invalid_file", undefined, "sheet “survey” has no questions"),
    "Sheet “survey” has no questions.",
  ],
  [buildApiError("payload_too_large"), "Together, the files are larger than the limit of 50 MB."],
  [
    buildApiError("invalid_request", { reason: "count_limit", maxCount: 100 }),
    "A form can have at most 100 files. Remove some.",
  ],
])("explains failed conversion %#", (error, expectedText) => {
  expect(describeConversionError(error)).toBe(expectedText);
});
