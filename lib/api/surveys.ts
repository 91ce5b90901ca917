import type { components } from "@cairnfield/api-types";
import { surveyDefinitionSchema } from "@cairnfield/form-engine";
import { z } from "zod";
import type { ApiClient, PortalConnection } from "./client";

type SurveySummaryReply = Pick<components["schemas"]["SurveySummary"], "id" | "title" | "version" | "access">;
type SurveyReply = Pick<components["schemas"]["Survey"], "version" | "definition">;

// A definition with long choice lists is several megabytes.
const DEFINITION_TIMEOUT_MS = 300_000;

const surveySummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  version: z.number().nullable(),
  access: z.enum(["org", "public"]),
});

const publishedSurveySchema = z.object({
  version: z.number(),
  definition: surveyDefinitionSchema,
}) satisfies z.ZodType<SurveyReply>;

export async function fetchSurveys(
  client: ApiClient,
  connection: PortalConnection,
): Promise<SurveySummaryReply[]> {
  const replySchema = z.object({ items: z.array(surveySummarySchema) });
  const { items } = await client.sendRequest(connection, { method: "GET", path: "/surveys", replySchema });
  return items;
}

export function fetchPublishedSurvey(
  client: ApiClient,
  connection: PortalConnection,
  surveyId: string,
): Promise<z.infer<typeof publishedSurveySchema>> {
  return client.sendRequest(connection, {
    method: "GET",
    path: `/surveys/${encodeURIComponent(surveyId)}`,
    replySchema: publishedSurveySchema,
    timeoutMs: DEFINITION_TIMEOUT_MS,
  });
}
