import { getGenericLabel, isAttachmentType, type CompiledSurvey } from "@cairnfield/form-engine";
import type { Dataset, DatasetQuestion, DatasetTable } from "../../datasets/dataset.ts";
import { getLoopName } from "../placeholders/response-fields.ts";
import {
  createLoopGrid,
  createParagraph,
  escapeText,
  wrapBlocks,
  type LabelledText,
  type OutlineBlock,
} from "./outline.ts";

const MAX_GRID_QUESTION_COUNT = 5;

type CompiledQuestion = CompiledSurvey["rootQuestions"][number];

/** Consecutive questions under one group label, which can be empty, or one repeat. */
type Section = { groupLabel: string; questions: DatasetQuestion[] } | { repeatName: string };

/** The name of the field that shows a question's answer. */
export function getAnswerFieldName(table: DatasetTable, question: DatasetQuestion): string {
  const column = table.columns.find(({ source }) => source.kind === "answer" && source.question === question);
  return column && question.type !== "geopoint" ? column.name : `${question.name}:coordinates`;
}

function isSkippable(question: CompiledQuestion | undefined): boolean {
  if (!question || question.definition.type === "repeat") return false;
  return Boolean(question.definition.relevant) || isSkippable(question.parent);
}

class ResponseOutliner {
  constructor(
    private readonly survey: CompiledSurvey | undefined,
    private readonly language: string,
  ) {}

  outlineTable(table: DatasetTable): OutlineBlock[] {
    return this.listSections(table).flatMap((section, index) => {
      if ("repeatName" in section) return this.outlineRepeat(table, section.repeatName);
      const { groupLabel, questions } = section;
      const title = escapeText(groupLabel) || (index === 0 ? "Answers" : "More answers");
      const answers: OutlineBlock = { type: "answers", items: this.listAnswerRows(table, questions) };
      if (!table.parent) return [createParagraph("Heading1", title), answers];
      return index === 0 ? [answers] : [createParagraph("Heading2", title), answers];
    });
  }

  /** In the latest version's order. What only earlier versions have comes last. */
  private listSections(table: DatasetTable): Section[] {
    const getFormIndex = (name: string): number =>
      this.survey?.questionsByName.get(name)?.formIndex ?? Number.MAX_SAFE_INTEGER;
    const entries = [
      ...table.questions.map((question) => ({ name: question.name, question })),
      ...Array.from(table.childTablesByRepeatName.keys(), (name) => ({ name, question: undefined })),
    ].sort((a, b) => getFormIndex(a.name) - getFormIndex(b.name));
    const sections: Section[] = [];
    for (const { name, question } of entries) {
      if (!question) {
        sections.push({ repeatName: name });
        continue;
      }
      const groupLabel = this.getGroupLabel(this.survey?.questionsByName.get(name)?.parent);
      const section = sections.at(-1);
      const isContinued =
        section &&
        "groupLabel" in section &&
        (section.groupLabel === groupLabel || !question.isInLatestVersion);
      if (isContinued) section.questions.push(question);
      else sections.push({ groupLabel, questions: [question] });
    }
    return sections;
  }

  /** That of the innermost labelled group within the same repeat. */
  private getGroupLabel(group: CompiledQuestion | undefined): string {
    if (!this.survey || group?.definition.type !== "group") return "";
    return getGenericLabel(this.survey, group.name, this.language).trim() || this.getGroupLabel(group.parent);
  }

  /** A question that can be skipped has its row only when it is answered. One row always stays. */
  private listAnswerRows(table: DatasetTable, questions: DatasetQuestion[]): LabelledText[] {
    const isOptional = ({ name, isInLatestVersion }: DatasetQuestion): boolean =>
      !isInLatestVersion || isSkippable(this.survey?.questionsByName.get(name));
    const permanentQuestion = questions.every(isOptional) ? questions[0] : undefined;
    return questions.map((question) => {
      const name = getAnswerFieldName(table, question);
      const row = { label: escapeText(question.label), text: `{${name}}` };
      if (!isOptional(question) || question === permanentQuestion) return row;
      return { label: `{#if ${name}}${row.label}`, text: `${row.text}{/if}` };
    });
  }

  private outlineRepeat(parentTable: DatasetTable, repeatName: string): OutlineBlock[] {
    const table = parentTable.childTablesByRepeatName.get(repeatName);
    if (!table) return [];
    const loopName = getLoopName(parentTable, repeatName);
    const label = escapeText(table.label);
    const { questions, childTablesByRepeatName } = table;
    const fitsGrid =
      childTablesByRepeatName.size === 0 &&
      questions.length > 0 &&
      questions.length <= MAX_GRID_QUESTION_COUNT &&
      !questions.some(({ type }) => isAttachmentType(type));
    const rowHeading = createParagraph("Heading2", `${label} · {row_number} of {${repeatName}:count}`);
    const rowBlocks = fitsGrid
      ? [createRepeatGrid(table, loopName)]
      : wrapBlocks(`{#${loopName}}`, [rowHeading, ...this.outlineTable(table)], `{/${loopName}}`);
    const heading = createParagraph(parentTable.parent ? "Heading2" : "Heading1", label);
    return wrapBlocks(`{#if ${loopName}}`, [heading, ...rowBlocks], "{/if}");
  }
}

function createRepeatGrid(table: DatasetTable, loopName: string): OutlineBlock {
  return createLoopGrid(loopName, [
    { label: "No.", text: "{row_number}", widthWeight: 2 },
    ...table.questions.map((question) => ({
      label: escapeText(question.label),
      text: `{${getAnswerFieldName(table, question)}}`,
      widthWeight: 15 / table.questions.length,
    })),
  ]);
}

export function buildResponseOutline({ rootTable, surveysByVersion, language }: Dataset): OutlineBlock[] {
  const latestSurvey = [...surveysByVersion.values()].at(-1);
  return [
    createParagraph("Title", "{@survey}"),
    createParagraph("Subtitle", "{@title}"),
    {
      type: "figures",
      items: [
        { label: "Submitted by", text: "{submitted_by}{#unless submitted_by}Anonymous{/unless}" },
        { label: "Submitted", text: "{submitted_at}" },
        { label: "Survey version", text: "{survey_version}" },
      ],
    },
    createParagraph("Note", "Response {response_id}{#if edited_at} · Last edited {edited_at}{/if}"),
    ...wrapBlocks(
      "{#if @map}",
      [createParagraph("Picture", "{@map:17cm}"), createParagraph("Note", "{@coordinates}")],
      "{/if}",
    ),
    ...new ResponseOutliner(latestSurvey, language).outlineTable(rootTable),
  ];
}
