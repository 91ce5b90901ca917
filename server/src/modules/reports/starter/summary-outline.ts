import { getAnswerKind } from "../../dashboards/answer-kinds.ts";
import type { Dataset, DatasetQuestion, DatasetTable } from "../../datasets/dataset.ts";
import { RESPONSES_LOOP_NAME } from "../placeholders/summary-fields.ts";
import {
  createLoopGrid,
  createParagraph,
  escapeText,
  wrapBlocks,
  type GridColumn,
  type OutlineBlock,
} from "./outline.ts";
import { getAnswerFieldName } from "./response-outline.ts";

const LISTED_QUESTION_COUNT = 2;

const COUNT_COLUMNS: GridColumn[] = [
  { label: "Answer", text: "{@answer}", widthWeight: 6.5 },
  { label: "Count", text: "{@count}", widthWeight: 2, isNumeric: true },
  { label: "Share", text: "{@percent}", widthWeight: 2, isNumeric: true },
  { label: "", text: "{@bar:6cm}", widthWeight: 6.5 },
];

function createStatistics(name: string, labelsBySuffix: Record<string, string>): OutlineBlock {
  const items = Object.entries(labelsBySuffix).map(([suffix, label]) => ({
    label,
    text: `{${name}:${suffix}}`,
  }));
  return { type: "figures", items };
}

/** Undefined for a question whose answers are only counted. */
function createSummaryBlock(question: DatasetQuestion): OutlineBlock | undefined {
  const { name } = question;
  switch (getAnswerKind(question)) {
    case "choice":
    case "choices":
      return createLoopGrid(`${name}:counts`, COUNT_COLUMNS);
    case "number":
      return createStatistics(name, { min: "Lowest", median: "Median", mean: "Mean", max: "Highest" });
    case "date":
    case "time":
      return createStatistics(name, { earliest: "Earliest", latest: "Latest" });
    case "text":
    case "presence":
      return undefined;
  }
}

function outlineTable(table: DatasetTable): OutlineBlock[] {
  const questions = table.questions.filter(({ isInLatestVersion }) => isInLatestVersion);
  if (questions.length === 0) return [];
  const blocks = [createParagraph("Heading1", table.parent ? escapeText(table.label) : "Answers")];
  const countedQuestions: DatasetQuestion[] = [];
  for (const question of questions) {
    const { name, label } = question;
    const block = createSummaryBlock(question);
    if (!block) countedQuestions.push(question);
    else {
      const heading = createParagraph("Heading2", `${escapeText(label)}\t{${name}:answered} answered`);
      blocks.push(heading, ...wrapBlocks(`{#if ${name}:answered > 0}`, [block], "{/if}"));
    }
  }
  if (countedQuestions.length === 0) return blocks;
  const items = countedQuestions.map(({ name, label }) => ({
    label: escapeText(label),
    text: `{${name}:answered} answered`,
  }));
  return [...blocks, createParagraph("Heading2", "Texts, locations and files"), { type: "answers", items }];
}

function outlineResponseList(rootTable: DatasetTable): OutlineBlock[] {
  const listedQuestions = rootTable.questions
    .filter(({ type, isInLatestVersion }) => isInLatestVersion && type === "select_one")
    .slice(0, LISTED_QUESTION_COUNT);
  return [
    createParagraph("Heading1", "Responses"),
    createLoopGrid(RESPONSES_LOOP_NAME, [
      { label: "Received", text: "{received_at}", widthWeight: 5 },
      { label: "Submitted by", text: "{submitted_by}", widthWeight: 3.4 },
      { label: "Title", text: "{@title}", widthWeight: 4 },
      ...listedQuestions.map((question) => ({
        label: escapeText(question.label),
        text: `{${getAnswerFieldName(rootTable, question)}}`,
        widthWeight: 3,
      })),
    ]),
    ...wrapBlocks(
      "{#if @unlisted_count > 0}",
      [createParagraph("Note", "Later responses that are counted above but not listed: {@unlisted_count}.")],
      "{/if}",
    ),
  ];
}

export function buildSummaryOutline({ rootTable, tables }: Dataset): OutlineBlock[] {
  return [
    createParagraph("Title", "{@survey}"),
    createParagraph("Subtitle", "Summary report"),
    {
      type: "figures",
      items: [
        { label: "Responses", text: "{@response_count}" },
        { label: "Members who responded", text: "{@contributor_count}" },
        { label: "Latest response", text: "{@latest_received_at}" },
      ],
    },
    createParagraph("Note", "{@filter}"),
    ...wrapBlocks("{#if @map}", [createParagraph("Picture", "{@map:17cm}")], "{/if}"),
    ...tables.flatMap(outlineTable),
    ...wrapBlocks(`{#if ${RESPONSES_LOOP_NAME}}`, outlineResponseList(rootTable), "{/if}"),
  ];
}
