import type { QuestionType } from "@cairnfield/form-engine";
import type { LiteralKind } from "./literals";

export interface RuleOperator {
  /** Unique among the operators of one question type. */
  label: string;
  /** Undefined when the operator takes no value. */
  valueKind?: LiteralKind;
  /** Whether the value may be another question's answer. */
  acceptsReference?: boolean;
  /** Set where the words do not make that obvious. */
  isTrueWhenEmpty?: boolean;
  placeholder?: string;
  format: (subject: string, value: string) => string;
}

function createComparisons(valueKind: LiteralKind, symbolsByLabel: Record<string, string>): RuleOperator[] {
  return Object.entries(symbolsByLabel).map(([label, symbol]) => ({
    label,
    valueKind,
    acceptsReference: valueKind !== "choice",
    isTrueWhenEmpty: symbol === "!=",
    format: (subject, value) => `${subject} ${symbol} ${value}`,
  }));
}

/** Compares the result of the counting function `functionName` with a whole number. */
function createCountComparisons(functionName: string, noun: string): RuleOperator[] {
  return Object.entries({ "at least": ">=", "at most": "<=", exactly: "=" }).map(([bound, symbol]) => ({
    label: `${noun} is ${bound}`,
    valueKind: "integer",
    format: (subject, value) => `${functionName}(${subject}) ${symbol} ${value}`,
  }));
}

function createCall(label: string, functionName: string, valueKind: LiteralKind): RuleOperator {
  return { label, valueKind, format: (subject, value) => `${functionName}(${subject}, ${value})` };
}

function createNegation(label: string, operator: RuleOperator): RuleOperator {
  return {
    ...operator,
    label,
    isTrueWhenEmpty: true,
    format: (subject, value) => `not(${operator.format(subject, value)})`,
  };
}

const EQUALITY = { is: "=", "is not": "!=" };
const MAGNITUDE = { "is at least": ">=", "is at most": "<=", "is more than": ">", "is less than": "<" };
const SEQUENCE = { "is before": "<", "is after": ">" };
const TODAY = {
  "is today": "=",
  "is today or earlier": "<=",
  "is today or later": ">=",
  "is before today": "<",
  "is after today": ">",
};

const PRESENCE_OPERATORS: RuleOperator[] = [
  { label: "is answered", format: (subject) => `${subject} != ''` },
  { label: "is empty", format: (subject) => `${subject} = ''` },
];

const INCLUDES = createCall("includes", "selected", "choice");
const CONTAINS = createCall("contains", "contains", "text");

const TEXT_OPERATORS: RuleOperator[] = [
  ...createComparisons("text", EQUALITY),
  CONTAINS,
  createNegation("does not contain", CONTAINS),
  createCall("starts with", "starts-with", "text"),
  createCall("ends with", "ends-with", "text"),
  ...createCountComparisons("string-length", "length"),
  { ...createCall("matches pattern", "regex", "text"), placeholder: "[A-Z]{2}[0-9]+" },
];

const DATE_OPERATORS: RuleOperator[] = [
  ...createComparisons("date", { ...SEQUENCE, "is on or before": "<=", "is on or after": ">=", ...EQUALITY }),
  ...Object.entries(TODAY).map(([label, symbol]) => ({
    label,
    format: (subject: string) => `${subject} ${symbol} today()`,
  })),
];

/** The date operators compare the day, whatever the time. */
const DATETIME_OPERATORS: RuleOperator[] = [
  ...DATE_OPERATORS.map((operator) => ({
    ...operator,
    acceptsReference: false,
    format: (subject: string, value: string) => operator.format(`date(${subject})`, value),
  })),
  { label: "is now or earlier", format: (subject) => `${subject} <= now()` },
  { label: "is in the future", format: (subject) => `${subject} > now()` },
];

const DECIMAL_OPERATORS = createComparisons("decimal", { ...MAGNITUDE, ...EQUALITY });

const VALUE_OPERATORS_BY_TYPE: Partial<Record<QuestionType, RuleOperator[]>> = {
  text: TEXT_OPERATORS,
  barcode: TEXT_OPERATORS,
  integer: createComparisons("integer", { ...MAGNITUDE, ...EQUALITY }),
  decimal: DECIMAL_OPERATORS,
  range: DECIMAL_OPERATORS,
  calculate: [...createComparisons("decimal", MAGNITUDE), ...createComparisons("any", EQUALITY)],
  select_one: createComparisons("choice", EQUALITY),
  select_multiple: [
    INCLUDES,
    createNegation("does not include", INCLUDES),
    ...createCountComparisons("count-selected", "count"),
  ],
  date: DATE_OPERATORS,
  datetime: DATETIME_OPERATORS,
  time: createComparisons("time", {
    ...SEQUENCE,
    "is at or before": "<=",
    "is at or after": ">=",
    ...EQUALITY,
  }),
};

const REPEAT_OPERATORS = createCountComparisons("count", "row count");

/** The first is the default for a new rule. */
export function listOperators(type: QuestionType): RuleOperator[] {
  if (type === "note" || type === "group") return [];
  if (type === "repeat") return REPEAT_OPERATORS;
  return [...(VALUE_OPERATORS_BY_TYPE[type] ?? []), ...PRESENCE_OPERATORS];
}
