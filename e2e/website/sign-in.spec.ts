import { expect } from "@playwright/test";
import { DEMO_ADMIN, DEMO_ORGANIZATION_NAME } from "@/dev/demo/logins";
import { WebsiteDriver } from "../support/website-driver";
import { getDevelopmentProvider, inviteMember, requestPhoneToken, signInAtProvider } from "./account-helpers";
import { test } from "./fixtures";

const NEW_PASSWORD = "a new long password";
const MAX_FAILED_LOGIN_COUNT = 10;

async function submitSignIn(visitor, { email, password }) {
  await visitor.fillField("E-mail", email);
  await visitor.fillField("Password", password);
  await visitor.pressButton("Sign in");
}

async function startSingleSignOn(visitor, email: string) {
  await visitor.fillField("E-mail", email);
  await visitor.pressButton("Use single sign-on");
}

/** Leaves the organization's name typed but unsaved, behind the sign-in dialog. */
async function expireSessionWhileTyping(site) {
  await site.openPage("/organization");
  await site.fillField("Organization name", "Unsaved name");
  await site.page.context().clearCookies();
  await site.pressButton("Rename");
  await expect(site.getText("Your sign-in has expired")).toBeVisible();
}

async function submitNewPassword(visitor, password: string) {
  await visitor.fillField("New password", password);
  await visitor.pressButton("Set password");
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

test.describe("an expired session", () => {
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
});

test.describe("the account menu", () => {
  test("signs out, also after a reload", async ({ site }) => {
    await site.openPage("/members");
    await site.chooseMenuItem(/^Account menu/, "Sign out");
    await expect(site.getButton("Sign in")).toBeVisible();

    await site.openPage("/members");

    await expect(site.getButton("Sign in")).toBeVisible();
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
