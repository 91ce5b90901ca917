import type { DatasetQuestion } from "~/api/datasets";
import { getValueKind } from "~/features/response-filters/answer-conditions";
import {
  MAX_CONDITION_COUNT,
  MAX_FILTER_TEXT_LENGTH,
  type AnswerCondition,
} from "~/features/response-filters/filter-state";
import { useResponseFilter } from "~/features/response-filters/use-response-filter";

export interface ChoiceFilter {
  isActive: boolean;
  toggle: () => void;
}

/** Returns the filter for one of the question's choices, or undefined if the answer cannot be filtered by. */
export function useChoiceFilter(
  question: DatasetQuestion,
): (value: string | undefined) => ChoiceFilter | undefined {
  const { state, updateFilter } = useResponseFilter();
  const { answers = [] } = state;
  const questionName = question.name;
  const ownCondition = answers.find(
    (condition) => condition.questionName === questionName && condition.operator === "is_any_of",
  );
  const chosenValues = ownCondition && "values" in ownCondition ? ownCondition.values : [];
  const otherConditions = answers.filter((condition) => condition !== ownCondition);
  const isAvailable = getValueKind(question) === "choice" && otherConditions.length < MAX_CONDITION_COUNT;

  return (value) => {
    if (!isAvailable || value === undefined || value.length > MAX_FILTER_TEXT_LENGTH) return undefined;
    const isActive = chosenValues.length === 1 && chosenValues[0] === value;
    const condition: AnswerCondition = { questionName, operator: "is_any_of", values: [value] };
    return {
      isActive,
      toggle: () => updateFilter({ answers: isActive ? otherConditions : [...otherConditions, condition] }),
    };
  };
}
