import { readCsvTable } from "../../imports/csv-reader.ts";
import { quoteCell, truncateCell, type CsvRow } from "../../imports/csv-records.ts";
import { isAmbiguousNumber, isCommaDecimal, toPointDecimal } from "../../imports/decimal-commas.ts";
import { createInvalidFileError } from "../../imports/errors.ts";
import type { GeocodeResult } from "../geocoding/schemas.ts";
import {
  isMistakenForProjected,
  isUsablePosition,
  WGS84_DEFINITION,
  type CoordinateSystem,
} from "../projections/coordinate-system.ts";
import { transformPoints } from "../projections/gdal.ts";
import { wrapLongitude, type Point } from "../projections/geometry.ts";
import { AddressColumns, HEADER_DESCRIPTION } from "./address-columns.ts";
import { buildSearchIndex, sortAddresses } from "./search-index.ts";

const MAX_LABEL_LENGTH = 300;
const BATCH_ROW_COUNT = 10_000;
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
/** The four cells that "52,73,-4,08" is split into. */
const SPLIT_POSITION_PATTERN = /^[-−]?\d+,0*[1-9]\d*,[-−]?\d+,\d+$/;

/** Each batch is a JSON array of rows, which the server's process passes to PostgreSQL unparsed. */
export interface AddressImport {
  addressCount: number;
  addressBatches: string[];
  termBatches: string[];
}

interface AddressRow {
  rowNumber: number;
  label: string;
  point: Point;
}

type AxisRoles = ["lon", "lat"] | ["x", "y"];

function selectAxisRoles(columns: AddressColumns, coordinateSystem: CoordinateSystem | undefined): AxisRoles {
  if (coordinateSystem && columns.hasColumns("x", "y")) return ["x", "y"];
  if (coordinateSystem && !coordinateSystem.isGeographic) {
    throw createInvalidFileError(
      `header: ${coordinateSystem.name} needs the columns x and y; omit wkid for lat and lon`,
      { reason: "xy_columns_missing", projectionName: coordinateSystem.name },
    );
  }
  return columns.hasColumns("lon", "lat") ? ["lon", "lat"] : ["x", "y"];
}

function parseCoordinate(cell: string, rowNumber: number, columnName: string, isProjected: boolean): number {
  const text = cell.replace("−", "-").replace(/ ?°$/, "");
  const pointText = toPointDecimal(text);
  if (!NUMBER_PATTERN.test(pointText) || !Number.isFinite(Number(pointText))) {
    throw createInvalidFileError(
      `row ${rowNumber}: ${columnName} ${quoteCell(cell)} is not a decimal number with no thousands separator`,
      { reason: "invalid_coordinate", rowNumber, columnName, text: truncateCell(cell) },
    );
  }
  if (isProjected && isCommaDecimal(text) && isAmbiguousNumber(text)) {
    throw createInvalidFileError(
      `row ${rowNumber}: ${columnName} ${quoteCell(cell)} is ambiguous; use a decimal point and no thousands separator`,
      { reason: "ambiguous_coordinate", rowNumber, columnName, text: truncateCell(cell) },
    );
  }
  return Number(pointText);
}

/** Unquoted decimal commas spill into the next columns, which nothing else notices if those were empty. */
function assertUnsplitDegrees({ rowNumber, cells }: CsvRow, startIndex: number): void {
  const positionCells = cells.slice(startIndex, startIndex + 4);
  const text = positionCells.join(",");
  if (positionCells.length < 4 || !SPLIT_POSITION_PATTERN.test(text)) return;
  throw createInvalidFileError(
    `row ${rowNumber}: position ${quoteCell(text)} is ambiguous; use decimal points, or quote decimal commas`,
    { reason: "split_position", rowNumber, text: truncateCell(text) },
  );
}

