import type { Operation } from "./operations.ts";
import type { Input } from "./valid-input.ts";

const ENCODED_LONE_SURROGATE = "%ED%A0%80";

export interface EncodedRequest {
  path: string;
  query: string;
  headers: Record<string, string>;
  body?: Buffer;
}

function toText(value: unknown): string {
  return typeof value === "string" ? value : JSON.stringify(value ?? null);
}

/** A lone surrogate has no UTF-8 form, so it becomes invalid percent-encoding. */
function encodeUrlValue(value: unknown): string {
  const text = toText(value);
  return text.isWellFormed() ? encodeURIComponent(text) : ENCODED_LONE_SURROGATE;
}

/** An array repeats its key, and undefined omits it. */
function listEntries(fields: unknown): [string, unknown][] {
  return Object.entries(fields ?? {}).flatMap(([name, value]) =>
    (value === undefined ? [] : [value].flat()).map((item): [string, unknown] => [name, item]),
  );
}

async function encodeMultipartBody(fields: unknown): Promise<Pick<EncodedRequest, "headers" | "body">> {
  const form = new FormData();
  for (const [name, value] of listEntries(fields))
    form.append(name, value instanceof File ? value : toText(value));
  const encodedForm = new Response(form);
  return {
    headers: Object.fromEntries(encodedForm.headers),
    body: Buffer.from(await encodedForm.arrayBuffer()),
  };
}

export async function encodeRequest(operation: Operation, input: Input): Promise<EncodedRequest> {
  // An empty segment would select another route.
  const path = operation.path.replaceAll(
    /\{(\w+)\}/g,
    (_, name) => encodeUrlValue(input.params[name]) || "%20",
  );
  const query = listEntries(input.query)
    .map(([name, value]) => `${name}=${encodeUrlValue(value)}`)
    .join("&");
  if (input.body === undefined) return { path, query, headers: {} };
  if (operation.isMultipart) return { path, query, ...(await encodeMultipartBody(input.body)) };
  const body = Buffer.from(JSON.stringify(input.body));
  return { path, query, headers: { "content-type": "application/json" }, body };
}
