import type { Database } from "../../db/database.ts";
import type { Dataset, DatasetQuestion } from "../datasets/dataset.ts";
import { buildFilterCondition } from "../datasets/filter.ts";
import type { ResponseFilter } from "../datasets/schemas.ts";
import { getAnswerKind } from "./answer-kinds.ts";
import {
  MAX_LISTED_CHOICE_COUNT,
  selectAnswerAggregates,
  type AnswerAggregate,
  type CategoryAggregate,
} from "./answer-queries.ts";
import { sumCounts } from "./counts.ts";
import { buildNumberBins } from "./number-bins.ts";
import { buildPeriodBins } from "./period-bins.ts";
import { MAX_SUMMARIZED_QUESTION_COUNT, type FrequencySummary, type QuestionSummary } from "./schemas.ts";

function listFrequencyItems(
  { choices }: DatasetQuestion,
  { values }: CategoryAggregate,
): FrequencySummary["items"] {
  const listedValues = new Set(values.map(({ value }) => value));
  const listedChoices = choices.filter(({ value }) => listedValues.has(value));
  const labelsByValue = new Map(listedChoices.map(({ value, label }) => [value, label]));
  const unchosenChoices =
    choices.length <= MAX_LISTED_CHOICE_COUNT ? choices.filter(({ value }) => !listedValues.has(value)) : [];
  return [
    ...values.map(({ value, count }) => ({ value, label: labelsByValue.get(value) ?? value, count })),
    ...unchosenChoices.map((choice) => ({ ...choice, count: 0 })),
  ];
}

function buildSummary(
  question: DatasetQuestion,
  { answeredCount, categories, numbers }: AnswerAggregate,
): QuestionSummary {
  if (numbers) {
    const { min, median, mean, max, isWhole } = numbers;
    return {
      kind: "numbers",
      answeredCount,
      min,
      median,
      mean,
      max,
      isWhole,
      bins: buildNumberBins(numbers),
    };
  }
  if (!categories) return { kind: "count", answeredCount };
  const answerKind = getAnswerKind(question);
  if (answerKind === "date" || answerKind === "time") {
    return { kind: "periods", answeredCount, ...buildPeriodBins(answerKind, categories.values) };
  }
  return {
    kind: "frequencies",
    answeredCount,
    items: listFrequencyItems(question, categories),
    otherCount: categories.occurrenceCount - sumCounts(categories.values),
    distinctCount: categories.distinctCount,
  };
}

/**
 * Returns a summary for each of `questions`, in order. They are elements of the `questions` of any of the
 * dataset's tables. Each table takes one scan of the responses for each `MAX_SUMMARIZED_QUESTION_COUNT`.
 */
export async function summarizeQuestions(
  database: Database,
  dataset: Dataset,
  filter: ResponseFilter,
  questions: DatasetQuestion[],
): Promise<QuestionSummary[]> {
  const condition = buildFilterCondition(dataset, filter);
  const requestedQuestions = new Set(questions);
  const aggregatesByQuestion = new Map<DatasetQuestion, AnswerAggregate | undefined>();
  for (const table of dataset.tables) {
    const pendingQuestions = table.questions.filter((question) => requestedQuestions.has(question));
    while (pendingQuestions.length > 0) {
      const batch = pendingQuestions.splice(0, MAX_SUMMARIZED_QUESTION_COUNT);
      const aggregates = await selectAnswerAggregates(database, table, batch, condition);
      for (const [index, question] of batch.entries()) aggregatesByQuestion.set(question, aggregates[index]);
    }
  }
  return questions.map((question) => {
    const aggregate = aggregatesByQuestion.get(question);
    if (!aggregate) throw new Error(`question "${question.name}" is not in dataset ${dataset.surveyId}`);
    return buildSummary(question, aggregate);
  });
}
