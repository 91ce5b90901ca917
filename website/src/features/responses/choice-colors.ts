import type { DatasetQuestion } from "~/api/datasets";

const CHOICE_COLORS = [
  "#2FA56D",
  "#EDAE2D",
  "#B93111",
  "#6544C9",
  "#1C8FB5",
  "#B8147C",
  "#8A6A3B",
  "#4A5670",
];

/** For no answer, and for a choice past the last colour. */
export const NEUTRAL_CHOICE_COLOR = "#9A8F98";

/** A choice has one colour on the map, in the table and in charts. */
export function getChoiceColor(question: DatasetQuestion, value: string | null): string {
  return (
    CHOICE_COLORS[question.choices.findIndex((choice) => choice.value === value)] ?? NEUTRAL_CHOICE_COLOR
  );
}

/** The question that colours the map at first: the first single choice whose list fits the colours. */
export function findDefaultColorQuestion(questions: DatasetQuestion[]): DatasetQuestion | undefined {
  const candidates = listColorQuestions(questions).filter(({ isInLatestVersion }) => isInLatestVersion);
  return candidates.find(({ choiceCount }) => choiceCount <= CHOICE_COLORS.length) ?? candidates[0];
}

export function listColorQuestions(questions: DatasetQuestion[]): DatasetQuestion[] {
  return questions.filter(({ type }) => type === "select_one");
}
