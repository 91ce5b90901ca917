import type { DefinitionIssue } from "../definition/issue.ts";
import { MAX_REPORTED_ERROR_COUNT } from "../limits.ts";
import { compileExpression } from "./compile-expression.ts";
import type { CompiledQuestion, Dependent, ExpressionField, SurveySymbols } from "./compiled-survey.ts";

interface LinkResult {
  contextDependents: Dependent[];
  /** True when only constraints read their own or a later question. Such a survey needs no sorting. */
  isInDependencyOrder: boolean;
  issues: DefinitionIssue[];
}

/** Fills in each question's expressions and registers it as a dependent of everything that they read. */
export function linkQuestions(questions: readonly CompiledQuestion[], symbols: SurveySymbols): LinkResult {
  const result: LinkResult = { contextDependents: [], isInDependencyOrder: true, issues: [] };

  function linkField(question: CompiledQuestion, field: ExpressionField, text: string): void {
    if (result.issues.length >= MAX_REPORTED_ERROR_COUNT) return;
    const expression = compileExpression(text, { symbols, question, field }, result.issues);
    if (!expression) return;
    question.expressions[field] = expression;
    expression.dependencies.forEach(({ source, scopeDepth }) => {
      source.dependents.push({ question, field, scopeDepth });
      if (source.formIndex >= question.formIndex && field !== "constraint")
        result.isInDependencyOrder = false;
    });
    if (expression.readsContext) result.contextDependents.push({ question, field, scopeDepth: 0 });
  }

  // Every choice filter comes first, because jr:choice-name() in any other field needs it compiled.
  questions.forEach((question) => {
    const { choiceFilter } = question.definition;
    if (question.parent) linkToParent(question, question.parent);
    if (choiceFilter) linkField(question, "choiceFilter", choiceFilter);
  });
  questions.forEach((question) => {
    const { relevant, constraint, repeatCount, defaultValue, calculation, trigger } = question.definition;
    if (relevant) linkField(question, "relevant", relevant);
    if (constraint) linkField(question, "constraint", constraint);
    if (repeatCount) linkField(question, "repeatCount", repeatCount);
    if (defaultValue) linkField(question, "defaultValue", defaultValue);
    if (calculation) linkField(question, "calculation", calculation);
    if (trigger) linkField(question, "trigger", trigger);
  });
  return result;
}

function linkToParent(question: CompiledQuestion, parent: CompiledQuestion): void {
  parent.dependents.push({
    question,
    field: "relevant",
    scopeDepth: parent.repeats.length,
    isInherited: true,
  });
}
