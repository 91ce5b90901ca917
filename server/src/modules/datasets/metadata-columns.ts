import type { Cell, ColumnType, RowLocation } from "./dataset.ts";

export interface MetadataColumn {
  name: string;
  label: string;
  type: ColumnType;
  readCell: (location: RowLocation) => Cell;
}

function defineColumn(
  name: string,
  label: string,
  type: ColumnType,
  readCell: MetadataColumn["readCell"],
): MetadataColumn {
  return { name, label, type, readCell };
}

export const RESPONSE_ID_COLUMN = defineColumn(
  "response_id",
  "Response ID",
  "text",
  (row) => row.response.id,
);
export const ROW_ID_COLUMN = defineColumn("row_id", "Row ID", "text", (row) => row.rowId);
export const PARENT_ROW_ID_COLUMN = defineColumn(
  "parent_row_id",
  "Parent row ID",
  "text",
  (row) => row.parentRowId,
);
const ROW_NUMBER_COLUMN = defineColumn("row_number", "Row number", "integer", (row) => row.rowNumber);

// A revision id is an anonymous author's credential, so no column holds it.
const ROOT_COLUMNS = [
  RESPONSE_ID_COLUMN,
  defineColumn("survey_version", "Survey version", "integer", ({ response }) => response.surveyVersion),
  defineColumn("submitted_by", "Submitted by", "text", ({ response }) => response.userDisplayName),
  defineColumn("submitter_email", "Submitter's e-mail", "text", ({ response }) => response.userEmail),
  defineColumn("started_at", "Started", "datetime", ({ response }) => response.createdAt),
  defineColumn("submitted_at", "Submitted", "datetime", ({ response }) => response.submittedAt),
  defineColumn("received_at", "Received", "datetime", ({ response }) => response.receivedAt),
  defineColumn("edited_at", "Last edited", "datetime", ({ response }) => response.editedAt),
  defineColumn("missing_files", "Missing files", "integer", ({ response }) => response.missingFileIds.length),
  defineColumn("response_lat", "Latitude", "decimal", ({ response }) => response.geometry?.lat ?? null),
  defineColumn("response_lon", "Longitude", "decimal", ({ response }) => response.geometry?.lon ?? null),
  defineColumn(
    "response_accuracy_m",
    "Accuracy (m)",
    "decimal",
    ({ response }) => response.geometry?.accuracyM ?? null,
  ),
];

export function listMetadataColumns(repeatDepth: number): MetadataColumn[] {
  if (repeatDepth === 0) return ROOT_COLUMNS;
  if (repeatDepth === 1) return [ROW_ID_COLUMN, RESPONSE_ID_COLUMN, ROW_NUMBER_COLUMN];
  return [ROW_ID_COLUMN, PARENT_ROW_ID_COLUMN, RESPONSE_ID_COLUMN, ROW_NUMBER_COLUMN];
}
