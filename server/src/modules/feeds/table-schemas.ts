// Without a schema, a client infers each property's type from the first page's values.

import escapeHtml from "escape-html";
import type { ColumnType, DatasetTable } from "../datasets/dataset.ts";
import { GEOMETRY_NAME, listPropertyColumns } from "./property-columns.ts";
import type { JsonObject } from "./ogc-schemas.ts";

const JSON_SCHEMA_TYPES: Record<ColumnType, JsonObject> = {
  text: { type: "string" },
  integer: { type: "integer" },
  decimal: { type: "number" },
  date: { type: "string", format: "date" },
  // The format "time" requires seconds and an offset.
  time: { type: "string" },
  datetime: { type: "string", format: "date-time" },
};

const XML_SCHEMA_TYPES: Record<ColumnType, string> = {
  text: "xs:string",
  integer: "xs:long",
  decimal: "xs:double",
  date: "xs:date",
  time: "xs:time",
  datetime: "xs:dateTime",
};

/** The schema of OGC API Features Part 5, which QGIS reads. */
export function buildJsonSchema(table: DatasetTable, schemaUrl: string): JsonObject {
  const properties = listPropertyColumns(table).map(({ name, label, type }, index): [string, JsonObject] => [
    name,
    { title: label, ...JSON_SCHEMA_TYPES[type], "x-ogc-propertySeq": index + 1 },
  ]);
  return {
    $schema: "https://json-schema.org/draft/2020-12/schema",
    $id: schemaUrl,
    title: table.label,
    type: "object",
    properties: {
      ...Object.fromEntries(properties),
      [GEOMETRY_NAME]: { format: "geometry-point", "x-ogc-role": "primary-geometry" },
    },
  };
}

/** A GML application schema, for GDAL: from a JSON Schema it takes no geometry type, and 32-bit integers. */
export function buildXmlSchema(table: DatasetTable): string {
  const elements = listPropertyColumns(table).map(
    ({ name, type }) =>
      `<xs:element name="${escapeHtml(name)}" type="${XML_SCHEMA_TYPES[type]}" minOccurs="0"/>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<xs:schema xmlns:xs="http://www.w3.org/2001/XMLSchema" xmlns:gml="http://www.opengis.net/gml/3.2"
  targetNamespace="urn:cairnfield:feed" elementFormDefault="qualified">
<xs:import namespace="http://www.opengis.net/gml/3.2" schemaLocation="https://schemas.opengis.net/gml/3.2.1/gml.xsd"/>
<xs:element name="${escapeHtml(table.name)}" substitutionGroup="gml:AbstractFeature">
<xs:complexType><xs:complexContent><xs:extension base="gml:AbstractFeatureType"><xs:sequence>
<xs:element name="${GEOMETRY_NAME}" type="gml:PointPropertyType" minOccurs="0"/>
${elements.join("\n")}
</xs:sequence></xs:extension></xs:complexContent></xs:complexType>
</xs:element>
</xs:schema>
`;
}
