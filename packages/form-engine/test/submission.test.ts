import { expect, test } from "vitest";

import {
  answersSchema,
  compileSurvey,
  MAX_NESTING_DEPTH,
  MAX_REPEAT_ROW_COUNT,
  MAX_TEXT_ANSWER_LENGTH,
  validateSubmission,
  type Answers,
  type Question,
  type RepeatRow,
} from "../src/index.ts";
import {
  buildCalculate,
  buildCascade,
  buildDefinition,
  buildList,
  buildQuestion,
  buildUuid,
  TEST_CONTEXT,
} from "./builders.ts";

const QUESTIONS = [
  buildQuestion("intro", "note"),
  buildQuestion("width", "integer", { constraint: ". < 100" }),
  buildQuestion("reason", "text", { relevant: "${width} > 10", required: true, defaultValue: "'None'" }),
  ...buildCascade(),
  buildQuestion("trees", "repeat"),
  buildQuestion("height", "decimal", { parentRepeatId: "trees" }),
];

function submitAnswers(
  answers: Answers,
  ...otherQuestions: Question[]
): ReturnType<typeof validateSubmission> {
  return validateSubmission(
    compileSurvey(buildDefinition([...QUESTIONS, ...otherQuestions])),
    answers,
    TEST_CONTEXT,
  );
}

function buildRow(index: number): RepeatRow {
  return { id: buildUuid(index), answers: {} };
}

function buildNestedRowsJson(depth: number, innermostJson: string): string {
  return `{"trees":[{"id":"${buildUuid(1)}","answers":`.repeat(depth) + innermostJson + "}]}".repeat(depth);
}

test.each<[Answers, string, string]>([
  [{ depth: 1 }, "depth", "unknown_question"],
  [{ height: 1 }, "height", "unknown_question"],
  [JSON.parse('{ "__proto__": "x" }'), "__proto__", "unknown_question"],
  [JSON.parse('{ "district": null }'), "district", "invalid_type"],
  [{ intro: "" }, "intro", "invalid_type"],
  [{ width: "5" }, "width", "invalid_type"],
  [{ reason: 5 }, "reason", "invalid_type"],
  [{ trees: ["oak"] }, "trees", "invalid_type"],
  [{ trees: [{ id: "1", answers: {} }] }, "trees", "invalid_type"],
  [{ trees: [buildRow(1), buildRow(1)] }, "trees", "invalid_type"],
  [{ width: 1.5 }, "width", "invalid_integer"],
  [{ width: 100, reason: "Wide" }, "width", "constraint"],
  [{ width: 20 }, "reason", "required"],
  [{ district: "north", ward: "marsh" }, "ward", "invalid_choice"],
])("refuses %j: %s is %s", (answers, name, code) => {
  expect(submitAnswers(answers).errors).toEqual([{ path: { name }, code }]);
});

test("names the row that holds a misplaced answer", () => {
  const { errors } = submitAnswers({ trees: [{ id: buildUuid(1), answers: { width: 1 } }] });

  expect(errors).toEqual([{ path: { name: "width", rowId: buildUuid(1) }, code: "unknown_question" }]);
});

test("drops an answer to a hidden question", () => {
  expect(submitAnswers({ width: 5, reason: "Wide" })).toEqual({ answers: { width: 5 }, errors: [] });
});

test("replaces characters that jsonb refuses", () => {
  expect(submitAnswers({ width: 20, reason: "a\u0000" }).answers.reason).toBe("a\uFFFD");
});

test("recomputes a calculate", () => {
  const { answers } = submitAnswers({ width: 5, result: 999 }, buildCalculate("result", "${width} * 2"));

  expect(answers.result).toBe(10);
});

test.each<Partial<Question>>([
  { calculation: "now()" },
  { calculation: "uuid()" },
  { calculation: "random()" },
  { calculation: "once(${width})" },
  { trigger: "${district}" },
  { type: "text" },
])("keeps the result of a calculation with %j as it was sent", (overrides) => {
  const { answers } = submitAnswers(
    { width: 5, result: "sent" },
    buildCalculate("result", "${width}", overrides),
  );

  expect(answers.result).toBe("sent");
});

test.each([
  [MAX_REPEAT_ROW_COUNT, []],
  [MAX_REPEAT_ROW_COUNT + 1, [{ path: { name: "trees" }, code: "too_many_rows" }]],
])("gives %i rows the errors %j", (rowCount, expected) => {
  expect(submitAnswers({ trees: buildList(rowCount, buildRow) }).errors).toEqual(expected);
});

test("refuses empty rows that would expand past the instance limit", () => {
  const cells = buildList(200, (index) => buildQuestion(`cell${index}`, "text", { parentRepeatId: "trees" }));

  const { errors } = submitAnswers({ trees: buildList(MAX_REPEAT_ROW_COUNT, buildRow) }, ...cells);

  expect(errors).toEqual([{ path: { name: "" }, code: "response_too_large" }]);
});

test("refuses a submission whose expressions exceed the read budget", () => {
  const comparison = buildCalculate("same", "${reason} = ${reason} and ${reason} != ''", {
    parentRepeatId: "trees",
  });
  const answers = {
    width: 20,
    reason: "a".repeat(MAX_TEXT_ANSWER_LENGTH),
    trees: buildList(MAX_REPEAT_ROW_COUNT, buildRow),
  };

  expect(submitAnswers(answers, comparison).errors).toEqual([
    { path: { name: "" }, code: "response_too_large" },
  ]);
});

test("refuses to create the 40,000 rows that nested repeat counts call for and the submission lacks", () => {
  const plots = buildQuestion("plots", "repeat", { repeatCount: "200" });
  const stems = buildQuestion("stems", "repeat", { repeatCount: "200", parentRepeatId: "plots" });

  const { errors } = submitAnswers({}, plots, stems);

  expect(errors).toEqual([{ path: { name: "" }, code: "response_too_large" }]);
});

test("caps the number of errors that it reports", () => {
  const answers = Object.fromEntries(buildList(5_000, (index) => [`unknown${index}`, 1]));

  expect(submitAnswers(answers).errors).toHaveLength(1_000);
});

test("the answers schema refuses rows nested deeply enough to overflow the stack", () => {
  const json = buildNestedRowsJson(20_000, "{}");

  expect(answersSchema.safeParse(JSON.parse(json)).success).toBe(false);
});

test("the answers schema accepts a geopoint at the maximum nesting depth", () => {
  const json = buildNestedRowsJson(
    MAX_NESTING_DEPTH,
    '{"site":{"lat":1,"lon":2,"accuracyM":4,"source":"gps"}}',
  );

  expect(answersSchema.safeParse(JSON.parse(json)).success).toBe(true);
});
