import {
  compileSurvey,
  copyCompatibleAnswers,
  createFormState,
  getDraftAnswers,
  type Answers,
  type CompiledSurvey,
  type SurveyDefinition,
} from "@cairnfield/form-engine";
import isEqual from "fast-deep-equal";
import { createFormContext, type FormStore } from "../state/form-store";

/** Undefined for a definition that cannot be evaluated. The designer lists the reasons. */
export function compileDraft(definition: SurveyDefinition): CompiledSurvey | undefined {
  try {
    return compileSurvey(definition);
  } catch {
    return undefined;
  }
}

/** A default that the admin has not overwritten follows the definition; every other answer is kept if it fits. */
function carryAnswers(source: CompiledSurvey, target: CompiledSurvey, answers: Answers): Answers {
  const listDefaults = (survey: CompiledSurvey): Answers =>
    getDraftAnswers(survey, createFormState(survey, undefined, createFormContext()));
  const sourceDefaults = new Map(Object.entries(listDefaults(source)));
  const enteredAnswers = Object.fromEntries(
    Object.entries(answers).filter(([name, value]) => !isEqual(value, sourceDefaults.get(name))),
  );
  return { ...listDefaults(target), ...copyCompatibleAnswers(source, target, enteredAnswers).answers };
}

export function replaceSurvey(store: FormStore, survey: CompiledSurvey): void {
  const session = store.getState();
  if (survey === session.survey) return;
  const answers = carryAnswers(session.survey, survey, getDraftAnswers(session.survey, session.formState));
  const { languages, defaultLang } = survey.definition;
  store.setState({
    survey,
    formState: createFormState(survey, answers, createFormContext()),
    language: languages.includes(session.language) ? session.language : defaultLang,
  });
}
