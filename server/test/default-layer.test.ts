import { describe, expect } from "vitest";
import { createLayer, GEOJSON_SOURCE, requestTile, test as baseTest } from "./support/web-maps.ts";

const test = baseTest.extend<{ isPublicSetting: string }>({
  isPublicSetting: "",
  settings: ({ xyzSource, isPublicSetting }, provide) =>
    provide({
      BASE_LAYER_URL: `${xyzSource.baseUrl}/{z}/{x}/{y}.png?key=operator-secret`,
      BASE_LAYER_ATTRIBUTION: "© Survey Office",
      BASE_LAYER_IS_PUBLIC: isPublicSetting,
    }),
});

test("is the only layer of a survey with no web map", async ({ admin, surveyId }) => {
  const reply = await admin.get(`/surveys/${surveyId}/web-map`);

  expect(reply.body).toMatchObject({
    id: null,
    layers: [{ id: "default", isBaseLayer: true, attribution: "© Survey Office", allowsDownload: false }],
  });
});

test("is described to an admin without the operator's key", async ({ admin }) => {
  const reply = await admin.get("/default-layer");

  expect(reply.body.layer).toMatchObject({ id: "default", attribution: "© Survey Office" });
  expect(reply.text).not.toContain("operator-secret");
});

describe("with no BASE_LAYER_URL", () => {
  test.override({ settings: {} });

  test("is null", async ({ admin }) => {
    expect((await admin.get("/default-layer")).body).toEqual({ layer: null });
  });
});

test("is below a web map's overlays", async ({ admin, surveyId, webMapId }) => {
  const { id } = await createLayer(admin, webMapId, GEOJSON_SOURCE);

  const reply = await admin.get(`/surveys/${surveyId}/web-map`);

  expect(reply.body.layers).toMatchObject([{ id: "default" }, { id }]);
});

test("is replaced by a web map's own base layer", async ({ admin, surveyId, webMapId }) => {
  const { id } = await createLayer(admin, webMapId, GEOJSON_SOURCE, { isBaseLayer: true });

  const reply = await admin.get(`/surveys/${surveyId}/web-map`);

  expect(reply.body.layers).toMatchObject([{ id }]);
});

test("is fetched with the operator's key", async ({ admin, xyzSource }) => {
  await requestTile(admin, "default").expect(200);

  expect(xyzSource.requests[0].url.search).toBe("?key=operator-secret");
});

test("is closed to a public code by default", async ({ anonymous, publicCode }) => {
  const { body: surveyMap } = await anonymous.get(`/public/${publicCode}/web-map`);
  const tileReply = await requestTile(anonymous, "default").query({ publicCode });

  expect(surveyMap.layers).toEqual([]);
  expect(tileReply.status).toBe(404);
});

describe("with BASE_LAYER_IS_PUBLIC", () => {
  test.override({ isPublicSetting: "true" });

  test("replaces a private base layer for a public code", async ({
    admin,
    anonymous,
    publicCode,
    webMapId,
  }) => {
    await createLayer(admin, webMapId, GEOJSON_SOURCE, { isBaseLayer: true });

    const reply = await anonymous.get(`/public/${publicCode}/web-map`);

    expect(reply.body.layers).toMatchObject([{ id: "default" }]);
  });

  test("serves tiles to a public code", async ({ anonymous, publicCode }) => {
    const reply = await requestTile(anonymous, "default").query({ publicCode });

    expect(reply.status).toBe(200);
  });
});
