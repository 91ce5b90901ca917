import {
  copyCompatibleAnswers,
  createFormState,
  getDraftAnswers,
  type AnswerValue,
  type CompiledSurvey,
  type FormContext,
} from "@cairnfield/form-engine";
import isEqual from "fast-deep-equal";
import type { FormStore } from "./form-store";

function listDefaults(survey: CompiledSurvey, context: FormContext): [string, AnswerValue][] {
  return Object.entries(getDraftAnswers(survey, createFormState(survey, undefined, context)));
}

/**
 * Moves the open response to another version of its survey. A question takes its new default unless the user
 * has changed or cleared the old one. `isComplete` is false when an answer does not fit the new version.
 */
export function replaceSurvey(store: FormStore, survey: CompiledSurvey): { isComplete: boolean } {
  const { survey: source, formState, language } = store.getState();
  if (survey === source) return { isComplete: true };
  const { context } = formState;
  const answers = new Map(Object.entries(getDraftAnswers(source, formState)));
  const sourceDefaults = new Map(listDefaults(source, context));
  const isUntouched = ([name]: [string, AnswerValue]): boolean =>
    isEqual(answers.get(name), sourceDefaults.get(name));

  const enteredAnswers = Object.fromEntries([...answers].filter((entry) => !isUntouched(entry)));
  const copy = copyCompatibleAnswers(source, survey, enteredAnswers);
  const defaults = Object.fromEntries(listDefaults(survey, context).filter(isUntouched));
  const { languages, defaultLang } = survey.definition;
  store.setState({
    survey,
    formState: createFormState(survey, { ...defaults, ...copy.answers }, context),
    language: languages.includes(language) ? language : defaultLang,
  });
  return { isComplete: copy.isComplete };
}
