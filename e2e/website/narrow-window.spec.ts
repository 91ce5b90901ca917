import { expect } from "@playwright/test";
import { PARK_FEEDBACK } from "@/dev/demo/park-feedback";
import { DesignerDriver } from "../support/designer-driver";
import { test } from "./fixtures";
import { createInspection } from "./response-detail-fixtures";

test.use({ viewport: { width: 320, height: 640 } });

test("a toast stays above the Restore button of a deleted response", async ({ site, page, admin }) => {
  await site.openPage((await createInspection(admin)).panelPath);
  await site.pressButton("Delete");

  await site.pressButton("Delete response");

  const toast = page.getByRole("status").filter({ hasText: "The response was deleted." });
  // Hovering waits for the slide-in to end, and keeps the toast open.
  await toast.hover();
  const toastBox = await toast.boundingBox();
  const buttonBox = await site.getButton("Restore").boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
});

test("a cascade's choice row fits the window's width", async ({ site }) => {
  const designer = new DesignerDriver(site);
  await designer.openSurvey(await designer.createSurvey(PARK_FEEDBACK));
  await designer.outline.getByRole("treeitem", { name: /^Where in/ }).click();

  await designer.getField("Choice 1 label").evaluate((field) => field.scrollIntoView({ block: "center" }));

  await expect(designer.getField("Choice 1 stored value")).toBeInViewport({ ratio: 1 });
  await expect(site.getButton("Delete choice 1")).toBeInViewport({ ratio: 1 });
});
