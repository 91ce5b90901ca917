import { expect, test } from "vitest";

import { MAX_EXPRESSION_DEPTH, MAX_EXPRESSION_LENGTH, type AnswerValue } from "../src/index.ts";
import { buildCalculate, buildList, buildQuestion } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

const PRICE_TABLE = {
  id: "prices",
  columns: ["species", "price"],
  rows: [
    ["oak", "40"],
    ["ash", "25"],
  ],
};

function evaluateExpression(expression: string): AnswerValue | undefined {
  return new FormScenario([buildCalculate("result", expression)], { dataTables: [PRICE_TABLE] }).getValue(
    "result",
  );
}

test.each([
  ["0.1 + 0.2", 0.3],
  ["0.1 + 0.2 = 0.3", true],
  ["0.1 + 0.2 <= 0.3", true],
  ["1234567890123456 < 1234567890123457", true],
  ["7 / 2", 3.5],
  ["1 div 0", undefined],
  ["-2 * -(1 + 2)", 6],
  ["1 + 2 * 3 - 4", 3],
  ["2 == 2", true],
  ["null = ''", true],
  ["1>0 and.5<1", true],
  ["not 1 = 2 and false()", false],
  ["not 1 = 2", true],
  ["not(1) = 2", false],
  ["false() = 'false'", true],
  ["false() = ''", false],
  ["‘oak’ = 'oak'", true],
  ["’oak' = “oak”", true],
  ["'it’s'", "it’s"],
  ["'09:15' < '10:00'", true],
  ["'2026-03-01T23:30:00Z' >= today()", true],
])("the operators in %s give %s", (expression, expected) => {
  expect(evaluateExpression(expression)).toBe(expected);
});

test.each([
  ["round(1.005, 2)", 1.01],
  ["round(-2.5)", -2],
  ["floor(-1.5) + ceiling(1.2)", 0],
  ["sqrt(16) + exp10(2) + log(exp(1))", 105],
  ["round(sin(asin(0.5)) + cos(acos(0.5)) + tan(atan(2)), 6)", 3],
  ["atan2(1, 0) * 2 = pi()", true],
  ["random() < 1", true],
  ["number('0x10')", undefined],
  ["string(1 div 10000000)", "0.0000001"],
  ["string(-1.5e21)", "-1500000000000000000000"],
  ["string(1234567890123456)", "1234567890123456"],
  ["string-length('🌳a')", 2],
  ["substr('🌳ab', 0, 2)", "🌳a"],
  ["substring('forest', 2, 3)", "ore"],
  ["substring-after('forest', 'x')", undefined],
  ["ends-with('forest', 'est')", true],
  ["base64-decode('w6FyYm9s')", "árbol"],
  ["base64-decode('/w==')", undefined],
  ["string-length(uuid(8))", 8],
  ["regex(uuid(), '[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}')", true],
  ["regex('20245', '[0-9]{4}')", false],
  ["regex('a', concat('(', 'a'))", false],
  ["selected-at('oak ash', 2)", undefined],
  ["checklist(2, -1, 1, 0, 1)", true],
  ["checklist(-1, 1, 1, 0, 1)", false],
  ["checklist(2, 2, 'yes', 'no', 'yes')", true],
  ["weighted-checklist(2, 2, 'yes', 2, 'no', 9)", true],
  ["weighted-checklist(5, 5, 1, 2, 0, 9, 1, 3)", true],
  ["format-date('2024-03-05', '%a %e %b, month %n')", "Tue 5 Mar, month 3"],
  ["format-date-time('2024-03-05T07:08:09.012Z', '%h:%M:%S.%3')", "8:08:09.012"],
  ["date-time(1.5)", "1970-01-02T12:00:00.000+01:00"],
  ["date('2023-02-29')", undefined],
  ["date(1e12)", undefined],
  ["decimal-time('18:00')", 0.75],
  ["decimal-time('00:00:00.000+07:00')", 0.75],
  ["date-time('2024-03-05T10:00:00')", "2024-03-05T10:00:00.000+01:00"],
  ["pulldata('prices', 'price', 'species', 'ash')", "25"],
  ["pulldata('prices.csv', 'price', 'species', 'ash')", "25"],
  ["pulldata('prices', 'price', 'species', 'elm')", undefined],
  ["concat(property('username'), '@', property('deviceid'))", "maya@phone-1"],
])("the functions in %s give %s", (expression, expected) => {
  expect(evaluateExpression(expression)).toBe(expected);
});

test("finishes a regex on which a backtracking matcher would not", () => {
  expect(evaluateExpression(`regex('${"a".repeat(5_000)}!', '(a+)+')`)).toBe(false);
});

test("evaluates a sum of the maximum length", () => {
  const termCount = MAX_EXPRESSION_LENGTH / 2;

  expect(evaluateExpression(`1${"+1".repeat(termCount - 1)}`)).toBe(termCount);
});

test("evaluates calls nested to the maximum depth", () => {
  const expression = `${"abs(1 + ".repeat(MAX_EXPRESSION_DEPTH)}0${")".repeat(MAX_EXPRESSION_DEPTH)}`;

  expect(evaluateExpression(expression)).toBe(MAX_EXPRESSION_DEPTH);
});

test.each([
  ["int(4.35 * 100)", 435],
  ["floor(0.29 * 100)", 29],
  ["ceiling(0.07 * 100)", 7],
])("%s ignores binary rounding error and gives %i", (expression, expected) => {
  expect(evaluateExpression(expression)).toBe(expected);
});

test("format-date names every month", () => {
  const names = buildList(12, (index) => evaluateExpression(`format-date(${index * 31}, '%b')`));

  expect(names.join(" ")).toBe("Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec");
});

test("format-date names every weekday", () => {
  const names = buildList(7, (index) => evaluateExpression(`format-date('2026-03-02' + ${index}, '%a')`));

  expect(names.join(" ")).toBe("Mon Tue Wed Thu Fri Sat Sun");
});

test("format-date gives English names whatever the survey's language", () => {
  const form = new FormScenario([buildCalculate("day", "format-date('2026-01-04', '%a %b')")], {
    defaultLang: "es",
  });

  expect(form.getValue("day")).toBe("Sun Jan");
});

test.each(["current()/. = 4", "current() = 4", "./.5 = 8"])(
  "the answer 4 meets the constraint %s",
  (constraint) => {
    const form = new FormScenario([buildQuestion("count", "integer", { constraint })]);

    form.setAnswer("count", 4);

    expect(form.listErrors()).toEqual([]);
  },
);
