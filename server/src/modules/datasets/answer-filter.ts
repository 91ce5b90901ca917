import { isAttachmentType } from "@cairnfield/form-engine";
import { and, inArray, not, or, sql, type SQL } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/pg-core";
import { users } from "../../db/schema/accounts.ts";
import { responses } from "../../db/schema/responses.ts";
import { ProblemError } from "../../http/problem.ts";
import type { Dataset, DatasetQuestion, DatasetTable } from "./dataset.ts";
import type { AnswerCondition } from "./schemas.ts";

// A JSON string or number is also a jsonpath literal, so JSON.stringify keeps users' text as text.
const quote = JSON.stringify;

/** The jsonpath that yields the answers object of each of a table's rows. */
export function getRowPath(table: DatasetTable): string {
  return `$${table.repeatPath.map((name) => `.${quote(name)}.answers`).join("")}`;
}

/** The jsonpath of a question's answers. In lax mode it yields each row's, and each chosen value. */
export function getAnswerPath(table: DatasetTable, questionName: string): string {
  return `${getRowPath(table)}.${quote(questionName)}`;
}

function matchAnyPredicate(predicates: string[]): SQL {
  if (predicates.length === 0) return sql`false`;
  // A comparison of different types is unknown, which counts as no match.
  return sql`(${responses.answers} @@ ${predicates.join(" || ")}::jsonpath) is true`;
}

function buildContainsPredicate(path: string, text: string): string {
  return `${path} like_regex ${quote(text)} flag "iq"`;
}

/** The predicate of the condition or, for a negative operator, of its opposite. */
function buildPredicate(path: string, question: DatasetQuestion, condition: AnswerCondition): string {
  switch (condition.operator) {
    case "is_any_of":
    case "is_none_of":
      return condition.values.map((value) => `${path} == ${quote(value)}`).join(" || ");
    case "at_least":
      return `${path} >= ${quote(condition.value)}`;
    case "at_most": {
      const isAtMost = `${path} <= ${quote(condition.value)}`;
      // A date as the bound of a datetime includes that whole day.
      const isOnDay = `${path} starts with ${quote(String(condition.value))}`;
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
  return operator === "is_none_of" || operator === "is_unanswered" ? not(sql`(${isMatch})`) : isMatch;
}

function listSearchPredicates(path: string, question: DatasetQuestion, word: string): string[] {
  if (question.type === "geopoint" || isAttachmentType(question.type)) return [];
  const lowercaseWord = word.toLowerCase();
  const labelledValues = question.choices
    .filter(({ label }) => label.toLowerCase().includes(lowercaseWord))
    .map(({ value }) => value);
  const number = Number(word);
  return [
    ...(["integer", "decimal"].includes(question.columnType) ? [] : [buildContainsPredicate(path, word)]),
    ...(Number.isFinite(number) ? [`${path} == ${quote(number)}`] : []),
    ...labelledValues.map((value) => `${path} == ${quote(value)}`),
  ];
}

function buildWordCondition(dataset: Dataset, word: string): SQL | undefined {
  const predicates = dataset.tables.flatMap((table) =>
    table.questions.flatMap((question) =>
      listSearchPredicates(getAnswerPath(table, question.name), question, word),
    ),
  );
  const authors = new QueryBuilder({ casing: "snake_case" })
    .select({ id: users.id })
    .from(users)
    .where(sql`strpos(lower(${users.displayName}), lower(${word})) > 0`);
  return or(inArray(responses.userId, authors), matchAnyPredicate(predicates));
}

export function buildSearchCondition(dataset: Dataset, search: string): SQL | undefined {
  const words = new Set(search.split(/\s+/).filter((word) => word !== ""));
  return and(...[...words].map((word) => buildWordCondition(dataset, word)));
}
