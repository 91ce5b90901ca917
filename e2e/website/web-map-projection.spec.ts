import { expect, type Route } from "@playwright/test";
import { chooseProjection, getReadout, getStoredMap, test } from "./web-map-fixtures";

test("keeps each bookmark on the same ground when the projection changes", async ({
  site,
  admin,
  openEditor,
}) => {
  await openEditor();
  const { bookmarks } = await getStoredMap(admin);
  await site.pressButton("Change projection");
  await chooseProjection(site, "4326", /EPSG:4326/);
  await site.pressDialogButton("Change projection");

  await expect(getReadout(site.page)).toContainText(/Lon -4\.08\d+Lat 52\.7\d+/);
  expect((await getStoredMap(admin)).bookmarks).toMatchObject(bookmarks.map(({ bounds }) => ({ bounds })));
});

test("refuses a projection that cannot show a bookmark", async ({ site, openEditor }) => {
  await openEditor();
  await site.pressButton("Change projection");
  await chooseProjection(site, "2263", /EPSG:2263/);
  await site.pressDialogButton("Change projection");

  await expect(
    site.getText(/The bookmark “.+” is outside the area that .+Long Island.+ covers/),
  ).toBeVisible();
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("typing replaces a projection name that arrived after the field was focused", async ({ site, page }) => {
  const projectionRoute = new Promise<Route>((resolve) => void page.route("**/projections/3857", resolve));
  const field = page.getByRole("combobox", { name: "Projection" });
  await site.openPage("/web-maps");
  await site.pressButton("New web map");
  await expect(page.getByRole("textbox", { name: "Title" })).toBeFocused();
  await field.focus();
  await (await projectionRoute).continue();
  await expect(field).toHaveValue(/Pseudo-Mercator/);

  await page.keyboard.type("27700");

  await expect(field).toHaveValue("27700");
});
