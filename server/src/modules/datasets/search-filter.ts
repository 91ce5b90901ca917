import { isAttachmentType } from "@cairnfield/form-engine";
import { and, inArray, or, sql, type SQL } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/pg-core";
import { users } from "../../db/schema/accounts.ts";
import { responses } from "../../db/schema/responses.ts";
import { buildContainsPredicate, formatLiteral, getAnswerPath, matchAnyPredicate } from "./answer-filter.ts";
import type { Dataset, DatasetQuestion } from "./dataset.ts";

/** Past this many values, one hashed lookup for each response is faster than a predicate for each value. */
const MAX_COMPARED_VALUE_COUNT = 20;

function listTextPredicates(path: string, question: DatasetQuestion, word: string): string[] {
  if (question.type === "geopoint" || isAttachmentType(question.type)) return [];
  const isNumeric = question.columnType === "integer" || question.columnType === "decimal";
  const number = Number(word);
  return [
    ...(isNumeric ? [] : [buildContainsPredicate(path, word)]),
    ...(Number.isFinite(number) ? [`${path} == ${formatLiteral(number)}`] : []),
  ];
}

function listLabelledValues(question: DatasetQuestion, word: string): string[] {
  const lowercaseWord = word.toLowerCase();
  return question.choices
    .filter(({ label }) => label.toLowerCase().includes(lowercaseWord))
    .map(({ value }) => value);
}

function matchAnyValue(path: string, values: string[]): SQL {
  return sql`exists (select from jsonb_path_query(${responses.answers}, ${`${path}[*]`}::jsonpath) as chosen
    where chosen #>> '{}' = any(${sql.param(values)}::text[]))`;
}

function matchAuthorName(word: string): SQL {
  const authors = new QueryBuilder({ casing: "snake_case" })
    .select({ id: users.id })
    .from(users)
    .where(sql`strpos(lower(${users.displayName}), lower(${word})) > 0`);
  return inArray(responses.userId, authors);
}

function buildWordCondition(dataset: Dataset, word: string): SQL | undefined {
  const predicates: string[] = [];
  const lookups: SQL[] = [];
  for (const table of dataset.tables) {
    for (const question of table.questions) {
      const path = getAnswerPath(table, question.name);
      const values = listLabelledValues(question, word);
      predicates.push(...listTextPredicates(path, question, word));
      if (values.length > MAX_COMPARED_VALUE_COUNT) lookups.push(matchAnyValue(path, values));
      else predicates.push(...values.map((value) => `${path} == ${formatLiteral(value)}`));
    }
  }
  return or(matchAuthorName(word), matchAnyPredicate(predicates), ...lookups);
}

export function buildSearchCondition(dataset: Dataset, search: string): SQL | undefined {
  const words = new Set(search.split(/\s+/).filter((word) => word !== ""));
  return and(...[...words].map((word) => buildWordCondition(dataset, word)));
}
