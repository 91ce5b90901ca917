import type { Agent } from "supertest";
import type { RowFeature } from "../../src/modules/datasets/feature.ts";
import type { NewFeedKey } from "../../src/modules/feeds/key-schemas.ts";
import type { Link } from "../../src/modules/feeds/ogc-schemas.ts";
import type { Client } from "./fixtures.ts";

export interface TestFeed {
  keyId: string;
  secret: string;
  /** The landing page's path. */
  path: string;
}

export async function createFeed(
  admin: Client,
  surveyId: string,
  overrides: Partial<NewFeedKey> = {},
): Promise<TestFeed> {
  const { body: key } = await admin
    .post(`/surveys/${surveyId}/feed-keys`)
    .send({ name: "GIS office", ...overrides })
    .expect(201);
  const path = new URL(key.url).pathname;
  return { keyId: key.id, secret: path.replace("/feeds/", ""), path };
}

/** The path and query string of the link with the relation `rel`. */
export function findLinkPath(links: Link[], rel: string): string | undefined {
  const link = links.find((candidate) => candidate.rel === rel);
  return link && link.href.slice(new URL(link.href).origin.length);
}

/** Follows `next` links, and returns each page's features. */
export async function readPages(client: Agent, firstPath: string): Promise<RowFeature[][]> {
  const pages: RowFeature[][] = [];
  let path: string | undefined = firstPath;
  while (path !== undefined) {
    const { body: page }: { body: { features: RowFeature[]; links: Link[] } } = await client
      .get(path)
      .expect(200);
    pages.push(page.features);
    path = findLinkPath(page.links, "next");
  }
  return pages;
}
