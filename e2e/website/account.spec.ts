import { expect } from "@playwright/test";
import { DEMO_ADMIN } from "@/dev/demo/logins";
import { WebsiteDriver } from "../support/website-driver";
import { requestPhoneToken, submitSignIn } from "./account-helpers";
import { test } from "./fixtures";

const NEW_PASSWORD = "a new long password";

test.describe("the account menu", () => {
  test("signs out, also after a reload", async ({ site }) => {
    await site.openPage("/members");
    await site.chooseMenuItem(/^Account menu/, "Sign out");
    await expect(site.getButton("Sign in")).toBeVisible();

    await site.openPage("/members");

    await expect(site.getButton("Sign in")).toBeVisible();
  });

  test("is the only way to sign out: the address alone does not", async ({ site, page }) => {
    await site.openPage("/sign-out");

    await expect(page).toHaveURL(/\/account$/);
  });

  test("leaves no cached data for the next user", async ({ site, adminLogin, page }) => {
    await site.openPage("/members");
    await expect(site.getText(adminLogin.email)).toBeVisible();
    await site.chooseMenuItem(/^Account menu/, "Sign out");
    // With this request pending, the table could come only from the cache.
    await page.route("**/users", () => undefined);

    await submitSignIn(site, DEMO_ADMIN);
    await page.getByRole("link", { name: "Members" }).click();

    await expect(page.getByRole("heading", { name: "Members" })).toBeVisible();
    await expect(site.getText(adminLogin.email)).toBeHidden();
  });

  test("another tab's change of user closes this tab's page and dialog", async ({ site, member, page }) => {
    await site.openPage("/members");
    await site.pressButton("New group");
    const otherTab = new WebsiteDriver(await page.context().newPage());
    await otherTab.openPage("/account");
    await otherTab.chooseMenuItem(/^Account menu/, "Sign out");

    await submitSignIn(otherTab, member);

    await expect(site.getText("This website is for administrators")).toBeVisible();
    await expect(page.getByRole("dialog")).toBeHidden();
  });

  test("remembers the dark appearance", async ({ site, page }) => {
    await site.openPage("/account");
    await site.pressButton(/^Account menu/);
    expect(await site.listAccessibilityViolations()).toEqual([]);

    await page.getByRole("menuitemradio", { name: "Dark" }).click();
    await page.reload();

    await expect(page.locator("html")).toHaveAttribute("data-mantine-color-scheme", "dark");
  });
});

test.describe("changing one's own password", () => {
  async function submitPasswordChange(site, currentPassword: string) {
    await site.openPage("/account");
    await site.fillField("Current password", currentPassword);
    await site.fillField("New password", NEW_PASSWORD);
    await site.pressButton("Change password");
  }

  test("stores the new password", async ({ site, adminLogin }) => {
    await submitPasswordChange(site, adminLogin.password);

    await expect(site.getText("Your password is changed.")).toBeVisible();
    expect(await requestPhoneToken({ ...adminLogin, password: NEW_PASSWORD })).toBeDefined();
  });

  test("needs the current password", async ({ site }) => {
    await submitPasswordChange(site, "wrong password");

    await expect(site.getText("That is not your current password.")).toBeVisible();
    expect(await site.listAccessibilityViolations()).toEqual([]);
  });
});
