import type { AnswerValue, Question, QuestionPath } from "@cairnfield/form-engine";

export interface QuestionInputProps {
  question: Question;
  path: QuestionPath;
  label: string;
  value: AnswerValue | undefined;
  isReadOnly: boolean;
  /** Ties the control to its question's label, hint and error. */
  ariaProps: { "aria-labelledby": string; "aria-describedby": string | undefined };
  /** Only for roles that allow these states. */
  validityProps: { "aria-invalid": boolean; "aria-required": boolean };
  onChange: (value: AnswerValue | undefined) => void;
}
