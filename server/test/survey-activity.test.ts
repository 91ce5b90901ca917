import { describe, expect } from "vitest";
import type { LatestResponse, SurveyAlerts } from "../src/modules/survey-activity/schemas.ts";
import { RETRY_DELAYS_MS } from "../src/modules/webhooks/retry-policy.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { DAY_MS, MINUTE_MS, START_TIME } from "./support/fake-clock.ts";
import type { Client } from "./support/fixtures.ts";
import {
  createDraftSurvey,
  createPublishedSurvey,
  createResponse,
  deleteResponse,
  enablePublicAccess,
  publishVersion,
  updateSurvey,
} from "./support/requests.ts";
import { setPaused, test, type Receiver } from "./support/webhooks.ts";

const TRANSLATED_QUESTION = buildQuestion("species", { labels: { en: "Species", es: "Especie" } });
const UNTRANSLATED_DEFINITION = buildDefinition({
  languages: ["en", "es"],
  questions: [TRANSLATED_QUESTION, buildQuestion("height", { hints: { en: "In metres" } })],
});

async function listLatestResponses(admin: Client): Promise<LatestResponse[]> {
  return (await admin.get("/latest-responses").expect(200)).body.items;
}

async function getAlerts(admin: Client): Promise<SurveyAlerts> {
  return (await admin.get("/survey-alerts").expect(200)).body;
}

async function failTestEvent(admin: Client, webhookId: string, receiver: Receiver): Promise<void> {
  receiver.setReply(503);
  await admin.post(`/webhooks/${webhookId}/test`).expect(201);
}

describe("the latest responses", () => {
  test("have a title, an author and a time", async ({ admin, member, surveyId }) => {
    const { id } = await createResponse(member, surveyId);

    expect(await listLatestResponses(admin)).toEqual([
      { id, surveyId, title: "oak", authorName: "Field Worker", receivedAt: START_TIME },
    ]);
  });

  test("are the newest five across surveys", async ({ admin, surveyId, clock }) => {
    const surveyIds = [surveyId, await createPublishedSurvey(admin)];
    for (let index = 0; index < 7; index++) {
      clock.advanceTime(MINUTE_MS);
      await createResponse(admin, surveyIds[index % 2], { answers: { species: `tree ${index}` } });
    }

    const titles = (await listLatestResponses(admin)).map(({ title }) => title);

    expect(titles).toEqual(["tree 6", "tree 5", "tree 4", "tree 3", "tree 2"]);
  });

  test("are titled by the version that they answered", async ({ admin, surveyId }) => {
    await createResponse(admin, surveyId);

    await publishVersion(admin, surveyId, buildDefinition({ responseTitle: "concat('Tree ', ${species})" }));

    expect(await listLatestResponses(admin)).toMatchObject([{ title: "oak" }]);
  });

  test("have a null title when no answer gives one", async ({ admin, surveyId }) => {
    await createResponse(admin, surveyId, { answers: {} });

    expect(await listLatestResponses(admin)).toMatchObject([{ title: null }]);
  });

  test("have a null author when anonymous", async ({ admin, anonymous, surveyId }) => {
    const publicCode = await enablePublicAccess(admin, surveyId);

    await createResponse(anonymous, surveyId, { publicCode });

    expect(await listLatestResponses(admin)).toMatchObject([{ authorName: null }]);
  });

  test("leave out a deleted response", async ({ admin, surveyId }) => {
    const { id } = await createResponse(admin, surveyId);

    await deleteResponse(admin, surveyId, id);

    expect(await listLatestResponses(admin)).toEqual([]);
  });

  test("leave out a deleted survey", async ({ admin, surveyId }) => {
    await createResponse(admin, surveyId);

    await admin.delete(`/surveys/${surveyId}`).expect(204);

    expect(await listLatestResponses(admin)).toEqual([]);
  });

  test("leave out another organization", async ({ admin, otherOrgAdmin, surveyId }) => {
    await createResponse(admin, surveyId);

    expect(await listLatestResponses(otherOrgAdmin)).toEqual([]);
  });
});

