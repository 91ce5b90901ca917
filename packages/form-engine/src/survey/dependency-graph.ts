import type { DefinitionIssue } from "../definition/issue.ts";
import {
  EXPRESSION_FIELDS,
  type CompiledQuestion,
  type Dependency,
  type ExpressionField,
} from "./compiled-survey.ts";

/** Whether a field's sources must, should, or need not be evaluated before its question. */
type Ordering = "required" | "preferred" | "none";

type SourceCounts = Record<Ordering, number>;

function getOrdering(question: CompiledQuestion, field: ExpressionField): Ordering {
  // Constraints are checked after every value has settled.
  if (field === "constraint") return "none";
  return isEventDriven(question, field) ? "preferred" : "required";
}

/** A default and a triggered calculation run on an event, not when their sources change, so cannot loop. */
export function isEventDriven(question: CompiledQuestion, field: ExpressionField): boolean {
  return field === "defaultValue" || (field === "calculation" && question.expressions.trigger !== undefined);
}

/** Sorts topologically (Kahn's algorithm). Questions on or after a cycle are left out of the result. */
export function sortByDependencies(questions: readonly CompiledQuestion[]): Set<CompiledQuestion> {
  const pendingCounts = countSources(questions);
  const sortedQuestions = new Set<CompiledQuestion>();
  const readyQuestions: CompiledQuestion[] = [];
  // These wait only for preferred sources, and are taken when nothing else is ready.
  const fallbackQuestions: CompiledQuestion[] = [];

  function enqueueQuestion(counts: SourceCounts, question: CompiledQuestion): void {
    if (counts.required === 0) (counts.preferred === 0 ? readyQuestions : fallbackQuestions).push(question);
  }

  pendingCounts.forEach(enqueueQuestion);
  for (;;) {
    const source = readyQuestions.pop() ?? fallbackQuestions.shift();
    if (!source) return sortedQuestions;
    if (sortedQuestions.has(source)) continue;
    sortedQuestions.add(source);
    for (const { question, field } of source.dependents) {
      const counts = pendingCounts.get(question);
      if (!counts || question === source) continue;
      const ordering = getOrdering(question, field);
      counts[ordering] -= 1;
      if (ordering !== "none" && counts[ordering] === 0) enqueueQuestion(counts, question);
    }
  }
}

function countSources(questions: readonly CompiledQuestion[]): Map<CompiledQuestion, SourceCounts> {
  const countsByQuestion = new Map(
    questions.map((question) => [question, { required: 0, preferred: 0, none: 0 }]),
  );
  for (const source of questions) {
    for (const { question, field } of source.dependents) {
      const counts = countsByQuestion.get(question);
      const ordering = getOrdering(question, field);
      if (counts && (question !== source || ordering === "required")) counts[ordering] += 1;
    }
  }
  return countsByQuestion;
}

interface CycleEdge extends Pick<Dependency, "source"> {
  question: CompiledQuestion;
  field: ExpressionField;
  /** Absent when the edge is the relevance that a question inherits from its parent. */
  position?: number;
}

/** Reports each cycle among the questions that `sortByDependencies` left out. */
export function listCycleIssues(unsortedQuestions: ReadonlySet<CompiledQuestion>): DefinitionIssue[] {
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
