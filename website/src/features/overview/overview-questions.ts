import type { Dataset, DatasetQuestion } from "~/api/datasets";
import { getValueKind } from "~/features/response-filters/answer-conditions";

const FEATURED_QUESTION_COUNT = 4;

export interface OverviewQuestion extends DatasetQuestion {
  tableName: string;
  /** The label of the enclosing repeat. */
  repeatLabel: string | undefined;
}

/** The latest version's questions come before those that only earlier versions have. */
export function listOverviewQuestions({ tables }: Dataset): OverviewQuestion[] {
  return tables
    .flatMap(({ name: tableName, label, parentTableName, questions }) =>
      questions.map((question) => ({
        ...question,
        tableName,
        repeatLabel: parentTableName === null ? undefined : label,
      })),
    )
    .sort((left, right) => Number(right.isInLatestVersion) - Number(left.isInLatestVersion));
}

/** Lower for a question whose chart says more. */
function getChartRank(question: OverviewQuestion): number {
  if (!question.isInLatestVersion) return 3;
  return { choice: 0, number: 0, date: 1, datetime: 1, time: 1, text: 1, none: 2 }[getValueKind(question)];
}

/** The questions that are shown at first, in their order in `questions`. */
export function listFeaturedQuestions(questions: OverviewQuestion[]): OverviewQuestion[] {
  const featuredQuestions = questions
    .toSorted((left, right) => getChartRank(left) - getChartRank(right))
    .slice(0, FEATURED_QUESTION_COUNT);
  return questions.filter((question) => featuredQuestions.includes(question));
}
