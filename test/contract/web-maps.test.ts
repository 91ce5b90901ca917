import { expect } from "vitest";
import { findLayer } from "./support/demo-map";
import { buildProblem } from "./support/factories";
import { test } from "./support/fixtures";

test("a survey with no web map has an empty map", async ({ phone, surveyId }) => {
  const { body } = await phone.get(`/surveys/${surveyId}/web-map`);

  expect(body).toMatchObject({ id: null, projectionWkid: 3857, layers: [], bookmarks: [] });
});

test("a survey's map lists its layers bottom first", ({ surveyMap }) => {
  expect(surveyMap.layers.map(({ title }) => title)).toEqual([
    "Street map",
    "Survey plan",
    "Wards",
    "Water mains",
  ]);
});

test("a layer has its settings and this server's tile URL, but not its source", ({ server, surveyMap }) => {
  const layer = findLayer(surveyMap, "Wards");

  expect(layer).toEqual({
    id: expect.any(String),
    title: "Wards",
    url: `${server.baseUrl}/layers/${layer.id}/tiles/{z}/{x}/{y}`,
    visible: false,
    isBaseLayer: false,
    revision: expect.stringMatching(/^[a-z0-9]+$/),
    opacity: 1,
    attribution: "Alder Bay Council (fictional data)",
    allowsDownload: true,
    minZoom: 0,
    maxZoom: 19,
    bounds: { west: -4.092258, south: 52.722811, east: -4.066678, north: 52.737189 },
    color: "#6741C9",
  });
});

test("a bookmark has its extent in the map's projection and in WGS 84", ({ surveyMap }) => {
  expect(surveyMap.bookmarks[0]).toEqual({
    name: "Town centre",
    xmin: 259_250,
    ymin: 316_550,
    xmax: 259_800,
    ymax: 317_100,
    // From `gdaltransform -s_srs EPSG:27700 -t_srs EPSG:4326` on the four corners.
    bounds: {
      west: expect.closeTo(-4.08596, 4),
      south: expect.closeTo(52.72822, 4),
      east: expect.closeTo(-4.07759, 4),
      north: expect.closeTo(52.73331, 4),
    },
  });
});

test("a survey includes its map", async ({ phone, surveyId, webMapId, surveyMap }) => {
  const { body } = await phone.get(`/surveys/${surveyId}`);

  expect(body).toMatchObject({ webMapId, webMap: surveyMap });
});

test("a survey's map is not found for a member without access", async ({ colleaguePhone, surveyId }) => {
  expect(await colleaguePhone.get(`/surveys/${surveyId}/web-map`)).toEqual(buildProblem(404, "not_found"));
});

test("a public map has only the public layers", async ({ anonymousPhone, publicCode, surveyMap }) => {
  const { body } = await anonymousPhone.get(`/public/${publicCode}/web-map`);

  expect(body).toEqual({
    ...surveyMap,
    layers: [findLayer(surveyMap, "Street map"), findLayer(surveyMap, "Wards")],
  });
});

test("a public survey includes its public map", async ({ anonymousPhone, publicCode, surveyMap }) => {
  const { body } = await anonymousPhone.get(`/public/${publicCode}`);

  expect(body.webMap.layers).toEqual([findLayer(surveyMap, "Street map"), findLayer(surveyMap, "Wards")]);
});

test("a closed survey's public map is refused", async ({ admin, anonymousPhone, surveyId, publicCode }) => {
  await admin.updateSurvey(surveyId, { isClosed: true });

  expect(await anonymousPhone.get(`/public/${publicCode}/web-map`)).toEqual(
    buildProblem(409, "survey_closed"),
  );
});
