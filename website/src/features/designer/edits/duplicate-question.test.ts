import { expect, test } from "vitest";
import { buildIndentedSurvey, listIndentedNames } from "~/test/indented-survey";
import { duplicateQuestion } from "./duplicate-question";
import { findQuestion } from "./question-edits";

const SURVEY = buildIndentedSurvey(["a", "site:group", "  b", "  c", "z"]);

test("copies the descendants under new names", () => {
  expect(listIndentedNames(duplicateQuestion(SURVEY, "site", "copy"))).toEqual([
    "a",
    "site",
    "  b",
    "  c",
    "site_2",
    "  b_2",
    "  c_2",
    "z",
  ]);
});

test("points references inside the copy at the copied questions only", () => {
  const survey = buildIndentedSurvey(["a", "site:group", "  b", "  c"], { c: { relevant: "${a} = ${b}" } });

  const expressions = duplicateQuestion(survey, "site", "copy").questions.flatMap(
    ({ relevant }) => relevant ?? [],
  );

  expect(expressions).toEqual(["${a} = ${b}", "${a} = ${b_2}"]);
});

test("copies a choice list that only the original uses", () => {
  const survey = duplicateQuestion(buildIndentedSurvey(["kind:select_one"]), "kind", "copy");

  expect(survey.choiceLists.map(({ id }) => id)).toEqual(["kind", findQuestion(survey, "copy").choiceListId]);
});

test("keeps sharing a shared choice list", () => {
  const survey = buildIndentedSurvey(["kind:select_one", "other:select_one"], {
    other: { choiceListId: "kind" },
  });

  expect(findQuestion(duplicateQuestion(survey, "other", "copy"), "copy").choiceListId).toBe("kind");
});
