import type { DefinitionIssue } from "../definition/issue.ts";
import {
  EXPRESSION_FIELDS,
  type CompiledQuestion,
  type Dependency,
  type Dependent,
  type ExpressionField,
} from "./compiled-survey.ts";

/** Whether a field's sources must, should, or need not be evaluated before its question. */
type Ordering = "required" | "preferred" | "none";

interface SortNode {
  question: CompiledQuestion;
  /** The sources of each kind that are still unsorted. */
  requiredCount: number;
  preferredCount: number;
  isSorted: boolean;
}

function getOrdering(question: CompiledQuestion, field: ExpressionField): Ordering {
  // Constraints are checked after every value has settled.
  if (field === "constraint") return "none";
  return isEventDriven(question, field) ? "preferred" : "required";
}

/** A default and a triggered calculation run on an event, not when their sources change, so cannot loop. */
export function isEventDriven(question: CompiledQuestion, field: ExpressionField): boolean {
  return field === "defaultValue" || (field === "calculation" && question.expressions.trigger !== undefined);
}

/**
 * Sorts topologically (Kahn's algorithm). `questions` must be in form order. Questions on or after a cycle
 * are left out of the result.
 */
export function sortByDependencies(questions: readonly CompiledQuestion[]): CompiledQuestion[] {
  const nodes = createSortNodes(questions);
  const sortedQuestions: CompiledQuestion[] = [];
  const readyNodes: SortNode[] = [];
  // These wait only for preferred sources, and are taken when nothing else is ready.
  const fallbackNodes: SortNode[] = [];

  function enqueueNode(node: SortNode): void {
    if (node.requiredCount === 0) (node.preferredCount === 0 ? readyNodes : fallbackNodes).push(node);
  }

  function removeEdge({ question, field }: Dependent): void {
    const node = nodes[question.formIndex];
    const ordering = getOrdering(question, field);
    if (!node || node.isSorted || ordering === "none") return;
    if (ordering === "required") node.requiredCount -= 1;
    else node.preferredCount -= 1;
    if (ordering === "required" || node.preferredCount === 0) enqueueNode(node);
  }

  nodes.forEach(enqueueNode);
  for (;;) {
    const node = readyNodes.pop() ?? fallbackNodes.shift();
    if (!node) return sortedQuestions;
    if (node.isSorted) continue;
    node.isSorted = true;
    sortedQuestions.push(node.question);
    node.question.dependents.forEach(removeEdge);
  }
}

function createSortNodes(questions: readonly CompiledQuestion[]): SortNode[] {
  const nodes = questions.map((question) => ({
    question,
    requiredCount: 0,
    preferredCount: 0,
    isSorted: false,
  }));
  questions.forEach((source) => {
    source.dependents.forEach(({ question, field }) => {
      const node = nodes[question.formIndex];
      const ordering = getOrdering(question, field);
      if (node && ordering === "required") node.requiredCount += 1;
      if (node && ordering === "preferred" && question !== source) node.preferredCount += 1;
    });
  });
  return nodes;
}

interface CycleEdge extends Pick<Dependency, "source"> {
  question: CompiledQuestion;
  field: ExpressionField;
  /** Absent when the edge is the relevance that a question inherits from its parent. */
  position?: number;
}

/** Reports each cycle among the questions that `sortByDependencies` left out. */
export function listCycleIssues(
  questions: readonly CompiledQuestion[],
  sortedQuestions: readonly CompiledQuestion[],
): DefinitionIssue[] {
  const unsortedQuestions = new Set(questions);
  for (const question of sortedQuestions) unsortedQuestions.delete(question);
  const issues: DefinitionIssue[] = [];
  const visitedQuestions = new Set<CompiledQuestion>();
  for (const startQuestion of unsortedQuestions) {
    // Every unsorted question waits for another, so following those edges must end in a cycle.
    const path: CycleEdge[] = [];
    let edge = findBlockingEdge(startQuestion, unsortedQuestions);
    while (edge && !visitedQuestions.has(edge.question)) {
      visitedQuestions.add(edge.question);
      path.push(edge);
      edge = findBlockingEdge(edge.source, unsortedQuestions);
    }
    const startIndex = path.findIndex(({ question }) => question === edge?.question);
    const cycle = startIndex === -1 ? [] : path.slice(startIndex);
    const writtenEdge = cycle.find(({ position }) => position !== undefined);
    if (writtenEdge) issues.push(createCycleIssue(writtenEdge, cycle));
  }
  return issues;
}

function findBlockingEdge(
  question: CompiledQuestion,
  unsortedQuestions: ReadonlySet<CompiledQuestion>,
): CycleEdge | undefined {
  for (const field of EXPRESSION_FIELDS) {
    if (getOrdering(question, field) !== "required") continue;
    const dependency = question.expressions[field]?.dependencies.find(({ source }) =>
      unsortedQuestions.has(source),
    );
    if (dependency) return { question, field, source: dependency.source, position: dependency.position };
  }
  return question.parent && { question, field: "relevant", source: question.parent };
}

function createCycleIssue(
  { question, field, position }: CycleEdge,
  cycle: readonly CycleEdge[],
): DefinitionIssue {
  const names = [...cycle, ...cycle.slice(0, 1)].map((edge) => edge.question.name);
  return {
    code: "cycle",
    message: `dependency cycle: ${names.join(" -> ")}`,
    questionName: question.name,
    field,
    position,
  };
}
