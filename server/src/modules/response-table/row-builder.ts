import { ProblemError } from "../../http/problem.ts";
import type { Dataset } from "../datasets/dataset.ts";
import type { DatasetResponse } from "../datasets/queries.ts";
import { createResponseConverter } from "../datasets/rows.ts";
import { findResponseTitle } from "../datasets/stored-answers.ts";
import type { ResponseRow, RowPageRequest } from "./schemas.ts";

function getColumnIndex({ rootTable }: Dataset, columnName: string): number {
  const index = rootTable.columns.findIndex(({ name }) => name === columnName);
  if (index >= 0) return index;
  throw new ProblemError("invalid_request", `columnNames: no version has a column "${columnName}"`);
}

/** Throws `invalid_request` if the request names an unknown column. */
export function createRowBuilder(
  dataset: Dataset,
  { columnNames, colorQuestionName }: RowPageRequest,
): (response: DatasetResponse) => ResponseRow {
  const columns = columnNames.map((name) => ({ name, index: getColumnIndex(dataset, name) }));
  const convertResponse = createResponseConverter(dataset, "labels");
  return (response) => {
    const [{ cells }] = convertResponse(response);
    const { answers, geometry } = response;
    const colorAnswer = colorQuestionName === undefined ? undefined : answers[colorQuestionName];
    return {
      id: response.id,
      title: findResponseTitle(dataset, response) ?? null,
      authorName: response.userDisplayName,
      receivedAt: response.receivedAt,
      position: geometry && { lat: geometry.lat, lon: geometry.lon },
      missingFileCount: response.missingFileIds.length,
      isEdited: response.editedAt !== null,
      colorValue: typeof colorAnswer === "string" ? colorAnswer : null,
      cells: Object.fromEntries(columns.map(({ name, index }) => [name, cells[index] ?? null])),
    };
  };
}
