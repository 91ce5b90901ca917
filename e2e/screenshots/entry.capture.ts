import { expect } from "@playwright/test";
import { DEMO_FIELD_WORKER, DEMO_NEW_MEMBER, DEMO_ORGANIZATION_NAME } from "@/dev/demo/logins";
import { failRequests } from "../support/faults";
import { test } from "./fixtures";

test("Welcome and Portal choice", async ({ app, page, captureScreen }) => {
  const { t } = app;
  await page.route("https://offline.example/portal", (route) => route.abort());
  await page.route("https://www.alderbay.example/portal", (route) =>
    route.fulfill({ body: "<html></html>" }),
  );
  await page.route("https://survey.alderbay.example/portal", (route) =>
    route.fulfill({ json: { product: "cairnfield", name: DEMO_ORGANIZATION_NAME } }),
  );
  await page.route("https://slow.example/portal", () => undefined);

  await page.goto("/preview.html");
  await app.getText(t("welcome.tagline")).waitFor();
  await expect(app.getText(t("public.title"))).toBeInViewport();
  await captureScreen("welcome");
  await app.pressButton(t("welcome.signIn"));
  await captureScreen("portal-cloud");
  await page.route(`${process.env.SERVER_URL}/portal`, (route) => route.abort());
  await app.pressButton(t("portal.continue"));
  await expect(app.getText(t("portal.errors.cloudUnreachable"))).toBeInViewport();
  await captureScreen("portal-cloud-unreachable");
  await app.selectChoice(new RegExp(t("portal.selfHosted.title")));

  for (const [name, address, expectedText] of [
    ["portal-not-https", "http://survey.alderbay.example", t("portal.errors.not_https")],
    ["portal-unreachable", "https://offline.example", t("portal.errors.unreachable")],
    ["portal-not-cairnfield", "https://www.alderbay.example", t("portal.errors.not_cairnfield")],
    ["portal-verified", "https://survey.alderbay.example", t("portal.verified")],
  ]) {
    await app.fillField(t("portal.address"), address);
    await page.keyboard.press("Enter");
    await expect(app.getText(expectedText)).toBeInViewport();
    await captureScreen(name);
  }

  await app.fillField(t("portal.address"), "https://slow.example");
  await page.keyboard.press("Enter");
  await app.getText(t("portal.checking")).scrollIntoViewIfNeeded();
  await captureScreen("portal-checking");
});

test("Sign-in", async ({ app, page, captureScreen }) => {
  await app.openSignIn();
  await app.getText(app.t("signIn.email")).waitFor();
  await captureScreen("sign-in");

  await app.pressButton(app.t("signIn.submit"));
  await app.getText(app.t("signIn.errors.missingPassword")).waitFor();
  await captureScreen("sign-in-empty-fields");

  await failRequests(page, "**/auth/login", 401, "invalid_credentials");
  await app.submitCredentials(DEMO_FIELD_WORKER);
  await app.getText(app.t("signIn.errors.wrongCredentials")).waitFor();
  await captureScreen("sign-in-wrong-password");

  await failRequests(page, "**/auth/login", 429, "rate_limited", { "Retry-After": "900" });
  await app.submitCredentials(DEMO_FIELD_WORKER);
  await app.getText(app.t("signIn.errors.tooManyTries", { count: 15 })).waitFor();
  await captureScreen("sign-in-too-many-tries");

  await page.route("**/auth/login", (route) => route.abort());
  await app.submitCredentials(DEMO_FIELD_WORKER);
  await app.getText(app.t("errors.request.network")).waitFor();
  await captureScreen("sign-in-offline");

  await page.route("**/auth/login", () => undefined);
  await app.submitCredentials(DEMO_FIELD_WORKER);
  await captureScreen("sign-in-loading");
});

test("My surveys with no surveys", async ({ app, page, captureScreen }) => {
  await app.signIn(DEMO_NEW_MEMBER);
  await captureScreen("my-surveys-empty");

  await failRequests(page, "**/surveys", 500, "internal_error");
  await app.pressButton(app.t("surveys.checkAgain"));
  await app.getText(app.t("surveys.refreshFailed.title")).waitFor();
  await captureScreen("my-surveys-refresh-failed");

  await app.setSwitch("Airplane mode", true);
  await captureScreen("my-surveys-empty-offline");
});

test("Start-up error", async ({ app, page, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem("preview.storage-full", "true"));
  await page.goto("/preview.html");
  await app.getText(app.t("errors.local.title")).waitFor();
  await captureScreen("error");
});
