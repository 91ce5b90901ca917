import { not, sql, type SQL } from "drizzle-orm";
import { responses } from "../../db/schema/responses.ts";
import { ProblemError } from "../../http/problem.ts";
import type { Dataset, DatasetQuestion, DatasetTable } from "./dataset.ts";
import type { AnswerCondition } from "./schemas.ts";

// PostgreSQL recurses once for each `||`, so a longer path could exceed its stack.
const MAX_PREDICATES_PER_PATH = 200;

/** A JSON string or number is also a jsonpath literal, so this keeps users' text as text. */
export function formatLiteral(value: string | number): string {
  return JSON.stringify(value);
}

/** The jsonpath that yields the answers object of each of a table's rows. */
export function getRowPath(table: DatasetTable): string {
  return `$${table.repeatPath.map((name) => `.${formatLiteral(name)}.answers`).join("")}`;
}

/** The jsonpath of a question's answers. In lax mode it yields each row's, and each chosen value. */
export function getAnswerPath(table: DatasetTable, questionName: string): string {
  return `${getRowPath(table)}.${formatLiteral(questionName)}`;
}

/** Whether the response's answers meet any of the jsonpath predicates. */
export function matchAnyPredicate(predicates: string[]): SQL {
  const matches = [sql`false`];
  for (let index = 0; index < predicates.length; index += MAX_PREDICATES_PER_PATH) {
    const path = predicates.slice(index, index + MAX_PREDICATES_PER_PATH).join(" || ");
    // A comparison of different types is unknown, which counts as no match.
    matches.push(sql`(${responses.answers} @@ ${path}::jsonpath) is true`);
  }
  return sql`(${sql.join(matches, sql` or `)})`;
}

export function buildContainsPredicate(path: string, text: string): string {
  return `${path} like_regex ${formatLiteral(text)} flag "iq"`;
}

/** The predicate of the condition or, for a negative operator, of its opposite. */
function buildPredicate(path: string, question: DatasetQuestion, condition: AnswerCondition): string {
  switch (condition.operator) {
    case "is_any_of":
    case "is_none_of":
      return condition.values.map((value) => `${path} == ${formatLiteral(value)}`).join(" || ");
    case "at_least":
      return `${path} >= ${formatLiteral(condition.value)}`;
    case "at_most": {
      const isAtMost = `${path} <= ${formatLiteral(condition.value)}`;
      // A date as the bound of a datetime includes that whole day.
      const isOnDay = `${path} starts with ${formatLiteral(String(condition.value))}`;
      return question.columnType === "datetime" ? `${isAtMost} || ${isOnDay}` : isAtMost;
    }
    case "contains":
      return buildContainsPredicate(path, condition.value);
    case "is_answered":
    case "is_unanswered":
      return `exists(${path})`;
  }
}

export function buildAnswerCondition(dataset: Dataset, condition: AnswerCondition): SQL {
  const { questionName, operator } = condition;
  const predicates = dataset.tables.flatMap((table) =>
    table.questions
      .filter(({ name }) => name === questionName)
      .map((question) => buildPredicate(getAnswerPath(table, questionName), question, condition)),
  );
  if (predicates.length === 0) {
    throw new ProblemError("invalid_request", `filter.answers: no version has a question "${questionName}"`);
  }
  const isMatch = matchAnyPredicate(predicates);
  return operator === "is_none_of" || operator === "is_unanswered" ? not(isMatch) : isMatch;
}
