import { createNotFoundError } from "../../http/problem.ts";
import type { Dataset, DatasetTable } from "../datasets/dataset.ts";
import type { ChoiceFormat } from "../datasets/rows.ts";

/** What a feed key opens. */
export interface Feed {
  /** The landing page's, which contains the key's secret. */
  url: string;
  dataset: Dataset;
  choiceFormat: ChoiceFormat;
}

export function getFeedTable({ dataset }: Feed, tableName: string): DatasetTable {
  const table = dataset.tables.find(({ name }) => name === tableName);
  if (!table) throw createNotFoundError("table", tableName);
  return table;
}

/** A repeat's row is located at the first of these that it answers. */
export function listGeopointNames({ questions }: DatasetTable): string[] {
  return questions.filter(({ type }) => type === "geopoint").map(({ name }) => name);
}
