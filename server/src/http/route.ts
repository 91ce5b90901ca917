import type { Request, Response } from "express";
import type { z } from "zod";
import type { User } from "../modules/users/schemas.ts";
import type { Services } from "../services.ts";
import { BYTES_PER_MEGABYTE } from "../units.ts";
import { createAbortSignal } from "./abort-signal.ts";
import {
  authorizeCaller,
  getIpAddress,
  identifyOptionalCaller,
  type AnonymousAccess,
} from "./authentication.ts";
import { readJsonBody } from "./json-body.ts";
import type { ProblemCode } from "./problem.ts";
import { parseRequestInput } from "./validation.ts";

const DEFAULT_MAX_BODY_BYTES = BYTES_PER_MEGABYTE;

interface RequestShape {
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
}

/** A route's contract: the one source of its validation, its handler's types and its OpenAPI entry. */
export interface RouteContract<Input = unknown, Status extends number = number, Body = unknown> {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  operationId: string;
  summary: string;
  /** A `z.object` with any of `params`, `query` and `body`. */
  request: z.ZodType<Input> & { shape: RequestShape };
  maxBodyBytes?: number;
  /** The body's schema and media type (JSON by default), and a description of each success status. */
  response: { schema?: z.ZodType<Body>; mediaType?: string; statuses: Record<Status, string> };
  /** The codes that the handler throws; those of authentication and validation are implied. */
  problems?: ProblemCode[];
}

export type Awaitable<Value> = Value | Promise<Value>;

export type RouteHandler<Input, Status, Body> = (
  input: Input,
  services: Services,
) => Awaitable<{ status: NoInfer<Status>; body: NoInfer<Body> }>;

export interface Route extends RouteContract {
  access: "public" | "optional_token" | "authenticated" | "admin";
  /** The parts of a multipart/form-data request, which has no `request.body`. */
  multipartBody?: z.ZodObject;
  handleRequest(request: Request, response: Response, services: Services): Promise<void>;
}

/** The most that a route reads into memory. A streamed upload is not counted. */
export function getMaxBodyBytes(contract: Pick<RouteContract, "request" | "maxBodyBytes">): number {
  return contract.maxBodyBytes ?? (contract.request.shape.body ? DEFAULT_MAX_BODY_BYTES : 0);
}

export async function parseRequest<Input>(
  contract: Pick<RouteContract<Input>, "request" | "maxBodyBytes">,
  request: Request,
): Promise<Input> {
  const body = contract.request.shape.body
    ? await readJsonBody(request, getMaxBodyBytes(contract))
    : undefined;
  return parseRequestInput(contract.request, { params: request.params, query: request.query, body });
}

/** Defines a route that needs a token. The caller is checked before the body is read. */
export function defineRoute<Input, Status extends number, Body = undefined>({
  handle,
  ...contract
}: RouteContract<Input, Status, Body> & {
  access: "authenticated" | "admin";
  handle: RouteHandler<
    Input & { user: User; token: string; ipAddress: string; signal: AbortSignal },
    Status,
    Body
  >;
}): Route {
  return {
    ...contract,
    async handleRequest(request, response, services) {
      const session = await authorizeCaller(request, services, contract);
      const input = await parseRequest(contract, request);
      const { status, body } = await handle(
        { ...input, ...session, ipAddress: getIpAddress(request), signal: createAbortSignal(response) },
        services,
      );
      response.status(status).json(body);
    },
  };
}

/** Defines a route whose token is optional, but must be valid if sent. */
export function defineOptionalTokenRoute<Input, Status extends number, Body>({
  handle,
  ...contract
}: RouteContract<Input, Status, Body> &
  AnonymousAccess<Input> & {
    handle: RouteHandler<Input & { user: User | undefined; ipAddress: string }, Status, Body>;
  }): Route {
  return {
    ...contract,
    access: "optional_token",
    async handleRequest(request, response, services) {
      const input = await identifyOptionalCaller(request, services, contract, () =>
        parseRequest(contract, request),
      );
      const { status, body } = await handle({ ...input, ipAddress: getIpAddress(request) }, services);
      response.status(status).json(body);
    },
  };
}

/** Defines a route that anyone may call. */
export function definePublicRoute<Input, Status extends number, Body = undefined>({
  handle,
  ...contract
}: RouteContract<Input, Status, Body> & {
  handle: RouteHandler<Input & { ipAddress: string }, Status, Body>;
}): Route {
  return {
    ...contract,
    access: "public",
    async handleRequest(request, response, services) {
      const input = await parseRequest(contract, request);
      const { status, body } = await handle({ ...input, ipAddress: getIpAddress(request) }, services);
      response.status(status).json(body);
    },
  };
}
