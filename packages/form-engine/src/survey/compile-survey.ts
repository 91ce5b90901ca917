import { listContentIssues } from "../definition/content-checks.ts";
import type { DefinitionIssue } from "../definition/issue.ts";
import type { SurveyDefinition } from "../definition/schema.ts";
import { listLimitIssues, listStructureIssues } from "../definition/structure-checks.ts";
import { MAX_REPORTED_ERROR_COUNT } from "../limits.ts";
import { listQuickCaptureIssues } from "../quick-capture/publishing-checks.ts";
import { indexItems } from "../utils/collections.ts";
import { compileExpression } from "./compile-expression.ts";
import type { CompiledQuestion, CompiledSurvey, QuestionLocation, SurveySymbols } from "./compiled-survey.ts";
import { listCycleIssues, sortByDependencies } from "./dependency-graph.ts";
import { linkQuestions } from "./link-questions.ts";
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
  const issues = [...listContentIssues(definition), ...compilationIssues];
  // Quick capture is checked by running the form, which needs an otherwise valid definition.
  const isRunnable = compilation.status === "compiled" && issues.length === 0;
  return (isRunnable ? listQuickCaptureIssues(compilation.survey) : issues).slice(
    0,
    MAX_REPORTED_ERROR_COUNT,
  );
}

/** Compile each published version once and reuse it. Throws when the definition cannot be evaluated. */
export function compileSurvey(definition: SurveyDefinition): CompiledSurvey {
  const compilation = buildSurvey(definition);
  if (compilation.status === "compiled") return compilation.survey;
  const [firstIssue] = compilation.issues;
  throw new Error(`definition "${definition.title}" is invalid: ${JSON.stringify(firstIssue)}`);
}

function buildSurvey(definition: SurveyDefinition): SurveyCompilation {
  const questionsById = indexItems(definition.questions, ({ id }) => id);
  const structureIssues = listStructureIssues(definition.questions, questionsById);
  if (structureIssues.length > 0) return { status: "invalid", issues: structureIssues };
  const {
    questions,
    rootQuestions,
    issues: treeIssues,
  } = buildQuestionTree(definition.questions, questionsById);
  if (treeIssues.length > 0) return { status: "invalid", issues: treeIssues };

  const symbols: SurveySymbols = {
    questionsByName: indexItems(questions, ({ name }) => name),
    choiceListsById: new Map(definition.choiceLists.map((list) => [list.id, indexChoiceList(list)])),
    dataTablesById: new Map(definition.dataTables?.map((table) => [table.id, indexDataTable(table)])),
  };
  const { contextDependents, isInDependencyOrder, issues } = linkQuestions(questions, symbols);
  const responseTitle = compileExpression(
    definition.responseTitle ?? "",
    { symbols, question: undefined, field: "responseTitle" },
    issues,
  );
  const evaluationOrder = isInDependencyOrder ? questions : sortByDependencies(questions);
  if (evaluationOrder.length < questions.length) issues.push(...listCycleIssues(questions, evaluationOrder));
  if (issues.length > 0) return { status: "invalid", issues };

  const survey: CompiledSurvey = {
    ...symbols,
    definition,
    rootQuestions,
    evaluationOrder,
    questionLocations: indexLocations(questions),
    contextDependents,
    responseTitle,
  };
  return { status: "compiled", survey };
}

function indexLocations(questions: readonly CompiledQuestion[]): Record<string, QuestionLocation> {
  const locations: Record<string, QuestionLocation> = {};
  for (const { name, repeats, instanceIndex } of questions) {
    locations[name] = { repeatName: repeats.at(-1)?.name, instanceIndex };
  }
  return locations;
}
