import { describe, expect } from "vitest";
import { buildDefinition } from "./support/factories.ts";
import { test } from "./support/public-surveys.ts";
import { NOT_FOUND_REPLY } from "./support/replies.ts";
import { createDraftSurvey, enablePublicAccess, publishVersion, updateSurvey } from "./support/requests.ts";
import { EMPTY_SURVEY_MAP } from "./support/web-maps.ts";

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
