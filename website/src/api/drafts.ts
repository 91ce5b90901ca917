import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

export const POLL_INTERVAL_MS = 15_000;
/** Saves run one at a time, so a request that hangs would block all later ones. */
const REQUEST_TIMEOUT_MS = 120_000;

export function getDraft(id: string): Promise<Schemas["SurveyDraft"]> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  return readReply(client.GET("/surveys/{id}/draft", { params: { path: { id } }, signal }));
}

/** Polls for other admins' changes. It is not kept between visits, because autosave does not update it. */
export function getDraftQuery(id: string): ApiQuery<Schemas["SurveyDraft"]> {
  return {
    queryKey: ["surveys", id, "editable-draft"],
    queryFn: () => getDraft(id),
    gcTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    structuralSharing: false,
  };
}

/** Resolves to the new revision. Rejects with `draft_conflict` when `baseRevision` is not the latest. */
export async function putDraft(
  id: string,
  definition: Schemas["SurveyDefinition"],
  baseRevision: number,
): Promise<number> {
  const request = client.PUT("/surveys/{id}/draft", {
    params: { path: { id }, query: { return: "minimal" } },
    body: { definition, baseRevision },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return (await readReply(request)).revision;
}
