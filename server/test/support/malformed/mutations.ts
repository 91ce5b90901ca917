import { hash, randomUUID } from "node:crypto";
import { inspect } from "node:util";
import { gzipSync } from "node:zlib";
import { encodeRequest, type EncodedRequest } from "./encoding.ts";
import type { Operation } from "./operations.ts";
import type { PickItem } from "./random.ts";
import type { Input } from "./valid-input.ts";

type FieldPath = string[];

export interface MutatedRequest {
  description: string;
  request: EncodedRequest;
}

// None is a URL, so that no mutation directs the server to a host other than a mock's.
const WRONG_TYPES = [undefined, null, true, 7, "oak", [], [null], [[]], ["oak", "elm"], {}, { a: {} }];
const NUMBERS = [
  0,
  -1,
  0.5,
  5e-324,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  1e308,
  -1e308,
];
const DATES = [
  "2026-02-30",
  "0000-01-01",
  "2026-02-30T12:00:00Z",
  "2026-03-02T23:59:60Z",
  "0000-01-01T00:00:00Z",
  "0001-01-01T00:00:00+23:59",
  "9999-12-31T23:59:59-23:59",
  "2026-03-02T12:00:00+23:59",
];
const TEXTS = [
  "",
  " ",
  "\0",
  "\ud800",
  "🌳\u202e\r\n",
  "%_\\'\"{(*&:!",
  "__proto__",
  "constructor",
  "NaN",
  "1e999",
  "é".repeat(200),
  // Incompressible, so that it exceeds the size of an index entry.
  Array.from({ length: 80 }, (_, index) => hash("sha256", String(index))).join(""),
  "00000000-0000-0000-0000-000000000000",
];
const SUFFIXES = ["\0", "\udc00", " ", "%", "é", "a".repeat(3_000)];
const KEYS = ["", "\0", "__proto__", "constructor", "unknown"];

async function listFileReplacements(file: File): Promise<unknown[]> {
  const content = Buffer.from(await file.arrayBuffer());
  const middleIndex = Math.floor(content.length / 2);
  const contents = [
    Buffer.alloc(0),
    content.subarray(0, middleIndex),
    Buffer.from(content).fill(0, middleIndex, middleIndex + 1),
    Buffer.from(content).fill(0xff, middleIndex),
    Buffer.from("null"),
  ];
  return [
    [file, file],
    ...contents.map((bytes) => new File([bytes], file.name)),
    ...TEXTS.map((name) => new File([content], name)),
  ];
}

/** Replacements of the value's own type, which are the likeliest to pass validation. */
async function listSameTypeReplacements(value: unknown): Promise<unknown[]> {
  if (value instanceof File) return listFileReplacements(value);
  if (Array.isArray(value)) return [[], [...value, ...value], Array(300).fill(value[0])];
  if (typeof value === "number") return NUMBERS;
  if (typeof value === "boolean") return [!value];
  if (typeof value === "object") return KEYS.map((key) => ({ ...value, [key]: "oak" }));
  const text = typeof value === "string" ? value : "";
  if (/^\d{4}-\d\d-/.test(text)) return DATES;
  return [...TEXTS, ...SUFFIXES.map((suffix) => text + suffix), text.toUpperCase(), randomUUID(), DATES[0]];
}

function listFields(value: unknown, path: FieldPath): { path: FieldPath; value: unknown }[] {
  const children = typeof value === "object" && value !== null ? Object.entries(value) : [];
  return [{ path, value }, ...children.flatMap(([key, child]) => listFields(child, [...path, key]))];
}

export function listInputFields(input: Input): { path: FieldPath; value: unknown }[] {
  // `params` and `query` are not values of their own.
  return listFields(input, []).filter(({ path }) => path.length > 1 || path[0] === "body");
}

function replaceField<Value>(container: Value, [key, ...childPath]: FieldPath, replacement: unknown): Value {
  const child = childPath.length > 0 ? replaceField(container[key], childPath, replacement) : replacement;
  return Object.assign(Array.isArray(container) ? [...container] : { ...container }, { [key]: child });
}

