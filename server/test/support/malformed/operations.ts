import openApiDocument from "../../../openapi.json" with { type: "json" };

/** The keywords of JSON Schema that the generator reads. */
export interface JsonSchema {
  $ref?: string;
  type?: string;
  format?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  minimum?: number;
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
}

interface OpenApiOperation {
  operationId: string;
  security: object[];
  parameters?: { in: string; name: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
  /** A problem's description lists its codes. */
  responses: Record<string, { description: string; content?: object }>;
}

export interface Operation {
  operationId: string;
  method: string;
  path: string;
  callers: ("admin" | "anonymous")[];
  /** An object with `params`, `query` and, if the operation has one, `body`. */
  inputSchema: JsonSchema;
  isMultipart: boolean;
  responses: OpenApiOperation["responses"];
}

const document: {
  paths: Record<string, Record<string, OpenApiOperation>>;
  components: { schemas: Record<string, JsonSchema> };
} = openApiDocument;

export function resolveReference(schema: JsonSchema): JsonSchema {
  return schema.$ref ? document.components.schemas[schema.$ref.replace("#/components/schemas/", "")] : schema;
}

function listCallers({ security }: OpenApiOperation): Operation["callers"] {
  if (security.length === 0) return ["anonymous"];
  const isTokenOptional = security.some((requirement) => Object.keys(requirement).length === 0);
  return isTokenOptional ? ["admin", "anonymous"] : ["admin"];
}

function buildParameterSchema({ parameters = [] }: OpenApiOperation, location: string): JsonSchema {
  const entries = parameters
    .filter((parameter) => parameter.in === location)
    .map(({ name, schema }) => [name, schema]);
  return { type: "object", properties: Object.fromEntries(entries) };
}

function toOperation(path: string, method: string, operation: OpenApiOperation): Operation {
  const [mediaType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
  const properties = {
    params: buildParameterSchema(operation, "path"),
    query: buildParameterSchema(operation, "query"),
    ...(content && { body: content.schema }),
  };
  return {
    operationId: operation.operationId,
    method: method.toUpperCase(),
    path,
    callers: listCallers(operation),
    inputSchema: { type: "object", properties },
    isMultipart: mediaType === "multipart/form-data",
    responses: operation.responses,
  };
}

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => toOperation(path, method, operation)),
);
