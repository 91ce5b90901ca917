import type { Schemas } from "~/api/client";
import type { TextsByProblemCode } from "~/api/error-text";
import type { Export } from "~/api/exports";
import { formatNumber } from "~/text/quantities";

export const EXPORT_ERROR_TEXTS: TextsByProblemCode = {
  too_many_exports: "Your organization has too many exports waiting. Try again when one has finished.",
  unknown_projection: "That projection is not supported. Choose another.",
};

const FAILURE_TEXTS: Record<Schemas["ExportFailure"], string> = {
  interrupted: "The server was interrupted before the file was ready.",
  timed_out: "It took too long. Filter the responses and export them in parts.",
  out_of_memory: "It was too large for the server’s memory. Filter the responses and export them in parts.",
  disk_full: "The server’s disk is full. Delete old exports, or tell whoever runs the server.",
  source_deleted: "What it was made from has been deleted.",
  internal_error: "The server could not write the file. Your responses are safe.",
};

export function describeFailure({ failure }: Export): string {
  return FAILURE_TEXTS[failure ?? "internal_error"];
}

/** For an export that is queued or running. `percent` is 100 while its file is being finished. */
export function describeProgress({ status, responseCount, processedCount }: Export): {
  text: string;
  percent: number;
} {
  if (status === "pending") return { text: "Waiting to start…", percent: 0 };
  if (responseCount === null) return { text: "Finding the responses…", percent: 0 };
  if (processedCount >= responseCount) return { text: "Finishing the file…", percent: 100 };
  return {
    text: `${formatNumber(processedCount)} of ${formatNumber(responseCount)} responses`,
    percent: Math.floor((processedCount / responseCount) * 100),
  };
}
