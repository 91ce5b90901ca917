import { describe, expect } from "vitest";
import { startSource, type FakeSource } from "./support/map-sources.ts";
import { buildAddressCsv, test as baseTest, uploadAddresses } from "./support/web-maps.ts";

const NOMINATIM_RESULTS = [
  { place_id: 1, lat: "51.5073", lon: "-0.1276", display_name: "Mill Road, London" },
];
const REMOTE_RESULT = { lat: 51.5073, lon: -0.1276, label: "Mill Road, London" };
const LOCAL_RESULT = { lat: 52.73, lon: -4.08, label: "1 Mill Road" };

const test = baseTest.extend<{ geocoder: FakeSource; isPublicSetting: string }>({
  isPublicSetting: "",
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  geocoder: async ({}, provide) =>
    provide(await startSource(() => ({ body: JSON.stringify(NOMINATIM_RESULTS) }))),
  settings: ({ geocoder, isPublicSetting }, provide) =>
    provide({ GEOCODER_URL: `${geocoder.baseUrl}/nominatim/?key=k`, GEOCODER_IS_PUBLIC: isPublicSetting }),
});

test("is sent the query, its key and a User-Agent", async ({ admin, geocoder }) => {
  await admin.get("/geocode").query({ q: "mill & road" });

  expect(geocoder.requests).toMatchObject([
    {
      url: { pathname: "/nominatim/search", search: "?q=mill+%26+road&format=json&limit=10&key=k" },
      headers: { "user-agent": expect.stringMatching(/^Cairnfield\//) },
    },
  ]);
});

test("has its results listed after the organization's", async ({ admin }) => {
  await uploadAddresses(admin, buildAddressCsv(LOCAL_RESULT.label)).expect(200);

  expect((await admin.get("/geocode?q=mill")).body).toEqual([LOCAL_RESULT, REMOTE_RESULT]);
});

test("does not hide the organization's results when it fails", async ({ admin, geocoder }) => {
  await uploadAddresses(admin, buildAddressCsv(LOCAL_RESULT.label)).expect(200);
  geocoder.createReply = () => ({ status: 500 });

  expect((await admin.get("/geocode?q=mill")).body).toEqual([LOCAL_RESULT]);
});

test("gives an empty list when it reports no match with status 404", async ({ admin, geocoder }) => {
  geocoder.createReply = () => ({ status: 404, body: '{"error":"Unable to geocode"}' });

  expect(await admin.get("/geocode?q=mill")).toMatchObject({ status: 200, body: [] });
});

test.for([{ status: 429 }, { status: 404 }, { body: "<html>" }, { body: '[{"lat":"north"}]' }])(
  "gives an error, not an empty list, when it answers %j",
  async (geocoderReply, { admin, geocoder }) => {
    geocoder.createReply = () => geocoderReply;

    expect(await admin.get("/geocode?q=mill")).toMatchObject({
      status: 502,
      body: { code: "geocoder_unavailable" },
    });
  },
);

test("gives a survey address search with no address list", async ({ admin, surveyId }) => {
  expect((await admin.get(`/surveys/${surveyId}/web-map`)).body.hasAddressSearch).toBe(true);
});

test("is closed to a public code by default", async ({ anonymous, geocoder, publicCode }) => {
  const reply = await anonymous.get("/geocode").query({ q: "mill", publicCode });

  expect(reply.body).toEqual([]);
  expect(geocoder.requests).toEqual([]);
});

describe("with GEOCODER_IS_PUBLIC", () => {
  test.override({ isPublicSetting: "true" });

  test("answers a public code", async ({ anonymous, publicCode }) => {
    expect((await anonymous.get("/geocode").query({ q: "mill", publicCode })).body).toEqual([REMOTE_RESULT]);
  });
});
