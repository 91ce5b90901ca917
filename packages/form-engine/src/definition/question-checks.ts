import { createQuestionIssue, type DefinitionIssue } from "./issue.ts";
import { isAttachmentType, isSelectType, isValueType } from "./question-types.ts";
import type { Question, QuestionType } from "./schema.ts";

function isComputableType(type: QuestionType): boolean {
  return isValueType(type) && !isAttachmentType(type);
}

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
  if (range && (range.step <= 0 || range.step > Math.abs(range.end - range.start))) {
    const message = `range step ${range.step} must be positive and fit between start ${range.start} and end ${range.end}`;
    issues.push(createQuestionIssue(question, "range", "invalid_value", message));
  }
  return issues;
}
