import { z } from "zod";
import packageManifest from "../../../package.json" with { type: "json" };
import { FEED_ROOT_PATH, feedParamsSchema } from "../../http/feed-route.ts";
import type { Route } from "../../http/route.ts";
import type { Feed } from "./feed.ts";
import { JSON_MEDIA_TYPE, type JsonObject } from "./ogc-schemas.ts";

interface Parameter {
  name: string;
  in: "path" | "query";
  required: boolean;
  style: "simple" | "form";
  explode: false;
  schema: JsonObject;
}

const PROBLEM_CONTENT = { "application/problem+json": {} };

function convertSchema(schema: z.core.$ZodType): JsonObject {
  const jsonSchema: JsonObject = z.toJSONSchema(schema, { target: "openapi-3.0", io: "input" });
  // Metadata for the server's own OpenAPI document, and not a keyword of a schema.
  delete jsonSchema.param;
  return jsonSchema;
}

function listParameters({ request: { shape } }: Route): Parameter[] {
  const describeParameters = (location: Parameter["in"], schemas: z.core.$ZodShape = {}): Parameter[] =>
    Object.entries(schemas)
      .filter(([name]) => !(name in feedParamsSchema.shape))
      .map(([name, schema]) => ({
        name,
        in: location,
        required: location === "path",
        style: location === "path" ? "simple" : "form",
        explode: false,
        schema: convertSchema(schema),
      }));
  return [
    ...describeParameters("path", shape.params?.shape),
    ...describeParameters("query", shape.query?.shape),
  ];
}

function describeOperation(route: Route): JsonObject {
  const { mediaType = JSON_MEDIA_TYPE, schema } = route.response;
  return {
    operationId: route.operationId,
    summary: route.summary,
    parameters: listParameters(route).map(({ name }) => ({ $ref: `#/components/parameters/${name}` })),
    responses: {
      200: { description: "Success", content: { [mediaType]: { schema: schema && convertSchema(schema) } } },
      400: { description: "A parameter is unknown or invalid", content: PROBLEM_CONTENT },
      404: { description: "The key, collection or feature does not exist", content: PROBLEM_CONTENT },
      500: { description: "Internal server error", content: PROBLEM_CONTENT },
    },
  };
}

/**
 * Describes `routes` in OpenAPI 3.0, which OGC API Features requires and zod-openapi cannot write. Parameters
 * are components, since QGIS and ArcGIS take their page size from `components.parameters.limit`.
 */
export function buildApiDefinition(feed: Feed, routes: Route[]): JsonObject {
  const paths = routes.map((route): [string, JsonObject] => [
    route.path.slice(FEED_ROOT_PATH.length).replaceAll(/:(\w+)/g, "{$1}") || "/",
    { get: describeOperation(route) },
  ]);
  const parameters = routes.flatMap(listParameters).map((parameter) => [parameter.name, parameter] as const);
  return {
    openapi: "3.0.3",
    info: { title: feed.dataset.title, version: packageManifest.version },
    servers: [{ url: feed.url }],
    paths: Object.fromEntries(paths),
    components: { parameters: Object.fromEntries(parameters) },
  };
}
