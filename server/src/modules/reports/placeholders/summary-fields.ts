import { getAnswerKind } from "../../dashboards/answer-kinds.ts";
import type { QuestionSummary } from "../../dashboards/schemas.ts";
import type { Dataset, DatasetQuestion } from "../../datasets/dataset.ts";
import { drawBar } from "../images/pictures.ts";
import { DEFAULT_MAP_WIDTH_CM } from "./common-fields.ts";
import {
  defineTextField,
  type AnswerCount,
  type Field,
  type FieldContext,
  type LoopField,
  type SummaryData,
} from "./fields.ts";
import { enterRow, listResponseFields } from "./response-fields.ts";
import { formatCount, formatPercent, formatStatistic, formatTimestamp } from "./text-formats.ts";

export const RESPONSES_LOOP_NAME = "@responses";
export const MAX_LISTED_RESPONSE_COUNT = 500;
const DEFAULT_BAR_WIDTH_CM = 6;

const NUMBER_STATISTICS = [
  ["min", "lowest"],
  ["median", "median"],
  ["mean", "mean"],
  ["max", "highest"],
] as const;

type CountWithoutShare = Omit<AnswerCount, "share">;

function getSummaryData({ summary }: FieldContext): SummaryData {
  if (!summary) throw new Error("context.summary is undefined");
  return summary;
}

function getAnswerCount({ answerCount }: FieldContext): AnswerCount {
  if (!answerCount) throw new Error("context.answerCount is undefined");
  return answerCount;
}

const COUNT_FIELDS: Field[] = [
  defineTextField("@answer", "The choice, range or day", (context) => getAnswerCount(context).answer),
  defineTextField("@count", "How often it was given", (context) =>
    formatCount(getAnswerCount(context).count),
  ),
  defineTextField("@percent", "Its share", (context) => formatPercent(getAnswerCount(context).share)),
  {
    type: "image",
    name: "@bar",
    label: "Its share as a bar",
    defaultSizeCm: DEFAULT_BAR_WIDTH_CM,
    hasImage: () => true,
    readImage(context, widthCm) {
      const { share } = getAnswerCount(context);
      return drawBar(share, widthCm, formatPercent(share));
    },
  },
];

function defineCountLoop(
  name: string,
  label: string,
  readCounts: (context: FieldContext) => { counts: CountWithoutShare[]; total: number },
): LoopField {
  return {
    type: "loop",
    name,
    label,
    fields: COUNT_FIELDS,
    listIterations(context) {
      const { counts, total } = readCounts(context);
      return counts.map((item) => ({
        ...context,
        answerCount: { ...item, share: total === 0 ? 0 : item.count / total },
      }));
    },
  };
}

function formatRange(first: string | number, last: string | number): string {
  return first === last ? String(first) : `${first} to ${last}`;
}

function listAnswerCounts(summary: QuestionSummary | undefined): CountWithoutShare[] {
  switch (summary?.kind) {
    case "frequencies":
      return [
        ...summary.items.map(({ label, count }) => ({ answer: label, count })),
        ...(summary.otherCount > 0 ? [{ answer: "All other answers", count: summary.otherCount }] : []),
      ];
    case "numbers":
      return summary.bins.map(({ from, before, count }) => ({
        answer: summary.isWhole ? formatRange(from, before - 1) : `${from} to under ${before}`,
        count,
      }));
    case "periods":
      return summary.bins.map(({ first, last, count }) => ({ answer: formatRange(first, last), count }));
    default:
      return [];
  }
}

