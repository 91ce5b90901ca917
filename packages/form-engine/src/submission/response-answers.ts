import type { Answers } from "../answers/schema.ts";
import { getInstance, getScope, ROOT_SCOPE_ID } from "../state/scopes.ts";
import type { FormState } from "../state/types.ts";
import type { CompiledQuestion, CompiledSurvey } from "../survey/compiled-survey.ts";

/** The answers to send: parsed, without those that are hidden, empty or malformed. */
export function getSubmissionAnswers(survey: CompiledSurvey, state: FormState): Answers {
  return collectAnswers(state, survey.rootQuestions, ROOT_SCOPE_ID, "submission");
}

/** Everything as it was entered, hidden and invalid input included. `createFormState` restores it. */
export function getDraftAnswers(survey: CompiledSurvey, state: FormState): Answers {
  return collectAnswers(state, survey.rootQuestions, ROOT_SCOPE_ID, "draft");
}

function collectAnswers(
  state: FormState,
  questions: readonly CompiledQuestion[],
  scopeId: string,
  format: "submission" | "draft",
): Answers {
  const scope = getScope(state, scopeId);
  const answers: Answers = {};
  for (const question of questions) {
    const instance = getInstance(scope, question);
    const value = format === "draft" ? instance.questionState.value : instance.answer;
    const rowIds = format === "draft" ? instance.rowIds : instance.visibleRowIds;
    if (value !== undefined) {
      answers[question.name] = value;
    } else if (rowIds?.length) {
      answers[question.name] = rowIds.map((id) => ({
        id,
        answers: collectAnswers(state, question.rowQuestions, id, format),
      }));
    }
  }
  return answers;
}
