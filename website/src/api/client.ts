import type { components, paths } from "@cairnfield/api-types";
import createClient from "openapi-fetch";

export type Schemas = components["schemas"];

/** The website is served by the API's own origin, and its session is a cookie. */
export const client = createClient<paths>();

/** `status` is undefined when no reply arrived, and `problem` when the reply did not come from the API. */
export class ApiError extends Error {
  constructor(
    readonly status: number | undefined,
    readonly problem: Schemas["Problem"] | undefined,
    options?: ErrorOptions,
  ) {
    super(problem?.detail ?? `request failed with status ${status ?? "none"}`, options);
  }
}

type Reply<Body> =
  | { data: Body; error?: never; response: Response }
  | { data?: never; error: Schemas["Problem"]; response: Response };

/** Resolves to the body of a successful reply, and otherwise rejects with an `ApiError`. */
export async function readReply<Body>(request: Promise<Reply<Body>>): Promise<Body> {
  const reply = await request.catch((cause: unknown) => {
    throw new ApiError(undefined, undefined, { cause });
  });
  if (isSuccess(reply)) return reply.data;
  // A proxy's error page arrives as text.
  throw new ApiError(reply.response.status, typeof reply.error === "object" ? reply.error : undefined);
}

function isSuccess<Body>(reply: Reply<Body>): reply is Extract<Reply<Body>, { data: Body }> {
  return reply.response.ok;
}

export function hasProblemCode(error: unknown, code: Schemas["ProblemCode"]): boolean {
  return error instanceof ApiError && error.problem?.code === code;
}

/** Request options that send `file` as the multipart part `file`. */
export function buildFileBody(file: File): { body: { file: string }; bodySerializer: () => FormData } {
  const parts = new FormData();
  parts.append("file", file);
  return { body: { file: file.name }, bodySerializer: () => parts };
}
