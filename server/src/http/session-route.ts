import type { Services } from "../services.ts";
import { getIpAddress } from "./authentication.ts";
import { parseRequest, type Awaitable, type Route, type RouteContract } from "./route.ts";

interface SessionResult<Status, Body> {
  status: Status;
  body: Body;
  /** A token replaces the session cookie, and null clears it. */
  sessionToken?: string | null;
}

/** Defines a route that reads, sets or clears the website's session cookie. Anyone may call it. */
export function defineSessionRoute<Input, Status extends number, Body = undefined>({
  handle,
  problems = [],
  ...contract
}: RouteContract<Input, Status, Body> & {
  handle: (
    input: Input & { ipAddress: string; sessionToken: string | undefined },
    services: Services,
  ) => Awaitable<SessionResult<NoInfer<Status>, NoInfer<Body>>>;
}): Route {
  return {
    ...contract,
    access: "public",
    problems: contract.method === "get" ? problems : [...problems, "origin_not_allowed"],
    async handleRequest(request, response, services) {
      const { sessionCookie, authService } = services;
      sessionCookie.assertOrigin(request);
      const previousToken = sessionCookie.findToken(request);
      const input = await parseRequest(contract, request);
      const { status, body, sessionToken } = await handle(
        { ...input, ipAddress: getIpAddress(request), sessionToken: previousToken },
        services,
      );
      if (sessionToken === null) sessionCookie.clearToken(response);
      else if (sessionToken) sessionCookie.setToken(response, sessionToken);
      const isReplaced = sessionToken !== undefined && sessionToken !== previousToken;
      if (previousToken && isReplaced) await authService.revokeToken(previousToken);
      response.status(status).json(body);
    },
  };
}