function parseRows(
  rows: CsvRow[],
  columns: AddressColumns,
  coordinateSystem?: CoordinateSystem,
): AddressRow[] {
  const [xRole, yRole] = selectAxisRoles(columns, coordinateSystem);
  const isProjected = coordinateSystem?.isGeographic === false;
  const positionIndex = Math.min(columns.getIndex(xRole), columns.getIndex(yRole));
  return rows.map(({ rowNumber, cells }) => {
    if (!isProjected) assertUnsplitDegrees({ rowNumber, cells }, positionIndex);
    const label = columns.getLabel(cells);
    if (label === "" || label.length > MAX_LABEL_LENGTH) {
      throw createInvalidFileError(
        `row ${rowNumber}: address has ${label.length} characters, expected 1 to ${MAX_LABEL_LENGTH}`,
        label === ""
          ? { reason: "address_missing", rowNumber }
          : { reason: "address_too_long", rowNumber, maxLength: MAX_LABEL_LENGTH },
      );
    }
    const x = parseCoordinate(columns.getCell(cells, xRole), rowNumber, xRole, isProjected);
    const y = parseCoordinate(columns.getCell(cells, yRole), rowNumber, yRole, isProjected);
    return { rowNumber, label, point: [x, y] };
  });
}

function readDegrees({ rowNumber, label, point: [lon, lat] }: AddressRow): GeocodeResult {
  if (Math.abs(lon) > 180 || Math.abs(lat) > 90) {
    throw createInvalidFileError(
      `row ${rowNumber}: longitude ${lon}, latitude ${lat} are outside ±180, ±90; ` +
        "check the columns' order, or pass wkid for projected coordinates",
      { reason: "degrees_out_of_range", rowNumber, position: [lon, lat] },
    );
  }
  return { label, lat, lon };
}

async function transformRows(
  rows: AddressRow[],
  coordinateSystem: CoordinateSystem,
): Promise<GeocodeResult[]> {
  const points = rows.map(({ point }) => point);
  if (isMistakenForProjected(coordinateSystem, points)) {
    throw createInvalidFileError(`x and y look like degrees, not ${coordinateSystem.name}; omit wkid`, {
      reason: "xy_in_degrees",
      projectionName: coordinateSystem.name,
    });
  }
  const positions = await transformPoints(points, coordinateSystem.definition, WGS84_DEFINITION);
  return rows.map(({ rowNumber, label, point: [x, y] }, index) => {
    const position = positions[index];
    if (!position || !isUsablePosition(coordinateSystem, position)) {
      throw createInvalidFileError(
        `row ${rowNumber}: x ${x}, y ${y} is outside the area of ${coordinateSystem.name}`,
        {
          reason: "address_outside_area",
          rowNumber,
          position: [x, y],
          projectionName: coordinateSystem.name,
        },
      );
    }
    return { label, lat: position[1], lon: wrapLongitude(position[0]) };
  });
}

function serializeBatches(rows: object[]): string[] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROW_COUNT) }, (_, index) =>
    JSON.stringify(rows.slice(index * BATCH_ROW_COUNT, (index + 1) * BATCH_ROW_COUNT)),
  );
}

/** Reads and indexes an address CSV file. Without `coordinateSystem`, its coordinates are WGS 84. */
export async function parseAddressFile(
  content: Uint8Array,
  coordinateSystem: CoordinateSystem | undefined,
): Promise<AddressImport> {
  const table = readCsvTable(content, {
    matchesRow: (cells) => new AddressColumns(cells).isComplete(),
    description: HEADER_DESCRIPTION,
  });
  if (table.rows.length === 0) {
    throw createInvalidFileError("file has a header row but no addresses", { reason: "no_addresses" });
  }
  const columns = new AddressColumns(table.columnNames);
  columns.assertNoDuplicates();

  const rows = parseRows(table.rows, columns, coordinateSystem);
  const addresses = sortAddresses(
    coordinateSystem ? await transformRows(rows, coordinateSystem) : rows.map(readDegrees),
  );
  const terms = buildSearchIndex(addresses).map(({ term, ordinals }) => ({
    term,
    ordinals: Buffer.from(ordinals).toString("base64"),
  }));
  return {
    addressCount: addresses.length,
    addressBatches: serializeBatches(addresses.map((address, ordinal) => ({ ...address, ordinal }))),
    termBatches: serializeBatches(terms),
  };
}
