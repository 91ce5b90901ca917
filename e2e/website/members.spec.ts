import { expect } from "@playwright/test";
import { DEMO_FIELD_WORKER } from "@/dev/demo/logins";
import { MARKUP_TEXT } from "../support/website-driver";
import {
  createApiClient,
  createEmail,
  insertMembers,
  inviteMember,
  requestPhoneToken,
} from "./account-helpers";
import { test } from "./fixtures";

const MEMBER_NAME = DEMO_FIELD_WORKER.displayName;
const MEMBER_MENU = `Actions for ${MEMBER_NAME}`;

function getRow(page, text: string) {
  return page.getByRole("row").filter({ hasText: text });
}

async function submitInvitation(site, name: string, email: string) {
  await site.openPage("/members");
  await site.pressButton("Invite member");
  await site.fillField("Name", name);
  await site.fillField("E-mail", email);
  await site.pressDialogButton("Create invitation");
}

async function setPasswordByShownLink(site, password: string) {
  await site.page.goto(await site.page.getByRole("textbox", { name: "One-time link" }).inputValue());
  await site.fillField("New password", password);
  await site.pressButton("Set password");
  await expect(site.getText("Your password is set")).toBeVisible();
}

test.describe("the member list", () => {
  test("shows a member's role, status, groups and devices", async ({ site, admin, member, page }) => {
    await admin.createGroup({ name: "North crew", memberIds: [member.id] });
    await requestPhoneToken(member);

    await site.openPage("/members");

    await expect(getRow(page, member.email).getByRole("cell")).toContainText([
      MEMBER_NAME,
      "Member",
      "Active",
      "North crew",
      "1 device",
    ]);
    expect(await site.listAccessibilityViolations()).toEqual([]);
  });

  test("finds a name typed without its accents", async ({ site, adminLogin, page }) => {
    await inviteMember(adminLogin, { displayName: "José Núñez" });
    await site.openPage("/members");

    await site.fillField("Search members", "jose nunez");

    await expect(getRow(page, "@")).toHaveText([/José Núñez/]);
  });

  test("filters by status", async ({ site, adminLogin, page }) => {
    await inviteMember(adminLogin, { displayName: "Noor Haddad" });
    await site.openPage("/members");

    await site.chooseOption("Filter by status", "Invited");

    await expect(getRow(page, "@")).toHaveText([/Noor Haddad/]);
  });

  test("shows 2,000 members a page at a time", async ({ site, adminLogin, page }) => {
    await insertMembers(adminLogin.email, 1999);
    await site.openPage("/members");

    await site.pressButton("Next page");

    await expect(site.getText("51–100 of 2,000")).toBeVisible();
    await expect(getRow(page, "@")).toHaveCount(50);
  });

  test("searches every page", async ({ site, adminLogin, page }) => {
    await insertMembers(adminLogin.email, 1999);
    await site.openPage("/members");

    await site.fillField("Search members", "Crew 1999");

    await expect(getRow(page, "@")).toHaveText([/Crew 1999/]);
  });

  test("loads on retry after a failure", async ({ site, adminLogin, page }) => {
    await page.route("**/users", (route) => route.abort());
    await site.openPage("/members");
    await expect(site.getText("This could not be loaded")).toBeVisible();
    await page.unrouteAll();

    await site.pressButton("Try again");

    await expect(site.getText(adminLogin.email)).toBeVisible();
  });
});

test.describe("inviting", () => {
  test("gives a link that lets the member sign in on a phone", async ({ site }) => {
    const login = { email: createEmail("noor"), password: "a long password" };
    await submitInvitation(site, "Noor Haddad", login.email);
    await expect(site.getText(/^Works once, until/)).toBeVisible();
    expect(await site.listAccessibilityViolations()).toEqual([]);

    await setPasswordByShownLink(site, login.password);

    expect(await requestPhoneToken(login)).toBeDefined();
  });

  test("refuses an address that has an account", async ({ site, member }) => {
    await submitInvitation(site, "Noor Haddad", member.email);

    await expect(site.getText(/already has an account/)).toBeVisible();
    expect(await site.listAccessibilityViolations()).toEqual([]);
  });

  test("shows markup in a name as text", async ({ site, page }) => {
    await submitInvitation(site, MARKUP_TEXT, createEmail("markup"));

    await expect(page.getByRole("dialog", { name: "Send the invitation" })).toContainText(MARKUP_TEXT);
    await expect(getRow(page, MARKUP_TEXT)).toContainText("Invited");
  });
});

