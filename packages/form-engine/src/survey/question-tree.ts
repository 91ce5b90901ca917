import { createQuestionPath } from "../answers/question-path.ts";
import { createQuestionIssue, type DefinitionIssue } from "../definition/issue.ts";
import { hasAppearance } from "../definition/question-types.ts";
import type { Question } from "../definition/schema.ts";
import { MAX_NESTING_DEPTH } from "../limits.ts";
import { groupItems } from "../utils/collections.ts";
import type { CompiledQuestion, FormPage } from "./compiled-survey.ts";

interface QuestionTree {
  /** Every question, depth first. */
  questions: CompiledQuestion[];
  rootQuestions: CompiledQuestion[];
  issues: DefinitionIssue[];
}

/** Requires unique ids and parents of the right type, which `listStructureIssues` checks. */
export function buildQuestionTree(
  definitions: readonly Question[],
  definitionsById: ReadonlyMap<string, Question>,
): QuestionTree {
  const sortedDefinitions = [...definitions].sort((left, right) => left.order - right.order);
  const childrenByParentId = groupItems(sortedDefinitions, (definition) =>
    getParentId(definition, definitionsById),
  );
  const questions: CompiledQuestion[] = [];
  const rootQuestions: CompiledQuestion[] = [];

  function addChildren(
    parent: CompiledQuestion | undefined,
    repeats: CompiledQuestion[],
    depth: number,
  ): void {
    const scopeQuestions = repeats.at(-1)?.rowQuestions ?? rootQuestions;
    for (const definition of childrenByParentId.get(parent?.definition.id) ?? []) {
      const question = createCompiledQuestion(
        definition,
        parent,
        repeats,
        questions.length,
        scopeQuestions.length,
      );
      questions.push(question);
      scopeQuestions.push(question);
      if (depth === MAX_NESTING_DEPTH) continue;
      if (definition.type === "group") addChildren(question, repeats, depth + 1);
      if (definition.type === "repeat") addChildren(question, [...repeats, question], depth + 1);
    }
  }
  addChildren(undefined, [], 0);
  if (questions.length === definitions.length) return { questions, rootQuestions, issues: [] };

  const reachedIds = new Set(questions.map((question) => question.definition.id));
  const issues = definitions.filter(({ id }) => !reachedIds.has(id)).map(createUnreachableIssue);
  return { questions, rootQuestions, issues };
}

/** When a question names both a group and a repeat, the inner of the two is its parent. */
function getParentId(
  { parentGroupId, parentRepeatId }: Question,
  definitionsById: ReadonlyMap<string, Question>,
): string | undefined {
  if (parentGroupId === undefined) return parentRepeatId;
  return definitionsById.get(parentGroupId)?.parentRepeatId === parentRepeatId
    ? parentGroupId
    : parentRepeatId;
}

function createCompiledQuestion(
  definition: Question,
  parent: CompiledQuestion | undefined,
  repeats: readonly CompiledQuestion[],
  formIndex: number,
  instanceIndex: number,
): CompiledQuestion {
  const { name } = definition;
  const isHidden = (parent?.isHidden ?? false) || hasAppearance(definition, "hidden");
  return {
    name,
    definition,
    parent,
    repeats,
    rowQuestions: [],
    formIndex,
    instanceIndex,
    isDisplayed: isQuestionDisplayed(definition) && !isHidden,
    isHidden,
    pageGroup: parent?.pageGroup ?? (parent && isFieldList(parent.definition) ? parent : undefined),
    ownPage: createPage(name),
    expressions: {},
    dependents: [],
  };
}

function createPage(name: string): FormPage {
  const questionPaths = [createQuestionPath(name, undefined)];
  return { name, questionPaths };
}

function isFieldList(definition: Question): boolean {
  return definition.type === "group" && hasAppearance(definition, "field-list");
}

function isQuestionDisplayed({ type, labels }: Question): boolean {
  if (type === "calculate") return Object.values(labels).some((label) => label.trim() !== "");
  return type !== "group";
}

function createUnreachableIssue(definition: Question): DefinitionIssue {
  const field = definition.parentGroupId === undefined ? "parentRepeatId" : "parentGroupId";
  const message = `the parents of "${definition.name}" form a cycle or exceed MAX_NESTING_DEPTH ${MAX_NESTING_DEPTH}`;
  return createQuestionIssue(definition, field, "invalid_parent", message);
}
