import { hasProblemCode, type RequestFailure } from "@/lib/api/request-failure";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";

/** A retry can succeed only for `other`. */
export type FailureCategory =
  "versionRetired" | "revisionConflict" | "alreadyReceived" | "idUnusable" | "other";

export function classifyFailure({ failure, remoteId }: ResponseSummary): FailureCategory {
  if (hasProblemCode(failure, "survey_version_retired")) return "versionRetired";
  if (hasProblemCode(failure, "revision_conflict")) return "revisionConflict";
  if (hasProblemCode(failure, "response_already_received")) return "alreadyReceived";
  const isOriginalMissing = remoteId !== null && hasProblemCode(failure, "not_found");
  return isOriginalMissing || hasProblemCode(failure, "response_id_taken") ? "idUnusable" : "other";
}

/** Whether the server refused a change because an admin has deleted the response or its survey. */
export function isDeletedOnServer(failure: RequestFailure | null): boolean {
  return (
    hasProblemCode(failure, "response_id_taken") ||
    hasProblemCode(failure, "not_found") ||
    hasProblemCode(failure, "survey_deleted")
  );
}
