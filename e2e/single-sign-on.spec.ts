import { expect } from "@playwright/test";
import { DEMO_ADMIN } from "@/dev/demo/logins";
import { test } from "./support/fixtures";

async function signInAtProvider(app, typedEmail: string, providerEmail: string) {
  await app.openSignIn();
  await app.fillField("E-mail", typedEmail);
  const [browserPage] = await Promise.all([
    app.page.context().waitForEvent("page"),
    app.pressButton("Use single sign-on"),
  ]);
  await browserPage.getByLabel("E-mail").fill(providerEmail);
  await browserPage.getByRole("button", { name: "Continue" }).click({ noWaitAfter: true });
}

test("a member signs in through the organization's identity provider", async ({ app, member }) => {
  await signInAtProvider(app, member.email, member.email);

  await expect(app.getText("No surveys shared with you yet.")).toBeVisible();
});

test("the provider's sign-in as someone else is refused", async ({ app, member }) => {
  await signInAtProvider(app, DEMO_ADMIN.email, member.email);

  await expect(app.getText(/You signed in with a different account/)).toBeVisible();
});
