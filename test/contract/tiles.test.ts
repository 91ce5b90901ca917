import sharp from "sharp";
import { expect } from "vitest";
import { getTilePath } from "./support/demo-map";
import { buildProblem } from "./support/factories";
import { test } from "./support/fixtures";

test.for(["Street map", "Survey plan", "Wards", "Water mains"])(
  "a tile of %s is a PNG of 256 px",
  async (layerTitle, { phone, surveyMap }) => {
    const { content } = await phone.getBytes(getTilePath(surveyMap, layerTitle));

    expect(await sharp(content).metadata()).toMatchObject({ format: "png", width: 256, height: 256 });
  },
);

test.for([
  ["outside a GeoJSON layer's bounds", "Wards", "17/0/0"],
  ["outside a WMS layer's bounds", "Survey plan", "17/0/0"],
  ["beyond a layer's maxZoom", "Street map", "20/512396/342871"],
])("a tile %s has no content", async ([, layerTitle, address], { phone, surveyMap }) => {
  expect((await phone.get(getTilePath(surveyMap, layerTitle, address))).status).toBe(204);
});

test("an address outside the tile grid is refused", async ({ phone, surveyMap }) => {
  const reply = await phone.get(getTilePath(surveyMap, "Street map", "2/4/0"));

  expect(reply).toEqual(buildProblem(422, "invalid_request"));
});

test("a tile needs a token or a public code", async ({ anonymousPhone, surveyMap }) => {
  const reply = await anonymousPhone.get(getTilePath(surveyMap, "Street map"));

  expect(reply).toEqual(buildProblem(401, "unauthenticated"));
});

test("a public code opens a public layer", async ({ anonymousPhone, surveyMap, publicCode }) => {
  const reply = await anonymousPhone.getBytes(`${getTilePath(surveyMap, "Wards")}?publicCode=${publicCode}`);

  expect(reply).toMatchObject({ status: 200, mime: "image/png" });
});

test("a public code does not open a private layer", async ({ anonymousPhone, surveyMap, publicCode }) => {
  const reply = await anonymousPhone.get(`${getTilePath(surveyMap, "Water mains")}?publicCode=${publicCode}`);

  expect(reply).toEqual(buildProblem(404, "not_found"));
});

test("a public code opens no layer of a map that its survey does not use", async ({
  admin,
  anonymousPhone,
  surveyId,
  surveyMap,
  publicCode,
}) => {
  await admin.updateSurvey(surveyId, { webMapId: null });

  const reply = await anonymousPhone.get(`${getTilePath(surveyMap, "Wards")}?publicCode=${publicCode}`);

  expect(reply).toEqual(buildProblem(404, "not_found"));
});
