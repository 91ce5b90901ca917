import { expect } from "@playwright/test";
import { queryDatabase } from "@/dev/query-database";
import { MARKUP_TEXT } from "../support/website-driver";
import { getDevelopmentProvider, signInAtProvider } from "./account-helpers";
import { test } from "./fixtures";

async function submitProvider(site, { issuerUrl, clientId, clientSecret }) {
  await site.openPage("/organization");
  await site.fillField("Issuer address", issuerUrl);
  await site.fillField("Client ID", clientId);
  await site.fillField("Client secret", clientSecret);
  await site.pressButton("Turn on single sign-on");
}

async function signInAgainAtProvider(site, email: string) {
  await site.chooseMenuItem(/^Account menu/, "Sign out");
  await site.fillField("E-mail", email);
  await site.pressButton("Use single sign-on");
  await signInAtProvider(site.page, email);
}

test("shows the addresses for phones and for the identity provider", async ({ site, page }) => {
  await site.openPage("/organization");

  await expect(page.getByRole("textbox", { name: "Server address" })).toHaveValue(process.env.SERVER_URL);
  await expect(page.getByRole("textbox", { name: "Callback address" })).toHaveValue(
    /\/auth\/sso\/callback\//,
  );
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("shows a new name in the sidebar, as text", async ({ site, page }) => {
  await site.openPage("/organization");

  await site.fillField("Organization name", MARKUP_TEXT);
  await site.pressButton("Rename");

  await expect(page.getByRole("navigation", { name: "Main" })).toContainText(MARKUP_TEXT);
});

test("a saved provider signs the admin in", async ({ site, adminLogin }) => {
  await submitProvider(site, getDevelopmentProvider());
  await expect(site.getText("On")).toBeVisible();

  await signInAgainAtProvider(site, adminLogin.email);

  await expect(site.getButton(/^Account menu/)).toBeVisible();
});

test("the secret is not shown after it is saved", async ({ site, page }) => {
  await submitProvider(site, getDevelopmentProvider());

  await expect(site.getText("On")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Client secret" })).toBeEmpty();
  expect(await site.listAccessibilityViolations()).toEqual([]);
});

test("saving with an empty secret keeps the stored one", async ({ site, admin, adminLogin }) => {
  await admin.setIdentityProvider({ ...getDevelopmentProvider(), clientId: "mistyped" });
  await site.openPage("/organization");
  await site.fillField("Client ID", getDevelopmentProvider().clientId);
  await site.pressButton("Save changes");
  await expect(site.getText(/^Single sign-on is saved/)).toBeVisible();

  await signInAgainAtProvider(site, adminLogin.email);

  await expect(site.getButton(/^Account menu/)).toBeVisible();
});

test("a new issuer needs its secret", async ({ site, admin }) => {
  await admin.setIdentityProvider(getDevelopmentProvider());
  await site.openPage("/organization");

  await site.fillField("Issuer address", `${process.env.SERVER_URL}/another-issuer`);
  await site.pressButton("Save changes");

  await expect(site.getText("Enter the client secret for this issuer.")).toBeVisible();
});

test("refuses an issuer that has no provider", async ({ site }) => {
  await submitProvider(site, {
    ...getDevelopmentProvider(),
    issuerUrl: `${process.env.SERVER_URL}/no-issuer`,
  });

  await expect(site.getText(/No identity provider answered/)).toBeVisible();
  await expect(site.getText("Not set up")).toBeVisible();
});

test("removes the provider", async ({ site, admin, page }) => {
  await admin.setIdentityProvider(getDevelopmentProvider());
  await site.openPage("/organization");

  await site.pressButton("Remove single sign-on");
  await site.pressDialogButton("Remove");

  await expect(site.getText("Not set up")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Issuer address" })).toBeEmpty();
});

test("explains why the provider stays while no admin has a password", async ({ site, admin, adminLogin }) => {
  await admin.setIdentityProvider(getDevelopmentProvider());
  await queryDatabase(process.env.DATABASE_URL, "update users set password_hash = null where email = $1", [
    adminLogin.email,
  ]);
  await site.openPage("/organization");

  await site.pressButton("Remove single sign-on");
  await site.pressDialogButton("Remove");

  await expect(site.getText(/^No administrator has a password/)).toBeVisible();
});
