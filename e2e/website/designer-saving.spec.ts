import { expect, type Page } from "@playwright/test";
import { MARKUP_TEXT } from "../support/website-driver";
import { test, TREE_SURVEY } from "./designer-fixtures";

const FAILURE_TEXT = "Your latest changes are not saved yet";

test("an edit made offline is saved when the connection returns", async ({
  site,
  context,
  designer,
  getSavedDraft,
}) => {
  await context.setOffline(true);
  await designer.setLabel("Kind");
  await expect(site.getText(FAILURE_TEXT)).toBeVisible();

  await context.setOffline(false);

  expect((await getSavedDraft()).questions[0].labels.en).toBe("Kind");
});

test("a narrow window shows a failed save however far it is scrolled", async ({
  site,
  page,
  context,
  designer,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await designer.selectQuestion("Girth");
  await context.setOffline(true);

  await designer.editor.getByRole("checkbox", { name: "Hidden" }).check();

  await expect(site.getText("Changes are not saved yet")).toBeInViewport();
});

test("leaving at once saves first", async ({ page, designer, admin, surveyId }) => {
  await designer.setLabel("Kind");

  await page.getByRole("link", { name: "Share", exact: true }).click();

  await expect(page).toHaveURL(/share$/);
  expect((await admin.getDraft(surveyId)).questions[0].labels.en).toBe("Kind");
});

test("coming back shows the saved draft, not the one first loaded", async ({ page, designer }) => {
  await designer.setLabel("Kind");
  await page.getByRole("link", { name: "Share", exact: true }).click();
  await expect(designer.outline).toBeHidden();

  await page.getByRole("link", { name: "Design", exact: true }).click();

  await expect(designer.getRow("Kind")).toBeVisible();
});

test("leaving with a change that cannot be saved asks first", async ({ site, page, designer }) => {
  await page.route("**/draft?*", (route) => route.abort());
  await designer.setLabel("Kind");

  await page.getByRole("link", { name: "Share", exact: true }).click();
  await site.pressDialogButton("Stay here");

  await expect(designer.getField("Label in English")).toHaveValue("Kind");
});

test("closing the tab with an unsaved change asks first", async ({ page, designer }) => {
  await page.route("**/draft?*", (route) => route.abort());
  await designer.selectQuestion("Girth");
  await designer.setLabel("Kind");
  const dialogPromise = page.waitForEvent("dialog");

  await page.reload();

  expect((await dialogPromise).type()).toBe("beforeunload");
});

test.describe("a change that could not be saved", () => {
  const DAY_MS = 24 * 60 * 60 * 1000;

  function countBackups(page: Page) {
    return page.evaluate(
      () =>
        new Promise((resolve) => {
          const openRequest = indexedDB.open("cairnfield-designer");
          openRequest.onsuccess = () => {
            const countRequest = openRequest.result.transaction("backups").objectStore("backups").count();
            countRequest.onsuccess = () => resolve(countRequest.result);
          };
        }),
    );
  }

  test.beforeEach(async ({ site, page, designer }) => {
    await page.route("**/draft?*", (route) => route.abort());
    await designer.setLabel("Kind");
    await site.getText(FAILURE_TEXT).waitFor();
    await expect.poll(() => countBackups(page)).toBe(1);
  });

  test("is restored after a reload", async ({ site, page, admin, surveyId }) => {
    await page.reload();
    await site.getText("Your unsaved changes from last time are restored.").waitFor();
    await page.unroute("**/draft?*");

    await expect.poll(async () => (await admin.getDraft(surveyId)).questions[0].labels.en).toBe("Kind");
  });

  test("makes a sign-out ask first", async ({ site, designer }) => {
    await site.chooseMenuItem(/^Account menu/, "Sign out");

    await site.pressDialogButton("Stay here");

    await expect(designer.getField("Label in English")).toHaveValue("Kind");
  });

  test("is deleted from the browser by a sign-out after its tab has closed", async ({ site, page }) => {
    await site.openPage("/members");
    await site.chooseMenuItem(/^Account menu/, "Sign out");
    await site.getButton("Sign in").waitFor();

    await expect.poll(() => countBackups(page)).toBe(0);
  });

  test("expires after a week", async ({ page }) => {
    await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);

    await page.reload();

    await expect.poll(() => countBackups(page)).toBe(0);
  });
});

test("a change that was given up on leaving is not restored", async ({
  site,
  page,
  designer,
  getSavedDraft,
}) => {
  await page.route("**/draft?*", (route) => route.abort());
  await designer.setLabel("Kind");
  await page.getByRole("link", { name: "Share", exact: true }).click();
  await site.pressDialogButton("Leave and lose changes");
  await designer.outline.waitFor({ state: "hidden" });
  await page.unroute("**/draft?*");

  await page.getByRole("link", { name: "Design", exact: true }).click();

  expect((await getSavedDraft()).questions[0].labels.en).toBe("Species");
});

test("saving resumes after signing in again", async ({
  site,
  page,
  context,
  designer,
  adminLogin,
  getSavedDraft,
}) => {
  await context.clearCookies();
  await designer.setLabel("Kind");

  await page.getByRole("dialog").getByLabel("Password", { exact: true }).fill(adminLogin.password);
  await site.pressDialogButton("Sign in");

  expect((await getSavedDraft()).questions[0].labels.en).toBe("Kind");
});

test("another admin's change appears when nothing is unsaved", async ({
  page,
  designer,
  admin,
  surveyId,
}) => {
  await admin.saveDraft(surveyId, { ...TREE_SURVEY, questions: TREE_SURVEY.questions.slice(0, 1) });

  await page.evaluate(() => window.dispatchEvent(new Event("visibilitychange")));

  await expect.poll(() => designer.listRows()).toEqual(["Species"]);
});

test("another admin's change to something else is merged", async ({
  designer,
  admin,
  surveyId,
  getSavedDraft,
}) => {
  await admin.saveDraft(surveyId, { ...TREE_SURVEY, title: "Park trees" });

  await designer.setLabel("Kind");

  const { title, questions } = await getSavedDraft();
  expect([title, questions[0].labels.en]).toEqual(["Park trees", "Kind"]);
});

for (const { choice, expectedTitle } of [
  { choice: "Keep mine Street trees", expectedTitle: "Street trees" },
  { choice: `Keep theirs ${MARKUP_TEXT}`, expectedTitle: MARKUP_TEXT },
]) {
  test(`a conflict is settled by choosing "${choice}"`, async ({
    site,
    page,
    context,
    designer,
    admin,
    surveyId,
    getSavedDraft,
  }) => {
    await designer.openSettings();
    await context.setOffline(true);
    await site.fillField("Survey title", "Street trees");
    await admin.saveDraft(surveyId, { ...TREE_SURVEY, title: MARKUP_TEXT, responseTitle: "${species}" });
    await context.setOffline(false);

    await page.getByRole("radio", { name: choice }).click();
    expect(await site.listAccessibilityViolations()).toEqual([]);
    await site.pressDialogButton("Save these choices");

    expect(await getSavedDraft()).toMatchObject({ title: expectedTitle, responseTitle: "${species}" });
  });
}
