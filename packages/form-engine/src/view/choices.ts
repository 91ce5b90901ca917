import type { QuestionPath } from "../answers/validation-error.ts";
import type { Choice } from "../definition/schema.ts";
import type { ExpressionNode } from "../expressions/syntax-tree.ts";
import { toList } from "../expressions/values.ts";
import { FormEnvironment, isChoiceAvailable, type QuestionSite } from "../state/form-environment.ts";
import { resolvePath } from "../state/scopes.ts";
import type { CacheKey, FormState } from "../state/types.ts";
import { getCompiledQuestion, type CompiledSurvey } from "../survey/compiled-survey.ts";
import { findChoiceList } from "../survey/lookup-tables.ts";
import { getOrCreateValue } from "../utils/collections.ts";
import type { ColumnIndex } from "../utils/column-index.ts";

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
    listCandidates(site, choiceList, choiceFilter.root).filter((choice) => isChoiceAvailable(site, choice)),
  );
}

/** A filter that requires `column = ${name}` is tested only on the choices that the index finds for it. */
function listCandidates(
  site: QuestionSite,
  choiceList: ColumnIndex<Choice>,
  filter: ExpressionNode,
): readonly Choice[] {
  let candidates = choiceList.rows;
  for (const conjunct of listConjuncts(filter)) {
    const equality = matchColumnEquality(conjunct);
    if (!equality) continue;
    const [key = "", ...otherKeys] = toList(new FormEnvironment(site).readAnswer(equality.questionName));
    // The index is by exact text, whereas the number 1 also equals "01".
    if (typeof key !== "string" || otherKeys.length > 0) continue;
    const matches = choiceList.findRows(equality.column, key);
    if (matches.length < candidates.length) candidates = matches;
  }
  return candidates;
}

/** Splits `a and b and c` into its operands. Any other expression is its own single conjunct. */
function listConjuncts(node: ExpressionNode): ExpressionNode[] {
  if (node.kind !== "chain" || node.steps.at(-1)?.operator !== "and") return [node];
  // Precedence never rises along a chain, so its "and" steps are the last ones.
  const andIndex = node.steps.findIndex((step) => step.operator === "and");
  const head = andIndex === 0 ? node.first : { ...node, steps: node.steps.slice(0, andIndex) };
  return [head, ...node.steps.slice(andIndex).map((step) => step.operand)].flatMap(listConjuncts);
}

function matchColumnEquality(node: ExpressionNode): { column: string; questionName: string } | undefined {
  if (node.kind !== "chain" || node.steps.length !== 1 || node.steps[0]?.operator !== "=") return undefined;
  const operands = [node.first, node.steps[0].operand];
  const column = operands.find((operand) => operand.kind === "column");
  const reference = operands.find((operand) => operand.kind === "reference");
  return column && reference && { column: column.name, questionName: reference.name };
}
