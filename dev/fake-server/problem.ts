import { z } from "zod";
import type { FakeReply, Schemas } from "./messages";

const STATUS_BY_CODE = {
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_sso_code: 401,
  survey_not_shared: 403,
  not_found: 404,
  sso_not_configured: 404,
  response_id_taken: 409,
  response_already_received: 409,
  revision_conflict: 409,
  survey_closed: 409,
  survey_version_retired: 409,
  survey_version_unknown: 409,
  invalid_request: 422,
  invalid_answers: 422,
  invalid_attachments: 422,
  attachment_not_declared: 422,
  attachment_mismatch: 422,
  internal_error: 500,
} satisfies Partial<Record<Schemas["ProblemCode"], number>>;

/** Thrown below a route to refuse the request. */
export class FakeProblem extends Error {
  constructor(
    private readonly code: keyof typeof STATUS_BY_CODE,
    detail: string,
    private readonly errors?: Schemas["ValidationError"][],
  ) {
    super(detail);
  }

  toReply(): FakeReply<Schemas["Problem"]> {
    const { code, message: detail, errors } = this;
    const status = STATUS_BY_CODE[code];
    return {
      status,
      headers: { "content-type": "application/problem+json" },
      body: { type: `urn:cairnfield:problem:${code}`, title: code, status, code, detail, errors },
    };
  }
}

export function parseRequestPart<Value>(schema: z.ZodType<Value>, part: unknown): Value {
  const result = schema.safeParse(part);
  if (!result.success) throw new FakeProblem("invalid_request", z.prettifyError(result.error));
  return result.data;
}
