import { expect } from "@playwright/test";
import { test } from "./web-form-fixtures";
import { buildPage, PHOTO, REMARK } from "./web-form-surveys";

// These strings survive minification in react-router, TanStack Query, CodeMirror and OpenLayers.
const EXCLUDED_LIBRARY_PATTERN =
  /ErrorResponseImpl|hasErrorBoundary|invalidateQueries|cm-scroller|ol-viewport/;

test("loads neither the admin's libraries nor the map's", async ({ form, page }) => {
  const scripts: Promise<string>[] = [];
  page.on("response", (response) => response.url().endsWith(".js") && scripts.push(response.text()));

  await form.openSurvey({ questions: [REMARK] });

  const code = (await Promise.all(scripts)).join("\n");
  expect(code).toContain("Open in the app");
  expect(EXCLUDED_LIBRARY_PATTERN.exec(code)?.[0]).toBeUndefined();
});

test("sends no cookie from a browser that is signed in", async ({ form, page, adminLogin }) => {
  await form.startSession(adminLogin);
  const cookies: Promise<string | null>[] = [];
  page.on(
    "request",
    (request) => request.resourceType() === "fetch" && cookies.push(request.headerValue("cookie")),
  );
  await form.openSurvey({ questions: [PHOTO] });
  await form.addPhoto();

  await form.submitResponse();

  expect(await Promise.all(cookies)).toEqual([null, null, null]);
});

test("sends a photo from a plain-http origin", async ({ form, page }) => {
  const plainOrigin = "http://survey.alderbay.example";
  await page.route(`${plainOrigin}/**`, async (route) => {
    const response = await route.fetch({
      url: route.request().url().replace(plainOrigin, process.env.SERVER_URL),
    });
    // Chromium logs an error for this header on an insecure origin.
    const headers = response.headers();
    delete headers["cross-origin-opener-policy"];
    await route.fulfill({ response, headers });
  });
  await form.publishSurvey({ questions: buildPage("page", [REMARK, PHOTO]) });
  await page.goto(form.url.replace(process.env.SERVER_URL, plainOrigin));
  await form.addPhoto();

  const { answers } = await form.submitResponse();

  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  expect(answers.photo).toEqual(expect.any(String));
});

test("links to the same survey in the app", async ({ form, page }) => {
  await form.openSurvey({ questions: [REMARK] });

  const deepLink = `cairnfield://s/${form.url.split("/").at(-1)}?server=${encodeURIComponent(process.env.SERVER_URL)}`;
  await expect(page.getByRole("link", { name: "Open in the app" })).toHaveAttribute("href", deepLink);
});

test("explains an unknown code", async ({ form, page }) => {
  await page.goto(`${process.env.SERVER_URL}/s/AAAAA-AAAAA`);

  await expect(form.getText("This link does not open a survey")).toBeVisible();
  expect(await form.listAccessibilityViolations()).toEqual([]);
});

test("explains a closed survey", async ({ form, page, admin }) => {
  await form.publishSurvey({ questions: [REMARK] });
  await admin.updateSurvey(form.surveyId, { isClosed: true });

  await page.goto(form.url);

  await expect(form.getText("This survey has closed")).toBeVisible();
});

test("opens on a second try after a rate limit", async ({ form, page }) => {
  await form.publishSurvey({ questions: [REMARK] });
  await page.route("**/public/*", (route) => route.fulfill({ status: 429 }), { times: 1 });
  await page.goto(form.url);
  await form.getText("Too many visits just now").waitFor();

  await form.pressButton("Try again");

  await expect(form.getField("Remark")).toBeVisible();
});

test("Start over deletes the draft", async ({ form }) => {
  await form.openSurvey({ questions: [REMARK] });
  await form.fillField("Remark", "Litter");

  await form.pressButton("Start over");
  await form.pressDialogButton("Delete");

  await expect(form.getField("Remark")).toHaveValue("");
  expect(await form.listStoredValues()).toEqual([]);
});
