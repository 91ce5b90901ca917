import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";
import { getTimeZone } from "./time-zone";

export type SurveyOverview = Schemas["SurveyOverview"];
export type LatestResponse = Schemas["LatestResponse"];
export type SurveyAlerts = Schemas["SurveyAlerts"];
export type IncompleteTranslation = Schemas["IncompleteTranslation"];

/** Includes the deleted surveys that can still be restored. */
export const surveyListQuery: ApiQuery<SurveyOverview[]> = {
  queryKey: ["survey-overviews"],
  queryFn: async () =>
    (await readReply(client.GET("/survey-overviews", { params: { query: { timeZone: getTimeZone() } } })))
      .items,
};

export const latestResponsesQuery: ApiQuery<LatestResponse[]> = {
  queryKey: ["latest-responses"],
  queryFn: async () => (await readReply(client.GET("/latest-responses"))).items,
};

export const surveyAlertsQuery: ApiQuery<SurveyAlerts> = {
  queryKey: ["survey-alerts"],
  queryFn: () => readReply(client.GET("/survey-alerts")),
};

export function getSurveyQuery(id: string): ApiQuery<SurveyOverview> {
  const params = { path: { id }, query: { timeZone: getTimeZone() } };
  return {
    queryKey: ["survey-overviews", id],
    queryFn: () => readReply(client.GET("/survey-overviews/{id}", { params })),
  };
}

export function getSharingQuery(id: string): ApiQuery<Schemas["Sharing"]> {
  return {
    queryKey: ["surveys", id, "sharing"],
    queryFn: () => readReply(client.GET("/surveys/{id}/sharing", { params: { path: { id } } })),
  };
}

/** The map as phones get it, with the operator's base layer. */
export function getSurveyMapQuery(id: string): ApiQuery<Schemas["SurveyMap"]> {
  return {
    queryKey: ["surveys", id, "web-map"],
    queryFn: () => readReply(client.GET("/surveys/{id}/web-map", { params: { path: { id } } })),
  };
}

export function createSurvey(creation: Schemas["SurveyCreation"]): Promise<{ id: string }> {
  return readReply(client.POST("/surveys", { body: creation }));
}

export async function updateSurvey(id: string, update: Schemas["SurveyUpdate"]): Promise<void> {
  await readReply(client.PATCH("/surveys/{id}", { params: { path: { id } }, body: update }));
}

export function duplicateSurvey(id: string, copy: Schemas["SurveyCopy"]): Promise<{ id: string }> {
  return readReply(client.POST("/surveys/{id}/duplicate", { params: { path: { id } }, body: copy }));
}

export async function deleteSurvey(id: string): Promise<void> {
  await readReply(client.DELETE("/surveys/{id}", { params: { path: { id } } }));
}

export async function restoreSurvey(id: string): Promise<void> {
  await readReply(client.POST("/surveys/{id}/restore", { params: { path: { id } } }));
}

export async function resetPublicCode(id: string): Promise<void> {
  await readReply(client.POST("/surveys/{id}/public-code", { params: { path: { id } } }));
}
