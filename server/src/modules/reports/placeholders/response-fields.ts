import type { Geopoint } from "@cairnfield/form-engine";
import type { Cell, DatasetColumn, DatasetQuestion, DatasetTable } from "../../datasets/dataset.ts";
import type { DatasetResponse } from "../../datasets/queries.ts";
import { getAttachmentPath } from "../../datasets/rows.ts";
import type { AttachmentDeclaration } from "../../attachments/schemas.ts";
import { findResponseTitle } from "../../datasets/stored-answers.ts";
import type { MapPosition } from "../images/map-viewport.ts";
import { DEFAULT_MAP_WIDTH_CM } from "./common-fields.ts";
import { defineTextField, type Field, type FieldContext, type ImageField, type TextField } from "./fields.ts";
import type { ReportRow } from "./report-rows.ts";
import { formatCount, formatTimestamp } from "./text-formats.ts";

const DEFAULT_SIZE_CM_BY_TYPE = { photo: 8, signature: 6 };
const COORDINATE_DECIMAL_COUNT = 6;
const MAX_TITLE_LENGTH = 100;

type ReadCell = (context: FieldContext) => Cell;
type Location = MapPosition & Pick<Geopoint, "accuracyM">;
type ReadLocation = (context: FieldContext) => Location | undefined;

export function enterRow(context: FieldContext, row: ReportRow): FieldContext {
  return { ...context, rowsByTable: new Map(context.rowsByTable).set(row.table, row) };
}

function getResponse({ rowsByTable, dataset }: FieldContext): DatasetResponse {
  const row = rowsByTable.get(dataset.rootTable);
  if (!row) throw new Error("context.rowsByTable has no row of the root table");
  return row.response;
}

function createCellReader(table: DatasetTable, index: number, cells: "valueCells" | "labelCells"): ReadCell {
  return ({ rowsByTable }) => rowsByTable.get(table)?.[cells][index] ?? null;
}

function formatCell(cell: Cell, { type, source }: DatasetColumn, { timeZone }: FieldContext): string {
  if (type !== "datetime" || typeof cell !== "string") return String(cell ?? "");
  // An answer keeps the device's UTC offset.
  return formatTimestamp(cell, source.kind === "metadata" ? timeZone : undefined);
}

function findAttachment(context: FieldContext, path: Cell): AttachmentDeclaration | undefined {
  const { id, attachments } = getResponse(context);
  return attachments.find((attachment) => getAttachmentPath(id, attachment) === path);
}

function buildAudioField({ name, label }: DatasetColumn, readPath: ReadCell): TextField {
  return defineTextField(name, label, (context) => {
    const attachment = findAttachment(context, readPath(context));
    if (!attachment) return "";
    const isMissing = getResponse(context).missingFileIds.includes(attachment.id);
    return isMissing ? "[This recording has not arrived from the device]" : "Audio recording";
  });
}

function buildPictureField({ name, label }: DatasetColumn, readPath: ReadCell, sizeCm: number): ImageField {
  return {
    type: "image",
    name,
    label,
    defaultSizeCm: sizeCm,
    hasImage: (context) => readPath(context) !== null,
    async readImage(context, requestedSizeCm) {
      const attachment = findAttachment(context, readPath(context));
      if (!attachment) return "";
      return context.imageSource.loadAttachment(getResponse(context).id, attachment, requestedSizeCm, label);
    },
  };
}

function buildColumnField(table: DatasetTable, column: DatasetColumn, index: number): Field {
  const readValue = createCellReader(table, index, "valueCells");
  const readLabel = createCellReader(table, index, "labelCells");
  const field = defineTextField(column.name, column.label, (context) =>
    formatCell(readLabel(context), column, context),
  );
  if (column.source.kind !== "answer") return field;
  const { question } = column.source;
  switch (question.type) {
    case "photo":
    case "signature":
      return buildPictureField(column, readValue, DEFAULT_SIZE_CM_BY_TYPE[question.type]);
    case "audio":
      return buildAudioField(column, readValue);
    case "select_one":
    case "select_multiple": {
      const readValues = (context: FieldContext): string[] => {
        const text = String(readValue(context) ?? "");
        return question.type === "select_one" ? [text] : text.split(" ");
      };
      return { ...field, choices: { question, readValues } };
    }
    default:
      return field;
  }
}

