import supertest, { type Agent, type Response, type Test } from "supertest";
import { z } from "zod";

export type InteractionSubmitter = (browser: Agent, interactionPath: string) => Test;

function getRedirectPath(reply: Response, origin: string): string {
  const { pathname, search } = new URL(z.string().parse(reply.get("Location")), origin);
  return pathname + search;
}

/** Acts as the browser at the provider. Returns the callback's path and query, without requesting it. */
export async function completeInteraction(
  authorizationUrl: string,
  submitInteraction: InteractionSubmitter,
): Promise<string> {
  const { origin, pathname, search } = new URL(authorizationUrl);
  const browser = supertest.agent(origin);
  const interactionPath = getRedirectPath(await browser.get(pathname + search).expect(303), origin);
  const resumePath = getRedirectPath(await submitInteraction(browser, interactionPath).expect(303), origin);
  return getRedirectPath(await browser.get(resumePath).expect(303), origin);
}
