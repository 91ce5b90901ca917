import type { AnswerValue, Question, QuestionPath, RangeScale } from "@cairnfield/form-engine";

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
  /** Goes to the next page. Given only for a question that has a page of its own. */
  onAdvance?: () => void;
}

/** The props of the controls that a `range` question chooses between. */
export interface RangeControlProps extends Pick<QuestionInputProps, "label" | "hasError" | "isReadOnly"> {
  scale: RangeScale;
  value: number | undefined;
  formatValue: (value: number) => string;
  onSelectIndex: (index: number) => void;
}
