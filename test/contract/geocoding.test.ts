import { expect } from "vitest";
import { buildProblem } from "./support/factories";
import { test } from "./support/fixtures";

const ANCHOR_STREET_ADDRESS = { lat: 52.732888, lon: -4.083007, label: "4 Anchor Street, Alder Bay" };

test.for(["4 Anchor Street", "anchor st 4", "4 ANCH"])("%s finds the address", async (query, { phone }) => {
  const { body } = await phone.get(`/geocode?${new URLSearchParams({ q: query })}`);

  expect(body[0]).toEqual(ANCHOR_STREET_ADDRESS);
});

test("a search returns at most 10 addresses", async ({ phone }) => {
  expect((await phone.get("/geocode?q=street")).body).toHaveLength(10);
});

test("a search with no match returns an empty list", async ({ phone }) => {
  expect(await phone.get("/geocode?q=zzyzx")).toEqual({ status: 200, body: [] });
});

test("a blank query is refused", async ({ phone }) => {
  expect(await phone.get("/geocode?q=%20")).toEqual(buildProblem(422, "invalid_request"));
});

test("a search needs a token or a public code", async ({ anonymousPhone }) => {
  expect(await anonymousPhone.get("/geocode?q=anchor")).toEqual(buildProblem(401, "unauthenticated"));
});

test("a public code searches a public address list", async ({ anonymousPhone, publicCode }) => {
  const { body } = await anonymousPhone.get(`/geocode?q=anchor&publicCode=${publicCode}`);

  expect(body).toContainEqual(ANCHOR_STREET_ADDRESS);
});

test("a survey's map says that there are addresses to search", ({ surveyMap }) => {
  expect(surveyMap.hasAddressSearch).toBe(true);
});
