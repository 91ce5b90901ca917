import type { PublishedQuestion, SurveyDefinition } from "@cairnfield/form-engine";
import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export type VersionSummary = Schemas["SurveyVersionSummary"];

export function getVersionListQuery(id: string): ApiQuery<VersionSummary[]> {
  return {
    queryKey: ["surveys", id, "versions"],
    queryFn: async () =>
      (await readReply(client.GET("/surveys/{id}/versions", { params: { path: { id } } }))).items,
  };
}

/** A published definition never changes, so it is fetched once. */
export function getVersionDefinitionQuery(id: string, version: number): ApiQuery<SurveyDefinition> {
  const params = { path: { id, version } };
  return {
    queryKey: ["surveys", id, "versions", version],
    queryFn: async () =>
      (await readReply(client.GET("/surveys/{id}/versions/{version}", { params }))).definition,
    staleTime: "static",
  };
}

/** Changes only when `latestVersion` does. */
export function getPublishedQuestionsQuery(
  id: string,
  latestVersion: number | null,
): ApiQuery<PublishedQuestion[]> {
  const params = { path: { id } };
  return {
    queryKey: ["surveys", id, "published-questions", latestVersion],
    queryFn: async () => (await readReply(client.GET("/surveys/{id}/published-questions", { params }))).items,
    staleTime: "static",
  };
}

/** Rejects with `draft_conflict` when the draft is no longer at `draftRevision`. */
export async function publishDraft(id: string, draftRevision: number): Promise<number> {
  const params = { path: { id }, query: { draftRevision } };
  return (await readReply(client.POST("/surveys/{id}/versions", { params }))).version;
}

export async function setVersionRetired(id: string, version: number, isRetired: boolean): Promise<void> {
  const params = { path: { id, version } };
  await readReply(client.PATCH("/surveys/{id}/versions/{version}", { params, body: { isRetired } }));
}
