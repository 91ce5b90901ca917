import { expect } from "@playwright/test";
import { buildDefinition } from "@/dev/demo/survey-builder";
import { createTreePhoto } from "../support/photos";
import { MARKUP_TEXT } from "../support/website-driver";
import { test as baseTest } from "./fixtures";
import { createInspection } from "./response-detail-fixtures";
import { REMARK } from "./web-form-surveys";

const test = baseTest.extend<{ inspection: Awaited<ReturnType<typeof createInspection>> }>({
  inspection: async ({ admin }, provide) => provide(await createInspection(admin)),
});

test("the panel shows answers and files by the response's own version", async ({
  site,
  page,
  admin,
  inspection,
}) => {
  await admin.publishVersion(inspection.surveyId, buildDefinition({ questions: [REMARK] }));

  await site.openPage(inspection.panelPath);

  const panel = page.getByRole("region", { name: "Response", exact: true });
  await expect(panel.getByRole("heading", { level: 2 })).toHaveText("T-04182");
  await expect(panel.getByRole("definition")).toContainText([
    "Poor",
    "accurate to 3 m",
    MARKUP_TEXT,
    "Not arrived yet",
  ]);
  await expect(panel.getByRole("table", { name: "Wounds" }).getByRole("cell")).toHaveText(["Mower"]);
  await expect(panel.getByLabel("Voice note")).toHaveJSProperty("duration", 1);
  expect(await site.listAccessibilityViolations()).toEqual([]);
  await site.pressButton("Enlarge: Photo");
  await expect(page.getByRole("dialog").getByRole("img", { name: "Photo" })).toHaveJSProperty(
    "naturalWidth",
    4000,
  );
});

test("an edit replaces one file and keeps the others, also after a failed upload", async ({
  site,
  page,
  admin,
  inspection,
}) => {
  const [original] = await admin.listResponses(inspection.surveyId);
  await site.openPage(inspection.panelPath);
  await page.getByRole("link", { name: "Edit", exact: true }).click();
  await site.fillField("Tree tag", "T-05000");
  await page
    .locator("[data-question-name=photo] input[type=file]")
    .last()
    .setInputFiles({ name: "tree.jpg", mimeType: "image/jpeg", buffer: await createTreePhoto(6) });
  await expect(page.getByRole("img", { name: "Photo" })).toHaveAttribute("src", /^blob:/);
  expect(await site.listAccessibilityViolations()).toEqual([]);
  await page.route("**/responses/*/attachments", (route) => route.abort(), { times: 1 });
  await site.pressButton("Save changes");
  await site.getText("Saving did not finish").waitFor();

  await site.pressButton("Save changes");

  await expect(site.getText("Tree tag from T-04182 to T-05000")).toBeVisible();
  const [{ attachments }] = await admin.listResponses(inspection.surveyId);
  expect(attachments[0]).toMatchObject({
    id: expect.not.stringMatching(original.attachments[0].id),
    isReceived: true,
  });
  expect(attachments.slice(1)).toEqual(original.attachments.slice(1));
});

test("an edit is combined with one that was saved meanwhile", async ({ site, admin, inspection }) => {
  await site.openPage(inspection.editPath);
  await site.fillField("Remark", "Leaning");
  await admin.editResponse(inspection.id, { tag: "T-05000" });
  await site.pressButton("Save changes");

  await site.pressButton("Combine the changes");
  await site.getText("These are both sets of changes").waitFor();
  await site.pressButton("Save changes");

  await site.getText("Your changes were saved.").waitFor();
  const [{ answers }] = await admin.listResponses(inspection.surveyId);
  expect(answers).toMatchObject({ tag: "T-05000", remark: "Leaning" });
});

test("an invalid edit is not saved, and is discarded only after a question", async ({
  site,
  page,
  admin,
  inspection,
}) => {
  await site.openPage(inspection.editPath);
  await site.fillField("Tree tag", "");
  await site.pressButton("Save changes");
  await expect(page.getByRole("textbox", { name: "Tree tag" })).toBeFocused();

  await page.getByRole("link", { name: "Cancel" }).click();
  await site.pressDialogButton("Discard changes");

  await expect(page.getByRole("heading", { name: "T-04182", exact: true })).toBeVisible();
  expect(await admin.listResponses(inspection.surveyId)).toMatchObject([{ answers: { tag: "T-04182" } }]);
});

test("a deleted response stays open and can be restored", async ({ site, page, admin, inspection }) => {
  await site.openPage(inspection.panelPath);
  await site.pressButton("Delete");
  await site.pressDialogButton("Delete response");
  await page.getByRole("listitem").filter({ hasText: "deleted" }).waitFor();
  expect(await admin.listResponses(inspection.surveyId)).toEqual([]);

  await site.pressButton("Restore");

  await site.getText("The response was restored.").waitFor();
  expect(await admin.listResponses(inspection.surveyId)).toHaveLength(1);
});

test("the print page is light and has pictures and a map, but no controls", async ({
  site,
  page,
  inspection,
}) => {
  await page.emulateMedia({ media: "print", colorScheme: "dark" });

  await site.openPage(inspection.printPath);

  await expect(page.getByRole("heading", { name: "T-04182" })).toHaveCSS("color", "rgb(34, 20, 29)");
  await expect(page.getByRole("img", { name: "Photo" })).toHaveJSProperty("naturalWidth", 4000);
  await expect(page.getByRole("img", { name: "Signature" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Map of the response's location" })).toBeVisible();
  await expect(page.getByRole("button")).toHaveCount(0);
  expect(await site.listAccessibilityViolations()).toEqual([]);
});
