import { expect } from "@playwright/test";
import { DEMO_ORGANIZATION_NAME } from "@/dev/demo/logins";
import { inviteMember } from "./account-helpers";
import { test } from "./fixtures";

const NEW_PASSWORD = "a new long password";

async function submitNewPassword(visitor, password: string) {
  await visitor.fillField("New password", password);
  await visitor.pressButton("Set password");
}

test.describe("an invitation link", () => {
  test("leaves the address bar and survives a reload", async ({ visitor, adminLogin, page }) => {
    await page.goto((await inviteMember(adminLogin)).link.url);
    await expect(page).toHaveURL(/\/admin\/set-password$/);

    await page.reload();

    await expect(visitor.getText(`Choose a password to join ${DEMO_ORGANIZATION_NAME}.`)).toBeVisible();
    expect(await visitor.listAccessibilityViolations()).toEqual([]);
  });

  test("gives a member the server address for the phone", async ({ visitor, adminLogin, page }) => {
    await page.goto((await inviteMember(adminLogin)).link.url);

    await submitNewPassword(visitor, NEW_PASSWORD);

    await expect(page.getByRole("textbox", { name: "Server address" })).toHaveValue(process.env.SERVER_URL);
    expect(await visitor.listAccessibilityViolations()).toEqual([]);
  });

  test("takes an admin to Surveys", async ({ visitor, adminLogin, page }) => {
    await page.goto((await inviteMember(adminLogin, { role: "admin" })).link.url);

    await submitNewPassword(visitor, NEW_PASSWORD);

    await expect(visitor.getButton(/^Account menu/)).toBeVisible();
    await expect(page).toHaveURL(/\/admin\/surveys$/);
  });

  test("refuses a short password", async ({ visitor, adminLogin, page }) => {
    await page.goto((await inviteMember(adminLogin)).link.url);

    await submitNewPassword(visitor, "short");

    await expect(visitor.getText(/That is too short/)).toBeVisible();
  });

  test("is refused once it has been used", async ({ visitor, adminLogin, page }) => {
    const { link } = await inviteMember(adminLogin);
    await page.goto(link.url);
    await submitNewPassword(visitor, NEW_PASSWORD);
    await expect(visitor.getText("Your password is set")).toBeVisible();
    await visitor.openPage("/account");

    await page.goto(link.url);

    await expect(visitor.getText("This link no longer works")).toBeVisible();
    expect(await visitor.listAccessibilityViolations()).toEqual([]);
  });
});
