import type { ResponseCount, ResponseStatus } from "@/lib/db/repositories/response-repository";

/** The statuses that have their own list. A response in `sending` is listed under `outbox`. */
export type ListedStatus = Exclude<ResponseStatus, "sending">;
export type CountsByStatus = Record<ListedStatus, number>;

export const LISTED_STATUSES: ListedStatus[] = ["draft", "outbox", "sent", "failed"];

export function getListedStatus(status: ResponseStatus): ListedStatus {
  return status === "sending" ? "outbox" : status;
}

export function getStoredStatuses(listedStatus: ListedStatus): ResponseStatus[] {
  return listedStatus === "outbox" ? ["outbox", "sending"] : [listedStatus];
}

/** Sums the counts of one survey, or of all surveys when `surveyId` is undefined. */
export function sumResponseCounts(counts: ResponseCount[], surveyId?: string): CountsByStatus {
  const totals = { draft: 0, outbox: 0, sent: 0, failed: 0 };
  for (const count of counts) {
    if (surveyId === undefined || count.surveyId === surveyId)
      totals[getListedStatus(count.status)] += count.responseCount;
  }
  return totals;
}

/** Submitted and not yet sent. */
export function countQueuedResponses(counts: CountsByStatus): number {
  return counts.outbox + counts.failed;
}

export function countUnsentResponses(counts: CountsByStatus): number {
  return counts.draft + countQueuedResponses(counts);
}
