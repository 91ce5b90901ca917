import type { components } from "@cairnfield/api-types";
import { surveyDefinitionSchema } from "@cairnfield/form-engine";
import { z } from "zod";
import type { ApiClient, PortalConnection } from "./client";
import { surveyMapSchema } from "./web-maps";

type SurveySummaryReply = Pick<
  components["schemas"]["SurveySummary"],
  "id" | "title" | "version" | "access" | "allowEdit" | "isClosed"
>;
type SurveyReply = Pick<components["schemas"]["Survey"], "version" | "definition">;

// A definition with long choice lists is several megabytes.
const DEFINITION_TIMEOUT_MS = 300_000;

const surveySummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  version: z.number().nullable(),
  access: z.enum(["org", "public"]),
  allowEdit: z.boolean(),
  // A self-hosted server can be older than the app.
  isClosed: z.boolean().default(false),
});

const publishedSurveySchema = z.object({
  version: z.number(),
  definition: surveyDefinitionSchema,
  // An older server sends none, and a map that the app cannot read must not prevent the download.
  webMap: surveyMapSchema.optional().catch(undefined),
}) satisfies z.ZodType<SurveyReply>;

const publicSurveySchema = publishedSurveySchema.extend({
  id: z.string(),
  title: z.string(),
  orgName: z.string(),
}) satisfies z.ZodType<Omit<components["schemas"]["PublicSurvey"], "publicCode" | "webMap">>;

export async function fetchSurveys(
  client: ApiClient,
  connection: PortalConnection,
): Promise<SurveySummaryReply[]> {
  const replySchema = z.object({ items: z.array(surveySummarySchema) });
  const { items } = await client.sendRequest(connection, { method: "GET", path: "/surveys", replySchema });
  return items;
}

/** Fetches the latest version when `version` is undefined. */
export function fetchSurveyVersion(
  client: ApiClient,
  connection: PortalConnection,
  surveyId: string,
  version: number | undefined,
): Promise<z.infer<typeof publishedSurveySchema>> {
  const surveyPath = `/surveys/${encodeURIComponent(surveyId)}`;
  return client.sendRequest(connection, {
    method: "GET",
    path: version === undefined ? surveyPath : `${surveyPath}/versions/${version}`,
    replySchema: publishedSurveySchema,
    timeoutMs: DEFINITION_TIMEOUT_MS,
  });
}

export function fetchPublicSurvey(
  client: ApiClient,
  baseUrl: string,
  code: string,
  timeoutMs = DEFINITION_TIMEOUT_MS,
): Promise<z.infer<typeof publicSurveySchema>> {
  const path = `/public/${encodeURIComponent(code)}`;
  return client.sendRequest({ baseUrl }, { method: "GET", path, replySchema: publicSurveySchema, timeoutMs });
}
