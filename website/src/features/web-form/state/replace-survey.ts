import {
  copyCompatibleAnswers,
  createFormState,
  getDraftAnswers,
  type Answers,
  type AnswerValue,
  type CompiledSurvey,
  type FormContext,
  type RepeatRow,
} from "@cairnfield/form-engine";
import isEqual from "fast-deep-equal";
import type { FormStore } from "./form-store";

function listDefaults(survey: CompiledSurvey, context: FormContext): [string, AnswerValue][] {
  return Object.entries(getDraftAnswers(survey, createFormState(survey, undefined, context)));
}

function renameAnswers(answers: Answers, getNewName: (name: string) => string): Answers {
  const renameRow = (row: RepeatRow): RepeatRow => ({
    id: row.id,
    answers: renameAnswers(row.answers, getNewName),
  });
  return Object.fromEntries(
    Object.entries(answers).map(([name, value]) => {
      const rows = Array.isArray(value) ? value.filter((item) => typeof item !== "string") : [];
      return [getNewName(name), rows.length > 0 ? rows.map(renameRow) : value];
    }),
  );
}

/**
 * Moves the open response to another version of its survey. A question takes its new default unless the user
 * has changed or cleared the old one. `isComplete` is false when an answer does not fit the new version.
 * `newNames` maps the old name of each renamed question to its new one.
 */
export function replaceSurvey(
  store: FormStore,
  survey: CompiledSurvey,
  newNames = new Map<string, string>(),
): { isComplete: boolean } {
  const { survey: source, formState, language } = store.getState();
  if (survey === source) return { isComplete: true };
  const { context } = formState;
  const answers = new Map(Object.entries(getDraftAnswers(source, formState)));
  const sourceDefaults = new Map(listDefaults(source, context));
  const isUntouched = ([name]: [string, AnswerValue]): boolean =>
    isEqual(answers.get(name), sourceDefaults.get(name));

  const enteredAnswers = Object.fromEntries([...answers].filter((entry) => !isUntouched(entry)));
  const getNewName = (name: string): string => newNames.get(name) ?? name;
  const questionsByName = new Map(
    [...source.questionsByName].map(([name, question]) => [getNewName(name), question]),
  );
  const copy = copyCompatibleAnswers(
    { ...source, questionsByName },
    survey,
    renameAnswers(enteredAnswers, getNewName),
  );
  const defaults = Object.fromEntries(listDefaults(survey, context).filter(isUntouched));
  const { languages, defaultLang } = survey.definition;
  store.setState({
    survey,
    formState: createFormState(survey, { ...defaults, ...copy.answers }, context),
    language: languages.includes(language) ? language : defaultLang,
  });
  return { isComplete: copy.isComplete };
}
