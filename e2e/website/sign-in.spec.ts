import { expect } from "@playwright/test";
import { getDevelopmentProvider, requestPhoneToken, signInAtProvider, submitSignIn } from "./account-helpers";
import { test } from "./fixtures";

const MAX_FAILED_LOGIN_COUNT = 10;

async function startSingleSignOn(visitor, email: string) {
  await visitor.fillField("E-mail", email);
  await visitor.pressButton("Use single sign-on");
}

test.describe("password sign-in", () => {
  test("returns to the page that was first asked for", async ({ visitor, adminLogin, page }) => {
    await visitor.openPage("/members?tab=groups");

    await submitSignIn(visitor, adminLogin);

    await expect(visitor.getText("No groups yet")).toBeVisible();
    await expect(page).toHaveURL(/\/admin\/members\?tab=groups$/);
  });

  test("shows a wrong password beside its field", async ({ visitor, adminLogin, page }) => {
    await visitor.openPage("/sign-in");

    await submitSignIn(visitor, { ...adminLogin, password: "wrong password" });

    await expect(page.getByRole("textbox", { name: "Password" })).toHaveAccessibleDescription(/do not match/);
    expect(await visitor.listAccessibilityViolations()).toEqual([]);
  });

  test("reveals the password on request", async ({ visitor, page }) => {
    await visitor.openPage("/sign-in");

    await visitor.pressButton("Show password");

    await expect(page.getByRole("textbox", { name: "Password" })).toHaveAttribute("type", "text");
  });

  test("explains how to reset a forgotten password", async ({ visitor }) => {
    await visitor.openPage("/sign-in");

    await visitor.pressButton("Forgot your password?");

    await expect(visitor.getText(/Ask an administrator/)).toBeVisible();
  });

  test("asks to wait after too many failures", async ({ visitor, adminLogin }) => {
    for (let count = 0; count < MAX_FAILED_LOGIN_COUNT; count++) {
      await requestPhoneToken({ ...adminLogin, password: "wrong password" });
    }
    await visitor.openPage("/sign-in");

    await submitSignIn(visitor, adminLogin);

    await expect(visitor.getText(/Too many tries/)).toBeVisible();
  });

  test("shows a member the no-permission page", async ({ visitor, member }) => {
    await visitor.openPage("/members");

    await submitSignIn(visitor, member);

    await expect(visitor.getText("This website is for administrators")).toBeVisible();
    expect(await visitor.listAccessibilityViolations()).toEqual([]);
  });
});

test.describe("single sign-on", () => {
  test("returns to the page that was first asked for", async ({ visitor, admin, adminLogin, page }) => {
    await admin.setIdentityProvider(getDevelopmentProvider());
    await visitor.openPage("/members");

    await startSingleSignOn(visitor, adminLogin.email);
    await signInAtProvider(page, adminLogin.email);

    await expect(visitor.getButton("Invite member")).toBeVisible();
  });

  test("refuses the provider's sign-in as someone else", async ({
    visitor,
    admin,
    adminLogin,
    member,
    page,
  }) => {
    await admin.setIdentityProvider(getDevelopmentProvider());
    await visitor.openPage("/sign-in");

    await startSingleSignOn(visitor, adminLogin.email);
    await signInAtProvider(page, member.email);

    await expect(visitor.getText(/You signed in with a different account/)).toBeVisible();
  });

  test("says when the organization has no provider", async ({ visitor, adminLogin }) => {
    await visitor.openPage("/sign-in");

    await startSingleSignOn(visitor, adminLogin.email);

    await expect(visitor.getText(/Single sign-on is not set up/)).toBeVisible();
  });

  test("refuses a return that this tab did not start", async ({ visitor }) => {
    await visitor.openPage("/sso?code=unknown");

    await expect(visitor.getText(/That sign-in has expired/)).toBeVisible();
  });
});
