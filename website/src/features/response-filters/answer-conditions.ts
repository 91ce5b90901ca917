import { isAttachmentType } from "@cairnfield/form-engine";
import type { Dataset, DatasetQuestion } from "~/api/datasets";
import type { AnswerCondition } from "./filter-state";
import { formatDay } from "./period-text";

type Operator = AnswerCondition["operator"];

/** What a question's answer is compared with. `none` can only be answered or unanswered. */
type ValueKind = "choice" | "number" | "date" | "datetime" | "time" | "text" | "none";

export interface FilterQuestion extends DatasetQuestion {
  /** The label of the enclosing repeat. */
  repeatLabel: string | undefined;
}

const MAX_NAMED_VALUE_COUNT = 2;
const EQUALITY_LABELS = { is_any_of: "is", is_none_of: "is not" };
const DAY_BOUND_LABELS = { at_least: "is on or after", at_most: "is on or before" };
const PRESENCE_LABELS = { is_answered: "is answered", is_unanswered: "is not answered" };

const OPERATOR_LABELS: Record<ValueKind, Partial<Record<Operator, string>>> = {
  choice: EQUALITY_LABELS,
  number: { at_least: "is at least", at_most: "is at most", ...EQUALITY_LABELS },
  date: { ...DAY_BOUND_LABELS, ...EQUALITY_LABELS },
  datetime: DAY_BOUND_LABELS,
  time: { at_least: "is at or after", at_most: "is at or before" },
  text: { contains: "contains", ...EQUALITY_LABELS },
  none: {},
};

const OPERATORS: Operator[] = [
  "contains",
  "at_least",
  "at_most",
  "is_any_of",
  "is_none_of",
  "is_answered",
  "is_unanswered",
];

/** A question that moved between tables is listed once, since a condition covers all of them. */
export function listFilterQuestions({ tables }: Dataset): FilterQuestion[] {
  const questionsByName = new Map<string, FilterQuestion>();
  for (const { label, parentTableName, questions } of tables) {
    const repeatLabel = parentTableName === null ? undefined : label;
    for (const question of questions) {
      if (question.isInLatestVersion || !questionsByName.has(question.name)) {
        questionsByName.set(question.name, { ...question, repeatLabel });
      }
    }
  }
  return [...questionsByName.values()];
}

export function getValueKind({ type, columnType }: DatasetQuestion): ValueKind {
  if (type === "select_one" || type === "select_multiple") return "choice";
  if (type === "geopoint" || isAttachmentType(type)) return "none";
  return columnType === "integer" || columnType === "decimal" ? "number" : columnType;
}

function getOperatorLabel(question: DatasetQuestion, operator: Operator): string | undefined {
  const inclusionLabels = { is_any_of: "includes", is_none_of: "does not include" };
  const labels: Partial<Record<Operator, string>> = {
    ...(question.type === "select_multiple" ? inclusionLabels : OPERATOR_LABELS[getValueKind(question)]),
    ...PRESENCE_LABELS,
  };
  return labels[operator];
}

/** The operators that suit the question, its default first. */
export function listOperators(question: DatasetQuestion): { value: Operator; label: string }[] {
  return OPERATORS.flatMap((operator) => {
    const label = getOperatorLabel(question, operator);
    return label === undefined ? [] : [{ value: operator, label }];
  });
}

export function needsValue(operator: Operator): boolean {
  return !(operator in PRESENCE_LABELS);
}

export function listConditionValues(condition: AnswerCondition): string[] {
  if ("values" in condition) return condition.values.map(String);
  return "value" in condition ? [String(condition.value)] : [];
}

/** `texts` are the fields' contents. Undefined while the operator lacks its value. */
export function buildCondition(
  question: DatasetQuestion,
  operator: Operator,
  texts: string[],
): AnswerCondition | undefined {
  const questionName = question.name;
  if (operator === "is_answered" || operator === "is_unanswered") return { questionName, operator };
  const values = texts
    .filter((text) => text.trim() !== "")
    .map((text) => (getValueKind(question) === "number" ? Number(text) : text));
  const [value] = values;
  if (value === undefined || Number.isNaN(value)) return undefined;
  if (operator === "contains") return { questionName, operator, value: String(value) };
  if (operator === "at_least" || operator === "at_most") return { questionName, operator, value };
  return { questionName, operator, values };
}

/** "Fair or Poor", and for more, "Fair or 2 others". */
export function joinAlternatives(labels: string[]): string {
  if (labels.length <= MAX_NAMED_VALUE_COUNT) return labels.join(" or ");
  return `${labels[0] ?? ""} or ${labels.length - 1} others`;
}

/** The parts of a chip, such as "Condition", "is not" and "Good". */
export function describeCondition(
  question: DatasetQuestion,
  condition: AnswerCondition,
): { subject: string; operator?: string; value: string } {
  const operatorLabel = getOperatorLabel(question, condition.operator) ?? "matches";
  if (!needsValue(condition.operator)) return { subject: question.label, value: operatorLabel };
  const isDay = ["date", "datetime"].includes(getValueKind(question));
  const labels = listConditionValues(condition).map((value) =>
    isDay ? formatDay(value) : (question.choices.find((choice) => choice.value === value)?.label ?? value),
  );
  return { subject: question.label, operator: operatorLabel, value: joinAlternatives(labels) };
}
