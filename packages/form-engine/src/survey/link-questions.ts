import type { DefinitionIssue } from "../definition/issue.ts";
import { MAX_REPORTED_ERROR_COUNT } from "../limits.ts";
import { compileExpression } from "./compile-expression.ts";
import {
  EXPRESSION_FIELDS,
  type CompiledQuestion,
  type Dependent,
  type SurveySymbols,
} from "./compiled-survey.ts";

interface LinkResult {
  contextDependents: Dependent[];
  issues: DefinitionIssue[];
}

/** Fills in each question's expressions and registers it as a dependent of everything that they read. */
export function linkQuestions(questions: readonly CompiledQuestion[], symbols: SurveySymbols): LinkResult {
  const result: LinkResult = { contextDependents: [], issues: [] };
  questions.forEach(linkToParent);
  for (const field of EXPRESSION_FIELDS) {
    questions.forEach((question) => {
      const text = question.definition[field];
      if (text === undefined || result.issues.length >= MAX_REPORTED_ERROR_COUNT) return;
      const { expression, issues } = compileExpression(text, { symbols, question, field });
      result.issues.push(...issues);
      if (!expression) return;
      question.expressions[field] = expression;
      expression.dependencies.forEach(({ source, scopeDepth }) =>
        source.dependents.push({ question, field, scopeDepth }),
      );
      if (expression.readsContext) result.contextDependents.push({ question, field, scopeDepth: 0 });
    });
  }
  return result;
}

function linkToParent(question: CompiledQuestion): void {
  const { parent } = question;
  parent?.dependents.push({
    question,
    field: "relevant",
    scopeDepth: parent.repeats.length,
    isInherited: true,
  });
}
