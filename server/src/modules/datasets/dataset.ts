import type { CompiledSurvey, Geopoint, QuestionType } from "@cairnfield/form-engine";
import type { DatasetResponse } from "./queries.ts";

export const COLUMN_TYPES = ["text", "integer", "decimal", "date", "time", "datetime"] as const;

/** A `date` is `YYYY-MM-DD`, a `time` is `HH:mm` and a `datetime` is ISO 8601 with an offset. */
export type ColumnType = (typeof COLUMN_TYPES)[number];

/** Null is no answer. */
export type Cell = string | number | null;

export interface DatasetChoice {
  value: string;
  /** The latest version's. Where a cascade gives one value several labels, all of them. */
  label: string;
}

/** A question as every version has it in one table. */
export interface DatasetQuestion {
  name: string;
  label: string;
  /** The latest version's. */
  type: QuestionType;
  /** The type of the answer's cell; for a geopoint, of its latitude. */
  columnType: ColumnType;
  /** Those of the latest version in list order, then those that only earlier versions have. */
  choices: DatasetChoice[];
  isInLatestVersion: boolean;
}

/** Where a row's answers are: the response itself, or one row of a repeat. */
export interface RowLocation {
  response: DatasetResponse;
  /** Unique across responses. For the response itself, its id. */
  rowId: string;
  parentRowId: string | null;
  /** One-based. */
  rowNumber: number;
}

type ColumnSource =
  | { kind: "metadata"; readCell: (location: RowLocation) => Cell }
  | { kind: "answer"; question: DatasetQuestion }
  | { kind: "geopoint"; question: DatasetQuestion; property: keyof Geopoint };

export interface DatasetColumn {
  /** Unique in its table, though perhaps not when case is ignored. No later version changes it. */
  name: string;
  /** Differs from `name` when an earlier column had taken it. */
  preferredName: string;
  label: string;
  type: ColumnType;
  /** The order of first publication. Names that are allocated in this order are stable across versions. */
  publicationIndex: number;
  source: ColumnSource;
}

export interface DatasetTable {
  /** Unique in the dataset, though perhaps not when case is ignored. No later version changes it. */
  name: string;
  label: string;
  /** The names of the enclosing repeats and the table's own, outermost first. Empty for the root table. */
  repeatPath: string[];
  /** The column that holds `RowLocation.rowId`. */
  keyColumnName: string;
  /** `columnName` is this table's column that holds the parent's key. */
  parent: { table: DatasetTable; columnName: string } | undefined;
  childTablesByRepeatName: Map<string, DatasetTable>;
  /** The latest version's in form order, then those that only earlier versions have. */
  questions: DatasetQuestion[];
  /** The metadata columns, then those of `questions`. */
  columns: DatasetColumn[];
}

/** A survey as tables: the union of its published versions, with labels in one language. */
export interface Dataset {
  surveyId: string;
  title: string;
  language: string;
  /** Those of the latest version, the default first. */
  languages: string[];
  rootTable: DatasetTable;
  /** In order of first publication, so the root is first and a parent precedes its children. */
  tables: DatasetTable[];
  surveysByVersion: Map<number, CompiledSurvey>;
}

export interface DatasetRow {
  table: DatasetTable;
  rowId: string;
  /** One for each of the table's columns. */
  cells: Cell[];
  /** The response's geometry, or a repeat row's first answered geopoint. */
  geometry: Geopoint | null;
}

/** The survey's latest version when the dataset was built. */
export function getLatestVersion({ surveysByVersion }: Dataset): number {
  return Math.max(...surveysByVersion.keys());
}

/** A question that moved into or out of a repeat is in two tables. This returns the first table's. */
export function findQuestion({ tables }: Dataset, questionName: string): DatasetQuestion | undefined {
  return tables.flatMap(({ questions }) => questions).find(({ name }) => name === questionName);
}
