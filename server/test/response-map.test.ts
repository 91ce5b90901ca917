import { expect } from "vitest";
import { getCellSizeRadians } from "../src/modules/response-map/grid.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { test as baseTest } from "./support/fixtures.ts";
import { createPublishedSurvey, createResponse } from "./support/requests.ts";

const WORLD = { west: -180, south: -90, east: 180, north: 90 };
const STREET = { west: -4.001, south: 51.999, east: -3.998, north: 52.001 };
const DEFINITION = buildDefinition({
  questions: [
    buildQuestion("health", { type: "select_one", choiceListId: "health" }),
    buildQuestion("remark"),
  ],
  choiceLists: [{ id: "health", items: ["good", "poor"].map((value) => ({ value, labels: { en: value } })) }],
});
const OBSERVATIONS = [
  { health: "good", lat: 52, lon: -4 },
  { health: "poor", lat: 52, lon: -3.9995 },
  { health: "poor", lat: 52, lon: -3.999 },
  { health: "good", lat: -90, lon: 10 },
];

const test = baseTest.extend<{ surveyId: string }>({
  surveyId: async ({ admin }, provide) => {
    const surveyId = await createPublishedSurvey(admin, { definition: DEFINITION });
    for (const { health, lat, lon } of OBSERVATIONS) {
      const geometry = { lat, lon, accuracyM: null, source: "map" } as const;
      await createResponse(admin, surveyId, { answers: { health }, geometry });
    }
    await createResponse(admin, surveyId, { answers: { health: "good" } });
    await provide(surveyId);
  },
});

test("summarizes the located responses", async ({ admin, surveyId }) => {
  const reply = await admin.post(`/surveys/${surveyId}/map-summary`).send({ colorQuestionName: "health" });

  expect(reply.body).toEqual({
    bounds: { west: -4, south: -90, east: 10, north: 52 },
    locatedCount: 4,
    legend: [
      { value: "good", count: 2 },
      { value: "poor", count: 2 },
    ],
  });
});

test("has no bounds when the filter matches nothing", async ({ admin, surveyId }) => {
  const reply = await admin.post(`/surveys/${surveyId}/map-summary`).send({ filter: { search: "absent" } });

  expect(reply.body).toEqual({ bounds: null, locatedCount: 0, legend: [] });
});

test("refuses to colour by a text question", async ({ admin, surveyId }) => {
  const reply = await admin.post(`/surveys/${surveyId}/map-summary`).send({ colorQuestionName: "remark" });

  expect(reply.body.code).toBe("invalid_request");
});

test("merges overlapping responses under their most frequent choice", async ({ admin, surveyId }) => {
  const request = { colorQuestionName: "health", area: WORLD, zoom: 1 };

  const reply = await admin.post(`/surveys/${surveyId}/map-points`).send(request);

  expect(reply.body.items).toMatchObject([
    { count: 3, value: "poor" },
    { count: 1, value: "good" },
  ]);
});

test("gives each response in the area its own point when zoomed in", async ({ admin, surveyId }) => {
  const reply = await admin.post(`/surveys/${surveyId}/map-points`).send({ area: STREET, zoom: 18 });

  expect(reply.body.items).toMatchObject([-4, -3.9995, -3.999].map((lon) => ({ lat: 52, lon, count: 1 })));
});

test("enlarges the cells when an area is too large for its zoom", () => {
  const columnCount = (2 * Math.PI) / getCellSizeRadians(WORLD, 22);

  expect(columnCount).toBe(64);
});

test.for([
  [undefined, false],
  ["health", true],
] as const)(
  "a survey with no geopoint and quickCaptureFieldId %s has locations: %s",
  async ([quickCaptureFieldId, hasLocations], { admin }) => {
    const surveyId = await createPublishedSurvey(admin, {
      definition: { ...DEFINITION, quickCaptureFieldId },
    });

    const reply = await admin.get(`/surveys/${surveyId}/dataset`);

    expect(reply.body.hasLocations).toBe(hasLocations);
  },
);
