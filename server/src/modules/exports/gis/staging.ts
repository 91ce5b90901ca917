// GDAL's input: the least GeoPackage that it reads field types, aliases and domains from.

import Database from "libsql";
import type { Point } from "../../projections/geometry.ts";
import type { Field, FieldType, Layer } from "./layers.ts";
import { convertToSingleLine } from "./text.ts";

// No field's name has a space.
const ID_COLUMN_NAME = "staged id";
const GEOMETRY_COLUMN_NAME = "staged geometry";

const SQL_TYPES: Record<FieldType, string> = {
  text: "TEXT",
  int32: "MEDIUMINT",
  int64: "INTEGER",
  real: "REAL",
  date: "DATE",
  datetime: "DATETIME",
};

/** "GP", version 0, little-endian with no envelope, SRS 0; then little-endian WKB of type Point. */
const POINT_HEADER = Buffer.from("4750000100000000" + "0101000000", "hex");

const METADATA_SQL = `
  pragma application_id = 0x47504B47;
  pragma user_version = 10200;
  pragma journal_mode = off;
  pragma synchronous = off;
  create table gpkg_spatial_ref_sys (
    srs_name, srs_id integer primary key, organization, organization_coordsys_id, definition, description);
  insert into gpkg_spatial_ref_sys values ('Undefined geographic SRS', 0, 'NONE', 0, 'undefined', null);
  create table gpkg_contents (
    table_name, data_type, identifier, description, last_change, min_x, min_y, max_x, max_y, srs_id);
  create table gpkg_geometry_columns (table_name, column_name, geometry_type_name, srs_id, z, m);
  create table gpkg_data_columns (table_name, column_name, name, title, description, mime_type, constraint_name);
  create table gpkg_data_column_constraints (
    constraint_name, constraint_type, value, min, min_is_inclusive, max, max_is_inclusive, description);
`;

function encodePoint([x, y]: Point): Buffer {
  const blob = Buffer.allocUnsafe(POINT_HEADER.length + 2 * Float64Array.BYTES_PER_ELEMENT);
  const xOffset = POINT_HEADER.copy(blob);
  const yOffset = blob.writeDoubleLE(x, xOffset);
  blob.writeDoubleLE(y, yOffset);
  return blob;
}

function quoteName(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

function declareField({ name, type, width }: Field): string {
  return `${quoteName(name)} ${SQL_TYPES[type]}${type === "text" && width ? `(${width})` : ""}`;
}

function createTable(database: Database.Database, { name, fields, spool }: Layer): void {
  const columns = [`${quoteName(ID_COLUMN_NAME)} INTEGER PRIMARY KEY`, ...fields.map(declareField)];
  if (spool.hasGeometry) {
    columns.push(`${quoteName(GEOMETRY_COLUMN_NAME)} POINT`);
    database
      .prepare("insert into gpkg_geometry_columns values (?, ?, 'POINT', 0, 0, 0)")
      .run([name, GEOMETRY_COLUMN_NAME]);
  }
  database.exec(`create table ${quoteName(name)} (${columns.join(", ")})`);
  database
    .prepare("insert into gpkg_contents (table_name, data_type, srs_id) values (?, ?, 0)")
    .run([name, spool.hasGeometry ? "features" : "attributes"]);

  const insertAlias = database.prepare(
    "insert into gpkg_data_columns (table_name, column_name, name, constraint_name) values (?, ?, ?, ?)",
  );
  for (const field of fields) {
    if (field.alias) insertAlias.run([name, field.name, field.alias, field.domain?.name ?? null]);
  }
}

function insertDomains(database: Database.Database, layers: Layer[]): void {
  const insertChoice = database.prepare(
    "insert into gpkg_data_column_constraints (constraint_name, constraint_type, value, description) " +
      "values (?, 'enum', ?, ?)",
  );
  const domains = new Set(layers.flatMap(({ fields }) => fields.flatMap(({ domain }) => domain ?? [])));
  for (const { name, choices } of domains) {
    for (const { value, label } of choices) insertChoice.run([name, value, convertToSingleLine(label)]);
  }
}

async function insertRows(
  database: Database.Database,
  { name, fields, spool, rowRange }: Layer,
): Promise<void> {
  const placeholders = Array<string>(fields.length + Number(spool.hasGeometry)).fill("?");
  const insertRow = database.prepare(`insert into ${quoteName(name)} values (null, ${placeholders.join()})`);
  for await (const rows of spool.readBatches(rowRange)) {
    for (const { cells, point } of rows) {
      const values: unknown[] = fields.map(({ cellIndex, convertCell }) => {
        const cell = cells[cellIndex] ?? null;
        return cell !== null && convertCell ? convertCell(cell) : cell;
      });
      if (spool.hasGeometry) values.push(point && encodePoint(point));
      insertRow.run(values);
    }
  }
}

/** The points have no SRS: the conversion assigns it. */
export async function writeStagingFile(path: string, layers: Layer[]): Promise<void> {
  const database = new Database(path);
  try {
    database.exec(METADATA_SQL);
    database.exec("begin");
    insertDomains(database, layers);
    for (const layer of layers) {
      createTable(database, layer);
      await insertRows(database, layer);
    }
    database.exec("commit");
  } finally {
    database.close();
  }
}
