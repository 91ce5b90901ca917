import { describe, expect } from "vitest";
import { PUBLIC_URL } from "./support/fixtures.ts";
import { updateSurvey } from "./support/requests.ts";
import { createLayer, createWebMap, EMPTY_SURVEY_MAP, GEOJSON_SOURCE, test } from "./support/web-maps.ts";

const BOOKMARK = { name: "Harbour", xmin: 259000, ymin: 316000, xmax: 260000, ymax: 317000 };

describe("PATCH /web-maps/:id", () => {
  test("refuses layerIds that omit a layer", async ({ admin, webMapId }) => {
    await createLayer(admin, webMapId, GEOJSON_SOURCE);

    const reply = await admin.patch(`/web-maps/${webMapId}`).send({ layerIds: [] });

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_request" } });
  });

  test("refuses an unknown projection", async ({ admin, webMapId }) => {
    const reply = await admin.patch(`/web-maps/${webMapId}`).send({ projectionWkid: 999 });

    expect(reply).toMatchObject({ status: 422, body: { code: "unknown_projection" } });
  });

  test("reorders layers without changing their revisions", async ({ admin, webMapId }) => {
    const bottomLayer = await createLayer(admin, webMapId, GEOJSON_SOURCE);
    const topLayer = await createLayer(admin, webMapId, GEOJSON_SOURCE);

    const reply = await admin
      .patch(`/web-maps/${webMapId}`)
      .send({ layerIds: [topLayer.id, bottomLayer.id] });

    expect(reply.body.layers).toEqual([topLayer, bottomLayer]);
  });

  test("converts the stored bookmarks to a new projection", async ({ admin, webMapId }) => {
    const { body: webMap } = await admin.patch(`/web-maps/${webMapId}`).send({ bookmarks: [BOOKMARK] });
    const { bounds } = webMap.bookmarks[0];

    const reply = await admin.patch(`/web-maps/${webMapId}`).send({ projectionWkid: 4326 });

    expect(reply.body.bookmarks).toMatchObject([
      { bounds, xmin: expect.closeTo(bounds.west, 6), ymax: expect.closeTo(bounds.north, 6) },
    ]);
  });
});

test("GET /web-maps lists only the organization's maps", async ({ admin, otherOrgAdmin, webMapId }) => {
  await createWebMap(otherOrgAdmin);

  const reply = await admin.get("/web-maps");

  expect(reply.body.items).toMatchObject([{ id: webMapId }]);
});

describe("a survey's map", () => {
  test("cannot be another organization's", async ({ admin, otherOrgAdmin, surveyId }) => {
    const webMapId = await createWebMap(otherOrgAdmin);

    const reply = await admin.patch(`/surveys/${surveyId}`).send({ webMapId });

    expect(reply).toMatchObject({ status: 422, body: { code: "invalid_request" } });
  });

  test("has this server's tile URLs and nothing of the sources", async ({ member, surveyId, xyzLayer }) => {
    const reply = await member.get(`/surveys/${surveyId}`);

    expect(reply.body.webMap.layers).toEqual([
      {
        id: xyzLayer.id,
        title: "Streets",
        url: `${PUBLIC_URL}/layers/${xyzLayer.id}/tiles/{z}/{x}/{y}`,
        visible: true,
        isBaseLayer: false,
        revision: expect.stringMatching(/^[a-z0-9]+$/),
        opacity: 1,
        attribution: null,
        allowsDownload: false,
        minZoom: 0,
        maxZoom: 19,
        bounds: null,
        color: null,
      },
    ]);
  });

  test("has the web map's projection and bookmarks", async ({ admin, surveyId, webMapId }) => {
    await admin.patch(`/web-maps/${webMapId}`).send({ bookmarks: [BOOKMARK] });

    const reply = await admin.get(`/surveys/${surveyId}/web-map`);

    expect(reply.body).toMatchObject({ id: webMapId, projectionWkid: 27700, bookmarks: [BOOKMARK] });
  });

  test("stays through another change to the survey", async ({ admin, surveyId, webMapId }) => {
    const reply = await admin.patch(`/surveys/${surveyId}`).send({ allowEdit: false });

    expect(reply.body.webMapId).toBe(webMapId);
  });

  test("is cleared by null", async ({ admin, surveyId }) => {
    await updateSurvey(admin, surveyId, { webMapId: await createWebMap(admin) });

    const reply = await admin.patch(`/surveys/${surveyId}`).send({ webMapId: null });

    expect(reply.body).toMatchObject({ webMapId: null, webMap: EMPTY_SURVEY_MAP });
  });

  test("is empty after its web map is deleted", async ({ admin, surveyId, webMapId }) => {
    await createLayer(admin, webMapId, GEOJSON_SOURCE);
    await admin.delete(`/web-maps/${webMapId}`).expect(204);

    const reply = await admin.get(`/surveys/${surveyId}`);

    expect(reply.body).toMatchObject({ webMapId: null, webMap: EMPTY_SURVEY_MAP });
  });

  test("has only public layers for a public code", async ({ admin, anonymous, publicCode, webMapId }) => {
    await createLayer(admin, webMapId, GEOJSON_SOURCE);
    const { id } = await createLayer(admin, webMapId, GEOJSON_SOURCE, { isPublic: true });

    const { body: survey } = await anonymous.get(`/public/${publicCode}`);
    const { body: surveyMap } = await anonymous.get(`/public/${publicCode}/web-map`);

    expect(surveyMap.layers).toMatchObject([{ id }]);
    expect(survey.webMap).toEqual(surveyMap);
  });
});
