import { expect, test } from "vitest";

import { validateDefinition, validateSubmission } from "../src/index.ts";
import { buildCalculate, buildDefinition, buildQuestion, TEST_CONTEXT } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

const LETTERS = ["A", "B", "C", "D", "E", "F"];
const PLOT_QUESTIONS = [
  buildQuestion("plots", "repeat"),
  buildQuestion("letter", "text", { parentRepeatId: "plots" }),
];

function createShuffledForm(call: string): FormScenario {
  const form = new FormScenario([...PLOT_QUESTIONS, buildCalculate("order", `join('', ${call})`)]);
  for (const letter of LETTERS) form.addRow("plots", { letter });
  return form;
}

test.each([
  ["42", "AFCBDE"],
  ["'42'", "AFCBDE"],
  ["-42", "EDAFBC"],
  ["1.1", "BFEACD"],
  ["''", "CBEAFD"],
  ["'mirror'", "ACBEDF"],
])("the seed %s gives ODK's order %s", (seed, expected) => {
  expect(createShuffledForm(`randomize(\${letter}, ${seed})`).getValue("order")).toBe(expected);
});

test("a shuffle with no seed keeps every row", () => {
  const order = createShuffledForm("randomize(${letter})").getValue("order");

  expect(Array.from(String(order)).sort()).toEqual(LETTERS);
});

test.each([
  ["randomize(${letter})", "FEDCBA"],
  ["randomize(${letter}, 42)", "AFCBDE"],
])("for %s the server stores the submitted order FEDCBA as %s", (call, expected) => {
  const form = createShuffledForm(call);

  const { answers } = validateSubmission(
    form.survey,
    { ...form.getSubmission(), order: "FEDCBA" },
    TEST_CONTEXT,
  );

  expect(answers.order).toBe(expected);
});

test.each([
  ["string(randomize(${letter})) = 'A'", ["invalid_call"]],
  ["string(randomize(${letter}, 42)) = 'A'", []],
])("the relevance %s has the issues %j", (relevant, expected) => {
  const definition = buildDefinition([...PLOT_QUESTIONS, buildQuestion("remarks", "text", { relevant })]);

  expect(validateDefinition(definition).map(({ code }) => code)).toEqual(expected);
});
