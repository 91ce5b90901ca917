import type { Choice, Question, SurveyDefinition } from "@cairnfield/form-engine";
import { v4 as createUuid } from "uuid";
import { mapItems, setField } from "~/features/designer-logic/structural-sharing";

/** Removes the key when `value` is undefined. */
export function setQuestionField(
  definition: SurveyDefinition,
  questionId: string,
  field: "choiceListId" | "choiceFilter",
  value: string | undefined,
): SurveyDefinition {
  const questions = definition.questions.map((question) => {
    if (question.id !== questionId) return question;
    const nextQuestion = { ...question, [field]: value };
    if (value === undefined) Reflect.deleteProperty(nextQuestion, field);
    return nextQuestion;
  });
  return { ...definition, questions };
}

/** Gives a question a list of its own. */
export function addChoiceList(
  definition: SurveyDefinition,
  questionId: string,
  items: Choice[] = [],
): SurveyDefinition {
  const id = createUuid();
  const choiceLists = [...definition.choiceLists, { id, items }];
  return setQuestionField({ ...definition, choiceLists }, questionId, "choiceListId", id);
}

function collectUsedListIds({ questions }: SurveyDefinition): Set<string | undefined> {
  return new Set(questions.map(({ choiceListId }) => choiceListId));
}

/** Removes the lists that lost their last question since `previous`. An imported list that had none stays. */
export function removeOrphanedChoiceLists(
  definition: SurveyDefinition,
  previous: SurveyDefinition,
): SurveyDefinition {
  const usedIds = collectUsedListIds(definition);
  const previousIds = collectUsedListIds(previous);
  const choiceLists = definition.choiceLists.filter(({ id }) => usedIds.has(id) || !previousIds.has(id));
  return choiceLists.length === definition.choiceLists.length ? definition : { ...definition, choiceLists };
}

/** Replaces the items of a question's list, which is created when it is missing. */
export function setChoices(
  definition: SurveyDefinition,
  question: Question,
  items: Choice[],
): SurveyDefinition {
  const { choiceLists } = definition;
  if (!choiceLists.some(({ id }) => id === question.choiceListId))
    return addChoiceList(definition, question.id, items);
  const nextLists = mapItems(choiceLists, (list) =>
    list.id === question.choiceListId ? setField(list, "items", items) : list,
  );
  return setField(definition, "choiceLists", nextLists);
}

/** Every question that shows the list of `question`, itself included. */
export function listQuestionsWithSameList(definition: SurveyDefinition, question: Question): Question[] {
  if (question.choiceListId === undefined) return [question];
  return definition.questions.filter(({ choiceListId }) => choiceListId === question.choiceListId);
}
