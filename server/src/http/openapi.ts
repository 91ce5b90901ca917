import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from "zod-openapi";
import packageManifest from "../../package.json" with { type: "json" };
import { PROBLEM_CATALOGUE, problemSchema, type ProblemCode } from "./problem.ts";
import type { Route } from "./route.ts";

function listProblemCodes(route: Route): ProblemCode[] {
  const { params, query, body } = route.request.shape;
  const codes: ProblemCode[] = ["internal_error"];
  if (route.access !== "public") codes.push("unauthenticated");
  if (route.access === "admin") codes.push("forbidden");
  if (params ?? query ?? body) codes.push("malformed_request", "invalid_request");
  if (body) codes.push("payload_too_large", "unsupported_media_type");
  return [...codes, ...(route.problems ?? [])];
}

function describeProblemResponses(route: Route): ZodOpenApiResponsesObject {
  const codes = listProblemCodes(route);
  const statuses = new Set(codes.map((code) => PROBLEM_CATALOGUE[code].status));
  return Object.fromEntries(
    [...statuses].map((status) => [
      status,
      {
        description: codes.filter((code) => PROBLEM_CATALOGUE[code].status === status).join(", "),
        content: { "application/problem+json": { schema: problemSchema } },
      },
    ]),
  );
}

function describeSuccessResponses({ response: { schema, statuses } }: Route): ZodOpenApiResponsesObject {
  const content = schema && { "application/json": { schema } };
  return Object.fromEntries(
    Object.entries(statuses).map(([status, description]) => [status, { description, content }]),
  );
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { params, query, body } = route.request.shape;
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.access === "public" ? [] : [{ bearerToken: route.access === "admin" ? ["admin"] : [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && { required: true, content: { "application/json": { schema: body } } },
    responses: { ...describeSuccessResponses(route), ...describeProblemResponses(route) },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const pathTemplate = route.path.replaceAll(/:(\w+)/g, "{$1}");
    paths[pathTemplate] = { ...paths[pathTemplate], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Cairnfield API", version: packageManifest.version },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } },
    },
  });
}