test.describe("managing a member", () => {
  test("a reset link replaces the password", async ({ site, member }) => {
    await site.openPage("/members");
    await site.chooseMenuItem(MEMBER_MENU, "Reset password");

    await setPasswordByShownLink(site, "a new long password");

    expect(await requestPhoneToken(member)).toBeUndefined();
    expect(await requestPhoneToken({ ...member, password: "a new long password" })).toBeDefined();
  });

  test("saves a new name and role", async ({ site, member, page }) => {
    await site.openPage("/members");
    await site.chooseMenuItem(MEMBER_MENU, "Edit name or role");
    await site.fillField("Name", "Robin Okafor");
    await page.getByRole("radio", { name: /^Administrator/ }).click();
    expect(await site.listAccessibilityViolations()).toEqual([]);

    await site.pressDialogButton("Save");

    await expect(getRow(page, member.email)).toContainText(/Robin Okafor.*Administrator/);
  });

  test("signing out devices revokes the phone's token", async ({ site, member, page }) => {
    const phone = createApiClient(await requestPhoneToken(member));
    await site.openPage("/members");
    await site.chooseMenuItem(MEMBER_MENU, "Sign out devices");
    await expect(site.getText(/Unsent work on the phone is kept/)).toBeVisible();
    expect(await site.listAccessibilityViolations()).toEqual([]);

    await site.pressDialogButton("Sign out devices");

    await expect(getRow(page, member.email)).toContainText("No devices");
    expect((await phone.GET("/surveys")).response.status).toBe(401);
  });

  test("a deactivated member cannot sign in until reactivated", async ({ site, member, page }) => {
    await site.openPage("/members");

    await site.chooseMenuItem(MEMBER_MENU, "Deactivate");
    await site.pressDialogButton("Deactivate");
    await expect(getRow(page, member.email)).toContainText("Deactivated");
    expect(await requestPhoneToken(member)).toBeUndefined();

    await site.chooseMenuItem(MEMBER_MENU, "Reactivate");
    await expect(getRow(page, member.email)).toContainText("Active");
    expect(await requestPhoneToken(member)).toBeDefined();
  });

  test("the last admin cannot be deactivated", async ({ site, adminLogin, page }) => {
    await site.openPage("/members");

    await site.pressButton(`Actions for ${adminLogin.displayName}`);

    await expect(page.getByRole("menuitem", { name: "Deactivate" })).toBeDisabled();
    await expect(site.getText(/needs one active administrator/)).toBeVisible();
    expect(await site.listAccessibilityViolations()).toEqual([]);
  });

  test("the last admin cannot become a member", async ({ site, adminLogin, page }) => {
    await site.openPage("/members");

    await site.chooseMenuItem(`Actions for ${adminLogin.displayName}`, "Edit name or role");

    await expect(page.getByRole("radio", { name: /^Member/ })).toBeDisabled();
    await expect(page.getByRole("dialog")).toContainText("needs one active administrator");
  });
});

test.describe("groups", () => {
  test("creates a group with its members", async ({ site, admin, member, page }) => {
    await site.openPage("/members");
    await site.pressButton("New group");
    await site.fillField("Group name", MARKUP_TEXT);
    await page.getByRole("checkbox", { name: MEMBER_NAME }).check();
    expect(await site.listAccessibilityViolations()).toEqual([]);

    await site.pressDialogButton("Create group");

    await expect(getRow(page, member.email)).toContainText(MARKUP_TEXT);
    expect(await admin.listGroups()).toMatchObject([{ name: MARKUP_TEXT, memberIds: [member.id] }]);
  });

  test("saves a new name and members", async ({ site, admin, adminLogin, member, page }) => {
    await admin.createGroup({ name: "North crew", memberIds: [member.id] });
    await site.openPage("/members?tab=groups");
    await site.chooseMenuItem("Actions for North crew", "Edit name or members");
    await site.fillField("Group name", "Office");
    await page.getByRole("checkbox", { name: MEMBER_NAME }).uncheck();
    await page.getByRole("checkbox", { name: adminLogin.displayName }).check();

    await site.pressDialogButton("Save");

    await expect(page.getByRole("tabpanel")).toHaveText(`Office1 member · ${adminLogin.displayName}`);
    expect(await site.listAccessibilityViolations()).toEqual([]);
  });

  test("deletes a group after stating the consequence", async ({ site, admin }) => {
    await admin.createGroup({ name: "North crew", memberIds: [] });
    await site.openPage("/members?tab=groups");
    await site.chooseMenuItem("Actions for North crew", "Delete");
    await expect(site.getText(/Its members lose the surveys/)).toBeVisible();

    await site.pressDialogButton("Delete group");

    await expect(site.getText("No groups yet")).toBeVisible();
    expect(await admin.listGroups()).toEqual([]);
  });
});
