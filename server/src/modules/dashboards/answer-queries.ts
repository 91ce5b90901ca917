import { sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { responses } from "../../db/schema/responses.ts";
import { getRowPath } from "../datasets/answer-filter.ts";
import type { DatasetQuestion, DatasetTable } from "../datasets/dataset.ts";
import { executeAggregate } from "./aggregate-query.ts";
import { getAnswerKind, type AnswerKind } from "./answer-kinds.ts";

export const MAX_LISTED_CHOICE_COUNT = 50;
const MAX_LISTED_TEXT_COUNT = 10;
const MAX_COMPARED_TEXT_LENGTH = 200;

export interface ValueCount {
  value: string;
  count: number;
}

export interface CategoryAggregate {
  /** The most frequent first. Only the first few choices and texts, but every date and time. */
  values: ValueCount[];
  distinctCount: number;
  occurrenceCount: number;
}

export interface NumberAggregate {
  min: number;
  median: number;
  mean: number;
  max: number;
  isWhole: boolean;
  /** A bin starts at `index` × 10^`exponent`. At most 101 bins span the answers. Empty ones are omitted. */
  exponent: number;
  bins: { index: number; count: number }[];
}

export interface AnswerAggregate {
  answeredCount: number;
  categories: CategoryAggregate | null;
  numbers: NumberAggregate | null;
}

/** The text by which a question's answers are grouped, or null for no answer. */
function buildGroupingValue(question: DatasetQuestion): SQL {
  const { name } = question;
  switch (getAnswerKind(question)) {
    case "presence":
      return sql`case when row_answers ? ${name} then '' end`;
    case "choices":
      return sql`(row_answers -> ${name})::text`;
    case "text":
      return sql`left(row_answers ->> ${name}, ${MAX_COMPARED_TEXT_LENGTH})`;
    case "date":
      return sql`left(row_answers ->> ${name}, ${"YYYY-MM-DD".length})`;
    case "choice":
    case "number":
    case "time":
      return sql`row_answers ->> ${name}`;
  }
}

/** Tests `ordinal`, the one-based position in `questions`. */
function matchKinds(questions: DatasetQuestion[], ...kinds: AnswerKind[]): SQL {
  const ordinals = questions.flatMap((question, index) =>
    kinds.includes(getAnswerKind(question)) ? index + 1 : [],
  );
  return sql`ordinal = any(${sql.param(ordinals)}::int[])`;
}

/** The only step that reads responses. The jsonpath also decompresses large answers once for all questions. */
function buildFrequencyQuery(table: DatasetTable, questions: DatasetQuestion[], condition?: SQL): SQL {
  return sql`
    select ordinal, value collate "C" as value, count(*) as count
    from ${responses},
      jsonb_path_query(${responses.answers}, ${getRowPath(table)}::jsonpath) as row_answers,
      unnest(array[${sql.join(questions.map(buildGroupingValue), sql`, `)}]) with ordinality as answer(value, ordinal)
    where ${condition} and value is not null
    group by 1, 2`;
}

function buildCategoryQuery(questions: DatasetQuestion[]): SQL {
  return sql`
    with categories as (
      select ordinal, value, count from frequencies where ${matchKinds(questions, "choice", "text", "date", "time")}
      union all
      select ordinal, choice #>> '{}' collate "C", sum(count)::bigint
      from frequencies, jsonb_path_query(value::jsonb, '$[*]') as choice
      where ${matchKinds(questions, "choices")}
      group by 1, 2
    ), ranked as (
      select *, row_number() over (partition by ordinal order by count desc, value) as rank from categories
    )
    select ordinal, json_build_object(
      'values', json_agg(json_build_object('value', value, 'count', count) order by rank) filter (where case
        when ${matchKinds(questions, "text")} then rank <= ${MAX_LISTED_TEXT_COUNT}
        when ${matchKinds(questions, "choice", "choices")} then rank <= ${MAX_LISTED_CHOICE_COUNT}
        else true end),
      'distinctCount', count(*),
      'occurrenceCount', sum(count)) as categories
    from ranked group by ordinal`;
}

// The type is numeric because float8 would put 0.3 in the bin before 3 × 0.1, and would overflow in a sum.
// The spread has a lower bound so that a bin's index is a safe integer even when the answers barely differ.
function buildNumberQuery(questions: DatasetQuestion[]): SQL {
  return sql`
    with parsed as (
      select ordinal, value::numeric as value, count from frequencies
      where ${matchKinds(questions, "number")} and value ~ '^-?[0-9]+([.][0-9]+)?$'
    ), numbers as materialized (
      select *,
        sum(count) over (partition by ordinal order by value) as cumulative_count,
        sum(count) over (partition by ordinal) as total_count
      from parsed
    ), statistics as (
      select ordinal, min(value) as min, max(value) as max, sum(value * count) / sum(count) as mean,
        (min(value) filter (where 2 * cumulative_count >= total_count)
          + min(value) filter (where 2 * cumulative_count > total_count)) * 0.5 as median,
        bool_and(value = trunc(value)) as is_whole
      from numbers group by ordinal
    ), scales as materialized (
      select *, ('1e' || -exponent)::numeric as factor
      from statistics,
        lateral (select greatest(max - min, abs(max) * 1e-9, 1e-300) as spread) as bounded,
        greatest(floor(log(spread))::int - 1, case when is_whole then 0 end) as exponent
    ), bins as materialized (
      select ordinal, floor(value * factor) as index, sum(count) as count
      from numbers join scales using (ordinal) group by 1, 2
    )
    select ordinal, json_build_object(
      'min', min, 'median', median, 'mean', mean, 'max', max, 'isWhole', is_whole, 'exponent', exponent,
      'bins', (select json_agg(json_build_object('index', index, 'count', count) order by index)
        from bins where bins.ordinal = scales.ordinal)) as numbers
    from scales`;
}

/** Aggregates questions of one table in one scan of the responses that meet `condition`, in their order. */
export function selectAnswerAggregates(
  database: Database,
  table: DatasetTable,
  questions: DatasetQuestion[],
  condition: SQL | undefined,
): Promise<AnswerAggregate[]> {
  return executeAggregate<AnswerAggregate>(
    database,
    sql`
      with frequencies as materialized (${buildFrequencyQuery(table, questions, condition)}),
        totals as materialized (select ordinal, sum(count)::int as count from frequencies group by ordinal),
        category_aggregates as materialized (${buildCategoryQuery(questions)}),
        number_aggregates as materialized (${buildNumberQuery(questions)})
      select coalesce(totals.count, 0) as "answeredCount", categories, numbers
      from generate_series(1, ${questions.length}::int) as ordinal
        left join totals using (ordinal)
        left join category_aggregates using (ordinal)
        left join number_aggregates using (ordinal)
      order by ordinal`,
  );
}
