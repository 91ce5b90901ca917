import {
  getQuestion,
  listQuestionErrors,
  type CompiledSurvey,
  type FormPage,
  type FormState,
  type QuestionPath,
} from "@cairnfield/form-engine";

/** Whether an answer on a page after `page` affects the note, directly or through other questions. */
function dependsOnLaterAnswer(survey: CompiledSurvey, page: FormPage, noteName: string): boolean {
  const lastName = page.questionPaths.at(-1)?.name;
  const lastIndex = survey.rootQuestions.findIndex(({ name }) => name === lastName);
  const laterQuestions = survey.rootQuestions.slice(lastIndex + 1);
  const affectedQuestions = new Set(
    laterQuestions.filter(({ isDisplayed, definition }) => isDisplayed && definition.type !== "calculate"),
  );
  // Iterating a Set also visits the items that are added meanwhile.
  for (const { name, dependents, rowQuestions } of affectedQuestions) {
    if (name === noteName) return true;
    for (const { question } of dependents) affectedQuestions.add(question);
    for (const question of rowQuestions) affectedQuestions.add(question);
  }
  return false;
}

/**
 * The path of the first blocking note that keeps Next from leaving `page`. A note that depends on a later
 * answer stops only Submit, because the user has to pass it to correct that answer.
 */
export function findPageBlocker(
  { survey, formState }: { survey: CompiledSurvey; formState: FormState },
  page: FormPage,
): QuestionPath | undefined {
  return listQuestionErrors(survey, formState, page.questionPaths).find(
    ({ path }) => getQuestion(survey, path.name).blocking && !dependsOnLaterAnswer(survey, page, path.name),
  )?.path;
}
