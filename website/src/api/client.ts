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

/** Also true for an id in the address that is not a UUID, which is refused as an invalid path parameter. */
export function isNotFoundError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const refusal = error.problem?.refusal;
  return error.status === 404 || (refusal?.reason === "invalid_field" && refusal.path.startsWith("params."));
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

/** Request options that send each of `files` as a multipart part named `file`. */
export function buildFileListBody(files: File[]): {
  body: { file: string[] };
  bodySerializer: () => FormData;
} {
  const parts = new FormData();
  for (const file of files) parts.append("file", file);
  return { body: { file: files.map(({ name }) => name) }, bodySerializer: () => parts };
}

/** RFC 6266: the UTF-8 form is present only for a name that is not Latin-1. */
function readFileName({ headers }: Response): string | undefined {
  const disposition = headers.get("Content-Disposition") ?? "";
  const encodedName = /filename\*=UTF-8''([^;]+)/.exec(disposition)?.[1];
  return encodedName ? decodeURIComponent(encodedName) : /filename="(.+)"/.exec(disposition)?.[1];
}

/** A download is fetched, and not linked to, so that the page can show the wait and a refusal. */
export async function readFileReply(request: Promise<Reply<Blob>>, fallbackName: string): Promise<File> {
  const content = await readReply(request);
  return new File([content], readFileName((await request).response) ?? fallbackName, { type: content.type });
}
