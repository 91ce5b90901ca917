import { compileSurvey, createFormState, getQuestionState } from "@cairnfield/form-engine";
import type { Answers, QuestionType } from "@cairnfield/form-engine";
import fc from "fast-check";
import { expect, test } from "vitest";
import { buildChoice, buildScope, buildSurvey } from "~/test/survey-builder";
import type { LiteralKind } from "./literals";
import { listOperators } from "./rule-operators";
import { formatRuleSet, parseRuleSet, type Rule, type RuleSet } from "./rules";

const PARAMETERS = { seed: 20_270_110, numRuns: 400 };
const TODAY = "2026-03-10";
const NOW = `${TODAY}T12:00:00+02:00`;
const CHOICE_VALUES = ["oak", "oak_2", "o'neil", "1"];

const TEXTS = fc.string({ unit: fc.constantFrom("a", "b", "'", '"', "’", "é"), minLength: 1, maxLength: 3 });
const INTEGERS = fc.integer({ min: -2, max: 3 });
const DECIMALS = INTEGERS.map((value) => value / 4);
const DATES = fc.constantFrom("2025-12-31", "2026-03-09", TODAY, "2026-03-11");
const TIMES = fc.constantFrom("00:00", "09:05", "23:59");

const VALUES_BY_KIND: Record<LiteralKind, fc.Arbitrary<string>> = {
  text: TEXTS,
  choice: fc.constantFrom(...CHOICE_VALUES),
  integer: INTEGERS.map(String),
  decimal: DECIMALS.map(String),
  date: DATES,
  time: TIMES,
  any: fc.oneof(TEXTS, DECIMALS.map(String)),
};

/** Each question is named after its type. */
const ANSWERS_BY_TYPE = {
  text: TEXTS,
  integer: INTEGERS,
  decimal: DECIMALS,
  select_one: fc.constantFrom(...CHOICE_VALUES),
  select_multiple: fc.subarray(CHOICE_VALUES, { minLength: 1 }),
  date: DATES,
  time: TIMES,
  datetime: fc.tuple(DATES, TIMES).map(([date, time]) => `${date}T${time}:00+02:00`),
};
const ANSWERED_TYPES = Object.keys(ANSWERS_BY_TYPE) as QuestionType[];
const ALL_TYPES: QuestionType[] = [...ANSWERED_TYPES, "calculate", "photo", "repeat"];

type OperatorPredicate = (answer: string | number | string[], value: string | number) => boolean;

/** The reference implementation of each operator label, for an answer that is not empty. */
const PREDICATES_BY_OPERATOR: Record<string, OperatorPredicate> = {
  is: (answer, value) => answer === value,
  "is not": (answer, value) => answer !== value,
  "is at least": (answer, value) => answer >= value,
  "is at most": (answer, value) => answer <= value,
  "is more than": (answer, value) => answer > value,
  "is less than": (answer, value) => answer < value,
  "is before": (answer, value) => answer < value,
  "is after": (answer, value) => answer > value,
  "is on or before": (answer, value) => answer <= value,
  "is on or after": (answer, value) => answer >= value,
  "is at or before": (answer, value) => answer <= value,
  "is at or after": (answer, value) => answer >= value,
  "is today": (answer) => answer === TODAY,
  "is today or earlier": (answer) => answer <= TODAY,
  "is today or later": (answer) => answer >= TODAY,
  "is before today": (answer) => answer < TODAY,
  "is after today": (answer) => answer > TODAY,
  "is now or earlier": (answer) => answer <= NOW,
  "is in the future": (answer) => answer > NOW,
  contains: (answer, value) => answer.includes(value),
  "does not contain": (answer, value) => !answer.includes(value),
  includes: (answer, value) => answer.includes(value),
  "does not include": (answer, value) => !answer.includes(value),
  "starts with": (answer, value) => answer.startsWith(value),
  "ends with": (answer, value) => answer.endsWith(value),
  "matches pattern": (answer, value) => new RegExp(`^${value}$`).test(answer),
  "length is at least": (answer, value) => answer.length >= value,
  "length is at most": (answer, value) => answer.length <= value,
  "length is exactly": (answer, value) => answer.length === value,
  "count is at least": (answer, value) => answer.length >= value,
  "count is at most": (answer, value) => answer.length <= value,
  "count is exactly": (answer, value) => answer.length === value,
  "is answered": () => true,
  "is empty": () => false,
};

function evaluateRule({ subjectName, operatorLabel, value }: Rule, answers: Answers): boolean {
  const answer = answers[subjectName];
  const { valueKind } = listOperators(subjectName).find(({ label }) => label === operatorLabel);
  const operand = valueKind === "integer" || valueKind === "decimal" ? Number(value.text) : value.text;
  if (answer === undefined) {
    const isCount = /^(length|count) /.test(operatorLabel);
    return isCount ? PREDICATES_BY_OPERATOR[operatorLabel]("", operand) : / not|is empty/.test(operatorLabel);
  }
  const isDayComparison = subjectName === "datetime" && !/now|future/.test(operatorLabel);
  return PREDICATES_BY_OPERATOR[operatorLabel](
    isDayComparison ? answer.slice(0, TODAY.length) : answer,
    operand,
  );
}

function createRuleSetArbitrary(types: QuestionType[]): fc.Arbitrary<RuleSet> {
  const rules = types.flatMap((type) =>
    listOperators(type).map(({ label, valueKind }) =>
      (valueKind ? VALUES_BY_KIND[valueKind] : fc.constant("")).map((text): Rule => ({
        subjectName: type,
        operatorLabel: label,
        value: { kind: "literal", text },
      })),
    ),
  );
  return fc
    .record({
      connective: fc.constantFrom("and", "or"),
      rules: fc.array(fc.oneof(...rules), { minLength: 1, maxLength: 3 }),
    })
    .map(({ connective, rules }) => ({ connective: rules.length === 1 ? "and" : connective, rules }));
}

function buildTypeSurvey(types: QuestionType[], relevant?: string) {
  const questions = types.map((type) => ({
    name: type,
    type,
    choiceListId: type.startsWith("select") ? "list" : undefined,
  }));
  return buildSurvey([...questions, { name: "target", type: "note", relevant }], {
    list: CHOICE_VALUES.map((value) => buildChoice(value)),
  });
}

test("rules survive the round trip through their expression", () => {
  const scope = buildScope(buildTypeSurvey(ALL_TYPES), "target");

  fc.assert(
    fc.property(createRuleSetArbitrary(ALL_TYPES), (ruleSet) => {
      expect(parseRuleSet(formatRuleSet(ruleSet, scope), scope)).toEqual(ruleSet);
    }),
    PARAMETERS,
  );
});

test("the engine evaluates rules as their operator labels state", () => {
  const scope = buildScope(buildTypeSurvey(ANSWERED_TYPES), "target");

  fc.assert(
    fc.property(
      createRuleSetArbitrary(ANSWERED_TYPES),
      fc.record(ANSWERS_BY_TYPE, { requiredKeys: [] }),
      (ruleSet, answers) => {
        const survey = compileSurvey(buildTypeSurvey(ANSWERED_TYPES, formatRuleSet(ruleSet, scope)));
        const state = createFormState(survey, answers, { now: NOW });

        const results = ruleSet.rules.map((rule) => evaluateRule(rule, answers));
        const expectedResult = ruleSet.connective === "and" ? results.every(Boolean) : results.some(Boolean);
        expect(getQuestionState(state, { name: "target" }).isRelevant).toBe(expectedResult);
      },
    ),
    PARAMETERS,
  );
});
