import type { Request } from "express";
import { z } from "zod";
import type { Session } from "../modules/auth/schemas.ts";
import type { RateLimitName } from "../modules/rate-limits/ip-rate-limiter.ts";
import type { User } from "../modules/users/schemas.ts";
import type { Services } from "../services.ts";
import { ProblemError } from "./problem.ts";

const publicCodeSchema = z.object({ publicCode: z.string() });
const publicInputSchema = z.union([
  z.object({ query: publicCodeSchema }),
  z.object({ body: publicCodeSchema }),
]);

export interface AnonymousAccess<Input> {
  anonymousRateLimit: RateLimitName;
  /** Whether to ignore the session cookie. By default, when the query or body has a `publicCode`. */
  isAnonymous?: (input: Input, services: Services) => boolean | Promise<boolean>;
}

/** Returns undefined for a token that is unknown, revoked or expired. */
type FindCaller<Caller> = (token: string) => Promise<Caller | undefined>;

function hasPublicCode(input: unknown): boolean {
  return publicInputSchema.validate(input);
}

export function getIpAddress(request: Request): string {
  return request.ip ?? "unknown";
}

function hasAuthorizationHeader(request: Request): boolean {
  return request.get("Authorization") !== undefined;
}

function getToken(request: Request, { sessionCookie }: Services): string {
  const cookieToken = hasAuthorizationHeader(request) ? undefined : sessionCookie.findToken(request);
  if (cookieToken) {
    sessionCookie.assertOrigin(request);
    return cookieToken;
  }
  const bearerToken = /^Bearer +(\S+)$/i.exec(request.get("Authorization") ?? "")?.[1];
  if (!bearerToken) throw new ProblemError("unauthenticated", "Authorization header has no Bearer token");
  return bearerToken;
}

async function authenticateToken<Caller>(token: string, findCaller: FindCaller<Caller>): Promise<Caller> {
  const caller = await findCaller(token);
  if (!caller) throw new ProblemError("unauthenticated", "token is unknown, revoked or expired");
  return caller;
}

function createUserFinder({ authService }: Services): FindCaller<User> {
  return (token) => authService.findTokenUser(token);
}

/** Authenticates the Bearer token, or else the session cookie, and checks the role that the route requires. */
export async function authorizeCaller(
  request: Request,
  services: Services,
  { access, operationId }: { access: "authenticated" | "admin"; operationId: string },
): Promise<Session> {
  const token = getToken(request, services);
  const user = await authenticateToken(token, createUserFinder(services));
  if (access === "admin" && user.role !== "admin") {
    throw new ProblemError("forbidden", `${operationId} requires role admin, not ${user.role}`);
  }
  return { user, token };
}

/**
 * Returns the input and the caller of a route that anyone may call. A Bearer token must be valid, but a
 * stale cookie is ignored, since a browser sends it unasked. An anonymous caller is rate-limited.
 */
export async function identifyCaller<Input, Caller>(
  request: Request,
  services: Services,
  { anonymousRateLimit, isAnonymous = hasPublicCode }: AnonymousAccess<Input>,
  parseInput: () => Input | Promise<Input>,
  findCaller: FindCaller<Caller>,
): Promise<Input & { user: Caller | undefined }> {
  const { ipRateLimiter, sessionCookie } = services;
  if (hasAuthorizationHeader(request)) {
    const user = await authenticateToken(getToken(request, services), findCaller);
    return { ...(await parseInput()), user };
  }

  const cookieToken = sessionCookie.findToken(request);
  const user = cookieToken && (await findCaller(cookieToken));
  if (!user) {
    await ipRateLimiter.recordRequests(anonymousRateLimit, getIpAddress(request));
    return { ...(await parseInput()), user: undefined };
  }

  const input = await parseInput();
  if (await isAnonymous(input, services)) {
    await ipRateLimiter.recordRequests(anonymousRateLimit, getIpAddress(request));
    return { ...input, user: undefined };
  }
  sessionCookie.assertOrigin(request);
  return { ...input, user };
}

/** `identifyCaller` for a route that needs only the token's user. */
export function identifyOptionalCaller<Input>(
  request: Request,
  services: Services,
  access: AnonymousAccess<Input>,
  parseInput: () => Promise<Input>,
): Promise<Input & { user: User | undefined }> {
  return identifyCaller(request, services, access, parseInput, createUserFinder(services));
}