/** Replaces one field of a valid input. */
export async function mutateField(
  operation: Operation,
  input: Input,
  fieldIndex: number,
  pickItem: PickItem,
): Promise<MutatedRequest> {
  const fields = listInputFields(input);
  const { path, value } = fields[fieldIndex % fields.length];
  const sameTypeReplacements = await listSameTypeReplacements(value);
  const replacement = pickItem(pickItem([WRONG_TYPES, sameTypeReplacements, sameTypeReplacements]));
  const inspectOptions = { maxStringLength: 60, maxArrayLength: 3, depth: 1, breakLength: Infinity };
  return {
    description: `${path.join(".")} = ${inspect(replacement, inspectOptions)}`,
    request: await encodeRequest(operation, replaceField(input, path, replacement)),
  };
}

/** U+0000 in each parameter, whatever the seed: unlike in a JSON body, no shared check refuses it there. */
export function listNullCharacterMutations(operation: Operation, input: Input): Promise<MutatedRequest[]> {
  const parameters = listInputFields(input).filter(({ path }) => path[0] !== "body");
  return Promise.all(
    parameters.map(async ({ path }) => ({
      description: `${path.join(".")} contains U+0000`,
      request: await encodeRequest(operation, replaceField(input, path, "oak\0")),
    })),
  );
}

type EncodingMutation = (request: Required<EncodedRequest>) => Partial<EncodedRequest>;

function setHeader(name: string, value: string): EncodingMutation {
  return ({ headers }) => ({ headers: { ...headers, [name]: value } });
}

const URL_MUTATIONS: Record<string, EncodingMutation> = {
  "repeated query keys": ({ query }) => ({ query: `${query}&${query}` }),
  "bracketed query keys": ({ query }) => ({ query: query.replaceAll("=", "[a]=") }),
  "invalid percent-encoding in the query": ({ query }) => ({ query: `${query}%E0%A4&%=%` }),
  "an unknown query key": ({ query }) => ({ query: `${query}&__proto__=1&%00=1` }),
};

const BODY_MUTATIONS: Record<string, EncodingMutation> = {
  "no body": () => ({ body: undefined, headers: {} }),
  "an empty body": () => ({ body: Buffer.alloc(0) }),
  "a truncated body": ({ body }) => ({ body: body.subarray(0, body.length / 2) }),
  "a body without its last 5 bytes": ({ body }) => ({ body: body.subarray(0, -5) }),
  "a doubled body": ({ body }) => ({ body: Buffer.concat([body, body]) }),
  "invalid UTF-8": ({ body }) => ({ body: Buffer.from(body).fill(0xff, 4, 8) }),
  "undeclared gzip": ({ body }) => ({ body: gzipSync(body) }),
  "false gzip": setHeader("content-encoding", "gzip"),
  "an unknown Content-Encoding": setHeader("content-encoding", "constructor"),
  "Content-Type text/plain": setHeader("content-type", "text/plain"),
  "Content-Type application/json": setHeader("content-type", "application/json"),
  "an unknown charset": setHeader("content-type", "application/json; charset=oak"),
  "an invalid Content-Type": setHeader("content-type", 'application/json;;="'),
  "no multipart boundary": setHeader("content-type", "multipart/form-data"),
  "a wrong multipart boundary": setHeader("content-type", "multipart/form-data; boundary=oak"),
};

/** Corrupts the encoding of a valid input. */
export async function mutateEncoding(
  operation: Operation,
  input: Input,
  pickItem: PickItem,
): Promise<MutatedRequest> {
  const request = await encodeRequest(operation, input);
  const mutations = { ...URL_MUTATIONS, ...(request.body && BODY_MUTATIONS) };
  const [description, mutateRequest] = pickItem(Object.entries(mutations));
  return { description, request: { ...request, ...mutateRequest({ body: Buffer.alloc(0), ...request }) } };
}
