import type { operations } from "@cairnfield/api-types";
import { client, readReply, type Schemas } from "./client";
import type { DatasetQuestion, ResponseFilter } from "./datasets";
import type { ApiQuery } from "./query-options";

export type ResponseRow = Schemas["ResponseRow"];
export type RowPage = Schemas["ResponseRowPage"];
export type RowPageRequest = operations["listResponseRows"]["requestBody"]["content"]["application/json"];
type ChoiceSearch = operations["searchChoices"]["requestBody"]["content"]["application/json"];

export function getResponseCountQuery(id: string, filter: ResponseFilter): ApiQuery<number> {
  const options = { params: { path: { id } }, body: { filter } };
  return {
    queryKey: ["surveys", id, "response-count", filter],
    queryFn: async ({ signal }) =>
      (await readReply(client.POST("/surveys/{id}/response-count", { ...options, signal }))).count,
  };
}

export function getRowPageQuery(id: string, body: RowPageRequest): ApiQuery<RowPage> {
  return {
    queryKey: ["surveys", id, "response-rows", body],
    queryFn: ({ signal }) =>
      readReply(client.POST("/surveys/{id}/response-rows", { params: { path: { id } }, body, signal })),
  };
}

export function getAuthorsQuery(id: string): ApiQuery<Schemas["ResponseAuthors"]> {
  return {
    queryKey: ["surveys", id, "response-authors"],
    queryFn: () => readReply(client.GET("/surveys/{id}/response-authors", { params: { path: { id } } })),
  };
}

export function getChoiceSearchQuery(id: string, body: ChoiceSearch): ApiQuery<DatasetQuestion["choices"]> {
  const options = { params: { path: { id } }, body };
  return {
    queryKey: ["surveys", id, "choice-search", body],
    queryFn: async () => (await readReply(client.POST("/surveys/{id}/choice-search", options))).items,
  };
}
