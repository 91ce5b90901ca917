import type { Geopoint } from "../answers/schema.ts";
import { setAnswer } from "../state/transitions.ts";
import type { FormState } from "../state/types.ts";
import type { CompiledSurvey } from "../survey/compiled-survey.ts";
import { getQuestionState } from "../view/question-selectors.ts";

/** The name of the `select_one` whose choices are the buttons. Undefined for a survey without quick capture. */
export function findQuickCaptureName({ definition, rootQuestions }: CompiledSurvey): string | undefined {
  const { quickCaptureFieldId } = definition;
  return rootQuestions.find((question) => question.definition.id === quickCaptureFieldId)?.name;
}

/** Applies one tap to a new response: the choice, and the fix as its first visible, editable geopoint. */
export function applyQuickCapture(
  survey: CompiledSurvey,
  newState: FormState,
  choiceValue: string,
  geopoint: Geopoint,
): FormState {
  const questionName = findQuickCaptureName(survey);
  if (questionName === undefined) {
    throw new Error(`survey "${survey.definition.title}" has no quickCaptureFieldId`);
  }
  const state = setAnswer(survey, newState, { name: questionName }, choiceValue);
  const geopointQuestion = survey.rootQuestions.find(
    ({ name, definition, isDisplayed }) =>
      definition.type === "geopoint" &&
      isDisplayed &&
      !definition.readOnly &&
      getQuestionState(state, { name }).isRelevant,
  );
  return geopointQuestion ? setAnswer(survey, state, { name: geopointQuestion.name }, geopoint) : state;
}
