import { describe, expect } from "vitest";
import { buildDefinition, buildQuestion } from "./support/factories.ts";
import { test as baseTest, type Client } from "./support/fixtures.ts";
import { createPublishedSurvey, createResponse, enablePublicAccess } from "./support/requests.ts";

const STREETS = Array.from({ length: 1_500 }, (_, index) => ({
  value: `s${index}`,
  labels: { en: `Street ${index}` },
}));

const test = baseTest.extend<{ streetSurveyId: string }>({
  streetSurveyId: async ({ admin }, provide) => {
    const definition = buildDefinition({
      questions: [buildQuestion("street", { type: "select_one", choiceListId: "streets" })],
      choiceLists: [{ id: "streets", items: STREETS }],
    });
    await provide(await createPublishedSurvey(admin, { definition }));
  },
});

async function searchStreets(admin: Client, surveyId: string, request: object): Promise<unknown[]> {
  const { body } = await admin
    .post(`/surveys/${surveyId}/choice-search`)
    .send({ questionName: "street", search: "", selectedValues: [], ...request })
    .expect(200);
  return body.items;
}

describe("authors", () => {
  test("are the members who answered this survey, each once", async ({ admin, member, otherMember }) => {
    const surveyId = await createPublishedSurvey(admin);
    await createResponse(member, surveyId);
    await createResponse(member, surveyId);
    await createResponse(otherMember, await createPublishedSurvey(admin));

    const { body } = await admin.get(`/surveys/${surveyId}/response-authors`).expect(200);

    const { id, displayName, email } = member.user;
    expect(body).toEqual({ members: [{ id, displayName, email }], hasAnonymous: false });
  });

  test("include anonymous once an anonymous response is stored", async ({ admin, anonymous }) => {
    const surveyId = await createPublishedSurvey(admin);
    const publicCode = await enablePublicAccess(admin, surveyId);
    await createResponse(admin, surveyId);
    await createResponse(anonymous, surveyId, { publicCode });

    const { body } = await admin.get(`/surveys/${surveyId}/response-authors`).expect(200);

    expect(body).toMatchObject({ members: [{ id: admin.user.id }], hasAnonymous: true });
  });
});

describe("the choice search", () => {
  test("finds a choice that the dataset's description leaves out", async ({ admin, streetSurveyId }) => {
    const choices = await searchStreets(admin, streetSurveyId, { search: "STREET 1499" });

    expect(choices).toEqual([{ value: "s1499", label: "Street 1499" }]);
  });

  test("returns at most 100 matches", async ({ admin, streetSurveyId }) => {
    expect(await searchStreets(admin, streetSurveyId, { search: "street" })).toHaveLength(100);
  });

  test("puts a selected choice first, although it does not match", async ({ admin, streetSurveyId }) => {
    const choices = await searchStreets(admin, streetSurveyId, { search: "1200", selectedValues: ["s1400"] });

    expect(choices).toMatchObject([{ value: "s1400" }, { value: "s1200" }]);
  });

  test("refuses an unknown question", async ({ admin, streetSurveyId }) => {
    const { body } = await admin
      .post(`/surveys/${streetSurveyId}/choice-search`)
      .send({ questionName: "town", search: "", selectedValues: [] })
      .expect(422);

    expect(body.code).toBe("invalid_request");
  });
});
