import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from "zod-openapi";
import packageManifest from "../../package.json" with { type: "json" };
import { PROBLEM_CATALOGUE, problemSchema, type ProblemCode } from "./problem.ts";
import type { Route } from "./route.ts";
import { SECURE_COOKIE_NAME } from "./session-cookie.ts";

const outageHeadersSchema = z.object({ "Retry-After": z.int().describe("Seconds to wait before a retry.") });

function listProblemCodes(route: Route): ProblemCode[] {
  const { params, query, body } = route.request.shape;
  const codes: ProblemCode[] = ["internal_error", "database_unavailable"];
  if (route.access !== "public") codes.push("unauthenticated");
  if (route.access === "admin") codes.push("forbidden");
  if (route.access !== "public" && route.method !== "get") codes.push("origin_not_allowed");
  if (params ?? query ?? body ?? route.multipartBody) codes.push("malformed_request", "invalid_request");
  if (body ?? route.multipartBody) codes.push("payload_too_large", "unsupported_media_type");
  return [...codes, ...(route.problems ?? [])];
}

function describeProblemResponses(route: Route): ZodOpenApiResponsesObject {
  const codes = listProblemCodes(route);
  const statuses = new Set(codes.map((code) => PROBLEM_CATALOGUE[code].status));
  const { schema, mediaType = "application/json", statuses: ownStatuses } = route.response;
  return Object.fromEntries(
    [...statuses].map((status) => [
      status,
      {
        description: codes.filter((code) => PROBLEM_CATALOGUE[code].status === status).join(", "),
        ...(status === 503 && { headers: outageHeadersSchema }),
        content: {
          "application/problem+json": { schema: problemSchema },
          // A page route reports its own failures as HTML, with the same status as a problem.
          ...(status in ownStatuses && { [mediaType]: { schema } }),
        },
      },
    ]),
  );
}

function describeSuccessResponses({ response }: Route): ZodOpenApiResponsesObject {
  const { schema, mediaType = "application/json", statuses } = response;
  const content = schema && { [mediaType]: { schema } };
  return Object.fromEntries(
    Object.entries(statuses).map(([status, description]) => [
      status,
      status === "204" || status.startsWith("3") ? { description } : { description, content },
    ]),
  );
}

function describeSecurity({ access }: Route): ZodOpenApiOperationObject["security"] {
  switch (access) {
    case "public":
      return [];
    case "optional_token":
      return [{ bearerToken: [] }, { sessionCookie: [] }, {}];
    case "authenticated":
      return [{ bearerToken: [] }, { sessionCookie: [] }];
    case "admin":
      return [{ bearerToken: ["admin"] }, { sessionCookie: ["admin"] }];
  }
}

function describeRequestBody({ request, multipartBody }: Route): ZodOpenApiOperationObject["requestBody"] {
  if (multipartBody) return { required: true, content: { "multipart/form-data": { schema: multipartBody } } };
  const { body } = request.shape;
  return body && { required: true, content: { "application/json": { schema: body } } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { params, query } = route.request.shape;
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: describeSecurity(route),
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: describeRequestBody(route),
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
      securitySchemes: {
        bearerToken: { type: "http", scheme: "bearer" },
        sessionCookie: {
          type: "apiKey",
          in: "cookie",
          name: SECURE_COOKIE_NAME,
          description: "The website's session. A write also needs the server's own `Origin`.",
        },
      },
    },
  });
}
