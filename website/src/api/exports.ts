import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

const PROGRESS_INTERVAL_MS = 1000;

export type Export = Schemas["Export"];
export type ExportFormat = Schemas["ExportFormat"];
export type NewExport = Schemas["NewExport"];
export type ExportKind = "data" | "report";

export function isExportActive({ status }: Export): boolean {
  return status === "pending" || status === "running";
}

/** Polls while one of the exports is queued or running. */
export function getExportListQuery(surveyId: string, kind: ExportKind): ApiQuery<Export[]> {
  const params = { path: { id: surveyId }, query: { kind } };
  return {
    queryKey: ["exports", { surveyId, kind }],
    queryFn: async () => (await readReply(client.GET("/surveys/{id}/exports", { params }))).items,
    refetchInterval: ({ state }) => state.data?.some(isExportActive) === true && PROGRESS_INTERVAL_MS,
  };
}

/** Polls, also in a hidden tab, for as long as it is observed. */
export function getExportQuery(id: string): ApiQuery<Export> {
  return {
    queryKey: ["exports", id],
    queryFn: () => readReply(client.GET("/exports/{id}", { params: { path: { id } } })),
    refetchInterval: PROGRESS_INTERVAL_MS,
    refetchIntervalInBackground: true,
    meta: { isBackground: true },
  };
}

export function getExportFileUrl(id: string): string {
  return `/exports/${id}/file`;
}

export function createExport(surveyId: string, body: NewExport): Promise<Export> {
  return readReply(client.POST("/surveys/{id}/exports", { params: { path: { id: surveyId } }, body }));
}

export function retryExport(id: string): Promise<Export> {
  return readReply(client.POST("/exports/{id}/retry", { params: { path: { id } } }));
}

export async function deleteExport(id: string): Promise<void> {
  await readReply(client.DELETE("/exports/{id}", { params: { path: { id } } }));
}