describe("the failing webhooks", () => {
  test("include one whose last attempt failed", async ({ admin, webhook, receiver }) => {
    await failTestEvent(admin, webhook.id, receiver);

    expect((await getAlerts(admin)).failingWebhooks).toMatchObject([
      { id: webhook.id, lastAttempt: { statusCode: 503 } },
    ]);
  });

  test("include a recovered one with a delivery that has no retry left", async ({
    admin,
    webhook,
    receiver,
    dispatcher,
    clock,
  }) => {
    receiver.setReply(503);
    await createResponse(admin, webhook.surveyId);
    for (let attemptIndex = 0; attemptIndex <= RETRY_DELAYS_MS.length; attemptIndex++) {
      await dispatcher.sendDueDeliveries();
      clock.advanceTime(2 * DAY_MS);
    }
    receiver.setReply(200);

    await admin.post(`/webhooks/${webhook.id}/test`).expect(201);

    expect((await getAlerts(admin)).failingWebhooks).toMatchObject([
      { failedCount: 1, lastAttempt: { isSuccessful: true } },
    ]);
  });

  test("leave out one whose last attempt succeeded", async ({ admin, webhook, receiver, clock }) => {
    await failTestEvent(admin, webhook.id, receiver);
    clock.advanceTime(MINUTE_MS);
    receiver.setReply(200);

    await admin.post(`/webhooks/${webhook.id}/test`).expect(201);

    expect((await getAlerts(admin)).failingWebhooks).toEqual([]);
  });

  test("leave out a paused one", async ({ admin, webhook, receiver }) => {
    await failTestEvent(admin, webhook.id, receiver);

    await setPaused(admin, webhook.id, true);

    expect((await getAlerts(admin)).failingWebhooks).toEqual([]);
  });

  test("leave out a deleted survey", async ({ admin, webhook, receiver }) => {
    await failTestEvent(admin, webhook.id, receiver);

    await admin.delete(`/surveys/${webhook.surveyId}`).expect(204);

    expect((await getAlerts(admin)).failingWebhooks).toEqual([]);
  });

  test("leave out another organization", async ({ admin, otherOrgAdmin, webhook, receiver }) => {
    await failTestEvent(admin, webhook.id, receiver);

    expect((await getAlerts(otherOrgAdmin)).failingWebhooks).toEqual([]);
  });
});

describe("the incomplete translations", () => {
  test("count each missing label and hint", async ({ admin }) => {
    const surveyId = await createPublishedSurvey(admin, { definition: UNTRANSLATED_DEFINITION });

    expect((await getAlerts(admin)).incompleteTranslations).toEqual([
      { surveyId, language: "es", missingTextCount: 2 },
    ]);
  });

  test("leave out a language once the draft translates it", async ({ admin }) => {
    const surveyId = await createPublishedSurvey(admin, { definition: UNTRANSLATED_DEFINITION });
    await getAlerts(admin);
    const definition = { ...UNTRANSLATED_DEFINITION, questions: [TRANSLATED_QUESTION] };

    await admin.put(`/surveys/${surveyId}/draft`).send({ definition }).expect(200);

    expect((await getAlerts(admin)).incompleteTranslations).toEqual([]);
  });

  test("leave out a draft with more than 50 languages", async ({ admin, surveyId }) => {
    const otherLanguages = Array.from({ length: 50 }, (_, index) => `Language ${index}`);
    const definition = buildDefinition({ languages: ["en", ...otherLanguages] });

    await admin.put(`/surveys/${surveyId}/draft`).send({ definition }).expect(200);

    expect((await getAlerts(admin)).incompleteTranslations).toEqual([]);
  });

  test("leave out an unpublished survey", async ({ admin }) => {
    await createDraftSurvey(admin, UNTRANSLATED_DEFINITION);

    expect((await getAlerts(admin)).incompleteTranslations).toEqual([]);
  });

  test("leave out a closed survey", async ({ admin }) => {
    const surveyId = await createPublishedSurvey(admin, { definition: UNTRANSLATED_DEFINITION });

    await updateSurvey(admin, surveyId, { isClosed: true });

    expect((await getAlerts(admin)).incompleteTranslations).toEqual([]);
  });

  test("leave out a deleted survey", async ({ admin }) => {
    const surveyId = await createPublishedSurvey(admin, { definition: UNTRANSLATED_DEFINITION });

    await admin.delete(`/surveys/${surveyId}`).expect(204);

    expect((await getAlerts(admin)).incompleteTranslations).toEqual([]);
  });

  test("leave out another organization", async ({ admin, otherOrgAdmin }) => {
    await createPublishedSurvey(admin, { definition: UNTRANSLATED_DEFINITION });

    expect((await getAlerts(otherOrgAdmin)).incompleteTranslations).toEqual([]);
  });
});
