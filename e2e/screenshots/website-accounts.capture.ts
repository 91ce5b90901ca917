import { expect } from "@playwright/test";
import { DEMO_PASSWORD } from "@/dev/demo/logins";
import {
  createApiClient,
  createEmail,
  getDevelopmentProvider,
  inviteMember,
  requestPhoneToken,
} from "../website/account-helpers";
import { test } from "./website-fixtures";

const CREW_NAMES = [
  "Bea Lindqvist",
  "Chen Wei",
  "Dara Okafor",
  "María de los Ángeles Fernández-Villaverde",
  "Sam Reid",
];

async function seedCrew(admin, adminLogin) {
  const memberIds = [];
  for (const displayName of CREW_NAMES) {
    const login = { displayName, email: createEmail(displayName), password: DEMO_PASSWORD };
    memberIds.push((await admin.createMember(login)).id);
    await requestPhoneToken(login);
  }
  await inviteMember(adminLogin, { displayName: "Priya Nair", role: "admin" });
  await admin.createGroup({ name: "North crew", memberIds: memberIds.slice(0, 2) });
  await admin.createGroup({ name: "Parks team", memberIds });
  const client = createApiClient(await requestPhoneToken(adminLogin));
  await client.PATCH("/users/{id}", {
    params: { path: { id: memberIds.at(-1) } },
    body: { isActive: false },
  });
}

test("sign-in and invitation", async ({ visitor, adminLogin, page, captureScreen }) => {
  await visitor.openPage("/sign-in");
  await visitor.fillField("E-mail", adminLogin.email);
  await captureScreen("sign-in");
  await visitor.fillField("Password", "wrong password");
  await visitor.pressButton("Sign in");
  await expect(visitor.getText(/do not match/)).toBeVisible();
  await visitor.pressButton("Forgot your password?");
  await captureScreen("sign-in-refused");

  await page.goto((await inviteMember(adminLogin)).link.url);
  await visitor.fillField("New password", DEMO_PASSWORD);
  await captureScreen("set-password");
  await visitor.pressButton("Set password");
  await expect(visitor.getText("Your password is set")).toBeVisible();
  await captureScreen("set-password-done");
  await page.reload();
  await expect(visitor.getText("This link no longer works")).toBeVisible();
  await captureScreen("set-password-used");
});

test("members and groups", async ({ site, admin, adminLogin, page, captureScreen }) => {
  await site.openPage("/members");
  await captureScreen("members-empty");
  await seedCrew(admin, adminLogin);
  await site.openPage("/members");
  await captureScreen("members");
  await site.pressButton(`Actions for ${adminLogin.displayName}`);
  await expect(page.getByRole("menu")).toHaveCSS("opacity", "1");
  await captureScreen("members-last-admin");
  await page.keyboard.press("Escape");

  await site.pressButton("Invite member");
  await site.fillField("Name", "Noor Haddad");
  await site.fillField("E-mail", createEmail("Noor Haddad"));
  await captureScreen("members-invite");
  await site.pressDialogButton("Create invitation");
  await expect(site.getButton("Done")).toBeVisible();
  await captureScreen("members-link");

  await site.openPage("/members?tab=groups");
  await captureScreen("groups");
  await site.chooseMenuItem("Actions for North crew", "Edit name or members");
  await expect(page.getByRole("dialog")).toHaveCSS("opacity", "1");
  await captureScreen("groups-edit");
});

test("organization and account", async ({ site, admin, page, captureScreen }) => {
  await admin.setIdentityProvider(getDevelopmentProvider());
  await site.openPage("/account");
  await captureScreen("account");
  await site.openPage("/organization");
  await captureScreen("organization");

  await page.context().clearCookies();
  await site.pressButton("Save changes");
  await expect(page.getByRole("dialog")).toHaveCSS("opacity", "1");
  await captureScreen("session-expired");
});
