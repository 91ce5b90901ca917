import { expect, test } from "vitest";
import { buildScope, buildSurvey } from "~/test/survey-builder";
import { createRule, formatRuleSet, parseRuleSet, setRuleOperator, type Rule } from "./rules";

const SCOPE = buildScope(
  buildSurvey([
    { name: "site", type: "text" },
    { name: "age", type: "integer" },
    { name: "height", type: "decimal" },
    { name: "start", type: "date" },
    { name: "end", type: "date" },
  ]),
  "end",
);

function buildRule(subjectName: string, operatorLabel: string, text = ""): Rule {
  return { subjectName, operatorLabel, value: { kind: "literal", text } };
}

test.each([
  [buildRule("site", "is", "O'Neil"), `\${site} = "O'Neil"`],
  [buildRule("site", "is", `5' 2"`), `\${site} = concat('5', "'", ' 2"')`],
  [buildRule("height", "is more than", "-2,5"), "${height} > -2.5"],
  [buildRule("height", "is more than", "−0,0000001"), "${height} > -0.0000001"],
  [buildRule(".", "is before", "2026-03-01"), ". < date('2026-03-01')"],
  [buildRule(".", "is today or earlier"), ". <= today()"],
  [buildRule("age", "is at least", "1,000"), undefined],
])("writes %j as %s", (rule, expectedSource) => {
  expect(formatRuleSet({ connective: "and", rules: [rule] }, SCOPE)).toBe(expectedSource);
});

test("leaves unfinished rules out of the expression", () => {
  const rules = [createRule("", SCOPE), buildRule("age", "is", "0"), createRule("site", SCOPE)];

  expect(formatRuleSet({ connective: "or", rules }, SCOPE)).toBe("${age} = 0");
});

test("reads other spacing, quotes and brackets as the same rules", () => {
  expect(parseRuleSet(`(\${age}>=18) and ../site=="a or b"`, SCOPE)).toEqual({
    connective: "and",
    rules: [buildRule("age", "is at least", "18"), buildRule("site", "is", "a or b")],
  });
});

test("reads a comparison of two answers", () => {
  expect(parseRuleSet(". >= ${start}", SCOPE)?.rules).toEqual([
    { subjectName: ".", operatorLabel: "is on or after", value: { kind: "reference", text: "start" } },
  ]);
});

test.each([
  "${age} > 1 and ${age} < 5 or ${site} = 'a'",
  "${age} > 1 and (${age} < 5 or ${site} = 'a')",
  "${age} + 1 > 5",
  "${age} = '5'",
  "${site} = 5",
  "${age} > 1 > 0",
  "${height} = 0.12345678901234567",
  "${deleted} = 1",
  "${age} >",
])("has no rules for %s", (source) => {
  expect(parseRuleSet(source, SCOPE)).toBeUndefined();
});

test.each([
  ["contains", "12"],
  ["length is at least", ""],
])("changing a text rule to %s leaves the value %j", (operatorLabel, expectedText) => {
  expect(setRuleOperator(buildRule("site", "is", "12"), operatorLabel, SCOPE).value.text).toBe(expectedText);
});
