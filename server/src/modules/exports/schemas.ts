import { z } from "zod";
import { idSchema, identifierSchema, timestampSchema } from "../../http/schemas.ts";
import { choiceFormatSchema, languageSchema, responseFilterSchema } from "../datasets/schemas.ts";
import { WGS84_WKID } from "../projections/coordinate-system.ts";
import { wkidSchema } from "../projections/schemas.ts";

const dataFormatSchema = z
  .enum(["csv", "xlsx", "shapefile", "filegdb", "geopackage", "geojson"])
  .meta({ id: "ExportFormat" });

export const dataExportRequestSchema = z
  .strictObject({
    format: dataFormatSchema,
    filter: responseFilterSchema.default({}),
    choiceFormat: choiceFormatSchema.default("values"),
    language: languageSchema,
    wkid: wkidSchema.default(WGS84_WKID).describe("The projection of a GIS format's geometry."),
    includesAttachments: z.boolean().default(false),
  })
  .meta({ id: "NewExport" });

const exportStatusSchema = z.enum(["pending", "running", "completed", "failed"]).meta({ id: "ExportStatus" });

const exportFailureSchema = z
  .enum(["interrupted", "timed_out", "out_of_memory", "disk_full", "source_deleted", "internal_error"])
  .meta({ id: "ExportFailure" });

export const exportSchema = z
  .object({
    id: idSchema,
    surveyId: idSchema,
    format: z.enum([...dataFormatSchema.options, "report"]),
    templateId: identifierSchema.nullable().describe("Null unless `format` is `report`."),
    includesAttachments: z.boolean(),
    status: exportStatusSchema,
    failure: exportFailureSchema.nullable(),
    responseCount: z.int().nullable().describe("Null until the matching responses are counted."),
    processedCount: z.int().describe("Reaches `responseCount` before the file is finished and packed."),
    notices: z.array(
      z.object({ kind: z.enum(["renamed", "shortened", "split", "changed"]), message: z.string() }),
    ),
    fileName: z.string().nullable(),
    sizeBytes: z.int().nullable(),
    createdByName: z.string(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: "Export" });

export const exportListSchema = z.object({ items: z.array(exportSchema) }).meta({ id: "ExportList" });

export const exportKindSchema = z.enum(["data", "report"]);

export type DataFormat = z.output<typeof dataFormatSchema>;
export type DataExportRequest = z.output<typeof dataExportRequestSchema>;

/** The reports module has its own route for these, which checks `templateId` first. */
export interface ReportExportRequest extends Pick<DataExportRequest, "filter" | "language"> {
  format: "report";
  templateId: string;
  timeZone: string;
}

export type ExportRequest = DataExportRequest | ReportExportRequest;
export type ExportStatus = z.output<typeof exportStatusSchema>;
export type ExportFailure = z.output<typeof exportFailureSchema>;
export type ExportKind = z.output<typeof exportKindSchema>;
export type Export = z.output<typeof exportSchema>;
