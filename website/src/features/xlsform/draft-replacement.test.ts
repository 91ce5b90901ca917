import type { SurveyDefinition } from "@cairnfield/form-engine";
import { describe, expect, test } from "vitest";
import { renameQuestion } from "~/features/designer/edits/question-edits";
import { buildIndentedSurvey, listIndentedNames } from "~/test/indented-survey";
import { buildDraftReplacement } from "./draft-replacement";

/** Gives the questions other ids than those of `buildIndentedSurvey`, as a conversion does. */
function buildImportedSurvey(...parameters: Parameters<typeof buildIndentedSurvey>): SurveyDefinition {
  const survey = buildIndentedSurvey(...parameters);
  const addPrefix = (id?: string) => id && `imported-${id}`;
  const questions = survey.questions.map((question) => ({
    ...question,
    id: addPrefix(question.id),
    parentGroupId: addPrefix(question.parentGroupId),
    parentRepeatId: addPrefix(question.parentRepeatId),
  }));
  return { ...survey, questions };
}

function listIds({ questions }: SurveyDefinition): string[] {
  return questions.map(({ id }) => id);
}

describe("ids", () => {
  test("a workbook of the same survey gives the draft again", () => {
    const lines = ["site:group", "  stems:repeat", "    girth"];

    const { definition } = buildDraftReplacement(buildImportedSurvey(lines), buildIndentedSurvey(lines));

    expect(definition).toEqual(buildIndentedSurvey(lines));
  });

  test("a kept question follows its new parent", () => {
    const lines = ["site:group", "  girth"];

    const { definition } = buildDraftReplacement(buildImportedSurvey(lines), buildIndentedSurvey(["girth"]));

    expect(listIndentedNames(definition)).toEqual(["site", "  girth"]);
  });

  test("a new question does not take the id of a question with another name", () => {
    const imported = buildIndentedSurvey(["height"], { height: { id: "girth" } });

    expect(listIds(buildDraftReplacement(imported, buildIndentedSurvey(["girth"])).definition)).not.toContain(
      "girth",
    );
  });

  test("a question that only the published version has gets its published id", () => {
    const imported = buildImportedSurvey(["girth"]);

    const { definition } = buildDraftReplacement(
      imported,
      buildIndentedSurvey([]),
      buildIndentedSurvey(["girth"]),
    );

    expect(listIds(definition)).toEqual(["girth"]);
  });

  test("the old and the new name of a renamed question do not share its id", () => {
    const published = buildIndentedSurvey(["girth"]);
    const draft = renameQuestion(published, "girth", "size");

    const { definition } = buildDraftReplacement(buildImportedSurvey(["girth", "size"]), draft, published);

    expect(listIds(definition)).toEqual([expect.not.stringContaining("girth"), "girth"]);
  });
});

describe("changes", () => {
  test("lists added and removed questions only once", () => {
    const replacement = buildDraftReplacement(
      buildImportedSurvey(["a", "c"]),
      buildIndentedSurvey(["a", "b"]),
    );

    expect(replacement).toMatchObject({
      addedQuestions: [{ name: "c" }],
      removedQuestions: [{ name: "b" }],
      otherChanges: [],
    });
  });

  test("lists what changes in a question that keeps its name", () => {
    const { otherChanges } = buildDraftReplacement(
      buildImportedSurvey(["a:integer"]),
      buildIndentedSurvey(["a"]),
    );

    expect(otherChanges).toEqual([{ kind: "changed", title: "a", detail: "type changed" }]);
  });

  test("lists a response title that the workbook lacks", () => {
    const draft = { ...buildIndentedSurvey(["a"]), responseTitle: "${a}" };

    const { otherChanges } = buildDraftReplacement(buildImportedSurvey(["a"]), draft);

    expect(otherChanges).toMatchObject([{ detail: "response title changed" }]);
  });
});

describe("quick capture", () => {
  const draft = {
    ...buildIndentedSurvey(["defect:select_one", "side:select_one"]),
    quickCaptureFieldId: "defect",
  };

  test("is carried over when the workbook names no question", () => {
    expect(buildDraftReplacement(buildImportedSurvey(["defect:select_one"]), draft)).toMatchObject({
      definition: { quickCaptureFieldId: "defect" },
      lostQuickCaptureName: undefined,
    });
  });

  test("uses the question that the workbook names", () => {
    const imported = buildImportedSurvey(["defect:select_one", "side:select_one"]);

    const { definition } = buildDraftReplacement(
      { ...imported, quickCaptureFieldId: "imported-side" },
      draft,
    );

    expect(definition.quickCaptureFieldId).toBe("side");
  });

  test.each([
    ["is removed", ["side:select_one"]],
    ["is no longer a single choice", ["defect"]],
    ["moves into a repeat", ["defects:repeat", "  defect:select_one"]],
  ])("is reported as lost when its question %s", (_, lines) => {
    expect(buildDraftReplacement(buildImportedSurvey(lines), draft)).toMatchObject({
      definition: { quickCaptureFieldId: undefined },
      lostQuickCaptureName: "defect",
    });
  });
});
