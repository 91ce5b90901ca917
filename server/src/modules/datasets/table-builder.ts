import { getQuestion, type CompiledSurvey, type Geopoint } from "@cairnfield/form-engine";
import type { ColumnType, DatasetColumn, DatasetQuestion } from "./dataset.ts";
import { listMetadataColumns, type MetadataColumn } from "./metadata-columns.ts";
import { mergeQuestionUses, type QuestionUse } from "./questions.ts";
import { allocateUniqueName } from "./unique-names.ts";

interface GeopointPart {
  property: keyof Geopoint;
  nameSuffix: string;
  labelSuffix: string;
  type: ColumnType;
}

const GEOPOINT_PARTS: GeopointPart[] = [
  { property: "lat", nameSuffix: "_lat", labelSuffix: "latitude", type: "decimal" },
  { property: "lon", nameSuffix: "_lon", labelSuffix: "longitude", type: "decimal" },
  { property: "accuracyM", nameSuffix: "_accuracy_m", labelSuffix: "accuracy in m", type: "decimal" },
  { property: "source", nameSuffix: "_source", labelSuffix: "source", type: "text" },
];

type ColumnIdentity = Pick<DatasetColumn, "name" | "preferredName" | "publicationIndex">;

interface QuestionEntry {
  /** Newest first. */
  uses: [QuestionUse, ...QuestionUse[]];
  answerColumn?: ColumnIdentity;
  geopointColumns?: (ColumnIdentity & GeopointPart)[];
}

function buildQuestionColumns(question: DatasetQuestion, entry: QuestionEntry): DatasetColumn[] {
  const { label, columnType } = question;
  const columns = (entry.geopointColumns ?? []).map(
    ({ name, preferredName, publicationIndex, property, labelSuffix, type }): DatasetColumn => ({
      name,
      preferredName,
      publicationIndex,
      label: `${label} (${labelSuffix})`,
      type,
      source: { kind: "geopoint", question, property },
    }),
  );
  // A name has both kinds of column only if it changed type before publishing refused that.
  if (entry.answerColumn) {
    columns.push({ ...entry.answerColumn, label, type: columnType, source: { kind: "answer", question } });
  }
  return columns;
}

/** Collects one table's questions from each version, oldest first, and names their columns. */
export class TableBuilder {
  private readonly usedNames = new Set<string>();
  private readonly metadataColumns: DatasetColumn[];
  private readonly entriesByName = new Map<string, QuestionEntry>();
  private questionNames: string[] = [];

  constructor(repeatDepth: number) {
    this.metadataColumns = listMetadataColumns(repeatDepth).map((column) => this.buildMetadataColumn(column));
  }

  /** `questionNames` is in form order. */
  addVersion(survey: CompiledSurvey, questionNames: string[], numericNames: Set<string>): void {
    for (const name of questionNames) {
      const use = { survey, isNumeric: numericNames.has(name) };
      const earlierEntry = this.entriesByName.get(name);
      const entry: QuestionEntry = { ...earlierEntry, uses: [use, ...(earlierEntry?.uses ?? [])] };
      if (getQuestion(survey, name).type !== "geopoint") entry.answerColumn ??= this.allocateColumn(name);
      else {
        entry.geopointColumns ??= GEOPOINT_PARTS.map((part) => ({
          ...part,
          ...this.allocateColumn(name + part.nameSuffix),
        }));
      }
      this.entriesByName.set(name, entry);
    }
    this.questionNames = [...new Set([...questionNames, ...this.questionNames])];
  }

  buildContent(
    latestSurvey: CompiledSurvey,
    language: string,
  ): { questions: DatasetQuestion[]; columns: DatasetColumn[] } {
    const questions: DatasetQuestion[] = [];
    const columns = [...this.metadataColumns];
    for (const name of this.questionNames) {
      const entry = this.entriesByName.get(name);
      if (!entry) continue;
      const question = mergeQuestionUses(name, entry.uses, latestSurvey, language);
      questions.push(question);
      columns.push(...buildQuestionColumns(question, entry));
    }
    return { questions, columns };
  }

  private allocateColumn(preferredName: string): ColumnIdentity {
    const publicationIndex = this.usedNames.size;
    return { name: allocateUniqueName(preferredName, this.usedNames), preferredName, publicationIndex };
  }

  private buildMetadataColumn({ name, label, type, readCell }: MetadataColumn): DatasetColumn {
    return { ...this.allocateColumn(name), label, type, source: { kind: "metadata", readCell } };
  }
}
