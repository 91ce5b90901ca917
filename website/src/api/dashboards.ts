import { client, readReply, type Schemas } from "./client";
import type { ResponseFilter } from "./datasets";
import type { ApiQuery } from "./query-options";
import { getTimeZone } from "./time-zone";

export type ResponseTotals = Schemas["ResponseTotals"];
export type QuestionSummary = Schemas["QuestionSummary"];

/** The API's limit. */
export const MAX_SUMMARIZED_QUESTION_COUNT = 32;

// Each request scans the survey's responses, so a quick return to the window does not repeat it.
const STALE_TIME_MS = 15_000;

export function getTotalsQuery(id: string, filter: ResponseFilter): ApiQuery<ResponseTotals> {
  const options = { params: { path: { id } }, body: { filter, timeZone: getTimeZone() } };
  return {
    queryKey: ["surveys", id, "response-totals", options.body],
    queryFn: ({ signal }) => readReply(client.POST("/surveys/{id}/response-totals", { ...options, signal })),
    staleTime: STALE_TIME_MS,
  };
}

export function getSummariesQuery(
  id: string,
  filter: ResponseFilter,
  questions: { tableName: string; questionName: string }[],
): ApiQuery<QuestionSummary[]> {
  const options = { params: { path: { id } }, body: { filter, questions } };
  return {
    queryKey: ["surveys", id, "question-summaries", options.body],
    queryFn: async ({ signal }) =>
      (await readReply(client.POST("/surveys/{id}/question-summaries", { ...options, signal }))).items,
    staleTime: STALE_TIME_MS,
  };
}
