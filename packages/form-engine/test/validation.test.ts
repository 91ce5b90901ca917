import { describe, expect, test } from "vitest";

import {
  MAX_ATTACHMENT_COUNT,
  MAX_TEXT_ANSWER_LENGTH,
  type AnswerValue,
  type QuestionType,
  type ValidationErrorCode,
} from "../src/index.ts";
import { buildCalculate, buildList, buildQuestion, buildUuid } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

function answerQuestion(type: QuestionType, input: AnswerValue): FormScenario {
  const form = new FormScenario([buildQuestion("answer", type, { required: true, choiceListId: "species" })]);
  form.setAnswer("answer", input);
  return form;
}

describe("an input", () => {
  test.each<[QuestionType, AnswerValue, AnswerValue]>([
    ["integer", "0", 0],
    ["integer", "-0", 0],
    ["integer", " 007 ", 7],
    ["integer", "\u221212", -12],
    ["integer", "४२", 42],
    ["integer", "𝟜𝟚", 42],
    ["decimal", "4,5", 4.5],
    ["decimal", "٣٫٥", 3.5],
    ["decimal", "12.", 12],
    ["decimal", ".5", 0.5],
    ["range", 10, 10],
    ["barcode", "0012345678905", "0012345678905"],
    ["text", "a\u0000b\uD800c🌳", "a\uFFFDb\uFFFDc🌳"],
    ["date", "2024-02-29", "2024-02-29"],
    ["time", "23:59", "23:59"],
    ["datetime", "2026-03-02T09:30:00+05:45", "2026-03-02T09:30:00+05:45"],
    ["photo", buildUuid(1), buildUuid(1)],
  ])("of type %s, %j, is submitted as %j", (type, input, expected) => {
    expect(answerQuestion(type, input).getSubmission()).toEqual({ answer: expected });
  });

  test.each<[QuestionType, ValidationErrorCode, AnswerValue]>([
    ["text", "required", " \n "],
    ["select_multiple", "required", []],
    ["integer", "invalid_integer", "4.5"],
    ["integer", "invalid_integer", "1,000"],
    ["integer", "invalid_integer", "9007199254740993"],
    ["decimal", "invalid_decimal", "-"],
    ["decimal", "invalid_decimal", "1e3"],
    ["decimal", "invalid_decimal", NaN],
    ["decimal", "ambiguous_number", "1,234.5"],
    ["decimal", "ambiguous_number", "1.234,5"],
    ["range", "out_of_range", 11],
    ["date", "invalid_date", "2023-02-29"],
    ["date", "invalid_date", "2023-13-01"],
    ["time", "invalid_time", "24:00"],
    ["datetime", "invalid_datetime", "2026-03-02T09:30:00"],
    ["select_one", "invalid_choice", "palm"],
    ["select_multiple", "invalid_choice", ["oak", "oak"]],
    ["geopoint", "out_of_range", { lat: 91, lon: 0, accuracyM: null, source: "manual" }],
    ["geopoint", "invalid_type", { lat: 1, lon: 0, accuracyM: 5, source: "map" }],
    ["photo", "invalid_type", "file:///photo.jpg"],
  ])("of type %s gives %s for %j", (type, code, input) => {
    expect(answerQuestion(type, input).listErrors()).toEqual([{ path: { name: "answer" }, code }]);
  });

  test("stays in the draft as it was typed, valid or not", () => {
    expect(answerQuestion("decimal", "1,234.5").getDraft()).toEqual({ answer: "1,234.5" });
  });
});

describe("an author's rule", () => {
  const constraintMsg = { en: "Age must be under 120" };
  const requiredMsg = { en: "Enter an age" };

  test.each([
    ["150", { code: "constraint", messages: constraintMsg }],
    ["", { code: "required", messages: requiredMsg }],
    ["old", { code: "invalid_integer" }],
  ])("gives the input %j exactly one error", (input, expected) => {
    const form = new FormScenario([
      buildQuestion("age", "integer", { required: true, requiredMsg, constraint: ". < 120", constraintMsg }),
    ]);

    form.setAnswer("age", input);

    expect(form.listErrors()).toEqual([{ path: { name: "age" }, ...expected }]);
  });

  test("does not constrain an empty answer", () => {
    const form = new FormScenario([buildQuestion("age", "integer", { constraint: ". < 120" })]);

    expect(form.listErrors()).toEqual([]);
  });

  test("clears both errors when one of two mutually constrained answers is corrected", () => {
    const form = new FormScenario([
      buildQuestion("low", "integer", { constraint: ". <= ${high}" }),
      buildQuestion("high", "integer", { constraint: ". >= ${low}" }),
    ]);
    form.setAnswers({ low: 5, high: 3 });

    form.setAnswer("high", 8);

    expect(form.listErrors()).toEqual([]);
  });

  test("is ignored where the user could not satisfy it", () => {
    const form = new FormScenario([
      buildQuestion("intro", "note", { required: true }),
      buildCalculate("internal", "''", { required: true, labels: {} }),
    ]);

    expect(form.listErrors()).toEqual([]);
  });
});

test("lists errors in form order, with each row's in its repeat's position", () => {
  const form = new FormScenario([
    buildQuestion("last", "text", { required: true, order: 3 }),
    buildQuestion("height", "decimal", { required: true, parentRepeatId: "trees" }),
    buildQuestion("trees", "repeat", { order: 2 }),
    buildQuestion("first", "text", { required: true, order: 1 }),
  ]);
  const rowIds = [form.addRow("trees"), form.addRow("trees")];

  const paths = form.listErrors().map((error) => error.path);

  expect(paths).toEqual([
    { name: "first" },
    ...rowIds.map((rowId) => ({ name: "height", rowId })),
    { name: "last" },
  ]);
});

describe("a size limit", () => {
  test.each([
    [MAX_TEXT_ANSWER_LENGTH, undefined],
    [MAX_TEXT_ANSWER_LENGTH + 1, "text_too_long"],
  ])("gives a text of length %i the error %s", (length, expected) => {
    const form = answerQuestion("text", "a".repeat(length));

    expect(form.getQuestionState("answer").error?.code).toBe(expected);
  });

  test.each<[string, QuestionType, number, string]>([
    ["UTF-8 bytes", "text", 90, "木".repeat(MAX_TEXT_ANSWER_LENGTH)],
    ["attachments", "photo", MAX_ATTACHMENT_COUNT + 1, buildUuid(1)],
  ])("refuses a response with too many %s", (_unit, type, questionCount, value) => {
    const questions = buildList(questionCount, (index) => buildQuestion(`answer${index}`, type));
    const form = new FormScenario(questions);

    form.setAnswers(Object.fromEntries(questions.map(({ name }) => [name, value])));

    expect(form.listErrors()).toEqual([{ path: { name: "" }, code: "response_too_large" }]);
  });

  test("refuses on the phone a response whose expressions exceed the server's read budget", () => {
    const form = new FormScenario([
      buildQuestion("remarks", "text"),
      buildQuestion("trees", "repeat", { repeatCount: "2000" }),
      buildQuestion("height", "decimal", {
        parentRepeatId: "trees",
        relevant: "${remarks} != 'a' and ${remarks} != 'b' and ${remarks} != 'c'",
      }),
    ]);

    form.setAnswer("remarks", "a".repeat(MAX_TEXT_ANSWER_LENGTH));

    expect(form.listErrors()).toEqual([{ path: { name: "" }, code: "response_too_large" }]);
  });
});
