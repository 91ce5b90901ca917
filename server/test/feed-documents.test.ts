import { expect } from "vitest";
import type { Collection, Link } from "../src/modules/feeds/ogc-schemas.ts";
import { EDGE_CASE_DEFINITION, EDGE_CASE_LOCATION, EDGE_CASE_STEM_ROWS } from "./support/edge-case-survey.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { START_TIME } from "./support/fake-clock.ts";
import { createFeed, findLinkPath } from "./support/feeds.ts";
import { PUBLIC_URL, test as baseTest } from "./support/fixtures.ts";
import { createPublishedSurvey, createResponse, deleteResponse, publishVersion } from "./support/requests.ts";

const test = baseTest.extend<{ surveyId: string; feedPath: string }>({
  surveyId: async ({ admin }, provide) =>
    provide(await createPublishedSurvey(admin, { definition: EDGE_CASE_DEFINITION })),
  feedPath: async ({ admin, surveyId }, provide) => provide((await createFeed(admin, surveyId)).path),
});

test("links the landing page to the API definition, conformance and data", async ({
  anonymous,
  feedPath,
}) => {
  const { body } = await anonymous.get(feedPath).expect(200);

  expect(["service-desc", "conformance", "data"].map((rel) => findLinkPath(body.links, rel))).toEqual([
    `${feedPath}/api`,
    `${feedPath}/conformance`,
    `${feedPath}/collections`,
  ]);
});

test.for(["", "/collections", "/collections/stems"])(
  "serves each link of the document at '%s' with the link's media type",
  async (documentPath, { anonymous, feedPath }) => {
    const links: Link[] = (await anonymous.get(feedPath + documentPath)).body.links;

    const replies = await Promise.all(
      links.map(({ href }) => anonymous.get(new URL(href).pathname).expect(200)),
    );

    const mediaTypes = replies.map((reply) => reply.get("Content-Type")?.replace("; charset=utf-8", ""));
    expect(links).not.toEqual([]);
    expect(mediaTypes).toEqual(links.map(({ type }) => type));
  },
);

test("declares the page size and bbox in OpenAPI 3.0 where clients read them", async ({
  anonymous,
  feedPath,
}) => {
  const { body: definition } = await anonymous.get(`${feedPath}/api`).expect(200);

  expect(definition).toMatchObject({
    openapi: "3.0.3",
    servers: [{ url: PUBLIC_URL + feedPath }],
    paths: {
      "/collections/{collectionId}/items": {
        get: { parameters: expect.arrayContaining([{ $ref: "#/components/parameters/offset" }]) },
      },
    },
    components: {
      parameters: {
        limit: { in: "query", schema: { type: "integer", minimum: 1, maximum: 10_000, default: 100 } },
        bbox: { style: "form", explode: false, schema: { type: "array", items: { type: "number" } } },
      },
    },
  });
});

test("lists a collection for each table, with no extent while it is empty", async ({
  anonymous,
  feedPath,
}) => {
  const { body } = await anonymous.get(`${feedPath}/collections`).expect(200);

  expect(body.collections.map(({ id, title, extent }: Collection) => ({ id, title, extent }))).toEqual([
    { id: "responses", title: "Edge case survey", extent: {} },
    { id: "stems", title: "Stems", extent: {} },
    { id: "defects", title: "defects", extent: {} },
  ]);
});

test("gives the extent of the undeleted responses", async ({ admin, anonymous, surveyId, feedPath }) => {
  const createLocatedResponse = (lat: number, lon: number): ReturnType<typeof createResponse> =>
    createResponse(admin, surveyId, { answers: { location: { ...EDGE_CASE_LOCATION, lat, lon } } });
  await createLocatedResponse(10, -5);
  await createLocatedResponse(-20, 7.5);
  const { id: deletedId } = await createLocatedResponse(80, 170);
  await deleteResponse(admin, surveyId, deletedId);

  const { body } = await anonymous.get(`${feedPath}/collections/responses`).expect(200);

  expect(body.extent).toEqual({
    spatial: { bbox: [[-5, -20, 7.5, 10]] },
    temporal: { interval: [[START_TIME, null]] },
  });
});

test("includes a repeat's own points in its extent", async ({ admin, anonymous, surveyId, feedPath }) => {
  await createResponse(admin, surveyId, {
    answers: { location: EDGE_CASE_LOCATION, stems: [...EDGE_CASE_STEM_ROWS] },
  });

  const { body } = await anonymous.get(`${feedPath}/collections/stems`).expect(200);

  expect(body.extent.spatial.bbox).toEqual([[-0.1275862, 51.5072178, -0.12744, 51.50731]]);
});

test("types and labels each property in the JSON Schema", async ({ anonymous, feedPath }) => {
  const { body: schema } = await anonymous.get(`${feedPath}/collections/responses/schema`).expect(200);

  expect(schema.properties).toMatchObject({
    geometry: { format: "geometry-point", "x-ogc-role": "primary-geometry" },
    remarks: { type: "string", title: "Remarks" },
    balance: { type: "integer" },
    depth: { type: "number" },
    planted_on: { type: "string", format: "date" },
    checked_at: { type: "string", format: "date-time" },
  });
});

test("renames a property that is reserved or differs from an earlier one only in case", async ({
  admin,
  anonymous,
}) => {
  const buildTextDefinition = (...names: string[]): ReturnType<typeof buildDefinition> =>
    buildDefinition({ questions: names.map((name) => buildQuestion(name)) });
  const surveyId = await createPublishedSurvey(admin, { definition: buildTextDefinition("owner") });
  await publishVersion(admin, surveyId, buildTextDefinition("Owner", "owner", "id", "geometry"));
  const answers = { Owner: "a", owner: "b", id: "c", geometry: "d" };
  await createResponse(admin, surveyId, { surveyVersion: 2, answers });
  const { path } = await createFeed(admin, surveyId);

  const { body: page } = await anonymous.get(`${path}/collections/responses/items`).expect(200);

  expect(page.features[0].properties).toMatchObject({ Owner_2: "a", owner: "b", id_: "c", geometry_: "d" });
});

test.for(["/collections", "/collections/unknown"])(
  "lets a page on another origin read the reply to %s",
  async (path, { anonymous, feedPath }) => {
    const reply = await anonymous.get(feedPath + path).set("Origin", "https://viewer.example");

    expect(reply.headers).toMatchObject({
      "access-control-allow-origin": "*",
      "cross-origin-resource-policy": "cross-origin",
    });
  },
);
