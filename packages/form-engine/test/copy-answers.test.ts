import { expect, test } from "vitest";

import { compileSurvey, copyCompatibleAnswers, type Answers, type Question } from "../src/index.ts";
import { buildCalculate, buildDefinition, buildQuestion, buildUuid } from "./builders.ts";

function copyAnswers(sourceQuestions: Question[], targetQuestions: Question[], answers: Answers) {
  const [source, target] = [sourceQuestions, targetQuestions].map((questions) =>
    compileSurvey(buildDefinition(questions)),
  );
  return copyCompatibleAnswers(source, target, answers);
}

test.each([
  ["text", "text", "Mill pond"],
  ["integer", "decimal", 4],
  ["barcode", "text", "007"],
  ["photo", "photo", buildUuid(1)],
] as const)("copies a %s answer to a %s question", (sourceType, targetType, value) => {
  const result = copyAnswers([buildQuestion("a", sourceType)], [buildQuestion("a", targetType)], {
    a: value,
  });

  expect(result).toEqual({ answers: { a: value }, isComplete: true });
});

test.each([
  ["decimal", "integer", 4.5],
  ["photo", "text", buildUuid(1)],
  ["photo", "signature", buildUuid(1)],
] as const)("reports a %s answer that does not fit a %s question", (sourceType, targetType, value) => {
  const result = copyAnswers([buildQuestion("a", sourceType)], [buildQuestion("a", targetType)], {
    a: value,
  });

  expect(result).toEqual({ answers: {}, isComplete: false });
});

test("reports the answer of a removed question", () => {
  expect(copyAnswers([buildQuestion("a", "text")], [buildQuestion("b", "text")], { a: "x" }).isComplete).toBe(
    false,
  );
});

test("keeps the selected choices that are still listed", () => {
  const questions = [buildQuestion("a", "select_multiple", { choiceListId: "species" })];

  expect(copyAnswers(questions, questions, { a: ["oak", "yew"] })).toEqual({
    answers: { a: ["oak"] },
    isComplete: false,
  });
});

test("leaves out a calculation without reporting it", () => {
  expect(copyAnswers([buildCalculate("a", "1")], [buildCalculate("a", "2")], { a: 1 })).toEqual({
    answers: {},
    isComplete: true,
  });
});

test("copies repeat rows, but not an answer whose question has left the repeat", () => {
  const repeat = [
    buildQuestion("stems", "repeat"),
    buildQuestion("diameter", "integer", { parentRepeatId: "stems" }),
  ];
  const id = buildUuid(1);

  const result = copyAnswers(
    [...repeat, buildQuestion("height", "integer", { parentRepeatId: "stems" })],
    [...repeat, buildQuestion("height", "integer")],
    { stems: [{ id, answers: { diameter: 42, height: 9 } }] },
  );

  expect(result).toEqual({ answers: { stems: [{ id, answers: { diameter: 42 } }] }, isComplete: false });
});
