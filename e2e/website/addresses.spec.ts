import { expect } from "@playwright/test";
import { DEMO_ADDRESSES_PATH } from "@/dev/demo/web-map";
import { MARKUP_TEXT, type WebsiteDriver } from "../support/website-driver";
import { test } from "./fixtures";

async function chooseFile(site: WebsiteDriver, csv: string) {
  await site.openPage("/organization");
  await site.pressButton(/^(Upload CSV|Replace list)$/);
  await site.page
    .locator("input[type=file]")
    .setInputFiles({ name: "addresses.csv", mimeType: "text/csv", buffer: Buffer.from(csv) });
}

async function searchAddresses(site: WebsiteDriver, searchText: string) {
  await site.fillField("Try a search", searchText);
  await site.pressButton("Search");
}

test("finds an uploaded address, and shows it as text", async ({ site }) => {
  await chooseFile(site, `label,lat,lon\n${MARKUP_TEXT} Lane,52.73,-4.08`);
  await site.pressDialogButton("Upload");
  await searchAddresses(site, "lane");

  await expect(site.getText("1 address")).toBeVisible();
  await expect(site.getText(`${MARKUP_TEXT} Lane`)).toBeVisible();
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("reads x and y in the chosen projection", async ({ site }) => {
  await chooseFile(site, "label,x,y\nTown Hall,259525,316825");
  await site.page.getByRole("radio", { name: "x and y in a projection" }).check();
  await site.page.getByRole("combobox", { name: "Projection" }).fill("27700");
  await site.page.getByRole("option", { name: /EPSG:27700/ }).click();
  await site.pressDialogButton("Upload");
  await searchAddresses(site, "town hall");

  await expect(site.getText(/^52\.73\d+, -4\.08\d+$/)).toBeVisible();
});

test("names a refused row and its cause, and keeps the stored list", async ({ site, admin }) => {
  await admin.uploadAddresses(DEMO_ADDRESSES_PATH);
  const storedList = await admin.getAddressList();
  await chooseFile(site, "label,lat,lon\nTown Hall,52.73,-4.08\nLibrary,north,-4.08");
  await site.pressDialogButton("Upload");

  await expect(site.getText(/^Row 3: "north" in the column lat is not a number/)).toBeVisible();
  expect(await admin.getAddressList()).toEqual(storedList);
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("says when no address matches", async ({ site, admin }) => {
  await admin.uploadAddresses(DEMO_ADDRESSES_PATH);
  await site.openPage("/organization");
  await searchAddresses(site, "zzzz");

  await expect(site.getText("No address matches. Try fewer words.")).toBeVisible();
});

test("opens the list to public surveys", async ({ site, admin }) => {
  await admin.uploadAddresses(DEMO_ADDRESSES_PATH);
  await site.openPage("/organization");
  await site.page.getByRole("switch", { name: "Public surveys may search it" }).press("Space");

  await expect.poll(() => admin.getAddressList()).toMatchObject({ isPublic: true });
});

test("deletes the list", async ({ site, admin }) => {
  await admin.uploadAddresses(DEMO_ADDRESSES_PATH);
  await site.openPage("/organization");
  await site.pressButton("Delete the address list");
  await site.pressDialogButton("Delete list");

  await expect(site.getText("No addresses yet")).toBeVisible();
  expect(await admin.getAddressList()).toMatchObject({ count: 0 });
});
