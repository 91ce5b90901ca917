import type { AttachmentDeclaration } from "../../attachments/schemas.ts";
import type { QuestionSummary, ResponseTotals } from "../../dashboards/schemas.ts";
import type { Dataset, DatasetQuestion, DatasetTable } from "../../datasets/dataset.ts";
import type { MapPosition } from "../images/map-viewport.ts";
import type { ReportRow } from "./report-rows.ts";
import type { ReportImage } from "./template-tree.ts";

/** What a summary report covers. */
export interface SummaryData {
  filterDescription: string;
  totals: ResponseTotals;
  summariesByQuestion: Map<DatasetQuestion, QuestionSummary | undefined>;
  /** The start of the matching responses, oldest first. */
  listedRows: ReportRow[];
  /** Responses that would overlap on the map share a position. */
  mapPositions: MapPosition[];
}

export interface AnswerCount {
  answer: string;
  count: number;
  /** Of those that answered, from 0 to 1. */
  share: number;
}

/** Each method resolves to a sentence when the image cannot be shown. */
export interface ImageSource {
  loadAttachment(
    responseId: string,
    attachment: AttachmentDeclaration,
    sizeCm: number,
    description: string,
  ): Promise<ReportImage | string>;
  drawMap(positions: MapPosition[], widthCm: number): Promise<ReportImage | string>;
}

/** What a field reads. Each iteration of a loop extends the context that encloses it. */
export interface FieldContext {
  dataset: Dataset;
  organizationName: string;
  generatedAt: string;
  timeZone: string;
  imageSource: ImageSource;
  /** The current row of each table that is in scope. */
  rowsByTable: Map<DatasetTable, ReportRow>;
  summary?: SummaryData;
  answerCount?: AnswerCount;
}

interface FieldBase {
  /** A built-in name starts with "@", which a question's name cannot, so no later version can take it. */
  name: string;
  label: string;
  /** Set if the field reads this question's entry in `SummaryData.summariesByQuestion`. */
  summarizedQuestion?: DatasetQuestion;
  /** Left out of the placeholder reference, which explains such fields once for all questions. */
  isUnlisted?: boolean;
}

export interface TextField extends FieldBase {
  type: "text";
  /** Empty for no answer. */
  readText(context: FieldContext): string;
  /** Set for a choice question, which a condition compares by its values. */
  choices?: { question: DatasetQuestion; readValues(context: FieldContext): string[] };
}

export interface ImageField extends FieldBase {
  type: "image";
  defaultSizeCm: number;
  hasImage(context: FieldContext): boolean;
  readImage(context: FieldContext, sizeCm: number): Promise<ReportImage | string>;
}

export interface LoopField extends FieldBase {
  type: "loop";
  fields: Field[];
  listIterations(context: FieldContext): FieldContext[];
}

export type Field = TextField | ImageField | LoopField;

export function defineTextField(name: string, label: string, readText: TextField["readText"]): TextField {
  return { type: "text", name, label, readText };
}
