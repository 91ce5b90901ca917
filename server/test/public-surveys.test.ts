import { hash } from "node:crypto";
import { describe, expect } from "vitest";
import { buildDefinition } from "./support/factories.ts";
import { test } from "./support/public-surveys.ts";
import { createDraftSurvey, enablePublicAccess, publishVersion, updateSurvey } from "./support/requests.ts";
import { EMPTY_SURVEY_MAP } from "./support/web-maps.ts";

const NOT_FOUND_REPLY = { status: 404, body: { code: "not_found" } };

describe("GET /public/:code", () => {
  test.for(["2222222222", "short", "%00"])("does not find the code %s", async (code, { anonymous }) => {
    expect(await anonymous.get(`/public/${code}`)).toMatchObject(NOT_FOUND_REPLY);
  });

  test("does not find an unpublished survey", async ({ admin, anonymous }) => {
    const publicCode = await enablePublicAccess(admin, await createDraftSurvey(admin));

    expect(await anonymous.get(`/public/${publicCode}`)).toMatchObject(NOT_FOUND_REPLY);
  });

  test("does not find a survey that is no longer public", async ({
    admin,
    anonymous,
    surveyId,
    publicCode,
  }) => {
    await updateSurvey(admin, surveyId, { access: "org" });

    expect(await anonymous.get(`/public/${publicCode}`)).toMatchObject(NOT_FOUND_REPLY);
  });

  test("refuses a closed survey", async ({ admin, anonymous, surveyId, publicCode }) => {
    await updateSurvey(admin, surveyId, { isClosed: true });

    const reply = await anonymous.get(`/public/${publicCode}`);

    expect(reply).toMatchObject({ status: 409, body: { code: "survey_closed" } });
  });

  test("returns the latest published version", async ({ admin, anonymous, surveyId, publicCode }) => {
    const definition = buildDefinition({ title: "Park trees" });
    await publishVersion(admin, surveyId, definition);

    const reply = await anonymous.get(`/public/${publicCode}`);

    expect(reply.body).toEqual({
      id: surveyId,
      publicCode,
      webMap: EMPTY_SURVEY_MAP,
      orgName: "North Council",
      title: "Park trees",
      version: 2,
      definition,
    });
  });

  test("ignores case, spaces and dashes", async ({ anonymous, publicCode }) => {
    const typedCode =
      ` ${publicCode.slice(0, 3)}-${publicCode.slice(3, 6)} – ${publicCode.slice(6)}`.toLowerCase();

    const reply = await anonymous.get(`/public/${encodeURIComponent(typedCode)}`);

    expect(reply).toMatchObject({ status: 200, body: { publicCode } });
  });
});

describe("GET /s/:code", () => {
  test("shows a page for an unknown code", async ({ anonymous }) => {
    const reply = await anonymous.get("/s/2222222222").expect(404);

    expect(reply.text).toContain("<h1>We can’t find that survey</h1>");
  });

  test("shows a page for a closed survey", async ({ admin, anonymous, surveyId, publicCode }) => {
    await updateSurvey(admin, surveyId, { isClosed: true });

    const reply = await anonymous.get(`/s/${publicCode}`).expect(409);

    expect(reply.text).toContain("<h1>This survey is closed</h1>");
  });

  test("links to the app with the code and the server", async ({ anonymous, publicCode }) => {
    const reply = await anonymous.get(`/s/${publicCode.toLowerCase()}`).expect("Content-Type", /text\/html/);

    expect(reply.text).toContain(
      `href="cairnfield://s/${publicCode}?server=https%3A%2F%2Fsurveys.example.org">Open in the Cairnfield app</a>`,
    );
  });

  test("shows the code in two groups", async ({ anonymous, publicCode }) => {
    const reply = await anonymous.get(`/s/${publicCode}`);

    expect(reply.text).toContain(`>${publicCode.slice(0, 5)}-${publicCode.slice(5)}<`);
  });

  test("shows markup in a title as text", async ({ admin, anonymous, surveyId, publicCode }) => {
    await publishVersion(admin, surveyId, buildDefinition({ title: "<em>Trees</em>" }));

    const reply = await anonymous.get(`/s/${publicCode}`);

    expect(reply.text).toContain("&lt;em&gt;Trees&lt;/em&gt;</h1>");
    expect(reply.text).not.toContain("<em>");
  });

  test("allows its own stylesheet and no script", async ({ anonymous, publicCode }) => {
    const reply = await anonymous.get(`/s/${publicCode}`);

    const [, stylesheet] = reply.text.split(/<\/?style>/);
    expect(reply.get("Content-Security-Policy")).toContain(
      `default-src 'none'; style-src 'sha256-${hash("sha256", stylesheet, "base64")}'`,
    );
  });

  test.for([
    ["es-MX,es;q=0.9", "Abrir en la app Cairnfield"],
    ["fr", "Open in the Cairnfield app"],
  ])(
    "answers Accept-Language %s with %s",
    async ([acceptLanguage, expectedLabel], { anonymous, publicCode }) => {
      const reply = await anonymous.get(`/s/${publicCode}`).set("Accept-Language", acceptLanguage);

      expect(reply.text).toContain(expectedLabel);
    },
  );
});
