import { buildFileBody, client, readReply, type Schemas } from "./client";

export type ParsedTable = Schemas["ParsedTable"];

export function parseTable(file: File): Promise<ParsedTable> {
  return readReply(client.POST("/tables/parse", buildFileBody(file)));
}
