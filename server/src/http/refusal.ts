import { z } from "zod";

const requestRefusalSchemas = [
  z.object({
    reason: z.literal("invalid_field"),
    path: z.string().describe("The first invalid value, such as `body.source.url`."),
  }),
  z.object({ reason: z.literal("count_limit"), maxCount: z.int() }),
  z.object({ reason: z.enum(["https_required", "layer_list_changed"]) }),
  z.object({
    reason: z.literal("bookmark_outside_area"),
    bookmarkName: z.string(),
    projectionName: z.string(),
  }),
] as const;

const sourceRefusalSchemas = [
  z.object({
    reason: z.enum([
      "source_private_address",
      "source_unknown_host",
      "source_timeout",
      "source_connection_failed",
      "source_certificate_invalid",
      "source_unreadable",
      "source_redirect_loop",
      "source_not_image",
      "not_wms",
      "wms_no_shared_projection",
      "not_arcgis",
      "arcgis_invalid_path",
      "arcgis_unknown_projection",
    ]),
  }),
  z.object({ reason: z.enum(["source_status", "arcgis_error"]), status: z.number() }),
  z.object({
    reason: z.literal("wms_layer_missing"),
    layerName: z.string(),
    offeredNames: z.array(z.string()),
  }),
] as const;

const featureFileRefusalSchemas = [
  z.object({ reason: z.enum(["not_geojson", "no_features", "unnamed_projection"]) }),
  z.object({
    reason: z.enum(["swapped_coordinates", "projected_coordinates"]),
    featureNumber: z.int().describe("Counted from 1."),
    position: z.array(z.number()),
  }),
  z.object({
    reason: z.literal("position_outside_area"),
    position: z.array(z.number()),
    projectionName: z.string(),
  }),
] as const;

const fileRefusalSchemas = [
  z.object({ reason: z.enum(["not_utf8", "file_encrypted", "file_damaged"]) }),
  z.object({ reason: z.literal("unpacked_size_limit"), maxMegabytes: z.int() }),
] as const;

const rowNumberSchema = z.int().describe("Counted from 1, as in a spreadsheet.");

const csvFileRefusalSchemas = [
  z.object({ reason: z.literal("not_csv") }),
  z.object({ reason: z.enum(["unclosed_quote", "last_row_truncated"]), rowNumber: rowNumberSchema }),
  z.object({ reason: z.enum(["row_limit", "cell_limit"]), maxCount: z.int() }),
] as const;

const addressFileRefusalSchemas = [
  z.object({ reason: z.enum(["header_missing", "no_addresses"]) }),
  z.object({ reason: z.literal("duplicate_column"), columnName: z.string() }),
  z.object({ reason: z.enum(["xy_columns_missing", "xy_in_degrees"]), projectionName: z.string() }),
  z.object({ reason: z.literal("address_missing"), rowNumber: rowNumberSchema }),
  z.object({ reason: z.literal("address_too_long"), rowNumber: rowNumberSchema, maxLength: z.int() }),
  z.object({
    reason: z.enum(["extra_cell", "split_position"]),
    rowNumber: rowNumberSchema,
    text: z.string(),
  }),
  z.object({
    reason: z.enum(["invalid_coordinate", "ambiguous_coordinate"]),
    rowNumber: rowNumberSchema,
    columnName: z.string(),
    text: z.string(),
  }),
  z.object({
    reason: z.literal("degrees_out_of_range"),
    rowNumber: rowNumberSchema,
    position: z.array(z.number()),
  }),
  z.object({
    reason: z.literal("address_outside_area"),
    rowNumber: rowNumberSchema,
    position: z.array(z.number()),
    projectionName: z.string(),
  }),
] as const;

const templateFileRefusalSchemas = [
  z.object({ reason: z.enum(["no_placeholders", "template_not_fillable"]) }),
  z.object({
    reason: z.literal("not_docx"),
    extension: z.string().describe("Of the type detected from the content, or `unknown`."),
  }),
] as const;

export const refusalSchema = z
  .discriminatedUnion("reason", [
    ...requestRefusalSchemas,
    ...sourceRefusalSchemas,
    ...fileRefusalSchemas,
    ...featureFileRefusalSchemas,
    ...csvFileRefusalSchemas,
    ...addressFileRefusalSchemas,
    ...templateFileRefusalSchemas,
  ])
  .meta({ id: "Refusal", description: "Tells apart the causes that share a problem code." });

export type Refusal = z.output<typeof refusalSchema>;
