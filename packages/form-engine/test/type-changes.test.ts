import { expect, test } from "vitest";
import { listTypeChangeIssues, type QuestionType } from "../src/index.ts";
import { buildDefinition, buildQuestion } from "./builders.ts";

/** `publishedTypes` holds the question's type in version 1, 2 and so on. */
function listIssues(publishedTypes: QuestionType[], draftType: QuestionType, draftName = "height") {
  const published = publishedTypes.map((type, index) => ({ name: "height", type, version: index + 1 }));
  return listTypeChangeIssues(buildDefinition([buildQuestion(draftName, draftType)]), published);
}

test.each([
  ["integer", "decimal"],
  ["text", "select_one"],
  ["decimal", "calculate"],
  ["note", "photo"],
] as const)("accepts a change from %s to %s", (publishedType, draftType) => {
  expect(listIssues([publishedType], draftType)).toEqual([]);
});

test.each([
  ["text", "integer"],
  ["select_one", "select_multiple"],
  ["date", "datetime"],
  ["geopoint", "text"],
  ["repeat", "text"],
] as const)("refuses a change from %s to %s", (publishedType, draftType) => {
  expect(listIssues([publishedType], draftType)).toMatchObject([
    { code: "incompatible_type_change", questionName: "height", field: "type" },
  ]);
});

test("refuses a change that passes through a compatible type", () => {
  expect(listIssues(["text", "calculate"], "integer")).toHaveLength(1);
});

test("accepts any type under a new name", () => {
  expect(listIssues(["text"], "integer", "height_m")).toEqual([]);
});

test("accepts the latest type where earlier versions disagree with it", () => {
  expect(listIssues(["text", "integer"], "integer")).toEqual([]);
});
