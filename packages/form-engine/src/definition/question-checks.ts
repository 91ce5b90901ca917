import { NAME_PATTERN_SOURCE } from "../expressions/parser.ts";
import { removeRoundingError } from "../expressions/values.ts";
import { MAX_QUESTION_NAME_LENGTH } from "../limits.ts";
import { createQuestionIssue, type DefinitionIssue } from "./issue.ts";
import { isComputableType, isSelectType } from "./question-types.ts";
import type { Question, QuestionType } from "./schema.ts";

const NAME_PATTERN = new RegExp(`^${NAME_PATTERN_SOURCE}$`, "u");

const TYPE_SPECIFIC_FIELDS: readonly {
  field: keyof Question;
  isSupported: (type: QuestionType) => boolean;
}[] = [
  { field: "choiceListId", isSupported: isSelectType },
  { field: "choiceFilter", isSupported: isSelectType },
  { field: "calculation", isSupported: isComputableType },
  { field: "defaultValue", isSupported: isComputableType },
  { field: "repeatCount", isSupported: (type) => type === "repeat" },
  { field: "range", isSupported: (type) => type === "range" },
  { field: "blocking", isSupported: (type) => type === "note" },
];

/** A blank expression counts as absent, since that is what an emptied input in the designer holds. */
function hasField(question: Question, field: keyof Question): boolean {
  const value = question[field];
  return typeof value === "string" ? value.trim() !== "" : value !== undefined;
}

/** Checks that a question has the fields that its type needs, and none that it would ignore. */
export function listFieldIssues(question: Question): DefinitionIssue[] {
  const { type, range } = question;
  const issues = TYPE_SPECIFIC_FIELDS.filter(
    ({ field, isSupported }) => hasField(question, field) && !isSupported(type),
  ).map(({ field }) =>
    createQuestionIssue(question, field, "unsupported_field", `${field} does not apply to type "${type}"`),
  );
  if (isSelectType(type) && !hasField(question, "choiceListId")) {
    issues.push(
      createQuestionIssue(question, "choiceListId", "missing_value", `type "${type}" needs a choiceListId`),
    );
  }
  const needsCalculation =
    hasField(question, "trigger") || (type === "calculate" && !hasField(question, "defaultValue"));
  if (needsCalculation && !hasField(question, "calculation")) {
    issues.push(createQuestionIssue(question, "calculation", "missing_value", "calculation is empty"));
  }
  if (question.blocking && !hasField(question, "relevant")) {
    const message = "a blocking note needs a relevant condition, or no response could be submitted";
    issues.push(createQuestionIssue(question, "relevant", "missing_value", message));
  }
  if (range && (range.step <= 0 || range.step > removeRoundingError(Math.abs(range.end - range.start)))) {
    const message = `range step ${range.step} must be positive and fit between start ${range.start} and end ${range.end}`;
    issues.push(createQuestionIssue(question, "range", "invalid_value", message));
  }
  return issues;
}

export function findNameIssue(question: Question): DefinitionIssue | undefined {
  const { name } = question;
  if (name.length > MAX_QUESTION_NAME_LENGTH) {
    const message = `name length ${name.length} exceeds MAX_QUESTION_NAME_LENGTH ${MAX_QUESTION_NAME_LENGTH}`;
    return createQuestionIssue(question, "name", "limit_exceeded", message);
  }
  // JSON validators drop this key, so its answer would never reach the server.
  if (name === "__proto__")
    return createQuestionIssue(question, "name", "invalid_value", 'name "__proto__" is reserved');
  if (NAME_PATTERN.test(name)) return undefined;
  const message = `name "${name}" must start with a letter or "_" and contain only letters, digits, "_", "-" and "."`;
  return createQuestionIssue(question, "name", "invalid_value", message);
}
