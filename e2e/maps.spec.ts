import { expect } from "@playwright/test";
import { LOCATION_SURVEY } from "@/test/surveys";
import { test } from "./support/fixtures";

const HARBOUR_POSITION = "52.72840, -4.08750";
const FAR_POSITION = "51.00000, -1.00000";

/** The tiles of the top map that have decoded. */
function countDrawnTiles(app) {
  return app
    .getMap()
    .getByTestId("map-tile")
    .evaluateAll((images) => images.filter((image) => image.naturalWidth === 256).length);
}

async function reopenPickerOffline(app, position: string) {
  await app.setSwitch("Airplane mode", true);
  await app.setGpsPosition(position);
  await app.page.reload();
  await app.openSurvey("Site visit");
  await app.startResponse();
  await app.getText(/^GPS ready/).waitFor();
  await app.pressButton("Map");
}

test("a viewed area still draws after airplane mode and a restart", async ({ app, openNewResponse }) => {
  await app.openWelcome();
  await app.setGpsPosition(HARBOUR_POSITION);
  await openNewResponse(LOCATION_SURVEY);
  await app.getText(/^GPS ready/).waitFor();
  await app.pressButton("Map");
  await app.waitForMapTiles();
  const viewedTileCount = await countDrawnTiles(app);

  await reopenPickerOffline(app, HARBOUR_POSITION);

  await expect.poll(() => countDrawnTiles(app)).toBe(viewedTileCount);
  expect(viewedTileCount).toBeGreaterThanOrEqual(6);
});

test("a downloaded bookmark draws offline without having been viewed", async ({ app, openSurveyHome }) => {
  await openSurveyHome(LOCATION_SURVEY);
  await app.pressButton("Open the map full screen");
  await app.pressButton("Offline maps");
  await app.pressButton(/^Harbour, About/);
  await app.getText(/^Saved · /).waitFor();

  await reopenPickerOffline(app, HARBOUR_POSITION);

  await expect.poll(() => countDrawnTiles(app)).toBeGreaterThanOrEqual(6);
  await expect(app.getText("No map is saved for this area")).toBeHidden();
});

test("offline with nothing saved, the picker says so and takes typed coordinates", async ({
  app,
  page,
  openSurveyHome,
}) => {
  await openSurveyHome(LOCATION_SURVEY);
  await page.getByRole("button", { name: "New response" }).waitFor();
  await reopenPickerOffline(app, FAR_POSITION);
  await app.getText("No map is saved for this area").waitFor();

  await page.getByRole("dialog").getByRole("button", { name: "Type coordinates" }).click();
  await app.fillField("Latitude", "52 43 48 N");
  await app.fillField("Longitude", "-4,08");
  await app.pressButton("Use these coordinates");
  await app.pressButton("Confirm");

  await expect(page.getByTestId("lat-figure")).toHaveText("52.73000");
  await expect(app.getText("Source: typed")).toBeVisible();
});

test("a public contributor finds an address and sees only public layers", async ({
  app,
  page,
  admin,
  publishSurvey,
}) => {
  const surveyId = await publishSurvey(LOCATION_SURVEY);
  const { publicCode } = await admin.updateSurvey(surveyId, { access: "public" });
  await app.openPublicEntry();
  await app.openPublicCode(publicCode);
  await app.pressButton("Address");

  await app.searchAddress("high st");
  await page
    .getByRole("button", { name: /High Street/ })
    .first()
    .click();
  await app.pressButton("Layers");

  await expect(page.getByRole("switch")).toHaveText([/Wards/, /Street map/]);
  await app.pressButton("Close");
  await app.pressButton("Confirm");
  await expect(app.getText("Source: search")).toBeVisible();
});
