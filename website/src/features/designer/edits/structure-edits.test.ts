import { MAX_NESTING_DEPTH, MAX_QUESTION_COUNT } from "@cairnfield/form-engine";
import { describe, expect, test } from "vitest";
import { buildIndentedSurvey, listIndentedNames } from "~/test/indented-survey";
import { getOutline } from "./outline";
import { findMovePlacement, getInsertionPlacement, SURVEY_END } from "./placement";
import { findQuestion } from "./question-edits";
import { addQuestion, deleteQuestion, moveQuestion } from "./structure-edits";

const SURVEY = buildIndentedSurvey(["a", "site:group", "  b", "  c", "z"]);

function getNode(id: string) {
  return getOutline(SURVEY).nodesById.get(id);
}

describe("getOutline", () => {
  test("lists questions with cyclic parents instead of dropping them", () => {
    const survey = buildIndentedSurvey(["a:group", "b:group"]);
    const questions = survey.questions.map((question) => ({
      ...question,
      parentGroupId: question.id === "a" ? "b" : "a",
    }));

    expect(listIndentedNames({ ...survey, questions })).toEqual(["a", "  b"]);
  });
});

describe("addQuestion", () => {
  test.each([
    { selectedId: "b", kind: "text", expected: ["a", "site", "  b", "  question", "  c", "z"] },
    { selectedId: "site", kind: "text", expected: ["a", "site", "  b", "  c", "  question", "z"] },
    { selectedId: "b", kind: "page", expected: ["a", "site", "  b", "  c", "group", "z"] },
    { selectedId: "b", kind: "repeat", expected: ["a", "site", "  b", "  group", "  c", "z"] },
    { selectedId: "none", kind: "text", expected: ["a", "site", "  b", "  c", "z", "question"] },
  ])("places a $kind relative to the selection $selectedId", ({ selectedId, kind, expected }) => {
    const placement = getInsertionPlacement(getNode(selectedId), kind);

    expect(listIndentedNames(addQuestion(SURVEY, { id: "new", kind, placement }))).toEqual(expected);
  });

  test("gives a choice question a list", () => {
    const survey = addQuestion(SURVEY, { id: "new", kind: "select_one", placement: SURVEY_END });

    expect(survey.choiceLists).toEqual([{ id: findQuestion(survey, "new").choiceListId, items: [] }]);
  });

  test("refuses to exceed MAX_QUESTION_COUNT", () => {
    const survey = buildIndentedSurvey(Array.from({ length: MAX_QUESTION_COUNT }, (_, index) => `q${index}`));

    expect(addQuestion(survey, { id: "new", kind: "text", placement: SURVEY_END })).toBe(survey);
  });
});

describe("moveQuestion", () => {
  test.each([
    { id: "c", direction: "up", expected: ["a", "site", "  c", "  b", "z"] },
    { id: "b", direction: "up", expected: ["a", "b", "site", "  c", "z"] },
    { id: "a", direction: "down", expected: ["site", "  b", "  c", "a", "z"] },
    { id: "c", direction: "down", expected: ["a", "site", "  b", "c", "z"] },
    { id: "site", direction: "down", expected: ["a", "z", "site", "  b", "  c"] },
    { id: "z", direction: "in", expected: ["a", "site", "  b", "  c", "  z"] },
    { id: "b", direction: "out", expected: ["a", "site", "  c", "b", "z"] },
  ])("moves $id $direction", ({ id, direction, expected }) => {
    const placement = findMovePlacement(getNode(id), direction);

    expect(listIndentedNames(moveQuestion(SURVEY, id, placement))).toEqual(expected);
  });

  test("gives the descendants of a moved group their new repeat", () => {
    const survey = buildIndentedSurvey(["trees:repeat", "site:group", "  b"]);

    const movedSurvey = moveQuestion(survey, "site", { parentId: "trees", beforeId: undefined });

    expect(findQuestion(movedSurvey, "b")).toMatchObject({ parentGroupId: "site", parentRepeatId: "trees" });
  });

  test("refuses to move a group into its own descendant", () => {
    const survey = buildIndentedSurvey(["outer:group", "  inner:group"]);

    expect(moveQuestion(survey, "outer", { parentId: "inner", beforeId: undefined })).toBe(survey);
  });

  test("refuses to exceed MAX_NESTING_DEPTH", () => {
    const groups = Array.from(
      { length: MAX_NESTING_DEPTH },
      (_, depth) => `${"  ".repeat(depth)}g${depth}:group`,
    );
    const survey = buildIndentedSurvey([...groups, "site:group", "  b"]);

    expect(moveQuestion(survey, "site", { parentId: `g${MAX_NESTING_DEPTH - 1}`, beforeId: undefined })).toBe(
      survey,
    );
  });
});

describe("deleteQuestion", () => {
  test("keeps a choice list that no question used", () => {
    const survey = buildIndentedSurvey(["kind:select_one"]);
    const unusedList = { id: "unused", items: [] };

    const { choiceLists } = deleteQuestion(
      { ...survey, choiceLists: [...survey.choiceLists, unusedList] },
      "kind",
    );

    expect(choiceLists).toEqual([unusedList]);
  });

  test("deletes the descendants, their choices and their quick capture", () => {
    const survey = {
      ...buildIndentedSurvey(["a", "site:group", "  kind:select_one"]),
      quickCaptureFieldId: "kind",
    };

    expect(deleteQuestion(survey, "site")).toEqual(buildIndentedSurvey(["a"]));
  });
});
