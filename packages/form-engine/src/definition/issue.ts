import type { Question, SurveyDefinition } from "./schema.ts";

export const DEFINITION_ISSUE_CODES = [
  "missing_value",
  "invalid_value",
  "duplicate_value",
  "unsupported_field",
  "invalid_parent",
  "limit_exceeded",
  "syntax_error",
  "unknown_name",
  "unknown_function",
  "wrong_arity",
  "invalid_call",
  "cycle",
  "quick_capture_unfillable",
  "incompatible_type_change",
] as const;

export type DefinitionIssueCode = (typeof DEFINITION_ISSUE_CODES)[number];

/** A defect that blocks publishing. */
export interface DefinitionIssue {
  code: DefinitionIssueCode;
  /** Technical English that names the offending value. */
  message: string;
  /** Absent when `field` belongs to the survey. For a choice list, the first question that uses it. */
  questionName?: string;
  field: keyof Question | keyof SurveyDefinition;
  /** Zero-based offset into the field's expression or text. */
  position?: number;
}

export function createQuestionIssue(
  question: Question,
  field: keyof Question,
  code: DefinitionIssueCode,
  message: string,
): DefinitionIssue {
  return { code, message, questionName: question.name, field };
}
