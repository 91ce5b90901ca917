import { buildFileListBody, client, readFileReply, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export type XlsformConversion = Schemas["XlsformConversion"];
export type XlsformIssue = Schemas["XlsformIssue"];

/** A `File` cannot be part of a query key, so `id` stands for its content. */
export interface ChosenFile {
  id: string;
  file: File;
}

/** The conversion stores nothing and depends only on `files`, so it is requested once for each set. */
export function getConversionQuery(files: ChosenFile[]): ApiQuery<XlsformConversion> {
  return {
    queryKey: ["xlsform-conversion", files.map(({ id }) => id)],
    queryFn: () =>
      readReply(client.POST("/xlsforms/convert", buildFileListBody(files.map(({ file }) => file)))),
    staleTime: "static",
    gcTime: 0,
    retry: false,
    structuralSharing: false,
  };
}

/** Without `version`, the workbook holds the draft. */
export function fetchXlsform(id: string, version?: number): Promise<File> {
  const params = { path: { id }, query: { version } };
  return readFileReply(client.GET("/surveys/{id}/xlsform", { params, parseAs: "blob" }), "Survey.xlsx");
}
