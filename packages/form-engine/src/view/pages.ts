import type { QuestionPath } from "../answers/validation-error.ts";
import { hasAppearance } from "../definition/question-types.ts";
import { getInstance, getPath, getScope, ROOT_SCOPE_ID } from "../state/scopes.ts";
import type { CacheKey, FormState, Scope } from "../state/types.ts";
import {
  getCompiledQuestion,
  type CompiledQuestion,
  type CompiledSurvey,
} from "../survey/compiled-survey.ts";
import { getOrCreateValue, getOwnValue } from "../utils/collections.ts";

export interface FormPage {
  /** The name of the page's question, or of its `field-list` group. */
  name: string;
  groupPath?: QuestionPath;
  questionPaths: QuestionPath[];
}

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

function listVisibleQuestions(questions: readonly CompiledQuestion[], scope: Scope): CompiledQuestion[] {
  return questions.filter(
    (question) => question.isDisplayed && getInstance(scope, question).questionState.isRelevant,
  );
}

function buildPages(questions: readonly CompiledQuestion[]): FormPage[] {
  const pages: FormPage[] = [];
  for (const { name, parent } of questions) {
    const group = findOutermostFieldList(parent);
    const lastPage = pages[pages.length - 1];
    if (!group) pages.push({ name, questionPaths: [{ name }] });
    else if (lastPage?.name === group.name) lastPage.questionPaths.push({ name });
    else pages.push({ name: group.name, groupPath: { name: group.name }, questionPaths: [{ name }] });
  }
  return pages;
}

function findOutermostFieldList(group: CompiledQuestion | undefined): CompiledQuestion | undefined {
  if (!group) return undefined;
  return (
    findOutermostFieldList(group.parent) ??
    (hasAppearance(group.definition, "field-list") ? group : undefined)
  );
}
