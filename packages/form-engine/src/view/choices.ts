import type { QuestionPath } from "../answers/question-path.ts";
import type { Choice } from "../definition/schema.ts";
import { listChoiceCandidates } from "../state/choice-candidates.ts";
import { FormEnvironment, isChoiceAvailable, type QuestionSite } from "../state/form-environment.ts";
import { resolvePath } from "../state/scopes.ts";
import type { CacheKey, FormState } from "../state/types.ts";
import { getCompiledQuestion, type CompiledSurvey } from "../survey/compiled-survey.ts";
import { findChoiceList } from "../survey/lookup-tables.ts";
import { getOrCreateValue } from "../utils/collections.ts";

const NO_CHOICES: readonly Choice[] = [];
const choicesCache = new WeakMap<CacheKey, readonly Choice[]>();

/** The choices that pass the question's filter. Returns the identical array while its inputs are unchanged. */
export function listChoices(survey: CompiledSurvey, state: FormState, path: QuestionPath): readonly Choice[] {
  const question = getCompiledQuestion(survey, path.name);
  const choiceList = findChoiceList(survey, question);
  const { choiceFilter } = question.expressions;
  if (!choiceList || !choiceFilter) return choiceList?.rows ?? NO_CHOICES;

  const { scope, instance } = resolvePath(state, path);
  if (!scope || !instance.choicesCacheKey) return NO_CHOICES;
  const site: QuestionSite = { survey, state, scopeId: scope.id, question };
  return getOrCreateValue(choicesCache, instance.choicesCacheKey, () =>
    listChoiceCandidates(new FormEnvironment(site), choiceList, choiceFilter.root).filter((choice) =>
      isChoiceAvailable(site, choice),
    ),
  );
}
