import type { SurveyDefinition } from "@cairnfield/form-engine";
import { describe, expect, test } from "vitest";
import { buildIndentedSurvey } from "~/test/indented-survey";
import { mergeDefinitions } from "../merge/merge-definitions";
import { duplicateQuestion } from "./duplicate-question";
import { renameQuestion } from "./question-edits";
import { deleteQuestion } from "./structure-edits";

describe("imported data tables", () => {
  const dataTables = [{ id: "prices", columns: ["name", "price"], rows: [["oak", "12"]] }];
  const survey = { ...buildIndentedSurvey(["a", "b"]), dataTables };

  test.each<[string, () => SurveyDefinition]>([
    ["a rename", () => renameQuestion(survey, "a", "c")],
    ["a duplication", () => duplicateQuestion(survey, "a", "copy")],
    ["a deletion", () => deleteQuestion(survey, "a")],
    [
      "a merge with another admin's edit",
      () =>
        mergeDefinitions(
          { base: buildIndentedSurvey(["a", "b"]), local: survey, remote: buildIndentedSurvey(["a"]) },
          () => "remote",
        ),
    ],
  ])("are kept through %s", (_, applyEdit) => {
    expect(applyEdit().dataTables).toEqual(dataTables);
  });
});
