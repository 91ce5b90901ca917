import { match } from "path-to-regexp";
import type { FakeReply, FakeRequest } from "./messages";
import { FakeProblem } from "./problem";

export interface RoutedRequest extends Pick<FakeRequest, "token" | "body"> {
  url: URL;
  getParameter: (name: string) => string;
}

/** Handlers by method and path pattern, such as "GET /surveys/:id". */
export type Routes = Record<string, (request: RoutedRequest) => FakeReply | Promise<FakeReply>>;

export async function routeRequest(
  routes: Routes,
  { method, token, body, ...request }: FakeRequest,
): Promise<FakeReply> {
  const url = new URL(request.url);
  const methodAndPath = `${method} ${url.pathname}`;
  for (const [pattern, handleRequest] of Object.entries(routes)) {
    const result = match<Record<string, string>>(pattern)(methodAndPath);
    if (!result) continue;
    const getParameter = (name: string): string => {
      const value = result.params[name];
      if (value === undefined) throw new Error(`route "${pattern}" has no parameter "${name}"`);
      return value;
    };
    return handleRequest({ url, token, body, getParameter });
  }
  throw new FakeProblem("not_found", `no route matches ${methodAndPath}`);
}
