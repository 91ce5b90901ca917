import type { AnswerValue, Question, QuestionPath } from "@cairnfield/form-engine";

/** Every question type's input is a controlled component with these props. */
export interface QuestionInputProps {
  question: Question;
  path: QuestionPath;
  /** The resolved label as plain text, for screen readers. */
  label: string;
  value: AnswerValue | undefined;
  hasError: boolean;
  isReadOnly: boolean;
  onChange: (value: AnswerValue | undefined) => void;
}