function listColumnFields(table: DatasetTable, column: DatasetColumn, index: number): Field[] {
  const { name, label } = column;
  const readValue = createCellReader(table, index, "valueCells");
  const variants = [
    defineTextField(`${name}:value`, label, (context) => String(readValue(context) ?? "")),
    defineTextField(`${name}:label`, label, () => label),
  ];
  return [
    buildColumnField(table, column, index),
    ...variants.map((field) => ({ ...field, isUnlisted: true })),
  ];
}

function formatLocation(location: Location | undefined): string {
  if (!location) return "";
  const { lat, lon, accuracyM } = location;
  const coordinates = [lat, lon].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(", ");
  return accuracyM === null ? coordinates : `${coordinates} (±${Number(accuracyM.toFixed(1))} m)`;
}

function listLocationFields(textName: string, mapName: string, label: string, read: ReadLocation): Field[] {
  const mapField: ImageField = {
    type: "image",
    name: mapName,
    label: `${label} (map)`,
    defaultSizeCm: DEFAULT_MAP_WIDTH_CM,
    hasImage: (context) => read(context) !== undefined,
    async readImage(context, widthCm) {
      const location = read(context);
      return location ? context.imageSource.drawMap([location], widthCm) : "";
    },
  };
  return [
    defineTextField(textName, `${label} (coordinates)`, (context) => formatLocation(read(context))),
    mapField,
  ];
}

function listGeopointFields(table: DatasetTable, question: DatasetQuestion): Field[] {
  const readers = (["lat", "lon", "accuracyM"] as const).map((property) => {
    const index = table.columns.findIndex(
      ({ source }) =>
        source.kind === "geopoint" && source.question === question && source.property === property,
    );
    return createCellReader(table, index, "valueCells");
  });
  return listLocationFields(
    `${question.name}:coordinates`,
    `${question.name}:map`,
    question.label,
    (context) => {
      const [lat, lon, accuracyM] = readers.map((readCell) => readCell(context));
      if (typeof lat !== "number" || typeof lon !== "number") return undefined;
      return { lat, lon, accuracyM: typeof accuracyM === "number" ? accuracyM : null };
    },
  );
}

/** The repeat's name, unless a column of the enclosing table has it. */
export function getLoopName(parentTable: DatasetTable, repeatName: string): string {
  return parentTable.columns.some(({ name }) => name === repeatName) ? `${repeatName}:rows` : repeatName;
}

function listRepeatFields(parentTable: DatasetTable, repeatName: string, table: DatasetTable): Field[] {
  const listRows = ({ rowsByTable }: FieldContext): ReportRow[] =>
    rowsByTable.get(parentTable)?.childRows.filter((row) => row.table === table) ?? [];
  return [
    defineTextField(`${repeatName}:count`, `${table.label} (number of rows)`, (context) =>
      formatCount(listRows(context).length),
    ),
    {
      type: "loop",
      name: getLoopName(parentTable, repeatName),
      label: table.label,
      fields: listTableFields(table),
      listIterations: (context) => listRows(context).map((row) => enterRow(context, row)),
    },
  ];
}

function listTableFields(table: DatasetTable): Field[] {
  return [
    ...table.columns.flatMap((column, index) => {
      const { source } = column;
      const isFirstGeopointColumn = source.kind === "geopoint" && source.property === "lat";
      const geopointFields = isFirstGeopointColumn ? listGeopointFields(table, source.question) : [];
      return [...geopointFields, ...listColumnFields(table, column, index)];
    }),
    ...[...table.childTablesByRepeatName].flatMap(([name, child]) => listRepeatFields(table, name, child)),
  ];
}

/** One short line, although it can come from a long text answer. */
export function readResponseTitle(context: FieldContext): string {
  const title = findResponseTitle(context.dataset, getResponse(context)) ?? "";
  const characters = Array.from(title.replace(/\s+/g, " "));
  return characters.slice(0, MAX_TITLE_LENGTH).join("") + (characters.length > MAX_TITLE_LENGTH ? "…" : "");
}

/** The fields of one response, with a loop for each repeat. */
export function listResponseFields(rootTable: DatasetTable): Field[] {
  const readLocation: ReadLocation = (context) => getResponse(context).geometry ?? undefined;
  return [
    defineTextField("@title", "The response's title", readResponseTitle),
    ...listLocationFields("@coordinates", "@map", "The response's location", readLocation),
    ...listTableFields(rootTable),
  ];
}
