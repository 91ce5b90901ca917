import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { DatasetQuestion } from "~/api/datasets";
import { getChoiceSearchQuery } from "~/api/response-table";
import { useSurvey } from "~/features/survey/survey-layout";

interface Choices {
  choices: DatasetQuestion["choices"];
  error: Error | null;
}

/** Choices that include the selected and the matching ones. The server searches a list too long to describe. */
export function useChoices(question: DatasetQuestion, search: string, selectedValues: string[]): Choices {
  const { id } = useSurvey();
  const { data, error } = useQuery({
    ...getChoiceSearchQuery(id, { questionName: question.name, search, selectedValues }),
    enabled: question.choiceCount > question.choices.length,
    placeholderData: keepPreviousData,
  });
  return { choices: data ?? question.choices, error };
}
