import { expect } from "@playwright/test";
import { getTagCells, test } from "./response-table-fixtures";

function buildLocation(lat: number, lon: number) {
  return { lat, lon, accuracyM: 4, source: "gps" } as const;
}

test("the table follows the map's area", async ({ site, page, openResponses }) => {
  await openResponses([
    { tag: "South", location: buildLocation(52, -4) },
    { tag: "Middle", location: buildLocation(52.1, -4) },
    { tag: "North", location: buildLocation(52.2, -4) },
  ]);
  await page.getByRole("checkbox", { name: "Filter by map area" }).click();
  await site.getText("1–3 of 3 matching responses").waitFor();

  await page.getByTitle("Zoom in").click();

  await expect(getTagCells(page)).toHaveText(["Middle"]);
});

test("a reload keeps the area of the map filter", async ({ site, page, openResponses }) => {
  await openResponses([
    { tag: "South", location: buildLocation(52, -4) },
    { tag: "North", location: buildLocation(52.2, -4) },
  ]);
  const areaCheckbox = page.getByRole("checkbox", { name: "Filter by map area" });
  await areaCheckbox.click();
  await site.getText("1–2 of 2 matching responses").waitFor();
  const expectedUrl = page.url();

  await page.reload();

  await expect(areaCheckbox).toBeEnabled();
  expect(page.url()).toBe(expectedUrl);
});

test("opening a response narrows the map and keeps the area of the filter", async ({
  site,
  page,
  openResponses,
}) => {
  await openResponses([
    { tag: "West", location: buildLocation(52, -4.5) },
    { tag: "East", location: buildLocation(52, -4) },
  ]);
  await page.getByRole("checkbox", { name: "Filter by map area" }).click();
  await site.getText("1–2 of 2 matching responses").waitFor();
  const expectedFilter = new URL(page.url()).searchParams.get("filter");
  const narrowMapRequest = page.waitForResponse("**/map-points");

  await site.pressButton("Open West");
  await narrowMapRequest;

  expect(new URL(page.url()).searchParams.get("filter")).toBe(expectedFilter);
  await expect(getTagCells(page)).toHaveText(["East", "West"]);
});

test("the northernmost point is below the map's controls on a phone", async ({
  site,
  page,
  openResponses,
}) => {
  await page.setViewportSize({ width: 360, height: 760 });
  await openResponses([
    { tag: "South", location: buildLocation(52, -4) },
    { tag: "North", location: buildLocation(52.2, -4) },
  ]);
  // With the area filter on, the map does not pan to the open response.
  await page.getByRole("checkbox", { name: "Filter by map area" }).click();
  await site.getText("1–2 of 2 matching responses").waitFor();

  await site.pressButton("Open North");

  const marker = await page.getByRole("application").getByText("North").locator("..").boundingBox();
  const control = await page.getByRole("combobox", { name: "Colour by" }).boundingBox();
  expect(marker.y + marker.height / 2).toBeGreaterThan(control.y + control.height);
});
