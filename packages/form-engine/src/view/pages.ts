import type { QuestionPath } from "../answers/question-path.ts";
import type { Question } from "../definition/schema.ts";
import { getInstance, getPath, getScope, ROOT_SCOPE_ID } from "../state/scopes.ts";
import type { CacheKey, FormState, Scope } from "../state/types.ts";
import {
  getCompiledQuestion,
  type CompiledQuestion,
  type CompiledSurvey,
  type FormPage,
} from "../survey/compiled-survey.ts";
import { getOrCreateValue, getOwnValue } from "../utils/collections.ts";

const NO_PATHS: readonly QuestionPath[] = [];
const pagesCache = new WeakMap<CacheKey, readonly FormPage[]>();
const rowPathsCache = new WeakMap<CacheKey, readonly QuestionPath[]>();

/** The visible top-level pages. Returns the identical array while no top-level relevance changes. */
export function listPages(survey: CompiledSurvey, state: FormState): readonly FormPage[] {
  const scope = getScope(state, ROOT_SCOPE_ID);
  return getOrCreateValue(pagesCache, scope.relevanceCacheKey, () =>
    buildPages(listVisibleQuestions(survey.rootQuestions, scope)),
  );
}

/** The displayed questions of a repeat row. Returns the identical array while its relevance is unchanged. */
export function listRowQuestionPaths(
  survey: CompiledSurvey,
  state: FormState,
  rowId: string,
): readonly QuestionPath[] {
  const scope = getOwnValue(state.scopes, rowId);
  if (!scope?.row) return NO_PATHS;
  const { rowQuestions } = getCompiledQuestion(survey, scope.row.repeatName);
  return getOrCreateValue(rowPathsCache, scope.relevanceCacheKey, () =>
    listVisibleQuestions(rowQuestions, scope).map((question) => getPath(question, rowId)),
  );
}

/** The questions that a row of the repeat can display, whatever their relevance. */
export function listRowQuestions(survey: CompiledSurvey, repeatName: string): Question[] {
  const { rowQuestions } = getCompiledQuestion(survey, repeatName);
  return rowQuestions.filter((question) => question.isDisplayed).map((question) => question.definition);
}

/** The groups between a question and its nearest repeat or the top level, outermost first. */
export function listEnclosingGroups(survey: CompiledSurvey, questionName: string): Question[] {
  const { parent } = getCompiledQuestion(survey, questionName);
  return parent?.definition.type === "group"
    ? [...listEnclosingGroups(survey, parent.name), parent.definition]
    : [];
}

/** A note with nothing to show, such as an imported one that held only a picture. It gets no page. */
export function isBlankNote({ type, blocking, labels, hints = {} }: Question): boolean {
  if (type !== "note" || blocking) return false;
  return [...Object.values(labels), ...Object.values(hints)].every((text) => text.trim() === "");
}

function listVisibleQuestions(questions: readonly CompiledQuestion[], scope: Scope): CompiledQuestion[] {
  return questions.filter(
    (question) =>
      question.isDisplayed &&
      getInstance(scope, question).questionState.isRelevant &&
      !isBlankNote(question.definition),
  );
}

function buildPages(questions: readonly CompiledQuestion[]): FormPage[] {
  const pages: FormPage[] = [];
  let groupPage: FormPage | undefined;
  for (const { name, pageGroup, ownPage } of questions) {
    if (!pageGroup) {
      pages.push(ownPage);
    } else if (groupPage?.name === pageGroup.name) {
      groupPage.questionPaths.push({ name });
    } else {
      groupPage = { name: pageGroup.name, groupPath: { name: pageGroup.name }, questionPaths: [{ name }] };
      pages.push(groupPage);
    }
  }
  return pages;
}
