import type { Request, Response } from "express";
import { z } from "zod";
import { PAGE_CONTENT_SECURITY_POLICY, renderDocument, type Page } from "../pages/document.ts";
import { PAGE_LANGUAGES } from "../pages/translations.ts";
import type { Services } from "../services.ts";
import { parseRequest, type Route, type RouteContract } from "./route.ts";

type PageResult<Status> = { status: Status; page: Page } | { status: Status; redirectUrl: string };

function sendPage(request: Request, response: Response, page: Page): void {
  const acceptedLanguage = request.acceptsLanguages(...PAGE_LANGUAGES);
  const language = PAGE_LANGUAGES.find((candidate) => candidate === acceptedLanguage) ?? PAGE_LANGUAGES[0];
  response.set("Content-Security-Policy", PAGE_CONTENT_SECURITY_POLICY).send(renderDocument(page, language));
}

function sendRedirect(response: Response, redirectUrl: string): void {
  // A redirect has no document to isolate, and this header would detach a login popup from its opener.
  response.removeHeader("Cross-Origin-Opener-Policy");
  response.location(redirectUrl).end();
}

/** Defines a GET route that anyone may open in a browser. It answers with HTML or a redirect. */
export function definePageRoute<Input, Status extends number>({
  handle,
  statuses,
  ...contract
}: Omit<RouteContract<Input>, "method" | "response"> & {
  statuses: Record<Status, string>;
  handle: (input: Input, services: Services) => Promise<PageResult<NoInfer<Status>>>;
}): Route {
  return {
    ...contract,
    method: "get",
    access: "public",
    response: { mediaType: "text/html", schema: z.string(), statuses },
    async handleRequest(request, response, services) {
      const input = await parseRequest(contract, request);
      const result = await handle(input, services);
      response.status(result.status);
      if ("page" in result) sendPage(request, response, result.page);
      else sendRedirect(response, result.redirectUrl);
    },
  };
}
