import { compileSurvey } from "@cairnfield/form-engine";
import { expect, test } from "vitest";
import { buildSurvey } from "~/test/survey-builder";
import { createFormStore } from "../state/form-store";
import { getPosition } from "../state/navigation";
import { locateQuestion, revealQuestion } from "./selected-question";

const QUESTIONS = [
  { name: "size", type: "group" },
  { name: "height", type: "integer", parentGroupId: "size" },
  { name: "remark", type: "text", relevant: "${height} > 10" },
  { name: "double", type: "calculate", calculation: "${height} * 2" },
  { name: "source", type: "text", appearance: "hidden" },
  { name: "advice", type: "note" },
  { name: "stems", type: "repeat" },
  { name: "wounds", type: "repeat", parentRepeatId: "stems" },
  { name: "cause", type: "text", parentRepeatId: "wounds" },
  { name: "nests", type: "repeat", repeatCount: "${height}" },
  { name: "bird", type: "text", parentRepeatId: "nests" },
];

function createTreeStore() {
  return createFormStore({ survey: compileSurvey(buildSurvey(QUESTIONS)), language: "en" });
}

test.each([
  ["size", { status: "shown", path: { name: "height" } }],
  ["remark", { status: "hidden" }],
  ["source", { status: "always_hidden" }],
  ["double", { status: "unlabelled" }],
  ["advice", { status: "blank_note" }],
  ["bird", { status: "no_rows" }],
  ["missing", { status: "unknown" }],
])("locates %s as %j", (name, expectedLocation) => {
  expect(locateQuestion(createTreeStore().getState(), name)).toEqual(expectedLocation);
});

test("adds trial rows to reach a question in a nested repeat", () => {
  const store = createTreeStore();

  revealQuestion(store, "cause");

  expect(getPosition(store.getState()).openRow?.repeatPath.name).toBe("wounds");
});
