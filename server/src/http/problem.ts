import { z } from "zod";
import { templateIssueSchema } from "../modules/reports/template-issue.ts";
import { definitionIssueSchema, validationErrorSchema } from "./engine-schemas.ts";
import { refusalSchema } from "./refusal.ts";

// A detail can quote a client's keys, which may be megabytes long.
const MAX_DETAIL_LENGTH = 2000;

export const problemCodeSchema = z
  .enum([
    "malformed_request",
    "unauthenticated",
    "invalid_credentials",
    "invalid_sso_code",
    "forbidden",
    "origin_not_allowed",
    "survey_not_shared",
    "not_found",
    "survey_deleted",
    "sso_not_configured",
    "email_taken",
    "last_admin",
    "draft_conflict",
    "response_id_taken",
    "response_already_received",
    "revision_conflict",
    "survey_version_unknown",
    "survey_version_retired",
    "survey_closed",
    "cannot_retire_latest_version",
    "export_status_conflict",
    "password_link_invalid",
    "payload_too_large",
    "unsupported_media_type",
    "range_not_satisfiable",
    "invalid_request",
    "wrong_password",
    "invalid_definition",
    "invalid_answers",
    "invalid_attachments",
    "attachment_not_declared",
    "attachment_mismatch",
    "invalid_file",
    "invalid_template",
    "report_too_large",
    "invalid_layer_source",
    "unknown_projection",
    "rate_limited",
    "too_many_exports",
    "internal_error",
    "sso_provider_unavailable",
    "layer_source_unavailable",
    "geocoder_unavailable",
    "database_unavailable",
    "storage_unavailable",
  ])
  .meta({ id: "ProblemCode" });

export type ProblemCode = z.output<typeof problemCodeSchema>;

/** Clients branch on the code, so a released code keeps its name and status. */
export const PROBLEM_CATALOGUE: Record<ProblemCode, { status: number; title: string }> = {
  malformed_request: { status: 400, title: "Malformed request" },
  unauthenticated: { status: 401, title: "Missing, expired or revoked token" },
  invalid_credentials: { status: 401, title: "Invalid credentials" },
  invalid_sso_code: { status: 401, title: "Wrong, used or expired single sign-on code" },
  forbidden: { status: 403, title: "Admin role required" },
  origin_not_allowed: { status: 403, title: "Origin is not this server's" },
  survey_not_shared: { status: 403, title: "Survey not shared with the caller" },
  not_found: { status: 404, title: "Not found" },
  survey_deleted: { status: 404, title: "Survey deleted" },
  sso_not_configured: { status: 404, title: "Single sign-on not configured" },
  email_taken: { status: 409, title: "E-mail address already registered" },
  last_admin: { status: 409, title: "No admin who can sign in would remain" },
  draft_conflict: { status: 409, title: "Draft changed since it was read" },
  response_id_taken: { status: 409, title: "Response id already in use" },
  response_already_received: { status: 409, title: "Response already received" },
  revision_conflict: { status: 409, title: "Revision conflict" },
  survey_version_unknown: { status: 409, title: "Survey version not published" },
  survey_version_retired: { status: 409, title: "Survey version retired" },
  survey_closed: { status: 409, title: "Survey closed" },
  cannot_retire_latest_version: { status: 409, title: "Publish a newer version or close the survey instead" },
  export_status_conflict: { status: 409, title: "Not possible in the export's current status" },
  password_link_invalid: { status: 410, title: "Unknown, used, replaced or expired password link" },
  payload_too_large: { status: 413, title: "Request body too large" },
  unsupported_media_type: { status: 415, title: "Unsupported media type" },
  range_not_satisfiable: { status: 416, title: "Range not satisfiable" },
  invalid_request: { status: 422, title: "Invalid request" },
  wrong_password: { status: 422, title: "Wrong current password" },
  invalid_definition: { status: 422, title: "Invalid survey definition" },
  invalid_answers: { status: 422, title: "Invalid answers" },
  invalid_attachments: { status: 422, title: "Invalid attachment declarations" },
  attachment_not_declared: { status: 422, title: "Attachment not declared" },
  attachment_mismatch: { status: 422, title: "File does not match its declaration" },
  invalid_file: { status: 422, title: "File cannot be imported" },
  invalid_template: { status: 422, title: "Invalid placeholders in a report template" },
  report_too_large: { status: 422, title: "Report or batch exceeds a limit" },
  invalid_layer_source: { status: 422, title: "Invalid layer source" },
  unknown_projection: { status: 422, title: "Unknown projection" },
  rate_limited: { status: 429, title: "Rate limit exceeded" },
  too_many_exports: { status: 429, title: "Too many exports pending or running" },
  internal_error: { status: 500, title: "Internal server error" },
  sso_provider_unavailable: { status: 502, title: "Identity provider unavailable" },
  layer_source_unavailable: { status: 502, title: "Layer source unavailable" },
  geocoder_unavailable: { status: 502, title: "Geocoder unavailable" },
  database_unavailable: { status: 503, title: "Database unavailable" },
  storage_unavailable: { status: 503, title: "Media store unavailable" },
};

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: problemCodeSchema,
    detail: z.string().describe("Technical English; clients show their own text for `code`."),
    refusal: refusalSchema.optional(),
    issues: z.array(definitionIssueSchema).optional().describe("Present with `invalid_definition`."),
    errors: z.array(validationErrorSchema).optional().describe("Present with `invalid_answers`."),
    templateIssues: z.array(templateIssueSchema).optional().describe("Present with `invalid_template`."),
  })
  .meta({ id: "Problem", description: "RFC 9457 problem details." });

type Problem = z.output<typeof problemSchema>;

interface ProblemOptions
  extends Pick<Problem, "refusal" | "issues" | "errors" | "templateIssues">, ErrorOptions {
  retryAfterSeconds?: number;
}

/** Thrown anywhere below a route to end the request with a problem from the catalogue. */
export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly options: ProblemOptions = {},
  ) {
    super(detail, options);
  }

  toProblem(): Problem {
    return {
      type: `urn:cairnfield:problem:${this.code}`,
      ...PROBLEM_CATALOGUE[this.code],
      code: this.code,
      detail: this.message.slice(0, MAX_DETAIL_LENGTH).toWellFormed(),
      refusal: this.options.refusal,
      issues: this.options.issues,
      errors: this.options.errors,
      templateIssues: this.options.templateIssues,
    };
  }

  /** workerpool sends this from a worker process. Its default serialization drops nested properties. */
  toJSON(): object {
    return { code: this.code, message: this.message, refusal: this.options.refusal };
  }
}

export function createNotFoundError(resourceName: string, id: string): ProblemError {
  return new ProblemError("not_found", `${resourceName} ${id} not found`);
}

/** Refuses a request whose field at `path` lists an id that is not among `existingIds`. */
export function assertIdsExist(path: string, requestedIds: string[], existingIds: Set<string>): void {
  const unknownId = requestedIds.find((id) => !existingIds.has(id));
  if (unknownId)
    throw new ProblemError("invalid_request", `${path}: ${unknownId} is not in the organization`);
}
