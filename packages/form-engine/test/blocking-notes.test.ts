import { expect, test } from "vitest";
import { validateDefinition, validateSubmission } from "../src/index.ts";
import { buildDefinition, buildQuestion, TEST_CONTEXT } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

const QUESTIONS = [
  buildQuestion("age", "integer"),
  buildQuestion("age_check", "note", { blocking: true, relevant: "${age} > 120" }),
];
const NOTE_ERROR = { path: { name: "age_check" }, code: "constraint" };

test("a blocking note is an error while it is shown", () => {
  const form = new FormScenario(QUESTIONS);

  form.setAnswer("age", 130);

  expect(form.listErrors()).toEqual([NOTE_ERROR]);
});

test("correcting the answer clears the error", () => {
  const form = new FormScenario(QUESTIONS);
  form.setAnswer("age", 130);

  form.setAnswer("age", 30);

  expect(form.listErrors()).toEqual([]);
});

test("the server refuses answers that show a blocking note", () => {
  const { survey } = new FormScenario(QUESTIONS);

  expect(validateSubmission(survey, { age: 130 }, TEST_CONTEXT).errors).toEqual([NOTE_ERROR]);
});

test("a blocking note with no condition cannot be published", () => {
  const definition = buildDefinition([buildQuestion("stop", "note", { blocking: true })]);

  expect(validateDefinition(definition)).toMatchObject([{ code: "missing_value", field: "relevant" }]);
});

test("only a note can be blocking", () => {
  const definition = buildDefinition([buildQuestion("age", "text", { blocking: true, relevant: "true()" })]);

  expect(validateDefinition(definition)).toMatchObject([{ code: "unsupported_field", field: "blocking" }]);
});
