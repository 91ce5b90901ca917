import { listContentIssues } from "../definition/content-checks.ts";
import type { DefinitionIssue } from "../definition/issue.ts";
import type { SurveyDefinition } from "../definition/schema.ts";
import { listLimitIssues, listStructureIssues } from "../definition/structure-checks.ts";
import { MAX_REPORTED_ERROR_COUNT } from "../limits.ts";
import { compileExpression } from "./compile-expression.ts";
import {
  EXPRESSION_FIELDS,
  listExpressionDependents,
  type CompiledQuestion,
  type CompiledSurvey,
  type QuestionLocation,
  type SurveySymbols,
} from "./compiled-survey.ts";
import { listCycleIssues, sortByDependencies } from "./dependency-graph.ts";
import { indexChoiceList, indexDataTable } from "./lookup-tables.ts";
import { buildQuestionTree } from "./question-tree.ts";

type SurveyCompilation =
  { status: "compiled"; survey: CompiledSurvey } | { status: "invalid"; issues: DefinitionIssue[] };

/** Returns the issues that block publishing. A definition with none always compiles. */
export function validateDefinition(definition: SurveyDefinition): DefinitionIssue[] {
  const limitIssues = listLimitIssues(definition);
  if (limitIssues.length > 0) return limitIssues;
  const compilation = buildSurvey(definition);
  const compilationIssues = compilation.status === "invalid" ? compilation.issues : [];
  return [...listContentIssues(definition), ...compilationIssues].slice(0, MAX_REPORTED_ERROR_COUNT);
}

/** Compile each published version once and reuse it. Throws when the definition cannot be evaluated. */
export function compileSurvey(definition: SurveyDefinition): CompiledSurvey {
  const compilation = buildSurvey(definition);
  if (compilation.status === "compiled") return compilation.survey;
  const [firstIssue] = compilation.issues;
  throw new Error(`definition "${definition.title}" is invalid: ${JSON.stringify(firstIssue)}`);
}

function buildSurvey(definition: SurveyDefinition): SurveyCompilation {
  const structureIssues = listStructureIssues(definition);
  if (structureIssues.length > 0) return { status: "invalid", issues: structureIssues };
  const { questions, rootQuestions, issues: treeIssues } = buildQuestionTree(definition.questions);
  if (treeIssues.length > 0) return { status: "invalid", issues: treeIssues };

  const symbols: SurveySymbols = {
    questionsByName: new Map(questions.map((question) => [question.name, question])),
    choiceListsById: new Map(definition.choiceLists.map((list) => [list.id, indexChoiceList(list)])),
    dataTablesById: new Map(definition.dataTables?.map((table) => [table.id, indexDataTable(table)])),
  };
  const expressionIssues = linkQuestions(questions, symbols);
  const title = compileExpression(definition.responseTitle ?? "", {
    symbols,
    question: undefined,
    field: "responseTitle",
  });

  const sortedQuestions = sortByDependencies(questions);
  const unsortedQuestions = new Set(questions.filter((question) => !sortedQuestions.has(question)));
  const issues = [...expressionIssues, ...title.issues, ...listCycleIssues(unsortedQuestions)];
  if (issues.length > 0) return { status: "invalid", issues };

  const survey: CompiledSurvey = {
    ...symbols,
    definition,
    rootQuestions,
    evaluationOrder: [...sortedQuestions],
    questionLocations: Object.fromEntries(
      questions.map((question) => [question.name, getLocation(question)]),
    ),
    contextDependents: questions
      .flatMap(listExpressionDependents)
      .filter(({ question, field }) => question.expressions[field]?.readsContext),
    responseTitle: title.expression,
  };
  return { status: "compiled", survey };
}

/** Fills in each question's expressions and registers it as a dependent of everything that they read. */
function linkQuestions(questions: readonly CompiledQuestion[], symbols: SurveySymbols): DefinitionIssue[] {
  for (const question of questions) {
    const { parent } = question;
    parent?.dependents.push({
      question,
      field: "relevant",
      scopeDepth: parent.repeats.length,
      isInherited: true,
    });
  }
  const issues: DefinitionIssue[] = [];
  for (const field of EXPRESSION_FIELDS) {
    for (const question of questions) {
      const text = question.definition[field];
      if (text === undefined) continue;
      const { expression, issues: expressionIssues } = compileExpression(text, { symbols, question, field });
      issues.push(...expressionIssues);
      if (issues.length >= MAX_REPORTED_ERROR_COUNT) return issues;
      question.expressions[field] = expression;
      for (const { source, scopeDepth } of expression?.dependencies ?? []) {
        source.dependents.push({ question, field, scopeDepth });
      }
    }
  }
  return issues;
}

function getLocation({ repeats, instanceIndex }: CompiledQuestion): QuestionLocation {
  return { repeatName: repeats[repeats.length - 1]?.name, instanceIndex };
}
