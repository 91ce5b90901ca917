import type { DatasetQuestion } from "~/api/datasets";

// A ramp, so that a scale from good to bad reads as one. A shorter list skips colours from the ramp.
const CHOICE_COLORS = [
  { color: "#3B6FD4", minChoiceCount: 8 },
  { color: "#14859E", minChoiceCount: 5 },
  { color: "#2FA56D", minChoiceCount: 1 },
  { color: "#EDAE2D", minChoiceCount: 2 },
  { color: "#E8742A", minChoiceCount: 6 },
  { color: "#B92D16", minChoiceCount: 3 },
  { color: "#8B4BC9", minChoiceCount: 7 },
  { color: "#55495C", minChoiceCount: 4 },
];

/** For no answer, and for a choice past the last colour. */
export const NEUTRAL_CHOICE_COLOR = "#B3A9B1";

/** A choice has one colour on the map, in the table and in charts. */
export function getChoiceColor(question: DatasetQuestion, value: string | null): string {
  const colors = CHOICE_COLORS.filter(({ minChoiceCount }) => minChoiceCount <= question.choiceCount);
  const choiceIndex = question.choices.findIndex((choice) => choice.value === value);
  return colors[choiceIndex]?.color ?? NEUTRAL_CHOICE_COLOR;
}

/** The question that colours the map at first: the first single choice whose list fits the colours. */
export function findDefaultColorQuestion(questions: DatasetQuestion[]): DatasetQuestion | undefined {
  const candidates = listColorQuestions(questions).filter(({ isInLatestVersion }) => isInLatestVersion);
  return candidates.find(({ choiceCount }) => choiceCount <= CHOICE_COLORS.length) ?? candidates[0];
}

export function listColorQuestions(questions: DatasetQuestion[]): DatasetQuestion[] {
  return questions.filter(({ type }) => type === "select_one");
}
