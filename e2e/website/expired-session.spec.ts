import { expect } from "@playwright/test";
import { getDevelopmentProvider, signInAtProvider } from "./account-helpers";
import { test } from "./fixtures";

/** Leaves the organization's name typed but unsaved, behind the sign-in dialog. */
async function expireSessionWhileTyping(site) {
  await site.openPage("/organization");
  await site.fillField("Organization name", "Unsaved name");
  await site.page.context().clearCookies();
  await site.pressButton("Rename");
  await expect(site.getText("Your sign-in has expired")).toBeVisible();
}

test("keeps unsaved input through a password sign-in", async ({ site, adminLogin, page }) => {
  await expireSessionWhileTyping(site);
  expect(await site.listAccessibilityViolations()).toEqual([]);

  await site.fillField("Password", adminLogin.password);
  await site.pressDialogButton("Sign in");

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByLabel("Organization name")).toHaveValue("Unsaved name");
});

test("keeps unsaved input through single sign-on", async ({ site, admin, adminLogin, page }) => {
  await admin.setIdentityProvider(getDevelopmentProvider());
  await expireSessionWhileTyping(site);

  const [popup] = await Promise.all([page.waitForEvent("popup"), site.pressButton("Use single sign-on")]);
  await signInAtProvider(popup, adminLogin.email);

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByLabel("Organization name")).toHaveValue("Unsaved name");
  await expect.poll(() => popup.isClosed()).toBe(true);
});

test("keeps a dialog's input when Escape is pressed", async ({ site, adminLogin, page }) => {
  await site.openPage("/members");
  await site.pressButton("New group");
  await site.fillField("Group name", "Unsaved name");
  await page.context().clearCookies();
  await site.pressDialogButton("Create group");
  await site.fillField("Password", adminLogin.password);

  await page.keyboard.press("Escape");
  await site.pressButton("Sign in");

  await expect(site.getText("Your sign-in has expired")).toBeHidden();
  await expect(page.getByLabel("Group name")).toHaveValue("Unsaved name");
});

test("loads the refused page after sign-in", async ({ site, adminLogin, page }) => {
  await site.openPage("/account");
  await expect(site.getButton("Change password")).toBeVisible();
  await page.context().clearCookies();
  await page.getByRole("link", { name: "Members" }).click();

  await site.fillField("Password", adminLogin.password);
  await site.pressDialogButton("Sign in");

  await expect(site.getText("It is just you so far")).toBeVisible();
});