function listQuestionFields(question: DatasetQuestion): Field[] {
  const { name, label } = question;
  const findSummary = (context: FieldContext): QuestionSummary | undefined =>
    getSummaryData(context).summariesByQuestion.get(question);
  const defineStatistic = (
    suffix: string,
    meaning: string,
    read: (summary: QuestionSummary) => string,
  ): Field =>
    defineTextField(`${name}:${suffix}`, `${label} (${meaning})`, (context) => {
      const summary = findSummary(context);
      return summary ? read(summary) : "";
    });

  const answerKind = getAnswerKind(question);
  const fields = [
    defineStatistic("answered", "number of answers", ({ answeredCount }) => formatCount(answeredCount)),
  ];
  for (const [key, meaning] of answerKind === "number" ? NUMBER_STATISTICS : []) {
    fields.push(
      defineStatistic(key, meaning, (summary) =>
        summary.kind === "numbers" ? formatStatistic(summary[key]) : "",
      ),
    );
  }
  for (const key of answerKind === "date" || answerKind === "time" ? (["earliest", "latest"] as const) : []) {
    fields.push(defineStatistic(key, key, (summary) => (summary.kind === "periods" ? summary[key] : "")));
  }
  if (answerKind !== "presence") {
    fields.push(
      defineCountLoop(`${name}:counts`, `${label} (each answer and its count)`, (context) => {
        const summary = findSummary(context);
        return { counts: listAnswerCounts(summary), total: summary?.answeredCount ?? 0 };
      }),
    );
  }
  return [
    ...fields.map((field) => ({ ...field, summarizedQuestion: question })),
    { ...defineTextField(`${name}:label`, label, () => label), isUnlisted: true },
  ];
}

function defineTotalField(name: string, label: string, readCount: (summary: SummaryData) => number): Field {
  return defineTextField(name, label, (context) => formatCount(readCount(getSummaryData(context))));
}

const TOTAL_FIELDS: Field[] = [
  defineTextField("@filter", "The filters, in words", (context) => getSummaryData(context).filterDescription),
  defineTotalField("@response_count", "Number of responses", ({ totals }) => totals.matchingCount),
  defineTotalField(
    "@contributor_count",
    "Number of members who responded",
    ({ totals }) => totals.contributorCount,
  ),
  defineTotalField(
    "@anonymous_count",
    "Number of anonymous responses",
    ({ totals }) => totals.anonymousCount,
  ),
  defineTextField("@latest_received_at", "When the latest response arrived", (context) => {
    const { latestReceivedAt } = getSummaryData(context).totals;
    return latestReceivedAt === null ? "" : formatTimestamp(latestReceivedAt, context.timeZone);
  }),
  {
    type: "image",
    name: "@map",
    label: "A map of all the responses",
    defaultSizeCm: DEFAULT_MAP_WIDTH_CM,
    hasImage: (context) => getSummaryData(context).mapPositions.length > 0,
    async readImage(context, widthCm) {
      const { mapPositions } = getSummaryData(context);
      return mapPositions.length > 0 ? context.imageSource.drawMap(mapPositions, widthCm) : "";
    },
  },
  defineCountLoop("@days", "Responses per day", (context) => {
    const { days, matchingCount } = getSummaryData(context).totals;
    return { counts: days.map(({ date, count }) => ({ answer: date, count })), total: matchingCount };
  }),
  defineTotalField(
    "@unlisted_count",
    `Number of responses that ${RESPONSES_LOOP_NAME} leaves out`,
    ({ totals, listedRows }) => Math.max(0, totals.matchingCount - listedRows.length),
  ),
];

/** The totals, each question's summary, and a loop over the responses. */
export function listSummaryFields({ rootTable, tables }: Dataset): Field[] {
  const responsesLoop: LoopField = {
    type: "loop",
    name: RESPONSES_LOOP_NAME,
    label: `Each response, oldest first, up to ${MAX_LISTED_RESPONSE_COUNT}`,
    fields: listResponseFields(rootTable),
    listIterations: (context) => getSummaryData(context).listedRows.map((row) => enterRow(context, row)),
  };
  // A question that moved into or out of a repeat is in two tables, and its name means the current one.
  const questionsByName = new Map<string, DatasetQuestion>();
  for (const question of tables.flatMap(({ questions }) => questions)) {
    if (question.isInLatestVersion || !questionsByName.has(question.name))
      questionsByName.set(question.name, question);
  }
  return [...TOTAL_FIELDS, ...[...questionsByName.values()].flatMap(listQuestionFields), responsesLoop];
}
